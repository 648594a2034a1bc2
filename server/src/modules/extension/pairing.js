import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns';
import { and, desc, eq, gt } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { campaigns } from '../../db/schema/campaigns.js';
import { pairedBrowsers, pairingCodes } from '../../db/schema/extension.js';
import { createFieldError } from '../../http/errors.js';
import { generateToken, hashText } from '../../utils/tokens.js';
import { publishCampaignChange } from '../live/events.js';
import { consumeRateLimit, refundRateLimit } from '../rateLimits/service.js';
import { generateInvitationCode, hashInvitationCode } from '../team/invitationCodes.js';

export const PAIRING_CODE_LIFETIME_SEC = 10 * 60;

/** A pairing code has the format of an invitation code, and is likewise looked up by its hash. */
export async function createPairingCode(context) {
  const { database, adapters, campaign, user } = context;
  await consumeRateLimit(context, 'pairingCodesPerUser', user.id);
  const code = generateInvitationCode();
  const columns = {
    id: randomUUID(),
    codeHash: hashInvitationCode(code),
    expiresAt: addSeconds(adapters.clock.now(), PAIRING_CODE_LIFETIME_SEC),
  };
  await database
    .insert(pairingCodes)
    .values({ ...columns, campaignId: campaign.id, userId: user.id })
    .onConflictDoUpdate({ target: [pairingCodes.campaignId, pairingCodes.userId], set: columns });
  return { code, expiresInSec: PAIRING_CODE_LIFETIME_SEC, browserId: columns.id };
}

export async function pairBrowser(context, { code, name }) {
  await consumeRateLimit(context, 'pairingFailuresPerAddress', context.clientAddress);
  const now = context.adapters.clock.now();
  const token = generateToken();

  const campaign = await runTransaction(context.database, async (transaction) => {
    const [pairingCode] = await transaction
      .delete(pairingCodes)
      .where(and(eq(pairingCodes.codeHash, hashInvitationCode(code)), gt(pairingCodes.expiresAt, now)))
      .returning();
    if (!pairingCode) throw createFieldError('code', 'invalid_code', 'code is unknown, used or expired');
    const { id, campaignId, userId } = pairingCode;
    await transaction
      .insert(pairedBrowsers)
      .values({ id, campaignId, userId, name, tokenHash: hashText(token), pairedAt: now });
    const [row] = await transaction.select().from(campaigns).where(eq(campaigns.id, campaignId));
    return row;
  });

  await refundRateLimit(context, 'pairingFailuresPerAddress', context.clientAddress);
  publishCampaignChange(context, campaign.id);
  return { token, campaignName: campaign.name };
}

export async function listPairedBrowsers({ database, campaign }) {
  const { id, name, pairedAt, lastAddedAt } = pairedBrowsers;
  const items = await database
    .select({ id, name, userName: users.displayName, pairedAt, lastAddedAt })
    .from(pairedBrowsers)
    .innerJoin(users, eq(users.id, pairedBrowsers.userId))
    .where(eq(pairedBrowsers.campaignId, campaign.id))
    .orderBy(desc(pairedAt), id);
  return { items };
}

/** Has no effect if `browserId` is already revoked or belongs to another campaign. */
export async function revokeBrowser(context, browserId) {
  await context.database
    .delete(pairedBrowsers)
    .where(and(eq(pairedBrowsers.id, browserId), eq(pairedBrowsers.campaignId, context.campaign.id)));
  publishCampaignChange(context, context.campaign.id);
}

/** Deletes the pairing codes and extension tokens of `userId` in `campaignId` or, without it, in every campaign. */
export async function revokeUserBrowsers(transaction, { userId, campaignId }) {
  for (const table of [pairingCodes, pairedBrowsers]) {
    await transaction
      .delete(table)
      .where(and(eq(table.userId, userId), campaignId && eq(table.campaignId, campaignId)));
  }
}
