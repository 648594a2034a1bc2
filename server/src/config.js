import { z } from 'zod';

const EnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().min(3),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  CORS_ORIGINS: z.string().default(''),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Returns the configuration in `environment`. Throws an error that names each missing or invalid variable. */
export function readConfig(environment) {
  const { data, error } = EnvironmentSchema.safeParse(environment);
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
    host: data.HOST,
    port: data.PORT,
    corsOrigins: data.CORS_ORIGINS.split(',').filter(Boolean),
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    logLevel: data.LOG_LEVEL,
  };
}
