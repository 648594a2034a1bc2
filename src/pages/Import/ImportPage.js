import { Page } from '../../components/common/Page';

export function ImportPage() {
  return <Page title="Import" />;
}
