import { requestPasswordReset, resetPassword } from '../../api/services/authApi';
import { CodeField } from '../../components/account/CodeField';
import { FormErrorNotice } from '../../components/account/FormErrorNotice';
import { PageIntro } from '../../components/account/PageIntro';
import { PasswordField } from '../../components/account/PasswordField';
import { ResendButton } from '../../components/account/ResendButton';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { useRequestForm } from '../../hooks/useRequestForm';
import { saveCredentials } from '../../stores/credentialsStore';

/** Route parameters: `{ email }`, to which the code was sent. */
export function ResetPasswordPage({ route }) {
  const { email } = route.params;
  const { form, submit, isSubmitting } = useRequestForm({
    defaultValues: { code: '', password: '' },
    sendValues: (values) => resetPassword({ email, ...values }).then(saveCredentials),
  });

  return (
    <Page
      footer={
        <>
          <FormErrorNotice control={form.control} />
          <Button label="Save and sign in" isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <PageIntro icon="lock-closed" title="Choose a new password">
        If <AppText variant="strong">{email}</AppText> has an account, we sent it a code. Saving signs you out
        on your other devices.
      </PageIntro>
      <CodeField form={form} onComplete={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        schemaName="PasswordResetInput"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
      <ResendButton
        form={form}
        label="Send a new code"
        successMessage="A new code is on its way"
        requestCode={() => requestPasswordReset({ email })}
      />
    </Page>
  );
}
