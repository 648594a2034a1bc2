import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '../api/queryKeys';
import { fetchAttempt } from '../api/services/attemptsApi';
import { useCallController } from '../contexts/CallControllerContext';
import { useCampaign } from '../contexts/CampaignContext';

/** Socket events invalidate the attempt. Polling covers a socket that is down. */
const POLL_INTERVAL_MS = 4000;

/** Returns the query of an attempt, and passes its notes to the shared notes. A null `attemptId` disables it. */
export function useAttempt(attemptId, { isPolling = false } = {}) {
  const { id: campaignId } = useCampaign();
  const { sharedNotes } = useCallController();
  const query = useQuery({
    queryKey: queryKeys.attempt(campaignId, attemptId),
    queryFn: () => fetchAttempt(attemptId),
    enabled: Boolean(attemptId),
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
  const { data: attempt } = query;

  useEffect(() => {
    if (attempt) sharedNotes.applyAttempt(attempt);
  }, [attempt, sharedNotes]);

  return query;
}
