import { expect, it } from 'vitest';
import { readConfig } from '../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/pledgeline',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Pledgeline <hello@example.com>',
};

it('defaults to loopback with no trusted proxy and no CORS origin', () => {
  expect(readConfig(REQUIRED_VARIABLES)).toEqual({
    databaseUrl: REQUIRED_VARIABLES.DATABASE_URL,
    smtpUrl: REQUIRED_VARIABLES.SMTP_URL,
    mailFrom: REQUIRED_VARIABLES.MAIL_FROM,
    host: '127.0.0.1',
    port: 3000,
    corsOrigins: [],
    trustedProxyCount: 0,
    callCountries: ['US', 'CA'],
    logLevel: 'info',
  });
});

it('parses numbers and the origin list', () => {
  const config = readConfig({
    ...REQUIRED_VARIABLES,
    PORT: '8080',
    TRUSTED_PROXY_COUNT: '1',
    CORS_ORIGINS: 'https://a.example.com,https://b.example.com',
  });

  expect(config).toMatchObject({
    port: 8080,
    trustedProxyCount: 1,
    corsOrigins: ['https://a.example.com', 'https://b.example.com'],
  });
});

it('names every missing variable', () => {
  expect(() => readConfig({})).toThrow('DATABASE_URL is not set; SMTP_URL is not set; MAIL_FROM is not set');
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/pledgeline'],
  ['SMTP_URL', 'https://mail.example.com'],
  ['PORT', '70000'],
  ['TRUSTED_PROXY_COUNT', '-1'],
  ['CALL_COUNTRIES', 'US,XX'],
  ['LOG_LEVEL', 'verbose'],
])('names %s if it is %s', (name, value) => {
  expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: `);
});

it('keeps the value of an invalid URL, which can contain a password, out of the message', () => {
  expect(() => readConfig({ ...REQUIRED_VARIABLES, DATABASE_URL: 'mysql://app:secret@localhost' })).toThrow(
    /^Invalid configuration: DATABASE_URL: must be a postgres:\/\/ URL$/,
  );
});
