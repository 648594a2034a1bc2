import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useHomeStyles } from '../../styles/homeStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatTimer } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { AppText } from '../common/AppText';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';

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

/** A `LiveCall` on the gradient card. */
export function LiveCallHeadline({ liveCall }) {
  const styles = useHomeStyles();
  const layoutStyles = useLayoutStyles();
  return (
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
  );
}

/** A `LiveCall` in a `ListGroup`. */
export function LiveCallRow({ liveCall }) {
  return (
    <ListRow
      title={liveCall.contactName}
      subtitle={describeCaller(liveCall)}
      leading={<IconBox icon="call" tone="success" />}
      trailing={<LiveStatus connectedAt={liveCall.connectedAt} color="success" />}
    />
  );
}
