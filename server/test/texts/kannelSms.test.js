import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { createKannelSms } from '../../src/adapters/kannelSms.js';
import { readConfig } from '../../src/config.js';

const MESSAGE = { providerId: 'id', from: '+13125550199', to: '+13125550142', body: 'Hello' };
const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/pledgeline',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@example.com',
  KANNEL_PASSWORD: 'a'.repeat(24),
  KANNEL_CALLBACK_URL: 'http://127.0.0.1:3000',
  KANNEL_CALLBACK_PASSWORD: 'b'.repeat(24),
  SMS_NUMBERS: '+13125550199, +13125550198',
};

/** Returns the adapter for a gateway that answers with `handleRequest`, and that `gateway`. */
async function startGateway(handleRequest) {
  const gateway = createServer(handleRequest);
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close());
  const { kannel } = readConfig({ ...ENVIRONMENT, KANNEL_URL: `http://127.0.0.1:${gateway.address().port}` });
  return { sms: createKannelSms(kannel), gateway };
}

it('requires every Kannel variable once one is set', () => {
  expect(() => readConfig(ENVIRONMENT)).toThrow('KANNEL_URL is not set');
});

it('routes only the numbers in SMS_NUMBERS', async () => {
  const { sms } = await startGateway();
  expect(['+13125550198', '+13125550197'].map(sms.isNumberRouted)).toEqual([true, false]);
});

it('reports a refused text as failed', async () => {
  const { sms } = await startGateway((request, response) => response.writeHead(403).end());
  expect(await sms.send(MESSAGE)).toBe('failed');
});

it('reports a stopped gateway as unavailable', async () => {
  const { sms, gateway } = await startGateway();
  await once(gateway.close(), 'close');
  expect(await sms.send(MESSAGE)).toBe('unavailable');
});

it('throws if the connection is lost after the request, since the text may have been sent', async () => {
  const { sms } = await startGateway((request) => request.socket.destroy());
  await expect(sms.send(MESSAGE)).rejects.toThrow('fetch failed');
});
