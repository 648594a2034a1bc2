import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, inArray } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { integrations, syncJobs } from '../../db/schema/integrations.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { RETRY_DELAYS_MIN, SYNC_TASK_PRIORITY } from './constants.js';

/** Much longer than the requests between two renewals. After this, a `sending` job counts as abandoned. */
export const LEASE_DURATION_MIN = 3;

/** Another worker has taken over the job, or it was deleted. */
export class LeaseLostError extends Error {}

const isLeased = (job) => and(eq(syncJobs.id, job.id), eq(syncJobs.leaseId, job.leaseId));

function scheduleQueue(transaction, { id, integrationId, contactId, nextRunAt }, now) {
  const options = { delayMs: nextRunAt - now, jobKey: `runSyncQueue:${id}`, priority: SYNC_TASK_PRIORITY };
  return enqueueJob(transaction, 'runSyncQueue', { integrationId, contactId }, options);
}

function failQueuedJobs(transaction, integrationId) {
  return transaction
    .update(syncJobs)
    .set({ state: 'error', lastError: 'key_rejected', errorDetail: null, nextRunAt: null })
    .where(and(eq(syncJobs.integrationId, integrationId), eq(syncJobs.state, 'queued')));
}

/** Holds off a change of the integration's key or status until `transaction` ends. */
async function lockIntegration(transaction, integrationId, strength) {
  const [integration] = await transaction
    .select()
    .from(integrations)
    .where(eq(integrations.id, integrationId))
    .for(strength);
  return integration;
}

/** A contact's jobs run one at a time, in order, except that an opt-out does not wait for an earlier job. */
function selectNextJob(unfinishedJobs) {
  return (
    unfinishedJobs.find(({ state }) => state === 'sending') ??
    unfinishedJobs.find(({ kind, state }) => kind === 'do_not_call' && state === 'queued') ??
    unfinishedJobs[0]
  );
}

/** Leases the next job of the contact if it is due. A failed job holds back the later results. */
async function leaseNextJob(transaction, { integrationId, contactId }, now) {
  const unfinishedJobs = await transaction
    .select()
    .from(syncJobs)
    .where(
      and(
        eq(syncJobs.contactId, contactId),
        eq(syncJobs.integrationId, integrationId),
        inArray(syncJobs.state, ['queued', 'sending', 'error']),
      ),
    )
    .orderBy(syncJobs.position)
    .for('no key update');
  const job = selectNextJob(unfinishedJobs);
  if (!job || job.state === 'error') return undefined;
  if (job.nextRunAt > now) {
    await scheduleQueue(transaction, job, now);
    return undefined;
  }
  const lease = { state: 'sending', leaseId: randomUUID(), nextRunAt: addMinutes(now, LEASE_DURATION_MIN) };
  await transaction.update(syncJobs).set(lease).where(eq(syncJobs.id, job.id));
  // If this process is killed, its graphile-worker job stays locked for hours. This one resumes the work.
  await scheduleQueue(transaction, { ...job, ...lease }, now);
  return { ...job, ...lease };
}

/** Returns `{ integration?, job? }`. `job` is present if the caller must now send it. */
export function claimJob({ database, adapters }, queue) {
  return runTransaction(database, async (transaction) => {
    const integration = await lockIntegration(transaction, queue.integrationId, 'share');
    if (!integration) return {};
    if (integration.status === 'invalid') await failQueuedJobs(transaction, integration.id);
    return { integration, job: await leaseNextJob(transaction, queue, adapters.clock.now()) };
  });
}

/** Stores `job.steps` and extends the lease. Throws `LeaseLostError` if the caller no longer holds it. */
export async function renewLease({ database, adapters }, job) {
  const nextRunAt = addMinutes(adapters.clock.now(), LEASE_DURATION_MIN);
  const { rowCount } = await database
    .update(syncJobs)
    .set({ steps: job.steps, nextRunAt })
    .where(isLeased(job));
  if (rowCount === 0) throw new LeaseLostError(`lease of sync job ${job.id} was lost`);
}

/** Ends the lease with `values`, and runs the queue again for its next job or its retry time. */
async function releaseJob(transaction, job, values) {
  await transaction
    .update(syncJobs)
    .set({ leaseId: null, nextRunAt: null, ...values })
    .where(isLeased(job));
  const queue = { integrationId: job.integrationId, contactId: job.contactId };
  await enqueueJob(transaction, 'runSyncQueue', queue, { priority: SYNC_TASK_PRIORITY });
}

/** `state` is `done` or `awaiting_export`. */
export function finishJob({ database, adapters }, job, state) {
  const values = { state, lastError: null, errorDetail: null, finishedAt: adapters.clock.now() };
  return runTransaction(database, (transaction) => releaseJob(transaction, job, values));
}

async function rejectKey(transaction, { job, integration }, now) {
  const current = await lockIntegration(transaction, integration.id, 'no key update');
  // The key was replaced during the request, so the 401 says nothing about the new one.
  if (current?.encryptedCredentials !== integration.encryptedCredentials) {
    return releaseJob(transaction, job, { state: 'queued', nextRunAt: now });
  }
  await transaction
    .update(integrations)
    .set({ status: 'invalid' })
    .where(eq(integrations.id, integration.id));
  await failQueuedJobs(transaction, integration.id);
  return releaseJob(transaction, job, { state: 'error', lastError: 'key_rejected', errorDetail: null });
}

/** Schedules the retry of `job` after the `CrmError` `error`, or moves the job to `error`. */
export function failJob({ database, adapters }, { job, integration }, error) {
  const now = adapters.clock.now();
  // A job that has no `lastError` has just failed its first send, which is not a retry.
  const tries = job.lastError ? job.tries + 1 : 0;
  const nextState =
    error.isRetryable && tries < RETRY_DELAYS_MIN.length
      ? { state: 'queued', nextRunAt: addMinutes(now, RETRY_DELAYS_MIN[tries]) }
      : { state: 'error' };
  return runTransaction(database, (transaction) =>
    error.code === 'key_rejected'
      ? rejectKey(transaction, { job, integration }, now)
      : releaseJob(transaction, job, {
          ...nextState,
          tries,
          lastError: error.code,
          errorDetail: error.detail,
        }),
  );
}
