import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { measureAmplitude } from '../../../../e2e/telephony/markerTones.mjs';
import { encodeUlaw, FRAME_SAMPLE_COUNT, SAMPLE_RATE } from './audio.js';
import { createSilence, createTone } from './signals.js';

const PCM_ARGUMENTS = ['-f', 'f32le', '-ac', '1', '-ar', String(SAMPLE_RATE)];
const PROMPT_DIRECTORY = 'usr/share/asterisk/sounds/en_US_f_Allison';
const MIN_TONE_AMPLITUDE = 0.1;

/** The test recording is these tones in order, so the received audio shows which parts of it played. */
export const RECORDING_TONES_HZ = [2300, 2700, 3100];

const runFfmpeg = (ffmpegArguments, input) =>
  execFileSync('ffmpeg', ['-loglevel', 'error', ...ffmpegArguments], { input, maxBuffer: 2 ** 24 });

function decodeAudio(inputArguments, input) {
  const bytes = runFfmpeg([...inputArguments, ...PCM_ARGUMENTS, '-'], input);
  return Array.from({ length: bytes.length / 4 }, (_, index) => 0.7 * bytes.readFloatLE(4 * index));
}

export const synthesizeSpeech = (text, voice = 'en-us') =>
  decodeAudio(['-i', '-'], execFileSync('espeak-ng', ['-v', voice, '--stdout', text]));

/** Returns one of Asterisk's prompts, which are recordings of a person. */
export const readPrompt = (name) =>
  decodeAudio(['-i', path.join(process.env.ASTERISK_ROOT, PROMPT_DIRECTORY, `${name}.gsm`)]);

/** Returns `signal` as mu-law, padded to whole frames. */
export function encodeSignal(signal) {
  const length = Math.ceil(signal.length / FRAME_SAMPLE_COUNT) * FRAME_SAMPLE_COUNT;
  return Buffer.from(Array.from({ length }, (_, index) => encodeUlaw(signal[index] ?? 0)));
}

/** Returns `signal` as a stereo file at 48 kHz, in the format of the file name `extension`. */
export function encodeAudioFile(signal, extension) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pledgeline-audio-'));
  const outputPath = path.join(outputDirectory, `recording.${extension}`);
  try {
    const input = Buffer.from(Float32Array.from(signal).buffer);
    runFfmpeg([...PCM_ARGUMENTS, '-i', '-', '-ac', '2', '-ar', '48000', outputPath], input);
    return readFileSync(outputPath);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

export const createRecordingSignal = (toneDurationMs) =>
  RECORDING_TONES_HZ.flatMap((frequencyHz) => [
    ...createTone(frequencyHz, toneDurationMs, 0.4),
    ...createSilence(40),
  ]);

export const containsTone = ({ samples }, frequencyHz) =>
  measureAmplitude(samples, frequencyHz, SAMPLE_RATE) > MIN_TONE_AMPLITUDE;

/** Returns the frames of the recording that `trunkCall` has received, each with its `frequencyHz`. */
export const listRecordingFrames = (trunkCall) =>
  trunkCall.audio.received.frames.flatMap((frame) => {
    const frequencyHz = RECORDING_TONES_HZ.find((toneHz) => containsTone(frame, toneHz));
    return frequencyHz ? [{ ...frame, frequencyHz }] : [];
  });

export const listRecordingTones = (trunkCall) => [
  ...new Set(listRecordingFrames(trunkCall).map(({ frequencyHz }) => frequencyHz)),
];
