import { z } from '@hono/zod-openapi';
import { queryRow, queryRows } from '../../db/database.js';
import { createNotFoundError } from '../../http/errors.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import { IdSchema, TimestampInputSchema } from '../../http/schemas.js';
import { IS_CALLABLE } from '../calls/queries.js';
import { checkHasPrincipal, createCancelledError } from './validation.js';

const CursorSchema = z.tuple([TimestampInputSchema, IdSchema]);

// $1 is `principalScopeId` and $2 is the campaign id.
const IS_SESSION_VISIBLE = 'campaign_id = $2 and ($1::uuid is null or principal_id = $1)';

/** Returns a query for the API form of the `sessions` rows that `sessionQuery` selects. */
const selectSessions = (sessionQuery) => `
  select session.id, session.campaign_id as "campaignId", session.title, session.principal_id as "principalId",
    (select display_name from users where id = session.principal_id) as "principalName",
    session.start_at as "startAt", session.duration_min as "durationMin",
    session.reminder_offsets_min as "reminderOffsetsMin", session.status,
    call_totals.*, pending_totals.*, attempt_totals.*, pledge_totals.*
  from (${sessionQuery}) session,
    lateral (
      select count(*) as "callCount", count(*) filter (where attempt_count > 0) as "calledCount"
      from calls where session_id = session.id and deleted_at is null
    ) call_totals,
    lateral (
      select count(*) as "pendingCount", coalesce(sum(ask_cents), 0) as "pendingAskCents"
      from calls call where session_id = session.id and ${IS_CALLABLE}
    ) pending_totals,
    lateral (
      select count(*) as "attemptCount", coalesce(sum(duration_sec), 0) as "talkSec",
        count(*) filter (where outcome in ('pledged', 'declined', 'callback')) as "conversationCount"
      from attempts where session_id = session.id and outcome is not null
    ) attempt_totals,
    lateral (
      select count(*) as "pledgeCount", coalesce(sum(amount_cents), 0) as "pledgedCents"
      from pledges where session_id = session.id
    ) pledge_totals`;

const IS_IN_RANGE = `start_at >= coalesce($6::timestamptz, '-infinity') and start_at < coalesce($7::timestamptz, 'infinity')`;

const selectEarliestFirst = (condition) =>
  `${selectSessions(`
  select * from sessions where ${IS_SESSION_VISIBLE} and ${IS_IN_RANGE} and ${condition}
    and ($3::timestamptz is null or (start_at, id) > ($3, $4))
  order by start_at, id limit $5`)} order by session.start_at, session.id`;

const LIST_QUERIES = {
  all: selectEarliestFirst('true'),
  open: selectEarliestFirst(`status in ('scheduled', 'active')`),
  past: `${selectSessions(`
    select * from sessions where ${IS_SESSION_VISIBLE} and ${IS_IN_RANGE} and status in ('done', 'cancelled')
      and ($3::timestamptz is null or (start_at, id) < ($3, $4))
    order by start_at desc, id desc limit $5`)} order by session.start_at desc, session.id desc`,
};

const SINGLE_SESSION_QUERY = selectSessions(`select * from sessions where ${IS_SESSION_VISIBLE} and id = $3`);

export async function listSessions({ database, campaign, principalScopeId }, query) {
  const { period, startFrom, startBefore, limit, cursor } = query;
  const sortKey = decodeCursor(cursor, CursorSchema) ?? [null, null];
  const rows = await queryRows(database, LIST_QUERIES[period], [
    principalScopeId,
    campaign.id,
    ...sortKey,
    limit + 1,
    startFrom,
    startBefore,
  ]);
  return createPage(rows, limit, (session) => [session.startAt, session.id]);
}

export async function getSession({ database, campaign, principalScopeId }, sessionId) {
  const session = await queryRow(database, SINGLE_SESSION_QUERY, [principalScopeId, campaign.id, sessionId]);
  if (!session) throw createNotFoundError('session', sessionId);
  return session;
}

/**
 * Returns the stored fields of a session that calls are added to. Throws 404 if it is not visible and 409 if it
 * is cancelled. In a transaction, the lock keeps it from being cancelled or changing its principal meanwhile.
 */
export async function requireSession(executor, { campaign, principalScopeId }, sessionId) {
  const session = await queryRow(
    executor,
    `select id, campaign_id as "campaignId", principal_id as "principalId", title, status,
       start_at as "startAt", duration_min as "durationMin"
     from sessions where ${IS_SESSION_VISIBLE} and id = $3 for share`,
    [principalScopeId, campaign.id, sessionId],
  );
  if (!session) throw createNotFoundError('session', sessionId);
  if (session.status === 'cancelled') throw createCancelledError(sessionId);
  if (session.status === 'done') await checkHasPrincipal(executor, session);
  return session;
}
