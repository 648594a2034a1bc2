import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { SAMPLE_RATE } from './audioFrames.js';

const MAX_INPUT_BYTE_COUNT = 20 * 1024 * 1024;
/** An encoder pads a recording of 60 s. */
const MAX_DURATION_SEC = 61;
const CONVERSION_TIMEOUT_MS = 20_000;
const DOWNLOAD_TIMEOUT_MS = 5000;
const WAV_HEADER_BYTE_COUNT = 44;
const MAX_WAV_BYTE_COUNT = WAV_HEADER_BYTE_COUNT + 2 * SAMPLE_RATE * MAX_DURATION_SEC;
/** Bytes 8-39 of a WAV file without metadata: PCM, 1 channel, 8 kHz, 16 bits, then the `data` chunk. */
const WAV_FORMAT_BYTES = Buffer.from(
  '57415645666d74201000000001000100401f0000803e00000200100064617461',
  'hex',
);
const WAV_FORMAT_OFFSET = 8;

// The input is untrusted. Playlist demuxers such as `hls` and `concat` would open other files and URLs.
const INPUT_ARGUMENTS = [
  ...['-nostdin', '-loglevel', 'error', '-max_alloc', String(64 * 1024 * 1024), '-threads', '1'],
  ...['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska,wav,mp3'],
];
// One more second than the limit, so that an overlong input is refused and not truncated.
const OUTPUT_ARGUMENTS = [
  ...['-map', '0:a:0', '-map_metadata', '-1', '-bitexact', '-t', String(MAX_DURATION_SEC + 1)],
  ...['-fs', String(2 * MAX_WAV_BYTE_COUNT), '-ac', '1', '-ar', String(SAMPLE_RATE), '-c:a', 'pcm_s16le'],
];

/** Returns the PCM bytes of `wavBuffer`. Throws unless it is a result of `convertRecording`. */
function extractPcm(wavBuffer) {
  const formatBytes = wavBuffer.subarray(WAV_FORMAT_OFFSET, WAV_FORMAT_OFFSET + WAV_FORMAT_BYTES.length);
  if (!formatBytes.equals(WAV_FORMAT_BYTES)) throw new TypeError('recording must be 8 kHz mono 16-bit WAV');
  if (wavBuffer.length <= WAV_HEADER_BYTE_COUNT || wavBuffer.length > MAX_WAV_BYTE_COUNT) {
    throw new RangeError(`recording must have samples and last at most ${MAX_DURATION_SEC} s`);
  }
  return wavBuffer.subarray(WAV_HEADER_BYTE_COUNT);
}

/** Converts m4a, webm, wav or mp3 to 8 kHz mono 16-bit WAV. Rejects any other input. */
export async function convertRecording(audioBuffer) {
  if (audioBuffer.length > MAX_INPUT_BYTE_COUNT) {
    throw new RangeError(`audioBuffer has ${audioBuffer.length} bytes, more than ${MAX_INPUT_BYTE_COUNT}`);
  }
  // An m4a file can have its index at the end, which ffmpeg cannot read from a pipe.
  const directory = await mkdtemp(path.join(tmpdir(), 'pledgeline-recording-'));
  try {
    await writeFile(path.join(directory, 'input'), audioBuffer);
    await promisify(execFile)(
      'ffmpeg',
      [...INPUT_ARGUMENTS, '-i', 'input', ...OUTPUT_ARGUMENTS, 'output.wav'],
      {
        cwd: directory,
        env: { PATH: process.env.PATH },
        timeout: CONVERSION_TIMEOUT_MS,
        killSignal: 'SIGKILL',
      },
    );
    const wavBuffer = await readFile(path.join(directory, 'output.wav'));
    extractPcm(wavBuffer);
    return wavBuffer;
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns the PCM bytes of the recording at `audioUrl`. No error names the URL, which contains a token. */
export async function downloadRecording(audioUrl) {
  if (!URL.canParse(audioUrl)) throw new TypeError('audioUrl must be an absolute URL');
  const response = await fetch(audioUrl, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  const body = Buffer.from(await response.arrayBuffer());
  if (!response.ok) throw new Error(`GET audioUrl returned status ${response.status}`);
  return extractPcm(body);
}
