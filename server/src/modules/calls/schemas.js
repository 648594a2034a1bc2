import { z } from '@hono/zod-openapi';
import { CALL_PRIORITIES, CALL_SOURCES, CALL_STATUSES, LIMITS } from '../../constants.js';
import {
  AmountCentsSchema,
  createPageSchema,
  IdSchema,
  NotesSchema,
  PageQuerySchema,
  TimestampSchema,
} from '../../http/schemas.js';
import { ContactInputSchema, ContactSchema, ResultSummarySchema } from '../contacts/schemas.js';

export const CallSchema = z
  .object({
    id: IdSchema,
    campaignId: IdSchema,
    sessionId: IdSchema.nullable(),
    principalId: IdSchema.nullable(),
    contactId: IdSchema,
    position: z.int().describe('Sort key within a list; not consecutive'),
    askCents: z.int().nullable(),
    priority: z.enum(CALL_PRIORITIES),
    prepNotes: z.string(),
    status: z.enum(CALL_STATUSES),
    attempts: z.int().describe('Number of attempts with a result'),
    callbackAt: TimestampSchema.nullable(),
    source: z.enum(CALL_SOURCES),
    updatedAt: TimestampSchema,
    lastResult: z.union([ResultSummarySchema, z.null()]),
    contact: ContactSchema,
  })
  .openapi('Call');

export const CallPageSchema = createPageSchema('CallPage', CallSchema);

const ContactIdsSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(IdSchema).max(LIMITS.maxContactIdCount));

export const CallQuerySchema = PageQuerySchema.extend({
  sessionId: z
    .union([IdSchema, z.enum(['none', 'inbox'])])
    .optional()
    .describe(
      '`none` selects the pending and skipped calls that are in no session, and `inbox` those from the extension',
    ),
  contactIds: ContactIdsSchema.optional().describe('Comma-separated contact ids'),
}).refine(
  ({ sessionId, contactIds }) => !(sessionId && contactIds),
  'pass sessionId or contactIds, not both',
);

const EDITABLE_FIELDS = {
  askCents: AmountCentsSchema.nullish(),
  priority: z.enum(CALL_PRIORITIES).optional(),
  prepNotes: NotesSchema.optional(),
};

export const CallInputSchema = z
  .object({
    id: IdSchema.optional().describe('Makes the request idempotent'),
    sessionId: IdSchema.nullish(),
    contactId: IdSchema.optional(),
    contact: ContactInputSchema.optional(),
    isDuplicatePhoneAllowed: z.boolean().optional(),
    ...EDITABLE_FIELDS,
  })
  .refine(({ contactId, contact }) => Boolean(contactId) !== Boolean(contact), {
    path: ['contactId'],
    message: 'exactly one of contactId and contact is required',
  })
  .openapi('CallInput');

export const CallPatchSchema = z
  .object({
    ...EDITABLE_FIELDS,
    status: z
      .enum(['skipped', 'pending'])
      .optional()
      .describe('Skips a pending call or reverts a skip. Ignored for a call in any other status'),
  })
  .openapi('CallPatch');

export const CallPositionSchema = z
  .object({ afterCallId: IdSchema.nullable().describe('null moves the call to the top') })
  .openapi('CallPosition');

export const CallMoveSchema = z
  .object({ position: z.int(), isListRenumbered: z.boolean().describe('If true, every position changed') })
  .openapi('CallMove');

export const CallIdsSchema = z.array(IdSchema).max(LIMITS.maxBulkCallCount);

export const CallAssignmentSchema = z
  .object({ callIds: CallIdsSchema.min(1), sessionId: IdSchema.nullable() })
  .openapi('CallAssignment');
