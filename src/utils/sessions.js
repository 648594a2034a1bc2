import { isCallable } from './calls';
import { formatDayAndTime } from './dates';
import { formatMoney } from './money';
import { formatCount, pluralize } from './numbers';

export function isSessionOpen(session) {
  return session.status === 'scheduled' || session.status === 'active';
}

export function sumAskCents(calls) {
  return calls.reduce((sum, call) => sum + (call.askCents ?? 0), 0);
}

/** Returns "24 calls · $41,500 in asks". The asks are omitted if `askCents` is 0. */
export function describeCallsAndAsks(callCount, askCents) {
  const callText = pluralize(callCount, 'call');
  return askCents > 0 ? `${callText} · ${formatMoney(askCents)} in asks` : callText;
}

/** Returns the call counts of a `Session`, computed from its `calls`, which include the unsent writes. */
export function countSessionCalls(calls) {
  const pendingCalls = calls.filter(isCallable);
  return {
    callCount: calls.length,
    calledCount: calls.filter((call) => call.attempts > 0).length,
    pendingCount: pendingCalls.length,
    pendingAskCents: sumAskCents(pendingCalls),
  };
}

/** Returns true if `call` is still to be made. */
export function isOpenCall(call) {
  return ['pending', 'in_progress', 'skipped'].includes(call.status);
}

/** Returns one or two texts: the progress of a session that has begun, otherwise the size of its list. */
export function describeSessionTotals({ status, callCount, calledCount, pendingAskCents, pledgedCents }) {
  if (calledCount > 0 || status === 'done') {
    return [
      `${formatCount(calledCount)} of ${formatCount(callCount)} called`,
      `${formatMoney(pledgedCents)} pledged`,
    ];
  }
  if (callCount === 0) return ['No calls yet'];
  return [
    pluralize(callCount, 'call'),
    pendingAskCents > 0 && `${formatMoney(pendingAskCents)} in asks`,
  ].filter(Boolean);
}

/** Returns the start of a scheduled session, "Cancelled", or undefined for a session that has begun. */
export function describeSessionTime({ status, startAt }, timeZone) {
  if (status === 'cancelled') return 'Cancelled';
  return status === 'scheduled' ? formatDayAndTime(startAt, timeZone) : undefined;
}
