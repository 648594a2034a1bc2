import { and, eq } from 'drizzle-orm';
import { CrmError } from '../../adapters/crm/CrmError.js';
import { queryRows, runTransaction } from '../../db/database.js';
import { integrations } from '../../db/schema/integrations.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { publishSyncChange } from '../live/events.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { requeueJobs } from '../sync/queue.js';
import { encryptCredentials } from './credentials.js';

// An NGP key check has two requests, and the app waits 15 seconds for the response.
const KEY_CHECK_TIMEOUT_MS = 6000;

const countJobs = (states) =>
  `(select count(*) from sync_jobs where integration_id = integration.id and state in (${states}))`;

const LIST_INTEGRATIONS = `
  select id, system, status, account_name as "accountName", connected_at as "connectedAt",
    (select max(finished_at) from sync_jobs where integration_id = integration.id and state = 'done')
      as "lastSyncedAt",
    ${countJobs(`'queued', 'sending'`)} as "pendingCount", ${countJobs(`'error'`)} as "errorCount",
    ${countJobs(`'awaiting_export'`)} as "awaitingExportCount"
  from integrations integration where campaign_id = $1 order by system`;

export async function listIntegrations({ database, adapters, campaign }) {
  return {
    isAvailable: Boolean(adapters.crm),
    items: await queryRows(database, LIST_INTEGRATIONS, [campaign.id]),
  };
}

/** Returns the account's name, or null if the CRM does not report one. */
async function checkKey({ adapters }, system, credentials) {
  try {
    return await adapters.crm
      .createClient(system, credentials, { timeoutMs: KEY_CHECK_TIMEOUT_MS })
      .checkKey();
  } catch (error) {
    if (!(error instanceof CrmError)) throw error;
    if (error.isRetryable) throw new ApiError(409, 'crm_unavailable', error.message);
    throw createFieldError(
      'apiKey',
      error.code === 'not_permitted' ? error.code : 'key_rejected',
      error.message,
    );
  }
}

/** Connects `system`, or replaces its key and requeues its failed jobs. */
export async function connectIntegration(context, { system, apiKey, applicationName }) {
  const { database, adapters, campaign, user } = context;
  if (!adapters.crm) throw new ApiError(409, 'integrations_unavailable', 'CRM_ENCRYPTION_KEY is not set');
  await consumeRateLimit(context, 'keyChecksPerUser', user.id);
  const credentials = { apiKey, applicationName };
  const identity = { campaignId: campaign.id, system };
  const values = {
    status: 'ok',
    accountName: await checkKey(context, system, credentials),
    encryptedCredentials: encryptCredentials(context, identity, credentials),
    connectedAt: adapters.clock.now(),
  };
  await runTransaction(database, async (transaction) => {
    const [{ id }] = await transaction
      .insert(integrations)
      .values({ ...identity, ...values })
      .onConflictDoUpdate({ target: [integrations.campaignId, integrations.system], set: values })
      .returning({ id: integrations.id });
    await requeueJobs(transaction, context, { integrationId: id });
  });
  publishSyncChange(context, campaign.id);
  return (await listIntegrations(context)).items.find((integration) => integration.system === system);
}

/** Deletes the key and the integration's jobs. The contacts keep their CRM ids. */
export async function disconnectIntegration(context, integrationId) {
  await context.database
    .delete(integrations)
    .where(and(eq(integrations.id, integrationId), eq(integrations.campaignId, context.campaign.id)));
  publishSyncChange(context, context.campaign.id);
}
