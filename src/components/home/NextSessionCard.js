import { useNavigation } from '@react-navigation/native';
import { useCallState } from '../../contexts/CallControllerContext';
import { useCampaign } from '../../contexts/CampaignContext';
import { useNow } from '../../hooks/useNow';
import { formatCountdown, formatDayAndTime, formatZonedTime, getDayOffset } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { describeCallsAndAsks } from '../../utils/sessions';
import { HeroCard } from './HeroCard';

function describeStart({ status, startAt }, timeZone, now) {
  if (status === 'active') return 'Session in progress';
  const isToday = getDayOffset(startAt, timeZone, now) === 0;
  return `Next session · ${isToday ? formatZonedTime(startAt, timeZone) : formatDayAndTime(startAt, timeZone, now)}`;
}

function describeProgress(session, timeZone, now) {
  const detail = describeCallsAndAsks(session.pendingCount, session.pendingAskCents);
  if (session.calledCount > 0 && session.status === 'active') {
    return {
      figure: `${formatCount(session.calledCount)} of ${formatCount(session.callCount)} called`,
      detail: `To go: ${detail}`,
    };
  }
  const countdown = session.status === 'scheduled' && formatCountdown(session.startAt, timeZone, now);
  return { figure: countdown || 'Ready now', detail };
}

export function NextSessionCard({ session }) {
  const navigation = useNavigation();
  const { timeZone } = useCampaign();
  const now = useNow();
  const hasActiveCall = useCallState(({ activeCall }) => activeCall?.sessionId === session.id);
  const openPage = (name) => navigation.navigate(name, { sessionId: session.id });
  const heading = {
    overline: describeStart(session, timeZone, now),
    title: session.title,
    onOpen: () => openPage('CallList'),
  };

  if (hasActiveCall) {
    return (
      <HeroCard
        {...heading}
        detail="You're in the middle of a call."
        action={{ label: 'Back to your call', icon: 'call', onPress: () => openPage('Dialer') }}
      />
    );
  }
  if (session.pendingCount > 0) {
    return (
      <HeroCard
        {...heading}
        {...describeProgress(session, timeZone, now)}
        action={{ label: 'Start call time', icon: 'call', onPress: () => openPage('Dialer') }}
      />
    );
  }
  if (session.callCount === 0) {
    return (
      <HeroCard
        {...heading}
        detail="No one is on this list yet."
        action={{ label: 'Add a call', icon: 'add', onPress: () => openPage('AddCall') }}
      />
    );
  }
  return (
    <HeroCard
      {...heading}
      detail="You've reached the end of the list."
      action={{ label: 'See how it went', icon: 'ribbon', onPress: () => openPage('SessionSummary') }}
    />
  );
}
