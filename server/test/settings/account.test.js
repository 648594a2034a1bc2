import { describe, expect, it } from 'vitest';
import { memberships } from '../../src/db/schema/campaigns.js';
import { RATE_LIMITS } from '../../src/modules/rateLimits/service.js';
import {
  createAccount,
  getCodeError,
  OTHER_PASSWORD,
  PASSWORD,
  postSignIn,
  startPasswordReset,
} from '../support/accounts.js';
import {
  createCall,
  createMember,
  createSession,
  createTeam,
  createUser,
  generatePhoneNumber,
  saveResult,
} from '../support/factories.js';
import { connectCall, getCall, getHome, listAttempts } from '../support/requests.js';
import { subscribeSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const changePassword = (account, fields) =>
  account.put('/me/password', { currentPassword: PASSWORD, newPassword: OTHER_PASSWORD, ...fields });
const deleteAccount = (account, currentPassword = PASSWORD) =>
  account.post('/me/deletion', { currentPassword });

/** Returns a campaign's `owner`, and an `account` with `PASSWORD` that is the principal of `call`. */
async function createPrincipalAccount() {
  const { campaign, owner } = await createTeam(server);
  const account = { ...(await createAccount(server)), campaignId: campaign.id };
  await server.database
    .insert(memberships)
    .values({ campaignId: campaign.id, userId: account.id, role: 'principal' });
  const session = await createSession(account);
  return { owner, account, call: await createCall(owner, { sessionId: session.id }) };
}

describe('the profile', () => {
  it('stores a new name', async () => {
    const user = await createUser(server);

    await user.patch('/me', { displayName: ' Samantha Rivera ' });

    expect((await user.get('/me')).body.displayName).toBe('Samantha Rivera');
  });

  it('refuses a blank name', async () => {
    const user = await createUser(server);

    expect((await user.patch('/me', { displayName: ' ' })).body.error.fields).toEqual({
      displayName: 'required',
    });
  });

  it("notifies the user's teams", async () => {
    const { campaign, owner, staff } = await createTeam(server);
    const socket = await subscribeSocket(server.url, owner);

    await staff.patch('/me', { displayName: 'Jo Lee' });

    expect(await socket.waitForMessage('campaign.changed')).toMatchObject({ campaignId: campaign.id });
  });
});

describe('changing the password', () => {
  it('replaces the password for signing in', async () => {
    const account = await createAccount(server);

    await changePassword(account);

    expect((await postSignIn(server, account.email, PASSWORD)).status).toBe(401);
    expect((await postSignIn(server, account.email, OTHER_PASSWORD)).status).toBe(200);
  });

  it('keeps the requesting device signed in', async () => {
    const account = await createAccount(server);

    await changePassword(account);

    expect((await account.get('/me')).status).toBe(200);
  });

  it("closes another device's socket as unauthenticated", async () => {
    const { account } = await createPrincipalAccount();
    const { token } = (await postSignIn(server, account.email, PASSWORD)).body;
    const socket = await subscribeSocket(server.url, { token, campaignId: account.campaignId });

    await changePassword(account);

    expect(await socket.waitForClose()).toBe(4401);
  });

  it.each([
    [{ currentPassword: OTHER_PASSWORD }, { currentPassword: 'wrong_password' }],
    [{ newPassword: 'short' }, { newPassword: 'too_short' }],
  ])('refuses %j', async (fields, expectedFieldCodes) => {
    const { body } = await changePassword(await createAccount(server), fields);

    expect(body.error.fields).toEqual(expectedFieldCodes);
  });

  it('limits guesses of the current password', async () => {
    const account = await createAccount(server);
    for (let index = 0; index < RATE_LIMITS.passwordFailuresPerUser.points; index += 1)
      await changePassword(account, { currentPassword: 'wrong' });

    expect((await changePassword(account)).status).toBe(429);
  });
});

describe('deleting the account', () => {
  it('prevents signing in', async () => {
    const account = await createAccount(server);

    await deleteAccount(account);

    expect((await postSignIn(server, account.email, PASSWORD)).status).toBe(401);
  });

  it('needs the password', async () => {
    const { body } = await deleteAccount(await createAccount(server), OTHER_PASSWORD);

    expect(body.error.fields).toEqual({ currentPassword: 'wrong_password' });
  });

  it('is refused to an owner, whose memberships stay', async () => {
    const { account } = await createPrincipalAccount();
    await account.post('/campaigns', { name: 'Mine', timeZone: 'UTC', callerIdE164: generatePhoneNumber() });

    const { body } = await deleteAccount(account);

    expect(body.error.code).toBe('owner_required');
    expect((await account.get('/campaigns')).body.items).toHaveLength(2);
  });

  it('closes open sockets', async () => {
    const { account } = await createPrincipalAccount();
    const socket = await subscribeSocket(server.url, account);

    await deleteAccount(account);

    expect(await socket.waitForClose()).toBe(4401);
  });

  it("keeps the campaign's attempts and pledges, without the user's name", async () => {
    const { owner, account, call } = await createPrincipalAccount();
    await saveResult(account, call, { outcome: 'pledged', pledgeCents: 50_000, isPaid: true });

    await deleteAccount(account);

    expect(await listAttempts(owner, call)).toMatchObject([{ outcome: 'pledged', callerName: null }]);
    expect((await getHome(owner)).staff).toMatchObject({
      pledgedTodayCents: 50_000,
      raisedTodayCents: 50_000,
    });
  });

  it("keeps the user's results hidden from another principal of the contact", async () => {
    const { owner, account, call } = await createPrincipalAccount();
    await saveResult(account, call, { outcome: 'declined', notes: 'Private' });
    const otherPrincipal = await createMember(server, { id: owner.campaignId }, 'principal');
    const session = await createSession(otherPrincipal);
    await createCall(owner, { sessionId: session.id, contactId: call.contactId });

    await deleteAccount(account);

    expect(await listAttempts(otherPrincipal, call)).toEqual([]);
  });

  it('passes a call in progress to the owner as pending', async () => {
    const { owner, account, call } = await createPrincipalAccount();
    await connectCall(server, account, call);

    await deleteAccount(account);

    expect(await getCall(owner, call)).toMatchObject({ status: 'pending', principalId: owner.id });
  });

  it('invalidates a password reset code', async () => {
    const account = await createAccount(server);
    const resetInput = await startPasswordReset(server, account.email);

    await deleteAccount(account);

    expect(getCodeError(await server.anonymous.post('/auth/password-reset/confirm', resetInput))).toBe(
      'expired_code',
    );
  });
});
