import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

const MESSAGE_TIMEOUT_MS = 10_000;

/** Opens `/live` until the end of the calling test. `messages` collects what the server sends. */
export async function openSocket(baseUrl) {
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/live`);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closeCodePromise = new Promise((resolve) => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return {
    messages,
    send: (message) => socket.send(typeof message === 'string' ? message : JSON.stringify(message)),
    waitForClose: () => closeCodePromise,
    waitForMessage: (type) =>
      vi.waitUntil(() => messages.find((message) => message.type === type), {
        timeout: MESSAGE_TIMEOUT_MS,
        interval: 10,
      }),
  };
}

/** Returns a socket that is subscribed to the campaign of `member` and has an empty `messages`. */
export async function subscribeSocket(baseUrl, { token, campaignId }) {
  const socket = await openSocket(baseUrl);
  socket.send({ type: 'subscribe', token, campaignId });
  await socket.waitForMessage('subscribed');
  socket.messages.length = 0;
  return socket;
}
