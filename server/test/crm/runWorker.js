// Runs the due jobs in a process that a test can kill. The argument is JSON: { databaseUrl, baseUrls, time }.
import { runOnce } from 'graphile-worker';
import { createDevCrmAdapter } from '../../dev/crm/startFakeCrms.js';
import { createApp } from '../../src/createApp.js';
import { createDatabase } from '../../src/db/database.js';
import { createWorkerOptions } from '../../src/jobs/worker.js';
import { createLogger } from '../../src/logger.js';
import { tasks } from '../../src/modules/tasks.js';

const { databaseUrl, baseUrls, time } = JSON.parse(process.argv[2]);
const logger = createLogger({ level: 'error' });
const database = createDatabase({ databaseUrl, logger });
const adapters = { clock: { now: () => new Date(time) }, crm: createDevCrmAdapter({ baseUrls }) };
const { context } = createApp({ config: { corsOrigins: [] }, database, adapters, logger });
await runOnce(createWorkerOptions(context, tasks));
await database.$client.end();
