import { EventEmitter, once } from 'node:events';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeAll, beforeEach, inject, onTestFinished, vi } from 'vitest';
import { createFakeClock } from '../../dev/clock.fake.js';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { startFakeKannel } from '../../dev/kannel.fake.js';
import { createFakeTelephony } from '../../dev/telephony.fake.js';
import { createApp } from '../../src/createApp.js';
import { createDatabase, queryRow } from '../../src/db/database.js';
import { createWorkerOptions } from '../../src/jobs/worker.js';
import { createLogger } from '../../src/logger.js';
import { tasks } from '../../src/modules/tasks.js';
import { startServer } from '../../src/startServer.js';
import { createHttpClient } from './httpClient.js';

/** A Wednesday, 14:00 in Chicago: within calling hours from Hawaii to Eastern. */
export const TEST_START_TIME = '2031-06-11T19:00:00.000Z';

const TEST_CONFIG = {
  host: '127.0.0.1',
  port: 0,
  corsOrigins: [],
  trustedProxyCount: 0,
  callCountries: ['US', 'CA'],
  mailFrom: 'Pledgeline <no-reply@example.com>',
};

const JOB_RELEASE_TIMEOUT_MS = 10_000;

/** `runOnce` can return before it has stored a job's completion or failure, so this waits for its locks. */
async function runDueJobs(context) {
  const events = new EventEmitter();
  const poolEvent = once(events, 'pool:create');
  await runOnce({ ...createWorkerOptions(context, tasks), events });
  const [{ workerPool }] = await poolEvent;
  const findLockedJob = () =>
    queryRow(context.database, 'select id from graphile_worker.jobs where locked_by = $1', [workerPool.id]);
  await vi.waitUntil(async () => !(await findLockedJob()), { timeout: JOB_RELEASE_TIMEOUT_MS, interval: 10 });
}

/** Starts another instance, with its own pool, on the database of `server` for the calling test. Returns its URL. */
export async function startSecondInstance({ databaseUrl, context: { config, adapters, logger } }) {
  const database = createDatabase({ databaseUrl, logger });
  const application = createApp({ config, database, adapters: { ...adapters, telephony: null }, logger });
  const { port, stop } = await startServer(application, { isWorkerEnabled: false });
  onTestFinished(async () => {
    await stop();
    await database.$client.end();
  });
  return `http://127.0.0.1:${port}`;
}

/**
 * Starts a server on its own database for the calling test file. The returned object is filled in
 * `beforeAll`. Jobs run only in `runDueJobs()`, and the clock is reset before each test.
 */
export function setUpTestServer({ config, adapters: adapterOverrides } = {}) {
  const server = { sentEmails: [] };
  let stopServer;

  beforeAll(async () => {
    const { databaseUrl, drop } = await createTemporaryDatabase({ templateName: inject('templateName') });
    const logger = createLogger({ level: 'error' });
    const database = createDatabase({ databaseUrl, logger });
    const kannel = await startFakeKannel();
    const adapters = {
      clock: createFakeClock({ database, logger }),
      mailer: { send: async (message) => server.sentEmails.unshift(message) },
      telephony: createFakeTelephony({ defaultScenario: 'manual' }),
      sms: kannel.sms,
      ...adapterOverrides,
    };
    const { app, context } = createApp({ config: { ...TEST_CONFIG, ...config }, database, adapters, logger });
    const { port, stop } = await startServer({ app, context }, { isWorkerEnabled: false });
    const url = `http://127.0.0.1:${port}`;
    context.config.voicemailBaseUrl ??= url;
    kannel.serverUrl = url;

    Object.assign(server, adapters, {
      kannel,
      url,
      database,
      databaseUrl,
      context,
      anonymous: createHttpClient(url),
      runDueJobs: () => runDueJobs(context),
    });
    stopServer = async () => {
      await stop();
      await kannel.stop();
      await database.$client.end();
      await drop();
    };
  });

  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  afterAll(() => stopServer?.());
  return server;
}
