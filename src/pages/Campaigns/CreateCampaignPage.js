import { Page } from '../../components/common/Page';

export function CreateCampaignPage() {
  return <Page title="CreateCampaign" />;
}
