import { and, asc, desc, eq, inArray } from 'drizzle-orm';
import { PRINCIPAL_ROLES } from '../../constants.js';
import { memberships } from '../../db/schema/campaigns.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { getCurrentPrincipalId } from '../campaigns/queries.js';

/** Allows for the time between opening the form and submitting it. */
const START_TOLERANCE_MS = 5 * 60_000;

export function checkStartAt(startAt, now) {
  if (startAt >= now - START_TOLERANCE_MS) return;
  throw createFieldError('startAt', 'in_past', `startAt ${startAt.toISOString()} is in the past`);
}

/** Returns `requestedId`, or the default principal if it is undefined. Throws 422 if the user cannot choose it. */
export async function resolvePrincipalId(executor, { campaign, user, role }, requestedId) {
  const principalId = requestedId ?? (role === 'staff' ? undefined : user.id);
  const [membership] = await executor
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
    .limit(1)
    // A concurrent removal waits, so that its handover includes the session.
    .for('share');
  if (!membership || (role === 'principal' && principalId !== user.id)) {
    throw createFieldError(
      'principalId',
      'invalid',
      `principalId ${principalId} is not an available principal`,
    );
  }
  return membership.userId;
}

export function createCancelledError(sessionId) {
  return new ApiError(409, 'session_cancelled', `session ${sessionId} is cancelled`);
}

/** Throws 409 for a completed session that still names a former principal, who would never make its calls. */
export async function checkHasPrincipal(executor, { id, campaignId, principalId }) {
  if ((await getCurrentPrincipalId(executor, campaignId, principalId)) === principalId) return;
  throw new ApiError(409, 'session_finished', `session ${id} is done and belongs to a former principal`);
}
