import { describeImportError } from '../../utils/importErrors';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';

/** Explains why `file` has no preview. */
export function FileErrorStep({ file, error, onRetry, onPickFile }) {
  const { title, message, isFileRefused } = describeImportError(error, file);
  const pickAction = { label: 'Choose another file', onPress: onPickFile };
  const stateProps = isFileRefused
    ? { icon: 'document-text', tone: 'danger', action: pickAction }
    : {
        icon: 'cloud-offline',
        tone: 'warning',
        action: { label: 'Retry', icon: 'refresh', onPress: onRetry },
        secondaryAction: pickAction,
      };
  return (
    <Page title="Import a CSV" subtitle={file.name}>
      <EmptyState title={title} message={message} {...stateProps} />
    </Page>
  );
}
