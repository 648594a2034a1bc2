const SAMPLE_RATE_HZ = 8000;
const HEADER_BYTE_COUNT = 44;
const SILENCE_LEVEL = 128;
const PEAK_AMPLITUDE = 40;
const NOTE_FREQUENCIES_HZ = [392, 494, 587, 494];

/** Returns an 8-bit mono WAV file of `durationSec` seconds with one fading note per second. */
export function createToneWav(durationSec) {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE_HZ);
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + sampleCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channels
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 28); // Bytes per second
  wav.writeUInt16LE(1, 32); // Bytes per frame
  wav.writeUInt16LE(8, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(sampleCount, 40);
  for (let index = 0; index < sampleCount; index += 1) {
    const timeSec = index / SAMPLE_RATE_HZ;
    const frequencyHz = NOTE_FREQUENCIES_HZ[Math.floor(timeSec) % NOTE_FREQUENCIES_HZ.length];
    const amplitude = PEAK_AMPLITUDE * (1 - (timeSec % 1));
    wav[HEADER_BYTE_COUNT + index] =
      SILENCE_LEVEL + amplitude * Math.sin(2 * Math.PI * frequencyHz * timeSec);
  }
  return wav;
}
