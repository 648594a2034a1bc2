import { describe, expect, it } from 'vitest';
import { deliverEmails } from '../support/accounts.js';
import {
  createCall,
  createCallList,
  createSession,
  createTeam,
  putResult,
  requireSuccess,
  saveResult,
} from '../support/factories.js';
import { createLiveCall, getErrorCode } from '../support/liveCalls.js';
import { assignCalls, connectCall, getAttempt, listCalls } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';
import { changeRole, removeMember } from './teamHelpers.js';

const server = setUpTestServer();

const TOMORROW = '2031-06-12T19:00:00.000Z';

describe('a callback in a late result', () => {
  it('goes to the owner if its principal became staff', async () => {
    const { owner, principal, call, attempt } = await createLiveCall(server);
    requireSuccess(await changeRole(owner, principal, 'staff'));

    await saveResult(principal, call, { attemptId: attempt.id, outcome: 'callback', callbackAt: TOMORROW });

    expect(await listCalls(owner, null)).toMatchObject([{ principalId: owner.id, callbackAt: TOMORROW }]);
  });

  it('goes to the owner if its principal was removed', async () => {
    const { owner, principal, staff, call, attempt } = await createLiveCall(server);
    requireSuccess(await removeMember(owner, principal));

    await saveResult(staff, call, { attemptId: attempt.id, outcome: 'callback', callbackAt: TOMORROW });

    expect(await listCalls(owner, null)).toMatchObject([{ principalId: owner.id, callbackAt: TOMORROW }]);
  });
});

describe('staff who become a principal', () => {
  async function arrangePromotedCaller() {
    const list = await createCallList(server, 2);
    const attempt = await connectCall(server, list.staff, list.call);
    requireSuccess(await changeRole(list.owner, list.staff, 'principal'));
    return { ...list, attempt };
  }

  it('can still upload the pledge from a call that they dialed', async () => {
    const { staff, call, attempt } = await arrangePromotedCaller();

    const saved = await saveResult(staff, call, {
      attemptId: attempt.id,
      outcome: 'pledged',
      pledgeCents: 5000,
    });

    expect(saved).toMatchObject({ attempt: { pledgeCents: 5000 }, call: null });
  });

  it("can still upload that contact's do-not-call request", async () => {
    const { staff, call } = await arrangePromotedCaller();

    expect((await staff.put(`/contacts/${call.contactId}/do-not-call`)).status).toBe(204);
  });

  it('cannot upload a result for a call that they did not dial', async () => {
    const { staff, calls } = await arrangePromotedCaller();

    expect((await putResult(staff, calls[1], { outcome: 'declined' })).status).toBe(404);
  });
});

describe("a removed principal's completed session", () => {
  async function arrangeCompletedSession() {
    const list = await createCallList(server);
    const { attempt } = await saveResult(list.principal, list.call, { outcome: 'declined' });
    requireSuccess(await list.principal.post(`/sessions/${list.session.id}/finish`));
    requireSuccess(await removeMember(list.owner, list.principal));
    return { ...list, attempt };
  }

  it('cannot be resumed', async () => {
    const { staff, session } = await arrangeCompletedSession();

    expect(getErrorCode(await staff.post(`/sessions/${session.id}/start`))).toBe('session_finished');
  });

  it('takes no further calls', async () => {
    const { staff, session } = await arrangeCompletedSession();

    const response = await assignCalls(staff, [await createCall(staff)], session);

    expect(getErrorCode(response)).toBe('session_finished');
  });

  it('carries a reopened call forward to the owner', async () => {
    const { owner, staff, session, call, attempt } = await arrangeCompletedSession();
    await saveResult(staff, call, { attemptId: attempt.id, outcome: 'no_answer', revision: 2 });

    const { body } = await staff.post(`/sessions/${session.id}/carry-forward`);

    expect(body).toMatchObject({ principalId: owner.id, pendingCount: 1 });
  });
});

it("cancels a removed principal's calendar entry", async () => {
  const { owner, principal, staff } = await createTeam(server);
  await createSession(staff, { startAt: TOMORROW });
  await server.runDueJobs();

  await removeMember(owner, principal);

  const [email] = await deliverEmails(server, principal.email);
  expect(email.icalEvent.method).toBe('CANCEL');
});

it("ends a removed principal's live call as dropped", async () => {
  const { owner, principal, attempt } = await createLiveCall(server);

  await removeMember(owner, principal);

  expect((await getAttempt(owner, attempt)).endReason).toBe('dropped');
});

it('gives the owner a session that is created while its principal is removed', async () => {
  const { campaign, owner, principal, staff } = await createTeam(server);
  const path = `/campaigns/${campaign.id}/sessions`;

  await Promise.all([staff.post(path, { title: 'Call time' }), removeMember(owner, principal)]);

  expect((await owner.get(path)).body.items).toMatchObject([{ principalId: owner.id }]);
});
