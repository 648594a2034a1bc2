import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startSmtpServer } from '../../dev/startSmtpServer.js';
import { queryRows } from '../../src/db/database.js';
import { arrangeReminder, getPushes, setUpPushServer } from './reminderHelpers.js';

// The test server only arranges the data. The jobs run in child processes of the production entry point.
const { server, gateway } = await setUpPushServer();

const MAIN_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));
const JOB_TIMEOUT_MS = 30_000;
const TEST_OPTIONS = { timeout: 90_000 };

/** Starts a server process on the test database. Returns a function that stops it. */
async function startProcess(gatewayUrl = gateway.url) {
  const smtpServer = await startSmtpServer({ logger: server.context.logger });
  const child = spawn(process.execPath, [MAIN_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'no-reply@example.com',
      PUSH_GATEWAY_URL: gatewayUrl,
      PORT: '0',
    },
  });
  const exitPromise = once(child, 'exit');
  async function stopProcess(signal) {
    child.kill(signal);
    await exitPromise;
  }
  onTestFinished(() => stopProcess().then(smtpServer.stop));
  for await (const line of createInterface(child.stdout)) {
    if (line.includes('server is listening')) return stopProcess;
  }
  throw new Error('server process exited before listening');
}

function waitForDueJobs() {
  const query = 'select from graphile_worker.jobs where run_at <= now()';
  return vi.waitUntil(async () => (await queryRows(server.database, query)).length === 0, JOB_TIMEOUT_MS);
}

async function runProcessUntilIdle() {
  const stopProcess = await startProcess();
  await waitForDueJobs();
  await stopProcess();
}

it('sends a reminder once across restarts before and after it is due', TEST_OPTIONS, async () => {
  const { token } = await arrangeReminder(server);
  await runProcessUntilIdle();

  await server.clock.advance(2 * 60_000);
  await runProcessUntilIdle();
  await runProcessUntilIdle();

  expect(getPushes(gateway, token)).toHaveLength(1);
});

it('sends each reminder once with two server processes', TEST_OPTIONS, async () => {
  const arrangements = await Promise.all(Array.from({ length: 12 }, () => arrangeReminder(server)));
  await Promise.all([startProcess(), startProcess()]);

  await server.clock.advance(2 * 60_000);
  await waitForDueJobs();

  expect(arrangements.map(({ token }) => getPushes(gateway, token).length)).toEqual(Array(12).fill(1));
});

it('sends a reminder after a process was killed while sending it', TEST_OPTIONS, async () => {
  const { token } = await arrangeReminder(server);
  await server.clock.advance(2 * 60_000);
  const unresponsiveGateway = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => unresponsiveGateway.close());
  await once(unresponsiveGateway, 'listening');
  const requestPromise = once(unresponsiveGateway, 'request');
  const stopProcess = await startProcess(`http://127.0.0.1:${unresponsiveGateway.address().port}`);
  await requestPromise;
  await stopProcess('SIGKILL');

  await server.clock.advance(2 * 60_000);
  await startProcess();

  await expect.poll(() => getPushes(gateway, token), { timeout: JOB_TIMEOUT_MS }).toHaveLength(1);
});
