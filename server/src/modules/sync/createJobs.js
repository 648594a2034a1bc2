import { queryRow, queryRows, runTransaction } from '../../db/database.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { lockContact } from '../contacts/queries.js';
import { SYNC_TASK_PRIORITY } from './constants.js';

/** Long enough that pauses in typing do not each add a note to the CRM. */
const NOTES_DEBOUNCE_MS = 60_000;

/** Follows a CTE `job` of changed rows, and starts each of their queues in the same statement. */
export const START_QUEUES = `
  select from (select distinct integration_id, contact_id from job) queue,
    graphile_worker.add_job('runSyncQueue',
      json_build_object('integrationId', queue.integration_id, 'contactId', queue.contact_id),
      priority => ${SYNC_TASK_PRIORITY})`;

const RESULT_SNAPSHOT = `jsonb_build_object(
  'outcome', attempt.outcome, 'revision', attempt.revision, 'startedAt', attempt.started_at, 'e164', attempt.e164,
  'pledgeCents', attempt.pledge_cents, 'pledgeDate', attempt.pledge_date, 'isPaid', attempt.is_paid,
  'isPledgeUpdate', attempt.pledge_id <> attempt.id, 'callbackAt', attempt.callback_at,
  'notes', attempt.notes, 'notesVersion', attempt.notes_version,
  'callerName', (select display_name from users where id = coalesce(attempt.principal_id, attempt.caller_id)))`;

// $1 is the attempt id and $2 the current time. The lock makes a concurrent disconnect skip the row or wait.
const insertAttemptJobs = (kind, condition) => `
  with job as (
    insert into sync_jobs (campaign_id, integration_id, contact_id, attempt_id, kind, result, created_at, next_run_at)
    select attempt.campaign_id, integration.id, attempt.contact_id, attempt.id, (${kind})::sync_job_kind,
      ${RESULT_SNAPSHOT}, $2, $2
    from attempts attempt
    join integrations integration on integration.campaign_id = attempt.campaign_id
    left join lateral (
      select id, result from sync_jobs where attempt_id = attempt.id and integration_id = integration.id
      order by position desc limit 1) previous on true
    where attempt.id = $1 and ${condition}
    for key share of integration
    returning integration_id, contact_id)
  ${START_QUEUES}`;

const INSERT_RESULT_JOBS = insertAttemptJobs(
  `case when previous.id is null then 'result' else 'correction' end`,
  'true',
);
const INSERT_NOTES_JOBS = insertAttemptJobs(`'notes'`, `previous.result->>'notes' <> attempt.notes`);

const INSERT_DO_NOT_CALL_JOBS = `
  with job as (
    insert into sync_jobs (campaign_id, integration_id, contact_id, kind, created_at, next_run_at)
    select contact.campaign_id, integration.id, contact.id, 'do_not_call', $2, $2
    from contacts contact join integrations integration on integration.campaign_id = contact.campaign_id
    where contact.id = any($1) and not exists(
      select from sync_jobs
      where contact_id = contact.id and integration_id = integration.id and kind = 'do_not_call'
        and state <> 'dismissed')
    for key share of integration
    returning integration_id, contact_id)
  ${START_QUEUES}`;

/** Creates one job per connected CRM for the attempt's current result, in one statement. */
export async function createResultJobs(transaction, { adapters }, attemptId) {
  await queryRows(transaction, INSERT_RESULT_JOBS, [attemptId, adapters.clock.now()]);
}

/** Creates a job for each contact of `contactIds` and each connected CRM that does not have one yet. */
export async function createDoNotCallJobs(transaction, { adapters }, contactIds) {
  await queryRows(transaction, INSERT_DO_NOT_CALL_JOBS, [contactIds, adapters.clock.now()]);
}

/** Call this for each change to the notes of a saved result. */
export async function scheduleNotesJobs(transaction, attemptId) {
  const options = { delayMs: NOTES_DEBOUNCE_MS, jobKey: `createNotesJobs:${attemptId}` };
  await enqueueJob(transaction, 'createNotesJobs', { attemptId }, options);
}

/** Task: creates a job for each CRM whose latest job for the attempt has different notes. */
export async function createNotesJobs({ database, adapters }, { attemptId }) {
  await runTransaction(database, async (transaction) => {
    const job = await queryRow(
      transaction,
      'select contact_id from sync_jobs where attempt_id = $1 limit 1',
      [attemptId],
    );
    if (!job) return;
    await lockContact(transaction, job.contact_id);
    await queryRows(transaction, INSERT_NOTES_JOBS, [attemptId, adapters.clock.now()]);
  });
}
