import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import limits from '../../api/generated/limits.json';
import { useCallAssignment } from '../../hooks/useCallAssignment';
import { useIsOnline } from '../../stores/connectionStore';
import { pluralize } from '../../utils/numbers';
import { Button } from '../common/Button';
import { SessionPickerSheet } from '../sessions/SessionPickerSheet';
import { FooterNote } from './FooterNote';

function getBlockedReason(isOnline, callCount) {
  if (!isOnline) return 'No connection. Moving calls needs one.';
  if (callCount > limits.maxBulkCallCount)
    return `Move at most ${pluralize(limits.maxBulkCallCount, 'call')} at a time.`;
  return null;
}

/**
 * Moves the calls of `selection` out of the list of `sessionId`, which is null for unassigned calls.
 * With `targetSessionId`, they go to that session without a question.
 */
export function SelectionFooter({
  selection,
  sessionId,
  targetSessionId,
  onMoved = selection.stopSelecting,
}) {
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const assignment = useCallAssignment({ onAssigned: onMoved });
  const callIds = selection.selectedCalls.map(({ id }) => id);
  const blockedReason = getBlockedReason(useIsOnline(), callIds.length);
  const callsText = callIds.length > 0 ? pluralize(callIds.length, 'call') : 'calls';
  const moveCalls = (newSessionId) => assignment.mutate({ callIds, sessionId: newSessionId });

  function openNewSession() {
    selection.stopSelecting();
    navigation.navigate('NewSession', { callIds });
  }

  return (
    <>
      <FooterNote text={blockedReason} />
      <Button
        label={
          sessionId ? `Move ${callsText}` : `Add ${callsText} to ${targetSessionId ? 'the' : 'a'} session`
        }
        icon={sessionId ? 'arrow-redo' : 'calendar'}
        isDisabled={callIds.length === 0 || Boolean(blockedReason)}
        isLoading={assignment.isPending}
        onPress={() => (targetSessionId ? moveCalls(targetSessionId) : setIsPickerOpen(true))}
      />
      {isPickerOpen && (
        <SessionPickerSheet
          title={`${sessionId ? 'Move' : 'Add'} ${callsText} to`}
          excludedSessionId={sessionId}
          onSelect={moveCalls}
          onCreate={openNewSession}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
