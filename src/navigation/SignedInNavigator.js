import { LaunchView } from '../components/common/LaunchView';
import { QueryView } from '../components/common/QueryView';
import { CampaignContext } from '../contexts/CampaignContext';
import { useUserSync } from '../hooks/useAccount';
import { useCampaignCacheCleanup } from '../hooks/useCampaignCacheCleanup';
import { useCampaigns, useCampaignSelection } from '../hooks/useCampaigns';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useForegroundPushes } from '../hooks/useReminders';
import { useLinkedCampaign } from '../hooks/useSessionLinks';
import { CampaignNavigator } from './CampaignNavigator';
import { SetupNavigator } from './SetupNavigator';

export function SignedInNavigator() {
  const campaignsQuery = useCampaigns();
  const [selectedCampaignId] = useCampaignSelection();
  const campaigns = campaignsQuery.data;
  const campaign = campaigns?.find(({ id }) => id === selectedCampaignId);
  useUserSync();
  useCampaignCacheCleanup(campaigns);
  usePushRegistration();
  useForegroundPushes();
  useLinkedCampaign(!campaign);

  if (!campaigns) {
    return (
      <LaunchView>
        <QueryView query={campaignsQuery} />
      </LaunchView>
    );
  }
  if (campaign) {
    return (
      <CampaignContext key={campaign.id} value={campaign}>
        <CampaignNavigator />
      </CampaignContext>
    );
  }
  return <SetupNavigator campaigns={campaigns} />;
}
