import { INBOX_ID, NO_SESSION_ID, queryKeys } from './queryKeys';

const UNASSIGNED_STATUSES = ['pending', 'in_progress', 'skipped'];

/** Refetches the queries that match `filters`, such that the result is newer than this call. */
export async function refreshQueries(queryClient, filters) {
  // An invalidation restarts a refetch, but joins a first fetch, whose response may predate the change.
  const hasFirstFetch = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .some((query) => query.state.data === undefined);
  await queryClient.invalidateQueries(filters);
  if (hasFirstFetch) await queryClient.invalidateQueries(filters);
}

/** Sends a new request for each query on screen that has no data. `refetch` would join a request that hangs. */
export async function restartFirstFetches(queryClient) {
  const filters = { type: 'active', predicate: (query) => query.state.data === undefined };
  await queryClient.cancelQueries(filters);
  await queryClient.refetchQueries(filters);
}

/** Refetches everything in a campaign. For a change to many calls, such as an import. */
export function refreshCampaign(queryClient, campaignId) {
  return refreshQueries(queryClient, { queryKey: queryKeys.campaign(campaignId) });
}

/** Removes a campaign that the user has lost from their list, without waiting for the refetch. */
export function removeCampaign(queryClient, campaignId) {
  queryClient.setQueryData(queryKeys.campaigns(), (campaigns) =>
    campaigns?.filter(({ id }) => id !== campaignId),
  );
  refreshQueries(queryClient, { queryKey: queryKeys.campaigns() });
}

/** Refetches the totals and histories that a change to a call affects. */
export function refreshSummaries(queryClient, campaignId) {
  const keys = [queryKeys.home(campaignId), queryKeys.sessions(campaignId), queryKeys.contacts(campaignId)];
  return Promise.all(keys.map((queryKey) => refreshQueries(queryClient, { queryKey })));
}

export function isCallInList(call, { sessionId, contactId }) {
  if (contactId) return call.contactId === contactId;
  if (sessionId === INBOX_ID)
    return (
      call.source === 'extension' && !call.callbackAt && isCallInList(call, { sessionId: NO_SESSION_ID })
    );
  if (sessionId !== NO_SESSION_ID) return call.sessionId === sessionId;
  return call.sessionId === null && UNASSIGNED_STATUSES.includes(call.status);
}

export function sortCalls(calls) {
  return [...calls].sort(
    (first, second) => first.position - second.position || (first.id < second.id ? -1 : 1),
  );
}

/** Replaces each cached call list of a campaign with `update(calls, filter)`, which may return `calls` itself. */
export function updateCallLists(queryClient, campaignId, update) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: queryKeys.callLists(campaignId) })) {
    const { queryKey, state } = query;
    const calls = state.data && update(state.data, queryKey.at(-1));
    if (calls !== state.data)
      queryClient.setQueryData(queryKey, sortCalls(calls), { updatedAt: state.dataUpdatedAt });
    // A response that is on its way would overwrite this update, and a stale list must stay stale.
    if (state.fetchStatus === 'fetching' || state.isInvalidated)
      refreshQueries(queryClient, { queryKey, exact: true });
  }
}

/** In every cached list, removes the calls that match `isReplaced` and adds those of `newCalls` that belong there. */
export function replaceCalls(queryClient, campaignId, isReplaced, newCalls) {
  updateCallLists(queryClient, campaignId, (calls, filter) => {
    const keptCalls = calls.filter((call) => !isReplaced(call));
    const addedCalls = newCalls.filter((call) => isCallInList(call, filter));
    return keptCalls.length === calls.length && addedCalls.length === 0
      ? calls
      : [...keptCalls, ...addedCalls];
  });
}

/** Returns `calls` with `update` applied to those that match `isAffected`, or `calls` itself if none does. */
export function mapAffectedCalls(calls, isAffected, update) {
  return calls.some(isAffected) ? calls.map((call) => (isAffected(call) ? update(call) : call)) : calls;
}

export function storeContact(queryClient, contact) {
  updateCallLists(queryClient, contact.campaignId, (calls) =>
    mapAffectedCalls(
      calls,
      (call) => call.contactId === contact.id,
      (call) => ({ ...call, contact }),
    ),
  );
}

export function storeCall(queryClient, call) {
  storeContact(queryClient, call.contact);
  replaceCalls(queryClient, call.campaignId, ({ id }) => id === call.id, [call]);
}

export function removeCall(queryClient, campaignId, callId) {
  replaceCalls(queryClient, campaignId, ({ id }) => id === callId, []);
}

/** Stores `session` by id, and in the list of open sessions if it is open. */
export function storeSession(queryClient, session) {
  queryClient.setQueryData(queryKeys.session(session.campaignId, session.id), session);
  queryClient.setQueryData(queryKeys.openSessions(session.campaignId), (sessions) => {
    const otherSessions = sessions?.filter(({ id }) => id !== session.id);
    if (!otherSessions || !['scheduled', 'active'].includes(session.status)) return otherSessions;
    return [...otherSessions, session].sort(
      (first, second) => new Date(first.startAt) - new Date(second.startAt),
    );
  });
}

/** Returns every cached call of a campaign once. */
export function getCachedCalls(queryClient, campaignId) {
  const lists = queryClient.getQueriesData({ queryKey: queryKeys.callLists(campaignId) });
  return [...new Map(lists.flatMap(([, calls = []]) => calls.map((call) => [call.id, call]))).values()];
}
