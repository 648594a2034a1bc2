import { isCallable } from './calls';
import { countSessionCalls, sumAskCents } from './sessions';

const CONVERSATION_OUTCOMES = ['pledged', 'declined', 'callback'];

const hasPledge = (call) => call.lastResult?.outcome === 'pledged';

/** An updated pledge counts in the session in which it was made. */
const hasNewPledge = (call) => call.lastResult?.isNewPledge;

/** Returns the totals of `session`. While they predate a result in `calls`, they are computed from `calls`. */
function getTotals(session, calls, unsentResults) {
  const { calledCount, pendingCount } = countSessionCalls(calls);
  const isCurrent =
    unsentResults.length === 0 &&
    calledCount === session.calledCount &&
    pendingCount === session.pendingCount;
  if (isCurrent) return session;

  const newResults = unsentResults.filter(({ revision = 1 }) => revision === 1);
  return {
    attemptCount: session.attemptCount + Math.max(newResults.length, calledCount - session.calledCount),
    talkSec: newResults.reduce((sum, { durationSec = 0 }) => sum + durationSec, session.talkSec),
    conversationCount: calls.filter((call) => CONVERSATION_OUTCOMES.includes(call.lastResult?.outcome))
      .length,
    pledgedCents: calls.filter(hasNewPledge).reduce((sum, call) => sum + call.lastResult.pledgeCents, 0),
  };
}

/** Returns the calls that the server would carry forward, counted by the reason that they remain. */
function countRemainingCalls(calls) {
  const remainingCalls = calls.filter(
    (call) => ['pending', 'skipped'].includes(call.status) && !call.contact.doNotCall,
  );
  const pendingCalls = remainingCalls.filter((call) => call.status === 'pending');
  const unansweredCount = pendingCalls.filter((call) => call.attempts > 0).length;
  return {
    totalCount: remainingCalls.length,
    askCents: sumAskCents(remainingCalls),
    unansweredCount,
    uncalledCount: pendingCalls.length - unansweredCount,
    skippedCount: remainingCalls.length - pendingCalls.length,
    callableCount: pendingCalls.filter(isCallable).length,
  };
}

/** Returns `{ totals, pledgedCalls, remaining, hasUnsentWrites }`. `calls` already include the unsent `writes`. */
export function summarizeSession(session, calls, writes) {
  const callIds = new Set(calls.map((call) => call.id));
  const sessionWrites = writes.filter(
    ({ payload }) =>
      payload.sessionId === session.id || callIds.has(payload.callId ?? payload.result?.callId),
  );
  const unsentResults = sessionWrites
    .filter((write) => write.type === 'saveResult')
    .map((write) => write.payload.result);
  return {
    totals: getTotals(session, calls, unsentResults),
    pledgedCalls: calls
      .filter(hasPledge)
      .sort((first, second) => second.lastResult.pledgeCents - first.lastResult.pledgeCents),
    remaining: countRemainingCalls(calls),
    hasUnsentWrites: sessionWrites.length > 0,
  };
}
