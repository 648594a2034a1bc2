import { Page } from '../../components/common/Page';

export function SessionsPage() {
  return <Page title="Sessions" />;
}
