import { expect, it } from 'vitest';
import { createCall, createCallList, requireSuccess } from '../support/factories.js';
import { createVoicemail, postDrop, setConsent } from '../voicemails/voicemailHelpers.js';
import { setUpMedia } from './support/setUpMedia.js';
import { setUpProductionServer } from './support/setUpProductionServer.js';
import { createSilence } from './support/signals.js';
import {
  createRecordingSignal,
  encodeAudioFile,
  encodeSignal,
  listRecordingTones,
  RECORDING_TONES_HZ,
  synthesizeSpeech,
} from './support/voicemailAudio.js';
import { createGreeting } from './support/voicemailScenarios.js';

const RECORDING_FILE = encodeAudioFile(createRecordingSignal(1000), 'm4a');
const GREETING_AUDIO = encodeSignal(createGreeting().flat());
const HELLO_AUDIO = encodeSignal([...createSilence(1000), ...synthesizeSpeech('Hello?')]);

const media = setUpMedia();
const server = setUpProductionServer(media);

/** The production server uses the real clock, so the contact lives where it is daytime now. */
function findDaytimeZone() {
  const utcHour = new Date().getUTCHours();
  if (utcHour < 9) return 'Asia/Tokyo';
  return utcHour < 17 ? 'Europe/London' : 'America/Los_Angeles';
}

/** Dials with a drop requested, and answers with the mu-law `contactAudio`. */
async function answerDrop(contactAudio) {
  const { principal, staff, session } = await createCallList(server, 0);
  const call = await createCall(staff, { sessionId: session.id, contact: { timeZone: findDaytimeZone() } });
  await setConsent(principal, call, true);
  await createVoicemail(staff, { audio: RECORDING_FILE });
  const phone = await media.openPhone();
  const { attempt, audio } = requireSuccess(await postDrop({ principal, call }));
  await phone.connect(audio, 'caller');
  await phone.setMuted(true);
  const contact = await media.trunk.waitForCall(attempt.e164);
  await contact.answer(null);
  contact.audio.play(contactAudio);
  const getAttempt = async () => requireSuccess(await principal.get(`/attempts/${attempt.id}`));
  return { principal, attempt, phone, contact, getAttempt };
}

it('plays an uploaded recording after the caller has detached, hangs up and saves the result', async () => {
  const { principal, attempt, contact, getAttempt } = await answerDrop(GREETING_AUDIO);
  await expect.poll(getAttempt).toMatchObject({ isMachineDetected: true });

  requireSuccess(await principal.post(`/attempts/${attempt.id}/detach`));

  await expect.poll(getAttempt).toMatchObject({ outcome: 'voicemail', voicemailDrop: { state: 'played' } });
  await expect.poll(() => contact.isEnded).toBe(true);
  expect(listRecordingTones(contact)).toEqual(RECORDING_TONES_HZ);
});

it('refuses the drop and keeps the caller connected when a person answers', async () => {
  const { phone, contact, getAttempt } = await answerDrop(HELLO_AUDIO);

  await expect.poll(getAttempt).toMatchObject({ voicemailDrop: { reason: 'machine_not_detected' } });
  await phone.setMuted(false);

  await expect.poll(contact.audio.listTones).toEqual(['caller']);
  expect(listRecordingTones(contact)).toEqual([]);
});
