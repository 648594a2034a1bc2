import { z } from '@hono/zod-openapi';
import { SERVER_CHANNELS } from '../../constants.js';
import { createPageSchema, IdSchema, NameSchema, TimestampSchema } from '../../http/schemas.js';
import { DialInputSchema } from '../attempts/schemas.js';

const IDENTIFICATION_DESCRIPTION = 'The recording names the campaign first and gives a call-back number';

export const VoicemailSchema = z
  .object({
    id: IdSchema,
    campaignId: IdSchema,
    name: z.string(),
    audioUrl: z.string().describe("Relative to the API's address. Needs the bearer token"),
    contentType: z.string(),
    durationSec: z.int().describe('Measured by the server and rounded up'),
    isDefault: z.boolean(),
    isIdentificationConfirmed: z.boolean().describe(IDENTIFICATION_DESCRIPTION),
    creatorName: z.string().nullable(),
    createdAt: TimestampSchema,
  })
  .openapi('Voicemail');

export const VoicemailPageSchema = createPageSchema('VoicemailPage', VoicemailSchema);

export const VoicemailInputSchema = z
  .object({
    id: IdSchema.optional().describe('Makes the request idempotent'),
    file: z.instanceof(File).openapi({ type: 'string', format: 'binary' }),
    name: NameSchema,
    isIdentificationConfirmed: z.stringbool().default(false).describe(IDENTIFICATION_DESCRIPTION),
    isDefault: z.stringbool().default(false).describe("A campaign's first recording is always the default"),
  })
  .openapi('VoicemailInput');

export const VoicemailPatchSchema = z
  .object({ name: NameSchema, isDefault: z.literal(true), isIdentificationConfirmed: z.boolean() })
  .partial()
  .openapi('VoicemailPatch');

export const ConsentInputSchema = z.object({ hasConsent: z.boolean() }).openapi('VoicemailConsentInput');

export const DropInputSchema = z
  .object({
    attemptId: IdSchema.optional().describe("The caller's live attempt, or the id of the attempt to dial"),
    voicemailId: IdSchema.optional().describe("Default: the campaign's default recording"),
    e164: DialInputSchema.shape.e164,
    channel: z.enum(SERVER_CHANNELS).default('app'),
  })
  .openapi('VoicemailDropInput');
