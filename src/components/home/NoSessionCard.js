import { useNavigation } from '@react-navigation/native';
import limits from '../../api/generated/limits.json';
import { useStartCalling } from '../../hooks/useStartCalling';
import { useIsOnline } from '../../stores/connectionStore';
import { formatMoney } from '../../utils/money';
import { pluralize } from '../../utils/numbers';
import { sumAskCents } from '../../utils/sessions';
import { HeroCard } from './HeroCard';

const OVERLINE = 'No session scheduled';

/** Offers to start a session now with `calls`, of which `callbackCount` are due callbacks. */
export function NoSessionCard({ calls, callbackCount, isLoading }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { startCalling, isStarting } = useStartCalling();

  if (isLoading) {
    return (
      <HeroCard
        overline={OVERLINE}
        title="Checking your queue"
        detail="Looking for callbacks and calls that are waiting."
        action={{ label: 'Loading', isLoading: true }}
      />
    );
  }
  if (calls.length === 0) {
    return (
      <HeroCard
        overline={OVERLINE}
        title="You're all caught up"
        detail="No one is waiting for a call right now."
        action={{ label: 'Add a call', icon: 'add', onPress: () => navigation.navigate('AddCall') }}
      />
    );
  }

  const askCents = sumAskCents(calls);
  const details = [
    callbackCount > 0 && `${pluralize(callbackCount, 'callback')} due`,
    askCents > 0 && `${formatMoney(askCents)} in asks`,
  ];
  return (
    <HeroCard
      overline={OVERLINE}
      title="Ready when you are"
      figure={pluralize(calls.length, 'call')}
      detail={details.filter(Boolean).join(' · ')}
      action={{
        label: isOnline ? 'Start calling' : 'No connection',
        icon: isOnline ? 'call' : 'cloud-offline',
        isDisabled: !isOnline,
        isLoading: isStarting,
        onPress: () => startCalling(calls.slice(0, limits.maxBulkCallCount).map((call) => call.id)),
      }}
    />
  );
}
