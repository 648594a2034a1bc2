import { z } from '@hono/zod-openapi';
import { queryRow, queryRows } from '../../db/database.js';
import { ApiError } from '../../http/errors.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import { IdSchema, TimestampInputSchema } from '../../http/schemas.js';
import { IS_ATTEMPT_VISIBLE } from '../contacts/queries.js';

const CursorSchema = z.tuple([TimestampInputSchema, IdSchema]);

/** The current listeners, aliased `listener`, of an `attempts` row aliased `attempt`. */
export const CURRENT_LISTENERS = `
  attempt_listeners listener
  where listener.attempt_id = attempt.id and listener.left_at is null and attempt.ended_at is null`;

const LISTENER_COLUMNS = `
  array(select user_id from attempt_listeners where attempt_id = attempt.id order by joined_at) as "listenerIds",
  (select coalesce(json_agg(json_build_object(
     'userId', user_id,
     'displayName', (select display_name from users where id = user_id),
     'disclosedAt', disclosed_at,
     'isDisclosureRequired', disclosed_at is null and attempt.channel <> 'device'
   ) order by joined_at), '[]') from ${CURRENT_LISTENERS}) as listeners`;

const VOICEMAIL_COLUMNS = `
  attempt.voicemail_id as "voicemailId",
  case when attempt.voicemail_state is not null then json_build_object(
    'state', attempt.voicemail_state, 'reason', attempt.voicemail_reason, 'isDetached', attempt.is_detached,
    'playbackStartedAt', attempt.voicemail_started_at, 'log', attempt.voicemail_log
  ) end as "voicemailDrop"`;

/** The API form of an `attempts` row aliased `attempt`. */
export const ATTEMPT_COLUMNS = `
  attempt.id, attempt.campaign_id as "campaignId", attempt.call_id as "callId", attempt.contact_id as "contactId",
  attempt.session_id as "sessionId", attempt.principal_id as "principalId", attempt.caller_id as "callerId",
  (select display_name from users where id = attempt.caller_id) as "callerName",
  attempt.channel, attempt.e164, attempt.state, attempt.end_reason as "endReason",
  attempt.is_machine_detected as "isMachineDetected", attempt.started_at as "startedAt",
  attempt.connected_at as "connectedAt", attempt.ended_at as "endedAt", attempt.duration_sec as "durationSec",
  attempt.outcome, attempt.pledge_id as "pledgeId", attempt.pledge_cents as "pledgeCents",
  attempt.pledge_date as "pledgeDate", attempt.is_paid as "isPaid", attempt.callback_at as "callbackAt",
  attempt.notes, attempt.notes_version as "notesVersion", attempt.revision, attempt.id as "conferenceId",
  attempt.is_caller_muted as "isCallerMuted", ${LISTENER_COLUMNS}, ${VOICEMAIL_COLUMNS}`;

export function findAttempt(executor, attemptId) {
  return queryRow(executor, `select ${ATTEMPT_COLUMNS} from attempts attempt where id = $1`, [attemptId]);
}

/** Returns the attempt. Throws 403 unless the user is its caller. */
export async function requireOwnAttempt({ database, user }, attemptId) {
  const attempt = await findAttempt(database, attemptId);
  if (attempt.callerId !== user.id) {
    throw new ApiError(403, 'forbidden', `the user is not the caller of attempt ${attemptId}`);
  }
  return attempt;
}

export async function listContactAttempts({ database, principalScopeId }, contactId, query) {
  const { limit, cursor, includeUnsaved } = query;
  const rows = await queryRows(
    database,
    `select ${ATTEMPT_COLUMNS} from attempts attempt
     where contact_id = $2 and ${IS_ATTEMPT_VISIBLE}
       and (outcome is not null or ($6 and ended_at is not null and notes <> ''))
       and ($3::timestamptz is null or (started_at, id) < ($3, $4))
     order by started_at desc, id desc limit $5`,
    [
      principalScopeId,
      contactId,
      ...(decodeCursor(cursor, CursorSchema) ?? [null, null]),
      limit + 1,
      includeUnsaved,
    ],
  );
  return createPage(rows, limit, (attempt) => [attempt.startedAt, attempt.id]);
}
