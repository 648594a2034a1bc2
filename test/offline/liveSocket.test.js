import { connectLiveSocket } from '../../src/api/liveSocket';

const PING_INTERVAL_MS = 20_000;

function setUpSocket() {
  const sockets = [];
  const handlers = { onEvent: jest.fn(), onTokenRejected: jest.fn(), onAccessLost: jest.fn() };
  function openSocket(url) {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  const transport = { apiUrl: 'https://api.invalid/', openSocket };
  const connection = connectLiveSocket({ transport, token: 'secret', campaignId: 'campaign', ...handlers });
  return { sockets, connection, ...handlers };
}

it('sends the token in a message and not in the URL', () => {
  const { sockets } = setUpSocket();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.invalid/live');
  expect(JSON.parse(sockets[0].send.mock.calls[0][0])).toEqual({
    type: 'subscribe',
    token: 'secret',
    campaignId: 'campaign',
  });
});

it('waits longer before each further reconnect', () => {
  const { sockets } = setUpSocket();
  for (const delayMs of [1000, 2000]) {
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersByTime(delayMs);
  }

  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersByTime(1999);

  expect(sockets).toHaveLength(3);
});

it('reconnects when a ping is not answered', () => {
  const { sockets } = setUpSocket();
  sockets[0].onmessage({ data: '{"type":"subscribed"}' });

  jest.advanceTimersByTime(2 * PING_INTERVAL_MS + 1000);

  expect(sockets).toHaveLength(2);
});

it.each([
  [4401, 'onTokenRejected'],
  [4404, 'onAccessLost'],
])('on close code %d, calls %s and does not reconnect', (code, handlerName) => {
  const { sockets, ...handlers } = setUpSocket();

  sockets[0].onclose({ code });
  jest.advanceTimersByTime(60_000);

  expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

it('does not reconnect after disconnect', () => {
  const { sockets, connection } = setUpSocket();
  sockets[0].onclose({ code: 1006 });

  connection.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
