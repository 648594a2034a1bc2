import { describe, expect, it, vi } from 'vitest';
import { queryRows } from '../../src/db/database.js';
import { RATE_LIMITS } from '../../src/modules/rateLimits/service.js';
import { deliverEmails, generateEmail, getCodeError } from '../support/accounts.js';
import { createTeam, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  DAY_MS,
  getTeam,
  postInvitation,
  receiveInvitationCode,
  redeemCode,
  sendInvitation,
} from './teamHelpers.js';

const server = setUpTestServer();

describe('inviting', () => {
  it('emails the campaign, the inviter and the role', async () => {
    const { owner } = await createTeam(server);

    const { body } = await postInvitation(owner, { role: 'principal' });

    const [{ text }] = await deliverEmails(server, body.email);
    expect(text).toContain('Dana Whitmore invited you to Alvarez for Senate as a principal');
  });

  it('lists the invitation for the owner', async () => {
    const { owner } = await createTeam(server);

    await postInvitation(owner, { email: ' Priya@Example.com ' });

    expect((await getTeam(owner)).invitations).toMatchObject([
      { email: 'priya@example.com', role: 'staff', isExpired: false },
    ]);
  });

  it('answers alike with and without an account', async () => {
    const { owner } = await createTeam(server);
    const { email } = await createUser(server);
    const omitGeneratedFields = ({ status, body }) => ({
      status,
      ...body,
      id: null,
      email: null,
      expiresAt: null,
    });

    const responses = [await postInvitation(owner, { email }), await postInvitation(owner)];

    expect(omitGeneratedFields(responses[0])).toEqual(omitGeneratedFields(responses[1]));
  });

  it('puts only the invitation id in the job payload', async () => {
    const { owner } = await createTeam(server);

    const { body } = await postInvitation(owner);

    const jobs = await queryRows(
      server.database,
      'select payload from graphile_worker._private_jobs where key = $1',
      [`sendInvitation:${body.id}`],
    );
    expect(jobs).toEqual([{ payload: { invitationId: body.id } }]);
  });

  it('stores only a hash of the code', async () => {
    const { owner } = await createTeam(server);

    const { code } = await sendInvitation(server, owner);

    const storedText = JSON.stringify(await queryRows(server.database, 'select * from invitations'));
    expect(storedText.replaceAll('-', '')).not.toContain(code.replaceAll('-', ''));
  });

  it('sends the email after an SMTP failure', async () => {
    const { owner } = await createTeam(server);
    await server.runDueJobs();
    const { body } = await postInvitation(owner);
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('connection refused'));
    await server.runDueJobs();

    await server.clock.advance(60_000);

    const code = await receiveInvitationCode(server, body.email);
    expect((await redeemCode(await createUser(server), code)).status).toBe(200);
  });

  it.each([
    [{ email: 'priya@' }, { email: 'invalid' }],
    [{ role: 'owner' }, { role: 'invalid' }],
  ])('refuses %j', async (fields, expectedFieldCodes) => {
    const { owner } = await createTeam(server);

    expect((await postInvitation(owner, fields)).body.error.fields).toEqual(expectedFieldCodes);
  });

  it("refuses a member's email", async () => {
    const { owner, staff } = await createTeam(server);

    const { body } = await postInvitation(owner, { email: staff.email.toUpperCase() });

    expect(body.error.fields).toEqual({ email: 'already_member' });
  });

  it('refuses an email that has an open invitation', async () => {
    const { owner } = await createTeam(server);
    const { email } = await sendInvitation(server, owner);

    expect((await postInvitation(owner, { email })).body.error.fields).toEqual({ email: 'already_invited' });
  });

  it('replaces an expired invitation', async () => {
    const { owner } = await createTeam(server);
    const { email } = await sendInvitation(server, owner);
    await server.clock.advance(7 * DAY_MS);

    await postInvitation(owner, { email, role: 'principal' });

    expect((await getTeam(owner)).invitations).toMatchObject([
      { email, role: 'principal', isExpired: false },
    ]);
  });

  it("limits one owner's invitations per day", async () => {
    const { owner } = await createTeam(server);
    for (let index = 0; index < RATE_LIMITS.dailyInvitationsPerUser.points; index += 1)
      await postInvitation(owner);

    expect((await postInvitation(owner)).status).toBe(429);
  });
});

describe('resending', () => {
  it('invalidates the previous code', async () => {
    const { owner } = await createTeam(server);
    const { path, code } = await sendInvitation(server, owner);

    await owner.post(`${path}/resend`);

    expect(getCodeError(await redeemCode(await createUser(server), code))).toBe('wrong_code');
  });

  it('emails a working code for an expired invitation', async () => {
    const { owner } = await createTeam(server);
    const { path, email } = await sendInvitation(server, owner);
    await server.clock.advance(8 * DAY_MS);

    await owner.post(`${path}/resend`);

    const code = await receiveInvitationCode(server, email);
    expect((await redeemCode(await createUser(server), code)).status).toBe(200);
  });

  it('limits the emails to one recipient', async () => {
    const { owner } = await createTeam(server);
    const { path } = await sendInvitation(server, owner);
    for (let count = 1; count < RATE_LIMITS.dailyInvitationsPerRecipient.points; count += 1)
      await owner.post(`${path}/resend`);

    expect((await owner.post(`${path}/resend`)).status).toBe(429);
  });
});

describe('revoking', () => {
  it('invalidates the code', async () => {
    const { owner } = await createTeam(server);
    const { path, code } = await sendInvitation(server, owner);

    await owner.delete(path);

    expect(getCodeError(await redeemCode(await createUser(server), code))).toBe('wrong_code');
  });

  it('cancels an email that is not sent yet', async () => {
    const { owner, campaign } = await createTeam(server);
    const email = generateEmail();
    const { body } = await postInvitation(owner, { email });

    await owner.delete(`/campaigns/${campaign.id}/invitations/${body.id}`);

    expect(await deliverEmails(server, email)).toEqual([]);
  });
});

it.each([
  ['delete', ''],
  ['post', '/resend'],
])("answers 404 to %s%s of another campaign's invitation", async (method, pathSuffix) => {
  const { id } = await sendInvitation(server, (await createTeam(server)).owner);
  const { owner, campaign } = await createTeam(server);

  const { status } = await owner[method](`/campaigns/${campaign.id}/invitations/${id}${pathSuffix}`);

  expect(status).toBe(404);
});
