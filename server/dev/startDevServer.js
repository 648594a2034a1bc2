import { createPushGateway } from '../src/adapters/pushGateway.js';
import { createSmtpMailer } from '../src/adapters/smtpMailer.js';
import { readConfig } from '../src/config.js';
import { createApp } from '../src/createApp.js';
import { createDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/startServer.js';
import { createFakeClock } from './clock.fake.js';
import { createDevRoutes } from './createDevRoutes.js';
import { startFakeCrms } from './crm/startFakeCrms.js';
import { seedDemoCampaign } from './demo/campaigns.js';
import { startFakeKannel } from './kannel.fake.js';
import { startFakePushGateway } from './pushGateway.fake.js';
import { startSmtpServer } from './startSmtpServer.js';
import { createFakeTelephony } from './telephony.fake.js';

export const LOOPBACK_HOST = '127.0.0.1';
export const ALL_INTERFACES_HOST = '0.0.0.0';

function createDevConfig({ databaseUrl, smtpUrl, pushGatewayUrl, host, port }) {
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Pledgeline <no-reply@example.com>',
    PUSH_GATEWAY_URL: pushGatewayUrl,
    HOST: host,
    PORT: port,
  });
  // The Expo preview can be on any port.
  return { ...config, corsOrigins: '*' };
}

/**
 * Starts the API and the job worker with fake adapters, and the /dev routes that control them.
 * `startTime` sets the clock before seeding. `telephonyOptions` are passed to `createFakeTelephony`.
 * Returns `{ url, port, stop, context, clock, mailer, telephony, emails }`.
 */
export async function startDevServer({
  databaseUrl,
  host = LOOPBACK_HOST,
  port = 0,
  isDemoSeeded = false,
  startTime,
  telephonyOptions,
}) {
  const logger = createLogger({ level: 'warn' });
  const database = createDatabase({ databaseUrl, logger });
  const cleanups = [() => database.$client.end()];

  async function stop() {
    while (cleanups.length > 0) await cleanups.pop()();
  }

  try {
    await migrateDatabase({ database, logger });
    const { url: smtpUrl, emails, stop: stopSmtpServer } = await startSmtpServer({ logger });
    cleanups.push(stopSmtpServer);
    const pushGateway = await startFakePushGateway();
    cleanups.push(pushGateway.stop);
    const crms = await startFakeCrms();
    cleanups.push(crms.stop);
    const kannel = await startFakeKannel();
    cleanups.push(kannel.stop);

    const config = createDevConfig({ databaseUrl, smtpUrl, pushGatewayUrl: pushGateway.url, host, port });
    const clock = createFakeClock({ database, logger });
    if (startTime) await clock.setTime(startTime);
    const telephony = createFakeTelephony(telephonyOptions);
    const adapters = {
      clock,
      crm: crms.adapter,
      telephony,
      sms: kannel.sms,
      mailer: createSmtpMailer(config),
      pushSender: createPushGateway(config.pushGateway),
    };
    const { app, context } = createApp({ config, database, adapters, logger });
    app.route(
      '/dev',
      createDevRoutes({ context, emails, kannel, crmFakes: crms.fakes, pushes: pushGateway.pushes }),
    );
    if (isDemoSeeded) await seedDemoCampaign(context);

    const server = await startServer({ app, context }).catch(async (error) => {
      await context.liveEvents.stop();
      throw error;
    });
    cleanups.push(server.stop);
    cleanups.push(() =>
      Promise.all(telephony.getLiveCalls().map((call) => telephony.hangUp(call.attemptId))),
    );

    const url = `http://${host === ALL_INTERFACES_HOST ? LOOPBACK_HOST : host}:${server.port}`;
    config.voicemailBaseUrl = url;
    kannel.serverUrl = url;
    return { url, port: server.port, stop, context, emails, ...adapters };
  } catch (error) {
    await stop();
    throw error;
  }
}
