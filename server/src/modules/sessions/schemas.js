import { z } from '@hono/zod-openapi';
import { SESSION_STATUSES } from '../../constants.js';
import {
  createPageSchema,
  IdSchema,
  NameSchema,
  PageQuerySchema,
  TimestampInputSchema,
  TimestampSchema,
} from '../../http/schemas.js';
import { CallIdsSchema } from '../calls/schemas.js';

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
    .enum(['open', 'past'])
    .default('open')
    .describe('`open`: scheduled and active, earliest first. `past`: done and cancelled, latest first'),
});

export const SessionInputSchema = z
  .object({
    id: IdSchema.optional().describe('Makes the request idempotent'),
    title: NameSchema,
    principalId: IdSchema.optional().describe("Default: the user; for staff, the campaign's first principal"),
    startAt: TimestampInputSchema.optional().describe('If omitted, the session is active and starts now'),
    durationMin: z.int().min(5).max(720).default(60),
    callIds: CallIdsSchema.default([]),
  })
  .openapi('SessionInput');
