import { useNavigation } from '@react-navigation/native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useIsOnline } from '../../stores/connectionStore';
import { requestConfirmation } from '../../stores/feedbackStore';
import { IconButton } from '../common/IconButton';

export function ThreadHeaderActions({ thread: { callId, contact, optOutSources }, onOptOut }) {
  const navigation = useNavigation();
  const { role } = useCampaign();
  const isOnline = useIsOnline();

  async function optOut() {
    // Staff can undo it in the thread. A principal cannot, so they confirm.
    const confirmation = {
      icon: 'ban',
      title: `Stop contacting ${contact?.firstName}?`,
      message: 'No one in the campaign will be able to call or text them.',
      confirmLabel: 'Opt out',
      isDestructive: true,
    };
    if (role !== 'principal' || (await requestConfirmation(confirmation))) onOptOut();
  }

  return (
    <>
      {optOutSources.length === 0 && (
        <IconButton
          icon="ban-outline"
          label="Opt out of calls and texts"
          color="textSecondary"
          size={22}
          isDisabled={!isOnline}
          onPress={optOut}
        />
      )}
      {callId && (
        <IconButton
          icon="call-outline"
          label="Open their call"
          onPress={() => navigation.navigate('CallDetail', { callId, contactId: contact.id }, { pop: true })}
        />
      )}
    </>
  );
}
