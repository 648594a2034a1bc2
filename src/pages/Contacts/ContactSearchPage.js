import { Page } from '../../components/common/Page';

export function ContactSearchPage() {
  return <Page title="ContactSearch" />;
}
