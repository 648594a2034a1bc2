import { Page } from '../../components/common/Page';

export function VerifyEmailPage() {
  return <Page title="VerifyEmail" />;
}
