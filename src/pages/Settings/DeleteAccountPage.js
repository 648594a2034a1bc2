import { PageIntro } from '../../components/account/PageIntro';
import { PasswordField } from '../../components/account/PasswordField';
import { ListGroup } from '../../components/common/ListGroup';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { FactRow } from '../../components/settings/FactRow';
import { FormFooter } from '../../components/settings/FormFooter';
import { OwnedCampaignList } from '../../components/settings/OwnedCampaignList';
import { useDeleteAccount } from '../../hooks/useAccount';
import { useCampaigns } from '../../hooks/useCampaigns';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useUnsentWrites } from '../../hooks/useWrites';
import { describeWriteCount } from '../../utils/labels';

export function DeleteAccountPage() {
  const { email } = useCurrentUser();
  const unsentWrites = useUnsentWrites();
  const ownedCampaigns = useCampaigns().data.filter(({ role }) => role === 'owner');
  const request = useRequestForm({ defaultValues: { currentPassword: '' }, sendValues: useDeleteAccount() });

  if (ownedCampaigns.length > 0) {
    return (
      <Page>
        <PageIntro icon="key" tone="warning" title="You still own a campaign">
          Before you delete your account, give each of your campaigns a new owner or delete it.
        </PageIntro>
        <OwnedCampaignList campaigns={ownedCampaigns} />
      </Page>
    );
  }
  return (
    <Page footer={<FormFooter request={request} label="Delete account forever" variant="destructive" />}>
      <PageIntro icon="person-remove" tone="danger" title="Delete your account?">
        {`Enter the password for ${email} to confirm. This can't be undone.`}
      </PageIntro>
      {unsentWrites.length > 0 && (
        <Notice tone="warning" message={`${describeWriteCount(unsentWrites)} not sent yet will be lost.`} />
      )}
      <PasswordField
        control={request.form.control}
        schemaName="AccountDeletionInput"
        name="currentPassword"
        label="Your password"
        enterKeyHint="done"
      />
      <ListGroup>
        <FactRow
          icon="trash"
          tone="danger"
          title="What's deleted"
          text="Your name, email and password, and everything Pledgeline keeps for you on this phone."
        />
        <FactRow
          icon="ribbon"
          tone="success"
          title="What your campaigns keep"
          text="Call results and pledges, without your name. Your open sessions and calls pass to the owner."
        />
      </ListGroup>
    </Page>
  );
}
