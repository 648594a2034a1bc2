import { getListStatus } from './calls';
import { CALL_STATUS_DISPLAY } from './labels';
import { getFullName, normalizeForSearch } from './names';
import { formatCount } from './numbers';

export const ALL_STATUSES = 'all';

// Normalizing thousands of names on each keystroke is slow on Hermes.
const searchNames = new WeakMap();

function getSearchName(contact) {
  if (!searchNames.has(contact)) searchNames.set(contact, normalizeForSearch(getFullName(contact)));
  return searchNames.get(contact);
}

/** Returns the calls whose contact's name contains every word of `search`. */
export function searchCalls(calls, search) {
  const words = normalizeForSearch(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return calls;
  return calls.filter(({ contact }) => words.every((word) => getSearchName(contact).includes(word)));
}

export function filterCallsByStatus(calls, status) {
  return status === ALL_STATUSES ? calls : calls.filter((call) => getListStatus(call) === status);
}

/** Returns `{ value, label }` for all calls, for each status that occurs, and for `selectedStatus`. */
export function getStatusOptions(calls, selectedStatus) {
  const statusOptions = Object.keys(CALL_STATUS_DISPLAY).flatMap((status) => {
    const callCount = filterCallsByStatus(calls, status).length;
    if (callCount === 0 && status !== selectedStatus) return [];
    return { value: status, label: `${CALL_STATUS_DISPLAY[status].label} ${formatCount(callCount)}` };
  });
  return [{ value: ALL_STATUSES, label: `All ${formatCount(calls.length)}` }, ...statusOptions];
}
