import { refreshQueries } from './queryCache';
import { queryKeys } from './queryKeys';

/** Refetches the integrations, the sync queue and Home's counts. */
export function refreshSync(queryClient, campaignId) {
  return Promise.all([
    refreshQueries(queryClient, { queryKey: queryKeys.sync(campaignId) }),
    refreshQueries(queryClient, { queryKey: queryKeys.home(campaignId) }),
  ]);
}

/** Returns a `refreshSync` for live events. Each job sends several, so those during a refetch share the next one. */
export function createSyncRefresher(queryClient, campaignId) {
  let isFetching = false;
  let isStale = false;

  return async function requestRefresh() {
    isStale = true;
    if (isFetching) return;
    isFetching = true;
    try {
      while (isStale) {
        isStale = false;
        await refreshSync(queryClient, campaignId);
      }
    } finally {
      isFetching = false;
    }
  };
}
