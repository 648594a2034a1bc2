import { z } from '@hono/zod-openapi';
import { LIMITS, OPT_OUT_SOURCES, TEXT_FAILURE_REASONS, TEXT_STATUSES } from '../../constants.js';
import { createPageSchema, createTextSchema, IdSchema, TimestampSchema } from '../../http/schemas.js';
import { ResultSummarySchema } from '../contacts/schemas.js';
import { UNAVAILABLE_REASONS } from './availability.js';
import { MERGE_FIELDS } from './composition.js';

export const TextBodySchema = createTextSchema(LIMITS.maxTextLength).min(1);

export const TextMessageSchema = z
  .object({
    id: IdSchema,
    threadId: IdSchema,
    contactId: IdSchema.nullable(),
    sequence: z.int(),
    direction: z.enum(['out', 'in']),
    body: z.string(),
    status: z.enum(TEXT_STATUSES),
    failureReason: z.union([z.enum(TEXT_FAILURE_REASONS), z.null()]),
    senderId: IdSchema.nullable(),
    senderName: z.string().nullable(),
    isAutomatic: z.boolean(),
    providerId: z.string().nullable(),
    createdAt: TimestampSchema,
    sentAt: TimestampSchema.nullable(),
  })
  .openapi('TextMessage');

export const TextMessagePageSchema = createPageSchema('TextMessagePage', TextMessageSchema);

const summaryFields = {
  id: IdSchema,
  e164: z.string(),
  contact: z
    .object({ id: IdSchema, firstName: z.string(), lastName: z.string() })
    .nullable()
    .describe('Null for an unknown number'),
  optOutSources: z.array(z.enum(OPT_OUT_SOURCES)).describe('Empty unless the thread is do-not-call'),
  unreadCount: z.int().describe('The replies that this user has not read'),
};

const ThreadSummarySchema = z
  .object({ ...summaryFields, lastText: TextMessageSchema })
  .openapi('ThreadSummary');

export const ThreadPageSchema = createPageSchema('ThreadPage', ThreadSummarySchema);

export const ThreadSchema = z
  .object({
    ...summaryFields,
    callId: IdSchema.nullable().describe('The call that supplies mergeValues'),
    lastResult: z.union([ResultSummarySchema, z.null()]),
    timeZones: z.array(z.string()),
    mergeValues: z.object(Object.fromEntries(MERGE_FIELDS.map((name) => [name, z.string().nullable()]))),
    optOutFooter: z
      .string()
      .nullable()
      .describe('The line that is appended until a first text has been sent'),
  })
  .openapi('Thread');

export const TextingStatusSchema = z
  .object({
    unavailableReason: z.union([z.enum(UNAVAILABLE_REASONS), z.null()]),
    unreadCount: z.int(),
  })
  .openapi('TextingStatus');

const E164Schema = z.e164().optional().describe('A number of the contact. By default, the first mobile one');

export const ThreadInputSchema = z.object({ e164: E164Schema }).openapi('ThreadInput');

export const TextRetryInputSchema = z
  .object({ isOutsideHoursConfirmed: z.boolean().default(false) })
  .openapi('TextRetryInput');

const textFields = {
  id: IdSchema.optional().describe('A repeated id returns the stored text and sends nothing'),
  body: TextBodySchema.describe('May contain merge fields, such as {first_name}'),
  ...TextRetryInputSchema.shape,
};

export const TextInputSchema = z.object(textFields).openapi('TextInput');
export const CallTextInputSchema = z.object({ ...textFields, e164: E164Schema }).openapi('CallTextInput');

export const ThreadReadInputSchema = z
  .object({ sequence: z.int().min(1).describe('Of the last text that the user has seen') })
  .openapi('ThreadReadInput');
