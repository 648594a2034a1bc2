import { Hono } from 'hono';

/** `test-<account>-<suffix>`. Every such key works until it is revoked, and an account exists once it is used. */
const KEY_PATTERN = /^test-([a-z\d]+)-[a-z\d]+$/;

export const createTestKey = (accountId, keyNumber = 1) => `test-${accountId}-${keyNumber}`;

/** Returns `[userName, password]` of a Basic `authorization` header. */
export function readBasicAuthorization(request) {
  const encoded = request.header('authorization')?.match(/^Basic (.+)$/)?.[1] ?? '';
  return Buffer.from(encoded, 'base64').toString().split(':');
}

/**
 * Returns the parts that every fake CRM has: a Hono `app` that authenticates and sets the variable `account`,
 * and the controls for tests. `createErrorResponse(status)` returns the CRM's own error response.
 */
export function createFakeCrm({ readKey, createAccount, createErrorResponse }) {
  const accounts = new Map();
  const revokedKeys = new Set();
  const isKeyValid = (apiKey) => KEY_PATTERN.test(apiKey) && !revokedKeys.has(apiKey);

  function getAccount(apiKey) {
    const [, accountId] = apiKey.match(KEY_PATTERN);
    if (!accounts.has(accountId)) accounts.set(accountId, { ...createAccount(), faults: [], requests: [] });
    return accounts.get(accountId);
  }

  /**
   * Affects the next `count` requests of the account that match `request`, a pattern for "METHOD /path".
   * With `isApplied`, the request takes effect first. The response then waits for `onRequest()`, and has
   * `status` if one is given.
   */
  function injectFault(apiKey, { request, status, isApplied = false, onRequest, count = 1 }) {
    getAccount(apiKey).faults.push({ request: new RegExp(request), status, isApplied, onRequest, count });
  }

  const app = new Hono().use(async (honoContext, next) => {
    const { req } = honoContext;
    const apiKey = readKey(req);
    if (!isKeyValid(apiKey)) return createErrorResponse(401);
    const account = getAccount(apiKey);
    const requestLine = `${req.method} ${req.path}`;
    account.requests.push(requestLine);
    honoContext.set('account', account);

    const fault = account.faults.find(({ request, count }) => count > 0 && request.test(requestLine));
    if (!fault) return next();
    fault.count -= 1;
    if (fault.isApplied) await next();
    await fault.onRequest?.();
    if (fault.status) honoContext.res = createErrorResponse(fault.status);
    return honoContext.res;
  });

  return {
    app,
    accounts,
    getAccount,
    injectFault,
    isKeyValid,
    revokeKey: (apiKey) => revokedKeys.add(apiKey),
  };
}
