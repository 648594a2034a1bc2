import { HTTPException } from 'hono/http-exception';

/** An error that is sent to the client as `{ error: { code, message, fields?, details? } }`. */
export class ApiError extends Error {
  constructor(status, code, message, { fields, details } = {}) {
    super(message);
    Object.assign(this, { name: 'ApiError', status, code, fields, details });
  }
}

export function createNotFoundError(resourceName, id) {
  return new ApiError(404, 'not_found', `${resourceName} ${id} was not found`);
}

/** Returns a 422 error that reports `fieldCode` for the request field `fieldName`. */
export function createFieldError(fieldName, fieldCode, message) {
  return new ApiError(422, 'validation_failed', message, { fields: { [fieldName]: fieldCode } });
}

function getFieldCode(issue) {
  const isString = issue.origin === 'string';
  if (issue.code === 'custom') return issue.params?.fieldCode ?? 'invalid';
  if (issue.code === 'too_big') return isString ? 'too_long' : 'too_large';
  if (issue.code === 'too_small' && isString) return issue.minimum === 1 ? 'required' : 'too_short';
  if (issue.code === 'too_small') return 'too_small';
  return 'invalid';
}

/** Converts a failed zod parse to a 422 error with one code per field. */
export function createValidationError({ issues }) {
  const fields = {};
  for (const issue of issues) fields[issue.path.join('.')] ??= getFieldCode(issue);
  const message = `${issues[0].path.join('.') || 'request'}: ${issues[0].message}`;
  return new ApiError(422, 'validation_failed', message, { fields });
}

/** Converts any thrown value to an ApiError. Only unexpected errors are logged. */
export function toApiError(error, logger) {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException) return new ApiError(error.status, 'bad_request', error.message);
  logger.error({ error }, 'request failed');
  return new ApiError(500, 'internal_error', 'unexpected server error');
}
