import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { memberships } from '../src/db/schema/campaigns.js';
import { createTeam, createUser, requireSuccess } from './support/factories.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

function postCampaign(user, fields) {
  const defaults = { name: 'Alvarez for Senate', timeZone: 'America/Chicago', callerIdE164: '+13125550142' };
  return user.post('/campaigns', { ...defaults, ...fields });
}

function markInvited(user) {
  return server.database
    .update(memberships)
    .set({ status: 'invited' })
    .where(eq(memberships.userId, user.id));
}

describe('creating a campaign', () => {
  it('makes the user the owner of a US campaign with an unverified caller ID', async () => {
    const user = await createUser(server);

    const { status, body } = await postCampaign(user);

    expect(status).toBe(201);
    expect(body).toEqual({
      id: expect.any(String),
      name: 'Alvarez for Senate',
      timeZone: 'America/Chicago',
      country: 'US',
      callerIdE164: '+13125550142',
      callerIdVerified: false,
      donationUrl: null,
      ownerId: user.id,
      role: 'owner',
    });
  });

  it.each([
    ['(312) 555-0142', 'US', '+13125550142'],
    ['1-312-555-0142', 'US', '+13125550142'],
    ['020 7946 0958', 'gb', '+442079460958'],
  ])('normalizes %s in %s', async (callerIdE164, country, expectedE164) => {
    const { body } = await postCampaign(await createUser(server), { callerIdE164, country });

    expect(body.callerIdE164).toBe(expectedE164);
  });

  it.each([
    ['name', ' ', 'required'],
    ['timeZone', 'America/Springfield', 'invalid'],
    ['country', 'XX', 'invalid'],
    ['callerIdE164', '555-0142', 'invalid_phone'],
  ])('rejects the %s "%s"', async (fieldName, value, expectedFieldCode) => {
    const { body } = await postCampaign(await createUser(server), { [fieldName]: value });

    expect(body.error.fields).toEqual({ [fieldName]: expectedFieldCode });
  });

  it('requires a signed-in user', async () => {
    expect((await postCampaign(server.anonymous)).status).toBe(401);
  });
});

describe('reading campaigns', () => {
  it("lists only the user's campaigns, each with the user's role", async () => {
    const { staff } = await createTeam(server);
    await createTeam(server);
    requireSuccess(await postCampaign(staff, { name: 'Lee for Mayor' }));

    const { body } = await staff.get('/campaigns');

    expect(body.items).toMatchObject([
      { name: 'Alvarez for Senate', role: 'staff' },
      { name: 'Lee for Mayor', role: 'owner' },
    ]);
  });

  it('omits a campaign to which the user is only invited', async () => {
    const { staff } = await createTeam(server);
    await markInvited(staff);

    expect((await staff.get('/campaigns')).body).toEqual({ items: [], nextCursor: null });
  });

  it('paginates campaigns that have the same name', async () => {
    const user = await createUser(server);
    const responses = await Promise.all([postCampaign(user), postCampaign(user), postCampaign(user)]);

    const { body: firstPage } = await user.get('/campaigns?limit=2');
    const { body: secondPage } = await user.get(`/campaigns?limit=2&cursor=${firstPage.nextCursor}`);

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(listedIds).toEqual(responses.map(({ body }) => body.id).sort());
  });

  it.each(['owner', 'principal', 'staff'])('returns a campaign to its %s', async (role) => {
    const team = await createTeam(server);

    const { body } = await team[role].get(`/campaigns/${team.campaign.id}`);

    expect(body).toMatchObject({ id: team.campaign.id, ownerId: team.owner.id, role });
  });

  it.each(['', '/members'])('answers 404 to a non-member at /campaigns/{id}%s', async (pathSuffix) => {
    const { campaign } = await createTeam(server);
    const { owner: otherOwner } = await createTeam(server);

    expect((await otherOwner.get(`/campaigns/${campaign.id}${pathSuffix}`)).status).toBe(404);
  });
});

describe('listing members', () => {
  it('gives a principal the names and roles, without emails', async () => {
    const { campaign, owner, principal, staff } = await createTeam(server);

    const { body } = await principal.get(`/campaigns/${campaign.id}/members`);

    expect(body.items).toEqual([
      { userId: owner.id, displayName: 'Dana Whitmore', role: 'owner' },
      { userId: principal.id, displayName: 'Elena Alvarez', role: 'principal' },
      { userId: staff.id, displayName: 'Jordan Lee', role: 'staff' },
    ]);
  });

  it('omits invited users', async () => {
    const { campaign, owner, staff } = await createTeam(server);
    await markInvited(staff);

    const { body } = await owner.get(`/campaigns/${campaign.id}/members`);

    expect(body.items.map(({ role }) => role)).toEqual(['owner', 'principal']);
  });

  it('continues after a cursor', async () => {
    const { campaign, staff } = await createTeam(server);
    const { body: firstPage } = await staff.get(`/campaigns/${campaign.id}/members?limit=2`);

    const { body } = await staff.get(`/campaigns/${campaign.id}/members?cursor=${firstPage.nextCursor}`);

    expect(body).toMatchObject({ items: [{ userId: staff.id }], nextCursor: null });
  });
});
