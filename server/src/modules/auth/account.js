import { and, eq } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { emailCodes, users } from '../../db/schema/accounts.js';
import { memberships } from '../../db/schema/campaigns.js';
import { createFieldError } from '../../http/errors.js';
import { lockCampaign } from '../campaigns/queries.js';
import { publishAccessChange, publishCampaignChange } from '../live/events.js';
import { consumeRateLimit, resetRateLimit } from '../rateLimits/service.js';
import { applyMembershipChange, writeMembership } from '../team/members.js';
import { revokeOtherAuthTokens } from './authTokens.js';
import { hashPassword, verifyPassword } from './passwords.js';

async function listCampaignIds(executor, userId) {
  const rows = await executor
    .select({ campaignId: memberships.campaignId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')))
    .orderBy(memberships.campaignId);
  return rows.map(({ campaignId }) => campaignId);
}

function createWrongPasswordError() {
  return createFieldError('currentPassword', 'wrong_password', 'currentPassword is incorrect');
}

/** Returns the user's password hash if `currentPassword` matches it. Otherwise throws a 422 error. */
async function checkCurrentPassword(context, currentPassword) {
  const userId = context.user.id;
  await consumeRateLimit(context, 'passwordFailuresPerUser', userId);
  const [user] = await context.database.select().from(users).where(eq(users.id, userId));
  if (!(await verifyPassword(user?.passwordHash, currentPassword))) throw createWrongPasswordError();
  await resetRateLimit(context, 'passwordFailuresPerUser', userId);
  return user.passwordHash;
}

/** Locks the user's row. Throws a 422 error if a concurrent request replaced the checked `passwordHash`. */
async function lockUser(transaction, userId, passwordHash) {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.passwordHash, passwordHash)))
    .for('update');
  if (!user) throw createWrongPasswordError();
}

export async function updateProfile(context, { displayName }) {
  const { database, user } = context;
  await database.update(users).set({ displayName }).where(eq(users.id, user.id));
  for (const campaignId of await listCampaignIds(database, user.id))
    publishCampaignChange(context, campaignId);
  return { ...user, displayName };
}

export async function changePassword(context, { currentPassword, newPassword }) {
  const { database, tokenHash, user } = context;
  const currentHash = await checkCurrentPassword(context, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(database, async (transaction) => {
    await lockUser(transaction, user.id, currentHash);
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    await revokeOtherAuthTokens(transaction, user.id, tokenHash);
  });
  publishAccessChange(context, user.id);
}

/** The user's attempts, pledges and payments stay with their campaigns, without a reference to the user. */
export async function deleteAccount(context, { currentPassword }) {
  const { database, user } = context;
  const passwordHash = await checkCurrentPassword(context, currentPassword);
  const changes = await runTransaction(database, async (transaction) => {
    await lockUser(transaction, user.id, passwordHash);
    const removals = [];
    for (const campaignId of await listCampaignIds(transaction, user.id)) {
      const campaign = await lockCampaign(transaction, campaignId);
      removals.push(await writeMembership(transaction, context, campaign, { userId: user.id, role: null }));
    }
    await transaction.delete(emailCodes).where(eq(emailCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, user.id));
    return removals;
  });
  for (const change of changes) await applyMembershipChange(context, change);
}
