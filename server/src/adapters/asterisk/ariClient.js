import { WebSocket } from 'ws';

/** Must match the Stasis application in deploy/asterisk/extensions.conf. */
export const APPLICATION_NAME = 'pledgeline';

const REQUEST_TIMEOUT_MS = 5000;
// ARI's statuses for a resource that is missing, or a channel that has not entered Stasis or has left it.
const UNAVAILABLE_STATUSES = [404, 409, 412, 422];

/** The message omits the query and the body, which contain phone numbers and passwords. */
export class AriError extends Error {
  constructor(method, path, status) {
    super(`ARI ${method} ${path} returned status ${status}`);
    this.name = 'AriError';
    this.status = status;
  }
}

export const isUnavailableError = (error) => UNAVAILABLE_STATUSES.includes(error.status);

/** Returns a client of the Asterisk REST Interface. `ariUrl` ends in `/ari`. */
export function createAriClient({ ariUrl, ariUsername, ariPassword }) {
  const authorization = `Basic ${Buffer.from(`${ariUsername}:${ariPassword}`).toString('base64')}`;
  const createUrl = (path, query) => `${ariUrl.replace(/\/$/, '')}${path}?${new URLSearchParams(query)}`;

  /** Returns the response's JSON, or `{}` if it has no body. */
  async function request(method, path, { query, body } = {}) {
    const response = await fetch(createUrl(path, query), {
      method,
      headers: { authorization, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) throw new AriError(method, path, response.status);
    return text ? JSON.parse(text) : {};
  }

  /** Like `request`, but returns null if the resource is unavailable, since any leg can end at any time. */
  async function tryRequest(method, path, options) {
    try {
      return await request(method, path, options);
    } catch (error) {
      if (isUnavailableError(error)) return null;
      throw error;
    }
  }

  function openEventSocket() {
    const url = createUrl('/events', { app: APPLICATION_NAME, subscribeAll: true }).replace(/^http/, 'ws');
    return new WebSocket(url, { headers: { authorization }, handshakeTimeout: REQUEST_TIMEOUT_MS });
  }

  /** Connects to a chan_websocket channel, which Asterisk serves next to `/ari`. */
  function openMediaSocket(connectionId) {
    const url = ariUrl.replace(/^http/, 'ws').replace(/\/ari\/?$/, `/media/${connectionId}`);
    return new WebSocket(url, 'media', { handshakeTimeout: REQUEST_TIMEOUT_MS });
  }

  return { request, tryRequest, openEventSocket, openMediaSocket };
}
