import { and, eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { queryRows } from '../../src/db/database.js';
import { authTokens } from '../../src/db/schema/accounts.js';
import { memberships } from '../../src/db/schema/campaigns.js';
import { createCallList, createOtherPrincipal, createTeam, saveResult } from '../support/factories.js';
import { assignCalls, dialCall } from '../support/requests.js';
import { openSocket, subscribeSocket } from '../support/socketClient.js';
import { setUpTestServer, startSecondInstance } from '../support/testServer.js';

const server = setUpTestServer();

const publishEvent = (event) => server.context.liveEvents.publish(event);
const revokeTokens = (user) => server.database.delete(authTokens).where(eq(authTokens.userId, user.id));

/** Returns and clears the events so far. Events arrive in order, so a marker event follows all of them. */
async function takeEvents(socket, { campaignId }) {
  publishEvent({ type: 'marker', campaignId });
  await socket.waitForMessage('marker');
  return socket.messages.splice(0).slice(0, -1);
}

/** Subscribes `member` and drops the events of the requests that arranged the test. */
async function subscribeMember(member, url = server.url) {
  const socket = await subscribeSocket(url, member);
  await takeEvents(socket, member);
  return socket;
}

describe('subscribing', () => {
  it('closes with 4401 for an unknown token', async () => {
    const { campaign } = await createTeam(server);
    const socket = await openSocket(server.url);
    socket.send({ type: 'subscribe', token: 'unknown', campaignId: campaign.id });
    expect(await socket.waitForClose()).toBe(4401);
  });

  it('closes with 4404 for another campaign', async () => {
    const [{ owner }, { campaign }] = await Promise.all([createTeam(server), createTeam(server)]);
    const socket = await openSocket(server.url);
    socket.send({ type: 'subscribe', token: owner.token, campaignId: campaign.id });
    expect(await socket.waitForClose()).toBe(4404);
  });

  it.each(['{', 'null', '{"type":"subscribe"}'])('closes with 4400 for the message %s', async (message) => {
    const socket = await openSocket(server.url);
    socket.send(message);
    expect(await socket.waitForClose()).toBe(4400);
  });

  it('closes with 1009 for a message above 64 KB', async () => {
    const socket = await openSocket(server.url);
    socket.send('a'.repeat(64 * 1024 + 1));
    expect(await socket.waitForClose()).toBe(1009);
  });

  it('answers a ping', async () => {
    const socket = await openSocket(server.url);
    socket.send({ type: 'ping' });
    expect(await socket.waitForMessage('pong')).toEqual({ type: 'pong' });
  });
});

describe('events', () => {
  it.each(['principal', 'staff'])('tell the %s which contact changed', async (role) => {
    const list = await createCallList(server);
    const socket = await subscribeMember(list[role]);
    await saveResult(list.owner, list.call, { outcome: 'declined' });
    expect(await takeEvents(socket, list[role])).toEqual([
      { type: 'calls.changed', campaignId: list.campaign.id, contactIds: [list.call.contactId] },
    ]);
  });

  it('tell the caller that an attempt changed', async () => {
    const { campaign, principal, call } = await createCallList(server);
    const { id: attemptId } = await dialCall(principal, call);
    const socket = await subscribeMember(principal);
    await server.telephony.emitEvent({ attemptId, type: 'ringing' });
    expect(await takeEvents(socket, principal)).toEqual([
      { type: 'attempt.changed', campaignId: campaign.id, attemptId },
    ]);
  });

  it('tell a principal that a call was taken from them', async () => {
    const { principal, staff, call } = await createCallList(server);
    const socket = await subscribeMember(principal);
    await assignCalls(staff, [call], null);
    expect(await takeEvents(socket, principal)).toMatchObject([{ type: 'calls.changed' }]);
  });

  it('tell a former principal that their result was stored', async () => {
    const { principal, staff, call } = await createCallList(server);
    await assignCalls(staff, [call], null);
    const socket = await subscribeMember(principal);
    await saveResult(principal, call, { outcome: 'pledged', pledgeCents: 100 });
    expect(await takeEvents(socket, principal)).toMatchObject([{ contactIds: [call.contactId] }]);
  });

  it('do not reach another principal', async () => {
    const { campaign, principal, call } = await createCallList(server);
    const { otherPrincipal } = await createOtherPrincipal(server, campaign);
    const socket = await subscribeMember(otherPrincipal);
    const attempt = await dialCall(principal, call);
    await saveResult(principal, call, { attemptId: attempt.id, outcome: 'declined' });
    expect(await takeEvents(socket, otherPrincipal)).toEqual([]);
  });

  it('do not reach another campaign', async () => {
    const { owner } = await createTeam(server);
    const socket = await subscribeMember(owner);
    await createCallList(server);
    expect(await takeEvents(socket, owner)).toEqual([]);
  });

  it('reach a socket on another server instance', async () => {
    const { principal, staff, call } = await createCallList(server);
    const socket = await subscribeMember(staff, await startSecondInstance(server));
    await saveResult(principal, call, { outcome: 'declined' });
    expect(await takeEvents(socket, staff)).toMatchObject([{ contactIds: [call.contactId] }]);
  });

  it('resume with a new subscribed message after the listener reconnects', async () => {
    const { principal, staff, call } = await createCallList(server);
    const socket = await subscribeMember(staff);
    await queryRows(
      server.database,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and query = 'listen live_events'`,
    );
    await socket.waitForMessage('subscribed');
    await saveResult(principal, call, { outcome: 'declined' });
    expect(await takeEvents(socket, staff)).toMatchObject([
      { type: 'subscribed' },
      { type: 'calls.changed' },
    ]);
  });
});

describe('revocation', () => {
  it('closes the socket of a revoked token', async () => {
    const { staff } = await createTeam(server);
    const socket = await subscribeMember(staff);
    await revokeTokens(staff);
    publishEvent({ type: 'access.changed', userId: staff.id });
    expect(await socket.waitForClose()).toBe(4401);
  });

  it('closes the socket of a removed member on another server instance', async () => {
    const { campaign, staff } = await createTeam(server);
    const socket = await subscribeMember(staff, await startSecondInstance(server));
    await server.database
      .delete(memberships)
      .where(and(eq(memberships.campaignId, campaign.id), eq(memberships.userId, staff.id)));
    publishEvent({ type: 'access.changed', userId: staff.id });
    expect(await socket.waitForClose()).toBe(4404);
  });

  it("keeps another user's socket subscribed", async () => {
    const { principal, staff } = await createTeam(server);
    const socket = await subscribeMember(staff);
    publishEvent({ type: 'access.changed', userId: principal.id });
    expect(await takeEvents(socket, staff)).toEqual([]);
  });

  it('closes a socket whose token is revoked while it is being authorized', async () => {
    const { staff } = await createTeam(server);
    const socket = await openSocket(server.url);
    const pool = server.database.$client;
    // Delays the result of the access query until the revocation has been delivered.
    vi.spyOn(pool, 'query').mockImplementationOnce(async (query) => {
      const result = await pool.query(query);
      await revokeTokens(staff);
      await new Promise((resolve) => {
        server.context.liveEvents.on('event', resolve);
        publishEvent({ type: 'access.changed', userId: staff.id });
      });
      return result;
    });
    socket.send({ type: 'subscribe', token: staff.token, campaignId: staff.campaignId });
    const closeCode = await Promise.race([socket.waitForClose(), socket.waitForMessage('subscribed')]);
    expect(closeCode).toBe(4401);
  });
});
