import { countFrames, measureLevel } from './audioFrames.js';

/** -35 dBFS. Speech into a phone is about 10 dB louder, and a voice across the room is quieter. */
const MIN_SPEECH_LEVEL = 600;
/** 10 dB. */
const MIN_NOISE_FLOOR_RATIO = 3.2;
const WINDOW_FRAME_COUNT = countFrames(1500);
const MIN_SPEECH_FRAME_COUNT = countFrames(200);

/**
 * Detects the caller's speech. `addFrame(frame)` returns true if enough recent frames stand out from the noise
 * floor, which is the quietest of them. Steady noise of any level and short knocks therefore do not count.
 */
export function createSpeechDetector() {
  let levels = [];

  function addFrame(frame) {
    const level = measureLevel(frame);
    // Asterisk fills a late or lost packet with zeros, which say nothing about the noise floor.
    if (level === 0) return false;
    levels = [...levels, level].slice(-WINDOW_FRAME_COUNT);
    const threshold = Math.max(MIN_SPEECH_LEVEL, MIN_NOISE_FLOOR_RATIO * Math.min(...levels));
    return levels.filter((recentLevel) => recentLevel > threshold).length >= MIN_SPEECH_FRAME_COUNT;
  }

  return { addFrame };
}
