import { parseBuffer } from 'music-metadata';
import { LIMITS } from '../../constants.js';
import { ApiError } from '../../http/errors.js';

/** The accepted containers, by music-metadata's name. An MP4 file is named by its list of brands. */
const CONTAINERS = [
  { pattern: /\b(M4A|mp4\d|iso[m\d]|3gp\d)\b/, contentType: 'audio/mp4' },
  { pattern: /^EBML\/webm$/, contentType: 'audio/webm' },
  { pattern: /^WAVE$/, contentType: 'audio/wav' },
  { pattern: /^MPEG$/, contentType: 'audio/mpeg' },
  { pattern: /^Ogg$/, contentType: 'audio/ogg' },
];

async function readFormat(audio) {
  try {
    // No MIME type is passed, so the format is detected from the content.
    return (await parseBuffer(audio, undefined, { duration: true, skipCovers: true })).format;
  } catch {
    return {};
  }
}

/** Returns `{ contentType, durationSec }`, rounded up. Throws 422 unless `audio` is a usable recording. */
export async function measureAudio(audio) {
  const { container = '', duration, hasAudio, hasVideo } = await readFormat(audio);
  const contentType = CONTAINERS.find(({ pattern }) => pattern.test(container))?.contentType;
  if (!contentType || !hasAudio || hasVideo || !Number.isFinite(duration)) {
    throw new ApiError(422, 'not_audio', 'file must be M4A, WebM, WAV, MP3 or Ogg audio');
  }

  const { minVoicemailDurationSec: minDurationSec, maxVoicemailDurationSec: maxDurationSec } = LIMITS;
  const durationSec = Math.ceil(duration);
  if (duration < minDurationSec) {
    throw new ApiError(422, 'voicemail_too_short', `duration ${duration} s is below ${minDurationSec} s`);
  }
  if (duration > maxDurationSec) {
    throw new ApiError(422, 'voicemail_too_long', `duration ${duration} s exceeds ${maxDurationSec} s`, {
      details: { durationSec, maxDurationSec },
    });
  }
  return { contentType, durationSec };
}
