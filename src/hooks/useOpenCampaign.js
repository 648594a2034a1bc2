import { useNavigation } from '@react-navigation/native';
import { useCampaign } from '../contexts/CampaignContext';
import { useCampaignSwitch } from './useCallExit';

/** Returns a function that opens the Home of `campaignId`, or goes back if that campaign is already selected. */
export function useOpenCampaign() {
  const navigation = useNavigation();
  const selectedCampaign = useCampaign();
  const switchCampaign = useCampaignSwitch();

  return function openCampaign(campaignId) {
    if (campaignId === selectedCampaign?.id) navigation.goBack();
    else switchCampaign(campaignId);
  };
}
