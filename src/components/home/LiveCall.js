import { View } from 'react-native';
import { useListening } from '../../contexts/ListenControllerContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useStartListening } from '../../hooks/useStartListening';
import { useIsOnline } from '../../stores/connectionStore';
import { useHomeStyles } from '../../styles/homeStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatTimer } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

const TIMER_INTERVAL_MS = 1000;

function describeCaller({ callerName, askCents }) {
  return [callerName && `with ${callerName}`, askCents && `ask ${formatMoney(askCents)}`]
    .filter(Boolean)
    .join(' · ');
}

function LiveStatus({ connectedAt, prefix = '', color }) {
  const styles = useHomeStyles();
  const now = useNow(TIMER_INTERVAL_MS);
  return (
    <AppText variant="overline" color={color} style={styles.timer}>
      {connectedAt ? prefix + formatTimer(connectedAt, now) : 'Ringing'}
    </AppText>
  );
}

/** A call on the phone's own dialer has no audio, so it is joined for its notes. */
function ListenButton({ liveCall, variant }) {
  const styles = useHomeStyles();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const listening = useListening();
  const startListening = useStartListening();
  if (liveCall.callerId === user.id) return null;

  const hasAudio = liveCall.channel !== 'device';
  const joinLabel = hasAudio ? 'Listen' : 'Take notes';
  const label = listening?.attemptId === liveCall.attemptId ? 'Open' : joinLabel;
  return (
    <Button
      label={label}
      aria-label={`${label}: ${liveCall.contactName}`}
      icon={hasAudio ? 'headset' : 'create'}
      variant={variant}
      isCompact
      isDisabled={!isOnline}
      onPress={() => startListening(liveCall)}
      style={styles.listenButton}
    />
  );
}

/** A `LiveCall` on the gradient card. */
export function LiveCallHeadline({ liveCall }) {
  const styles = useHomeStyles();
  const layoutStyles = useLayoutStyles();
  return (
    <View style={styles.liveCallLayout}>
      <View style={styles.liveCall}>
        <View style={layoutStyles.row}>
          <View style={styles.liveDot} />
          <LiveStatus connectedAt={liveCall.connectedAt} prefix="Live now · " color="onPrimary" />
        </View>
        <AppText variant="metric" color="onPrimary" numberOfLines={2}>
          {liveCall.contactName}
        </AppText>
        <AppText variant="secondary" color="onPrimary">
          {describeCaller(liveCall)}
        </AppText>
      </View>
      <ListenButton liveCall={liveCall} variant="onGradient" />
    </View>
  );
}

/** A `LiveCall` in a `ListGroup`. */
export function LiveCallRow({ liveCall }) {
  const styles = useHomeStyles();
  const layoutStyles = useLayoutStyles();
  return (
    <View style={[layoutStyles.listRow, styles.liveCallLayout]}>
      <View style={styles.liveCall}>
        <LiveStatus connectedAt={liveCall.connectedAt} prefix="Live now · " color="success" />
        <AppText variant="strong" numberOfLines={2}>
          {liveCall.contactName}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {describeCaller(liveCall)}
        </AppText>
      </View>
      <ListenButton liveCall={liveCall} variant="secondary" />
    </View>
  );
}
