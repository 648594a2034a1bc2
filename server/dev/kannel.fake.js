import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { CALLBACK_USERNAME } from '../src/adapters/kannelCallbacks.js';
import { createKannelSms } from '../src/adapters/kannelSms.js';
import { generateToken } from '../src/utils/tokens.js';

export const RECEIPT_TYPES = { delivered: 1, failed: 2, sent: 8 };

/**
 * Starts an HTTP server that answers as Kannel does. `sms` is the production adapter for it, except that every
 * number counts as routed. Set `serverUrl` to the API's URL before sending a callback. `messages` are the
 * accepted texts, latest first. While `isLinkUp` is false, none is accepted.
 */
export async function startFakeKannel() {
  const callbackPassword = generateToken();
  const authorization = `Basic ${btoa(`${CALLBACK_USERNAME}:${callbackPassword}`)}`;
  const kannel = { messages: [], isLinkUp: true, serverUrl: null };

  const server = createServer((request, response) => {
    if (!kannel.isLinkUp) return response.writeHead(503).end('Temporal failure, try again later.');
    const query = Object.fromEntries(new URL(request.url, 'http://kannel').searchParams);
    const id = new URL(query['dlr-url']).searchParams.get('id');
    kannel.messages.unshift({
      id,
      from: query.from,
      to: query.to,
      body: query.text,
      coding: Number(query.coding),
    });
    response.writeHead(202).end('0: Accepted for delivery');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function sendCallback(path, { headers, ...options } = {}) {
    const response = await fetch(`${kannel.serverUrl}/sms${path}`, {
      ...options,
      headers: { ...headers, authorization },
    });
    if (!response.ok) throw new Error(`callback ${path} returned status ${response.status}`);
  }

  const sms = createKannelSms({
    url: `http://127.0.0.1:${server.address().port}`,
    username: 'pledgeline',
    password: generateToken(),
    callbackUrl: 'http://127.0.0.1',
    callbackPassword,
    numbers: [],
  });

  return Object.assign(kannel, {
    sms: { ...sms, isNumberRouted: () => true },
    /** `status` is a key of `RECEIPT_TYPES`. */
    sendReceipt: (id, status) => sendCallback(`/receipts?id=${id}&type=${RECEIPT_TYPES[status]}`),
    sendInboundText: ({ id = randomUUID(), from, to, body, isUnicode }) =>
      sendCallback(`/inbound?id=${id}&coding=${isUnicode ? 2 : 0}`, {
        method: 'POST',
        headers: { 'x-kannel-from': from, 'x-kannel-to': to },
        body: isUnicode ? Buffer.from(body, 'utf16le').swap16() : body,
      }),
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
