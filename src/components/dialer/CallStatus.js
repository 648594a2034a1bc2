import { useNow } from '../../hooks/useNow';
import { useDialerStyles } from '../../styles/dialerStyles';
import { hasTimer, PHASE_LABELS } from '../../utils/activeCall';
import { formatTimer } from '../../utils/dates';
import { AppText } from '../common/AppText';

const TIMER_INTERVAL_MS = 1000;
const PHASE_COLORS = { failed: 'danger', ended: 'textSecondary' };

function CallTimer({ connectedAt }) {
  const styles = useDialerStyles();
  const now = useNow(TIMER_INTERVAL_MS);
  return (
    <AppText role="timer" variant="metric" color="success" style={styles.status}>
      {formatTimer(connectedAt, now)}
    </AppText>
  );
}

/** The app cannot observe a call on the phone's own dialer, so that call has `deviceLabel` and no timer. */
export function CallStatus({ activeCall, deviceLabel = PHASE_LABELS.connected }) {
  const { phase, connectedAt } = activeCall;
  const styles = useDialerStyles();
  if (hasTimer(activeCall)) return <CallTimer connectedAt={connectedAt} />;
  return (
    <AppText
      aria-live="polite"
      variant="metric"
      color={PHASE_COLORS[phase] ?? 'accent'}
      style={styles.status}
    >
      {phase === 'connected' ? deviceLabel : PHASE_LABELS[phase]}
    </AppText>
  );
}
