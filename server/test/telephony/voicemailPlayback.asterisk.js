import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpMedia } from './support/setUpMedia.js';
import { setUpVoicemailAdapter } from './support/setUpVoicemailAdapter.js';
import {
  encodeSignal,
  listRecordingFrames,
  listRecordingTones,
  RECORDING_TONES_HZ,
  synthesizeSpeech,
} from './support/voicemailAudio.js';
import { createGreeting } from './support/voicemailScenarios.js';
import { waitUntil } from './support/waitUntil.js';

const GREETING_AUDIO = encodeSignal(createGreeting().flat());
const SPEECH_AUDIO = encodeSignal(synthesizeSpeech('Hello? Who is this?'));
/** The tones of the `long` recording last 21 s. */
const LONG_RECORDING_FRAME_COUNT = 1050;

const media = setUpMedia();
const adapter = setUpVoicemailAdapter(media);

async function connectReadyCall() {
  const call = await adapter.connectLineCall(GREETING_AUDIO);
  await call.waitForEvent('voicemailReady');
  return call;
}

async function startLongPlayback() {
  const call = await connectReadyCall();
  await call.playRecording('long');
  await waitUntil('the recording plays', () => listRecordingTones(call.contact).length > 0);
  return call;
}

async function connectDetachedCall() {
  const call = await adapter.connectLineCall(GREETING_AUDIO);
  await call.waitForEvent('answered');
  await adapter.telephony.detachCaller(call.attemptId);
  return call;
}

describe('playback', () => {
  it('stops and reconnects the caller when the far end speaks', async () => {
    const call = await startLongPlayback();

    call.contact.audio.play(SPEECH_AUDIO);

    await expect.poll(call.listEvents).toContain('playbackEnded:interrupted');
    await expect.poll(call.contact.audio.listTones).toEqual(['caller']);
    const frameCount = listRecordingFrames(call.contact).length;
    await call.contact.audio.listTones();
    expect(listRecordingFrames(call.contact)).toHaveLength(frameCount);
  });

  it('fails if the recording cannot be downloaded', async () => {
    const call = await connectReadyCall();

    await call.playRecording('missing');

    await expect.poll(call.listEvents).toContain('playbackEnded:failed');
  });

  it('plays nothing after a restart', async () => {
    const call = await connectReadyCall();
    await adapter.telephony.stop();
    await adapter.start();

    await call.playRecording();

    await expect
      .poll(() => call.listEvents().slice(-3))
      .toEqual(['voicemailUnavailable:no_beep', 'playbackEnded:failed', 'playbackEnded:failed']);
    await expect.poll(call.contact.audio.listTones).toEqual(['caller']);
    expect(listRecordingTones(call.contact)).toEqual([]);
  });

  it('does not outlive the process that supervises it', async () => {
    const call = await startLongPlayback();

    await adapter.telephony.stop();
    // Each call of `listTones` lets a second of audio arrive.
    await call.contact.audio.listTones();
    const frameCount = listRecordingFrames(call.contact).length;
    await call.contact.audio.listTones();
    await adapter.start();

    expect(listRecordingFrames(call.contact)).toHaveLength(frameCount);
    expect(call.listEvents().at(-1)).toBe('playbackEnded:failed');
  });
});

describe('a detached call', () => {
  it('plays a long recording to its end after the caller and a listener have left the app call', async () => {
    const [phone, listener] = [await media.openPhone(), await media.openPhone()];
    const placedCall = await adapter.placeCall();
    const { attemptId } = placedCall;
    await phone.connect(await adapter.telephony.getCallerAudio(attemptId));
    await listener.connect(await adapter.telephony.getListenerAudio(attemptId, randomUUID()));
    const call = await adapter.answerCall(placedCall, GREETING_AUDIO);
    await call.waitForEvent('answered');

    await adapter.telephony.detachCaller(attemptId);
    await call.waitForEvent('voicemailReady');
    await call.playRecording('long');
    await call.waitForEvent('playbackEnded');

    expect(call.listEvents().at(-1)).toBe('playbackEnded:finished');
    expect(listRecordingTones(call.contact)).toEqual(RECORDING_TONES_HZ);
    expect(listRecordingFrames(call.contact).length).toBeGreaterThan(0.95 * LONG_RECORDING_FRAME_COUNT);
    expect(await phone.getState()).toMatchObject({ disconnectionCount: 1 });
    expect(await listener.getState()).toMatchObject({ disconnectionCount: 1 });
  });

  it("takes the caller's line to the next contact while the recording plays", async () => {
    const call = await connectDetachedCall();

    const nextCall = await adapter.placeCall({ callerLine: call.callerLine });
    const nextContact = await media.trunk.waitForCall(nextCall.e164);
    await nextContact.answer();
    await call.waitForEvent('voicemailReady');
    await call.playRecording();
    await call.waitForEvent('playbackEnded');

    expect(listRecordingTones(call.contact)).toEqual(RECORDING_TONES_HZ);
    await expect.poll(call.line.audio.listTones).toEqual(['contact']);
    expect(listRecordingTones(nextContact)).toEqual([]);
  });

  it('is hung up after a restart', async () => {
    const call = await connectDetachedCall();

    await adapter.telephony.stop();
    await adapter.start();

    await expect.poll(() => call.contact.isEnded).toBe(true);
    expect(call.listEvents()).toContain('ended:error');
  });

  it('has a timeout in Asterisk', async () => {
    const { attemptId } = await connectDetachedCall();

    const { value } = await media.asterisk.ari.request('GET', `/channels/contact.${attemptId}/variable`, {
      query: { variable: 'TIMEOUT(absolute)' },
    });

    expect(Number(value)).toBeGreaterThan(0);
    expect(Number(value)).toBeLessThanOrEqual(150);
  });
});
