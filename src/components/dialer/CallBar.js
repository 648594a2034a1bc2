import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallState } from '../../contexts/CallControllerContext';
import { useListening } from '../../contexts/ListenControllerContext';
import { useCall } from '../../hooks/useCalls';
import { useNow } from '../../hooks/useNow';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useLiveStyles } from '../../styles/liveStyles';
import { getDialerParams, hasTimer, isLive, PHASE_LABELS } from '../../utils/activeCall';
import { formatTimer } from '../../utils/dates';
import { getCallerFirstName, isHearingCall } from '../../utils/listening';
import { getFullName } from '../../utils/names';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const TIMER_INTERVAL_MS = 1000;

function Timer({ connectedAt }) {
  return formatTimer(connectedAt, useNow(TIMER_INTERVAL_MS));
}

/** Shows the time since `connectedAt` if that is given, and otherwise `statusText`. */
function Bar({ icon, title, statusText, connectedAt, isActive, label, onPress }) {
  const styles = useLiveStyles();
  const layoutStyles = useLayoutStyles();
  const textProps = { color: 'onPrimary', numberOfLines: 1, maxFontSizeMultiplier: 1.4 };
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.bar, isActive && styles.liveBar]}>
      <Icon name={icon} size={16} color="onPrimary" />
      <AppText variant="strong" {...textProps} style={layoutStyles.fill}>
        {title}
      </AppText>
      <AppText variant="label" {...textProps} style={styles.timer}>
        {connectedAt ? <Timer connectedAt={connectedAt} /> : statusText}
      </AppText>
      <Icon name="chevron-forward" size={16} color="onPrimary" />
    </Touchable>
  );
}

function ActiveCallBar({ activeCall }) {
  const navigation = useNavigation();
  const name = getFullName(activeCall.call.contact);
  const hasEnded = activeCall.phase === 'ended';
  return (
    <Bar
      icon={hasEnded ? 'create' : 'call'}
      title={name}
      statusText={hasEnded ? 'Add result' : PHASE_LABELS[activeCall.phase]}
      connectedAt={hasTimer(activeCall) ? activeCall.connectedAt : null}
      isActive={isLive(activeCall)}
      label={hasEnded ? `Add the result for ${name}` : `Return to the call with ${name}`}
      onPress={() => navigation.navigate('Dialer', getDialerParams(activeCall), { pop: true })}
    />
  );
}

function describeListening({ status, isFollowing, attempt }) {
  if (status === 'joining') return 'Joining…';
  if (status === 'joined') return attempt.channel === 'device' ? 'Notes only' : PHASE_LABELS[attempt.state];
  if (status === 'call_ended') return isFollowing ? 'Between calls' : 'Call ended';
  return 'Not listening';
}

function ListeningBar({ listening }) {
  const navigation = useNavigation();
  const { attempt, status, isFollowing } = listening;
  const { data: call } = useCall({ callId: attempt?.callId, contactId: attempt?.contactId ?? null });
  const isWaiting = status === 'call_ended' && isFollowing;
  const name = call ? getFullName(call.contact) : 'Live call';
  const title = isWaiting ? `Following ${getCallerFirstName(attempt)}` : name;
  return (
    <Bar
      icon="headset"
      title={title}
      statusText={describeListening(listening)}
      connectedAt={isHearingCall(listening) ? attempt.connectedAt : null}
      isActive={status === 'joined'}
      label={`Return to listening: ${title}`}
      onPress={() => navigation.navigate('Listen', undefined, { pop: true })}
    />
  );
}

/** Leads back to the user's call or listen-in from any other page. */
export function CallBar() {
  const { name: routeName } = useRoute();
  const activeCall = useCallState((state) => state.activeCall);
  const listening = useListening();
  return (
    <>
      {activeCall && routeName !== 'Dialer' && <ActiveCallBar activeCall={activeCall} />}
      {listening && routeName !== 'Listen' && <ListeningBar listening={listening} />}
    </>
  );
}
