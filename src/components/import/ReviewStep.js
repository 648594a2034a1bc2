import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { pluralize } from '../../utils/numbers';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { SectionHeading } from '../common/SectionHeading';
import { ImportCounts } from './ImportCounts';
import { ImportErrorNotice } from './ImportErrorNotice';
import { NameConflicts } from './NameConflicts';
import { RowIssues } from './RowIssues';
import { TargetSessionField } from './TargetSessionField';

function ReviewFooter({ file, importState }) {
  const { preview, previewError, isPreviewLoading, retryPreview, importError, startImport } = importState;
  if (importError || previewError) {
    return (
      <>
        <ImportErrorNotice error={importError ?? previewError} file={file} />
        {/* Repeating an import adds no second contact or call, so a lost response is safe to retry. */}
        <Button label="Retry" icon="refresh" onPress={importError ? startImport : retryPreview} />
      </>
    );
  }
  if (preview.rowsOk === 0) {
    return (
      <>
        <Notice tone="warning" message="Every row has an error. Check the columns, or fix the file." />
        <Button label="Import" isDisabled />
      </>
    );
  }
  return (
    <Button
      label={`Import ${pluralize(preview.rowsOk, 'row')}`}
      icon="cloud-upload"
      isLoading={isPreviewLoading}
      onPress={startImport}
    />
  );
}

/** `importState` is the value of `useImport`. */
export function ReviewStep({ file, importState, onBack }) {
  const { preview, options, changeOptions, isSessionUnavailable } = importState;
  useBackInterceptor(true, onBack);

  return (
    <Page
      title="Review the import"
      subtitle={`${pluralize(preview.rowsTotal, 'row')} · ${file.name}`}
      footer={<ReviewFooter file={file} importState={importState} />}
    >
      <ImportCounts batch={preview} />
      <SectionHeading title="Add the calls to" />
      {isSessionUnavailable && (
        <Notice
          tone="warning"
          title="That session is no longer available"
          message="Choose another one, or import the calls without a session."
        />
      )}
      <TargetSessionField
        sessionId={options.sessionId}
        onChange={(sessionId) => changeOptions({ sessionId })}
      />
      <NameConflicts conflicts={preview.nameConflicts} options={options} onChangeOptions={changeOptions} />
      <RowIssues batch={preview} />
    </Page>
  );
}
