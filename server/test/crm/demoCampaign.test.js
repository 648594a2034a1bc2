import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { startDevServer } from '../../dev/startDevServer.js';

const POLL_OPTIONS = { timeout: 20_000, interval: 200 };

let database;
let server;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  server = await startDevServer({ databaseUrl: database.databaseUrl, isDemoSeeded: true });
});

afterAll(async () => {
  await server?.stop();
  await database?.drop();
});

const fetchDevPage = async () => (await fetch(`${server.url}/dev`)).text();

async function listJobStates() {
  const { rows } = await server.context.database.$client.query(
    'select state from sync_jobs order by position',
  );
  return rows.map(({ state }) => state);
}

it('has finished jobs and two errors', async () => {
  await expect.poll(listJobStates, POLL_OPTIONS).toEqual([...Array(5).fill('done'), 'error', 'error']);
});

it("shows the CRM's notes on /dev", async () => {
  await expect.poll(fetchDevPage, POLL_OPTIONS).toContain('Call by Elena Alvarez');
});

it('shows the next key on /dev after one is revoked', async () => {
  await fetch(`${server.url}/dev/crm/ngp7/keys/test-demo-1`, { method: 'DELETE' });
  expect(await fetchDevPage()).toContain('/dev/crm/ngp7/keys/test-demo-2');
});
