import { Page } from '../../components/common/Page';

export function DialerPage() {
  return <Page title="Dialer" />;
}
