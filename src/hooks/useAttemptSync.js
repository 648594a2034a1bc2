import { useEffect, useEffectEvent } from 'react';
import { useCallController, useCallState } from '../contexts/CallControllerContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { showToast } from '../stores/feedbackStore';
import { getResultDraftKey, isLive } from '../utils/activeCall';
import { describeOutcome } from '../utils/labels';
import { getFullName } from '../utils/names';
import { isDoNotCallChosen } from '../utils/resultForm';
import { useAttempt } from './useAttempt';
import { useEnqueueWrites } from './useWrites';

/** Applies the server's state to the active call, and closes it if someone else has saved its result. */
export function useAttemptSync() {
  const controller = useCallController();
  const { draftStore } = useWorkspace();
  const enqueueWrites = useEnqueueWrites();
  const attemptId = useCallState(({ activeCall }) => (activeCall?.isAccepted ? activeCall.attemptId : null));
  const isCallLive = useCallState(({ activeCall }) => isLive(activeCall));
  const { data: attempt, dataUpdatedAt } = useAttempt(attemptId, { isPolling: isCallLive });

  const handleAttempt = useEffectEvent(() => {
    const { activeCall } = controller.store.getState();
    if (!attempt || attempt.id !== activeCall?.attemptId) return;
    if (!attempt.outcome || attempt.voicemailDrop?.isDetached) return controller.applyAttempt(attempt);

    const { contact } = activeCall.call;
    const resultEdits = draftStore.getState().drafts[getResultDraftKey(attempt.id)];
    // An opt-out is not part of the result, so the saved result does not replace it.
    if (resultEdits && isDoNotCallChosen(resultEdits))
      enqueueWrites({
        type: 'markDoNotCall',
        subject: getFullName(contact),
        payload: { contactId: contact.id },
      });
    controller.closeAttempt(attempt.id, { isCallCompleted: true });
    // The user's edits are discarded, so they need the saved outcome to notice a difference.
    const outcomeText = resultEdits ? `: ${describeOutcome(attempt)}` : '';
    showToast({
      tone: 'success',
      message: `Your team saved the result for ${contact.firstName}${outcomeText}`,
    });
  });

  useEffect(() => {
    handleAttempt();
  }, [attempt, dataUpdatedAt]);
}
