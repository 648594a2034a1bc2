import { CrmError } from '../../adapters/crm/CrmError.js';
import { publishSyncChange } from '../live/events.js';
import { createDelivery } from './createDelivery.js';
import { claimJob, failJob, finishJob, LeaseLostError } from './jobStates.js';
import { sendToCampaignDeputy } from './senders/campaignDeputy.js';
import { sendToNgp7 } from './senders/ngp7.js';
import { sendToNgp8 } from './senders/ngp8.js';

/** Each resolves to the job's next state, `done` or `awaiting_export`. */
const SENDERS = { ngp8: sendToNgp8, ngp7: sendToNgp7, campaigndeputy: sendToCampaignDeputy };

function toCrmError(error, logger) {
  if (error instanceof CrmError) return error;
  logger.error({ error }, 'sync job failed');
  return new CrmError('internal_error', 'unexpected error in a sync job');
}

async function sendJob(context, claim) {
  try {
    const state = await SENDERS[claim.integration.system](context, await createDelivery(context, claim));
    await finishJob(context, claim.job, state);
  } catch (error) {
    if (error instanceof LeaseLostError) return;
    await failJob(context, claim, toCrmError(error, context.logger));
  }
}

/** Sends the next due job of `queue`, which is `{ integrationId, contactId }`. It is safe to run at any time. */
export async function runSyncQueue(context, queue) {
  const claim = await claimJob(context, queue);
  if (!claim.integration) return;
  publishSyncChange(context, claim.integration.campaignId);
  if (!claim.job) return;
  await sendJob(context, claim);
  publishSyncChange(context, claim.integration.campaignId);
}
