import { Page } from '../../components/common/Page';

export function AddCallPage() {
  return <Page title="AddCall" />;
}
