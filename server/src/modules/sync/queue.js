import { z } from 'zod';
import { queryRow, queryRows } from '../../db/database.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import { publishSyncChange } from '../live/events.js';
import { START_QUEUES } from './createJobs.js';

const CursorSchema = z.tuple([z.int()]);
const STATES_BY_GROUP = {
  error: ['error'],
  pending: ['queued', 'sending', 'awaiting_export'],
  done: ['done'],
};

// Each state is read from its own index range, so the cost does not grow with the history.
const LIST_JOBS = `
  select job.id, job.position, job.attempt_id as "attemptId", job.contact_id as "contactId",
    contact.first_name || ' ' || contact.last_name as "contactName", integration.system as target, job.kind,
    job.result->>'outcome' as outcome, (job.result->>'pledgeCents')::int as "pledgeCents", job.state, job.tries,
    job.last_error as "lastError", job.error_detail as "errorDetail",
    case when job.state = 'queued' then job.next_run_at end as "nextRunAt",
    job.state = 'queued' and job.kind <> 'do_not_call' and exists(
      select from sync_jobs where contact_id = job.contact_id and integration_id = job.integration_id
        and position < job.position and last_error is not null and state in ('queued', 'error')) as "isBlocked",
    job.created_at as "createdAt", job.finished_at as "finishedAt"
  from unnest($2::sync_job_state[]) listed(state),
    lateral (
      select * from sync_jobs where campaign_id = $1 and state = listed.state and position < $3
      order by position desc limit $4) job
  join contacts contact on contact.id = job.contact_id
  join integrations integration on integration.id = job.integration_id
  order by job.position desc limit $4`;

// A job that waits for a retry keeps its `tries`. Its key must be valid, or it would fail again at once.
const REQUEUE_JOBS = `
  with job as (
    update sync_jobs set
      state = 'queued', next_run_at = $2, error_detail = null,
      tries = case when state = 'error' then 0 else tries end,
      last_error = case when state = 'queued' then last_error end
    where campaign_id = $1 and state in ('error', 'queued')
      and id = coalesce($3, id) and integration_id = coalesce($4, integration_id)
      and integration_id in (select id from integrations where campaign_id = $1 and status = 'ok')
    returning integration_id, contact_id)
  ${START_QUEUES}`;

const DISMISS_JOB = `
  with job as (
    update sync_jobs set state = 'dismissed', finished_at = $2
    where id = $1 and state in ('error', 'queued')
    returning integration_id, contact_id)
  ${START_QUEUES}`;

/** Lists the jobs of `group`, or of every group, newest first. */
export async function listSyncJobs({ database, campaign }, { group, limit, cursor }) {
  const [position] = decodeCursor(cursor, CursorSchema) ?? [Number.MAX_SAFE_INTEGER];
  const states = STATES_BY_GROUP[group] ?? Object.values(STATES_BY_GROUP).flat();
  const rows = await queryRows(database, LIST_JOBS, [campaign.id, states, position, limit + 1]);
  return createPage(rows, limit, (job) => [job.position]);
}

/** Makes the campaign's failed and waiting jobs due now: all, or those of `jobId` or `integrationId`. */
export async function requeueJobs(executor, { adapters, campaign }, { jobId, integrationId } = {}) {
  await queryRows(executor, REQUEUE_JOBS, [campaign.id, adapters.clock.now(), jobId, integrationId]);
}

async function requireJob({ database, campaign }, jobId) {
  const job = await queryRow(
    database,
    `select integration.status as "integrationStatus"
     from sync_jobs job join integrations integration on integration.id = job.integration_id
     where job.id = $1 and job.campaign_id = $2`,
    [jobId, campaign.id],
  );
  if (!job) throw createNotFoundError('sync job', jobId);
  return job;
}

export async function retrySyncJob(context, jobId) {
  const { integrationStatus } = await requireJob(context, jobId);
  if (integrationStatus === 'invalid') {
    throw new ApiError(409, 'integration_invalid', `the CRM of sync job ${jobId} needs a new key`);
  }
  await requeueJobs(context.database, context, { jobId });
  publishSyncChange(context, context.campaign.id);
}

export async function retrySyncJobs(context) {
  await requeueJobs(context.database, context);
  publishSyncChange(context, context.campaign.id);
}

export async function dismissSyncJob(context, jobId) {
  await requireJob(context, jobId);
  await queryRows(context.database, DISMISS_JOB, [jobId, context.adapters.clock.now()]);
  publishSyncChange(context, context.campaign.id);
}
