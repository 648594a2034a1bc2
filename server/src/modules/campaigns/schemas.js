import { z } from '@hono/zod-openapi';
import { isSupportedCountry } from 'libphonenumber-js';
import { LIMITS, ROLES } from '../../constants.js';
import {
  createPageSchema,
  createTextSchema,
  IdSchema,
  NameSchema,
  TimeZoneSchema,
} from '../../http/schemas.js';
import { CodeSchema } from '../auth/schemas.js';

const RoleSchema = z.enum(ROLES);
const PhoneTextSchema = createTextSchema(LIMITS.maxNameLength).min(1);
const CountrySchema = z
  .string()
  .toUpperCase()
  .length(2)
  .refine((country) => isSupportedCountry(country), 'must be an ISO 3166-1 alpha-2 country code');

/** The sort key of the campaign and member lists: a name, then an id. */
export const NameCursorSchema = z.tuple([NameSchema, IdSchema]);

export const CampaignSchema = z
  .object({
    id: IdSchema,
    name: z.string(),
    timeZone: z.string(),
    country: z.string(),
    callerIdE164: z.string(),
    callerIdVerified: z.boolean(),
    ownerId: IdSchema,
    role: RoleSchema,
  })
  .openapi('Campaign');

export const CampaignPageSchema = createPageSchema('CampaignPage', CampaignSchema);

export const CampaignInputSchema = z
  .object({
    name: NameSchema,
    timeZone: TimeZoneSchema,
    callerIdE164: PhoneTextSchema,
    country: CountrySchema.default('US'),
  })
  .openapi('CampaignInput');

const MemberSchema = z
  .object({ userId: IdSchema, displayName: z.string(), role: RoleSchema })
  .openapi('Member');

export const MemberPageSchema = createPageSchema('MemberPage', MemberSchema);

export const CodeCallInputSchema = z
  .object({ callerIdE164: PhoneTextSchema.optional() })
  .openapi('CodeCallInput');

export const CallerIdCodeInputSchema = z.object({ code: CodeSchema }).openapi('CallerIdCodeInput');
