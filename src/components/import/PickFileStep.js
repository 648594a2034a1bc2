import limits from '../../api/generated/limits.json';
import { useIsOnline } from '../../stores/connectionStore';
import { formatFileSize } from '../../utils/importErrors';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { GradientCard } from '../common/GradientCard';
import { Icon } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { SectionHeading } from '../common/SectionHeading';

const GUIDELINES = [
  {
    icon: 'document-text',
    title: 'A CSV file or an NGP export',
    subtitle: `Up to ${formatCount(limits.maxImportRowCount)} rows and ${formatFileSize(limits.maxImportByteCount)}. From Excel or Sheets, save as CSV UTF-8.`,
  },
  {
    icon: 'call',
    title: 'A name and phone per row',
    subtitle: 'Asks, notes and giving history come along if you have them.',
  },
  {
    icon: 'people',
    title: 'People you already have',
    subtitle: "They're matched by phone and updated, not added twice.",
  },
];

export function PickFileStep({ onPickFile }) {
  const isOnline = useIsOnline();
  return (
    <Page
      title="Import a CSV"
      footer={
        <>
          {!isOnline && (
            <Notice tone="warning" icon="cloud-offline" message="Importing needs a connection." />
          )}
          <Button label="Choose a file" icon="folder-open" isDisabled={!isOnline} onPress={onPickFile} />
        </>
      }
    >
      <GradientCard>
        <Icon name="cloud-upload" size={36} color="onPrimary" />
        <AppText role="heading" variant="title" color="onPrimary">
          Turn a spreadsheet into a call list
        </AppText>
        <AppText color="onPrimary">You&apos;ll see a preview before anything is saved.</AppText>
      </GradientCard>
      <SectionHeading title="What works" />
      <ListGroup>
        {GUIDELINES.map(({ icon, ...texts }) => (
          <ListRow key={icon} {...texts} leading={<IconBox icon={icon} />} />
        ))}
      </ListGroup>
    </Page>
  );
}
