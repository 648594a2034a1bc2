import { and, eq, gt } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { memberships } from '../../db/schema/campaigns.js';
import { invitations } from '../../db/schema/invitations.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { getCampaign } from '../campaigns/queries.js';
import { publishCampaignChange } from '../live/events.js';
import { consumeRateLimit, refundRateLimit } from '../rateLimits/service.js';
import { hashInvitationCode } from './invitationCodes.js';

// The invitee's side of an invitation.

function createUnavailableError() {
  return new ApiError(
    404,
    'invitation_unavailable',
    'the invitation is unknown, expired, revoked or answered',
  );
}

function matchReceivedInvitation({ user }, invitationId) {
  return and(eq(invitations.id, invitationId), eq(invitations.email, user.email));
}

/** Replaces the open invitation that `condition` selects with a membership. Returns the campaign. */
async function joinCampaign(context, condition) {
  const { adapters, user } = context;
  const { campaignId } = await runTransaction(context.database, async (transaction) => {
    const [invitation] = await transaction
      .delete(invitations)
      .where(and(condition, gt(invitations.expiresAt, adapters.clock.now())))
      .returning();
    if (!invitation) throw createUnavailableError();

    const { rowCount } = await transaction
      .insert(memberships)
      .values({ campaignId: invitation.campaignId, userId: user.id, role: invitation.role })
      .onConflictDoNothing();
    if (rowCount === 0) throw new ApiError(409, 'already_joined', `user ${user.id} is already a member`);

    // After joining with another address's code, the user's own invitation would outlast a removal.
    await transaction
      .delete(invitations)
      .where(and(eq(invitations.campaignId, invitation.campaignId), eq(invitations.email, user.email)));
    return invitation;
  });
  publishCampaignChange(context, campaignId);
  return getCampaign(context, campaignId);
}

export function acceptInvitation(context, invitationId) {
  return joinCampaign(context, matchReceivedInvitation(context, invitationId));
}

export async function declineInvitation(context, invitationId) {
  const [invitation] = await context.database
    .delete(invitations)
    .where(matchReceivedInvitation(context, invitationId))
    .returning();
  if (!invitation) throw createUnavailableError();
  publishCampaignChange(context, invitation.campaignId);
}

/** The code proves access to the invited mailbox, so the user's own email can be any. */
export async function redeemInvitationCode(context, { code }) {
  // Counted before the lookup and reverted on a match, so concurrent guesses cannot exceed the limits.
  await consumeRateLimit(context, 'invitationGuessesPerUser', context.user.id);
  await consumeRateLimit(context, 'invitationGuessesPerAddress', context.clientAddress);
  const hasCode = eq(invitations.codeHash, hashInvitationCode(code));
  const [invitation] = await context.database.select().from(invitations).where(hasCode);
  if (!invitation) throw createFieldError('code', 'wrong_code', 'code does not match an invitation');
  await refundRateLimit(context, 'invitationGuessesPerUser', context.user.id);
  await refundRateLimit(context, 'invitationGuessesPerAddress', context.clientAddress);

  if (invitation.expiresAt <= context.adapters.clock.now()) {
    throw createFieldError('code', 'expired_code', 'code belongs to an expired invitation');
  }
  return joinCampaign(context, hasCode);
}
