import { makeWorkerUtils } from 'graphile-worker';
import { createWorkerLogger } from '../src/jobs/worker.js';

/** A running clock that can be set. Setting it moves every pending job, so that due jobs run. */
export function createFakeClock({ database, logger }) {
  let offsetMs = 0;
  const now = () => new Date(Date.now() + offsetMs);

  async function advance(durationMs) {
    offsetMs += durationMs;
    const workerUtils = await makeWorkerUtils({
      pgPool: database.$client,
      logger: createWorkerLogger(logger),
    });
    // A job whose run time has passed stays due when the clock is set back.
    const { rows } = await database.$client.query(
      'select id, run_at from graphile_worker.jobs where run_at > now()',
    );
    for (const job of rows)
      await workerUtils.rescheduleJobs([job.id], { runAt: new Date(job.run_at - durationMs) });
    await workerUtils.release();
  }

  return { now, advance, setTime: (time) => advance(new Date(time) - now()) };
}
