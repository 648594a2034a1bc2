import { and, eq, isNull } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { attempts } from '../../db/schema/attempts.js';
import { campaigns, memberships } from '../../db/schema/campaigns.js';
import { createFieldError } from '../../http/errors.js';
import { requirePhone } from '../../utils/phoneNumbers.js';
import { endAttempt } from '../attempts/liveState.js';
import { publishAccessChange, publishCampaignChange } from '../live/events.js';
import { getCampaign, lockOwnedCampaign } from './queries.js';

export async function createCampaign(context, { name, timeZone, country, callerIdE164 }) {
  const { e164 } = requirePhone(callerIdE164, country, 'callerIdE164');
  const ownerId = context.user.id;
  const campaignId = await runTransaction(context.database, async (transaction) => {
    const [{ id }] = await transaction
      .insert(campaigns)
      .values({ name, timeZone, country, callerIdE164: e164, ownerId })
      .returning({ id: campaigns.id });
    await transaction.insert(memberships).values({ campaignId: id, userId: ownerId, role: 'owner' });
    return id;
  });
  return getCampaign(context, campaignId);
}

export async function updateCampaign(context, patch) {
  const campaignId = context.campaign.id;
  if (Object.keys(patch).length > 0) {
    await context.database.update(campaigns).set(patch).where(eq(campaigns.id, campaignId));
    publishCampaignChange(context, campaignId);
  }
  return getCampaign(context, campaignId);
}

/** Phone keyboards change case and quotation marks, so a typed name is compared without them. */
function normalizeName(name) {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['"‘’“”]/g, '')
    .replace(/\s+/g, ' ');
}

async function endLiveAttempts(context) {
  const liveAttempts = await context.database
    .select({ id: attempts.id })
    .from(attempts)
    .where(and(eq(attempts.campaignId, context.campaign.id), isNull(attempts.endedAt)));
  for (const { id } of liveAttempts) await endAttempt(context, id);
}

/** Deletes the campaign and, by cascade, all its records. `name` is the owner's confirmation. */
export async function deleteCampaign(context, { name }) {
  const { campaign } = context;
  if (normalizeName(name) !== normalizeName(campaign.name)) {
    throw createFieldError('name', 'name_mismatch', "name must equal the campaign's name");
  }
  await endLiveAttempts(context);
  const members = await runTransaction(context.database, async (transaction) => {
    await lockOwnedCampaign(transaction, context);
    const rows = await transaction
      .delete(memberships)
      .where(eq(memberships.campaignId, campaign.id))
      .returning();
    await transaction.delete(campaigns).where(eq(campaigns.id, campaign.id));
    return rows;
  });
  for (const { userId } of members) publishAccessChange(context, userId);
}
