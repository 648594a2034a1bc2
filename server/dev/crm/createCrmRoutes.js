import { Hono } from 'hono';
import { createNotFoundError } from '../../src/http/errors.js';

const KEY_PATH = '/:system/keys/:apiKey{test-[a-z0-9]+-[a-z0-9]+}';

/** Returns the routes under /dev/crm. A key names its account; see createFakeCrm.js. */
export function createCrmRoutes(crmFakes) {
  const routes = new Hono();

  function getFake(request) {
    const system = request.param('system');
    if (!Object.hasOwn(crmFakes, system)) throw createNotFoundError('CRM', system);
    return crmFakes[system];
  }

  routes.delete(KEY_PATH, ({ req, body }) => {
    getFake(req).revokeKey(req.param('apiKey'));
    return body(null, 204);
  });
  routes.get(`${KEY_PATH}/people`, ({ req, json }) =>
    json(getFake(req).getAccount(req.param('apiKey')).people),
  );
  routes.post(`${KEY_PATH}/people`, async ({ req, json }) =>
    json(getFake(req).addPerson(req.param('apiKey'), await req.json()), 201),
  );
  routes.post(`${KEY_PATH}/faults`, async ({ req, body }) => {
    const { request, status, count } = await req.json();
    getFake(req).injectFault(req.param('apiKey'), { request, status, count });
    return body(null, 204);
  });
  return routes;
}
