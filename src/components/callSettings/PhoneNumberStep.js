import { useRequestForm } from '../../hooks/useRequestForm';
import { parsePhone } from '../../utils/phones';
import { FormErrorNotice } from '../account/FormErrorNotice';
import { PageIntro } from '../account/PageIntro';
import { CallerIdField } from '../campaigns/CallerIdField';
import { Button } from '../common/Button';
import { Page } from '../common/Page';

/** Asks for the user's own number, and passes it to `onCall(e164)`. */
export function PhoneNumberStep({ country, onCall }) {
  const { form, submit, isSubmitting } = useRequestForm({
    defaultValues: { phone: '' },
    sendValues: ({ phone }) => onCall(parsePhone(phone, country).e164),
  });
  return (
    <Page
      title="Ring my phone"
      footer={
        <>
          <FormErrorNotice control={form.control} />
          <Button label="Call me" icon="call" isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <PageIntro icon="car" title="Which phone should we ring?">
        We&apos;ll call it once with a code, to check that it&apos;s yours. Donors never see this number.
      </PageIntro>
      <CallerIdField
        control={form.control}
        name="phone"
        label="Your phone number"
        country={country}
        autoFocus
        onSubmitEditing={submit}
      />
    </Page>
  );
}
