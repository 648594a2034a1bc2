import { measureAmplitude } from '../../../../e2e/telephony/markerTones.mjs';

export const SAMPLE_RATE = 8000;
/** 20 ms, the length of an RTP packet. */
export const FRAME_SAMPLE_COUNT = 160;

const DIGITS = [...'0123456789'];
const DIGIT_AMPLITUDE = 0.6;
const getDigitFrequencyHz = (digit) => 2000 + 100 * Number(digit);

/** Decodes one G.711 mu-law byte to a sample from -1 to 1. */
export function decodeUlaw(byte) {
  const bits = ~byte & 0xff;
  const magnitude = ((((bits & 0x0f) << 3) + 0x84) << ((bits >> 4) & 0x07)) - 0x84;
  return (bits & 0x80 ? -magnitude : magnitude) / 32_768;
}

export function encodeUlaw(sample) {
  const magnitude = Math.round(Math.abs(sample) * 32_000) + 0x84;
  const exponent = Math.floor(Math.log2(magnitude)) - 7;
  const mantissa = (magnitude >> (exponent + 3)) & 0x0f;
  return ~((sample < 0 ? 0x80 : 0) | (exponent << 4) | mantissa) & 0xff;
}

/** Returns `sampleCount` mu-law samples of a tone, from sample `startIndex` on. */
export function generateTone({ frequencyHz, amplitude, startIndex = 0, sampleCount }) {
  const getSample = (index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE);
  return Buffer.from(
    Array.from({ length: sampleCount }, (_, index) => encodeUlaw(getSample(startIndex + index))),
  );
}

/** Returns `[digit, mu-law audio]` pairs that replace Asterisk's spoken digits, so that a test can decode them. */
export function generateDigitSounds() {
  const sampleCount = 5 * FRAME_SAMPLE_COUNT;
  const silence = generateTone({ frequencyHz: 0, amplitude: 0, sampleCount });
  return DIGITS.map((digit) => {
    const frequencyHz = getDigitFrequencyHz(digit);
    return [
      digit,
      Buffer.concat([generateTone({ frequencyHz, amplitude: DIGIT_AMPLITUDE, sampleCount }), silence]),
    ];
  });
}

/** Returns the digit whose sound from `generateDigitSounds` is in `samples`, or undefined. */
export function detectSpokenDigit(samples) {
  // Measuring every frame of many concurrent calls would delay the trunk's packets.
  if (samples.every((sample) => sample < 0.8 * DIGIT_AMPLITUDE)) return undefined;
  return DIGITS.find(
    (digit) => measureAmplitude(samples, getDigitFrequencyHz(digit), SAMPLE_RATE) > 0.8 * DIGIT_AMPLITUDE,
  );
}
