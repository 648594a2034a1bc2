import { and, eq } from 'drizzle-orm';
import { queryRows, runTransaction } from '../../db/database.js';
import { campaigns, memberships } from '../../db/schema/campaigns.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { discardAttempt, endAttempt } from '../attempts/liveState.js';
import { lockCampaign, lockOwnedCampaign } from '../campaigns/queries.js';
import { revokeUserBrowsers } from '../extension/pairing.js';
import { publishAccessChange, publishCampaignChange } from '../live/events.js';
import { handOverCallLists } from './handover.js';

// A `change` is `{ campaignId, userId, attempts }`. `attempts` are the unfinished attempts of the user that
// they can no longer access: all of them after a removal, and those for other principals in the role `principal`.

const ABANDONED_ATTEMPTS_QUERY = `
  select id, outcome from attempts
  where campaign_id = $1 and caller_id = $2 and (ended_at is null or (outcome is null and not is_discarded))
    and ($3::text is null or ($3 = 'principal' and principal_id is distinct from $2))`;

function matchMembership(campaignId, userId) {
  return and(
    eq(memberships.campaignId, campaignId),
    eq(memberships.userId, userId),
    eq(memberships.status, 'active'),
  );
}

/**
 * Gives `userId` the `role`, or removes them if it is null. `campaign` is `{ id, ownerId }` and must be locked.
 * Returns the change, which goes to `applyMembershipChange` after the commit.
 */
export async function writeMembership(transaction, context, campaign, { userId, role }) {
  const { id: campaignId, ownerId } = campaign;
  if (userId === ownerId) {
    throw new ApiError(
      409,
      'owner_required',
      `user ${userId} owns campaign ${campaignId}; transfer it first`,
    );
  }
  const isSelected = matchMembership(campaignId, userId);
  const { rowCount } = role
    ? await transaction.update(memberships).set({ role }).where(isSelected)
    : await transaction.delete(memberships).where(isSelected);
  if (rowCount === 0) throw createNotFoundError('member', userId);

  if (role === 'principal') await revokeUserBrowsers(transaction, { campaignId, userId });
  if (role !== 'principal') await handOverCallLists(transaction, context, { campaignId, userId, ownerId });
  const attempts = await queryRows(transaction, ABANDONED_ATTEMPTS_QUERY, [campaignId, userId, role]);
  return { campaignId, userId, attempts };
}

/** Authorizes the user's sockets again, hangs up their abandoned attempts and reopens those calls. */
export async function applyMembershipChange(context, { campaignId, userId, attempts }) {
  publishAccessChange(context, userId);
  publishCampaignChange(context, campaignId);
  for (const { id, outcome } of attempts) {
    await endAttempt(context, id, 'dropped');
    if (!outcome) await discardAttempt(context, id);
  }
}

/** Gives the member `userId` the `role`, or removes them if it is null. */
export async function changeMembership(context, userId, role) {
  const change = await runTransaction(context.database, async (transaction) => {
    const campaign = await lockOwnedCampaign(transaction, context);
    return writeMembership(transaction, context, campaign, { userId, role });
  });
  await applyMembershipChange(context, change);
}

export async function leaveCampaign(context) {
  const change = await runTransaction(context.database, async (transaction) => {
    const campaign = await lockCampaign(transaction, context.campaign.id);
    return writeMembership(transaction, context, campaign, { userId: context.user.id, role: null });
  });
  await applyMembershipChange(context, change);
}

export async function transferOwnership(context, { userId: ownerId, formerOwnerRole }) {
  const change = await runTransaction(context.database, async (transaction) => {
    const { id } = await lockOwnedCampaign(transaction, context);
    const { rowCount } = await transaction
      .update(memberships)
      .set({ role: 'owner' })
      .where(matchMembership(id, ownerId));
    if (rowCount === 0) throw createNotFoundError('member', ownerId);
    await transaction.update(campaigns).set({ ownerId }).where(eq(campaigns.id, id));
    return writeMembership(
      transaction,
      context,
      { id, ownerId },
      { userId: context.user.id, role: formerOwnerRole },
    );
  });
  publishAccessChange(context, ownerId);
  await applyMembershipChange(context, change);
}
