import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getCachedCalls, sortCalls } from '../api/queryCache';
import { queryKeys } from '../api/queryKeys';
import { fetchCalls } from '../api/services/callsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { previewCalls } from '../stores/writeTypes';
import { PERSISTED_QUERY_OPTIONS } from './persistedQueryOptions';
import { useUnsentWrites } from './useWrites';

export function getSessionCallsOptions(campaignId, sessionId) {
  return {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.callList(campaignId, { sessionId }),
    queryFn: async ({ signal }) => sortCalls(await fetchCalls(campaignId, { sessionId }, signal)),
    // Updates keep the identity of unchanged calls, and a deep comparison of a reordered list is slow.
    structuralSharing: false,
  };
}

/** Returns `{ data, error, refetch }` of a call list query, with the unsent writes applied to `data`. */
function usePreviewedCalls(options, { sessionId, contactId }) {
  const { data, error, refetch } = useQuery(options);
  const writes = useUnsentWrites();
  const calls = useMemo(
    () => data && previewCalls(data, { sessionId, contactId }, writes),
    [data, sessionId, contactId, writes],
  );
  return { data: calls, error, refetch };
}

/** Returns every call of a session in list order. `sessionId` can be `NO_SESSION_ID`; null disables the query. */
export function useSessionCalls(sessionId) {
  const options = { ...getSessionCallsOptions(useCampaign().id, sessionId), enabled: Boolean(sessionId) };
  return usePreviewedCalls(options, { sessionId });
}

/** Returns every call of a contact, starting with those in cached lists. null disables the query. */
export function useContactCalls(contactId) {
  const { id: campaignId } = useCampaign();
  const queryClient = useQueryClient();
  const options = {
    queryKey: queryKeys.callList(campaignId, { contactId }),
    queryFn: ({ signal }) => fetchCalls(campaignId, { contactIds: [contactId] }, signal),
    enabled: Boolean(contactId),
    initialDataUpdatedAt: 0,
    initialData() {
      if (!contactId) return undefined;
      const calls = getCachedCalls(queryClient, campaignId).filter((call) => call.contactId === contactId);
      return calls.length > 0 ? calls : undefined;
    },
  };
  return usePreviewedCalls(options, { contactId });
}

/** Returns one call. `data` is null if the call has been deleted or reassigned. */
export function useCall({ callId, contactId }) {
  const query = useContactCalls(contactId);
  return { ...query, data: query.data && (query.data.find((call) => call.id === callId) ?? null) };
}
