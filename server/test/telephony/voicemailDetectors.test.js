import { describe, expect, it } from 'vitest';
import { createFrameSplitter } from '../../src/adapters/asterisk/voicemail/audioFrames.js';
import { createBeepDetector } from '../../src/adapters/asterisk/voicemail/createBeepDetector.js';
import { createSpeechDetector } from '../../src/adapters/asterisk/voicemail/createSpeechDetector.js';
import {
  createKeyTone,
  createNoise,
  createSilence,
  createTone,
  createVoice,
  mixSignals,
  splitSignal,
} from './support/signals.js';

// The odd length keeps the beep off the frame boundaries.
const GREETING = createVoice(2007);
const BEEP = createTone(1000, 400);
const SILENCE = createSilence(1100);

function getBeepState(signals, { isMachine = true } = {}) {
  const detector = createBeepDetector();
  return splitSignal(signals.flat())
    .map((frame) => detector.addFrame(frame, { isMachine }))
    .at(-1);
}

const containsSpeech = (signal) => splitSignal(signal).some(createSpeechDetector().addFrame);

describe('beep detector', () => {
  it.each([
    [400, 160],
    [437, 2000],
    [853, 160],
    [1012, 500],
    [2000, 160],
  ])('is ready after a beep of %i Hz and %i ms, and silence', (frequencyHz, durationMs) => {
    expect(getBeepState([GREETING, createTone(frequencyHz, durationMs), SILENCE])).toBe('ready');
  });

  it('accepts a beep with noise', () => {
    expect(getBeepState([GREETING, mixSignals(BEEP, createNoise(400, 0.05)), SILENCE])).toBe('ready');
  });

  it('accepts a beep with lost packets', () => {
    const parts = [createTone(1000, 100), createSilence(60)];

    expect(getBeepState([createVoice(2000), ...parts, ...parts, ...parts, SILENCE])).toBe('ready');
  });

  it.each([
    ['no sound', []],
    ['a tone of 100 ms', createTone(1000, 100)],
    ['a tone of 300 Hz', createTone(300, 400)],
    ['a fax tone', createTone(2100, 400)],
    ['a key press', createKeyTone(400)],
    ['a key press with 8 dB of twist', createKeyTone(400, 8)],
    ['a ringback tone', mixSignals(createTone(440, 2000), createTone(480, 2000))],
    ['noise', createNoise(400, 0.3)],
  ])('does not take %s for a beep', (_, signal) => {
    expect(getBeepState([GREETING, signal, SILENCE])).toBe('greeting');
  });

  it('ignores a beep unless AMD has reported a machine', () => {
    expect(getBeepState([GREETING, BEEP, SILENCE], { isMachine: false })).toBe('greeting');
  });

  it('is not ready before a whole second of silence', () => {
    expect(getBeepState([GREETING, BEEP, createSilence(980)])).toBe('beep');
  });

  it('restarts the second of silence after a click', () => {
    const pause = createSilence(700);

    expect(getBeepState([GREETING, BEEP, pause, createNoise(20, 0.5), pause])).toBe('beep');
  });

  it.each([300, 5000])('reports speech that starts %i ms after the beep, and stays there', (delayMs) => {
    expect(getBeepState([GREETING, BEEP, createSilence(delayMs), createVoice(300), BEEP, SILENCE])).toBe(
      'speech',
    );
  });

  it('rejects a continuous tone', () => {
    expect(getBeepState([GREETING, createTone(1000, 4000), SILENCE])).toBe('no_beep');
  });

  it.each([
    [59_500, 'ready'],
    [60_000, 'no_beep'],
  ])('treats a beep %i ms after the answer as %s', (delayMs, expectedState) => {
    expect(getBeepState([createSilence(delayMs), BEEP, SILENCE])).toBe(expectedState);
  });
});

describe("detector of the caller's speech", () => {
  it.each([0.001, 0.03])('detects speech over noise of amplitude %f', (amplitude) => {
    const speech = [...createSilence(2000), ...createVoice(600)];

    expect(containsSpeech(mixSignals(createNoise(3000, amplitude), speech))).toBe(true);
  });

  it.each([
    ['silence', createSilence(3000)],
    ['loud steady noise', createNoise(3000, 0.3)],
    ['noise with lost packets', [createNoise(1000, 0.3), createSilence(100), createNoise(1000, 0.3)].flat()],
    ['a hum', createTone(120, 3000)],
    ['a knock', mixSignals(createNoise(3000, 0.003), [...createSilence(1000), ...createNoise(100, 0.8)])],
    ['a distant voice', mixSignals(createNoise(3000, 0.001), createVoice(3000, 0.015))],
  ])('ignores %s', (_, signal) => {
    expect(containsSpeech(signal)).toBe(false);
  });
});

it('splits PCM chunks of any size into frames', () => {
  const samples = Int16Array.from({ length: 400 }, (_, index) => index - 200);
  const bytes = Buffer.from(samples.buffer);
  const frames = [];
  const addChunk = createFrameSplitter((frame) => frames.push(frame));

  addChunk(bytes.subarray(0, 101));
  addChunk(bytes.subarray(101));

  expect(frames).toEqual([samples.slice(0, 160), samples.slice(160, 320)]);
});
