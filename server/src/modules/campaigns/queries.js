import { and, eq, sql } from 'drizzle-orm';
import { PRINCIPAL_ROLES } from '../../constants.js';
import { queryRow } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { campaigns, memberships } from '../../db/schema/campaigns.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import { NameCursorSchema } from './schemas.js';

const IS_ACTIVE_MEMBERSHIP = eq(memberships.status, 'active');

/** Returns the condition for the rows after `cursor`, or undefined for the first page. */
export function buildCursorCondition(cursor, nameColumn, idColumn) {
  const sortKey = decodeCursor(cursor, NameCursorSchema);
  if (!sortKey) return undefined;
  const [name, id] = sortKey;
  return sql`(${nameColumn}, ${idColumn}) > (${name}, ${id})`;
}

function selectUserCampaigns({ database, user }, condition) {
  return database
    .select({
      id: campaigns.id,
      name: campaigns.name,
      timeZone: campaigns.timeZone,
      country: campaigns.country,
      callerIdE164: campaigns.callerIdE164,
      callerIdVerified: campaigns.callerIdVerified,
      donationUrl: campaigns.donationUrl,
      ownerId: campaigns.ownerId,
      role: memberships.role,
    })
    .from(memberships)
    .innerJoin(campaigns, eq(campaigns.id, memberships.campaignId))
    .where(and(eq(memberships.userId, user.id), IS_ACTIVE_MEMBERSHIP, condition));
}

export async function listCampaigns(context, { limit, cursor }) {
  const rows = await selectUserCampaigns(context, buildCursorCondition(cursor, campaigns.name, campaigns.id))
    .orderBy(campaigns.name, campaigns.id)
    .limit(limit + 1);
  return createPage(rows, limit, ({ name, id }) => [name, id]);
}

export async function getCampaign(context, campaignId) {
  const [campaign] = await selectUserCampaigns(context, eq(campaigns.id, campaignId));
  if (!campaign) throw createNotFoundError('campaign', campaignId);
  return campaign;
}

export async function listMembers({ database, campaign }, { limit, cursor }) {
  const cursorCondition = buildCursorCondition(cursor, users.displayName, users.id);
  const rows = await database
    .select({ userId: users.id, displayName: users.displayName, role: memberships.role })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.campaignId, campaign.id), IS_ACTIVE_MEMBERSHIP, cursorCondition))
    .orderBy(users.displayName, users.id)
    .limit(limit + 1);
  return createPage(rows, limit, ({ displayName, userId }) => [displayName, userId]);
}

/** Returns the campaign's row. Changes to its team hold this lock, so that it always has exactly one owner. */
export async function lockCampaign(transaction, campaignId) {
  const [campaign] = await transaction
    .select()
    .from(campaigns)
    .where(eq(campaigns.id, campaignId))
    .for('no key update');
  if (!campaign) throw createNotFoundError('campaign', campaignId);
  return campaign;
}

/** Like `lockCampaign`, but throws 403 if a transfer has committed since the request was authorized. */
export async function lockOwnedCampaign(transaction, { campaign, user }) {
  const row = await lockCampaign(transaction, campaign.id);
  if (row.ownerId !== user.id) throw new ApiError(403, 'forbidden', `user ${user.id} is no longer the owner`);
  return row;
}

/**
 * Returns `principalId` if that user can still be a principal of the campaign, otherwise the owner's id.
 * In a transaction, the lock makes a concurrent removal wait, so that its handover includes the new work.
 */
export async function getCurrentPrincipalId(executor, campaignId, principalId) {
  const { currentPrincipalId } = await queryRow(
    executor,
    `select coalesce(
       (select user_id from memberships
        where campaign_id = $1 and user_id = $2 and status = 'active' and role = any($3) for share),
       owner_id) as "currentPrincipalId"
     from campaigns where id = $1`,
    [campaignId, principalId, PRINCIPAL_ROLES],
  );
  return currentPrincipalId;
}
