import { useCallback, useMemo, useState } from 'react';
import { previewCallMove } from '../stores/writePreviews';
import { useCallActions } from './useCallActions';

/**
 * Returns `{ orderedCalls, moveCallTo }`. `moveCallTo(call, targetCall)` moves `call` just past `targetCall`,
 * so the calls that a filter hides keep their order.
 */
export function useCallOrder(calls) {
  const { moveCall } = useCallActions();
  // A dropped row must be at its new index in the next render, before the write is stored on the device.
  const [unstoredMove, setUnstoredMove] = useState(null);
  const orderedCalls = useMemo(
    () => (unstoredMove ? previewCallMove(calls, unstoredMove) : calls),
    [calls, unstoredMove],
  );

  const moveCallTo = useCallback(
    async (call, targetCall) => {
      const targetIndex = orderedCalls.indexOf(targetCall);
      const isMovingDown = orderedCalls.indexOf(call) < targetIndex;
      const afterCallId = orderedCalls[isMovingDown ? targetIndex : targetIndex - 1]?.id ?? null;
      setUnstoredMove({ callId: call.id, afterCallId });
      await moveCall(call, afterCallId);
      setUnstoredMove(null);
    },
    [orderedCalls, moveCall],
  );
  return { orderedCalls, moveCallTo };
}
