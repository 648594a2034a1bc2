import { queryRows } from '../db/database.js';

/** Removes the pending job with `jobKey`, if there is one. A job that is already running is not stopped. */
export async function removeJob(transaction, jobKey) {
  await queryRows(transaction, 'select from graphile_worker.remove_job($1)', [jobKey]);
}
