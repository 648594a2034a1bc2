import { useMemo } from 'react';
import { View } from 'react-native';
import limits from '../../api/generated/limits.json';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useStartCalling } from '../../hooks/useStartCalling';
import { useIsOnline } from '../../stores/connectionStore';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { isCallable, isDue } from '../../utils/calls';
import { pluralize } from '../../utils/numbers';
import { Button } from '../common/Button';
import { FooterNote } from './FooterNote';

/** Starts a session with those of `calls` that are due and belong to no other principal. */
export function UnassignedFooter({ calls, onSelectCalls }) {
  const styles = useLayoutStyles();
  const { id: userId } = useCurrentUser();
  const now = useNow();
  const isOnline = useIsOnline();
  const { startCalling, isStarting } = useStartCalling();
  const callIds = useMemo(
    () =>
      calls
        .filter((call) => isCallable(call) && isDue(call, now) && [null, userId].includes(call.principalId))
        .slice(0, limits.maxBulkCallCount)
        .map(({ id }) => id),
    [calls, now, userId],
  );
  const readyText =
    callIds.length > 0 ? `${pluralize(callIds.length, 'call')} ready now` : 'Nothing to call right now';

  return (
    <>
      <FooterNote text={isOnline ? readyText : 'No connection'} />
      <View style={styles.wrappingRow}>
        <Button label="Select" variant="secondary" onPress={onSelectCalls} style={styles.grow} />
        <Button
          label="Start calling"
          icon="call"
          isDisabled={!isOnline || callIds.length === 0}
          isLoading={isStarting}
          onPress={() => startCalling(callIds)}
          style={styles.grow}
        />
      </View>
    </>
  );
}
