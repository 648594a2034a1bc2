import { useFinishSession } from '../../hooks/useFinishSession';
import { useIsOnline } from '../../stores/connectionStore';
import { useSessionStyles } from '../../styles/sessionStyles';
import { pluralize } from '../../utils/numbers';
import { isSessionOpen } from '../../utils/sessions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

/** The server picks the calls to carry, so it must first have every result and skip of the session. */
function getCarryBlockReason(isOnline, hasUnsentWrites) {
  if (!isOnline) return 'No connection. You can carry these forward later, from Schedule.';
  return hasUnsentWrites ? 'Your latest changes have to be sent first.' : null;
}

export function SessionSummaryActions({ session, remainingCount, hasUnsentWrites }) {
  const styles = useSessionStyles();
  const { finishSession, carryForward, isCarrying } = useFinishSession(session, remainingCount);
  const blockReason = getCarryBlockReason(useIsOnline(), hasUnsentWrites);
  if (remainingCount === 0) return <Button label="Finish" icon="checkmark" onPress={finishSession} />;

  return (
    <>
      <AppText
        variant="secondary"
        color={blockReason ? 'warning' : 'textSecondary'}
        style={styles.centeredText}
      >
        {blockReason ?? 'To the next session, or a new one tomorrow.'}
      </AppText>
      <Button
        label={`Carry ${pluralize(remainingCount, 'call')} forward`}
        trailingIcon="arrow-forward"
        isDisabled={Boolean(blockReason)}
        isLoading={isCarrying}
        onPress={carryForward}
      />
      {isSessionOpen(session) && (
        <Button
          label="Finish"
          variant="secondary"
          isCompact
          isDisabled={isCarrying}
          onPress={finishSession}
        />
      )}
    </>
  );
}
