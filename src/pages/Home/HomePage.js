import { Page } from '../../components/common/Page';

export function HomePage() {
  return <Page title="Home" leading="menu" />;
}
