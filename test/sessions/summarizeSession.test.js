import { buildCall, buildSession } from '../../dev/records.fake';
import { previewCalls } from '../../src/stores/writeTypes';
import { summarizeSession } from '../../src/utils/sessionSummary';

const PLEDGE = { outcome: 'pledged', pledgeCents: 250_000, durationSec: 90 };

function buildResultWrite(call, result) {
  const payload = {
    attemptId: 'attempt-1',
    contactId: call.contactId,
    result: { callId: call.id, startedAt: new Date().toISOString(), ...result },
  };
  return { type: 'saveResult', payload };
}

/** Summarizes a session whose server totals count `calls` as pending. */
function summarizeWithWrites(calls, writes) {
  const session = buildSession({ callCount: calls.length, pendingCount: calls.length });
  return summarizeSession(session, previewCalls(calls, {}, writes), writes);
}

it('includes an unsent result in the totals', () => {
  const call = buildCall();

  const { totals } = summarizeWithWrites([call], [buildResultWrite(call, PLEDGE)]);

  expect(totals).toEqual({ attemptCount: 1, conversationCount: 1, talkSec: 90, pledgedCents: 250_000 });
});

it("includes an accepted result before the session's totals are refetched", () => {
  const call = buildCall({
    status: 'completed',
    attempts: 1,
    lastResult: { attemptId: 'attempt-1', isNewPledge: true, ...PLEDGE },
  });

  const { totals } = summarizeWithWrites([call], []);

  expect(totals).toMatchObject({ attemptCount: 1, pledgedCents: 250_000 });
});

it('does not count an updated pledge again', () => {
  const openPledge = { id: 'pledge-1', amountCents: 250_000, balanceCents: 250_000 };
  const call = buildCall({ contact: { openPledge } });

  const { totals } = summarizeWithWrites(
    [call],
    [buildResultWrite(call, { ...PLEDGE, pledgeId: 'pledge-1' })],
  );

  expect(totals.pledgedCents).toBe(0);
});

it('does not count an updated pledge that was paid on the call', () => {
  const call = buildCall({
    contact: { openPledge: { id: 'pledge-1', amountCents: 250_000, balanceCents: 250_000 } },
  });

  const { totals } = summarizeWithWrites(
    [call],
    [buildResultWrite(call, { ...PLEDGE, pledgeId: 'pledge-1', isPaid: true })],
  );

  expect(totals.pledgedCents).toBe(0);
});

it('leaves do-not-call contacts out of the remaining calls', () => {
  const calls = [
    buildCall({ attempts: 1 }),
    buildCall({ status: 'skipped' }),
    buildCall({ contact: { doNotCall: true } }),
  ];

  const { remaining } = summarizeWithWrites(calls, []);

  expect(remaining).toMatchObject({ totalCount: 2, unansweredCount: 1, skippedCount: 1, uncalledCount: 0 });
});

it('reports an unsent skip of one of its calls', () => {
  const call = buildCall();
  const write = { type: 'updateCall', payload: { callId: call.id, patch: { status: 'skipped' } } };

  expect(summarizeWithWrites([call], [write]).hasUnsentWrites).toBe(true);
});

it('ignores the unsent results of other sessions', () => {
  const write = buildResultWrite(buildCall(), PLEDGE);

  expect(summarizeWithWrites([buildCall()], [write]).hasUnsentWrites).toBe(false);
});
