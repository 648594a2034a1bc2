import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Calls `onEnd()` when `pass` (see `useCallPass`) has no call left. A list that is empty from the start is fetched
 * again first: the cached one may be old, and starting a session adds the callbacks that are due.
 */
export function usePassEnd({ query, hasShownCall, refetchCalls }, isSessionStarting, onEnd) {
  const isFocused = useIsFocused();
  const [isRefetched, setIsRefetched] = useState(false);
  const isEmpty = query.data === null;
  const isConfirmed = hasShownCall || isRefetched;
  const handleEnd = useEffectEvent(onEnd);
  const confirmEmptyList = useEffectEvent(() => refetchCalls().then(() => setIsRefetched(true)));

  useEffect(() => {
    if (isEmpty && !isConfirmed && !isSessionStarting) confirmEmptyList();
  }, [isEmpty, isConfirmed, isSessionStarting]);

  useEffect(() => {
    if (isEmpty && isConfirmed && isFocused) handleEnd();
  }, [isEmpty, isConfirmed, isFocused]);
}
