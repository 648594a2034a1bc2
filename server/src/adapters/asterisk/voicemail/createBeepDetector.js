import { countFrames, findToneFrequency, measureLevel } from './audioFrames.js';

/** -44 dBFS, close to the silence threshold of AMD. */
const SILENCE_LEVEL = 200;
const BEEP_TIMEOUT_FRAME_COUNT = countFrames(60_000);
/** The whole frames that a beep of 160 ms always contains. */
const MIN_BEEP_FRAME_COUNT = countFrames(140);
const MAX_BEEP_FRAME_COUNT = countFrames(2500);
/** Asterisk fills a late or lost packet with silence, which must not split a beep. */
const MAX_GAP_FRAME_COUNT = countFrames(200);
const FREQUENCY_TOLERANCE_HZ = 15;
const REQUIRED_SILENCE_FRAME_COUNT = countFrames(1000);
/** Any sound of this length within the window counts as speech. A click or the beep's decay is shorter. */
const MIN_SPEECH_FRAME_COUNT = countFrames(80);
const SPEECH_WINDOW_FRAME_COUNT = countFrames(400);

/**
 * Follows the far end's audio from the answer on. `addFrame(frame, { isMachine })` returns the state:
 * `greeting`, `beep` (waiting for the silence), `ready`, or the final `speech` or `no_beep`.
 * A tone counts as the beep only while `isMachine` is true.
 */
export function createBeepDetector() {
  let state = 'greeting';
  let frameIndex = 0;
  let silentFrameCount = 0;
  let tone = null;
  let soundFrameIndexes = [];

  const isSameTone = (frequencyHz) =>
    tone !== null &&
    frequencyHz !== null &&
    Math.abs(frequencyHz - tone.frequencyHz) <= FREQUENCY_TOLERANCE_HZ;

  function handleSilence() {
    silentFrameCount += 1;
    if (state === 'greeting' && silentFrameCount > MAX_GAP_FRAME_COUNT) tone = null;
    if (state === 'beep' && silentFrameCount >= REQUIRED_SILENCE_FRAME_COUNT) state = 'ready';
  }

  function handleGreetingSound(frequencyHz, isMachine) {
    if (!isSameTone(frequencyHz)) tone = frequencyHz === null ? null : { frequencyHz, frameCount: 0 };
    if (!tone) return;
    tone.frameCount += 1;
    if (isMachine && tone.frameCount >= MIN_BEEP_FRAME_COUNT) state = 'beep';
  }

  function handleSoundAfterBeep(frequencyHz) {
    if (state === 'beep' && isSameTone(frequencyHz)) {
      tone.frameCount += 1;
      if (tone.frameCount > MAX_BEEP_FRAME_COUNT) state = 'no_beep';
      return;
    }
    soundFrameIndexes = soundFrameIndexes.filter((index) => frameIndex - index < SPEECH_WINDOW_FRAME_COUNT);
    soundFrameIndexes.push(frameIndex);
    if (soundFrameIndexes.length >= MIN_SPEECH_FRAME_COUNT) state = 'speech';
  }

  function handleSound(frame, isMachine) {
    silentFrameCount = 0;
    if (state === 'greeting') handleGreetingSound(findToneFrequency(frame), isMachine);
    else handleSoundAfterBeep(findToneFrequency(frame));
  }

  function addFrame(frame, { isMachine }) {
    if (state === 'speech' || state === 'no_beep') return state;
    frameIndex += 1;
    if (measureLevel(frame) < SILENCE_LEVEL) handleSilence();
    else handleSound(frame, isMachine);
    if (state === 'greeting' && frameIndex >= BEEP_TIMEOUT_FRAME_COUNT) state = 'no_beep';
    return state;
  }

  return { addFrame };
}
