import { usePushUnregistration } from '../hooks/usePushRegistration';
import { ForgotPasswordPage } from '../pages/Account/ForgotPasswordPage';
import { ResetPasswordPage } from '../pages/Account/ResetPasswordPage';
import { SignInPage } from '../pages/Account/SignInPage';
import { SignUpPage } from '../pages/Account/SignUpPage';
import { VerifyEmailPage } from '../pages/Account/VerifyEmailPage';
import { StackContainer, StackScreen } from './StackContainer';

export function SignedOutNavigator() {
  usePushUnregistration();
  return (
    <StackContainer>
      <StackScreen name="SignIn" component={SignInPage} />
      <StackScreen name="SignUp" component={SignUpPage} />
      <StackScreen name="VerifyEmail" component={VerifyEmailPage} />
      <StackScreen name="ForgotPassword" component={ForgotPasswordPage} />
      <StackScreen name="ResetPassword" component={ResetPasswordPage} />
    </StackContainer>
  );
}
