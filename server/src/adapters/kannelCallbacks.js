import { Hono } from 'hono';
import { basicAuth } from 'hono/basic-auth';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';
import { createValidationError } from '../http/errors.js';
import { parsePhone } from '../utils/phoneNumbers.js';

export const CALLBACK_USERNAME = 'kannel';

/** 255 parts of 140 bytes, with room for their conversion to UTF-8. */
const MAX_TEXT_BYTE_COUNT = 128 * 1024;
const RECEIPT_STATUSES = { 1: 'delivered', 2: 'failed', 4: 'sent', 8: 'sent', 16: 'failed' };
const UCS2_CODING = '2';

const QuerySchema = z.object({ id: z.guid(), type: z.string().optional(), coding: z.string().optional() });

function parseQuery(request) {
  const { data, error } = QuerySchema.safeParse(request.query());
  if (error) throw createValidationError(error);
  return data;
}

/** Returns E.164, or undefined for a short code or a name. Carriers omit the +, and some the +1. */
function parseAddress(address = '') {
  const isNanpNationalNumber = /^[2-9]\d{9}$/.test(address);
  return parsePhone(isNanpNationalNumber ? `+1${address}` : address.replace(/^\+?/, '+'))?.e164;
}

function decodeBody(bytes, coding) {
  // PostgreSQL cannot store NUL.
  return new TextDecoder(coding === UCS2_CODING ? 'utf-16be' : 'utf-8').decode(bytes).replaceAll('\0', '');
}

/**
 * Returns the routes that Kannel calls, with `onReceipt({ providerId, status })` and
 * `onText({ providerId, from, to, body })`. Kannel repeats a callback until it gets status 200 or 202.
 */
export function createKannelCallbackRoutes({ callbackPassword }, { onReceipt, onText }) {
  const routes = new Hono();
  routes.use(basicAuth({ username: CALLBACK_USERNAME, password: callbackPassword }));

  routes.get('/receipts', async ({ req, body }) => {
    const { id, type } = parseQuery(req);
    if (Object.hasOwn(RECEIPT_STATUSES, type))
      await onReceipt({ providerId: id, status: RECEIPT_STATUSES[type] });
    return body(null, 202);
  });

  // The numbers and the text are not in the URL, which proxies log.
  routes.post('/inbound', bodyLimit({ maxSize: MAX_TEXT_BYTE_COUNT }), async ({ req, body }) => {
    const { id, coding } = parseQuery(req);
    const from = parseAddress(req.header('x-kannel-from'));
    const to = parseAddress(req.header('x-kannel-to'));
    const text = decodeBody(await req.arrayBuffer(), coding);
    if (from && to) await onText({ providerId: id, from, to, body: text });
    return body(null, 202);
  });

  return routes;
}
