import { useEffect, useMemo, useState } from 'react';
import { useCallController, useCallState } from '../contexts/CallControllerContext';
import { showToast } from '../stores/feedbackStore';
import { isCallable, isDue } from '../utils/calls';
import { getFullName } from '../utils/names';
import { useCallActions } from './useCallActions';
import { useCall, useSessionCalls } from './useCalls';
import { useNow } from './useNow';

/** Returns the ids of the calls that got a result in this pass. A return to the active call continues its pass. */
function useCompletedCallIds() {
  const callIds = useCallState((state) => state.completedCallIds);
  const { store, setPassStartIndex } = useCallController();
  const [startIndex] = useState(() => {
    const { activeCall, passStartIndex } = store.getState();
    return activeCall ? passStartIndex : callIds.length;
  });
  useEffect(() => setPassStartIndex(startIndex), [setPassStartIndex, startIndex]);
  return useMemo(() => callIds.slice(startIndex), [callIds, startIndex]);
}

/**
 * One pass through the callable calls of a session, each offered once. It starts with `callId`, if given,
 * whatever that call's status. `query.data` is the call to show, or null when the pass is over.
 */
export function useCallPass({ sessionId, callId, contactId, e164 }) {
  const now = useNow();
  const { updateCall, unskipCall } = useCallActions();
  const activeCall = useCallState((state) => state.activeCall?.call);
  const completedIds = useCompletedCallIds();
  const [skippedIds, setSkippedIds] = useState([]);
  const [request, setRequest] = useState(callId ? { callId, contactId, e164 } : null);
  const [shownCallId, setShownCallId] = useState(null);

  const handledIds = useMemo(() => new Set([...completedIds, ...skippedIds]), [completedIds, skippedIds]);
  const openRequest = request && !handledIds.has(request.callId) ? request : null;
  const sessionQuery = useSessionCalls(sessionId ?? null);
  const sessionCalls = sessionQuery.data;
  const findSessionCall = (id) => sessionCalls?.find((sessionCall) => sessionCall.id === id);
  const listedCall = openRequest && findSessionCall(openRequest.callId);
  const requestQuery = useCall(openRequest && !listedCall ? openRequest : { contactId: null });
  const remainingCalls = useMemo(
    () => sessionCalls?.filter((call) => isCallable(call) && isDue(call, now) && !handledIds.has(call.id)),
    [sessionCalls, handledIds, now],
  );

  function selectQuery() {
    if (activeCall) return { data: findSessionCall(activeCall.id) ?? activeCall };
    if (listedCall) return { data: listedCall };
    if (openRequest && requestQuery.data !== null) return requestQuery;
    if (!sessionId) return { data: null };
    if (!remainingCalls) return sessionQuery;
    // A reorder by staff must not replace the donor whom the user is about to call.
    return { data: remainingCalls.find(({ id }) => id === shownCallId) ?? remainingCalls[0] ?? null };
  }

  const query = selectQuery();
  const call = query.data;
  if (call && call.id !== shownCallId) setShownCallId(call.id);
  const laterCalls = remainingCalls?.filter(({ id }) => id !== call?.id) ?? [];
  const callCount = sessionCalls?.length ?? 0;

  /** Keeps `keptCall` on screen until it is skipped or gets a result, with the number `keptE164` selected. */
  function keepCall(keptCall, keptE164) {
    setRequest({ callId: keptCall.id, contactId: keptCall.contactId, e164: keptE164 });
  }

  async function skipCall(skippedCall) {
    if (!(await updateCall(skippedCall, { status: 'skipped' }))) return;
    setSkippedIds((ids) => [...ids, skippedCall.id]);

    async function undoSkip() {
      if (!(await unskipCall(skippedCall))) return;
      setSkippedIds((ids) => ids.filter((id) => id !== skippedCall.id));
      keepCall(skippedCall);
    }
    showToast({
      message: `Skipped ${getFullName(skippedCall.contact)}`,
      action: { label: 'Undo', onPress: undoSkip },
    });
  }

  return {
    query,
    hasShownCall: shownCallId !== null,
    refetchCalls: async () => sessionId && sessionQuery.refetch(),
    nextCall: laterCalls[0],
    position: callCount > 0 ? { number: Math.max(1, callCount - laterCalls.length), callCount } : null,
    requestedE164: openRequest?.e164,
    keepCall,
    skipCall,
  };
}
