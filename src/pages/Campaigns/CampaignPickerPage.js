import { Page } from '../../components/common/Page';

export function CampaignPickerPage() {
  return <Page title="CampaignPicker" />;
}
