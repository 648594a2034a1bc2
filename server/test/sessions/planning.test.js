import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createCall,
  createCallList,
  createMember,
  createSession,
  createTeam,
  putResult,
  saveResult,
} from '../support/factories.js';
import { assignCalls, getIds, listCalls } from '../support/requests.js';
import { subscribeSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const NEXT_WEEK = '2031-06-18T15:00:00.000Z';

const patchSession = (member, session, fields) => member.patch(`/sessions/${session.id}`, fields);
const cancelSession = (member, session) => member.post(`/sessions/${session.id}/cancel`);
const duplicateSession = (member, session, fields) =>
  member.post(`/sessions/${session.id}/duplicate`, { startAt: NEXT_WEEK, ...fields });

async function arrangeScheduledSession() {
  const team = await createTeam(server);
  return { ...team, session: await createSession(team.staff, { startAt: NEXT_WEEK }) };
}

describe('editing a session', () => {
  it('changes only the given fields', async () => {
    const { staff, session } = await arrangeScheduledSession();
    const { body } = await patchSession(staff, session, { durationMin: 90, reminderOffsetsMin: [5, 30, 5] });
    expect(body).toEqual({ ...session, durationMin: 90, reminderOffsetsMin: [30, 5] });
  });

  it('appends calls', async () => {
    const { staff, session, call } = await createCallList(server);
    const newCall = await createCall(staff);
    await patchSession(staff, session, { callIds: [newCall.id] });
    expect(getIds(await listCalls(staff, session))).toEqual([call.id, newCall.id]);
  });

  it.each([
    [{ startAt: '2031-06-11T18:00:00Z' }, { startAt: 'in_past' }],
    [{ reminderOffsetsMin: [0] }, { 'reminderOffsetsMin.0': 'too_small' }],
    [{ reminderOffsetsMin: [1, 2, 3, 4, 5, 6] }, { reminderOffsetsMin: 'too_large' }],
    [{ title: ' ' }, { title: 'required' }],
  ])('refuses %j', async (fields, expectedFields) => {
    const { staff, session } = await arrangeScheduledSession();
    expect((await patchSession(staff, session, fields)).body.error.fields).toEqual(expectedFields);
  });

  it('accepts an unchanged start that has passed', async () => {
    const { staff, session } = await arrangeScheduledSession();
    await server.clock.setTime('2031-06-19T15:00:00Z');
    expect((await patchSession(staff, session, { title: 'Labor', startAt: NEXT_WEEK })).status).toBe(200);
  });

  it.each([
    ['start', 'session_started'],
    ['finish', 'session_finished'],
    ['cancel', 'session_cancelled'],
  ])('refuses a new start after %s', async (action, expectedCode) => {
    const { staff, session } = await arrangeScheduledSession();
    await staff.post(`/sessions/${session.id}/${action}`);
    const { body } = await patchSession(staff, session, { startAt: '2031-06-19T15:00:00Z' });
    expect(body.error.code).toBe(expectedCode);
  });

  it('does not let a principal hand it to someone else', async () => {
    const { owner, principal, session } = await arrangeScheduledSession();
    const { body } = await patchSession(principal, session, { principalId: owner.id });
    expect(body.error.fields).toEqual({ principalId: 'invalid' });
  });
});

describe('changing the principal', () => {
  async function arrangeTransfer() {
    const list = await createCallList(server, 3);
    const newPrincipal = await createMember(server, list.campaign, 'principal');
    const transferSession = () => patchSession(list.staff, list.session, { principalId: newPrincipal.id });
    return { ...list, newPrincipal, transferSession };
  }

  it('gives the new one the calls in the same order', async () => {
    const { newPrincipal, session, calls, transferSession } = await arrangeTransfer();
    await transferSession();
    expect(getIds(await listCalls(newPrincipal, session))).toEqual(getIds(calls));
  });

  it('hides the calls from the former one', async () => {
    const { principal, call, transferSession } = await arrangeTransfer();
    await transferSession();
    expect((await principal.get(`/calls/${call.id}`)).status).toBe(404);
  });

  it("still accepts the former one's queued result", async () => {
    const { principal, call, transferSession } = await arrangeTransfer();
    await transferSession();
    expect((await putResult(principal, call, { outcome: 'declined' })).status).toBe(200);
  });

  it("notifies the former one's open app", async () => {
    const { campaign, principal, transferSession } = await arrangeTransfer();
    const socket = await subscribeSocket(server.url, principal);
    await transferSession();
    expect(await socket.waitForMessage('sessions.changed')).toMatchObject({ campaignId: campaign.id });
  });
});

describe('cancelling a session', () => {
  it('returns its open calls to the unassigned list', async () => {
    const { staff, session, calls } = await createCallList(server, 3);
    await saveResult(staff, calls[0], { outcome: 'declined' });
    await staff.patch(`/calls/${calls[1].id}`, { status: 'skipped' });
    await cancelSession(staff, session);
    expect(getIds(await listCalls(staff, null))).toEqual([calls[1].id, calls[2].id]);
  });

  it('can be repeated', async () => {
    const { staff, session } = await arrangeScheduledSession();
    await cancelSession(staff, session);
    expect((await cancelSession(staff, session)).body.status).toBe('cancelled');
  });

  it('is refused once it is done', async () => {
    const { staff, session } = await arrangeScheduledSession();
    await staff.post(`/sessions/${session.id}/finish`);
    expect((await cancelSession(staff, session)).body.error.code).toBe('session_finished');
  });

  it('keeps further calls out of it', async () => {
    const { staff, session } = await arrangeScheduledSession();
    await cancelSession(staff, session);
    const { body } = await assignCalls(staff, [await createCall(staff)], session);
    expect(body.error.code).toBe('session_cancelled');
  });
});

describe('duplicating a session', () => {
  it('copies its list in order as pending calls, without do-not-call contacts', async () => {
    const { staff, session, calls } = await createCallList(server, 4);
    await saveResult(staff, calls[0], { outcome: 'declined' });
    await staff.put(`/contacts/${calls[1].contactId}/do-not-call`);
    const { body: copy } = await duplicateSession(staff, session);
    expect(await listCalls(staff, copy)).toMatchObject(
      [0, 2, 3].map((index) => ({ contactId: calls[index].contactId, status: 'pending', askCents: 100_000 })),
    );
  });

  it('can leave the list out', async () => {
    const { staff, session } = await createCallList(server);
    const { body } = await duplicateSession(staff, session, { isListCopied: false });
    expect(body).toMatchObject({
      title: session.title,
      status: 'scheduled',
      startAt: NEXT_WEEK,
      callCount: 0,
    });
  });

  it('copies the list once for a repeated request', async () => {
    const { staff, session } = await createCallList(server);
    const id = randomUUID();
    await duplicateSession(staff, session, { id });
    expect((await duplicateSession(staff, session, { id })).body.callCount).toBe(1);
  });
});

it('lists the sessions of every status in a half-open date range', async () => {
  const { campaign, staff } = await createTeam(server);
  const sessions = [];
  for (const day of [12, 13, 14, 15])
    sessions.push(await createSession(staff, { startAt: `2031-06-${day}T15:00:00Z` }));
  await cancelSession(staff, sessions[2]);
  const range = `startFrom=${sessions[1].startAt}&startBefore=${sessions[3].startAt}`;
  const { body } = await staff.get(`/campaigns/${campaign.id}/sessions?period=all&${range}`);
  expect(getIds(body.items)).toEqual([sessions[1].id, sessions[2].id]);
});
