import { Page } from '../../components/common/Page';

export function UnsentChangesPage() {
  return <Page title="UnsentChanges" />;
}
