import { useNavigation } from '@react-navigation/native';
import { useCampaign } from '../../contexts/CampaignContext';
import { Notice } from '../common/Notice';

/** For calls through the phone's own dialer. With `needsCallerId`, it links an owner to the verification. */
export function OwnNumberNotice({ needsCallerId }) {
  const navigation = useNavigation();
  const { id: campaignId, role } = useCampaign();
  const action =
    needsCallerId && role === 'owner'
      ? { label: 'Verify caller ID', onPress: () => navigation.navigate('CallerId', { campaignId }) }
      : undefined;
  return (
    <Notice
      icon="phone-portrait-outline"
      message="This call uses your phone's dialer, so your own number will show."
      action={action}
    />
  );
}
