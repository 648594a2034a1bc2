/** Each party transmits one tone, so the tones in received audio show who is heard. */
export const TONES_HZ = { ringback: 440, caller: 810, contact: 1130, listener: 1790 };
export const TONE_AMPLITUDE = 0.2;

const WINDOW_DURATION_MS = 100;
const WINDOW_COUNT = 10;
const DETECTION_AMPLITUDE = 0.03;

/** Returns the amplitude of `frequencyHz` in `samples`, which range from -1 to 1. */
export function measureAmplitude(samples, frequencyHz, sampleRate) {
  let cosineSum = 0;
  let sineSum = 0;
  samples.forEach((sample, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / sampleRate;
    cosineSum += sample * Math.cos(phase);
    sineSum += sample * Math.sin(phase);
  });
  return (2 * Math.hypot(cosineSum, sineSum)) / samples.length;
}

/** Returns the names of the tones in the next second of audio. `readSamples()` returns the newest samples. */
export async function listTones(readSamples, sampleRate) {
  const windows = [];
  await new Promise((resolve) => {
    const timer = setInterval(() => {
      windows.push(readSamples());
      if (windows.length < WINDOW_COUNT) return;
      clearInterval(timer);
      resolve();
    }, WINDOW_DURATION_MS);
  });
  return Object.keys(TONES_HZ).filter((name) =>
    windows.some((samples) => measureAmplitude(samples, TONES_HZ[name], sampleRate) > DETECTION_AMPLITUDE),
  );
}
