import { useAttempt } from '../../hooks/useAttempt';
import { useCall } from '../../hooks/useCalls';
import { describeOutcome } from '../../utils/labels';
import { getFullName } from '../../utils/names';
import { ListGroup } from '../common/ListGroup';
import { SettingsRow } from '../settings/SettingsRow';

/** Leads to the notes and the result of the call that the listener has moved on from. */
export function PreviousCallRow({ attempt: lastKnownAttempt, onPress }) {
  const attempt = useAttempt(lastKnownAttempt.id).data ?? lastKnownAttempt;
  const { data: call } = useCall(attempt);
  if (!call) return null;
  return (
    <ListGroup>
      <SettingsRow
        icon="play-skip-back"
        title={`Previous: ${getFullName(call.contact)}`}
        subtitle={attempt.outcome ? describeOutcome(attempt) : 'No result yet'}
        onPress={onPress}
      />
    </ListGroup>
  );
}
