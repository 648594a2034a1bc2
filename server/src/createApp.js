import { OpenAPIHono } from '@hono/zod-openapi';
import { getConnInfo } from '@hono/node-server/conninfo';
import { cors } from 'hono/cors';
import { ApiError, createValidationError, toApiError } from './http/errors.js';
import { createOpenApiDocument } from './http/openApi.js';
import { registerRoute } from './http/registerRoute.js';
import { createLiveEvents } from './modules/live/createLiveEvents.js';
import { createSocketHandler } from './modules/live/socket.js';
import { subscribeCallHandlers } from './modules/live/subscribeCallHandlers.js';
import { routes } from './modules/routes.js';
import { createCallbackRoutes } from './modules/texts/createCallbackRoutes.js';

/** Each of the `trustedProxyCount` proxies appends one address to X-Forwarded-For; earlier ones can be forged. */
function getClientAddress(honoContext, { trustedProxyCount }) {
  const forwardedAddresses =
    trustedProxyCount > 0 ? honoContext.req.header('x-forwarded-for')?.split(',') : null;
  return forwardedAddresses?.at(-trustedProxyCount)?.trim() ?? getConnInfo(honoContext).remote.address;
}

/**
 * Creates the HTTP application. Returns it with the `context` that services and tasks receive.
 * `adapters` is `{ clock, mailer, pushSender, sms, telephony }`. The last three are null if they are not configured.
 */
export function createApp({ config, database, adapters, logger }) {
  const context = { config, database, adapters, logger, liveEvents: createLiveEvents({ database, logger }) };
  const app = new OpenAPIHono({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(result.error);
    },
  });

  if (config.corsOrigins.length > 0) app.use(cors({ origin: config.corsOrigins, maxAge: 600 }));
  app.use((honoContext, next) => {
    honoContext.set('context', { ...context, clientAddress: getClientAddress(honoContext, config) });
    return next();
  });
  for (const route of routes) registerRoute(app, route);
  app.get('/live', createSocketHandler(context));
  if (adapters.sms) app.route('/sms', createCallbackRoutes(context));

  let openApiDocument;
  app.get('/openapi.json', (honoContext) => honoContext.json((openApiDocument ??= createOpenApiDocument())));

  app.notFound(({ req }) => {
    throw new ApiError(404, 'not_found', `no route matches ${req.method} ${req.path}`);
  });
  app.onError((error, honoContext) => {
    const { status, code, message, fields, details } = toApiError(error, logger);
    return honoContext.json({ error: { code, message, fields, details } }, status);
  });

  subscribeCallHandlers(context);
  return { app, context };
}
