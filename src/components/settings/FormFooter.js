import { FormErrorNotice } from '../account/FormErrorNotice';
import { Button } from '../common/Button';

/** The error and the submit button of `request`, the result of `useRequestForm`. Other props go to `Button`. */
export function FormFooter({ request: { form, submit, isSubmitting }, ...buttonProps }) {
  return (
    <>
      <FormErrorNotice control={form.control} />
      <Button {...buttonProps} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
