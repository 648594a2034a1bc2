import { getBackoffDelayMs } from '../utils/backoff';

const PING_INTERVAL_MS = 20_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;
const NOT_A_MEMBER_CLOSE_CODE = 4404;

/**
 * Subscribes to the events of a campaign and reconnects with backoff. `onEvent` receives
 * `{ type: 'subscribed' }` after each connection, when earlier events may have been missed.
 *
 * partysocket is not used because it needs the global `MessageEvent`, which React Native lacks.
 */
export function connectLiveSocket({ transport, token, campaignId, onEvent, onTokenRejected, onAccessLost }) {
  let socket = null;
  let failureCount = 0;
  let isResponsePending = false;
  let isSubscribed = false;
  let reconnectTimer;
  let pingTimer;

  function disconnect() {
    clearTimeout(reconnectTimer);
    clearInterval(pingTimer);
    isSubscribed = false;
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function handleClose({ code }) {
    disconnect();
    if (code === UNAUTHENTICATED_CLOSE_CODE) return onTokenRejected();
    if (code === NOT_A_MEMBER_CLOSE_CODE) return onAccessLost();
    failureCount += 1;
    reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
  }

  function handleMessage({ data }) {
    const event = JSON.parse(data);
    isResponsePending = false;
    failureCount = 0;
    if (event.type === 'subscribed') isSubscribed = true;
    if (event.type !== 'pong') onEvent(event);
  }

  /** A connection that a mobile network dropped reports no close event, so an unanswered ping closes it. */
  function sendPing() {
    if (isResponsePending) return handleClose({});
    isResponsePending = true;
    socket.send(JSON.stringify({ type: 'ping' }));
  }

  function connect() {
    disconnect();
    isResponsePending = true;
    socket = transport.openSocket(`${transport.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'subscribe', token, campaignId }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    pingTimer = setInterval(sendPing, PING_INTERVAL_MS);
  }

  function sendMessage(message) {
    if (isSubscribed) socket.send(JSON.stringify(message));
  }

  connect();
  return { disconnect, reconnect: connect, sendMessage };
}
