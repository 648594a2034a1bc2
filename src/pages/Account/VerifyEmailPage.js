import { signUp, verifyEmail } from '../../api/services/authApi';
import { CodeField } from '../../components/account/CodeField';
import { FormErrorNotice } from '../../components/account/FormErrorNotice';
import { PageIntro } from '../../components/account/PageIntro';
import { ResendButton } from '../../components/account/ResendButton';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { useRequestForm } from '../../hooks/useRequestForm';
import { saveCredentials } from '../../stores/credentialsStore';

/** Route parameters: `{ displayName, email, password }` of the sign-up. Navigation state is never persisted. */
export function VerifyEmailPage({ navigation, route }) {
  const { displayName, email, password } = route.params;
  const { form, submit, isSubmitting } = useRequestForm({
    defaultValues: { code: '' },
    sendValues: ({ code }) => verifyEmail({ email, code, password }).then(saveCredentials),
  });

  return (
    <Page
      footer={
        <>
          <FormErrorNotice control={form.control} />
          <Button label="Confirm email" isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <PageIntro icon="mail-unread" title="Check your email">
        Enter the code we sent to <AppText variant="strong">{email}</AppText>.
      </PageIntro>
      <CodeField form={form} onComplete={submit} />
      <ResendButton
        form={form}
        label="Send a new code"
        successMessage="A new code is on its way"
        requestCode={() => signUp({ displayName, email, password })}
      />
      <Notice
        tone="neutral"
        message="No code? Check your spam folder. If you already have an account, the email says so instead."
        action={{ label: 'Back to sign in', onPress: () => navigation.popToTop() }}
      />
    </Page>
  );
}
