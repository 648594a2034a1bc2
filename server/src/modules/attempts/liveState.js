import { and, eq, isNull } from 'drizzle-orm';
import { SERVER_CHANNELS } from '../../constants.js';
import { runTransaction } from '../../db/database.js';
import { attempts } from '../../db/schema/attempts.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { refreshCallStatus } from '../calls/status.js';
import { lockContact } from '../contacts/queries.js';
import { scheduleIdleLineClose } from '../lines/line.js';
import { publishAttemptChange, publishContactChange } from '../live/events.js';
import { getEndedDropColumns } from '../voicemails/dropState.js';
import { findAttempt } from './queries.js';

const FAILURE_REASONS = ['invalid_number', 'error', 'dropped'];
/** How long an ended call stays `in_progress`, so that the caller's app can reopen its Result. */
const RESULT_TIMEOUT_MS = 12 * 60 * 60_000;

function getEndedColumns(attempt, reason, now) {
  // On the `device` channel, only a hang-up that precedes the result marks the real end of the call.
  const isEndObserved =
    SERVER_CHANNELS.includes(attempt.channel) || (reason === 'caller_hangup' && attempt.outcome === null);
  const hasMeasuredDuration = attempt.connectedAt && isEndObserved;
  return {
    state: FAILURE_REASONS.includes(reason) && !attempt.connectedAt ? 'failed' : 'ended',
    endReason: reason,
    endedAt: now,
    durationSec: hasMeasuredDuration ? Math.round((now - attempt.connectedAt) / 1000) : attempt.durationSec,
    ...getEndedDropColumns(attempt, now),
  };
}

/** Returns the columns that `event` changes, or null if it is repeated or out of order. */
function getChangedColumns(attempt, event, now) {
  if (attempt.endedAt) return null;
  if (event.type === 'ringing' && attempt.state === 'connecting') return { state: 'ringing' };
  if (event.type === 'answered' && !attempt.connectedAt) return { state: 'connected', connectedAt: now };
  if (event.type === 'machineDetected') return { isMachineDetected: true };
  if (event.type === 'ended') return getEndedColumns(attempt, event.reason, now);
  return null;
}

async function enqueueEndJobs(transaction, attempt) {
  const { id: attemptId, channel, callerId, connectedAt, outcome, voicemailDrop } = attempt;
  if (voicemailDrop?.isDetached) await enqueueJob(transaction, 'saveDetachedResult', { attemptId });
  if (connectedAt && !outcome) {
    await enqueueJob(transaction, 'discardUnfinishedAttempt', { attemptId }, { delayMs: RESULT_TIMEOUT_MS });
  }
  if (channel === 'phone' && callerId) await scheduleIdleLineClose(transaction, callerId);
}

/**
 * Calls `update(transaction, attempt)` under the contact's lock, publishes the change and returns the attempt.
 * Returns undefined if `attemptId` is unknown.
 */
export async function changeAttempt(context, attemptId, update) {
  const { contactId } = (await findAttempt(context.database, attemptId)) ?? {};
  if (!contactId) return undefined;
  const { contact, attempt, isCallChanged } = await runTransaction(context.database, async (transaction) => {
    const lockedContact = await lockContact(transaction, contactId);
    const changes = await update(transaction, await findAttempt(transaction, attemptId));
    return { ...changes, contact: lockedContact, attempt: await findAttempt(transaction, attemptId) };
  });
  publishAttemptChange(context, attempt);
  if (isCallChanged) publishContactChange(context, contact);
  return attempt;
}

/** Applies an event of the telephony adapter: `{ attemptId, type, reason? }`. */
export function applyCallEvent(context, event) {
  const now = context.adapters.clock.now();
  return changeAttempt(context, event.attemptId, async (transaction, attempt) => {
    const columns = getChangedColumns(attempt, event, now);
    if (columns) await transaction.update(attempts).set(columns).where(eq(attempts.id, attempt.id));
    if (columns?.endedAt) await enqueueEndJobs(transaction, attempt);
    const isCallChanged = columns?.state === 'connected';
    if (isCallChanged) await refreshCallStatus(transaction, attempt.callId);
    return { isCallChanged };
  });
}

/** Hangs up a live attempt. Has no effect on one that has ended. */
export async function endAttempt(context, attemptId, reason = 'caller_hangup') {
  const attempt = await applyCallEvent(context, { attemptId, type: 'ended', reason });
  if (SERVER_CHANNELS.includes(attempt?.channel)) await context.adapters.telephony?.hangUp(attemptId);
  return attempt;
}

/** Ends an attempt that will get no result, and returns its call to the status that it had before. */
export async function discardAttempt(context, attemptId) {
  await endAttempt(context, attemptId);
  await changeAttempt(context, attemptId, async (transaction, attempt) => {
    await transaction
      .update(attempts)
      .set({ isDiscarded: true })
      .where(and(eq(attempts.id, attemptId), isNull(attempts.outcome)));
    if (attempt.connectedAt) await refreshCallStatus(transaction, attempt.callId);
    return { isCallChanged: true };
  });
}
