import { requestPasswordReset } from '../../api/services/authApi';
import { EmailField } from '../../components/account/EmailField';
import { FormErrorNotice } from '../../components/account/FormErrorNotice';
import { PageIntro } from '../../components/account/PageIntro';
import { Button } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { useRequestForm } from '../../hooks/useRequestForm';

/** Route parameters: `{ email }`, the text typed on Sign in. */
export function ForgotPasswordPage({ navigation, route }) {
  const { form, submit, isSubmitting } = useRequestForm({
    defaultValues: { email: route.params.email },
    sendValues: ({ email }) => requestPasswordReset({ email: email.trim() }),
    onSuccess: (_, { email }) => navigation.navigate('ResetPassword', { email: email.trim() }),
  });

  return (
    <Page
      footer={
        <>
          <FormErrorNotice control={form.control} />
          <Button label="Email me a code" isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <PageIntro icon="key" title="Reset your password">
        Enter the email you sign in with. We&apos;ll send you a code to choose a new password.
      </PageIntro>
      <EmailField
        control={form.control}
        schemaName="PasswordResetRequest"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </Page>
  );
}
