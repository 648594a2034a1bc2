import { z } from '@hono/zod-openapi';
import { queryRow } from '../../db/database.js';

export const systemRoutes = [
  {
    operationId: 'getHealth',
    summary: 'Check that the server reaches its database',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }).openapi('Health'),
    handle: ({ database }) => queryRow(database, `select 'ok' as status`),
  },
  {
    operationId: 'getCapabilities',
    summary: "Report the optional services. Without telephony, the app uses the phone's own dialer",
    method: 'get',
    path: '/capabilities',
    access: 'public',
    response: z.object({ hasTelephony: z.boolean() }).openapi('Capabilities'),
    handle: ({ adapters }) => ({ hasTelephony: Boolean(adapters.telephony) }),
  },
];
