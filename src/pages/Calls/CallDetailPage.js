import { Page } from '../../components/common/Page';

export function CallDetailPage() {
  return <Page title="CallDetail" />;
}
