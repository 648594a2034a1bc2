// Audio is 8 kHz mono, in frames of 16-bit samples. All durations in the analysis are counted in frames.

export const SAMPLE_RATE = 8000;
export const FRAME_SAMPLE_COUNT = 160;
export const FRAME_BYTE_COUNT = 2 * FRAME_SAMPLE_COUNT;

const FRAME_DURATION_MS = 20;
const MIN_TONE_HZ = 400;
const MAX_TONE_HZ = 2000;
const COARSE_STEP_HZ = 25;
const FINE_STEP_HZ = 5;
/** The louder tone of a DTMF key has at most 86% of the energy, at the permitted twist of 8 dB. */
const MIN_TONE_ENERGY_RATIO = 0.92;

export const countFrames = (durationMs) => durationMs / FRAME_DURATION_MS;

const measureEnergy = (frame) => frame.reduce((sum, sample) => sum + sample * sample, 0);

/** Returns the root mean square of `frame`. */
export const measureLevel = (frame) => Math.sqrt(measureEnergy(frame) / frame.length);

/** The Goertzel algorithm, scaled so that a pure tone of `frequencyHz` gives the frame's whole energy. */
function measureEnergyAt(frame, frequencyHz) {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
  let last = 0;
  let secondLast = 0;
  for (const sample of frame) {
    const current = sample + coefficient * last - secondLast;
    secondLast = last;
    last = current;
  }
  return (2 * (last * last + secondLast * secondLast - coefficient * last * secondLast)) / frame.length;
}

function findPeak(frame, minHz, maxHz, stepHz) {
  let peak = { frequencyHz: minHz, energy: 0 };
  for (let frequencyHz = minHz; frequencyHz <= maxHz; frequencyHz += stepHz) {
    const energy = measureEnergyAt(frame, frequencyHz);
    if (energy > peak.energy) peak = { frequencyHz, energy };
  }
  return peak;
}

/** Returns the frequency of the single pure tone that fills `frame`, or null. */
export function findToneFrequency(frame) {
  const { frequencyHz } = findPeak(frame, MIN_TONE_HZ, MAX_TONE_HZ, COARSE_STEP_HZ);
  const peak = findPeak(frame, frequencyHz - COARSE_STEP_HZ, frequencyHz + COARSE_STEP_HZ, FINE_STEP_HZ);
  return peak.energy > MIN_TONE_ENERGY_RATIO * measureEnergy(frame) ? peak.frequencyHz : null;
}

/** Returns a function that takes little-endian PCM in chunks of any size and calls `onFrame` for each frame. */
export function createFrameSplitter(onFrame) {
  let pendingBytes = Buffer.alloc(0);
  return (chunk) => {
    pendingBytes = Buffer.concat([pendingBytes, chunk]);
    while (pendingBytes.length >= FRAME_BYTE_COUNT) {
      const frame = new Int16Array(FRAME_SAMPLE_COUNT).map((_, index) => pendingBytes.readInt16LE(2 * index));
      pendingBytes = pendingBytes.subarray(FRAME_BYTE_COUNT);
      onFrame(frame);
    }
  };
}
