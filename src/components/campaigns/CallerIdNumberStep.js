import { useBackHandler } from '../../hooks/useBackHandler';
import { useRequestForm } from '../../hooks/useRequestForm';
import { formatPhone, parsePhone } from '../../utils/phones';
import { FormErrorNotice } from '../account/FormErrorNotice';
import { PageIntro } from '../account/PageIntro';
import { Button } from '../common/Button';
import { Page } from '../common/Page';
import { CallerIdField } from './CallerIdField';

export function CallerIdNumberStep({ campaign, onCall, onBack }) {
  const { country, callerIdE164, callerIdVerified } = campaign;
  const { form, submit, isSubmitting } = useRequestForm({
    defaultValues: { callerIdE164: '' },
    sendValues: (values) => onCall(parsePhone(values.callerIdE164, country).e164),
  });
  useBackHandler(true, onBack);

  return (
    <Page
      title="Caller ID"
      onLeadingPress={onBack}
      footer={
        <>
          <FormErrorNotice control={form.control} />
          <Button label="Call me" icon="call" isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <PageIntro icon="keypad" title="Use another number">
        Pick a phone you can answer right now.
        {callerIdVerified &&
          ` Donors keep seeing ${formatPhone({ e164: callerIdE164 }, country)} until the new one is verified.`}
      </PageIntro>
      <CallerIdField control={form.control} country={country} autoFocus onSubmitEditing={submit} />
    </Page>
  );
}
