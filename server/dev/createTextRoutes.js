import { Hono } from 'hono';
import { z } from 'zod';
import { createValidationError } from '../src/http/errors.js';
import { RECEIPT_TYPES } from './kannel.fake.js';

const InboundTextSchema = z.object({ from: z.e164(), to: z.e164(), body: z.string() });
const ReceiptSchema = z.object({ id: z.uuid(), status: z.enum(Object.keys(RECEIPT_TYPES)) });
const LinkSchema = z.object({ isLinkUp: z.boolean() });

async function readBody(request, schema) {
  const { data, error } = schema.safeParse(await request.json());
  if (error) throw createValidationError(error);
  return data;
}

/** Returns the /dev/texts routes, which control the result of `startFakeKannel`. */
export function createTextRoutes(kannel) {
  const routes = new Hono();
  routes.get('/', ({ json }) => json(kannel.messages));
  routes.post('/inbound', async ({ req, body }) => {
    await kannel.sendInboundText(await readBody(req, InboundTextSchema));
    return body(null, 204);
  });
  routes.post('/receipts', async ({ req, body }) => {
    const { id, status } = await readBody(req, ReceiptSchema);
    await kannel.sendReceipt(id, status);
    return body(null, 204);
  });
  routes.put('/link', async ({ req, body }) => {
    Object.assign(kannel, await readBody(req, LinkSchema));
    return body(null, 204);
  });
  return routes;
}
