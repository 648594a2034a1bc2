import { useNavigation } from '@react-navigation/native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCapabilities } from '../../hooks/useCampaigns';
import { Notice } from '../common/Notice';

/** Asks the owner to verify the caller ID, if the server places calls. */
export function CallerIdNotice() {
  const navigation = useNavigation();
  const campaign = useCampaign();
  const hasTelephony = useCapabilities().data?.hasTelephony;
  if (campaign.role !== 'owner' || campaign.callerIdVerified || !hasTelephony) return null;

  return (
    <Notice
      tone="warning"
      title="Your caller ID isn't verified yet"
      message="Verify it so that calls show the campaign's number. It takes one short call."
      action={{
        label: 'Verify caller ID',
        onPress: () => navigation.navigate('CallerId', { campaignId: campaign.id }),
      }}
    />
  );
}
