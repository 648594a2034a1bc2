import { and, eq } from 'drizzle-orm';
import { isUniqueViolation, runTransaction } from '../../db/database.js';
import { callerIdCodes, campaigns } from '../../db/schema/campaigns.js';
import { ApiError } from '../../http/errors.js';
import { checkCode, consumeCode } from '../auth/oneTimeCodes.js';
import { publishCampaignChange } from '../live/events.js';
import { prepareCodeCall, speakCode } from './codeCalls.js';
import { getCampaign } from './queries.js';

/** Replaces the campaign's pending code. */
async function storeNewCode({ database, campaign }, { e164, columns }) {
  await runTransaction(database, async (transaction) => {
    await transaction
      .insert(callerIdCodes)
      .values({ campaignId: campaign.id, ...columns })
      .onConflictDoUpdate({ target: callerIdCodes.campaignId, set: columns });
    // An unverified number is corrected at once. A verified one stays until `verifyCallerId` replaces it.
    await transaction
      .update(campaigns)
      .set({ callerIdE164: e164 })
      .where(and(eq(campaigns.id, campaign.id), eq(campaigns.callerIdVerified, false)));
  });
}

export async function placeCodeCall(context, { callerIdE164 }) {
  const { campaign } = context;
  const codeCall = await prepareCodeCall(context, {
    phoneText: callerIdE164 ?? campaign.callerIdE164,
    country: campaign.country,
    fieldName: 'callerIdE164',
  });
  await storeNewCode(context, codeCall);
  if (!campaign.callerIdVerified && codeCall.e164 !== campaign.callerIdE164) {
    publishCampaignChange(context, campaign.id);
  }
  await speakCode(context, codeCall);
}

export async function verifyCallerId(context, { code }) {
  const campaignId = context.campaign.id;
  const codeRow = await checkCode(context, callerIdCodes, eq(callerIdCodes.campaignId, campaignId), code);
  try {
    await runTransaction(context.database, async (transaction) => {
      await consumeCode(transaction, callerIdCodes, codeRow);
      await transaction
        .update(campaigns)
        .set({ callerIdE164: codeRow.e164, callerIdVerified: true })
        .where(eq(campaigns.id, campaignId));
    });
  } catch (error) {
    if (!isUniqueViolation(error, 'campaigns_verified_caller_id_index')) throw error;
    throw new ApiError(
      409,
      'caller_id_taken',
      `${codeRow.e164} is the verified caller ID of another campaign`,
    );
  }
  publishCampaignChange(context, campaignId);
  return getCampaign(context, campaignId);
}
