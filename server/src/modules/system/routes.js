import { z } from '@hono/zod-openapi';
import { queryRow } from '../../db/database.js';
import { getVoicemailUnavailableReason } from '../voicemails/conditions.js';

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
    response: z
      .object({
        hasTelephony: z.boolean(),
        hasTexting: z.boolean().describe('GET /campaigns/{id}/texting gives the reason for one campaign'),
        voicemailUnavailableReason: z.enum(['no_telephony', 'no_base_url']).nullable(),
      })
      .openapi('Capabilities'),
    handle: (context) => ({
      hasTelephony: Boolean(context.adapters.telephony),
      hasTexting: Boolean(context.adapters.sms),
      voicemailUnavailableReason: getVoicemailUnavailableReason(context),
    }),
  },
];
