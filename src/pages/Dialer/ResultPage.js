import { Page } from '../../components/common/Page';

export function ResultPage() {
  return <Page title="Result" />;
}
