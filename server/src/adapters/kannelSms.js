import { CALLBACK_USERNAME, createKannelCallbackRoutes } from './kannelCallbacks.js';

const REQUEST_TIMEOUT_MS = 15_000;
/** Requests all five types of receipt. */
const RECEIPT_MASK = 31;
const CODINGS = { gsm7: 0, ucs2: 2 };
/** After these errors no request has reached Kannel, so a second one cannot duplicate the text. */
const CONNECTION_ERROR_CODES = [
  'ECONNREFUSED',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'UND_ERR_CONNECT_TIMEOUT',
];

function getReceiptUrl({ callbackUrl, callbackPassword }, providerId) {
  const url = new URL(`${callbackUrl.replace(/\/$/, '')}/sms/receipts`);
  url.username = CALLBACK_USERNAME;
  url.password = callbackPassword;
  // Kannel replaces %d with the type of the receipt.
  return `${url}?id=${providerId}&type=%d`;
}

/**
 * Returns the `sms` adapter for the Kannel that `deploy/kannel/` configures.
 *
 * - `isNumberRouted(e164)`: true if replies to `e164` reach this server
 * - `send({ providerId, from, to, body, isUnicode })` resolves to `'sent'`, `'failed'`, or `'unavailable'` if the
 *   text was not taken and can be submitted again. It throws if the outcome is unknown.
 * - `createCallbackRoutes({ onReceipt, onText })`: see `createKannelCallbackRoutes`
 */
export function createKannelSms(settings) {
  async function send({ providerId, from, to, body, isUnicode }) {
    const query = new URLSearchParams({
      username: settings.username,
      password: settings.password,
      from,
      to,
      text: body,
      charset: 'UTF-8',
      coding: isUnicode ? CODINGS.ucs2 : CODINGS.gsm7,
      'dlr-mask': RECEIPT_MASK,
      'dlr-url': getReceiptUrl(settings, providerId),
    });
    let response;
    try {
      response = await fetch(`${settings.url.replace(/\/$/, '')}/cgi-bin/sendsms?${query}`, {
        // A reused connection that Kannel has closed would fail with an unknown outcome.
        headers: { connection: 'close' },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
    } catch (error) {
      if (CONNECTION_ERROR_CODES.includes(error.cause?.code)) return 'unavailable';
      throw error;
    }
    await response.body?.cancel();
    if (response.ok) return 'sent';
    // With `sms-outgoing-queue-limit = 0`, Kannel answers 503 instead of queueing while the link is down.
    if (response.status === 503) return 'unavailable';
    if (response.status < 500) return 'failed';
    throw new Error(`Kannel answered with status ${response.status}`);
  }

  return {
    send,
    isNumberRouted: (e164) => settings.numbers.includes(e164),
    createCallbackRoutes: (handlers) => createKannelCallbackRoutes(settings, handlers),
  };
}
