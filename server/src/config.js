import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { parseJsonText } from './utils/parseJsonText.js';

/** A CRM receives its key in a header, so plain HTTP is accepted only on loopback. */
const CrmUrlSchema = z.url().regex(/^(https:\/\/|http:\/\/127\.0\.0\.1[:/])/, 'must be an https:// URL');

const EnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().min(3),
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }).optional(),
  PUSH_IOS_TOPIC: z.string().min(1).default('app.pledgeline'),
  VOICEMAIL_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }).optional(),
  CRM_ENCRYPTION_KEY: z
    .string()
    .regex(/^[\da-f]{64}$/i, 'must be 64 hexadecimal digits')
    .optional(),
  NGP8_BASE_URL: CrmUrlSchema.default('https://api.securevan.com/v4'),
  NGP7_BASE_URL: CrmUrlSchema.default('https://api.myngp.com/v2'),
  CAMPAIGN_DEPUTY_BASE_URL: CrmUrlSchema.default('https://us.api.campaigndeputy.app/v1'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  CORS_ORIGINS: z.string().default(''),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CALL_COUNTRIES: z
    .string()
    .default('US,CA')
    .transform((text) => text.split(',').map((country) => country.trim().toUpperCase()))
    .refine(
      (countries) => countries.every((country) => isSupportedCountry(country)),
      'must be ISO country codes, such as US,CA',
    ),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const IceServersSchema = z.array(
  z.object({
    urls: z.union([z.string(), z.array(z.string())]),
    username: z.string().optional(),
    credential: z.string().optional(),
  }),
);

/** Telephony is optional, but once one of these variables is set, all without a default are required. */
const ASTERISK_VARIABLES = {
  ASTERISK_ARI_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .regex(/\/ari\/?$/, 'must end in /ari'),
  ASTERISK_ARI_USERNAME: z.string().min(1).default('pledgeline'),
  ASTERISK_ARI_PASSWORD: z.string().min(24, 'must have at least 24 characters'),
  ASTERISK_SIP_URL: z.url({ protocol: /^wss?$/, error: 'must be a ws:// or wss:// URL' }),
  ASTERISK_CALLER_ID: z.e164('must be an E.164 number'),
  ASTERISK_ICE_SERVERS: z.string().transform(parseJsonText).pipe(IceServersSchema).default([]),
};

const HttpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });
// These passwords are written into URLs in kannel.conf.
const KannelPasswordSchema = z
  .string()
  .regex(/^[\w-]{24,}$/, 'must have at least 24 letters, digits, _ or -');

/** Texts are optional in the same way. */
const KANNEL_VARIABLES = {
  KANNEL_URL: HttpUrlSchema,
  KANNEL_USERNAME: z.string().min(1).default('pledgeline'),
  KANNEL_PASSWORD: KannelPasswordSchema,
  KANNEL_CALLBACK_URL: HttpUrlSchema,
  KANNEL_CALLBACK_PASSWORD: KannelPasswordSchema,
  SMS_NUMBERS: z
    .string()
    .transform((text) => text.split(',').map((number) => number.trim()))
    .pipe(z.array(z.e164('must be E.164 numbers, separated by commas'))),
};

function getKannelSettings(data) {
  return {
    url: data.KANNEL_URL,
    username: data.KANNEL_USERNAME,
    password: data.KANNEL_PASSWORD,
    callbackUrl: data.KANNEL_CALLBACK_URL,
    callbackPassword: data.KANNEL_CALLBACK_PASSWORD,
    numbers: data.SMS_NUMBERS,
  };
}

function getAsteriskSettings(data) {
  return {
    ariUrl: data.ASTERISK_ARI_URL,
    ariUsername: data.ASTERISK_ARI_USERNAME,
    ariPassword: data.ASTERISK_ARI_PASSWORD,
    sipUrl: data.ASTERISK_SIP_URL,
    serviceCallerIdE164: data.ASTERISK_CALLER_ID,
    iceServers: data.ASTERISK_ICE_SERVERS,
  };
}

function getCrmSettings(data) {
  return {
    encryptionKey: Buffer.from(data.CRM_ENCRYPTION_KEY, 'hex'),
    baseUrls: {
      ngp8: data.NGP8_BASE_URL,
      ngp7: data.NGP7_BASE_URL,
      campaigndeputy: data.CAMPAIGN_DEPUTY_BASE_URL,
    },
  };
}

/** Returns the configuration in `environment`. Throws an error that names each missing or invalid variable. */
export function readConfig(environment) {
  const hasAsterisk = Object.keys(ASTERISK_VARIABLES).some((name) => environment[name] !== undefined);
  const hasKannel = Object.keys(KANNEL_VARIABLES).some((name) => environment[name] !== undefined);
  const schema = EnvironmentSchema.extend({
    ...(hasAsterisk && ASTERISK_VARIABLES),
    ...(hasKannel && KANNEL_VARIABLES),
  });
  const { data, error } = schema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(({ path: [name], message }) =>
      environment[name] === undefined ? `${name} is not set` : `${name}: ${message}`,
    );
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    pushGateway: data.PUSH_GATEWAY_URL && { url: data.PUSH_GATEWAY_URL, iosTopic: data.PUSH_IOS_TOPIC },
    voicemailBaseUrl: data.VOICEMAIL_BASE_URL?.replace(/\/$/, ''),
    crm: data.CRM_ENCRYPTION_KEY && getCrmSettings(data),
    host: data.HOST,
    port: data.PORT,
    corsOrigins: data.CORS_ORIGINS.split(',').filter(Boolean),
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    callCountries: data.CALL_COUNTRIES,
    logLevel: data.LOG_LEVEL,
    asterisk: hasAsterisk ? getAsteriskSettings(data) : undefined,
    kannel: hasKannel ? getKannelSettings(data) : undefined,
  };
}
