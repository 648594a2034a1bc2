import { View } from 'react-native';
import { useRequestForm } from '../../hooks/useRequestForm';
import { CodeField } from '../account/CodeField';
import { FormErrorNotice } from '../account/FormErrorNotice';
import { PageIntro } from '../account/PageIntro';
import { ResendButton } from '../account/ResendButton';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SetupPage } from './SetupPage';

export function CallerIdCodeStep({
  title = 'Caller ID',
  phoneText,
  onConfirm,
  onCallAgain,
  onChangeNumber,
  onFinish,
}) {
  const { form, submit, isSubmitting } = useRequestForm({
    defaultValues: { code: '' },
    sendValues: ({ code }) => onConfirm(code),
  });

  return (
    <SetupPage
      title={title}
      footer={
        <>
          <FormErrorNotice control={form.control} />
          <Button label="Verify" isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <PageIntro icon="call" title="Answer our call">
        We&apos;re calling <AppText variant="strong">{phoneText}</AppText>. Enter the code you hear.
      </PageIntro>
      <CodeField form={form} onComplete={submit} />
      <View>
        <ResendButton
          form={form}
          label="Call again"
          successMessage="Calling you with a new code"
          requestCode={onCallAgain}
        />
        <Button label="Use another number" variant="plain" isCompact onPress={onChangeNumber} />
        <Button label="Do this later" variant="plain" isCompact onPress={onFinish} />
      </View>
    </SetupPage>
  );
}
