import { describe, expect, it } from 'vitest';
import { RATE_LIMITS } from '../../src/modules/rateLimits/service.js';
import { getCodeError, startSignUp } from '../support/accounts.js';
import { createTeam, createUser, requireSuccess } from '../support/factories.js';
import { createHttpClient } from '../support/httpClient.js';
import { subscribeSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { DAY_MS, getTeam, redeemCode, sendInvitation } from './teamHelpers.js';

const server = setUpTestServer();

async function inviteUser() {
  const team = await createTeam(server);
  const invitee = await createUser(server);
  const invitation = await sendInvitation(server, team.owner, { email: invitee.email, role: 'principal' });
  return { ...team, invitee, invitation };
}

async function listInvitations(user) {
  return requireSuccess(await user.get('/me/invitations')).items;
}

describe('the list of received invitations', () => {
  it('names the campaign, the inviter and the role', async () => {
    const { invitee } = await inviteUser();

    expect(await listInvitations(invitee)).toMatchObject([
      { campaignName: 'Alvarez for Senate', inviterName: 'Dana Whitmore', role: 'principal' },
    ]);
  });

  it('has an invitation that was sent before the sign-up', async () => {
    const { id, email } = await sendInvitation(server, (await createTeam(server)).owner);

    const { body } = await server.anonymous.post('/auth/verify-email', await startSignUp(server, { email }));

    expect(await listInvitations(createHttpClient(server.url, body.token))).toMatchObject([{ id }]);
  });

  it("omits other people's invitations", async () => {
    await inviteUser();

    expect(await listInvitations(await createUser(server))).toEqual([]);
  });

  it.each([
    [7 * DAY_MS - 60_000, 1],
    [7 * DAY_MS, 0],
  ])('after %i ms has %i invitations', async (durationMs, expectedCount) => {
    const { invitee } = await inviteUser();

    await server.clock.advance(durationMs);

    expect(await listInvitations(invitee)).toHaveLength(expectedCount);
  });
});

describe('accepting', () => {
  it('gives access with the invited role', async () => {
    const { campaign, invitee, invitation } = await inviteUser();

    await invitee.post(`/me/invitations/${invitation.id}/accept`);

    expect((await invitee.get(`/campaigns/${campaign.id}`)).body.role).toBe('principal');
  });

  it("notifies the owner's open app", async () => {
    const { campaign, owner, invitee, invitation } = await inviteUser();
    const socket = await subscribeSocket(server.url, owner);

    await invitee.post(`/me/invitations/${invitation.id}/accept`);

    expect(await socket.waitForMessage('campaign.changed')).toMatchObject({ campaignId: campaign.id });
  });

  it('refuses an expired invitation', async () => {
    const { invitee, invitation } = await inviteUser();
    await server.clock.advance(7 * DAY_MS);

    const { body } = await invitee.post(`/me/invitations/${invitation.id}/accept`);

    expect(body.error.code).toBe('invitation_unavailable');
  });
});

it('deletes a declined invitation', async () => {
  const { owner, invitee, invitation } = await inviteUser();

  await invitee.post(`/me/invitations/${invitation.id}/decline`);

  expect((await getTeam(owner)).invitations).toEqual([]);
});

it.each(['accept', 'decline'])("does not let a user %s another person's invitation", async (answer) => {
  const { invitation } = await inviteUser();
  const otherUser = await createUser(server);

  expect((await otherUser.post(`/me/invitations/${invitation.id}/${answer}`)).status).toBe(404);
});

describe('redeeming a code', () => {
  it('works for an account with a different email', async () => {
    const { campaign, invitation } = await inviteUser();

    const { body } = await redeemCode(await createUser(server), invitation.code);

    expect(body).toMatchObject({ id: campaign.id, role: 'principal' });
  });

  it('ignores case and separators', async () => {
    const { invitee, invitation } = await inviteUser();

    expect((await redeemCode(invitee, invitation.code.toLowerCase().replaceAll('-', ' '))).status).toBe(200);
  });

  it('admits one of two concurrent users', async () => {
    const { invitee, invitation } = await inviteUser();
    const users = [invitee, await createUser(server)];

    const responses = await Promise.all(users.map((user) => redeemCode(user, invitation.code)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it('reports an expired code', async () => {
    const { invitee, invitation } = await inviteUser();
    await server.clock.advance(7 * DAY_MS);

    expect(getCodeError(await redeemCode(invitee, invitation.code))).toBe('expired_code');
  });

  it('refuses even the right code after too many wrong ones', async () => {
    const { invitee, invitation } = await inviteUser();
    for (let index = 0; index < RATE_LIMITS.invitationGuessesPerUser.points; index += 1)
      await redeemCode(invitee, '0000-0000-0000');

    expect((await redeemCode(invitee, invitation.code)).status).toBe(429);
  });

  it('keeps the invitation open if a member enters its code', async () => {
    const { owner, invitee, invitation } = await inviteUser();

    const { body } = await redeemCode(owner, invitation.code);

    expect(body.error.code).toBe('already_joined');
    expect(await listInvitations(invitee)).toHaveLength(1);
  });

  it("deletes the user's own invitation to that campaign", async () => {
    const { owner, invitee } = await inviteUser();
    const { code } = await sendInvitation(server, owner);

    await redeemCode(invitee, code);

    expect(await listInvitations(invitee)).toEqual([]);
  });
});
