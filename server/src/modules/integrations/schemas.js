import { z } from '@hono/zod-openapi';
import { CRM_SYSTEMS, LIMITS } from '../../constants.js';
import { IdSchema, TimestampSchema } from '../../http/schemas.js';
import { INTEGRATION_STATUSES } from '../sync/constants.js';

/** Both values are sent in an HTTP header. */
const createHeaderTextSchema = (pattern) =>
  z.string().trim().min(1).max(LIMITS.maxApiKeyLength).regex(pattern);

export const IntegrationInputSchema = z
  .object({
    campaignId: IdSchema,
    system: z.enum(CRM_SYSTEMS),
    apiKey: createHeaderTextSchema(/^[!-~]+$/),
    applicationName: createHeaderTextSchema(/^[ -9;-~]+$/)
      .optional()
      .describe('Required for ngp8'),
  })
  .refine(({ system, applicationName }) => system !== 'ngp8' || applicationName, {
    path: ['applicationName'],
    message: 'is required for ngp8',
    params: { fieldCode: 'required' },
  })
  .openapi('IntegrationInput');

export const IntegrationSchema = z
  .object({
    id: IdSchema,
    system: z.enum(CRM_SYSTEMS),
    status: z.enum(INTEGRATION_STATUSES),
    accountName: z.string().nullable(),
    connectedAt: TimestampSchema,
    lastSyncedAt: TimestampSchema.nullable(),
    pendingCount: z.int().describe('Jobs that are queued or sending'),
    errorCount: z.int(),
    awaitingExportCount: z.int(),
  })
  .openapi('Integration');

export const IntegrationListSchema = z
  .object({
    isAvailable: z.boolean().describe('False if the server has no CRM_ENCRYPTION_KEY'),
    items: z.array(IntegrationSchema),
  })
  .openapi('IntegrationList');
