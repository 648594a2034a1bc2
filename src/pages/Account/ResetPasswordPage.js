import { Page } from '../../components/common/Page';

export function ResetPasswordPage() {
  return <Page title="ResetPassword" />;
}
