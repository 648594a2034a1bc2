import { z } from '@hono/zod-openapi';
import { bodyLimit } from 'hono/body-limit';
import { LIMITS } from '../constants.js';
import { createAccessMiddleware } from '../middleware/access.js';
import { ApiError } from './errors.js';
import { ErrorSchema, IdSchema } from './schemas.js';

const describeJson = (description, schema) => ({ description, content: { 'application/json': { schema } } });

function createBodyLimitMiddleware(maxByteCount) {
  return bodyLimit({
    maxSize: maxByteCount,
    onError: (honoContext) => {
      const byteCount = Number(honoContext.req.header('content-length')) || null;
      throw new ApiError(413, 'body_too_large', `request body exceeds ${maxByteCount} bytes`, {
        details: { maxByteCount, byteCount },
      });
    },
  });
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

/**
 * Adds a route to `app` and to its OpenAPI document.
 *
 * - `route.access` is required; see `createAccessMiddleware`.
 * - `route.query`, `route.body` (JSON) and `route.form` (multipart) are zod schemas. Path parameters are UUIDs.
 * - `route.handle(context, { params, query, body })` returns the value of `route.response`, if there is one.
 */
export function registerRoute(app, route) {
  const { operationId, method, path, summary, access, response } = route;
  const status = route.status ?? (response ? 200 : 204);
  const middleware = [createAccessMiddleware(access)];
  if (route.body || route.form) {
    middleware.unshift(createBodyLimitMiddleware(route.maxByteCount ?? LIMITS.maxJsonByteCount));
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
      [status]: response ? describeJson('Success', response) : { description: 'Success' },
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
    return response ? honoContext.json(result, status) : honoContext.body(null, status);
  });
}
