import { DrizzleQueryError } from 'drizzle-orm';
import pino from 'pino';

/** An SMTP server or a media server can quote an email address or an E.164 number in its error message. */
const PERSONAL_DATA_PATTERN = /[\w.+'-]+@[\w-]+\.[\w.-]+|(\+|%2B)\d{7,}/g;

/** Omits query parameters and constraint details, which contain donor data. */
function serializeError(error) {
  const { name, code, stack } = error instanceof DrizzleQueryError ? error.cause : error;
  return { name, code, stack: stack?.replace(PERSONAL_DATA_PATTERN, '[redacted]') };
}

/** Log errors under the key `error`, so that they are redacted. `destination` defaults to stdout. */
export function createLogger({ level, destination }) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
