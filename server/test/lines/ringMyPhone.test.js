import { describe, expect, it } from 'vitest';
import { RATE_LIMITS } from '../../src/modules/rateLimits/service.js';
import { createCallList, createUser, generatePhoneNumber, requireSuccess } from '../support/factories.js';
import { createLiveCall, findAdapterCall, getErrorCode } from '../support/liveCalls.js';
import { connectCall, dialCall, getAttempt } from '../support/requests.js';
import { subscribeSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const IDLE_TIMEOUT_MS = 10 * 60_000;

const postCodeCall = (user, phone) => user.post('/me/phone/code-call', { phone });
const isLineOpen = async (user) => requireSuccess(await user.get('/me/line')).isOpen;

async function verifyPhone(user) {
  requireSuccess(await postCodeCall(user, generatePhoneNumber()));
  return requireSuccess(await user.post('/me/phone/verify', { code: server.telephony.codeCalls[0].code }))
    .e164;
}

async function createPhoneCall() {
  const list = await createCallList(server, 2);
  const e164 = await verifyPhone(list.principal);
  return {
    ...list,
    e164,
    attempt: await connectCall(server, list.principal, list.call, { channel: 'phone' }),
  };
}

describe("the user's number", () => {
  it('is readable after verification', async () => {
    const user = await createUser(server);
    await postCodeCall(user, '(773) 555-0142');
    await user.post('/me/phone/verify', { code: server.telephony.codeCalls[0].code });
    expect((await user.get('/me/phone')).body).toEqual({ e164: '+17735550142' });
  });

  it('is not verified by a wrong code', async () => {
    const user = await createUser(server);
    await postCodeCall(user, generatePhoneNumber());
    const code = server.telephony.codeCalls[0].code === '000000' ? '111111' : '000000';
    expect((await user.post('/me/phone/verify', { code })).body.error.fields).toEqual({ code: 'wrong_code' });
  });

  it('must be an allowed destination', async () => {
    const { body } = await postCodeCall(await createUser(server), '+18765550142');
    expect(body.error.fields).toEqual({ phone: 'unsupported_number' });
  });

  it('shares the rate limit of caller ID code calls', async () => {
    const { campaign, owner } = await createCallList(server);
    for (let count = 0; count < RATE_LIMITS.codeCallsPerNumber.points; count += 1) {
      requireSuccess(await owner.post(`/campaigns/${campaign.id}/caller-id/code-call`, {}));
    }
    expect(getErrorCode(await postCodeCall(await createUser(server), campaign.callerIdE164))).toBe(
      'rate_limited',
    );
  });

  it('is required again after its removal', async () => {
    const { principal, call } = await createCallList(server);
    await verifyPhone(principal);
    await principal.delete('/me/phone');
    expect(getErrorCode(await principal.post(`/calls/${call.id}/dial`, { channel: 'phone' }))).toBe(
      'phone_unverified',
    );
  });
});

describe('a call on the phone channel', () => {
  it("rings the user's number and shows the campaign's caller ID", async () => {
    const { campaign, principal, e164, attempt } = await createPhoneCall();
    expect(findAdapterCall(server, attempt)).toMatchObject({
      callerLine: { userId: principal.id, e164 },
      callerIdE164: campaign.callerIdE164,
    });
  });

  it('gives the app no audio', async () => {
    const { principal, call } = await createCallList(server);
    await verifyPhone(principal);
    expect((await principal.post(`/calls/${call.id}/dial`, { channel: 'phone' })).body.audio).toBeNull();
  });

  it('can be listened to', async () => {
    const { staff, attempt } = await createPhoneCall();
    expect((await staff.post(`/conferences/${attempt.id}/listen`)).body.audio).toMatchObject({
      listenerId: staff.id,
    });
  });

  it('sends digits', async () => {
    const { principal, attempt } = await createPhoneCall();
    await principal.post(`/attempts/${attempt.id}/digits`, { digits: '12#' });
    expect(findAdapterCall(server, attempt).sentDigits).toBe('12#');
  });

  it('mutes the caller', async () => {
    const { principal, attempt } = await createPhoneCall();
    const { body } = await principal.put(`/attempts/${attempt.id}/mute`, { isMuted: true });
    expect([body.isCallerMuted, findAdapterCall(server, attempt).isCallerMuted]).toEqual([true, true]);
  });

  it.each([
    ['post', 'digits', { digits: '1' }],
    ['put', 'mute', { isMuted: true }],
  ])('refuses %s %s from staff', async (method, path, body) => {
    const { staff, attempt } = await createPhoneCall();
    expect((await staff[method](`/attempts/${attempt.id}/${path}`, body)).status).toBe(403);
  });
});

describe('digits', () => {
  it('are refused before the answer', async () => {
    const { principal, call } = await createCallList(server);
    const { id } = await dialCall(principal, call);
    expect(getErrorCode(await principal.post(`/attempts/${id}/digits`, { digits: '1' }))).toBe(
      'call_not_connected',
    );
  });

  it("are refused on the phone's own dialer", async () => {
    const { principal, attempt } = await createLiveCall(server, { channel: 'device' });
    const response = await principal.post(`/attempts/${attempt.id}/digits`, { digits: '1' });
    expect(getErrorCode(response)).toBe('telephony_unavailable');
  });
});

describe('the line', () => {
  it('stays open after a call', async () => {
    const { principal, attempt } = await createPhoneCall();
    await principal.post(`/attempts/${attempt.id}/hang-up`);
    expect(await isLineOpen(principal)).toBe(true);
  });

  it('drops its call when closed', async () => {
    const { principal, attempt } = await createPhoneCall();
    await principal.delete('/me/line');
    expect((await getAttempt(principal, attempt)).endReason).toBe('dropped');
  });

  it('announces its change to its user', async () => {
    const { principal } = await createPhoneCall();
    const socket = await subscribeSocket(server.url, principal);
    await principal.delete('/me/line');
    expect(await socket.waitForMessage('line.changed')).toEqual({ type: 'line.changed' });
  });

  it('closes when idle', async () => {
    const { principal, attempt } = await createPhoneCall();
    await principal.post(`/attempts/${attempt.id}/hang-up`);
    await server.clock.advance(IDLE_TIMEOUT_MS);
    await server.runDueJobs();
    expect(await isLineOpen(principal)).toBe(false);
  });

  it('stays open during the next call', async () => {
    const { principal, calls, attempt } = await createPhoneCall();
    await principal.post(`/attempts/${attempt.id}/hang-up`);
    await connectCall(server, principal, calls[1], { channel: 'phone' });
    await server.clock.advance(IDLE_TIMEOUT_MS);
    await server.runDueJobs();
    expect(await isLineOpen(principal)).toBe(true);
  });

  it('closes on sign-out', async () => {
    const { principal, attempt } = await createPhoneCall();
    await principal.post(`/attempts/${attempt.id}/hang-up`);
    await principal.post('/auth/sign-out');
    await expect.poll(() => server.telephony.isLineOpen(principal.id)).toBe(false);
  });
});
