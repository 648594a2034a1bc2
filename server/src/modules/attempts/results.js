import { SERVER_CHANNELS } from '../../constants.js';
import { queryRow, runTransaction } from '../../db/database.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { getLocalDate } from '../../utils/timeZones.js';
import { hashText } from '../../utils/tokens.js';
import { syncCallback } from '../calls/callbacks.js';
import { findCall, lockCall } from '../calls/queries.js';
import { refreshCallStatus } from '../calls/status.js';
import { setWrongNumber } from '../contacts/service.js';
import { publishAttemptChange, publishContactChange, publishNotesChange } from '../live/events.js';
import { replaceNotes } from '../notes/service.js';
import { refreshPledges, resolvePledgeId } from '../pledges/service.js';
import { createResultJobs } from '../sync/createJobs.js';
import { endAttempt } from './liveState.js';
import { ATTEMPT_COLUMNS } from './queries.js';

const NO_PLEDGE = { pledgeId: null, pledgeCents: null, pledgeDate: null, isPaid: false };

// The notes of an existing attempt are shared, so only `replaceNotes` changes them.
const UPSERT_RESULT = `
  insert into attempts as attempt (
    id, campaign_id, call_id, contact_id, session_id, principal_id, caller_id, e164, started_at, ended_at,
    channel, state, duration_sec, outcome, pledge_id, pledge_cents, pledge_date, is_paid, callback_at, notes,
    revision, result_hashes, notes_author_id)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9, 'logged', 'ended', $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $7)
  on conflict (id) do update set
    e164 = $8, duration_sec = $10, outcome = $11, pledge_id = $12, pledge_cents = $13, pledge_date = $14, is_paid = $15,
    callback_at = $16, revision = $18, result_hashes = attempt.result_hashes || $19, is_discarded = false
  where attempt.call_id = $3
  returning ${ATTEMPT_COLUMNS}`;

export function hashResult({ outcome, pledgeId, pledgeCents, pledgeDate, isPaid, callbackAt, notes }) {
  const pledgeValues = outcome === 'pledged' ? [pledgeId, pledgeCents, pledgeDate, isPaid] : [];
  return hashText(JSON.stringify([outcome, callbackAt && new Date(callbackAt), notes, ...pledgeValues]));
}

/** Returns the fields of an attempt that was not dialed through the server. */
function describeLoggedAttempt({ user, principalScopeId, adapters }, attemptId, call, result) {
  const now = adapters.clock.now();
  const { phones } = call.contact;
  const isReassigned = principalScopeId !== null && principalScopeId !== call.principalId;
  return {
    id: attemptId,
    campaignId: call.campaignId,
    callId: call.id,
    contactId: call.contactId,
    sessionId: isReassigned ? null : call.sessionId,
    principalId: principalScopeId ?? call.principalId ?? null,
    callerId: user.id,
    channel: 'logged',
    e164: result.e164 ?? (phones.length === 1 ? phones[0].e164 : null),
    // A device clock that is ahead must not date the call in the future.
    startedAt: new Date(Math.min(new Date(result.startedAt ?? now), now)),
    durationSec: 0,
    outcome: null,
    pledgeId: null,
    callbackAt: null,
    revision: 0,
  };
}

/** Returns the stored attempt with its `resultHashes`, or undefined. Throws 404 if the user may not write it. */
async function findWritableAttempt(transaction, { principalScopeId }, attemptId, callId) {
  const attempt = await queryRow(
    transaction,
    `select ${ATTEMPT_COLUMNS}, result_hashes as "resultHashes" from attempts attempt where id = $1`,
    [attemptId],
  );
  if (!attempt) return undefined;
  const isOwn = !principalScopeId || [attempt.principalId, attempt.callerId].includes(principalScopeId);
  if (attempt.callId !== callId || !isOwn) throw createNotFoundError('attempt', attemptId);
  return attempt;
}

async function resolvePledge(transaction, { campaign }, attempt, result) {
  if (result.outcome !== 'pledged') return NO_PLEDGE;
  return {
    pledgeId: await resolvePledgeId(transaction, attempt, result.pledgeId),
    pledgeCents: result.pledgeCents,
    pledgeDate: result.pledgeDate ?? getLocalDate(attempt.startedAt, campaign.timeZone),
    isPaid: result.isPaid,
  };
}

async function writeResult(transaction, context, attempt, result) {
  const pledge = await resolvePledge(transaction, context, attempt, result);
  const durationSec = SERVER_CHANNELS.includes(attempt.channel)
    ? attempt.durationSec
    : (result.durationSec ?? attempt.durationSec);
  const saved = await queryRow(transaction, UPSERT_RESULT, [
    attempt.id,
    attempt.campaignId,
    attempt.callId,
    attempt.contactId,
    attempt.sessionId,
    attempt.principalId,
    attempt.callerId,
    attempt.e164 ?? result.e164,
    attempt.startedAt,
    durationSec,
    result.outcome,
    pledge.pledgeId,
    pledge.pledgeCents,
    pledge.pledgeDate,
    pledge.isPaid,
    result.callbackAt,
    result.notes ?? '',
    result.revision,
    { [result.revision]: hashResult(result) },
  ]);
  // A concurrent request, which holds the lock of another contact, has used the same id.
  if (!saved) throw createNotFoundError('attempt', attempt.id);
  return saved;
}

/** Applies the difference between `previous` and `saved` to the pledge, callback, number and call. */
export async function applyResultEffects(transaction, context, { contact, previous, saved }) {
  const pledgeIds = [...new Set([previous.pledgeId, saved.pledgeId])].filter(Boolean);
  await refreshPledges(transaction, pledgeIds, context.campaign.timeZone);

  if (previous.callbackAt?.getTime() !== saved.callbackAt?.getTime()) {
    await syncCallback(transaction, saved, context.adapters.clock.now());
  }

  const isWrongNumber = saved.outcome === 'wrong_number';
  if (isWrongNumber !== (previous.outcome === 'wrong_number')) {
    await setWrongNumber(transaction, contact, saved.e164, isWrongNumber);
  }

  if (previous.outcome !== saved.outcome) {
    await refreshCallStatus(transaction, saved.callId, { isMovedToEndWhenPending: true });
  }
}

/** Returns the stored attempt if `result` repeats one of its revisions. Throws 409 if it differs from it. */
function requireRepeatedResult({ resultHashes, ...attempt }, result) {
  if (resultHashes[result.revision] === hashResult(result)) return attempt;
  const message = `revision ${result.revision} is stale; attempt ${attempt.id} is at revision ${attempt.revision}`;
  throw new ApiError(409, 'result_conflict', message, { details: { attempt } });
}

/** Stores `result` for the locked `call` and returns `{ attempt, areNotesChanged? }`. */
async function storeResult(transaction, context, { attemptId, call, result }) {
  const stored = await findWritableAttempt(transaction, context, attemptId, call.id);
  if (stored && result.revision <= stored.revision) return { attempt: requireRepeatedResult(stored, result) };
  const notesChange =
    stored && result.notes !== undefined
      ? await replaceNotes(transaction, context, attemptId, result.notes)
      : null;
  const previous = stored ?? describeLoggedAttempt(context, attemptId, call, result);
  const saved = await writeResult(transaction, context, previous, result);
  await applyResultEffects(transaction, context, { contact: call.contact, previous, saved });
  await createResultJobs(transaction, context, attemptId);
  return { attempt: saved, areNotesChanged: Boolean(notesChange?.changedAttempt) };
}

/**
 * Saves the result of an attempt, creating the attempt if no call was dialed.
 * Repeating any earlier revision changes nothing; different content at such a revision is a 409.
 */
export async function saveResult(context, attemptId, result) {
  const { contact, attempt, areNotesChanged, call } = await runTransaction(
    context.database,
    async (transaction) => {
      const lockedCall = await lockCall(transaction, result.callId);
      return {
        contact: lockedCall.contact,
        ...(await storeResult(transaction, context, { attemptId, call: lockedCall, result })),
        call: await findCall({ ...context, database: transaction }, result.callId),
      };
    },
  );

  // The totals of the attempt's principal change even if the call is no longer theirs.
  publishContactChange(context, { ...contact, principalIds: [...contact.principalIds, attempt.principalId] });
  if (attempt.channel !== 'logged') publishAttemptChange(context, attempt);
  if (areNotesChanged) publishNotesChange(context, attempt);
  // The hang-up request is lost if the phone goes offline during a call.
  return { attempt: attempt.endedAt ? attempt : await endAttempt(context, attemptId), call };
}
