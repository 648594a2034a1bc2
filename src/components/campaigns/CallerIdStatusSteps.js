import { useMutation } from '@tanstack/react-query';
import { describeError, describeFieldError } from '../../utils/errorMessages';
import { PageIntro } from '../account/PageIntro';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { CallerIdCard } from './CallerIdCard';
import { SetupPage } from './SetupPage';

function describeCallError(error) {
  const fieldCode = error.fields?.callerIdE164;
  return fieldCode ? describeFieldError('callerIdE164', fieldCode) : describeError(error);
}

export function UnverifiedStep({ campaign, onCall, onChangeNumber, onFinish }) {
  const { mutate, isPending, error } = useMutation({ mutationFn: () => onCall(campaign.callerIdE164) });
  return (
    <SetupPage
      title="Caller ID"
      footer={
        <>
          {error && <Notice tone="danger" message={describeCallError(error)} />}
          <Button label="Call me" icon="call" isLoading={isPending} onPress={mutate} />
          <Button label="Do this later" variant="plain" isCompact onPress={onFinish} />
        </>
      }
    >
      <PageIntro icon="shield-checkmark" title="Verify your number">
        Donors see this number when you call. We&apos;ll ring it now and read out a code. Until it&apos;s
        verified, Pledgeline can&apos;t place calls from it.
      </PageIntro>
      <CallerIdCard campaign={campaign} />
      <Button label="Use another number" variant="plain" isCompact onPress={onChangeNumber} />
    </SetupPage>
  );
}

export function VerifiedStep({ campaign, onChangeNumber, onFinish }) {
  return (
    <SetupPage title="Caller ID" footer={<Button label="Done" onPress={onFinish} />}>
      <PageIntro icon="shield-checkmark" tone="success" title="Your number is verified">
        Donors see this number when anyone on your campaign calls them with Pledgeline.
      </PageIntro>
      <CallerIdCard campaign={campaign} />
      <Button label="Use another number" variant="plain" isCompact onPress={onChangeNumber} />
    </SetupPage>
  );
}
