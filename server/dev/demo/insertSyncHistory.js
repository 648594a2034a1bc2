import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { attempts } from '../../src/db/schema/attempts.js';
import { integrations, syncJobs } from '../../src/db/schema/integrations.js';
import { encryptCredentials } from '../../src/modules/integrations/credentials.js';
import { createResultJobs } from '../../src/modules/sync/createJobs.js';
import { createTestKey } from '../crm/createFakeCrm.js';

export const DEMO_CRM_ACCOUNT_ID = 'demo';
const JOB_COUNT = 7;
const FAILURES = [
  { lastError: 'unavailable', tries: 4 },
  { lastError: 'rejected', errorDetail: 'A valid phone number is required' },
];

/**
 * Connects `campaign` to the NGP 8 fake's account `accountId`, with jobs for its latest results. Two have failed.
 * The demo account's other jobs are really sent, so that /dev shows their records. Returns the key.
 */
export async function insertSyncHistory(transaction, { campaign, clock, crm, accountId }) {
  const context = { adapters: { clock, crm } };
  const identity = { campaignId: campaign.id, system: 'ngp8' };
  const credentials = { applicationName: 'alvarez.pledgeline', apiKey: createTestKey(accountId) };
  await transaction.insert(integrations).values({
    ...identity,
    accountName: campaign.name,
    encryptedCredentials: encryptCredentials(context, identity, credentials),
    connectedAt: clock.now(),
  });

  const latestAttempts = await transaction
    .select()
    .from(attempts)
    .where(and(eq(attempts.campaignId, campaign.id), inArray(attempts.outcome, ['pledged', 'declined'])))
    .orderBy(desc(attempts.startedAt))
    .limit(JOB_COUNT);
  for (const { id } of latestAttempts.toReversed()) await createResultJobs(transaction, context, id);

  const updateJobs = (values, condition) =>
    transaction
      .update(syncJobs)
      .set({ nextRunAt: null, ...values })
      .where(condition);
  if (accountId !== DEMO_CRM_ACCOUNT_ID) {
    const finishedAt = sql`(result->>'startedAt')::timestamptz`;
    await updateJobs({ state: 'done', finishedAt }, eq(syncJobs.campaignId, campaign.id));
  }
  for (const [index, failure] of FAILURES.entries()) {
    await updateJobs(
      { state: 'error', finishedAt: null, ...failure },
      eq(syncJobs.attemptId, latestAttempts[index].id),
    );
  }
  return credentials.apiKey;
}
