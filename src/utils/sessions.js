import { isCallable } from './calls';
import { formatMoney } from './money';
import { pluralize } from './numbers';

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
