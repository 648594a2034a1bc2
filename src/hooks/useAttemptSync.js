import { useEffect, useEffectEvent } from 'react';
import { useCallController, useCallState } from '../contexts/CallControllerContext';
import { showToast } from '../stores/feedbackStore';
import { isLive } from '../utils/activeCall';
import { useAttempt } from './useAttempt';

/** Applies the server's state to the active call, and closes it if someone else has saved its result. */
export function useAttemptSync() {
  const controller = useCallController();
  const attemptId = useCallState(({ activeCall }) => (activeCall?.isAccepted ? activeCall.attemptId : null));
  const isCallLive = useCallState(({ activeCall }) => isLive(activeCall));
  const { data: attempt, dataUpdatedAt } = useAttempt(attemptId, { isPolling: isCallLive });

  const handleAttempt = useEffectEvent(() => {
    const { activeCall } = controller.store.getState();
    if (!attempt || attempt.id !== activeCall?.attemptId) return;
    if (!attempt.outcome || attempt.voicemailDrop?.isDetached) return controller.applyAttempt(attempt);

    const { firstName } = activeCall.call.contact;
    controller.closeAttempt(attempt.id, { isCallCompleted: true });
    showToast({ tone: 'success', message: `Your team saved the result for ${firstName}` });
  });

  useEffect(() => {
    handleAttempt();
  }, [attempt, dataUpdatedAt]);
}
