import { z } from '@hono/zod-openapi';
import { ATTEMPT_CHANNELS, ATTEMPT_STATES } from '../../constants.js';
import { DateSchema, IdSchema, TimestampSchema } from '../../http/schemas.js';
import { AttemptSchema } from '../attempts/schemas.js';

const TOTAL_FIELDS = { pledgedTodayCents: z.int(), raisedTodayCents: z.int() };

const LiveCallSchema = z
  .object({
    attemptId: IdSchema,
    callId: IdSchema,
    sessionId: IdSchema.nullable(),
    contactName: z.string(),
    callerName: z.string().nullable(),
    askCents: z.int().nullable(),
    connectedAt: TimestampSchema.nullable(),
    callerId: IdSchema.nullable(),
    principalId: IdSchema.nullable(),
    contactId: IdSchema,
    state: z.enum(ATTEMPT_STATES),
    channel: z.enum(ATTEMPT_CHANNELS),
    listenerCount: z.int(),
  })
  .openapi('LiveCall');

export const HomeSchema = z
  .object({
    date: DateSchema.describe("Today in the campaign's time zone"),
    hasCalls: z.boolean(),
    unfinishedAttempt: z
      .union([AttemptSchema, z.null()])
      .describe("The user's connected attempt that has no result"),
    principal: z
      .object({ nextSessionId: IdSchema.nullable(), queueCount: z.int(), ...TOTAL_FIELDS })
      .nullable()
      .describe(
        "The user's own figures. For an owner, present if they have a session or the campaign has no principal",
      ),
    staff: z
      .object({
        liveCalls: z.array(LiveCallSchema),
        unassignedCallCount: z.int(),
        syncErrorCount: z.int(),
        awaitingExportCount: z.int(),
        inboxCallCount: z.int().describe('Included in `unassignedCallCount`'),
        ...TOTAL_FIELDS,
      })
      .nullable()
      .describe("The campaign's figures, for the owner and staff"),
  })
  .openapi('Home');
