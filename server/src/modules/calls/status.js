import { LIMITS } from '../../constants.js';
import { queryRows } from '../../db/database.js';

/** The status follows the attempt that took place last. One that connected and has no result is in progress. */
const UPDATE_STATUS = `
  with history as (
    select count(*) as total_count, count(outcome) as result_count,
      count(*) filter (where outcome = 'no_answer') as no_answer_count,
      (array_agg(outcome order by started_at desc, id desc))[1] as last_outcome
    from attempts
    where call_id = $1 and (outcome is not null or (connected_at is not null and not is_discarded))
  ), derived as (
    select result_count, case
        when total_count = 0 then 'pending'
        when last_outcome is null then 'in_progress'
        when last_outcome = 'voicemail' then 'voicemail_left'
        when last_outcome <> 'no_answer' then 'completed'
        when no_answer_count >= ${LIMITS.maxNoAnswerCount} then 'failed'
        else 'pending'
      end::call_status as status
    from history
  )
  update calls set status = derived.status, attempt_count = result_count, updated_at = now(),
    position = case when $2 and derived.status = 'pending' then nextval('call_positions') else position end
  from derived where id = $1`;

/**
 * Updates a call's status and attempt count. `transaction` must hold the lock of the call's contact.
 * If `isMovedToEndWhenPending` is true and the call is pending again, it goes to the end of its list.
 */
export async function refreshCallStatus(transaction, callId, { isMovedToEndWhenPending = false } = {}) {
  await queryRows(transaction, UPDATE_STATUS, [callId, isMovedToEndWhenPending]);
}
