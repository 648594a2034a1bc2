import { useFormState } from 'react-hook-form';
import { Notice } from '../common/Notice';

/** Shows the error that `showRequestError` could not assign to a field. */
export function FormErrorNotice({ control }) {
  const { errors } = useFormState({ control });
  return errors.root ? <Notice tone="danger" message={errors.root.message} /> : null;
}
