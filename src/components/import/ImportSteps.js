import { useState } from 'react';
import { useImport } from '../../hooks/useImport';
import { ColumnsStep } from './ColumnsStep';
import { FileErrorStep } from './FileErrorStep';
import { ImportingStep, ReadingStep } from './ProgressSteps';
import { ReviewStep } from './ReviewStep';
import { SummaryStep } from './SummaryStep';

/** Shows the current step of importing `file`. Give it `key={file.id}`. */
export function ImportSteps({ file, initialSessionId, onPickFile, onCancel }) {
  const importState = useImport(file, initialSessionId);
  const { preview, previewError, retryPreview, uploadFraction, isImporting, batch } = importState;
  const [isReviewing, setIsReviewing] = useState(false);

  if (batch) return <SummaryStep file={file} batch={batch} />;
  if (isImporting) return <ImportingStep file={file} fraction={uploadFraction} rowCount={preview.rowsOk} />;
  if (isReviewing)
    return <ReviewStep file={file} importState={importState} onBack={() => setIsReviewing(false)} />;
  if (preview) {
    return (
      <ColumnsStep
        file={file}
        importState={importState}
        onPickFile={onPickFile}
        onContinue={() => setIsReviewing(true)}
      />
    );
  }
  if (previewError)
    return <FileErrorStep file={file} error={previewError} onRetry={retryPreview} onPickFile={onPickFile} />;
  return <ReadingStep file={file} fraction={uploadFraction} onCancel={onCancel} />;
}
