import { afterAll, beforeAll, expect, inject, it } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { createDatabase, queryRows } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { createCall, createTeam, requireSuccess } from '../support/factories.js';
import { getCall } from '../support/requests.js';
import { startCarrier } from './support/startCarrier.js';
import { startKannel } from './support/startKannel.js';
import { startProductionServer } from './support/startProductionServer.js';
import { waitUntil } from './support/waitUntil.js';

const SERVER_PORT = 3000;
const CALLER_ID = '+13125550900';

const cleanups = [];
let carrier;
let database;
let server;
let owner;

beforeAll(async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase({ templateName: inject('templateName') });
  database = createDatabase({ databaseUrl, logger: createLogger({ level: 'error' }) });
  cleanups.push(drop, () => database.$client.end());
  carrier = await startCarrier();
  cleanups.push(carrier.stop);
  const kannel = await startKannel({ smppPort: carrier.port, serverPort: SERVER_PORT });
  cleanups.push(kannel.stop);
  const environment = { ...kannel.environment, SMS_NUMBERS: CALLER_ID };
  server = await startProductionServer({ databaseUrl, environment, port: SERVER_PORT });
  cleanups.push(server.kill);
  ({ owner } = await createTeam({ database, url: server.url }, { callerIdE164: CALLER_ID }));
  await waitUntil('Kannel has bound to the carrier', carrier.isBound);
});

afterAll(async () => {
  while (cleanups.length > 0) await cleanups.pop()();
});

/** Sends `body` to a new contact. The production clock is the real one, so the hour is confirmed. */
async function sendText(body) {
  const call = await createCall(owner);
  const { id, threadId } = requireSuccess(
    await owner.post(`/calls/${call.id}/text`, { body, isOutsideHoursConfirmed: true }),
  );
  const number = call.contact.phones[0].e164.slice(1);
  return {
    id,
    call,
    number,
    getLastText: async () => (await owner.get(`/threads/${threadId}/texts`)).body.items[0],
    listSubmissions: () => carrier.submissions.filter(({ to }) => to.endsWith(number)),
  };
}

it('sends a text and records its receipt', async () => {
  const { getLastText, listSubmissions } = await sendText('Thanks for the $50 @ lunch');
  await expect
    .poll(listSubmissions)
    .toMatchObject([{ from: CALLER_ID.slice(1), text: 'Thanks for the $50 @ lunch\nReply STOP to opt out' }]);
  await expect.poll(getLastText).toMatchObject({ status: 'sent' });
  await carrier.sendReceipt(listSubmissions()[0]);
  await expect.poll(getLastText).toMatchObject({ status: 'delivered' });
});

it('sends all 10 segments of a Unicode text', async () => {
  const body = 'It’s '.repeat(128).trim();
  const { listSubmissions } = await sendText(body);
  await expect.poll(listSubmissions).toHaveLength(10);
  expect(
    listSubmissions()
      .map(({ text }) => text)
      .join(''),
  ).toBe(`${body}\nReply STOP to opt out`);
});

it('marks the contact do-not-call on STOP', async () => {
  const { call, number } = await sendText('Hello');
  await carrier.sendText(number, CALLER_ID.slice(1), 'STOP');
  await expect.poll(async () => (await getCall(owner, call)).contact.doNotCall).toBe(true);
});

it('joins a multipart Unicode reply whose parts arrive out of order', async () => {
  const { number, getLastText } = await sendText('Hello');
  await carrier.sendMultipartText(number, CALLER_ID.slice(1), ['Sí, 你好 ', 'see you 🎉']);
  await expect.poll(getLastText).toMatchObject({ direction: 'in', body: 'Sí, 你好 see you 🎉' });
});

it('keeps a text in PostgreSQL while the link is down, then sends it once', async () => {
  carrier.cutLink();
  const { id, getLastText, listSubmissions } = await sendText('Hello');
  const query = `select from graphile_worker._private_jobs where payload->>'textId' = $1 and run_at > now()`;
  await waitUntil('the text is postponed', async () => (await queryRows(database, query, [id])).length > 0);
  expect((await getLastText()).status).toBe('queued');
  carrier.restoreLink();
  await expect.poll(getLastText).toMatchObject({ status: 'sent' });
  await expect.poll(listSubmissions).toHaveLength(1);
});
