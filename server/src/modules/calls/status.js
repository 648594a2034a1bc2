import { LIMITS } from '../../constants.js';
import { queryRows } from '../../db/database.js';

/** Returns the status that follows from `attempts`, which are in the order in which they took place. */
export function deriveCallStatus(attempts) {
  if (attempts.length === 0) return 'pending';
  const { outcome } = attempts.at(-1);
  if (outcome === null) return 'in_progress';
  if (outcome === 'voicemail') return 'voicemail_left';
  if (outcome !== 'no_answer') return 'completed';
  const noAnswerCount = attempts.filter((attempt) => attempt.outcome === 'no_answer').length;
  return noAnswerCount >= LIMITS.maxNoAnswerCount ? 'failed' : 'pending';
}

/**
 * Updates a call's status and attempt count. `transaction` must hold the lock of the call's contact.
 * If `isMovedToEndWhenPending` is true and the call is pending again, it goes to the end of its list.
 */
export async function refreshCallStatus(transaction, callId, { isMovedToEndWhenPending = false } = {}) {
  const attempts = await queryRows(
    transaction,
    `select outcome from attempts
     where call_id = $1 and (outcome is not null or (connected_at is not null and not is_discarded))
     order by started_at, id`,
    [callId],
  );
  const status = deriveCallStatus(attempts);
  const attemptCount = attempts.filter((attempt) => attempt.outcome !== null).length;
  await queryRows(
    transaction,
    `update calls set status = $2, attempt_count = $3, updated_at = now(),
       position = case when $4 then nextval('call_positions') else position end
     where id = $1`,
    [callId, status, attemptCount, isMovedToEndWhenPending && status === 'pending'],
  );
}
