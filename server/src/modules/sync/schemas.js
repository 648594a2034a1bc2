import { z } from '@hono/zod-openapi';
import { CRM_SYSTEMS, OUTCOMES } from '../../constants.js';
import { createPageSchema, IdSchema, PageQuerySchema, TimestampSchema } from '../../http/schemas.js';
import { MAX_EXPORT_ROW_COUNT, SYNC_ERROR_CODES, SYNC_JOB_KINDS, SYNC_JOB_STATES } from './constants.js';

const SyncJobSchema = z
  .object({
    id: IdSchema,
    position: z.int().describe('Rises in the order of creation'),
    attemptId: IdSchema.nullable(),
    contactId: IdSchema,
    contactName: z.string(),
    target: z.enum(CRM_SYSTEMS),
    kind: z.enum(SYNC_JOB_KINDS),
    outcome: z.enum(OUTCOMES).nullable(),
    pledgeCents: z.int().nullable(),
    state: z.enum(SYNC_JOB_STATES),
    tries: z.int().describe('The number of retries that have failed'),
    lastError: z.enum(SYNC_ERROR_CODES).nullable(),
    errorDetail: z.string().nullable().describe("The CRM's explanation, or the missing result code"),
    nextRunAt: TimestampSchema.nullable(),
    isBlocked: z.boolean().describe('An earlier job of the contact has failed and must be sent first'),
    createdAt: TimestampSchema,
    finishedAt: TimestampSchema.nullable(),
  })
  .openapi('SyncJob');

export const SyncJobPageSchema = createPageSchema('SyncJobPage', SyncJobSchema);

export const SyncJobQuerySchema = PageQuerySchema.extend({
  group: z.enum(['error', 'pending', 'done']).optional().describe('`pending` includes `awaiting_export`'),
});

export const CrmExportQuerySchema = z.object({ system: z.enum(CRM_SYSTEMS) });

export const CrmExportSchema = z
  .object({ fileName: z.string(), text: z.string(), jobIds: z.array(IdSchema) })
  .openapi('CrmExport');

export const CrmExportConfirmationSchema = z
  .object({ jobIds: z.array(IdSchema).max(MAX_EXPORT_ROW_COUNT) })
  .openapi('CrmExportConfirmation');
