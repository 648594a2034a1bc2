import { randomUUID } from 'node:crypto';
import { and, asc, desc, eq, gt, inArray, ne } from 'drizzle-orm';
import { PRINCIPAL_ROLES } from '../../constants.js';
import { queryRows, runTransaction } from '../../db/database.js';
import { memberships } from '../../db/schema/campaigns.js';
import { sessions } from '../../db/schema/sessions.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { addLocalDays } from '../../utils/timeZones.js';
import { assignCalls } from '../calls/assignment.js';
import { attachDueCallbacks, detachCallbacks } from '../calls/callbacks.js';
import { IS_CALLABLE } from '../calls/queries.js';
import { publishListChange, publishSessionChange } from '../live/events.js';
import { getSession, requireSession } from './queries.js';

/** Allows for the time between opening the form and submitting it. */
const START_TOLERANCE_MS = 5 * 60_000;

async function resolvePrincipalId({ database, campaign, user, role }, requestedId) {
  const principalId = requestedId ?? (role === 'staff' ? undefined : user.id);
  const [membership] = await database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.campaignId, campaign.id),
        eq(memberships.status, 'active'),
        inArray(memberships.role, PRINCIPAL_ROLES),
        principalId && eq(memberships.userId, principalId),
      ),
    )
    // The enum lists `owner` before `principal`.
    .orderBy(desc(memberships.role), asc(memberships.createdAt))
    .limit(1);
  if (!membership || (role === 'principal' && principalId !== user.id)) {
    throw createFieldError(
      'principalId',
      'invalid',
      `principalId ${principalId} is not an available principal`,
    );
  }
  return membership.userId;
}

function publishChanges(context, session, principalIds = []) {
  publishSessionChange(context, session);
  publishListChange(context, session.campaignId, [session.principalId, ...principalIds]);
}

export async function createSession(
  context,
  { id = randomUUID(), title, startAt, durationMin, callIds, ...input },
) {
  const now = context.adapters.clock.now();
  if (startAt && new Date(startAt) < now - START_TOLERANCE_MS) {
    throw createFieldError('startAt', 'in_past', `startAt ${startAt} is in the past`);
  }
  const session = {
    id,
    title,
    durationMin,
    campaignId: context.campaign.id,
    principalId: await resolvePrincipalId(context, input.principalId),
    startAt: startAt ? new Date(startAt) : now,
    status: startAt ? 'scheduled' : 'active',
  };
  const principalIds = await runTransaction(context.database, async (transaction) => {
    const { rowCount } = await transaction.insert(sessions).values(session).onConflictDoNothing();
    if (rowCount === 0) return [];
    const assignedPrincipalIds = await assignCalls(transaction, context, callIds, session);
    if (session.status === 'active') await attachDueCallbacks(transaction, session, now);
    return assignedPrincipalIds;
  });
  publishChanges(context, session, principalIds);
  return getSession(context, id);
}

/** Sets the status of a session that is not cancelled, and returns its row. */
async function setSessionStatus(transaction, sessionId, status) {
  const [session] = await transaction
    .update(sessions)
    .set({ status })
    .where(and(eq(sessions.id, sessionId), ne(sessions.status, 'cancelled')))
    .returning();
  if (!session) throw new ApiError(409, 'session_cancelled', `session ${sessionId} is cancelled`);
  return session;
}

export async function startSession(context, sessionId) {
  const { session, callbackCount } = await runTransaction(context.database, async (transaction) => {
    const row = await setSessionStatus(transaction, sessionId, 'active');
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
  const [nextSession] = await transaction
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.campaignId, campaign.id),
        eq(sessions.principalId, session.principalId),
        eq(sessions.status, 'scheduled'),
        gt(sessions.startAt, now),
      ),
    )
    .orderBy(asc(sessions.startAt))
    .limit(1);
  if (nextSession) return nextSession;

  const { campaignId, principalId, title, durationMin, reminderOffsetsMin } = session;
  const startAt = addLocalDays(now, 1, campaign.timeZone);
  startAt.setUTCMinutes(0, 0, 0);
  const [createdSession] = await transaction
    .insert(sessions)
    .values({ campaignId, principalId, title, durationMin, reminderOffsetsMin, startAt })
    .returning();
  return createdSession;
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
