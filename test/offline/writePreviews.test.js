import { buildCall } from '../../dev/records.fake';
import { previewCalls } from '../../src/stores/writeTypes';
import { buildResultWrite, buildWrite } from '../support/workspace';

const FILTER = { sessionId: 'session' };

const buildCalls = (...fieldSets) =>
  fieldSets.map((fields, index) => buildCall({ id: 'abc'[index], sessionId: 'session', ...fields }));
const listIds = (calls) => calls.map(({ id }) => id).join('');

it('moves a call after its anchor', () => {
  const calls = buildCalls({}, {}, {});

  expect(listIds(previewCalls(calls, FILTER, [buildWrite('moveCall', calls[0], { afterCallId: 'b' })]))).toBe(
    'bac',
  );
});

it('leaves a call where it is if its anchor has left the list', () => {
  const calls = buildCalls({}, {}, {});

  expect(listIds(previewCalls(calls, FILTER, [buildWrite('moveCall', calls[1], { afterCallId: 'z' })]))).toBe(
    'abc',
  );
});

it('restores a deleted call at its position', () => {
  const calls = buildCalls({}, {}, {});
  const writes = [
    buildWrite('deleteCall', calls[1]),
    buildWrite('restoreCall', calls[1], { call: calls[1] }),
  ];

  expect(listIds(previewCalls(calls, FILTER, writes))).toBe('abc');
});

it('moves an unanswered call to the end', () => {
  const calls = buildCalls({}, {}, {});

  expect(listIds(previewCalls(calls, FILTER, [buildResultWrite(calls[0], { outcome: 'no_answer' })]))).toBe(
    'bca',
  );
});

it('marks the call failed on the third no-answer attempt', () => {
  const calls = buildCalls({ attempts: 2 });

  const [call] = previewCalls(calls, FILTER, [buildResultWrite(calls[0], { outcome: 'no_answer' })]);

  expect(call).toMatchObject({ status: 'failed', attempts: 3 });
});

it('does not count a result that the list already contains', () => {
  const calls = buildCalls({ attempts: 1, lastResult: { attemptId: 'attempt' } });

  const [call] = previewCalls(calls, FILTER, [buildResultWrite(calls[0], {}, 'attempt')]);

  expect(call.attempts).toBe(1);
});

it('keeps the paid part when an open pledge is updated', () => {
  const openPledge = { id: 'pledge', amountCents: 100_000, balanceCents: 75_000 };
  const calls = buildCalls({ contact: { openPledge } });

  const [call] = previewCalls(calls, FILTER, [
    buildResultWrite(calls[0], { pledgeId: 'pledge', pledgeCents: 150_000 }),
  ]);

  expect(call.contact.openPledge).toMatchObject({ id: 'pledge', balanceCents: 125_000 });
});

it('ignores a refused edit', () => {
  const calls = buildCalls({ askCents: 100 });
  const write = {
    ...buildWrite('updateCall', calls[0], { patch: { askCents: 200 } }),
    refusal: { code: 'not_found' },
  };

  expect(previewCalls(calls, FILTER, [write])[0].askCents).toBe(100);
});

it('applies a refused opt-out', () => {
  const calls = buildCalls({});
  const write = { ...buildWrite('markDoNotCall', calls[0]), refusal: { code: 'not_found' } };

  expect(previewCalls(calls, FILTER, [write])[0].contact.doNotCall).toBe(true);
});
