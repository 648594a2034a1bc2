import { create, isCancel } from 'axios';
import { setServerReachable } from '../stores/connectionStore';

export const REQUEST_TIMEOUT_MS = 15_000;
const EMPTY_BODY_STATUSES = [202, 204];

/** A failed request. `status` is null and `code` is `network_error` or `timeout` if no response arrived. */
export class RequestError extends Error {
  constructor({ status = null, code, message, fields, details }) {
    super(message);
    Object.assign(this, { name: 'RequestError', status, code, fields, details });
  }
}

let axiosInstance = null;
let authentication = null;

/** `getToken()` returns the current auth token; `onTokenRejected()` is called when the server rejects it. */
export function configureHttpClient({ apiUrl, httpAdapter }, { getToken, onTokenRejected }) {
  axiosInstance = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });
  authentication = { getToken, onTokenRejected };
}

function convertTransportError(error) {
  if (isCancel(error)) return error;
  if (error.code === 'ETIMEDOUT') return new RequestError({ code: 'timeout', message: error.message });
  setServerReachable(false);
  return new RequestError({ code: 'network_error', message: error.message });
}

/** A proxy or a Wi-Fi login page answers with its own body, which must not count as an accepted or refused write. */
function isApiResponse(status, data) {
  if (status >= 300) return Boolean(data?.error?.code);
  return typeof data === 'object' || (data === '' && EMPTY_BODY_STATUSES.includes(status));
}

/** Sends a request with the axios `options` and returns the response body. Throws `RequestError`. */
export async function sendRequest(method, url, options = {}) {
  const token = authentication.getToken();
  const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...options.headers };
  const { status, data } = await axiosInstance
    .request({ ...options, method, url, headers })
    .catch((error) => {
      throw convertTransportError(error);
    });

  const isFromApi = isApiResponse(status, data);
  setServerReachable(isFromApi);
  if (!isFromApi)
    throw new RequestError({ code: 'network_error', message: `status ${status} is not from the API` });
  if (status < 300) return data;

  if (data.error.code === 'unauthenticated' && token === authentication.getToken())
    authentication.onTokenRejected();
  throw new RequestError({ ...data.error, status });
}

/** Follows `nextCursor` and returns the items of every page. An item that moved between pages is kept once. */
export async function fetchAllPages(url, { params, signal } = {}) {
  const itemsById = new Map();
  let cursor;
  do {
    const page = await sendRequest('get', url, { params: { ...params, cursor }, signal });
    for (const item of page.items) itemsById.set(item.id ?? item, item);
    cursor = page.nextCursor;
  } while (cursor);
  return [...itemsById.values()];
}
