import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { waitForStopSignal } from '../src/utils/signals.js';
import { createTemporaryDatabase, ensureDatabase, getDatabaseUrl } from './databases.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins.js';
import { ALL_INTERFACES_HOST, LOOPBACK_HOST, startDevServer } from './startDevServer.js';

const DEFAULT_PORT = 3000;
const OPTIONS = { lan: { type: 'boolean' }, temporary: { type: 'boolean' } };

/** Returns `{ databaseUrl, drop? }`. Only a temporary database has `drop`. */
async function prepareDatabase({ temporary }) {
  if (temporary) return createTemporaryDatabase();
  await ensureDatabase();
  return { databaseUrl: getDatabaseUrl() };
}

function getLanUrls(port) {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`);
}

function printSummary({ url, port }, { lan, temporary }) {
  console.log(`Pledgeline API:           ${url}`);
  if (lan) for (const lanUrl of getLanUrls(port)) console.log(`On this network:          ${lanUrl}`);
  console.log(`Codes, calls and clock:   ${url}/dev`);
  if (temporary) return;
  console.log(`Demo logins, password ${DEMO_PASSWORD}:`);
  for (const { email, displayName } of DEMO_LOGINS) console.log(`  ${email.padEnd(24)}${displayName}`);
}

function describeError(error) {
  if (error.code === 'EADDRINUSE')
    return `Port ${error.port} is in use. Stop the process that uses it, or set PORT.`;
  return error.message;
}

async function runDevServer() {
  const { values: options } = parseArgs({ options: OPTIONS });
  const stopSignal = waitForStopSignal();
  const { databaseUrl, drop } = await prepareDatabase(options);
  try {
    const server = await startDevServer({
      databaseUrl,
      host: options.lan ? ALL_INTERFACES_HOST : LOOPBACK_HOST,
      port: process.env.PORT || DEFAULT_PORT,
      isDemoSeeded: !options.temporary,
    });
    printSummary(server, options);
    await stopSignal;
    await server.stop();
  } finally {
    await drop?.();
  }
}

try {
  await runDevServer();
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
