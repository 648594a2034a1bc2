import { z } from '@hono/zod-openapi';
import { queryRow, queryRows } from '../../db/database.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import { IdSchema, TimestampInputSchema } from '../../http/schemas.js';
import { IS_ATTEMPT_VISIBLE } from '../contacts/queries.js';

const CursorSchema = z.tuple([TimestampInputSchema, IdSchema]);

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
  attempt.notes, attempt.revision`;

export function findAttempt(executor, attemptId) {
  return queryRow(executor, `select ${ATTEMPT_COLUMNS} from attempts attempt where id = $1`, [attemptId]);
}

export async function listContactAttempts({ database, principalScopeId }, contactId, { limit, cursor }) {
  const rows = await queryRows(
    database,
    `select ${ATTEMPT_COLUMNS} from attempts attempt
     where contact_id = $2 and outcome is not null and ${IS_ATTEMPT_VISIBLE}
       and ($3::timestamptz is null or (started_at, id) < ($3, $4))
     order by started_at desc, id desc limit $5`,
    [principalScopeId, contactId, ...(decodeCursor(cursor, CursorSchema) ?? [null, null]), limit + 1],
  );
  return createPage(rows, limit, (attempt) => [attempt.startedAt, attempt.id]);
}
