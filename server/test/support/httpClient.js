import { routes } from '../../src/modules/routes.js';
import { ErrorSchema } from '../../src/http/schemas.js';

function findRoute(method, path) {
  const [pathname] = path.split('?');
  return routes.find(
    (route) =>
      route.method === method && new RegExp(`^${route.path.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname),
  );
}

/** Returns `get`, `post`, `put`, `patch` and `delete`. Each response is checked against its route's schema. */
export function createHttpClient(baseUrl, token) {
  async function sendRequest(method, path, body, extraHeaders) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    const responseBody = text ? JSON.parse(text) : null;
    (response.ok ? findRoute(method, path)?.response : ErrorSchema)?.parse(responseBody);
    return { status: response.status, body: responseBody };
  }

  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(methods.map((method) => [method, (...args) => sendRequest(method, ...args)]));
}
