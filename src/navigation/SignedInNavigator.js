import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '../api/queryKeys';
import { LaunchView } from '../components/common/LaunchView';
import { QueryView } from '../components/common/QueryView';
import { CampaignContext } from '../contexts/CampaignContext';
import { useCampaigns, useCampaignSelection } from '../hooks/useCampaigns';
import { CallerIdPage } from '../pages/Campaigns/CallerIdPage';
import { CampaignPickerPage } from '../pages/Campaigns/CampaignPickerPage';
import { CreateCampaignPage } from '../pages/Campaigns/CreateCampaignPage';
import { CampaignNavigator } from './CampaignNavigator';
import { StackContainer, StackScreen } from './StackContainer';

export function SignedInNavigator() {
  const queryClient = useQueryClient();
  const campaignsQuery = useCampaigns();
  const [selectedCampaignId] = useCampaignSelection();
  const campaigns = campaignsQuery.data;
  const campaign = campaigns?.find(({ id }) => id === selectedCampaignId);

  // Removes the cached donor data of a campaign that the user has left.
  useEffect(() => {
    if (!campaigns) return;
    const [campaignKeyPrefix] = queryKeys.campaign();
    const predicate = ({ queryKey: [, campaignId] }) => !campaigns.some(({ id }) => id === campaignId);
    queryClient.removeQueries({ queryKey: [campaignKeyPrefix], predicate });
  }, [campaigns, queryClient]);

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
  return (
    <StackContainer initialRouteName={campaigns.length > 0 ? 'CampaignPicker' : 'CreateCampaign'}>
      <StackScreen name="CampaignPicker" component={CampaignPickerPage} />
      <StackScreen name="CreateCampaign" component={CreateCampaignPage} />
      <StackScreen name="CallerId" component={CallerIdPage} />
    </StackContainer>
  );
}
