import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createApp } from '../src/createApp.js';
import { startServer } from '../src/startServer.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const BODY = JSON.stringify({ email: 'elena@example.com' });

function startInstance(shutdownTimeoutMs) {
  const application = createApp({
    ...server.context,
    adapters: { ...server.context.adapters, telephony: null },
  });
  return startServer(application, { isWorkerEnabled: false, shutdownTimeoutMs });
}

/** Returns a request whose headers the server has received and whose `BODY` is still unsent. */
async function startRequest(port) {
  const clientRequest = request(`http://127.0.0.1:${port}/auth/password-reset`, {
    method: 'POST',
    agent: false,
    headers: { 'content-type': 'application/json', 'content-length': BODY.length, expect: '100-continue' },
  });
  await once(clientRequest, 'continue');
  return clientRequest;
}

it('answers a request that was open when the shutdown began', async () => {
  const { port, stop } = await startInstance(20_000);
  const clientRequest = await startRequest(port);

  const stopPromise = stop();
  const [response] = await once(clientRequest.end(BODY), 'response');
  response.resume();
  await stopPromise;

  expect(response.statusCode).toBe(202);
});

it('closes a stalled request after the timeout', async () => {
  const { port, stop } = await startInstance(1);
  const errorEvent = once(await startRequest(port), 'error');

  await stop();

  expect(await errorEvent).toMatchObject([{ code: 'ECONNRESET' }]);
});

it('stops although a socket does not answer the close frame', async () => {
  const { port, stop } = await startInstance(1);
  const socket = new WebSocket(`ws://127.0.0.1:${port}/live`);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.pause();

  await stop();

  socket.resume();
  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(1012);
});
