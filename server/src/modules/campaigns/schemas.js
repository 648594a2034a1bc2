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

const MAX_URL_LENGTH = 500;

const RoleSchema = z.enum(ROLES);
export const PhoneTextSchema = createTextSchema(LIMITS.maxNameLength).min(1);
export const CountrySchema = z
  .string()
  .toUpperCase()
  .length(2)
  .refine((country) => isSupportedCountry(country), 'must be an ISO 3166-1 alpha-2 country code');

/** Refuses whitespace and credentials, which would cut off or disguise the link in a text message. */
function isHttpsUrl(text) {
  if (!/^https:\/\/\S+$/i.test(text) || !URL.canParse(text)) return false;
  const { hostname, username, password } = new URL(text);
  return z.regexes.domain.test(hostname) && !username && !password;
}

const DonationUrlSchema = createTextSchema(MAX_URL_LENGTH).refine(isHttpsUrl, {
  error: 'must be an https:// URL with a domain name and no credentials',
  params: { fieldCode: 'invalid_url' },
});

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
    donationUrl: z.string().nullable(),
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

export const CampaignPatchSchema = z
  .object({ name: NameSchema, timeZone: TimeZoneSchema, donationUrl: DonationUrlSchema.nullable() })
  .partial()
  .openapi('CampaignPatch');

export const CampaignDeletionInputSchema = z.object({ name: NameSchema }).openapi('CampaignDeletionInput');

const MemberSchema = z
  .object({ userId: IdSchema, displayName: z.string(), role: RoleSchema })
  .openapi('Member');

export const MemberPageSchema = createPageSchema('MemberPage', MemberSchema);

export const CodeCallInputSchema = z
  .object({ callerIdE164: PhoneTextSchema.optional() })
  .openapi('CodeCallInput');

export const CallerIdCodeInputSchema = z.object({ code: CodeSchema }).openapi('CallerIdCodeInput');
