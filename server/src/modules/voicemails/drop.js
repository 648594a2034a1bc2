import { randomUUID } from 'node:crypto';
import { SERVER_CHANNELS } from '../../constants.js';
import { runTransaction } from '../../db/database.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { dialCall, selectPhone } from '../attempts/dial.js';
import { changeAttempt } from '../attempts/liveState.js';
import { findAttempt, requireOwnAttempt } from '../attempts/queries.js';
import { lockCall } from '../calls/queries.js';
import { findRuleRefusal, getVoicemailUnavailableReason } from './conditions.js';
import { getDropColumns, hasPlaybackStarted } from './dropState.js';
import { findDefaultVoicemail, findVoicemail } from './library.js';
import { advanceDrop, checkConditions, preparePlaybackAudio, updateAttempt } from './playback.js';

async function dialWithDrop(context, callId, { voicemail, ...dialInput }) {
  const now = context.adapters.clock.now();
  const refusal = await runTransaction(context.database, async (transaction) => {
    const { contact } = await lockCall(transaction, callId);
    const { e164 } = selectPhone(contact, dialInput.e164);
    return findRuleRefusal(transaction, { contactId: contact.id, e164, voicemail, now });
  });
  if (refusal) throw refusal;
  await preparePlaybackAudio(context, voicemail.id);
  const dropColumns = { voicemailId: voicemail.id, ...getDropColumns({}, 'requested', { now }) };
  return dialCall(context, callId, { ...dialInput, isOutsideHoursConfirmed: false, dropColumns });
}

function checkDroppable(attempt) {
  if (attempt.endedAt) throw new ApiError(409, 'call_ended', `attempt ${attempt.id} has ended`);
  if (!SERVER_CHANNELS.includes(attempt.channel)) {
    throw new ApiError(
      409,
      'voicemail_unavailable',
      `attempt ${attempt.id} does not pass through the server`,
    );
  }
  if (hasPlaybackStarted(attempt) || attempt.voicemailDrop?.isDetached) {
    throw new ApiError(409, 'voicemail_already_played', `the drop of attempt ${attempt.id} is final`);
  }
}

async function requestLiveDrop(context, attemptId, voicemail) {
  const { adapters, database } = context;
  checkDroppable(await requireOwnAttempt(context, attemptId));
  if (voicemail) await preparePlaybackAudio(context, voicemail.id);

  const now = adapters.clock.now();
  let refusal;
  await changeAttempt(context, attemptId, async (transaction, attempt) => {
    checkDroppable(attempt);
    ({ refusal } = await checkConditions(transaction, attempt, { voicemail, now }));
    await updateAttempt(transaction, attemptId, {
      voicemailId: voicemail?.id ?? null,
      ...getDropColumns(attempt, refusal ? 'refused' : 'requested', { reason: refusal?.code, now }),
    });
  });
  // Thrown after the commit, so that the refusal stays in the attempt's log.
  if (refusal) throw refusal;
  await advanceDrop(context, attemptId);

  const attempt = await findAttempt(database, attemptId);
  // A repeated request whose first response was lost needs the audio, like a repeated dial.
  const audio = attempt.channel === 'app' ? await adapters.telephony.getCallerAudio(attemptId) : null;
  return { attempt, audio };
}

/** Requests a drop on the live attempt `attemptId` or, if there is no such attempt, dials with the drop requested. */
export async function requestDrop(context, callId, { attemptId = randomUUID(), voicemailId, ...dialInput }) {
  const { campaign, database } = context;
  const reason = getVoicemailUnavailableReason(context);
  if (reason) {
    throw new ApiError(409, 'voicemail_unavailable', `voicemail is not configured: ${reason}`, {
      details: { reason },
    });
  }
  const voicemail = voicemailId
    ? await findVoicemail(database, campaign.id, voicemailId)
    : await findDefaultVoicemail(database, campaign.id);

  const attempt = await findAttempt(database, attemptId);
  if (!attempt) return dialWithDrop(context, callId, { ...dialInput, attemptId, voicemail });
  if (attempt.callId !== callId) {
    throw createFieldError('attemptId', 'invalid', `attemptId ${attemptId} is already in use`);
  }
  return requestLiveDrop(context, attemptId, voicemail);
}

/** Withdraws a request that still waits for the beep. Has no effect in any other state or after detaching. */
export async function cancelDrop(context, attemptId) {
  await requireOwnAttempt(context, attemptId);
  const now = context.adapters.clock.now();
  return changeAttempt(context, attemptId, async (transaction, attempt) => {
    if (attempt.voicemailDrop?.state !== 'requested' || attempt.voicemailDrop.isDetached) return;
    const columns = getDropColumns(attempt, 'cancelled', { reason: 'caller_cancelled', now });
    await updateAttempt(transaction, attemptId, columns);
  });
}
