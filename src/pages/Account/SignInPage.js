import { Page } from '../../components/common/Page';

export function SignInPage() {
  return <Page title="SignIn" />;
}
