import { queryRows, runTransaction } from '../../db/database.js';
import { ApiError } from '../../http/errors.js';
import { publishListChange } from '../live/events.js';
import { requireSession } from '../sessions/queries.js';

/** Belongs in each `update calls` that sets `principal_id`, so that a result saved offline is still accepted. */
export const RECORD_FORMER_PRINCIPAL =
  'former_principal_ids = array_remove(array_remove(former_principal_ids, principal_id) || principal_id, null)';

/**
 * Appends `callIds`, in that order, to `session`, or removes them from their session if it is null.
 * Outside a session, a call keeps its principal only if it is a callback or that principal moved it.
 * Returns the ids of the previous and the new principals.
 */
export async function assignCalls(transaction, { campaign, principalScopeId }, callIds, session) {
  const uniqueCallIds = [...new Set(callIds)];
  // Locking in id order prevents deadlocks between bulk updates of the same calls.
  const visibleCalls = await queryRows(
    transaction,
    `select id from calls where id = any($3) and campaign_id = $2 and ($1::uuid is null or principal_id = $1)
     order by id for no key update`,
    [principalScopeId, campaign.id, uniqueCallIds],
  );
  const missingCount = uniqueCallIds.length - visibleCalls.length;
  if (missingCount > 0) throw new ApiError(404, 'not_found', `${missingCount} of callIds were not found`);

  // Without `materialized`, a join can evaluate `nextval` in its own row order.
  const rows = await queryRows(
    transaction,
    `with selected as materialized (select id, nextval('call_positions') as position from unnest($2::uuid[]) id)
     update calls set
       session_id = $3, position = selected.position, updated_at = now(),
       principal_id = case
         when $3::uuid is not null then $4
         when callback_at is not null then principal_id
         else $1 end,
       ${RECORD_FORMER_PRINCIPAL}
     from selected where calls.id = selected.id
     returning former_principal_ids || principal_id as "principalIds"`,
    [principalScopeId, uniqueCallIds, session?.id, session?.principalId],
  );
  return rows.flatMap((row) => row.principalIds);
}

export async function moveCallsToSession(context, { callIds, sessionId }) {
  const principalIds = await runTransaction(context.database, async (transaction) => {
    const session = sessionId ? await requireSession(transaction, context, sessionId) : null;
    return assignCalls(transaction, context, callIds, session);
  });
  publishListChange(context, context.campaign.id, principalIds);
}
