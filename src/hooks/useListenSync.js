import { useEffect } from 'react';
import { useCallController } from '../contexts/CallControllerContext';
import { useListenController, useListening } from '../contexts/ListenControllerContext';
import { isLive } from '../utils/activeCall';
import { useAttempt } from './useAttempt';
import { useHome } from './useCampaigns';

/** Applies the server's state to the user's listen-in, and ends it when they place a call themselves. */
export function useListenSync() {
  const { store: callStore } = useCallController();
  const { applyAttempt, followCall, stopListening } = useListenController();
  const listening = useListening();
  const hasEnded = listening?.status === 'call_ended';
  const isWaiting = hasEnded && listening.isFollowing;
  const liveCalls = useHome().data?.staff?.liveCalls;
  const { data: attempt, dataUpdatedAt } = useAttempt(listening?.attemptId ?? null, { isPolling: !hasEnded });

  useEffect(() => {
    if (attempt) applyAttempt(attempt);
  }, [attempt, dataUpdatedAt, applyAttempt]);

  // Home lists a call whose `attempt.started` event was missed.
  useEffect(() => {
    if (isWaiting) liveCalls?.forEach(followCall);
  }, [isWaiting, liveCalls, followCall]);

  // A subscription runs before the dial connects its audio, which a later disconnect would end.
  useEffect(
    () => callStore.subscribe(({ activeCall }) => isLive(activeCall) && stopListening()),
    [callStore, stopListening],
  );
}
