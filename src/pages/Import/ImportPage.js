import limits from '../../api/generated/limits.json';
import { FileErrorStep } from '../../components/import/FileErrorStep';
import { ImportSteps } from '../../components/import/ImportSteps';
import { PickFileStep } from '../../components/import/PickFileStep';
import { usePickedFile } from '../../hooks/usePickedFile';

/** The server's answer to an oversized file, given here without an upload. */
const SIZE_ERROR = { code: 'body_too_large', details: { maxByteCount: limits.maxImportByteCount } };

/** Route parameters: `{ sessionId? }`, the session that is preselected for the calls. */
export function ImportPage({ route }) {
  const { file, pickFile, clearFile } = usePickedFile();

  if (!file) return <PickFileStep onPickFile={pickFile} />;
  if (file.byteCount > limits.maxImportByteCount)
    return <FileErrorStep file={file} error={SIZE_ERROR} onPickFile={pickFile} />;
  return (
    <ImportSteps
      key={file.id}
      file={file}
      initialSessionId={route.params?.sessionId ?? null}
      onPickFile={pickFile}
      onCancel={clearFile}
    />
  );
}
