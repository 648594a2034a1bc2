import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { queryKeys } from '../api/queryKeys';
import { fetchAttempt } from '../api/services/attemptsApi';
import { useCallController, useCallState } from '../contexts/CallControllerContext';
import { useCampaign } from '../contexts/CampaignContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { showToast } from '../stores/feedbackStore';
import { getResultDraftKey, isLive } from '../utils/activeCall';
import { getFullName } from '../utils/names';
import { useEnqueueWrites } from './useWrites';

/** Socket events invalidate the attempt. Polling covers a socket that is down. */
const POLL_INTERVAL_MS = 4000;

/** Returns the write that appends `notes` to the saved result of `attempt`. */
function buildNotesWrite(attempt, contact, notes) {
  const { callId, outcome, pledgeId, pledgeCents, pledgeDate, isPaid, callbackAt, startedAt } = attempt;
  const result = {
    ...{ callId, outcome, pledgeId, pledgeCents, pledgeDate, isPaid, callbackAt, startedAt },
    revision: attempt.revision + 1,
    notes: [attempt.notes, notes].filter(Boolean).join('\n'),
  };
  return {
    type: 'saveResult',
    subject: getFullName(contact),
    payload: { attemptId: attempt.id, contactId: contact.id, result },
  };
}

/** Applies the server's state to the active call, and closes it if someone else has saved its result. */
export function useAttemptSync() {
  const { id: campaignId } = useCampaign();
  const { draftStore } = useWorkspace();
  const controller = useCallController();
  const enqueueWrites = useEnqueueWrites();
  const attemptId = useCallState(({ activeCall }) => (activeCall?.isAccepted ? activeCall.attemptId : null));
  const isCallLive = useCallState(({ activeCall }) => isLive(activeCall));
  const { data: attempt, dataUpdatedAt } = useQuery({
    queryKey: queryKeys.attempt(campaignId, attemptId),
    queryFn: () => fetchAttempt(attemptId),
    enabled: Boolean(attemptId),
    refetchInterval: isCallLive && POLL_INTERVAL_MS,
  });

  const handleAttempt = useEffectEvent(() => {
    const { activeCall } = controller.store.getState();
    if (!attempt || attempt.id !== activeCall?.attemptId) return;
    if (!attempt.outcome) return controller.applyAttempt(attempt);

    const { contact } = activeCall.call;
    const notes = draftStore.getState().drafts[getResultDraftKey(attempt.id)]?.notes?.trim();
    if (notes && !attempt.notes.includes(notes)) enqueueWrites(buildNotesWrite(attempt, contact, notes));
    controller.closeAttempt(attempt.id, { isCallCompleted: true });
    showToast({ tone: 'success', message: `Your team saved the result for ${contact.firstName}` });
  });

  useEffect(() => {
    handleAttempt();
  }, [attempt, dataUpdatedAt]);
}
