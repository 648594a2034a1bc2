import { and, eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { memberships } from '../../src/db/schema/campaigns.js';
import { attemptListeners } from '../../src/db/schema/conferences.js';
import { createCallList, createMember, requireSuccess, saveResult } from '../support/factories.js';
import { createLiveCall, findAdapterCall, getErrorCode } from '../support/liveCalls.js';
import { connectCall, dialCall, getAttempt, getHome } from '../support/requests.js';
import { subscribeSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const postListen = (member, attempt) => member.post(`/conferences/${attempt.conferenceId}/listen`);
const postDisclosure = (member, attempt, listener) =>
  member.post(`/conferences/${attempt.id}/disclosure`, { listenerIds: [listener.id] });
const listListeners = async (member, attempt) => (await getAttempt(member, attempt)).listeners;
const createStaff = (campaign, count) =>
  Promise.all(Array.from({ length: count }, () => createMember(server, campaign, 'staff')));

/** Returns a live call to which `staff` listens. */
async function createListenedCall(fields) {
  const liveCall = await createLiveCall(server, fields);
  requireSuccess(await postListen(liveCall.staff, liveCall.attempt));
  return liveCall;
}

describe('joining', () => {
  it("returns the listener's audio and name", async () => {
    const { staff, attempt } = await createLiveCall(server);
    expect((await postListen(staff, attempt)).body).toMatchObject({
      audio: { conferenceId: attempt.id, listenerId: staff.id },
      attempt: { listeners: [{ userId: staff.id, displayName: 'Jordan Lee' }] },
    });
  });

  it('notifies the principal', async () => {
    const { principal, staff, attempt } = await createLiveCall(server);
    const socket = await subscribeSocket(server.url, principal);
    await postListen(staff, attempt);
    expect(await socket.waitForMessage('attempt.changed')).toMatchObject({ attemptId: attempt.id });
  });

  it("needs no audio and no disclosure on the phone's own dialer", async () => {
    const { staff, attempt } = await createLiveCall(server, { channel: 'device' });
    expect((await postListen(staff, attempt)).body).toMatchObject({
      audio: null,
      attempt: { listeners: [{ isDisclosureRequired: false }] },
    });
  });

  it('admits five of six concurrent listeners', async () => {
    const { campaign, attempt } = await createLiveCall(server);
    const members = await createStaff(campaign, 6);
    const responses = await Promise.all(members.map((member) => postListen(member, attempt)));
    expect(responses.map(getErrorCode).filter(Boolean)).toEqual(['listener_limit']);
    expect(findAdapterCall(server, attempt).listenerIds).toHaveLength(5);
  });

  it('can be repeated when the call is full', async () => {
    const { campaign, staff, attempt } = await createListenedCall();
    for (const member of await createStaff(campaign, 4)) await postListen(member, attempt);
    expect((await postListen(staff, attempt)).body.attempt.listeners).toHaveLength(5);
  });

  it("refuses the user's own call", async () => {
    const { owner, call } = await createCallList(server);
    expect(getErrorCode(await postListen(owner, await connectCall(server, owner, call)))).toBe('own_call');
  });

  it('refuses an ended call', async () => {
    const { principal, staff, attempt } = await createLiveCall(server);
    await principal.post(`/attempts/${attempt.id}/hang-up`);
    expect(getErrorCode(await postListen(staff, attempt))).toBe('call_ended');
  });

  it('leaves no listener if the adapter has no audio', async () => {
    const { staff, attempt } = await createLiveCall(server);
    vi.spyOn(server.telephony, 'getListenerAudio').mockResolvedValueOnce(null);
    expect(getErrorCode(await postListen(staff, attempt))).toBe('audio_unavailable');
    expect(await listListeners(staff, attempt)).toEqual([]);
  });

  it('revokes the audio of a listener who is removed while joining', async () => {
    const { principal, staff, attempt } = await createLiveCall(server);
    vi.spyOn(server.telephony, 'getListenerAudio').mockImplementationOnce(async (attemptId, userId) => {
      await principal.delete(`/conferences/${attemptId}/listeners/${userId}`);
      return server.telephony.getListenerAudio(attemptId, userId);
    });
    expect((await postListen(staff, attempt)).status).toBe(409);
    expect(findAdapterCall(server, attempt).listenerIds).toEqual([]);
  });
});

describe('leaving', () => {
  it('keeps the user in listenerIds only', async () => {
    const { staff, attempt } = await createListenedCall();
    await staff.delete(`/conferences/${attempt.id}/listen`);
    expect(await getAttempt(staff, attempt)).toMatchObject({ listeners: [], listenerIds: [staff.id] });
  });

  it('allows joining again', async () => {
    const { staff, attempt } = await createListenedCall();
    await staff.delete(`/conferences/${attempt.id}/listen`);
    expect((await postListen(staff, attempt)).body.attempt.listeners).toHaveLength(1);
  });

  it('follows the end of the audio leg', async () => {
    const { staff, attempt } = await createListenedCall();
    await server.telephony.emitEvent({ attemptId: attempt.id, type: 'listenerLeft', userId: staff.id });
    expect(await listListeners(staff, attempt)).toEqual([]);
  });

  it('follows a sign-out', async () => {
    const { staff, attempt } = await createListenedCall();
    await staff.post('/auth/sign-out');
    await expect.poll(() => findAdapterCall(server, attempt).listenerIds).toEqual([]);
  });

  it('follows the loss of the staff role', async () => {
    const { campaign, principal, staff, attempt } = await createListenedCall();
    await server.database
      .update(memberships)
      .set({ role: 'principal' })
      .where(and(eq(memberships.campaignId, campaign.id), eq(memberships.userId, staff.id)));
    server.context.liveEvents.publish({ type: 'access.changed', userId: staff.id });
    await expect.poll(() => listListeners(principal, attempt)).toEqual([]);
  });
});

describe('removal', () => {
  it('hangs up the listener', async () => {
    const { principal, staff, attempt } = await createListenedCall();
    await principal.delete(`/conferences/${attempt.id}/listeners/${staff.id}`);
    expect(findAdapterCall(server, attempt).listenerIds).toEqual([]);
  });

  it('prevents rejoining', async () => {
    const { principal, staff, attempt } = await createListenedCall();
    await principal.delete(`/conferences/${attempt.id}/listeners/${staff.id}`);
    expect(getErrorCode(await postListen(staff, attempt))).toBe('listener_removed');
  });

  it('is for the caller only', async () => {
    const { owner, staff, attempt } = await createListenedCall();
    expect((await owner.delete(`/conferences/${attempt.id}/listeners/${staff.id}`)).status).toBe(403);
  });
});

describe('disclosure', () => {
  it('is logged with who and when', async () => {
    const { principal, staff, attempt } = await createListenedCall();
    await postDisclosure(principal, attempt, staff);
    expect(
      await server.database.select().from(attemptListeners).where(eq(attemptListeners.attemptId, attempt.id)),
    ).toMatchObject([{ disclosedById: principal.id, disclosedAt: expect.any(Date) }]);
  });

  it('stays required for a listener whom the prompt did not name', async () => {
    const { principal, owner, staff, attempt } = await createListenedCall();
    await postListen(owner, attempt);
    expect((await postDisclosure(principal, attempt, staff)).body.listeners).toMatchObject([
      { userId: staff.id, isDisclosureRequired: false },
      { userId: owner.id, isDisclosureRequired: true },
    ]);
  });

  it('is not required again after a reconnect', async () => {
    const { principal, staff, attempt } = await createListenedCall();
    await postDisclosure(principal, attempt, staff);
    await staff.delete(`/conferences/${attempt.id}/listen`);
    expect((await postListen(staff, attempt)).body.attempt.listeners).toMatchObject([
      { isDisclosureRequired: false },
    ]);
  });

  it('cannot be acknowledged by a listener', async () => {
    const { staff, attempt } = await createListenedCall();
    expect((await postDisclosure(staff, attempt, staff)).status).toBe(403);
  });
});

describe('following a session', () => {
  it('lists the call on staff Home', async () => {
    const { principal, staff, call } = await createListenedCall();
    expect((await getHome(staff)).staff.liveCalls).toMatchObject([
      {
        callerId: principal.id,
        contactId: call.contactId,
        state: 'connected',
        channel: 'app',
        listenerCount: 1,
      },
    ]);
  });

  it("announces the principal's next call", async () => {
    const { principal, staff, session, call } = await createCallList(server);
    const socket = await subscribeSocket(server.url, staff);
    const attempt = await dialCall(principal, call);
    expect(await socket.waitForMessage('attempt.started')).toMatchObject({
      attemptId: attempt.id,
      sessionId: session.id,
      callerId: principal.id,
    });
  });

  it('ends the call when a listener saves the result', async () => {
    const { staff, call, attempt } = await createListenedCall();
    const saved = await saveResult(staff, call, { attemptId: attempt.id, outcome: 'declined' });
    expect(saved.attempt).toMatchObject({ state: 'ended', listeners: [], listenerIds: [staff.id] });
    expect(findAdapterCall(server, attempt)).toBeUndefined();
  });

  it('notifies the principal when a listener saves the result', async () => {
    const { principal, staff, call, attempt } = await createListenedCall();
    const socket = await subscribeSocket(server.url, principal);
    await saveResult(staff, call, { attemptId: attempt.id, outcome: 'declined' });
    expect(await socket.waitForMessage('attempt.changed')).toMatchObject({ attemptId: attempt.id });
  });
});
