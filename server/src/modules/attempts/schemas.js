import { z } from '@hono/zod-openapi';
import {
  ATTEMPT_CHANNELS,
  ATTEMPT_STATES,
  END_REASONS,
  OUTCOMES,
  VOICEMAIL_DROP_STATES,
} from '../../constants.js';
import {
  AmountCentsSchema,
  createPageSchema,
  DateInputSchema,
  DateSchema,
  IdSchema,
  NotesSchema,
  PageQuerySchema,
  TimestampInputSchema,
  TimestampSchema,
} from '../../http/schemas.js';
import { CallSchema } from '../calls/schemas.js';

const MAX_DURATION_SEC = 24 * 60 * 60;
const MAX_REVISION = 1000;

const E164Schema = z.string().regex(/^\+\d{4,17}$/);

const ListenerSchema = z
  .object({
    userId: IdSchema,
    displayName: z.string(),
    disclosedAt: TimestampSchema.nullable().describe('When the caller acknowledged the disclosure prompt'),
    isDisclosureRequired: z.boolean().describe('The caller must be prompted to tell the contact'),
  })
  .openapi('Listener');

const VoicemailDropSchema = z
  .object({
    state: z.enum(VOICEMAIL_DROP_STATES),
    reason: z
      .string()
      .nullable()
      .describe('An error code of the drop request, `caller_spoke`, `caller_cancelled` or `playback_failed`'),
    isDetached: z.boolean().describe('The caller has left, and the server saves the result'),
    playbackStartedAt: TimestampSchema.nullable(),
    log: z.array(
      z.object({
        at: TimestampSchema,
        decision: z.enum([...VOICEMAIL_DROP_STATES, 'detached']),
        reason: z.string().nullable(),
      }),
    ),
  })
  .openapi('VoicemailDrop');

export const AttemptSchema = z
  .object({
    id: IdSchema,
    campaignId: IdSchema,
    callId: IdSchema,
    contactId: IdSchema,
    sessionId: IdSchema.nullable(),
    principalId: IdSchema.nullable(),
    callerId: IdSchema.nullable().describe('The user who dialed or logged the call'),
    callerName: z.string().nullable(),
    channel: z.enum(ATTEMPT_CHANNELS),
    e164: z.string().nullable(),
    state: z.enum(ATTEMPT_STATES),
    endReason: z.enum(END_REASONS).nullable(),
    isMachineDetected: z.boolean(),
    startedAt: TimestampSchema,
    connectedAt: TimestampSchema.nullable(),
    endedAt: TimestampSchema.nullable(),
    durationSec: z.int(),
    outcome: z.enum(OUTCOMES).nullable(),
    pledgeId: IdSchema.nullable(),
    pledgeCents: z.int().nullable(),
    pledgeDate: DateSchema.nullable(),
    isPaid: z.boolean(),
    callbackAt: TimestampSchema.nullable(),
    notes: z.string(),
    notesVersion: z.int().describe('Rises with each change of `notes`'),
    revision: z.int().describe('0 until a result is saved'),
    conferenceId: IdSchema.describe('Equal to `id`'),
    isCallerMuted: z.boolean().describe('Muted at the media server'),
    listenerIds: z.array(IdSchema).describe('Every user who listened'),
    listeners: z.array(ListenerSchema).describe('The current listeners. Empty once the call has ended'),
    voicemailId: IdSchema.nullable(),
    voicemailDrop: z.union([VoicemailDropSchema, z.null()]),
  })
  .openapi('Attempt');

export const AttemptPageSchema = createPageSchema('AttemptPage', AttemptSchema);

export const AttemptQuerySchema = PageQuerySchema.extend({
  includeUnsaved: z.stringbool().default(false).describe('Also list ended attempts with notes but no result'),
});

export const AudioSchema = z
  .record(z.string(), z.unknown())
  .nullable()
  .describe("Passed unchanged to the app's audio adapter");

export const DigitsInputSchema = z
  .object({ digits: z.string().regex(/^[0-9*#]{1,32}$/) })
  .openapi('DigitsInput');

export const MuteInputSchema = z.object({ isMuted: z.boolean() }).openapi('MuteInput');

export const DialInputSchema = z
  .object({
    attemptId: IdSchema.optional().describe('Makes the request idempotent'),
    e164: E164Schema.optional().describe("Default: the contact's first number that is not flagged as wrong"),
    channel: z.enum(['app', 'phone', 'device']).default('app'),
    isOutsideHoursConfirmed: z.boolean().default(false),
  })
  .openapi('DialInput');

export const DialSchema = z.object({ attempt: AttemptSchema, audio: AudioSchema }).openapi('Dial');

export const ResultInputSchema = z
  .object({
    callId: IdSchema,
    outcome: z.enum(OUTCOMES),
    revision: z.int().min(1).max(MAX_REVISION).default(1),
    pledgeCents: AmountCentsSchema.nullish().describe("With `pledgeId`, the pledge's new total"),
    pledgeDate: DateInputSchema.nullish().describe(
      'When the donor expects to pay. Default: the day of the call',
    ),
    pledgeId: IdSchema.nullish().describe('An open pledge to update instead of creating one'),
    isPaid: z.boolean().default(false).describe('The donor gave on the call'),
    callbackAt: TimestampInputSchema.nullish(),
    notes: NotesSchema.optional().describe('If omitted, the stored notes are kept'),
    startedAt: TimestampInputSchema.optional().describe('For a call that was not dialed. Default: now'),
    durationSec: z
      .int()
      .min(0)
      .max(MAX_DURATION_SEC)
      .optional()
      .describe('For a call on the `device` or `logged` channel'),
    e164: E164Schema.nullish().describe('For a call that was not dialed'),
  })
  .refine(({ outcome, pledgeCents }) => outcome !== 'pledged' || pledgeCents, {
    path: ['pledgeCents'],
    message: 'required for the outcome pledged',
    params: { fieldCode: 'required' },
  })
  .refine(({ outcome, callbackAt }) => outcome !== 'callback' || callbackAt, {
    path: ['callbackAt'],
    message: 'required for the outcome callback',
    params: { fieldCode: 'required' },
  })
  .openapi('ResultInput');

export const SavedResultSchema = z
  .object({
    attempt: AttemptSchema,
    call: z.union([CallSchema, z.null()]).describe('null if the call was deleted or reassigned'),
  })
  .openapi('SavedResult');
