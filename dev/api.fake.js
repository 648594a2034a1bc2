import { AxiosError } from 'axios';
import { findOperation, validateRequest, validateResponse } from './apiContract';
import { createDefaultHandlers } from './apiHandlers.fake';

/** Thrown by a handler to answer with an API error. */
export class FakeApiError extends Error {
  constructor(status, code, { fields, details } = {}) {
    super(`fake ${code}`);
    Object.assign(this, { status, body: { error: { code, message: this.message, fields, details } } });
  }
}

function waitForResponse(delayMs, config) {
  const isTimedOut = config.timeout > 0 && delayMs >= config.timeout;
  return new Promise((resolve, reject) => {
    if (isTimedOut) setTimeout(() => reject(new AxiosError('timeout exceeded', 'ETIMEDOUT')), config.timeout);
    else setTimeout(resolve, delayMs);
  });
}

/**
 * An in-memory API for app tests. It stores `records` and applies no business rule: a test that depends on a
 * rule states the server's answer with `respondWith` or `fail`. Requests and responses are validated against
 * server/openapi.json, and a mismatch is added to `contractViolations`.
 */
export function createFakeApi(records) {
  const handlers = createDefaultHandlers(records);
  const delaysMs = new Map();
  const failures = new Map();
  const sockets = new Set();
  const requests = [];
  const contractViolations = [];
  let isOffline = false;
  let isTokenRejected = false;

  async function runHandler(operation, request) {
    if (isTokenRejected && operation.security.length > 0) throw new FakeApiError(401, 'unauthenticated');
    if (failures.has(operation.operationId)) throw failures.get(operation.operationId);
    const handler = handlers[operation.operationId];
    if (!handler) contractViolations.push(`no handler for ${operation.operationId}; call respondWith`);
    return handler(request);
  }

  async function httpAdapter(config) {
    if (isOffline) throw new AxiosError('Network Error', 'ERR_NETWORK');
    const { operation, id } = findOperation(config.method, config.url);
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { operationId: operation.operationId, id, query: config.params ?? {}, body };
    requests.push(request);
    contractViolations.push(...validateRequest(operation, body));
    if (delaysMs.has(operation.operationId))
      await waitForResponse(delaysMs.get(operation.operationId), config);

    const response = await runHandler(operation, request).then(
      (data) => ({ status: Number(Object.keys(operation.responses)[0]), data }),
      (error) => {
        if (!(error instanceof FakeApiError)) throw error;
        return { status: error.status, data: error.body };
      },
    );
    contractViolations.push(...validateResponse(operation, response));
    // A copy, so that the app never shares an object with `records`.
    const data = response.data === undefined ? '' : JSON.parse(JSON.stringify(response.data));
    return { status: response.status, data, headers: {}, config };
  }

  function answerMessage({ type, attemptId, text, clientSequence }) {
    if (type !== 'notes') return { type: type === 'ping' ? 'pong' : 'subscribed' };
    const { notesVersion } = handlers.uploadNotes({ id: attemptId, body: { text } });
    return { type: 'notes.saved', attemptId, clientSequence, notesVersion };
  }

  function openSocket() {
    const socket = {
      send(message) {
        if (!isOffline) socket.onmessage?.({ data: JSON.stringify(answerMessage(JSON.parse(message))) });
      },
      close: () => sockets.delete(socket),
    };
    sockets.add(socket);
    Promise.resolve().then(() => (isOffline ? socket.onclose?.({ code: 1006 }) : socket.onopen?.()));
    return socket;
  }

  return {
    transport: { apiUrl: 'http://api.invalid', httpAdapter, openSocket },
    records,
    contractViolations,
    /** Returns the `{ id, query, body }` of each request that reached `operationId`. */
    getRequests: (operationId) => requests.filter((request) => request.operationId === operationId),
    respondWith(operationId, handler) {
      handlers[operationId] = handler;
    },
    delay: (operationId, delayMs) => delaysMs.set(operationId, delayMs),
    fail: (operationId, status, code, extras) =>
      failures.set(operationId, new FakeApiError(status, code, extras)),
    /** Removes the delay and the failure of `operationId`. */
    recover(operationId) {
      delaysMs.delete(operationId);
      failures.delete(operationId);
    },
    setOffline(value) {
      isOffline = value;
    },
    /** While true, every authenticated route answers 401. */
    setTokenRejected(value) {
      isTokenRejected = value;
    },
    closeSockets(code) {
      for (const socket of sockets) socket.onclose?.({ code });
    },
    emitEvent(event) {
      for (const socket of sockets) socket.onmessage?.({ data: JSON.stringify(event) });
    },
  };
}
