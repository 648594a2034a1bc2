import { queryRow, queryRows, runTransaction } from '../../db/database.js';
import { POSITION_STEP } from '../../db/schema/calls.js';
import { ApiError } from '../../http/errors.js';
import { publishContactChange, publishListChange } from '../live/events.js';

const acquireOrderLock = (sessionId) => `pg_advisory_xact_lock(hashtextextended(${sessionId}::text, 0))`;

/** Serializes changes to the order of a session's calls until `transaction` ends. */
export async function lockCallOrder(transaction, sessionId) {
  await queryRows(transaction, `select ${acquireOrderLock('$1')}`, [sessionId]);
}

/** Gives every call of the session a new position, in the same order and `POSITION_STEP` apart. */
async function renumberCalls(transaction, sessionId) {
  await queryRows(
    transaction,
    `with locked as (select id, position from calls where session_id = $1 order by id for no key update),
     numbered as materialized (
       select id, nextval('call_positions') as position from (select id from locked order by position, id) ordered
     )
     update calls set position = numbered.position from numbered where calls.id = numbered.id`,
    [sessionId],
  );
}

/**
 * Returns the positions between which the call belongs, or undefined if `afterCallId` is not in the session.
 * A deleted call keeps its position, so it is still a valid `afterCallId`.
 */
function findPositionRange(transaction, { sessionId, callId, afterCallId }) {
  if (!afterCallId) {
    return queryRow(
      transaction,
      `select min(position) - $2::bigint as "lowerPosition", min(position) as "upperPosition"
       from calls where session_id = $1`,
      [sessionId, 2 * POSITION_STEP],
    );
  }
  return queryRow(
    transaction,
    `select anchor.position as "lowerPosition", coalesce(
       (select position from calls
        where session_id = $1 and (position, id) > (anchor.position, anchor.id) and id <> $2
        order by position, id limit 1),
       nextval('call_positions')) as "upperPosition"
     from calls anchor where anchor.id = $3 and anchor.session_id = $1`,
    [sessionId, callId, afterCallId],
  );
}

/**
 * Moves a call of the session, whose order `transaction` has locked, directly after `afterCallId`.
 * Only this call's position is written, so concurrent moves and moves in a filtered list lose no call.
 */
export async function positionCall(transaction, move) {
  let range = await findPositionRange(transaction, move);
  const isListRenumbered = Boolean(range) && range.upperPosition - range.lowerPosition < 2;
  if (isListRenumbered) {
    await renumberCalls(transaction, move.sessionId);
    range = await findPositionRange(transaction, move);
  }
  const { position } = await queryRow(
    transaction,
    `update calls set updated_at = now(),
       position = case when session_id = $2 then coalesce($3, position) else position end
     where id = $1 returning position`,
    [move.callId, move.sessionId, range && Math.floor((range.lowerPosition + range.upperPosition) / 2)],
  );
  return { position, isListRenumbered };
}

/** Returns the ids that a call refers to, after locking the order of its session like `lockCallOrder`. */
function lockSessionOfCall(transaction, callId) {
  return queryRow(
    transaction,
    `select session_id as "sessionId", contact_id as "contactId", principal_id as "principalId",
       ${acquireOrderLock('session_id')}
     from calls where id = $1`,
    [callId],
  );
}

export async function moveCall(context, callId, { afterCallId }) {
  const { contactId, principalId, move } = await runTransaction(context.database, async (transaction) => {
    const call = await lockSessionOfCall(transaction, callId);
    if (!call.sessionId) throw new ApiError(409, 'call_not_in_session', `call ${callId} is in no session`);
    return {
      ...call,
      move: await positionCall(transaction, { sessionId: call.sessionId, callId, afterCallId }),
    };
  });
  const campaignId = context.campaign.id;
  if (move.isListRenumbered) publishListChange(context, campaignId, [principalId]);
  else publishContactChange(context, { id: contactId, campaignId, principalIds: [principalId] });
  return move;
}
