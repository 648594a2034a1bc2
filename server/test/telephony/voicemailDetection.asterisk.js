import { beforeAll, describe, expect, it } from 'vitest';
import { TONES_HZ } from '../../../e2e/telephony/markerTones.mjs';
import { setUpMedia } from './support/setUpMedia.js';
import { setUpVoicemailAdapter } from './support/setUpVoicemailAdapter.js';
import {
  containsTone,
  encodeSignal,
  listRecordingFrames,
  listRecordingTones,
  RECORDING_TONES_HZ,
} from './support/voicemailAudio.js';
import { GREETINGS, LIVE_PICKUPS } from './support/voicemailScenarios.js';
import { waitUntil } from './support/waitUntil.js';

const FRAMES_PER_SECOND = 50;

const media = setUpMedia();
const adapter = setUpVoicemailAdapter(media);

const waitForSentFrames = ({ contact }, frameCount) =>
  waitUntil(
    `the contact has sent ${frameCount} frames`,
    () => contact.audio.getSentFrameCount() >= frameCount,
  );

/** Runs `runCall` on each prepared scenario concurrently. Returns the calls by scenario name. */
async function runScenarios(scenarios, prepareScenario, runCall) {
  // All audio is generated first, since that blocks the trunk.
  const entries = Object.entries(scenarios).map(([name, create]) => [name, prepareScenario(create())]);
  const callPromises = [];
  // Calls connect one at a time, so that a busy host starts each analysis before the first word is over.
  for (const [name, scenario] of entries) {
    const call = await adapter.connectLineCall(scenario.contactAudio);
    callPromises.push(runCall(call, scenario).then((result) => [name, result]));
  }
  return new Map(await Promise.all(callPromises));
}

describe('answering machines', () => {
  let calls;

  async function dropVoicemail(call) {
    await call.waitForEvent('voicemail');
    await call.playRecording();
    await call.waitForEvent('playbackEnded');
    const events = call.listEvents();
    await adapter.telephony.hangUp(call.attemptId);
    return { ...call, events };
  }

  beforeAll(async () => {
    calls = await runScenarios(
      GREETINGS,
      (signals) => ({ contactAudio: encodeSignal(signals.flat()) }),
      dropVoicemail,
    );
  });

  it.each(Object.keys(GREETINGS))('plays the whole recording after %s', (name) => {
    const { contact, events, endFrameCount } = calls.get(name);

    expect(events).toEqual(['answered', 'machineDetected', 'voicemailReady', 'playbackEnded:finished']);
    expect(listRecordingTones(contact)).toEqual(RECORDING_TONES_HZ);
    expect(listRecordingFrames(contact)[0].sentFrameCount).toBeGreaterThan(endFrameCount);
  });

  it('does not play the recording to the caller', () => {
    expect([...calls.values()].flatMap(({ line }) => listRecordingTones(line))).toEqual([]);
  });

  it("keeps the caller's audio out of the message", () => {
    const frames = [...calls.values()].flatMap(({ contact }) => listRecordingFrames(contact));

    expect(frames.filter((frame) => containsTone(frame, TONES_HZ.caller))).toHaveLength(0);
  });
});

describe('live pickups', () => {
  let calls;

  const preparePickup = ({ contact, caller = [], key }) => ({
    contactAudio: encodeSignal(contact.flat()),
    callerAudio: encodeSignal(caller.flat()),
    key,
  });

  /** Requests the playback twice a second, until 3 s after the contact's audio has ended. */
  async function requestPlaybackThroughout(call, { callerAudio, key }) {
    call.line.audio.play(callerAudio);
    if (key) waitForSentFrames(call, call.endFrameCount).then(() => call.contact.audio.pressKey(key));
    const lastFrameCount = call.endFrameCount + 3 * FRAMES_PER_SECOND;
    while (call.contact.audio.getSentFrameCount() < lastFrameCount) {
      await call.playRecording();
      await waitForSentFrames(call, call.contact.audio.getSentFrameCount() + FRAMES_PER_SECOND / 2);
    }
    await adapter.telephony.hangUp(call.attemptId);
    return call;
  }

  beforeAll(async () => {
    calls = await runScenarios(LIVE_PICKUPS, preparePickup, requestPlaybackThroughout);
  });

  it.each(Object.keys(LIVE_PICKUPS))('plays nothing to %s', (name) => {
    const { contact, listEvents } = calls.get(name);

    expect(listRecordingTones(contact)).toEqual([]);
    expect(listEvents()).not.toContain('voicemailReady');
    expect(listEvents()).toContain('playbackEnded:failed');
    // The control: the contact does receive audio.
    expect(contact.audio.received.frames.some((frame) => containsTone(frame, TONES_HZ.caller))).toBe(true);
  });

  it.each([
    ['a short hello', ['voicemailUnavailable:human']],
    ['a long sentence', ['machineDetected']],
    ['a key press', ['machineDetected', 'voicemailUnavailable:human']],
    ['a person who picks up right after the beep', ['machineDetected', 'voicemailUnavailable:speech']],
    [
      'a beep and a silence in the middle of a conversation',
      ['machineDetected', 'callerSpoke', 'voicemailUnavailable:human'],
    ],
  ])('reports %s as %j', (name, expectedEvents) => {
    const events = calls.get(name).listEvents();

    expect(events.filter((event) => !/^(answered|playbackEnded|ended)/.test(event))).toEqual(expectedEvents);
  });
});
