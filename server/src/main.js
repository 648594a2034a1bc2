import { createAsteriskTelephony } from './adapters/asterisk/createAsteriskTelephony.js';
import { createCrmAdapter } from './adapters/crm/createCrmAdapter.js';
import { createKannelSms } from './adapters/kannelSms.js';
import { createPushGateway } from './adapters/pushGateway.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { systemClock } from './adapters/systemClock.js';
import { readConfig } from './config.js';
import { createApp } from './createApp.js';
import { createDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrateDatabase.js';
import { createLogger } from './logger.js';
import { startServer } from './startServer.js';
import { waitForStopSignal } from './utils/signals.js';

async function runServer() {
  const config = readConfig(process.env);
  const logger = createLogger({ level: config.logLevel });
  const database = createDatabase({ databaseUrl: config.databaseUrl, logger });
  await database.$client.query('select 1').catch((error) => {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  await migrateDatabase({ database, logger });

  const adapters = {
    clock: systemClock,
    crm: config.crm ? createCrmAdapter(config.crm) : null,
    mailer: createSmtpMailer(config),
    pushSender: config.pushGateway ? createPushGateway(config.pushGateway) : null,
    sms: config.kannel ? createKannelSms(config.kannel) : null,
    telephony: config.asterisk
      ? createAsteriskTelephony({ settings: config.asterisk, database, logger })
      : null,
  };
  const server = await startServer(createApp({ config, database, adapters, logger }));
  const stopSignal = waitForStopSignal();
  logger.info({ host: config.host, port: server.port }, 'server is listening');
  if (!adapters.crm) logger.warn('CRM integrations are unavailable: CRM_ENCRYPTION_KEY is not set');

  await stopSignal;
  await server.stop();
  await database.$client.end();
}

try {
  await runServer();
} catch (error) {
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
