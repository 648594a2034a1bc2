import { Logger, run } from 'graphile-worker';

const JOB_CONCURRENCY = 4;

export function createWorkerLogger(logger) {
  return new Logger(() => (level, message) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}

/** Returns graphile-worker options that run each of `tasks` as `task(context, payload)`. */
export function createWorkerOptions(context, tasks) {
  const taskEntries = Object.entries(tasks).map(([taskName, task]) => [
    taskName,
    async (payload) => {
      try {
        await task(context, payload);
      } catch (error) {
        // graphile-worker logs and stores the message, which can contain query parameters.
        context.logger.error({ error, taskName }, 'job failed');
        throw new Error(`task ${taskName} failed with ${error.name}`);
      }
    },
  ]);
  return {
    pgPool: context.database.$client,
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(taskEntries),
    noHandleSignals: true,
  };
}

export function startWorker(context, tasks) {
  return run({ ...createWorkerOptions(context, tasks), concurrency: JOB_CONCURRENCY, crontab: '' });
}
