import { z } from '@hono/zod-openapi';
import { LIMITS, SESSION_STATUSES } from '../../constants.js';
import {
  createPageSchema,
  IdSchema,
  NameSchema,
  PageQuerySchema,
  TimestampInputSchema,
  TimestampSchema,
} from '../../http/schemas.js';
import { CallIdsSchema } from '../calls/schemas.js';

const DEFAULT_REMINDER_OFFSETS_MIN = [60, 10];

const DurationSchema = z.int().min(5).max(720);
const ReminderOffsetsSchema = z
  .array(z.int().min(1).max(LIMITS.maxReminderOffsetMin))
  .max(LIMITS.maxReminderCount)
  .overwrite((offsetsMin) => [...new Set(offsetsMin)].sort((left, right) => right - left))
  .describe('Minutes before `startAt`. Stored without duplicates, largest first');

export const SessionSchema = z
  .object({
    id: IdSchema,
    campaignId: IdSchema,
    title: z.string(),
    principalId: IdSchema.nullable(),
    principalName: z.string().nullable(),
    startAt: TimestampSchema,
    durationMin: z.int(),
    reminderOffsetsMin: z.array(z.int()),
    status: z.enum(SESSION_STATUSES),
    callCount: z.int(),
    calledCount: z.int().describe('Calls with at least one result'),
    pendingCount: z.int().describe('Pending calls, without do-not-call contacts'),
    pendingAskCents: z.int(),
    attemptCount: z.int(),
    conversationCount: z.int().describe('Results with the outcome pledged, declined or callback'),
    talkSec: z.int(),
    pledgeCount: z.int(),
    pledgedCents: z.int(),
  })
  .openapi('Session');

export const SessionPageSchema = createPageSchema('SessionPage', SessionSchema);

export const SessionQuerySchema = PageQuerySchema.extend({
  period: z
    .enum(['open', 'past', 'all'])
    .default('open')
    .describe(
      '`open`: scheduled and active, earliest first. `past`: done and cancelled, latest first. `all`: earliest first',
    ),
  startFrom: TimestampInputSchema.optional().describe('Inclusive lower bound of `startAt`'),
  startBefore: TimestampInputSchema.optional().describe('Exclusive upper bound of `startAt`'),
});

export const SessionInputSchema = z
  .object({
    id: IdSchema.optional().describe('Makes the request idempotent'),
    title: NameSchema,
    principalId: IdSchema.optional().describe("Default: the user; for staff, the campaign's first principal"),
    startAt: TimestampInputSchema.optional().describe('If omitted, the session is active and starts now'),
    durationMin: DurationSchema.default(60),
    reminderOffsetsMin: ReminderOffsetsSchema.default(DEFAULT_REMINDER_OFFSETS_MIN),
    callIds: CallIdsSchema.default([]),
  })
  .openapi('SessionInput');

export const SessionPatchSchema = z
  .object({
    title: NameSchema,
    principalId: IdSchema.describe("The session's calls move to this principal"),
    startAt: TimestampInputSchema.describe('Can change only while the session is scheduled'),
    durationMin: DurationSchema,
    reminderOffsetsMin: ReminderOffsetsSchema,
    callIds: CallIdsSchema.describe('Calls to append to the session'),
  })
  .partial()
  .openapi('SessionPatch');

export const SessionDuplicateSchema = z
  .object({
    ...SessionPatchSchema.shape,
    id: IdSchema.optional().describe('Makes the request idempotent'),
    startAt: TimestampInputSchema,
    isListCopied: z.boolean().default(true).describe('Adds a new pending call for each contact in the list'),
  })
  .openapi('SessionDuplicate');
