import { STAFF_ROLES } from '../../constants.js';
import { queryRows } from '../../db/database.js';
import { endAttempt } from '../attempts/liveState.js';
import { hangUpOrphanedCalls } from '../attempts/recovery.js';
import { closeIdleLine } from '../lines/line.js';
import { disconnectListener } from './service.js';

const UNAUTHORIZED_LISTENERS = `
  select listener.attempt_id as "attemptId", listener.user_id as "userId"
  from attempts attempt join attempt_listeners listener on listener.attempt_id = attempt.id
  where attempt.ended_at is null and listener.left_at is null and not exists(
    select from memberships membership join auth_tokens token using (user_id)
    where membership.campaign_id = attempt.campaign_id and user_id = listener.user_id
      and membership.status = 'active' and membership.role = any($1) and token.token_hash = listener.token_hash)`;

const UNAUTHORIZED_ATTEMPTS = `
  select id from attempts attempt
  where ended_at is null and not exists(
    select from memberships
    where campaign_id = attempt.campaign_id and user_id = attempt.caller_id and status = 'active')`;

/**
 * Disconnects each listener who lost their role or auth token, ends the calls of former members, and closes
 * the idle line of `userId`, if given. Idempotent, because every server process runs it.
 */
export async function revokeCallAccess(context, userId) {
  for (const listener of await queryRows(context.database, UNAUTHORIZED_LISTENERS, [STAFF_ROLES])) {
    await disconnectListener(context, listener.attemptId, listener.userId);
  }
  for (const { id } of await queryRows(context.database, UNAUTHORIZED_ATTEMPTS)) {
    await endAttempt(context, id, 'dropped');
  }
  if (context.adapters.telephony) await hangUpOrphanedCalls(context);
  if (userId) await closeIdleLine(context, { userId });
}
