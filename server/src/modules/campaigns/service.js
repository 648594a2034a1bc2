import { runTransaction } from '../../db/database.js';
import { campaigns, memberships } from '../../db/schema/campaigns.js';
import { requirePhone } from '../../utils/phoneNumbers.js';
import { getCampaign } from './queries.js';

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
