import { OpenAPIHono } from '@hono/zod-openapi';
import { LIMITS } from '../constants.js';
import { routes } from '../modules/routes.js';
import { registerRoute } from './registerRoute.js';

export function createOpenApiDocument() {
  const app = new OpenAPIHono();
  app.openAPIRegistry.registerComponent('securitySchemes', 'authToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registerRoute(app, route);
  return app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Pledgeline API', version: '0.1.0', 'x-limits': LIMITS },
  });
}
