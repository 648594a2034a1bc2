import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases.js';
import { createHttpClient } from './support/httpClient.js';

const MAIN_PATH = fileURLToPath(new URL('../src/main.js', import.meta.url));

// Stands in for an unreachable service: it closes every connection.
const closingServer = createServer((socket) => socket.destroy());
let closingAddress;
let temporaryDatabase;
let environment;

beforeAll(async () => {
  await once(closingServer.listen(0, '127.0.0.1'), 'listening');
  closingAddress = `127.0.0.1:${closingServer.address().port}`;
  temporaryDatabase = await createTemporaryDatabase();
  environment = {
    DATABASE_URL: temporaryDatabase.databaseUrl,
    SMTP_URL: `smtp://${closingAddress}`,
    MAIL_FROM: 'hello@example.com',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
  };
});

afterAll(async () => {
  closingServer.close();
  await temporaryDatabase.drop();
});

/** Returns the child process and a promise of its `{ exitCode, errorOutput }`. */
function spawnMain(variables) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { ...process.env, ...environment, ...variables },
  });
  const exitPromise = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[exitCode], errorOutput]) => ({ exitCode, errorOutput }),
  );
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitPromise;
  });
  return { child, exitPromise };
}

async function startMain(variables) {
  const { child, exitPromise } = spawnMain(variables);
  for await (const line of createInterface({ input: child.stdout })) {
    const { msg, port } = JSON.parse(line);
    if (msg === 'server is listening') {
      return { child, exitPromise, client: createHttpClient(`http://127.0.0.1:${port}`) };
    }
  }
  throw new Error(`src/main.js exited before listening: ${(await exitPromise).errorOutput}`);
}

it('migrates an empty database and serves the API', async () => {
  const { client } = await startMain();

  const { body } = await client.post('/auth/sign-in', { email: 'elena@example.com', password: 'unknown' });

  expect(body.error.code).toBe('invalid_credentials');
});

it('reports that it has no telephony', async () => {
  const { client } = await startMain();

  expect((await client.get('/capabilities')).body.hasTelephony).toBe(false);
});

it('serves no /dev route', async () => {
  const { client } = await startMain();

  expect((await client.get('/dev')).status).toBe(404);
  expect((await client.get('/dev/emails')).status).toBe(404);
});

it('exits with code 0 on SIGTERM', async () => {
  const { child, client, exitPromise } = await startMain();
  await client.get('/health');

  child.kill('SIGTERM');

  expect(await exitPromise).toEqual({ exitCode: 0, errorOutput: '' });
});

it('exits with code 0 if a second signal arrives during the shutdown', async () => {
  const { child, exitPromise } = await startMain();

  child.kill('SIGINT');
  child.kill('SIGTERM');

  expect(await exitPromise).toEqual({ exitCode: 0, errorOutput: '' });
});

it('starts two processes together on an empty database', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);

  const processes = await Promise.all([1, 2].map(() => startMain({ DATABASE_URL: databaseUrl })));

  const responses = await Promise.all(processes.map(({ client }) => client.get('/health')));
  expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
});

it('exits with one line if a variable is missing', async () => {
  const { exitPromise } = spawnMain({ SMTP_URL: undefined });

  expect(await exitPromise).toEqual({
    exitCode: 1,
    errorOutput: 'Invalid configuration: SMTP_URL is not set\n',
  });
});

it('exits with one line if the database is unreachable', async () => {
  const { exitPromise } = spawnMain({ DATABASE_URL: `postgres://app@${closingAddress}/pledgeline` });

  expect(await exitPromise).toEqual({
    exitCode: 1,
    errorOutput: expect.stringMatching(/^Cannot connect to PostgreSQL at DATABASE_URL: .+\n$/),
  });
});
