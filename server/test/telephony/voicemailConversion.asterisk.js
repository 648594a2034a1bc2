import { expect, it } from 'vitest';
import { measureAmplitude } from '../../../e2e/telephony/markerTones.mjs';
import { convertRecording } from '../../src/adapters/asterisk/voicemail/recordings.js';
import { SAMPLE_RATE } from './support/audio.js';
import { createSilence, createTone } from './support/signals.js';
import { encodeAudioFile } from './support/voicemailAudio.js';

const TONE = createTone(700, 1000, 0.4);
const WAV_HEADER_BYTE_COUNT = 44;

it.each(['m4a', 'webm', 'wav', 'mp3'])('converts %s to 8 kHz mono 16-bit WAV', async (extension) => {
  const wavBuffer = await convertRecording(encodeAudioFile(TONE, extension));

  const samples = Array.from(
    { length: SAMPLE_RATE },
    (_, index) => wavBuffer.readInt16LE(WAV_HEADER_BYTE_COUNT + 2 * index) / 32_768,
  );
  expect(wavBuffer.toString('ascii', 0, 4)).toBe('RIFF');
  expect(measureAmplitude(samples, 700, SAMPLE_RATE)).toBeGreaterThan(0.2);
});

it('rejects a file that is not audio', async () => {
  await expect(convertRecording(Buffer.from('first_name,last_name\n'))).rejects.toThrow('Invalid data');
});

it.each([
  ['FLAC', () => encodeAudioFile(TONE, 'flac')],
  ['a playlist', () => Buffer.from('ffconcat version 1.0\nfile input\n')],
])('rejects %s, whose demuxer is not allowed', async (_, createFile) => {
  await expect(convertRecording(createFile())).rejects.toThrow('not on whitelist');
});

it('rejects an overlong recording instead of truncating it', async () => {
  await expect(convertRecording(encodeAudioFile(createSilence(65_000), 'wav'))).rejects.toThrow(
    'at most 61 s',
  );
});

it('rejects an oversized file', async () => {
  await expect(convertRecording(Buffer.alloc(21 * 1024 * 1024))).rejects.toThrow(RangeError);
});
