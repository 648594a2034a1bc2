import { Page } from '../../components/common/Page';

export function CallerIdPage() {
  return <Page title="CallerId" />;
}
