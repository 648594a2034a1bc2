import { signUp } from '../../api/services/authApi';
import { EmailField } from '../../components/account/EmailField';
import { FormErrorNotice } from '../../components/account/FormErrorNotice';
import { PageIntro } from '../../components/account/PageIntro';
import { PasswordField } from '../../components/account/PasswordField';
import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { Page } from '../../components/common/Page';
import { useRequestForm } from '../../hooks/useRequestForm';
import { getFieldRules } from '../../utils/forms';

const toSignUpInput = (values) => ({ ...values, email: values.email.trim() });

/** Route parameters: `{ email }`, the text typed on Sign in. */
export function SignUpPage({ navigation, route }) {
  const { form, submit, isSubmitting } = useRequestForm({
    defaultValues: { displayName: '', email: route.params.email, password: '' },
    sendValues: (values) => signUp(toSignUpInput(values)),
    onSuccess: (_, values) => navigation.navigate('VerifyEmail', toSignUpInput(values)),
  });

  return (
    <Page
      footer={
        <>
          <FormErrorNotice control={form.control} />
          <Button label="Create account" isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <PageIntro icon="person-add" title="Create your account">
        For candidates and their staff. We&apos;ll email you a code to confirm it&apos;s you.
      </PageIntro>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        rules={getFieldRules('SignUpInput', 'displayName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        schemaName="SignUpInput"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} schemaName="SignUpInput" isNew onSubmitEditing={submit} />
    </Page>
  );
}
