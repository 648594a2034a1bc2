import { LIMITS } from '../../constants.js';
import { queryRow } from '../../db/database.js';
import { ApiError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { changeAttempt, endAttempt } from '../attempts/liveState.js';
import { findAttempt, requireOwnAttempt } from '../attempts/queries.js';
import { saveResult } from '../attempts/results.js';
import { getLogColumns, isDropActive } from './dropState.js';
import { updateAttempt } from './playback.js';

const BEEP_TIMEOUT_SEC = 60;
const EVENT_MARGIN_SEC = 30;
/** Ends a detached leg whose events were lost. */
const DETACHED_TIMEOUT_MS = (BEEP_TIMEOUT_SEC + LIMITS.maxVoicemailDurationSec + EVENT_MARGIN_SEC) * 1000;

function checkDetachable(attempt) {
  if (attempt.endedAt) throw new ApiError(409, 'call_ended', `attempt ${attempt.id} has ended`);
  if (!isDropActive(attempt)) {
    throw new ApiError(409, 'voicemail_not_requested', `attempt ${attempt.id} has no active drop`);
  }
  if (!attempt.isMachineDetected) {
    throw new ApiError(409, 'machine_not_detected', `no machine was detected on attempt ${attempt.id}`);
  }
}

/** Takes the caller off a call whose drop waits for the beep or is playing. Idempotent. */
export async function detachCaller(context, attemptId) {
  await requireOwnAttempt(context, attemptId);
  const now = context.adapters.clock.now();
  const detachedAttempt = await changeAttempt(context, attemptId, async (transaction, attempt) => {
    if (attempt.voicemailDrop?.isDetached) return;
    checkDetachable(attempt);
    await updateAttempt(transaction, attemptId, {
      isDetached: true,
      ...getLogColumns(attempt, 'detached', { now }),
    });
    await enqueueJob(transaction, 'expireAttempt', { attemptId }, { delayMs: DETACHED_TIMEOUT_MS });
  });
  try {
    await context.adapters.telephony.detachCaller(attemptId);
    return detachedAttempt;
  } catch (error) {
    // The caller's leg may still be on the call, where it would block the next dial.
    context.logger.error({ error, attemptId }, 'detaching the caller failed');
    return endAttempt(context, attemptId, 'error');
  }
}

/** Saves the result of a detached attempt that has ended, unless a user has saved one, and tells its caller. */
export async function saveDetachedResult(context, { attemptId }) {
  const { database, liveEvents } = context;
  const attempt = await findAttempt(database, attemptId);
  if (!attempt || attempt.outcome) return;
  const { campaignId, callId, callerId, voicemailDrop } = attempt;
  const { timeZone, contactName } = await queryRow(
    database,
    `select campaign.time_zone as "timeZone", first_name || ' ' || last_name as "contactName"
     from contacts contact join campaigns campaign on campaign.id = contact.campaign_id where contact.id = $1`,
    [attempt.contactId],
  );

  const outcome = voicemailDrop.state === 'played' ? 'voicemail' : 'no_answer';
  const callerContext = {
    ...context,
    campaign: { id: campaignId, timeZone },
    user: { id: callerId },
    principalScopeId: null,
  };
  await saveResult(callerContext, attemptId, { callId, outcome, revision: 1 });
  if (!callerId) return;
  const { reason } = voicemailDrop;
  liveEvents.publish({
    type: 'voicemail.saved',
    recipientId: callerId,
    attemptId,
    contactName,
    outcome,
    reason,
  });
}
