import { describe, expect, it, vi } from 'vitest';
import { createCallList, createSession, saveResult } from '../support/factories.js';
import { getHome, listCalls } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const HOUR_MS = 60 * 60_000;
const IN_ONE_HOUR = '2031-06-11T20:00:00.000Z';
const TOMORROW = '2031-06-12T20:00:00.000Z';

async function createCallback(callCount = 1) {
  const list = await createCallList(server, callCount);
  const { attempt } = await saveResult(list.principal, list.call, {
    outcome: 'callback',
    callbackAt: IN_ONE_HOUR,
  });
  return { ...list, correction: { attemptId: attempt.id, revision: 2 } };
}

async function advanceHours(hourCount) {
  await server.clock.advance(hourCount * HOUR_MS);
  await server.runDueJobs();
}

const getCallbackTimes = async (member, session) =>
  (await listCalls(member, session)).map((call) => call.callbackAt);

describe('a callback', () => {
  it('is a pending call for the same principal, contact and ask', async () => {
    const { principal, call } = await createCallback();
    expect(await listCalls(principal, null)).toMatchObject([
      { status: 'pending', principalId: principal.id, contactId: call.contactId, askCents: call.askCents },
    ]);
  });

  it('can be added to any outcome', async () => {
    const { principal, call } = await createCallList(server);
    await saveResult(principal, call, { outcome: 'pledged', pledgeCents: 100, callbackAt: TOMORROW });
    expect(await getCallbackTimes(principal, null)).toEqual([TOMORROW]);
  });

  it('is not in the queue before it is due', async () => {
    const { principal } = await createCallback();
    await advanceHours(0.9);
    expect((await getHome(principal)).principal.queueCount).toBe(0);
  });

  it('joins the active session behind the first open call when due', async () => {
    const { principal, session } = await createCallback(3);
    await advanceHours(1);
    expect(await getCallbackTimes(principal, session)).toEqual([null, null, IN_ONE_HOUR, null]);
  });

  it("joins the session when the server's clock is behind the job queue's", async () => {
    const { principal, session } = await createCallback();
    await server.clock.advance(HOUR_MS);
    const clockSpy = vi.spyOn(server.clock, 'now').mockReturnValue(new Date('2031-06-11T19:59:59Z'));
    await server.runDueJobs();
    clockSpy.mockRestore();
    expect(await getCallbackTimes(principal, session)).toContain(IN_ONE_HOUR);
  });

  it('is counted in the queue when due without an active session', async () => {
    const { principal, session } = await createCallback();
    await principal.post(`/sessions/${session.id}/finish`);
    await advanceHours(1);
    expect((await getHome(principal)).principal.queueCount).toBe(1);
  });

  it('joins a session that starts after it is due', async () => {
    const { principal, session } = await createCallback();
    await principal.post(`/sessions/${session.id}/finish`);
    const nextSession = await createSession(principal, { startAt: TOMORROW });
    await advanceHours(2);
    await principal.post(`/sessions/${nextSession.id}/start`);
    expect(await getCallbackTimes(principal, nextSession)).toEqual([IN_ONE_HOUR]);
  });

  it('returns to the queue when its session finishes', async () => {
    const { principal, session } = await createCallback();
    await advanceHours(1);
    await principal.post(`/sessions/${session.id}/finish`);
    expect(await getCallbackTimes(principal, null)).toEqual([IN_ONE_HOUR]);
  });

  it('is carried forward as the only remaining call', async () => {
    const { principal, session } = await createCallback();
    await advanceHours(1);
    const response = await principal.post(`/sessions/${session.id}/carry-forward`);
    expect(response).toMatchObject({ status: 200, body: { pendingCount: 1 } });
  });

  it('does not join a session if the contact is do-not-call', async () => {
    const { principal, session, call } = await createCallback();
    await principal.put(`/contacts/${call.contactId}/do-not-call`);
    await advanceHours(1);
    expect(await getCallbackTimes(principal, session)).toEqual([null]);
  });
});

describe('a correction', () => {
  it('reschedules the callback', async () => {
    const { principal, call, correction } = await createCallback();
    await saveResult(principal, call, { ...correction, outcome: 'callback', callbackAt: TOMORROW });
    await advanceHours(2);
    expect(await getCallbackTimes(principal, null)).toEqual([TOMORROW]);
  });

  it('removes the callback', async () => {
    const { principal, call, correction } = await createCallback();
    await saveResult(principal, call, { ...correction, outcome: 'declined' });
    expect(await listCalls(principal, null)).toEqual([]);
  });

  it('keeps a callback that was already called', async () => {
    const { principal, call, correction } = await createCallback();
    const [callback] = await listCalls(principal, null);
    await saveResult(principal, callback, { outcome: 'voicemail' });
    await saveResult(principal, call, { ...correction, outcome: 'declined' });
    expect((await principal.get(`/calls/${callback.id}`)).status).toBe(200);
  });
});
