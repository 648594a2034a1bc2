import { z } from '@hono/zod-openapi';
import { CRM_SYSTEMS, LIMITS, OUTCOMES } from '../../constants.js';
import {
  createPageSchema,
  createTextSchema,
  DateSchema,
  EmailSchema,
  IdSchema,
  NameSchema,
  NotesSchema,
  PageQuerySchema,
  TimestampSchema,
  TimeZoneSchema,
} from '../../http/schemas.js';

const PhoneSchema = z
  .object({
    label: z.string(),
    e164: z.string(),
    extension: z.string().nullable(),
    isWrongNumber: z.boolean(),
    timeZones: z.array(z.string()).describe('Calling hours must hold in each of these zones'),
  })
  .openapi('Phone');

export const ResultSummarySchema = z
  .object({
    attemptId: IdSchema,
    outcome: z.enum(OUTCOMES),
    pledgeCents: z.int().nullable(),
    isNewPledge: z.boolean().describe('The result created a pledge, as opposed to updating an earlier one'),
    notes: z.string(),
    startedAt: TimestampSchema,
  })
  .openapi('ResultSummary');

export const ContactSchema = z
  .object({
    id: IdSchema,
    campaignId: IdSchema,
    firstName: z.string(),
    lastName: z.string(),
    phones: z.array(PhoneSchema),
    email: z.string().nullable(),
    employer: z.string().nullable(),
    occupation: z.string().nullable(),
    city: z.string().nullable(),
    state: z.string().nullable(),
    timeZone: z.string().nullable(),
    historyText: z.string().nullable(),
    externalRefs: z.array(z.object({ system: z.enum(CRM_SYSTEMS), externalId: z.string() })),
    hasVoicemailConsent: z.boolean(),
    doNotCall: z.boolean(),
    openPledge: z
      .object({ id: IdSchema, amountCents: z.int(), balanceCents: z.int(), dueDate: DateSchema })
      .nullable(),
    lastResult: z.union([ResultSummarySchema, z.null()]),
  })
  .openapi('Contact');

export const ContactPageSchema = createPageSchema('ContactPage', ContactSchema);

export const ContactQuerySchema = PageQuerySchema.extend({
  search: createTextSchema(LIMITS.maxDetailLength).optional(),
});

const PhoneInputSchema = z
  .object({
    label: createTextSchema(LIMITS.maxPhoneLabelLength).min(1).default('Phone'),
    e164: createTextSchema(LIMITS.maxNameLength)
      .min(1)
      .describe('Any common spelling; normalized by the server'),
    extension: z
      .string()
      .regex(/^\d{1,20}$/)
      .nullish(),
    isWrongNumber: z.boolean().optional().describe('If omitted, the stored flag of this number is kept'),
  })
  .openapi('PhoneInput');

const DetailSchema = createTextSchema(LIMITS.maxDetailLength).nullish();

export const ContactInputSchema = z
  .object({
    firstName: NameSchema,
    lastName: NameSchema,
    phones: z.array(PhoneInputSchema).min(1).max(LIMITS.maxPhoneCount),
    email: EmailSchema.nullish(),
    employer: DetailSchema,
    occupation: DetailSchema,
    city: DetailSchema,
    state: DetailSchema,
    timeZone: TimeZoneSchema.nullish(),
    historyText: NotesSchema.nullish(),
  })
  .openapi('ContactInput');

export const ContactPatchSchema = ContactInputSchema.partial().openapi('ContactPatch');
