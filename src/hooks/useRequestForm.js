import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { showRequestError } from '../utils/forms';

/**
 * Returns `{ form, submit, isSubmitting }` for a form whose valid values go to `sendValues(values)`. A failure is
 * shown in the form; a success calls `onSuccess(response, values)`, unless the form has been unmounted.
 */
export function useRequestForm({ sendValues, onSuccess, ...formOptions }) {
  const form = useForm(formOptions);
  const { mutate, isPending } = useMutation({
    mutationFn: (values) => sendValues(values),
    onError: (error) => showRequestError(form, error),
  });
  const sendValidValues = form.handleSubmit((values) => mutate(values, { onSuccess }));

  function submit() {
    // The return key stays active while the button shows its spinner.
    if (!isPending) sendValidValues();
  }

  return { form, submit, isSubmitting: isPending };
}
