import { z } from '@hono/zod-openapi';
import { bodyLimit } from 'hono/body-limit';
import { LIMITS } from '../constants.js';
import { createAccessMiddleware } from '../middleware/access.js';
import { ApiError } from './errors.js';
import { ErrorSchema, IdSchema } from './schemas.js';

const describeJson = (description, schema) => ({ description, content: { 'application/json': { schema } } });

/** A form's `maxByteCount` is the limit of its file. This allows for the framing and the other fields. */
const FORM_OVERHEAD_BYTE_COUNT = 256 * 1024;

function createBodyLimitMiddleware({ form, maxByteCount = LIMITS.maxJsonByteCount }) {
  const maxSize = maxByteCount + (form ? FORM_OVERHEAD_BYTE_COUNT : 0);
  function throwTooLarge(byteCount) {
    throw new ApiError(413, 'body_too_large', `request body exceeds ${maxByteCount} bytes`, {
      details: { maxByteCount, byteCount },
    });
  }
  const limitChunkedBody = bodyLimit({ maxSize, onError: () => throwTooLarge(null) });

  // `bodyLimit` opens the body as a web stream, which is slow and, if left unread, resets the connection.
  return (honoContext, next) => {
    if (honoContext.req.header('transfer-encoding')) return limitChunkedBody(honoContext, next);
    const byteCount = Number(honoContext.req.header('content-length'));
    return byteCount > maxSize ? throwTooLarge(byteCount) : next();
  };
}

function describeRequest({ path, query, body, form }) {
  const parameterNames = [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => name);
  const request = { query };
  if (parameterNames.length > 0) {
    request.params = z.object(Object.fromEntries(parameterNames.map((name) => [name, IdSchema])));
  }
  if (body) request.body = { required: true, content: { 'application/json': { schema: body } } };
  if (form) request.body = { required: true, content: { 'multipart/form-data': { schema: form } } };
  return request;
}

function describeSuccess({ response, fileType }) {
  if (response) return describeJson('Success', response);
  if (!fileType) return { description: 'Success' };
  return {
    description: 'Success',
    content: { [fileType]: { schema: { type: 'string', format: 'binary' } } },
  };
}

function sendFile(honoContext, { content, contentType }) {
  return honoContext.body(content, 200, {
    'content-type': contentType,
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
}

/**
 * Adds a route to `app` and to its OpenAPI document.
 *
 * - `route.access` is required; see `createAccessMiddleware`.
 * - `route.query`, `route.body` (JSON) and `route.form` (multipart) are zod schemas. Path parameters are UUIDs.
 * - `route.handle(context, { params, query, body })` returns the value of `route.response`, if there is one.
 * - With `route.fileType`, a media type, it returns `{ content, contentType }` instead.
 */
export function registerRoute(app, route) {
  const { operationId, method, path, summary, access, response } = route;
  const status = route.status ?? (response || route.fileType ? 200 : 204);
  const middleware = [createAccessMiddleware(access)];
  if (route.body || route.form) {
    middleware.unshift(createBodyLimitMiddleware(route));
  }

  const definition = {
    operationId,
    method,
    path,
    summary,
    middleware,
    'x-access': access,
    security: access === 'public' ? [] : [{ authToken: [] }],
    request: describeRequest(route),
    responses: {
      [status]: describeSuccess(route),
      default: describeJson('Error', ErrorSchema),
    },
  };

  app.openapi(definition, async (honoContext) => {
    const { req } = honoContext;
    const result = await route.handle(honoContext.get('context'), {
      params: req.valid('param'),
      query: req.valid('query'),
      body: req.valid(route.form ? 'form' : 'json'),
    });
    if (route.fileType) return sendFile(honoContext, result);
    return response ? honoContext.json(result, status) : honoContext.body(null, status);
  });
}
