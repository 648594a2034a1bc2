import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCall, createCallList, createSession, createTeam, saveResult } from '../support/factories.js';
import { getIds, listAllPages, listCalls } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const NEXT_WEEK = '2031-06-18T15:00:00.000Z';

const postSession = (member, fields) =>
  member.post(`/campaigns/${member.campaignId}/sessions`, { title: 'Call time', ...fields });

describe('creating a session', () => {
  it("starts it now for the campaign's principal by default", async () => {
    const { principal, staff } = await createTeam(server);
    expect(await createSession(staff)).toMatchObject({ status: 'active', principalId: principal.id });
  });

  it('schedules it with its calls', async () => {
    const { staff } = await createTeam(server);
    const call = await createCall(staff);
    const session = await createSession(staff, { startAt: NEXT_WEEK, callIds: [call.id] });
    expect(session).toMatchObject({ status: 'scheduled', startAt: NEXT_WEEK, callCount: 1 });
  });

  it('makes the owner the principal of their own session', async () => {
    const { owner } = await createTeam(server);
    expect((await createSession(owner)).principalId).toBe(owner.id);
  });

  it('refuses a start in the past', async () => {
    const { staff } = await createTeam(server);
    const { body } = await postSession(staff, { startAt: '2031-06-11T18:00:00Z' });
    expect(body.error.fields).toEqual({ startAt: 'in_past' });
  });

  it('refuses a staff member as the principal', async () => {
    const { staff } = await createTeam(server);
    const { body } = await postSession(staff, { principalId: staff.id });
    expect(body.error.fields).toEqual({ principalId: 'invalid' });
  });

  it('creates one session for concurrent requests with the same id', async () => {
    const { campaign, staff } = await createTeam(server);
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => createSession(staff, { id })));
    expect(getIds((await staff.get(`/campaigns/${campaign.id}/sessions`)).body.items)).toEqual([id]);
  });
});

it.each([
  ['start', 'active'],
  ['finish', 'done'],
])('sets the status after %s to %s', async (action, status) => {
  const { principal } = await createTeam(server);
  const session = await createSession(principal, { startAt: NEXT_WEEK });
  expect((await principal.post(`/sessions/${session.id}/${action}`)).body.status).toBe(status);
});

it("totals a session's calls, attempts and pledges", async () => {
  const { principal, session, calls } = await createCallList(server, 5);
  await saveResult(principal, calls[0], { outcome: 'pledged', pledgeCents: 25_000, durationSec: 120 });
  await saveResult(principal, calls[1], { outcome: 'no_answer' });
  await principal.put(`/contacts/${calls[2].contactId}/do-not-call`);
  await principal.delete(`/calls/${calls[3].id}`);
  expect((await principal.get(`/sessions/${session.id}`)).body).toMatchObject({
    callCount: 4,
    calledCount: 2,
    pendingCount: 2,
    pendingAskCents: 200_000,
    attemptCount: 2,
    conversationCount: 1,
    talkSec: 120,
    pledgeCount: 1,
    pledgedCents: 25_000,
  });
});

describe('listing sessions', () => {
  async function createSessions(member) {
    const sessions = [];
    for (const day of [12, 13, 14])
      sessions.push(await createSession(member, { startAt: `2031-06-${day}T15:00:00Z` }));
    return sessions;
  }

  it('pages through open sessions, earliest first', async () => {
    const { campaign, staff } = await createTeam(server);
    const sessions = await createSessions(staff);
    expect(await listAllPages(staff, `/campaigns/${campaign.id}/sessions?limit=2`)).toEqual(sessions);
  });

  it('pages through past sessions, latest first', async () => {
    const { campaign, staff } = await createTeam(server);
    const sessions = await createSessions(staff);
    for (const session of sessions) await staff.post(`/sessions/${session.id}/finish`);
    const items = await listAllPages(staff, `/campaigns/${campaign.id}/sessions?period=past&limit=2`);
    expect(getIds(items)).toEqual(getIds(sessions).reverse());
  });
});

describe('carrying a session forward', () => {
  const carryForward = (member, session) => member.post(`/sessions/${session.id}/carry-forward`);

  it('moves its pending and skipped calls, as pending, to the next scheduled session', async () => {
    const { principal, session, calls } = await createCallList(server, 4);
    const nextSession = await createSession(principal, { startAt: NEXT_WEEK });
    await principal.patch(`/calls/${calls[0].id}`, { status: 'skipped' });
    await saveResult(principal, calls[1], { outcome: 'declined' });
    await principal.put(`/contacts/${calls[2].contactId}/do-not-call`);
    await carryForward(principal, session);
    expect(await listCalls(principal, nextSession)).toMatchObject([
      { id: calls[0].id, status: 'pending' },
      { id: calls[3].id, status: 'pending' },
    ]);
  });

  it('finishes it', async () => {
    const { principal, session } = await createCallList(server);
    await carryForward(principal, session);
    expect((await principal.get(`/sessions/${session.id}`)).body.status).toBe('done');
  });

  it('creates a session at the same local hour tomorrow, across a daylight-saving change', async () => {
    await server.clock.setTime('2031-11-01T19:20:00Z');
    const { principal, session } = await createCallList(server);
    const { body } = await carryForward(principal, session);
    expect(body).toMatchObject({ status: 'scheduled', startAt: '2031-11-02T20:00:00.000Z', callCount: 1 });
  });

  it('changes nothing if no call remains', async () => {
    const { principal, session } = await createCallList(server, 0);
    expect((await carryForward(principal, session)).body.error.code).toBe('no_remaining_calls');
    expect((await principal.get(`/sessions/${session.id}`)).body.status).toBe('active');
  });
});
