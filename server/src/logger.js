import { DrizzleQueryError } from 'drizzle-orm';
import pino from 'pino';

/** Omits query parameters and constraint details, which contain donor data. */
function serializeError(error) {
  const { name, code, stack } = error instanceof DrizzleQueryError ? error.cause : error;
  return { name, code, stack };
}

/** Log errors under the key `error`, so that they are redacted. */
export function createLogger({ level }) {
  return pino({ level, serializers: { error: serializeError } });
}
