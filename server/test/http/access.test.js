import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { ROLES } from '../../src/constants.js';
import { memberships } from '../../src/db/schema/campaigns.js';
import { routes } from '../../src/modules/routes.js';
import {
  createCall,
  createCallList,
  createOtherPrincipal,
  createTeam,
  createUser,
  putResult,
  saveResult,
} from '../support/factories.js';
import { pairBrowser } from '../support/extension.js';
import { createHttpClient } from '../support/httpClient.js';
import { assignCalls, getCall, listAttempts, listCalls } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const protectedRoutes = routes.filter(({ access }) => access !== 'public');
const campaignRoutes = protectedRoutes.filter(({ access }) => access.resource);
const extensionRoutes = routes.filter(({ access }) => access === 'extension');
const userRoutes = protectedRoutes.filter(({ access }) => access !== 'extension');
const recordRoutes = campaignRoutes.filter(({ access }) => access.resource !== 'campaign');
const forbiddenCases = campaignRoutes.flatMap((route) =>
  ROLES.filter((role) => !route.access.roles.includes(role)).map((role) => ({ ...route, role })),
);

/** The campaign under test, with one record of each type that belongs to its principal. */
let target;
let users;

beforeAll(async () => {
  const list = await createCallList(server);
  const { attempt } = await saveResult(list.principal, list.call, { outcome: 'no_answer', notes: 'Private' });
  target = { ...list, attempt, contact: list.call.contact };
  target.thread = (await list.principal.put(`/calls/${list.call.id}/thread`, {})).body;
  const invitedUser = await createUser(server);
  await server.database
    .insert(memberships)
    .values({ campaignId: list.campaign.id, userId: invitedUser.id, role: 'staff', status: 'invited' });
  users = {
    invitedUser,
    browser: await pairBrowser(server, list.owner),
    otherOwner: (await createTeam(server)).owner,
    otherPrincipal: (await createOtherPrincipal(server, list.campaign)).otherPrincipal,
  };
});

/** Requests `route` for the record of `target`. A new resource type fails until `target` has such a record. */
async function getStatus(client, { method, path, access }) {
  const recordName = access.resource?.replace('currentOrFormer', '').toLowerCase();
  const recordId = recordName ? target[recordName].id : randomUUID();
  const url = path.replace('{id}', recordId).replace(/\{\w+\}/g, randomUUID());
  const body = access.idField && { [access.idField]: recordId };
  return (await client[method](url, body)).status;
}

it('has no public route outside authentication, status and the token-protected playback', () => {
  const publicPaths = routes.filter(({ access }) => access === 'public').map(({ path }) => path);
  expect(publicPaths.filter((path) => !path.startsWith('/auth/'))).toEqual([
    '/health',
    '/capabilities',
    '/playbacks/{token}/voicemail.wav',
  ]);
});

describe('every route', () => {
  it.each(protectedRoutes)('$operationId answers 401 without a token', async (route) => {
    expect(await getStatus(server.anonymous, route)).toBe(401);
  });

  it.each(protectedRoutes)('$operationId answers 401 for an unknown token', async (route) => {
    expect(await getStatus(createHttpClient(server.url, 'unknown'), route)).toBe(401);
  });

  it.each(userRoutes)('$operationId answers 401 for an extension token', async (route) => {
    expect(await getStatus(users.browser, route)).toBe(401);
  });

  it.each(extensionRoutes)("$operationId answers 401 for a user's token", async (route) => {
    expect(await getStatus(target.owner, route)).toBe(401);
  });

  it.each(campaignRoutes)("$operationId answers 404 to another campaign's owner", async (route) => {
    expect(await getStatus(users.otherOwner, route)).toBe(404);
  });

  it.each(campaignRoutes)('$operationId answers 404 to a user who is only invited', async (route) => {
    expect(await getStatus(users.invitedUser, route)).toBe(404);
  });

  it.each(recordRoutes)('$operationId answers 404 to another principal', async (route) => {
    expect(await getStatus(users.otherPrincipal, route)).toBe(404);
  });

  it.each(forbiddenCases)('$operationId answers 403 to the role $role', async (route) => {
    expect(await getStatus(target[route.role], route)).toBe(403);
  });
});

describe.each(['otherOwner', 'otherPrincipal'])('foreign ids from %s', (userName) => {
  const contact = { firstName: 'Tom', lastName: 'Reyes', phones: [{ e164: '+17735550142' }] };

  it.each([
    ['calls', 'contactId', () => ({ contactId: target.contact.id })],
    ['calls', 'sessionId', () => ({ contact, sessionId: target.session.id })],
    ['calls', 'id', () => ({ contact, id: target.call.id })],
    ['sessions', 'callIds', () => ({ title: 'Call time', callIds: [target.call.id] })],
    ['sessions', 'id', () => ({ title: 'Call time', id: target.session.id })],
    ['call-assignments', 'callIds', () => ({ callIds: [target.call.id], sessionId: null })],
  ])('are not found in POST %s, field %s', async (path, fieldName, buildBody) => {
    const user = users[userName];
    expect((await user.post(`/campaigns/${user.campaignId}/${path}`, buildBody())).status).toBe(404);
  });

  it('are not found as the session of an assignment', async () => {
    const user = users[userName];
    expect((await assignCalls(user, [await createCall(user)], target.session)).status).toBe(404);
  });

  it('are refused as the principal of a session', async () => {
    const user = users[userName];
    const body = { title: 'Call time', principalId: target.principal.id };
    expect((await user.post(`/campaigns/${user.campaignId}/sessions`, body)).status).toBe(422);
  });

  it('are not found as the attempt of a result', async () => {
    const user = users[userName];
    const result = { attemptId: target.attempt.id, revision: 2, outcome: 'refused' };
    expect((await putResult(user, await createCall(user), result)).status).toBe(404);
  });

  it('are refused as the attempt of a dial', async () => {
    const user = users[userName];
    const call = await createCall(user);
    expect((await user.post(`/calls/${call.id}/dial`, { attemptId: target.attempt.id })).status).toBe(422);
  });

  it('select no calls as a filter', async () => {
    expect(await listCalls(users[userName], target.session)).toEqual([]);
  });

  it.each(['calls', 'contacts', 'contacts?search=miriam', 'sessions'])('are absent from %s', async (path) => {
    const user = users[userName];
    const { body } = await user.get(`/campaigns/${user.campaignId}/${path}`);
    expect(JSON.stringify(body.items)).not.toMatch(new RegExp(`${target.contact.id}|${target.session.id}`));
  });
});

describe("a call that was another principal's", () => {
  async function reassignCall() {
    const { campaign, principal, staff, call } = await createCallList(server);
    const { attempt } = await saveResult(principal, call, { outcome: 'no_answer', notes: 'Private' });
    const { otherPrincipal, otherSession } = await createOtherPrincipal(server, campaign);
    await assignCalls(staff, [call], otherSession);
    return { principal, otherPrincipal, call, attempt };
  }

  it("hides the former principal's results", async () => {
    const { otherPrincipal, call } = await reassignCall();
    expect(await getCall(otherPrincipal, call)).toMatchObject({
      lastResult: null,
      contact: { lastResult: null },
    });
    expect(await listAttempts(otherPrincipal, call)).toEqual([]);
  });

  it("does not let the new principal correct the former one's result", async () => {
    const { otherPrincipal, call, attempt } = await reassignCall();
    const correction = { attemptId: attempt.id, revision: 2, outcome: 'refused' };
    expect((await putResult(otherPrincipal, call, correction)).status).toBe(404);
  });

  it('hides the contact from the former principal', async () => {
    const { principal, call } = await reassignCall();
    expect((await principal.get(`/contacts/${call.contactId}`)).status).toBe(404);
  });

  it("accepts the former principal's queued do-not-call request", async () => {
    const { principal, otherPrincipal, call } = await reassignCall();
    await principal.put(`/contacts/${call.contactId}/do-not-call`);
    expect((await getCall(otherPrincipal, call)).contact.doNotCall).toBe(true);
  });
});
