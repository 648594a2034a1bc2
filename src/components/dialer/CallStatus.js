import { useNow } from '../../hooks/useNow';
import { useDialerStyles } from '../../styles/dialerStyles';
import { formatTimer } from '../../utils/dates';
import { AppText } from '../common/AppText';

const TIMER_INTERVAL_MS = 1000;
const PHASE_LABELS = {
  connecting: 'Connecting…',
  ringing: 'Ringing…',
  connected: 'On your phone',
  failed: 'Call failed',
};

function CallTimer({ connectedAt }) {
  const styles = useDialerStyles();
  const now = useNow(TIMER_INTERVAL_MS);
  return (
    <AppText role="timer" variant="metric" color="success" style={styles.status}>
      {formatTimer(connectedAt, now)}
    </AppText>
  );
}

/** The app cannot observe a call on the phone's own dialer, so that call has no timer. */
export function CallStatus({ activeCall: { phase, channel, connectedAt } }) {
  const styles = useDialerStyles();
  if (phase === 'connected' && channel === 'app') return <CallTimer connectedAt={connectedAt} />;
  return (
    <AppText
      aria-live="polite"
      variant="metric"
      color={phase === 'failed' ? 'danger' : 'accent'}
      style={styles.status}
    >
      {PHASE_LABELS[phase]}
    </AppText>
  );
}
