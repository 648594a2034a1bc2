import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { getCachedCalls } from '../api/queryCache';
import { queryKeys } from '../api/queryKeys';
import { searchContacts } from '../api/services/contactsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { useIsOnline } from '../stores/connectionStore';
import { previewCalls } from '../stores/writeTypes';
import { createContactMatcher } from '../utils/contactSearch';
import { useUnsentWrites } from './useWrites';

const DEBOUNCE_DELAY_MS = 250;
const MAX_CACHED_RESULT_COUNT = 25;

function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

function searchCachedCalls(calls, search) {
  const contacts = [...new Map(calls.map((call) => [call.contactId, call.contact])).values()];
  const matches = contacts.filter(createContactMatcher(search));
  return {
    contacts: matches.slice(0, MAX_CACHED_RESULT_COUNT),
    hasMore: matches.length > MAX_CACHED_RESULT_COUNT,
    isFromCache: true,
  };
}

const selectResults = (page) => ({
  contacts: page.items,
  hasMore: Boolean(page.nextCursor),
  isFromCache: false,
});

/**
 * Returns a query of `{ contacts, hasMore, isFromCache }` for the non-empty `search`. The previous results
 * stay while the next ones load. Offline, it searches the cached calls.
 */
export function useContactSearch(search) {
  const { id: campaignId } = useCampaign();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const writes = useUnsentWrites();
  const debouncedSearch = useDebouncedValue(search);
  const { data, error } = useQuery({
    queryKey: queryKeys.contactSearch(campaignId, debouncedSearch),
    queryFn: ({ signal }) => searchContacts(campaignId, debouncedSearch, signal),
    select: selectResults,
    placeholderData: keepPreviousData,
    enabled: isOnline,
  });
  const cachedResults = useMemo(() => {
    if (isOnline) return undefined;
    const calls = previewCalls(getCachedCalls(queryClient, campaignId), {}, writes);
    return searchCachedCalls(calls, debouncedSearch);
  }, [isOnline, queryClient, campaignId, writes, debouncedSearch]);
  return { data: cachedResults ?? data, error };
}
