import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys } from '../api/queryKeys';
import { fetchOpenSessions, fetchSession } from '../api/services/sessionsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { previewSession } from '../stores/writeTypes';
import { PERSISTED_QUERY_OPTIONS } from './persistedQueryOptions';
import { useUnsentWrites } from './useWrites';

/** Returns the scheduled and active sessions, earliest first. */
export function useOpenSessions() {
  const { id: campaignId } = useCampaign();
  const writes = useUnsentWrites();
  const queryKey = queryKeys.openSessions(campaignId);
  const { data, error, refetch } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey,
    queryFn: () => fetchOpenSessions(campaignId),
  });
  const sessions = useMemo(
    () =>
      data?.map((session) => previewSession(session, writes)).filter((session) => session.status !== 'done'),
    [data, writes],
  );
  return { data: sessions, error, refetch };
}

/** Returns one session, starting with its entry in the open sessions. null disables the query. */
export function useSessionById(sessionId) {
  const { id: campaignId } = useCampaign();
  const queryClient = useQueryClient();
  const writes = useUnsentWrites();
  const queryKey = queryKeys.session(campaignId, sessionId);
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchSession(sessionId),
    enabled: Boolean(sessionId),
    initialData: () =>
      queryClient.getQueryData(queryKeys.openSessions(campaignId))?.find(({ id }) => id === sessionId),
    initialDataUpdatedAt: 0,
  });
  const session = useMemo(() => data && previewSession(data, writes), [data, writes]);
  return { data: session, error, refetch };
}
