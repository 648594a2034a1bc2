import { SERVER_CHANNELS } from '../../constants.js';
import { queryRow, queryRows } from '../../db/database.js';
import { discardAttempt, endAttempt } from './liveState.js';
import { findAttempt } from './queries.js';

/** Hangs up the adapter's calls whose attempts have ended or were deleted with their campaign. */
export async function hangUpOrphanedCalls({ database, adapters }) {
  const orphanedCalls = await queryRows(
    database,
    'select unnest($1::uuid[]) as id except select id from attempts where ended_at is null',
    [await adapters.telephony.listLiveAttemptIds()],
  );
  for (const { id } of orphanedCalls) await adapters.telephony.hangUp(id);
}

/** Ends the attempts that the adapter no longer has, and hangs up the calls whose attempts have ended. */
export async function reconcileAttempts(context) {
  const { database, adapters } = context;
  // The adapter is asked second, so that it has received every attempt of this query.
  const placedAttempts = await queryRows(
    database,
    'select id from attempts where ended_at is null and channel = any($1) and not is_placing',
    [SERVER_CHANNELS],
  );
  const liveAttemptIds = await adapters.telephony.listLiveAttemptIds();
  for (const { id } of placedAttempts) {
    if (!liveAttemptIds.includes(id)) await endAttempt(context, id, 'dropped');
  }
  await hangUpOrphanedCalls(context);
}

/** Ends an attempt whose server process stopped while it was placing the call. */
export async function expirePlacement(context, { attemptId }) {
  const attempt = await queryRow(
    context.database,
    `select id from attempts where id = $1 and is_placing and state = 'connecting'`,
    [attemptId],
  );
  if (attempt) await endAttempt(context, attemptId, 'dropped');
}

/** Ends an attempt whose hang-up was never reported, so that it blocks neither its caller nor its contact. */
export async function expireAttempt(context, { attemptId }) {
  const attempt = await findAttempt(context.database, attemptId);
  if (attempt && !attempt.endedAt) await endAttempt(context, attemptId, 'error');
}

/** Discards an attempt whose result never arrived, so that its call does not stay `in_progress`. */
export async function discardUnfinishedAttempt(context, { attemptId }) {
  const attempt = await findAttempt(context.database, attemptId);
  if (attempt && !attempt.outcome) await discardAttempt(context, attemptId);
}
