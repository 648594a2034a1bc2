import { expect, it } from 'vitest';
import { userPhones } from '../../src/db/schema/lines.js';
import { createCallList, generatePhoneNumber, requireSuccess } from '../support/factories.js';
import { setUpMedia } from './support/setUpMedia.js';
import { setUpProductionServer } from './support/setUpProductionServer.js';

const media = setUpMedia();
const server = setUpProductionServer(media);

/** Dials with "Ring my phone". `lineE164` is the principal's own number. */
async function dialOnNewLine() {
  const team = await createCallList(server, 0);
  const lineE164 = generatePhoneNumber();
  await server.database.insert(userPhones).values({ userId: team.principal.id, e164: lineE164 });
  return { ...(await server.dial({ team, channel: 'phone' })), lineE164 };
}

async function answerContact({ attempt, expectAttempt }) {
  const contact = await media.trunk.waitForCall(attempt.e164);
  await contact.answer();
  await expectAttempt({ state: 'connected' });
  return contact;
}

async function connectLineCall() {
  const call = await dialOnNewLine();
  const line = await media.answerLine(call.lineE164);
  return { ...call, line, contact: await answerContact(call) };
}

it("connects the principal's own phone to the contact", async () => {
  const { line, contact } = await connectLineCall();

  await expect.poll(line.audio.listTones).toEqual(['contact']);
  await expect.poll(contact.audio.listTones).toEqual(['caller']);
});

it("shows the contact the campaign's number and never the principal's", async () => {
  const { campaign, contact, lineE164 } = await connectLineCall();
  await expect.poll(contact.audio.listTones).toEqual(['caller']);

  expect(contact.assertedE164).toBe(campaign.callerIdE164);
  expect(contact.requestTexts.join()).not.toContain(lineE164);
});

it('does not dial the contact unless the answer is followed by the key 1', async () => {
  const { attempt, lineE164, getAttempt } = await dialOnNewLine();

  await media.answerLine(lineE164, '2');

  await expect.poll(getAttempt).toMatchObject({ endReason: 'dropped' });
  expect(media.trunk.listCalls(attempt.e164)).toEqual([]);
});

it("does not dial the contact if the principal's voicemail answers", async () => {
  const { attempt, lineE164, getAttempt } = await dialOnNewLine();

  await (await media.trunk.waitForCall(lineE164)).answer();

  await expect.poll(getAttempt).toMatchObject({ endReason: 'dropped' });
  expect(media.trunk.listCalls(attempt.e164)).toEqual([]);
});

it("stops ringing the principal's phone when the call is cancelled", async () => {
  const { attempt, principal, lineE164 } = await dialOnNewLine();
  const line = await media.trunk.waitForCall(lineE164);
  line.ring();

  requireSuccess(await principal.post(`/attempts/${attempt.id}/hang-up`));

  await expect.poll(() => line.isEnded).toBe(true);
});

it('connects the next contact to the open line, unmuted', async () => {
  const { attempt, team, principal, line, lineE164 } = await connectLineCall();
  requireSuccess(await principal.put(`/attempts/${attempt.id}/mute`, { isMuted: true }));
  requireSuccess(await principal.post(`/attempts/${attempt.id}/hang-up`));

  const nextContact = await answerContact(await server.dial({ team, channel: 'phone' }));

  await expect.poll(nextContact.audio.listTones).toEqual(['caller']);
  await expect.poll(line.audio.listTones).toEqual(['contact']);
  expect(media.trunk.listCalls(lineE164)).toHaveLength(1);
});

it('mutes the line at the media server', async () => {
  const { attempt, principal, contact } = await connectLineCall();
  await expect.poll(contact.audio.listTones).toEqual(['caller']);

  requireSuccess(await principal.put(`/attempts/${attempt.id}/mute`, { isMuted: true }));

  await expect.poll(contact.audio.listTones).toEqual([]);
});

it('ends the call when the principal hangs up their phone', async () => {
  const { line, contact, getAttempt } = await connectLineCall();

  line.hangUp();

  await expect.poll(getAttempt).toMatchObject({ endReason: 'caller_hangup' });
  await expect.poll(() => contact.isEnded).toBe(true);
});
