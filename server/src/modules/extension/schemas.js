import { z } from '@hono/zod-openapi';
import { LIMITS } from '../../constants.js';
import {
  AmountCentsSchema,
  createTextSchema,
  IdSchema,
  NameSchema,
  NotesSchema,
  TimestampSchema,
} from '../../http/schemas.js';
import { ContactInputSchema } from '../contacts/schemas.js';

export const PairingCodeSchema = z
  .object({
    code: z.string(),
    expiresInSec: z.int(),
    browserId: IdSchema.describe('The id of the browser that redeems this code'),
  })
  .openapi('PairingCode');

export const PairingInputSchema = z
  .object({ code: createTextSchema(LIMITS.maxNameLength).min(1), name: NameSchema })
  .openapi('PairingInput');

export const PairingSchema = z.object({ token: z.string(), campaignName: z.string() }).openapi('Pairing');

const PairedBrowserSchema = z
  .object({
    id: IdSchema,
    name: z.string(),
    userName: z.string(),
    pairedAt: TimestampSchema,
    lastAddedAt: TimestampSchema.nullable(),
  })
  .openapi('PairedBrowser');

export const PairedBrowserListSchema = z
  .object({ items: z.array(PairedBrowserSchema) })
  .openapi('PairedBrowserList');

const { phones: PhonesSchema, email, employer } = ContactInputSchema.shape;

export const ProfileSchema = z
  .object({
    firstName: NameSchema,
    lastName: NameSchema,
    phones: z.array(PhonesSchema.element).max(LIMITS.maxPhoneCount),
    externalRef: z
      .object({ system: z.enum(['ngp8', 'ngp7']), externalId: z.string().regex(/^[\w-]{1,40}$/) })
      .nullish(),
  })
  .openapi('Profile');

export const ProfileStatusSchema = z
  .object({
    campaignName: z.string(),
    hasPhone: z.boolean().describe('The profile, the matching contact or the CRM has a number'),
    hasCrmDetails: z.boolean().describe('The CRM has this id under the same name'),
    isDoNotCall: z.boolean(),
    listedIn: z.enum(['inbox', 'session', 'unassigned']).nullable(),
  })
  .openapi('ProfileStatus');

export const InboxCallInputSchema = z
  .object({
    ...ProfileSchema.shape,
    email,
    employer,
    askCents: AmountCentsSchema.nullish(),
    prepNotes: NotesSchema.optional(),
    isRepeatAllowed: z.boolean().optional().describe('Adds the call although one is open outside the inbox'),
  })
  .openapi('InboxCallInput');
