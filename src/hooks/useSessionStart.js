import { useEffect, useRef } from 'react';
import { useSessionById } from './useSessions';
import { useEnqueueWrites, useUnsentWrites } from './useWrites';

/**
 * Starts a scheduled session once `isRequested` is true, and reopens a finished one if it also `hasCall` to make.
 * Returns true until the server has answered the start, or has turned out to be unreachable.
 */
export function useSessionStart(sessionId, { isRequested, hasCall }) {
  const { data: session } = useSessionById(sessionId ?? null);
  const enqueueWrites = useEnqueueWrites();
  const write = useUnsentWrites().find(
    ({ type, payload }) => type === 'startSession' && payload.sessionId === sessionId,
  );
  const isCheckedRef = useRef(false);
  const isScheduled = session?.status === 'scheduled';

  useEffect(() => {
    if (!session || !isRequested || !(isScheduled || hasCall) || isCheckedRef.current) return;
    isCheckedRef.current = true;
    if (isScheduled || session.status === 'done')
      enqueueWrites({ type: 'startSession', subject: session.title, payload: { sessionId: session.id } });
  }, [session, isRequested, isScheduled, hasCall, enqueueWrites]);

  return write ? !write.refusal && !write.isPostponed : isRequested && isScheduled;
}
