import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { contacts } from '../../src/db/schema/contacts.js';
import { createCallList, createTeam, saveResult } from '../support/factories.js';
import { connectCall, getCall } from '../support/requests.js';
import { subscribeSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const DONATION_URL = 'https://give.example.com/alvarez?ref=calls';

const updateCampaign = (owner, patch) => owner.patch(`/campaigns/${owner.campaignId}`, patch);
const deleteCampaign = (owner, name = 'Alvarez for Senate') =>
  owner.post(`/campaigns/${owner.campaignId}/deletion`, { name });

describe('updating a campaign', () => {
  it.each([
    { name: 'Alvarez for Governor' },
    { timeZone: 'America/Denver' },
    { donationUrl: DONATION_URL },
    {},
  ])('changes only %j', async (patch) => {
    const { campaign, owner } = await createTeam(server);
    const { body: previousCampaign } = await owner.get(`/campaigns/${campaign.id}`);

    expect((await updateCampaign(owner, patch)).body).toEqual({ ...previousCampaign, ...patch });
  });

  it('clears the donation link', async () => {
    const { owner } = await createTeam(server, { donationUrl: DONATION_URL });

    expect((await updateCampaign(owner, { donationUrl: null })).body.donationUrl).toBeNull();
  });

  it.each([
    'http://give.example.com',
    'javascript:alert(1)',
    'give.example.com',
    'https://',
    'https://give',
    'https://give.example.com/a b',
    'https://give.example.com@other.example.com',
  ])('refuses the donation link %s', async (donationUrl) => {
    const { owner } = await createTeam(server);

    expect((await updateCampaign(owner, { donationUrl })).body.error.fields).toEqual({
      donationUrl: 'invalid_url',
    });
  });

  it('refuses an unknown time zone', async () => {
    const { owner } = await createTeam(server);

    expect((await updateCampaign(owner, { timeZone: 'Mars/Olympus' })).body.error.fields).toEqual({
      timeZone: 'invalid',
    });
  });

  it("notifies the members' open apps", async () => {
    const { campaign, owner, principal } = await createTeam(server);
    const socket = await subscribeSocket(server.url, principal);

    await updateCampaign(owner, { name: 'Alvarez for Governor' });

    expect(await socket.waitForMessage('campaign.changed')).toMatchObject({ campaignId: campaign.id });
  });
});

describe('deleting a campaign', () => {
  it('needs its name', async () => {
    const { owner } = await createTeam(server);

    expect((await deleteCampaign(owner, 'Alvarez')).body.error.fields).toEqual({ name: 'name_mismatch' });
  });

  it('ignores case and the type of apostrophe in the name', async () => {
    const { owner } = await createTeam(server, { name: "O'Neill for Mayor" });

    expect((await deleteCampaign(owner, 'o’neill for mayor')).status).toBe(204);
  });

  it('deletes contacts that have attempts, pledges and payments', async () => {
    const { campaign, owner, principal, call } = await createCallList(server);
    await saveResult(principal, call, { outcome: 'pledged', pledgeCents: 50_000, isPaid: true });

    await deleteCampaign(owner);

    expect(await server.database.$count(contacts, eq(contacts.campaignId, campaign.id))).toBe(0);
  });

  it("keeps another campaign's records", async () => {
    const otherList = await createCallList(server);

    await deleteCampaign((await createTeam(server)).owner);

    expect((await getCall(otherList.owner, otherList.call)).id).toBe(otherList.call.id);
  });

  it("closes the members' sockets", async () => {
    const { owner, staff } = await createTeam(server);
    const socket = await subscribeSocket(server.url, staff);

    await deleteCampaign(owner);

    expect(await socket.waitForClose()).toBe(4404);
  });

  it('hangs up live calls', async () => {
    const { owner, principal, call } = await createCallList(server);
    await connectCall(server, principal, call);

    await deleteCampaign(owner);

    expect(server.telephony.getLiveCalls()).toEqual([]);
  });
});
