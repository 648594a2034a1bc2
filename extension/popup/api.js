const REQUEST_TIMEOUT_MS = 15_000;

/** `code` is the API's error code, or `network_error` if there was no response from the API. */
export class RequestError extends Error {
  constructor({ code, message, fields = {}, details = {} }) {
    super(message);
    Object.assign(this, { name: 'RequestError', code, fields, details });
  }
}

async function sendRequest({ serverUrl, token }, method, path, body) {
  let error;
  try {
    const response = await fetch(serverUrl + path, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: body && JSON.stringify(body),
      credentials: 'omit',
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.status === 204) return null;
    const data = await response.json();
    if (response.ok) return data;
    error = data.error;
  } catch (cause) {
    error = { code: 'network_error', message: `${method} ${path} failed: ${cause.message}` };
  }
  throw new RequestError(error ?? { code: 'network_error', message: `${path} is not a Pledgeline route` });
}

export const pairBrowser = (serverUrl, body) =>
  sendRequest({ serverUrl }, 'POST', '/auth/pair-browser', body);

export const unpairBrowser = (pairing) => sendRequest(pairing, 'DELETE', '/extension/pairing');

export const checkProfile = (pairing, body) =>
  sendRequest(pairing, 'POST', '/extension/profile-checks', body);

export const addInboxCall = (pairing, body) => sendRequest(pairing, 'POST', '/extension/calls', body);
