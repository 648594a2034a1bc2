import { Page } from '../../components/common/Page';

export function UnassignedCallsPage() {
  return <Page title="UnassignedCalls" />;
}
