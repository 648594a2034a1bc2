import { describeImportError } from '../../utils/importErrors';
import { Notice } from '../common/Notice';

export function ImportErrorNotice({ error, file }) {
  const { title, message } = describeImportError(error, file);
  return <Notice tone="danger" title={title} message={message} />;
}
