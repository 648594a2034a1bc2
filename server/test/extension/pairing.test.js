import { describe, expect, it, onTestFinished } from 'vitest';
import { pairedBrowsers, pairingCodes } from '../../src/db/schema/extension.js';
import { PAIRING_CODE_LIFETIME_SEC } from '../../src/modules/extension/pairing.js';
import { RATE_LIMITS, resetRateLimit } from '../../src/modules/rateLimits/service.js';
import { startPasswordReset } from '../support/accounts.js';
import { createPairingCode, pairBrowser, postPairing, pushProfile } from '../support/extension.js';
import { createTeam, requireSuccess } from '../support/factories.js';
import { openSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const getBrowsersPath = (member) => `/campaigns/${member.campaignId}/browsers`;
const listBrowsers = async (member) => requireSuccess(await member.get(getBrowsersPath(member))).items;

async function createPairedTeam() {
  const team = await createTeam(server);
  return { ...team, browser: await pairBrowser(server, team.staff) };
}

describe('a pairing code', () => {
  it('is accepted in lower case and without separators', async () => {
    const { code } = await createPairingCode((await createTeam(server)).staff);
    const { body } = await postPairing(server, code.toLowerCase().replaceAll('-', ''));
    expect(body.campaignName).toBe('Alvarez for Senate');
  });

  it('pairs one of two concurrent requests', async () => {
    const { code } = await createPairingCode((await createTeam(server)).staff);
    const responses = await Promise.all([postPairing(server, code), postPairing(server, code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  it('expires', async () => {
    const { code } = await createPairingCode((await createTeam(server)).staff);
    await server.clock.setTime(new Date(server.clock.now().getTime() + PAIRING_CODE_LIFETIME_SEC * 1000));
    expect((await postPairing(server, code)).body.error.fields).toEqual({ code: 'invalid_code' });
  });

  it("is replaced by the member's next code", async () => {
    const { staff } = await createTeam(server);
    const { code } = await createPairingCode(staff);
    await createPairingCode(staff);
    expect((await postPairing(server, code)).status).toBe(422);
  });

  it('is refused after its user has left the campaign', async () => {
    const { staff } = await createTeam(server);
    const { code } = await createPairingCode(staff);
    await staff.delete(`/campaigns/${staff.campaignId}/membership`);
    expect((await postPairing(server, code)).status).toBe(422);
  });

  it('is refused after too many wrong codes from one address', async () => {
    onTestFinished(() => resetRateLimit(server, 'pairingFailuresPerAddress', '127.0.0.1'));
    const { code } = await createPairingCode((await createTeam(server)).staff);
    for (let count = 0; count < RATE_LIMITS.pairingFailuresPerAddress.points; count += 1) {
      await postPairing(server, 'AAAA-AAAA-AAAA');
    }
    expect((await postPairing(server, code)).status).toBe(429);
  });
});

it('stores neither a code nor a token in plain text', async () => {
  const { staff, browser } = await createPairedTeam();
  const { code } = await createPairingCode(staff);
  const rows = [
    await server.database.select().from(pairingCodes),
    await server.database.select().from(pairedBrowsers),
  ];
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${browser.token}|${code.replaceAll('-', '-?')}`));
});

it("lists the campaign's browsers with their user and last use", async () => {
  await createPairedTeam();
  const { owner, browser } = await createPairedTeam();
  await pushProfile(browser);
  expect(await listBrowsers(owner)).toMatchObject([
    { id: browser.id, name: 'Chrome on macOS', userName: 'Jordan Lee', lastAddedAt: expect.any(String) },
  ]);
});

describe('an extension token', () => {
  it('is refused by the socket', async () => {
    const { campaign, browser } = await createPairedTeam();
    const socket = await openSocket(server.url);
    socket.send({ type: 'subscribe', token: browser.token, campaignId: campaign.id });
    expect(await socket.waitForClose()).toBe(4401);
  });

  it('is revoked from the app', async () => {
    const { owner, browser } = await createPairedTeam();
    await owner.delete(`${getBrowsersPath(owner)}/${browser.id}`);
    expect((await pushProfile(browser)).status).toBe(401);
  });

  it('is revoked from the extension', async () => {
    const { owner, browser } = await createPairedTeam();
    await browser.delete('/extension/pairing');
    expect(await listBrowsers(owner)).toEqual([]);
  });

  it('cannot be revoked through another campaign', async () => {
    const { browser } = await createPairedTeam();
    const { owner } = await createTeam(server);
    await owner.delete(`${getBrowsersPath(owner)}/${browser.id}`);
    expect((await pushProfile(browser)).status).toBe(204);
  });

  it('is revoked when its user is removed', async () => {
    const { campaign, owner, staff, browser } = await createPairedTeam();
    await owner.delete(`/campaigns/${campaign.id}/members/${staff.id}`);
    expect((await pushProfile(browser)).status).toBe(401);
  });

  it('stays revoked when its user loses the role and regains it', async () => {
    const { campaign, owner, staff, browser } = await createPairedTeam();
    for (const role of ['principal', 'staff']) {
      requireSuccess(await owner.patch(`/campaigns/${campaign.id}/members/${staff.id}`, { role }));
    }
    expect((await pushProfile(browser)).status).toBe(401);
  });

  it("is revoked by a reset of its user's password", async () => {
    const { staff, browser } = await createPairedTeam();
    const input = await startPasswordReset(server, staff.email);
    requireSuccess(await server.anonymous.post('/auth/password-reset/confirm', input));
    expect((await pushProfile(browser)).status).toBe(401);
  });
});
