import { queryRows } from '../db/database.js';

/**
 * Adds a job in `transaction`, so that it exists only if its cause is committed.
 * A pending job with the same `jobKey` is replaced. Pass `delayMs` relative to the injected clock.
 * Due jobs run in ascending order of `priority`.
 */
export async function enqueueJob(
  transaction,
  taskName,
  payload,
  { delayMs = 0, jobKey, maxAttempts, priority = 0 } = {},
) {
  await queryRows(
    transaction,
    `select from graphile_worker.add_job(
       $1, $2::json, run_at => now() + make_interval(secs => $3), job_key => $4, max_attempts => $5,
       priority => $6)`,
    [taskName, JSON.stringify(payload), delayMs / 1000, jobKey, maxAttempts, priority],
  );
}
