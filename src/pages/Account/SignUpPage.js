import { Page } from '../../components/common/Page';

export function SignUpPage() {
  return <Page title="SignUp" />;
}
