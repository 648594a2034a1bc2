import { CrmError } from './CrmError.js';

const MAX_DETAIL_LENGTH = 200;
const ERROR_CODES_BY_STATUS = {
  401: 'key_rejected',
  403: 'not_permitted',
  408: 'timeout',
  429: 'rate_limited',
};

/** Returns null for an empty body or an HTML error page. */
function parseOptionalJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Reads `{ errors: [{ text }] }`, a bare array of the same items, or `{ message }`. */
function readErrorDetail(body, apiKey) {
  const text = (body?.errors ?? body)?.[0]?.text ?? body?.message;
  if (typeof text !== 'string') return null;
  return text.replaceAll(apiKey, '…').replaceAll('\0', '').slice(0, MAX_DETAIL_LENGTH).toWellFormed();
}

function createStatusError({ status, body }, apiKey) {
  const code = ERROR_CODES_BY_STATUS[status] ?? (status >= 500 ? 'unavailable' : 'rejected');
  const detail = code === 'rejected' ? readErrorDetail(body, apiKey) : null;
  return new CrmError(code, `CRM answered with status ${status}`, { detail });
}

/** Returns `value` if it matches the zod `schema`. A proxy's HTML page with status 200 does not. */
export function parseCrmBody(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) throw new CrmError('unavailable', 'CRM response body has an unexpected shape');
  return data;
}

/**
 * Returns `sendRequest(method, path, { body, acceptedStatuses })`, which resolves to `{ status, body }` for a
 * 2xx or accepted status and otherwise throws a `CrmError`. Redirects are not followed, so `authorization`
 * reaches only `baseUrl`.
 */
export function createCrmRequester({ baseUrl, authorization, apiKey, timeoutMs }) {
  async function fetchResponse(method, path, body) {
    try {
      const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
        method,
        headers: { authorization, accept: 'application/json', 'content-type': 'application/json' },
        body: body && JSON.stringify(body),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { status: response.status, body: parseOptionalJson(await response.text()) };
    } catch (error) {
      // The cause is dropped because its message can quote a header.
      const code = error.name === 'TimeoutError' ? 'timeout' : 'unreachable';
      throw new CrmError(code, `${method} request to the CRM failed with ${error.name}`);
    }
  }

  return async function sendRequest(method, path, { body, acceptedStatuses = [] } = {}) {
    const response = await fetchResponse(method, path, body);
    if (response.status < 300 || acceptedStatuses.includes(response.status)) return response;
    throw createStatusError(response, apiKey);
  };
}

export function formatBasicAuthorization(userName, password) {
  return `Basic ${Buffer.from(`${userName}:${password}`).toString('base64')}`;
}
