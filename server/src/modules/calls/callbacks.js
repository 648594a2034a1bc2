import { queryRow, queryRows, runTransaction } from '../../db/database.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { getCurrentPrincipalId } from '../campaigns/queries.js';
import { publishListChange } from '../live/events.js';
import { lockCallOrder, positionCall } from './ordering.js';
import { IS_CALLABLE } from './queries.js';

/** Replaces the job that adds the callback of `attemptId` to the active session of `principalId`. */
export function scheduleCallback(transaction, { campaignId, principalId, attemptId, callbackAt }, now) {
  return enqueueJob(
    transaction,
    'queueDueCallbacks',
    { campaignId, principalId, dueAt: callbackAt },
    { delayMs: callbackAt - now, jobKey: `callback:${attemptId}` },
  );
}

/** Creates, reschedules or deletes the callback of `attempt`. A callback that was already called is kept. */
export async function syncCallback(transaction, attempt, now) {
  if (!attempt.callbackAt) {
    await queryRows(
      transaction,
      'update calls set deleted_at = $2, updated_at = now() where callback_attempt_id = $1 and attempt_count = 0',
      [attempt.id, now],
    );
    return;
  }
  // The result can arrive after its principal was removed or became staff.
  const principalId =
    attempt.principalId &&
    (await getCurrentPrincipalId(transaction, attempt.campaignId, attempt.principalId));
  const callback = await queryRow(
    transaction,
    `insert into calls
       (campaign_id, contact_id, ask_cents, priority, prep_notes, source, principal_id, callback_at, callback_attempt_id)
     select campaign_id, contact_id, ask_cents, priority, prep_notes, source, $2, $3, $4 from calls where id = $1
     on conflict (callback_attempt_id) where callback_attempt_id is not null do update
       set callback_at = excluded.callback_at, session_id = null, deleted_at = null, updated_at = now()
       where calls.attempt_count = 0
     returning campaign_id as "campaignId", principal_id as "principalId",
       callback_attempt_id as "attemptId", callback_at as "callbackAt"`,
    [attempt.callId, principalId, attempt.callbackAt, attempt.id],
  );
  if (callback?.principalId) await scheduleCallback(transaction, callback, now);
}

/**
 * Moves the principal's due callbacks into `session` and returns their count. They follow the first
 * open call, which may already be on the principal's screen.
 */
export async function attachDueCallbacks(transaction, session, now) {
  await lockCallOrder(transaction, session.id);
  const firstOpenCall = await queryRow(
    transaction,
    `select id from calls call
     where session_id = $1 and (${IS_CALLABLE} or (status = 'in_progress' and deleted_at is null))
     order by position, id limit 1`,
    [session.id],
  );
  const callbacks = await queryRows(
    transaction,
    `with attached as (
       update calls call set session_id = $1, position = nextval('call_positions'), updated_at = now()
       where campaign_id = $2 and principal_id = $3 and session_id is null and callback_at <= $4 and ${IS_CALLABLE}
       returning id, callback_at
     ) select id from attached order by callback_at`,
    [session.id, session.campaignId, session.principalId, now],
  );
  let afterCallId = firstOpenCall?.id ?? null;
  for (const callback of callbacks) {
    await positionCall(transaction, { sessionId: session.id, callId: callback.id, afterCallId });
    afterCallId = callback.id;
  }
  return callbacks.length;
}

/** Returns the pending callbacks of a finished session to their principal's queue. */
export async function detachCallbacks(transaction, sessionId) {
  await queryRows(
    transaction,
    `update calls set session_id = null, updated_at = now()
     where session_id = $1 and callback_at is not null and status = 'pending'`,
    [sessionId],
  );
}

/** Runs when a callback falls due. If the principal has an active session, the callback joins it. */
export async function queueDueCallbacks(context, { campaignId, principalId, dueAt }) {
  // The job queue follows PostgreSQL's clock, which can be ahead of this process's.
  const now = new Date(Math.max(context.adapters.clock.now(), Date.parse(dueAt)));
  await runTransaction(context.database, async (transaction) => {
    const session = await queryRow(
      transaction,
      `select id from sessions where campaign_id = $1 and principal_id = $2 and status = 'active'
       order by start_at desc limit 1 for share`,
      [campaignId, principalId],
    );
    if (!session) return;
    await attachDueCallbacks(transaction, { id: session.id, campaignId, principalId }, now);
  });
  publishListChange(context, campaignId, [principalId]);
}
