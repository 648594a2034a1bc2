import { Page } from '../../components/common/Page';

export function NewSessionPage() {
  return <Page title="NewSession" />;
}
