import { FRAME_SAMPLE_COUNT, SAMPLE_RATE } from './audio.js';

// A signal is an array of samples from -1 to 1.

const createSignal = (durationMs, getSample) =>
  Array.from({ length: (durationMs * SAMPLE_RATE) / 1000 }, (_, index) => getSample(index / SAMPLE_RATE));

const getSine = (frequencyHz, timeSec) => Math.sin(2 * Math.PI * frequencyHz * timeSec);

export const createSilence = (durationMs) => createSignal(durationMs, () => 0);

export const createTone = (frequencyHz, durationMs, amplitude = 0.3) =>
  createSignal(durationMs, (timeSec) => amplitude * getSine(frequencyHz, timeSec));

export const mixSignals = (first, ...others) =>
  first.map((sample, index) => others.reduce((sum, other) => sum + (other[index] ?? 0), sample));

/** White noise from a fixed seed. */
export function createNoise(durationMs, amplitude) {
  const modulus = 2_147_483_647;
  let seed = 1;
  return createSignal(durationMs, () => {
    seed = (seed * 48_271) % modulus;
    return amplitude * ((2 * seed) / modulus - 1);
  });
}

/** A harmonic sound with four syllables a second. */
export function createVoice(durationMs, amplitude = 0.3) {
  const harmonicsHz = [420, 560, 700, 1260];
  return createSignal(durationMs, (timeSec) => {
    const sum = harmonicsHz.reduce((total, frequencyHz) => total + getSine(frequencyHz, timeSec), 0);
    return (amplitude * getSine(2, timeSec) ** 2 * sum) / 2;
  });
}

/** The DTMF key 5. The high tone is `twistDb` quieter than the low one. */
export const createKeyTone = (durationMs, twistDb = 0) =>
  mixSignals(createTone(770, durationMs, 0.3), createTone(1336, durationMs, 0.3 / 10 ** (twistDb / 20)));

/** Returns the whole frames of `signal`, as 16-bit samples. */
export function splitSignal(signal) {
  const samples = Int16Array.from(signal, (sample) => sample * 32_767);
  return Array.from({ length: Math.floor(samples.length / FRAME_SAMPLE_COUNT) }, (_, index) =>
    samples.subarray(index * FRAME_SAMPLE_COUNT, (index + 1) * FRAME_SAMPLE_COUNT),
  );
}
