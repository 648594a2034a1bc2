import { addHours } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { memberships } from '../../db/schema/campaigns.js';
import { invitations } from '../../db/schema/invitations.js';
import { createFieldError, createNotFoundError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { lockOwnedCampaign } from '../campaigns/queries.js';
import { publishCampaignChange } from '../live/events.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { INVITATION_LIFETIME_DAYS } from './invitationCodes.js';
import { describeInvitation } from './queries.js';

// The owner's side of an invitation. The invitee's side is in answers.js.

async function consumeInvitationLimits(context, email) {
  await consumeRateLimit(context, 'dailyInvitationsPerUser', context.user.id);
  // The key includes the sender, so that no campaign can detect or block another's invitations.
  await consumeRateLimit(context, 'dailyInvitationsPerRecipient', `${context.user.id}:${email}`);
}

/** Returns the columns of an invitation that is sent now. They invalidate its previous code. */
function getSentColumns({ adapters, user }) {
  const expiresAt = addHours(adapters.clock.now(), INVITATION_LIFETIME_DAYS * 24);
  return { inviterId: user.id, codeHash: null, expiresAt };
}

function enqueueEmail(transaction, invitationId) {
  return enqueueJob(
    transaction,
    'sendInvitation',
    { invitationId },
    { jobKey: `sendInvitation:${invitationId}` },
  );
}

function matchInvitation({ campaign }, invitationId) {
  return and(eq(invitations.campaignId, campaign.id), eq(invitations.id, invitationId));
}

async function rejectMemberEmail(transaction, campaignId, email) {
  const [member] = await transaction
    .select({ id: users.id })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.campaignId, campaignId), eq(users.email, email)));
  if (member) throw createFieldError('email', 'already_member', 'email belongs to a member of the campaign');
}

/** Creates an invitation, or replaces the expired one for `email`. */
export async function createInvitation(context, { email, role }) {
  const campaignId = context.campaign.id;
  const now = context.adapters.clock.now();
  await consumeInvitationLimits(context, email);
  const invitation = await runTransaction(context.database, async (transaction) => {
    await lockOwnedCampaign(transaction, context);
    await rejectMemberEmail(transaction, campaignId, email);
    const columns = { role, ...getSentColumns(context) };
    const [row] = await transaction
      .insert(invitations)
      .values({ campaignId, email, ...columns })
      .onConflictDoUpdate({
        target: [invitations.campaignId, invitations.email],
        set: columns,
        setWhere: lte(invitations.expiresAt, now),
      })
      .returning();
    if (!row) throw createFieldError('email', 'already_invited', 'email has an open invitation');
    await enqueueEmail(transaction, row.id);
    return row;
  });
  publishCampaignChange(context, campaignId);
  return describeInvitation(invitation, now);
}

export async function resendInvitation(context, invitationId) {
  const isSelected = matchInvitation(context, invitationId);
  const [previousRow] = await context.database.select().from(invitations).where(isSelected);
  if (!previousRow) throw createNotFoundError('invitation', invitationId);
  await consumeInvitationLimits(context, previousRow.email);
  const invitation = await runTransaction(context.database, async (transaction) => {
    const [row] = await transaction
      .update(invitations)
      .set(getSentColumns(context))
      .where(isSelected)
      .returning();
    if (!row) throw createNotFoundError('invitation', invitationId);
    await enqueueEmail(transaction, invitationId);
    return row;
  });
  publishCampaignChange(context, context.campaign.id);
  return describeInvitation(invitation, context.adapters.clock.now());
}

export async function revokeInvitation(context, invitationId) {
  const { rowCount } = await context.database
    .delete(invitations)
    .where(matchInvitation(context, invitationId));
  if (rowCount === 0) throw createNotFoundError('invitation', invitationId);
  publishCampaignChange(context, context.campaign.id);
}
