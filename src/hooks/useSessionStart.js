import { useEffect, useRef } from 'react';
import { useSession } from './useSessions';
import { useEnqueueWrites } from './useWrites';

/** Starts the session, once, as soon as `isCalling` is true. A finished session is reopened. */
export function useSessionStart(sessionId, isCalling) {
  const { data: session } = useSession(sessionId ?? null);
  const enqueueWrites = useEnqueueWrites();
  const isCheckedRef = useRef(false);

  useEffect(() => {
    if (!session || !isCalling || isCheckedRef.current) return;
    isCheckedRef.current = true;
    if (session.status === 'scheduled' || session.status === 'done')
      enqueueWrites({ type: 'startSession', subject: session.title, payload: { sessionId: session.id } });
  }, [session, isCalling, enqueueWrites]);
}
