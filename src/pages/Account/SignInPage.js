import { signIn } from '../../api/services/authApi';
import { EmailField } from '../../components/account/EmailField';
import { FormErrorNotice } from '../../components/account/FormErrorNotice';
import { PasswordField } from '../../components/account/PasswordField';
import { SignInFrame } from '../../components/account/SignInFrame';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useRequestForm } from '../../hooks/useRequestForm';
import { saveCredentials, useCredentialsStore } from '../../stores/credentialsStore';
import { useAccountStyles } from '../../styles/accountStyles';

export function SignInPage({ navigation }) {
  const styles = useAccountStyles();
  const expiredEmail = useCredentialsStore((state) => state.expiredEmail);
  const { form, submit, isSubmitting } = useRequestForm({
    defaultValues: { email: expiredEmail ?? '', password: '' },
    sendValues: ({ email, password }) => signIn({ email: email.trim(), password }).then(saveCredentials),
  });
  const openWithEmail = (routeName) => navigation.navigate(routeName, { email: form.getValues('email') });

  return (
    <SignInFrame>
      {expiredEmail && (
        <Notice
          icon="lock-closed"
          title="Please sign in again"
          message="Nothing was lost. Any work that wasn't sent yet goes out as soon as you're back in."
        />
      )}
      <EmailField
        control={form.control}
        schemaName="SignInInput"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} schemaName="SignInInput" onSubmitEditing={submit} />
      <Button
        label="Forgot your password?"
        variant="plain"
        isCompact
        onPress={() => openWithEmail('ForgotPassword')}
        style={styles.forgotPasswordButton}
      />
      <FormErrorNotice control={form.control} />
      <Button label="Sign in" isLoading={isSubmitting} onPress={submit} />
      <Button label="Create an account" variant="secondary" onPress={() => openWithEmail('SignUp')} />
    </SignInFrame>
  );
}
