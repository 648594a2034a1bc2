import { useDeferredValue, useMemo, useState } from 'react';
import { ALL_STATUSES, filterCallsByStatus, getStatusOptions, searchCalls } from '../utils/callFilters';

const NO_CRITERIA = { search: '', status: ALL_STATUSES };

/** Returns the search and status filter of `calls`. `visibleCalls` may lag behind typing, but never blocks it. */
export function useCallFilter(calls) {
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const { search, status } = useDeferredValue(criteria);
  const matchingCalls = useMemo(() => searchCalls(calls, search), [calls, search]);
  const visibleCalls = useMemo(() => filterCallsByStatus(matchingCalls, status), [matchingCalls, status]);
  const statusOptions = useMemo(() => getStatusOptions(matchingCalls, status), [matchingCalls, status]);

  return {
    ...criteria,
    visibleCalls,
    statusOptions,
    /** Identifies the criteria that `visibleCalls` matches. */
    resultKey: `${status}:${search.trim()}`,
    setSearch: (text) => setCriteria((previous) => ({ ...previous, search: text })),
    setStatus: (value) => setCriteria((previous) => ({ ...previous, status: value })),
    clearCriteria: () => setCriteria(NO_CRITERIA),
  };
}
