import { describe, expect, it } from 'vitest';
import { deliverEmails } from '../support/accounts.js';
import {
  createCall,
  createCallList,
  createSession,
  createTeam,
  createUser,
  saveResult,
} from '../support/factories.js';
import { findAdapterCall } from '../support/liveCalls.js';
import { connectCall, getCall, getHome, getIds, listAttempts, listCalls } from '../support/requests.js';
import { subscribeSocket } from '../support/socketClient.js';
import { setUpTestServer, startSecondInstance } from '../support/testServer.js';
import { changeRole, getTeam, removeMember, transferOwnership } from './teamHelpers.js';

const server = setUpTestServer();

const HOUR_MS = 60 * 60_000;

const leaveCampaign = (member) => member.delete(`/campaigns/${member.campaignId}/membership`);
const getSession = async (member, session) => (await member.get(`/sessions/${session.id}`)).body;
const getRole = async (member) => (await member.get(`/campaigns/${member.campaignId}`)).body.role;
const isLive = (attempt) => Boolean(findAdapterCall(server, attempt));

it("reports each member's email and open work to the owner", async () => {
  const { owner, principal, call } = await createCallList(server, 2);
  await connectCall(server, principal, call);

  const { members } = await getTeam(owner);

  expect(members).toMatchObject([
    { role: 'owner', openSessionCount: 0, openCallCount: 0, isOnCall: false },
    { role: 'principal', email: principal.email, openSessionCount: 1, openCallCount: 2, isOnCall: true },
    { role: 'staff' },
  ]);
});

describe.each([
  ['a removed principal', ({ owner, principal }) => removeMember(owner, principal)],
  ['a principal who leaves', ({ principal }) => leaveCampaign(principal)],
])('%s', (description, endMembership) => {
  it('loses access at once', async () => {
    const list = await createCallList(server);

    await endMembership(list);

    expect((await list.principal.get(`/calls/${list.call.id}`)).status).toBe(404);
  });

  it('has their socket on another server process closed', async () => {
    const team = await createTeam(server);
    const socket = await subscribeSocket(await startSecondInstance(server), team.principal);

    await endMembership(team);

    expect(await socket.waitForClose()).toBe(4404);
  });

  it('has their live call hung up', async () => {
    const list = await createCallList(server);
    const attempt = await connectCall(server, list.principal, list.call);

    await endMembership(list);

    expect(isLive(attempt)).toBe(false);
  });

  it('leaves the interrupted call pending for the owner', async () => {
    const list = await createCallList(server);
    await connectCall(server, list.principal, list.call);

    await endMembership(list);

    expect(await getCall(list.owner, list.call)).toMatchObject({
      status: 'pending',
      principalId: list.owner.id,
    });
  });
});

describe.each([
  ['removing a principal', (owner, principal) => removeMember(owner, principal)],
  ['making a principal staff', (owner, principal) => changeRole(owner, principal, 'staff')],
])('%s', (description, endPrincipalRole) => {
  it("puts their open session in the owner's queue", async () => {
    const { owner, principal, session } = await createCallList(server, 2);

    await endPrincipalRole(owner, principal);

    expect((await getHome(owner)).principal).toMatchObject({ nextSessionId: session.id, queueCount: 2 });
  });

  it("keeps the principal of each call equal to its session's", async () => {
    const { owner, principal, session, call } = await createCallList(server, 2);
    await saveResult(principal, call, { outcome: 'declined' });

    await endPrincipalRole(owner, principal);

    expect(await listCalls(owner, session)).toMatchObject([
      { principalId: owner.id },
      { principalId: owner.id },
    ]);
  });

  it('passes on a finished session that has calls left', async () => {
    const { owner, principal, session } = await createCallList(server);
    await principal.post(`/sessions/${session.id}/finish`);

    await endPrincipalRole(owner, principal);

    expect((await getSession(owner, session)).principalId).toBe(owner.id);
  });

  it('keeps their name on a completed session', async () => {
    const { owner, principal, session, call } = await createCallList(server);
    await saveResult(principal, call, { outcome: 'declined' });
    await principal.post(`/sessions/${session.id}/finish`);

    await endPrincipalRole(owner, principal);

    expect((await getSession(owner, session)).principalName).toBe('Elena Alvarez');
  });

  it("adds their callback to the owner's active session when it is due", async () => {
    const { owner, principal, session, call } = await createCallList(server);
    const callbackAt = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
    await saveResult(principal, call, { outcome: 'callback', callbackAt });

    await endPrincipalRole(owner, principal);
    await server.clock.advance(HOUR_MS);
    await server.runDueJobs();

    expect((await listCalls(owner, session)).map((listedCall) => listedCall.callbackAt)).toContain(
      callbackAt,
    );
  });

  it('emails the owner the calendar entry of their scheduled session', async () => {
    const { owner, principal } = await createTeam(server);
    const startAt = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
    await createSession(principal, { title: 'Labor leaders', startAt });

    await endPrincipalRole(owner, principal);

    expect(await deliverEmails(server, owner.email)).toMatchObject([
      { subject: expect.stringContaining('Labor leaders') },
    ]);
  });

  it('keeps their results', async () => {
    const { owner, principal, call } = await createCallList(server);
    await saveResult(principal, call, { outcome: 'pledged', pledgeCents: 50_000 });

    await endPrincipalRole(owner, principal);

    expect(await listAttempts(owner, call)).toMatchObject([
      { callerName: 'Elena Alvarez', pledgeCents: 50_000 },
    ]);
  });
});

describe('changing a role', () => {
  it('lets a principal who becomes staff finish their live call', async () => {
    const { owner, principal, call } = await createCallList(server);
    const attempt = await connectCall(server, principal, call);

    await changeRole(owner, principal, 'staff');

    expect(isLive(attempt)).toBe(true);
  });

  it("hides others' calls from staff who become a principal", async () => {
    const { owner, staff, call } = await createCallList(server);

    await changeRole(owner, staff, 'principal');

    expect((await staff.get(`/calls/${call.id}`)).status).toBe(404);
  });

  it('hangs up a live call that the new principal cannot access', async () => {
    const { owner, staff, call } = await createCallList(server);
    const attempt = await connectCall(server, staff, call);

    await changeRole(owner, staff, 'principal');

    expect(isLive(attempt)).toBe(false);
  });

  it('narrows the events of an open socket', async () => {
    const { owner, principal, staff } = await createTeam(server);
    const socket = await subscribeSocket(server.url, staff);

    await changeRole(owner, staff, 'principal');
    await socket.waitForMessage('subscribed');
    await createCall(principal);
    const ownCall = await createCall(staff);

    expect((await socket.waitForMessage('calls.changed')).contactIds).toEqual([ownCall.contactId]);
  });
});

describe.each([
  ['removing', removeMember],
  ['changing the role of', (owner, member) => changeRole(owner, member, 'staff')],
  ['transferring ownership to', transferOwnership],
])('%s', (description, sendRequest) => {
  it('the owner is refused', async () => {
    const { owner } = await createTeam(server);

    expect((await sendRequest(owner, owner)).body.error.code).toBe('owner_required');
  });

  it('a non-member is refused', async () => {
    const { owner } = await createTeam(server);

    expect((await sendRequest(owner, await createUser(server))).status).toBe(404);
  });
});

describe('transferring ownership', () => {
  it('changes the owner and both roles', async () => {
    const { campaign, owner, staff } = await createTeam(server);

    await transferOwnership(owner, staff, 'principal');

    expect((await staff.get(`/campaigns/${campaign.id}`)).body).toMatchObject({
      ownerId: staff.id,
      role: 'owner',
    });
    expect(await getRole(owner)).toBe('principal');
  });

  it('leaves a former owner who becomes a principal their sessions', async () => {
    const { campaign, owner, staff } = await createTeam(server);
    const session = await createSession(owner);

    await transferOwnership(owner, staff, 'principal');

    expect(getIds((await owner.get(`/campaigns/${campaign.id}/sessions`)).body.items)).toEqual([session.id]);
  });

  it('passes the sessions of a former owner who becomes staff to the new owner', async () => {
    const { owner, principal } = await createTeam(server);
    const session = await createSession(owner);

    await transferOwnership(owner, principal, 'staff');

    expect((await getSession(principal, session)).principalId).toBe(principal.id);
  });

  it('leaves one owner after two concurrent transfers', async () => {
    const { owner, principal, staff } = await createTeam(server);

    await Promise.all([transferOwnership(owner, principal), transferOwnership(owner, staff)]);

    const roles = await Promise.all([owner, principal, staff].map(getRole));
    expect(roles.filter((role) => role === 'owner')).toHaveLength(1);
  });
});
