import { Page } from '../../components/common/Page';

export function CallListPage() {
  return <Page title="CallList" />;
}
