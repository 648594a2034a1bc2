import { describe, expect, it } from 'vitest';
import { createTeam, generatePhoneNumber, requireSuccess } from '../support/factories.js';
import { setUpMedia } from './support/setUpMedia.js';
import { setUpProductionServer } from './support/setUpProductionServer.js';
import { waitUntil } from './support/waitUntil.js';

const media = setUpMedia();
const server = setUpProductionServer(media);

describe('a call', () => {
  it('lets the principal and the contact hear each other', async () => {
    const { phone, contact } = await server.connectCall();

    await expect.poll(phone.listTones).toEqual(['contact']);
    await expect.poll(contact.audio.listTones).toEqual(['caller']);
  });

  it("presents the campaign's caller ID to the trunk", async () => {
    const { attempt, campaign } = await server.dial();

    const { fromE164, assertedE164 } = await media.trunk.waitForCall(attempt.e164);

    expect([fromE164, assertedE164]).toEqual([campaign.callerIdE164, campaign.callerIdE164]);
  });

  it('plays ringback until the contact answers', async () => {
    const phone = await media.openPhone();
    const { attempt, audio } = await server.dial();
    await phone.connect(audio, 'caller');
    const contact = await media.trunk.waitForCall(attempt.e164);

    contact.ring();
    await expect.poll(phone.listTones).toEqual(['ringback']);
    await contact.answer();

    await expect.poll(phone.listTones).toEqual(['contact']);
  });

  it.each([
    [486, 'busy'],
    [603, 'busy'],
    [480, 'no_answer'],
    [404, 'invalid_number'],
    [403, 'error'],
  ])('ends on SIP status %i as %s', async (status, endReason) => {
    const { attempt, getAttempt } = await server.dial();

    (await media.trunk.waitForCall(attempt.e164)).reject(status);

    await expect.poll(getAttempt).toMatchObject({ endReason });
  });

  it('stops ringing the contact when the principal cancels', async () => {
    const { attempt, principal, expectAttempt } = await server.dial();
    const contact = await media.trunk.waitForCall(attempt.e164);
    contact.ring();
    await expectAttempt({ state: 'ringing' });

    requireSuccess(await principal.post(`/attempts/${attempt.id}/hang-up`));

    await expect.poll(() => contact.isEnded).toBe(true);
  });

  it("hangs up the contact when the principal's phone leaves", async () => {
    const { phone, contact, getAttempt } = await server.connectCall();

    await phone.disconnect();

    await expect.poll(getAttempt).toMatchObject({ endReason: 'caller_hangup' });
    await expect.poll(() => contact.isEnded).toBe(true);
  });

  it("disconnects the principal's phone when the contact hangs up", async () => {
    const { phone, contact, getAttempt } = await server.connectCall();

    contact.hangUp();

    await expect.poll(getAttempt).toMatchObject({ endReason: 'contact_hangup' });
    await expect.poll(phone.getState).toMatchObject({ disconnectionCount: 1 });
  });

  it('silences the principal while the phone is muted', async () => {
    const { phone, contact } = await server.connectCall();
    await expect.poll(contact.audio.listTones).toEqual(['caller']);

    await phone.setMuted(true);
    await expect.poll(contact.audio.listTones).toEqual([]);
    await phone.setMuted(false);

    await expect.poll(contact.audio.listTones).toEqual(['caller']);
  });

  it('sends keypad digits to the contact', async () => {
    const { attempt, principal, contact } = await server.connectCall();

    requireSuccess(await principal.post(`/attempts/${attempt.id}/digits`, { digits: '9*#' }));

    await expect.poll(() => contact.audio.received.keys).toBe('9*#');
  });

  it('sends the extension after the answer', async () => {
    const { contact } = await server.connectCall({ phone: `${generatePhoneNumber()} x207` });

    await expect.poll(() => contact.audio.received.keys).toBe('207');
  });
});

describe('credentials', () => {
  it('cannot dial a number', async () => {
    const { audio } = await server.connectCall();
    const e164 = generatePhoneNumber();

    const joinPromise = media.connectPhone({ ...audio, targetUri: `sip:${e164}@127.0.0.1` }, 'caller');

    await expect(joinPromise).rejects.toThrow('Not Found');
    expect(media.trunk.listCalls(e164)).toEqual([]);
  });

  it('cannot join another call', async () => {
    const [ownCall, otherCall] = [await server.connectCall(), await server.connectCall()];

    const joinPromise = media.connectPhone(
      { ...otherCall.audio, password: ownCall.audio.password },
      'caller',
    );

    await expect(joinPromise).rejects.toThrow('Authentication Error');
  });

  it('expire with the call', async () => {
    const { attempt, audio, principal } = await server.dial();

    requireSuccess(await principal.post(`/attempts/${attempt.id}/hang-up`));

    await expect(media.connectPhone(audio, 'caller')).rejects.toThrow('Authentication Error');
  });

  it('move the call to the phone that joined last', async () => {
    const { audio, phone: firstPhone, getAttempt } = await server.connectCall();

    const secondPhone = await media.connectPhone(audio, 'caller');

    await expect.poll(firstPhone.getState).toMatchObject({ disconnectionCount: 1 });
    await expect.poll(secondPhone.listTones).toEqual(['contact']);
    expect(await getAttempt()).toMatchObject({ state: 'connected' });
  });
});

it('does not publish ARI through the proxy', async () => {
  expect(await media.asterisk.getProxyStatus('/ari/channels')).toBe(404);
});

it('verifies a caller ID with the code that the code call speaks', async () => {
  const { campaign, owner } = await createTeam(server, { callerIdVerified: false });
  requireSuccess(await owner.post(`/campaigns/${campaign.id}/caller-id/code-call`, {}));
  const codeCall = await media.trunk.waitForCall(campaign.callerIdE164);
  await codeCall.answer();
  const [code] = await waitUntil('the code is spoken', () =>
    codeCall.audio.received.spokenDigits.match(/\d{6}/),
  );

  const { body } = await owner.post(`/campaigns/${campaign.id}/caller-id/verify`, { code });

  expect(body.callerIdVerified).toBe(true);
});

it('logs no phone number or password', async () => {
  const { attempt, audio, contact, expectAttempt } = await server.connectCall();

  contact.hangUp();
  await expectAttempt({ state: 'ended' });

  const logText = server.process.logLines.join('\n') + (await media.asterisk.readLog());
  expect(logText).not.toContain(attempt.e164.slice(1));
  expect(logText).not.toContain(audio.password);
});
