import { Page } from '../../components/common/Page';

export function ForgotPasswordPage() {
  return <Page title="ForgotPassword" />;
}
