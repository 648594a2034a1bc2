import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import { isCallable, isDue } from '../../utils/calls';
import { Button } from '../common/Button';

/** Starts the session's calls, or opens its summary once there is nothing to call. */
export function SessionFooter({ sessionId, sessionStatus, calls }) {
  const navigation = useNavigation();
  const now = useNow();
  const isClosed = ['done', 'cancelled'].includes(sessionStatus);

  if (!isClosed && calls.some((call) => isCallable(call) && isDue(call, now))) {
    return (
      <Button
        label="Start call time"
        icon="call"
        onPress={() => navigation.navigate('Dialer', { sessionId })}
      />
    );
  }
  return (
    <Button
      label="See the summary"
      icon="stats-chart"
      onPress={() => navigation.navigate('SessionSummary', { sessionId })}
    />
  );
}
