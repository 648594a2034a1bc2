import { useAdapters } from '../../contexts/AdaptersContext';
import { describeError } from '../../utils/errorMessages';
import { Notice } from '../common/Notice';

/** Says why the last dial was not allowed, with the action that resolves it. */
export function RefusalNotice({ refusal, onEndOtherCall }) {
  const { systemSettings } = useAdapters();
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
  const action =
    refusal.code === 'caller_busy'
      ? { label: 'End that call', onPress: () => onEndOtherCall(refusal.details.attemptId) }
      : undefined;
  return (
    <Notice tone="danger" title="Can't call right now" message={describeError(refusal)} action={action} />
  );
}
