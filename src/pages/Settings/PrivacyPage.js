import { PageIntro } from '../../components/account/PageIntro';
import { ListGroup } from '../../components/common/ListGroup';
import { Page } from '../../components/common/Page';
import { SectionHeading } from '../../components/common/SectionHeading';
import { FactRow } from '../../components/settings/FactRow';
// privacyManifest.js builds the iOS privacy manifest from the same list.
import collectedData from '../../utils/collectedData.json';

function CollectedDataList({ isContactInformation }) {
  return (
    <ListGroup>
      {collectedData
        .filter((item) => item.isContactInformation === isContactInformation)
        .map(({ title, purpose, icon }) => (
          <FactRow key={title} icon={icon} title={title} text={purpose} />
        ))}
    </ListGroup>
  );
}

export function PrivacyPage() {
  return (
    <Page title="Privacy">
      <PageIntro icon="shield-checkmark" tone="success" title="What Pledgeline collects">
        The information below is linked to you. It&apos;s used to run your call time, and never for
        advertising or to track you across other apps.
      </PageIntro>
      <SectionHeading title="Contact information" />
      <CollectedDataList isContactInformation />
      <SectionHeading title="Other information" />
      <CollectedDataList isContactInformation={false} />
      <SectionHeading title="Removing it" />
      <ListGroup>
        <FactRow
          icon="log-out"
          tone="neutral"
          title="Sign out"
          text="Removes the call lists from this phone. Unsent work stays until you sign in again."
        />
        <FactRow
          icon="person-remove"
          tone="neutral"
          title="Delete your account"
          text="Removes your name and email. Your campaigns keep their results and pledges."
        />
        <FactRow
          icon="trash"
          tone="neutral"
          title="Delete a campaign"
          text="Its owner can remove all of its donors, results and pledges, and its caller ID."
        />
      </ListGroup>
    </Page>
  );
}
