import { useInfiniteQuery } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { fetchPastSessions } from '../api/services/sessionsApi';
import { useCampaign } from '../contexts/CampaignContext';

/** Returns an infinite query whose `data` is the loaded past sessions, latest first. */
export function usePastSessions() {
  const { id: campaignId } = useCampaign();
  return useInfiniteQuery({
    queryKey: queryKeys.pastSessions(campaignId),
    queryFn: ({ pageParam }) => fetchPastSessions(campaignId, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
