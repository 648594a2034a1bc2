import { and, eq } from 'drizzle-orm';
import { isUniqueViolation, runTransaction } from '../../db/database.js';
import { callerIdCodes, campaigns } from '../../db/schema/campaigns.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { requirePhone } from '../../utils/phoneNumbers.js';
import { checkCode, consumeCode, generateCode, getInitialCodeColumns } from '../auth/oneTimeCodes.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { isCodeCallAllowed } from './codeCallDestinations.js';
import { getCampaign } from './queries.js';

function publishCampaignChange({ liveEvents, campaign }) {
  liveEvents.publish({ type: 'campaign.changed', campaignId: campaign.id });
}

function requireDestination(phoneText, country) {
  const { e164 } = requirePhone(phoneText, country, 'callerIdE164');
  if (!isCodeCallAllowed(e164, country)) {
    const message = `callerIdE164 must be a non-premium number in the US, Canada or country ${country}`;
    throw createFieldError('callerIdE164', 'unsupported_number', message);
  }
  return e164;
}

/** Replaces the campaign's pending code with one for `e164`, and returns it. */
async function storeNewCode({ database, adapters, campaign }, e164) {
  const { code, codeHash } = await generateCode();
  const columns = { e164, ...getInitialCodeColumns(adapters.clock, codeHash) };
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
  return code;
}

export async function placeCodeCall(context, { callerIdE164 }) {
  const { adapters, campaign, logger, user } = context;
  if (!adapters.telephony) {
    throw new ApiError(409, 'telephony_unavailable', 'no telephony adapter is configured');
  }
  const e164 = requireDestination(callerIdE164 ?? campaign.callerIdE164, campaign.country);
  await consumeRateLimit(context, 'codeCallsPerUser', user.id);
  await consumeRateLimit(context, 'codeCallsPerNumber', e164);
  await consumeRateLimit(context, 'dailyCodeCallsPerNumber', e164);

  const code = await storeNewCode(context, e164);
  if (!campaign.callerIdVerified && e164 !== campaign.callerIdE164) publishCampaignChange(context);
  try {
    await adapters.telephony.placeCodeCall({ e164, code });
  } catch (error) {
    logger.error({ error }, 'placing a code call failed');
    throw new ApiError(502, 'code_call_failed', 'the telephony adapter could not place the code call');
  }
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
  publishCampaignChange(context);
  return getCampaign(context, campaignId);
}
