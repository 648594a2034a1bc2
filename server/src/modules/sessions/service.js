import { and, asc, eq, gt, ne } from 'drizzle-orm';
import { queryRows, runTransaction } from '../../db/database.js';
import { sessions } from '../../db/schema/sessions.js';
import { ApiError } from '../../http/errors.js';
import { addLocalDays } from '../../utils/timeZones.js';
import { assignCalls } from '../calls/assignment.js';
import { attachDueCallbacks, detachCallbacks } from '../calls/callbacks.js';
import { IS_CALLABLE } from '../calls/queries.js';
import { getCurrentPrincipalId } from '../campaigns/queries.js';
import { publishSessionChange } from '../live/events.js';
import { insertSession, publishChanges } from './planning.js';
import { getSession, requireSession } from './queries.js';
import { checkHasPrincipal, createCancelledError } from './validation.js';

/** Sets the status of a session that is not cancelled, and returns its row. */
async function setSessionStatus(transaction, sessionId, status) {
  const [session] = await transaction
    .update(sessions)
    .set({ status })
    .where(and(eq(sessions.id, sessionId), ne(sessions.status, 'cancelled')))
    .returning();
  if (!session) throw createCancelledError(sessionId);
  return session;
}

export async function startSession(context, sessionId) {
  const { session, callbackCount } = await runTransaction(context.database, async (transaction) => {
    const row = await setSessionStatus(transaction, sessionId, 'active');
    await checkHasPrincipal(transaction, row);
    return {
      session: row,
      callbackCount: await attachDueCallbacks(transaction, row, context.adapters.clock.now()),
    };
  });
  if (callbackCount > 0) publishChanges(context, session);
  else publishSessionChange(context, session);
  return getSession(context, sessionId);
}

export async function finishSession(context, sessionId) {
  const session = await runTransaction(context.database, async (transaction) => {
    const row = await setSessionStatus(transaction, sessionId, 'done');
    await detachCallbacks(transaction, sessionId);
    return row;
  });
  publishChanges(context, session);
  return getSession(context, sessionId);
}

/** Returns the principal's next scheduled session. If there is none, creates one for this time tomorrow. */
async function findOrCreateNextSession(transaction, { campaign, adapters }, session) {
  const now = adapters.clock.now();
  const principalId = await getCurrentPrincipalId(transaction, campaign.id, session.principalId);
  const [nextSession] = await transaction
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.campaignId, campaign.id),
        eq(sessions.principalId, principalId),
        eq(sessions.status, 'scheduled'),
        gt(sessions.startAt, now),
      ),
    )
    .orderBy(asc(sessions.startAt))
    .limit(1);
  if (nextSession) return nextSession;

  const { campaignId, title, durationMin, reminderOffsetsMin } = session;
  const startAt = addLocalDays(now, 1, campaign.timeZone);
  startAt.setUTCMinutes(0, 0, 0);
  const values = { campaignId, principalId, title, durationMin, reminderOffsetsMin, startAt };
  return insertSession(transaction, values, now);
}

/** Finishes a session and moves its pending and skipped calls, as pending, to the principal's next one. */
export async function carrySessionForward(context, sessionId) {
  const nextSession = await runTransaction(context.database, async (transaction) => {
    const session = await setSessionStatus(transaction, sessionId, 'done');
    await queryRows(
      transaction,
      `update calls set status = 'pending' where session_id = $1 and status = 'skipped'`,
      [sessionId],
    );
    const remainingCalls = await queryRows(
      transaction,
      `select id from calls call where session_id = $1 and ${IS_CALLABLE} order by position, id`,
      [sessionId],
    );
    if (remainingCalls.length === 0) {
      throw new ApiError(409, 'no_remaining_calls', `session ${sessionId} has no pending or skipped call`);
    }
    const { id } = await findOrCreateNextSession(transaction, context, session);
    const targetSession = await requireSession(transaction, context, id);
    const callIds = remainingCalls.map((call) => call.id);
    await assignCalls(transaction, context, callIds, targetSession);
    return targetSession;
  });
  publishChanges(context, nextSession);
  return getSession(context, nextSession.id);
}
