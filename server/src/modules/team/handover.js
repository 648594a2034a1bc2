import { queryRows } from '../../db/database.js';
import { RECORD_FORMER_PRINCIPAL } from '../calls/assignment.js';
import { scheduleCallback } from '../calls/callbacks.js';
import { queueCalendarEntry } from '../reminders/scheduling.js';

/** A call that someone still has to make. */
export const IS_CALL_OPEN = `deleted_at is null and status in ('pending', 'in_progress', 'skipped')`;

// In both statements, $1 is the campaign id, $2 the former principal's id and $3 the owner's id.

// A finished session with open calls is included, because it can be resumed or carried forward.
const HAND_OVER_SESSIONS = `
  update sessions session set principal_id = $3
  where campaign_id = $1 and principal_id = $2
    and (status in ('scheduled', 'active') or exists(select from calls where session_id = session.id and ${IS_CALL_OPEN}))
  returning id, status, principal_id as "principalId"`;

const HAND_OVER_CALLS = `
  with moved as (
    update calls set principal_id = $3, updated_at = now(),
      ${RECORD_FORMER_PRINCIPAL}
    where campaign_id = $1 and principal_id = $2 and (session_id is null or session_id = any($4))
    returning status, deleted_at, callback_at, callback_attempt_id
  )
  select callback_at as "callbackAt", callback_attempt_id as "attemptId" from moved
  where callback_attempt_id is not null and ${IS_CALL_OPEN}`;

/**
 * Passes the open sessions and calls of `userId`, who stops being a principal, to `ownerId`.
 * Attempts, pledges and completed sessions keep their principal.
 */
export async function handOverCallLists(transaction, { adapters }, { campaignId, userId, ownerId }) {
  const ids = [campaignId, userId, ownerId];
  const sessions = await queryRows(transaction, HAND_OVER_SESSIONS, ids);
  const callbacks = await queryRows(transaction, HAND_OVER_CALLS, [...ids, sessions.map(({ id }) => id)]);

  // A reminder needs no change: it goes to whoever is the principal when it is due.
  for (const session of sessions) {
    if (session.status === 'scheduled') await queueCalendarEntry(transaction, session, userId);
  }

  // Replaces the jobs of `syncCallback`, whose payload names the former principal.
  for (const callback of callbacks) {
    await scheduleCallback(
      transaction,
      { ...callback, campaignId, principalId: ownerId },
      adapters.clock.now(),
    );
  }
}
