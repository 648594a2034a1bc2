import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createCall,
  createCallList,
  createSession,
  requireSuccess,
  saveResult,
} from '../support/factories.js';
import { assignCalls, getIds, listCalls, moveCall } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Returns the list order as indexes into `calls`. */
async function getOrder({ principal, session, calls }) {
  return getIds(await listCalls(principal, session)).map((id) => getIds(calls).indexOf(id));
}

describe('moving a call', () => {
  it.each([
    ['to the top', 2, null, [2, 0, 1]],
    ['to the end', 0, 2, [1, 2, 0]],
    ['between two calls', 2, 0, [0, 2, 1]],
    ['after itself', 1, 1, [0, 1, 2]],
  ])('moves it %s', async (name, index, afterIndex, expectedOrder) => {
    const list = await createCallList(server, 3);
    await moveCall(list.staff, list.calls[index], list.calls[afterIndex]);
    expect(await getOrder(list)).toEqual(expectedOrder);
  });

  it('keeps the order of the calls that a filter hides', async () => {
    const list = await createCallList(server, 5);
    for (const index of [1, 2]) await saveResult(list.principal, list.calls[index], { outcome: 'declined' });
    await moveCall(list.staff, list.calls[4], list.calls[0]);
    expect(await getOrder(list)).toEqual([0, 4, 1, 2, 3]);
  });

  it('accepts a deleted call as the anchor', async () => {
    const list = await createCallList(server, 4);
    await list.staff.delete(`/calls/${list.calls[1].id}`);
    await moveCall(list.staff, list.calls[3], list.calls[1]);
    expect(await getOrder(list)).toEqual([0, 3, 2]);
  });

  it('has no effect if the anchor has left the session', async () => {
    const list = await createCallList(server, 3);
    await assignCalls(list.staff, [list.calls[2]], null);
    requireSuccess(await moveCall(list.staff, list.calls[0], list.calls[2]));
    expect(await getOrder(list)).toEqual([0, 1]);
  });

  it('refuses a call that is in no session', async () => {
    const { staff } = await createCallList(server, 0);
    const { body } = await moveCall(staff, await createCall(staff), null);
    expect(body.error.code).toBe('call_not_in_session');
  });

  it('renumbers the list in order when no position is left between two calls', async () => {
    const list = await createCallList(server, 4);
    const moves = [];
    for (let index = 0; index < 20; index += 1) {
      moves.push(requireSuccess(await moveCall(list.staff, list.calls[1 + (index % 2)], list.calls[0])));
    }
    expect(moves.filter((move) => move.isListRenumbered)).toHaveLength(1);
    expect(await getOrder(list)).toEqual([0, 2, 1, 3]);
  });

  it('matches an array for any sequence of moves', async () => {
    const list = await createCallList(server, 5);
    // Most moves share one anchor, which exhausts its position range.
    const anchorArbitrary = fc.oneof(
      { arbitrary: fc.constant(0), weight: 12 },
      { arbitrary: fc.option(fc.nat(4)), weight: 1 },
    );
    const movesArbitrary = fc.array(fc.tuple(fc.integer({ min: 1, max: 4 }), anchorArbitrary), {
      minLength: 30,
      maxLength: 50,
    });
    const property = fc.asyncProperty(movesArbitrary, async (moves) => {
      const expectedOrder = await getOrder(list);
      for (const [index, afterIndex] of moves.filter((move) => move[0] !== move[1])) {
        await moveCall(list.staff, list.calls[index], list.calls[afterIndex]);
        expectedOrder.splice(expectedOrder.indexOf(index), 1);
        expectedOrder.splice(expectedOrder.indexOf(afterIndex) + 1, 0, index);
      }
      expect(await getOrder(list)).toEqual(expectedOrder);
    });
    await fc.assert(property, { seed: 2031, numRuns: 8 });
  });
});

describe('concurrent changes', () => {
  it('gives calls that are moved to one anchor distinct positions', async () => {
    const { staff, session, calls } = await createCallList(server, 25);
    const responses = await Promise.all(calls.slice(1).map((call) => moveCall(staff, call, calls[0])));
    responses.forEach(requireSuccess);
    const positions = (await listCalls(staff, session)).map((call) => call.position);
    expect(new Set(positions).size).toBe(25);
  });

  it('completes moves, results and opposite assignments without losing a call', async () => {
    const { principal, staff, session, calls } = await createCallList(server, 30);
    const otherSession = await createSession(staff);
    await Promise.all(
      calls.flatMap((call, index) => [
        moveCall(staff, call, calls[0]).then(requireSuccess),
        saveResult(principal, call, { outcome: 'no_answer' }),
        assignCalls(staff, index % 2 ? calls : calls.toReversed(), index % 3 ? session : otherSession).then(
          requireSuccess,
        ),
      ]),
    );
    const listedCalls = [...(await listCalls(staff, session)), ...(await listCalls(staff, otherSession))];
    expect(listedCalls.map((call) => call.attempts)).toEqual(Array(30).fill(1));
  });
});
