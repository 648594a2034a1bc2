import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import { queryRow } from '../../db/database.js';
import { attempts } from '../../db/schema/attempts.js';
import { voicemails } from '../../db/schema/voicemails.js';
import { ApiError } from '../../http/errors.js';
import { hashText } from '../../utils/tokens.js';
import { changeAttempt, endAttempt } from '../attempts/liveState.js';
import { findDetectionRefusal, findRuleRefusal } from './conditions.js';
import { getDropColumns, isDropActive } from './dropState.js';
import { findVoicemail } from './library.js';

const TOKEN_LIFETIME_SEC = 60;

const PLAYBACK_ENDS = {
  finished: { state: 'played' },
  interrupted: { state: 'interrupted', reason: 'speech_detected' },
  failed: { state: 'failed', reason: 'playback_failed' },
};

export async function updateAttempt(transaction, attemptId, columns) {
  await transaction.update(attempts).set(columns).where(eq(attempts.id, attemptId));
}

function readDetection(transaction, attemptId) {
  return queryRow(
    transaction,
    'select voicemail_detection as detection, voicemail_detected_at as "detectedAt" from attempts where id = $1',
    [attemptId],
  );
}

/** Checks the five conditions on the locked `attempt`. Returns `{ refusal, isReady }`. */
export async function checkConditions(transaction, attempt, { voicemail, now }) {
  const { detection, detectedAt } = await readDetection(transaction, attempt.id);
  const refusal =
    (await findRuleRefusal(transaction, { ...attempt, voicemail, now })) ??
    findDetectionRefusal({ ...attempt, detection, detectedAt, now });
  return { refusal, isReady: detection === 'ready' };
}

/** Stores the adapter's conversion of a recording, so that playback does not wait for it after the beep. */
export async function preparePlaybackAudio({ adapters, database, logger }, voicemailId) {
  const unconverted = await queryRow(
    database,
    'select audio from voicemails where id = $1 and playback_audio is null',
    [voicemailId],
  );
  if (!unconverted) return;
  const playbackAudio = await adapters.telephony.convertRecording(unconverted.audio).catch((error) => {
    logger.warn({ error, voicemailId }, 'converting a recording failed');
    throw new ApiError(409, 'voicemail_unplayable', `voicemail ${voicemailId} could not be converted`);
  });
  await database.update(voicemails).set({ playbackAudio }).where(eq(voicemails.id, voicemailId));
}

export async function getPlaybackAudio({ adapters, database }, token) {
  const file = await queryRow(
    database,
    `select playback_audio as content, 'audio/wav' as "contentType"
     from attempts attempt join voicemails voicemail on voicemail.id = attempt.voicemail_id
     where voicemail_token_hash = $1 and voicemail_state = 'playing' and voicemail_started_at > $2`,
    [hashText(token), addSeconds(adapters.clock.now(), -TOKEN_LIFETIME_SEC)],
  );
  if (!file) throw new ApiError(404, 'not_found', 'the playback token is unknown or expired');
  return file;
}

/** Hangs up after a complete message, and hangs up a detached leg on which nothing can play any more. */
async function hangUpIfFinished(context, attempt) {
  const drop = attempt?.voicemailDrop;
  if (!drop || attempt.endedAt || isDropActive(attempt)) return;
  if (drop.state === 'played' || drop.isDetached) await endAttempt(context, attempt.id);
}

async function endPlayback(context, attemptId, playbackEnd) {
  const { state, reason } = PLAYBACK_ENDS[playbackEnd];
  const now = context.adapters.clock.now();
  const attempt = await changeAttempt(context, attemptId, async (transaction, lockedAttempt) => {
    if (lockedAttempt.voicemailDrop?.state !== 'playing') return;
    await updateAttempt(transaction, attemptId, getDropColumns(lockedAttempt, state, { reason, now }));
  });
  await hangUpIfFinished(context, attempt);
}

async function playRecording(context, attemptId, token) {
  const audioUrl = `${context.config.voicemailBaseUrl}/playbacks/${token}/voicemail.wav`;
  try {
    await context.adapters.telephony.playRecording(attemptId, { audioUrl });
  } catch (error) {
    context.logger.error({ error, attemptId }, 'playing a recording failed');
    await endPlayback(context, attemptId, 'failed');
  }
}

/**
 * Plays or refuses a requested drop once detection has a result. `playing` is committed before the adapter is
 * called and never returns to `requested`, so a recording plays at most once.
 */
export async function advanceDrop(context, attemptId) {
  const now = context.adapters.clock.now();
  const token = randomUUID();
  let isStarted = false;
  const attempt = await changeAttempt(context, attemptId, async (transaction, lockedAttempt) => {
    isStarted = false;
    if (lockedAttempt.voicemailDrop?.state !== 'requested') return;
    const voicemail = await findVoicemail(transaction, lockedAttempt.campaignId, lockedAttempt.voicemailId);
    const { refusal, isReady } = await checkConditions(transaction, lockedAttempt, { voicemail, now });
    if (refusal) {
      const columns = getDropColumns(lockedAttempt, 'refused', { reason: refusal.code, now });
      await updateAttempt(transaction, attemptId, columns);
    } else if (isReady) {
      await updateAttempt(transaction, attemptId, {
        ...getDropColumns(lockedAttempt, 'playing', { now }),
        voicemailStartedAt: now,
        voicemailTokenHash: hashText(token),
      });
      isStarted = true;
    }
  });
  if (isStarted) await playRecording(context, attemptId, token);
  else await hangUpIfFinished(context, attempt);
}

async function recordDetection(context, attemptId, detection) {
  const now = context.adapters.clock.now();
  await changeAttempt(context, attemptId, async (transaction, attempt) => {
    const stored = await readDetection(transaction, attemptId);
    // A negative result is final, and a repeated `ready` must not renew its time.
    const isApplicable = !stored.detection || (stored.detection === 'ready' && detection !== 'ready');
    if (attempt.endedAt || !isApplicable) return;
    await updateAttempt(transaction, attemptId, { voicemailDetection: detection, voicemailDetectedAt: now });
  });
  await advanceDrop(context, attemptId);
}

function applyCallerSpeech(context, attemptId) {
  const now = context.adapters.clock.now();
  return changeAttempt(context, attemptId, async (transaction, attempt) => {
    if (attempt.endedAt || attempt.voicemailDrop?.isDetached) return;
    // Speech after the beep is a live message or a conversation, and no recording may follow either.
    const { detection } = await readDetection(transaction, attemptId);
    if (detection === 'ready') await updateAttempt(transaction, attemptId, { voicemailDetection: 'speech' });
    if (attempt.voicemailDrop?.state !== 'requested') return;
    const columns = getDropColumns(attempt, 'cancelled', { reason: 'caller_spoke', now });
    await updateAttempt(transaction, attemptId, columns);
  });
}

/** Applies a `voicemailReady`, `voicemailUnavailable`, `callerSpoke` or `playbackEnded` event. */
export function applyVoicemailEvent(context, { attemptId, type, reason }) {
  if (type === 'callerSpoke') return applyCallerSpeech(context, attemptId);
  if (type === 'playbackEnded') return endPlayback(context, attemptId, reason);
  return recordDetection(context, attemptId, type === 'voicemailReady' ? 'ready' : reason);
}
