import { Page } from '../../components/common/Page';

export function SessionSummaryPage() {
  return <Page title="SessionSummary" />;
}
