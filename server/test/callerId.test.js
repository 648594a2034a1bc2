import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { callerIdCodes } from '../src/db/schema/campaigns.js';
import { RATE_LIMITS } from '../src/modules/rateLimits/service.js';
import { getCodeError, getWrongCode } from './support/accounts.js';
import { createTeam, generatePhoneNumber, requireSuccess } from './support/factories.js';
import { subscribeSocket } from './support/socketClient.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const createUnverifiedTeam = (fields) => createTeam(server, { callerIdVerified: false, ...fields });
const getCampaign = async (member) => requireSuccess(await member.get(`/campaigns/${member.campaignId}`));
const postCode = (member, code) => member.post(`/campaigns/${member.campaignId}/caller-id/verify`, { code });
const postCodeCall = (member, callerIdE164) =>
  member.post(`/campaigns/${member.campaignId}/caller-id/code-call`, { callerIdE164 });

async function receiveSpokenCode(owner, callerIdE164) {
  requireSuccess(await postCodeCall(owner, callerIdE164));
  return server.telephony.codeCalls[0].code;
}

describe('a code call', () => {
  it("speaks a six-digit code to the campaign's number", async () => {
    const { campaign, owner } = await createUnverifiedTeam();

    expect((await postCodeCall(owner)).status).toBe(202);

    const expectedCall = { e164: campaign.callerIdE164, code: expect.stringMatching(/^\d{6}$/) };
    expect(server.telephony.codeCalls[0]).toEqual(expectedCall);
  });

  it('stores the code hashed', async () => {
    const { campaign, owner } = await createUnverifiedTeam();

    const code = await receiveSpokenCode(owner);

    const [row] = await server.database
      .select()
      .from(callerIdCodes)
      .where(eq(callerIdCodes.campaignId, campaign.id));
    expect(row.codeHash).toMatch(/^\$argon2id\$/);
    expect(Object.values(row)).not.toContain(code);
  });

  it('replaces an unverified number at once', async () => {
    const { owner } = await createUnverifiedTeam();

    requireSuccess(await postCodeCall(owner, '(773) 555-0142'));

    expect(await getCampaign(owner)).toMatchObject({ callerIdE164: '+17735550142', callerIdVerified: false });
  });

  it('leaves a verified number in force', async () => {
    const { campaign, owner } = await createTeam(server);

    requireSuccess(await postCodeCall(owner, generatePhoneNumber()));

    expect(await getCampaign(owner)).toMatchObject({
      callerIdE164: campaign.callerIdE164,
      callerIdVerified: true,
    });
  });

  it.each([
    ['Canada', '+14165550142', 'US'],
    ['Puerto Rico', '+17875550142', 'US'],
    ['a toll-free number', '+18885550142', 'US'],
    ['an area code that the metadata lacks', '+19995550142', 'US'],
  ])('can go to %s', async (_, e164, country) => {
    const { owner } = await createUnverifiedTeam({ country });

    expect((await postCodeCall(owner, e164)).status).toBe(202);
  });

  it.each([
    ['a US premium number', '+19005550142', 'US'],
    ['Jamaica', '+18765550142', 'US'],
    ['another country', '+442079460958', 'US'],
    ['a satellite network', '+881612345678', 'US'],
    ["the campaign's country unless it is configured", '+442079460958', 'GB'],
  ])('cannot go to %s', async (_, callerIdE164, country) => {
    const { owner } = await createUnverifiedTeam({ callerIdE164, country });

    expect((await postCodeCall(owner)).body.error.fields).toEqual({ callerIdE164: 'unsupported_number' });
  });

  it('is limited per user', async () => {
    const { owner } = await createUnverifiedTeam();
    for (let index = 0; index < RATE_LIMITS.codeCallsPerUser.points; index += 1) {
      requireSuccess(await postCodeCall(owner, generatePhoneNumber()));
    }

    expect((await postCodeCall(owner, generatePhoneNumber())).body.error.code).toBe('rate_limited');
  });

  it('is limited per number across campaigns', async () => {
    const { campaign, owner } = await createUnverifiedTeam();
    const { owner: otherOwner } = await createUnverifiedTeam();
    for (let index = 0; index < RATE_LIMITS.codeCallsPerNumber.points; index += 1) {
      requireSuccess(await postCodeCall(owner));
    }

    expect((await postCodeCall(otherOwner, campaign.callerIdE164)).body.error.code).toBe('rate_limited');
  });

  it('is limited per number and day', async () => {
    const { owner } = await createUnverifiedTeam();
    onTestFinished(() => vi.useRealTimers());
    for (let index = 0; index < RATE_LIMITS.dailyCodeCallsPerNumber.points; index += 1) {
      requireSuccess(await postCodeCall(owner));
      // rate-limiter-flexible reads the system time, not the injected clock.
      vi.setSystemTime(Date.now() + RATE_LIMITS.codeCallsPerNumber.duration * 1000);
    }

    expect((await postCodeCall(owner)).body.error.code).toBe('rate_limited');
  });

  it('reports a failure of the telephony adapter', async () => {
    const { owner } = await createUnverifiedTeam();
    vi.spyOn(server.telephony, 'placeCodeCall').mockRejectedValueOnce(new Error('trunk is unavailable'));

    const { status, body } = await postCodeCall(owner);

    expect([status, body.error.code]).toEqual([502, 'code_call_failed']);
  });
});

describe('a server without telephony', () => {
  const serverWithoutTelephony = setUpTestServer({ adapters: { telephony: null } });

  it('answers a code call with telephony_unavailable', async () => {
    const { owner } = await createTeam(serverWithoutTelephony);

    const { status, body } = await postCodeCall(owner);

    expect([status, body.error.code]).toEqual([409, 'telephony_unavailable']);
  });
});

describe('verification', () => {
  it('marks the number verified', async () => {
    const { campaign, owner } = await createUnverifiedTeam();

    const { body } = await postCode(owner, await receiveSpokenCode(owner));

    expect(body).toMatchObject({ callerIdE164: campaign.callerIdE164, callerIdVerified: true });
  });

  it('replaces a verified number with the one that was called', async () => {
    const { owner } = await createTeam(server);
    const newNumber = generatePhoneNumber();

    const { body } = await postCode(owner, await receiveSpokenCode(owner, newNumber));

    expect(body).toMatchObject({ callerIdE164: newNumber, callerIdVerified: true });
  });

  it("notifies the campaign's members", async () => {
    const { campaign, owner, principal } = await createUnverifiedTeam();
    const code = await receiveSpokenCode(owner);
    const socket = await subscribeSocket(server.url, principal);

    requireSuccess(await postCode(owner, code));

    expect((await socket.waitForMessage('campaign.changed')).campaignId).toBe(campaign.id);
  });

  it('rejects the code of an earlier call to another number', async () => {
    const { owner } = await createUnverifiedTeam();
    const earlierCode = await receiveSpokenCode(owner);
    requireSuccess(await postCodeCall(owner, generatePhoneNumber()));

    expect(getCodeError(await postCode(owner, earlierCode))).toBe('wrong_code');
  });

  it("rejects another campaign's code", async () => {
    const { owner } = await createUnverifiedTeam();
    const { owner: otherOwner } = await createUnverifiedTeam();

    expect(getCodeError(await postCode(otherOwner, await receiveSpokenCode(owner)))).toBe('expired_code');
  });

  it('rejects the code after 10 minutes', async () => {
    const { owner } = await createUnverifiedTeam();
    const code = await receiveSpokenCode(owner);
    await server.clock.advance(10 * 60_000);

    expect(getCodeError(await postCode(owner, code))).toBe('expired_code');
  });

  it('rejects the code after 5 wrong guesses', async () => {
    const { owner } = await createUnverifiedTeam();
    const code = await receiveSpokenCode(owner);
    await Promise.all(Array.from({ length: 5 }, () => postCode(owner, getWrongCode(code))));

    expect(getCodeError(await postCode(owner, code))).toBe('expired_code');
  });

  it('rejects a number that another campaign has verified', async () => {
    const { campaign: otherCampaign } = await createTeam(server);
    const { owner } = await createUnverifiedTeam({ callerIdE164: otherCampaign.callerIdE164 });

    const { status, body } = await postCode(owner, await receiveSpokenCode(owner));

    expect([status, body.error.code]).toEqual([409, 'caller_id_taken']);
    expect((await getCampaign(owner)).callerIdVerified).toBe(false);
  });
});

it.each(['principal', 'staff'])('forbids the caller ID routes to the %s role', async (role) => {
  const team = await createUnverifiedTeam();
  const code = await receiveSpokenCode(team.owner);

  expect((await postCodeCall(team[role])).status).toBe(403);
  expect((await postCode(team[role], code)).status).toBe(403);
});
