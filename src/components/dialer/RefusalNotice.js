import { useNavigation } from '@react-navigation/native';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useCallController } from '../../contexts/CallControllerContext';
import { describeWait } from '../../utils/errorMessages';
import { describeDropRefusal } from '../../utils/voicemails';
import { Notice } from '../common/Notice';

/** Says why the last dial was not allowed, with the action that resolves it. */
export function RefusalNotice({ refusal, contact, onEndOtherCall }) {
  const navigation = useNavigation();
  const { systemSettings } = useAdapters();
  const { clearRefusal } = useCallController();
  if (refusal.code === 'microphone_denied') {
    return (
      <Notice
        tone="danger"
        icon="mic-off"
        title="Microphone access is off"
        message="Allow the microphone in Settings so that people can hear you, then tap Call."
        action={{ label: 'Open Settings', onPress: systemSettings.openSettings }}
      />
    );
  }

  function openPage(routeName) {
    clearRefusal();
    navigation.navigate(routeName);
  }

  const actions = {
    caller_busy: { label: 'End that call', onPress: () => onEndOtherCall(refusal.details.attemptId) },
    phone_unverified: { label: 'Verify my number', onPress: () => openPage('VerifyPhone') },
    destination_not_allowed: { label: 'Change how you call', onPress: () => openPage('CallSettings') },
  };
  const message =
    refusal.code === 'rate_limited'
      ? `You've reached the limit on calls for now. Try again in ${describeWait(refusal.details.retryAfterSec)}.`
      : describeDropRefusal(refusal, contact);
  return (
    <Notice tone="danger" title="Can't call right now" message={message} action={actions[refusal.code]} />
  );
}
