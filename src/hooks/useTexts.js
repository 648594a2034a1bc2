import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshQueries } from '../api/queryCache';
import { queryKeys } from '../api/queryKeys';
import * as textsApi from '../api/services/textsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { useIsOnline } from '../stores/connectionStore';
import { UNAVAILABLE_MESSAGES } from '../utils/texts';
import { PERSISTED_QUERY_OPTIONS } from './persistedQueryOptions';

const PAGED_QUERY_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: ({ pages }) => pages.flatMap((page) => page.items),
};

/** Returns `{ unavailableMessage, unreadCount }`. The message is undefined if the campaign can send texts. */
export function useTextingStatus() {
  const { id } = useCampaign();
  const { data } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.textingStatus(id),
    queryFn: () => textsApi.fetchTextingStatus(id),
  });
  return {
    unavailableMessage: UNAVAILABLE_MESSAGES[data?.unavailableReason],
    unreadCount: data?.unreadCount ?? 0,
  };
}

/** Returns why no text can be sent now, whoever the contact is, or undefined. */
export function useTextingBlockedReason() {
  const { unavailableMessage } = useTextingStatus();
  return useIsOnline() ? unavailableMessage : 'No connection';
}

/** Returns an infinite query whose `data` is the loaded threads, latest first. */
export function useThreads() {
  const { id } = useCampaign();
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...PAGED_QUERY_OPTIONS,
    queryKey: queryKeys.threads(id),
    queryFn: ({ pageParam }) => textsApi.fetchThreads(id, pageParam ?? undefined),
  });
}

export function useThread(threadId) {
  const { id } = useCampaign();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.thread(id, threadId),
    queryFn: () => textsApi.fetchThread(threadId),
    // The merge values change with the contact's calls and pledges.
    refetchOnMount: 'always',
  });
}

/** Returns an infinite query whose `data` is the loaded texts of a thread, latest first. */
export function useThreadTexts(threadId) {
  const { id } = useCampaign();
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...PAGED_QUERY_OPTIONS,
    queryKey: queryKeys.threadTexts(id, threadId),
    queryFn: ({ pageParam }) => textsApi.fetchTexts(threadId, pageParam ?? undefined),
  });
}

/** Returns a function that refetches the campaign's threads, texts and templates. */
export function useRefreshTexts() {
  const { id } = useCampaign();
  const queryClient = useQueryClient();
  return () => refreshQueries(queryClient, { queryKey: queryKeys.texts(id) });
}

/** Marks `thread` as read up to the latest of `texts` while its page is on screen. */
export function useReadMarker(thread, texts) {
  const refreshTexts = useRefreshTexts();
  const { mutate } = useMutation({
    mutationFn: (sequence) => textsApi.markThreadRead(thread.id, sequence),
    onSuccess: refreshTexts,
  });
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const unreadSequence = isFocused && isOnline && thread?.unreadCount > 0 && texts?.[0]?.sequence;
  useEffect(() => {
    if (unreadSequence) mutate(unreadSequence);
  }, [unreadSequence, mutate]);
}

/** Loads the next page of an infinite `query`, unless that would cancel a refetch. */
export function fetchNextPage(query) {
  if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
}
