import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { rateLimits } from '../src/db/schema/rateLimits.js';
import { RATE_LIMITS } from '../src/modules/rateLimits/service.js';
import {
  createAccount,
  generateEmail,
  OTHER_PASSWORD,
  PASSWORD,
  postSignIn,
  postSignUp,
  startPasswordReset,
} from './support/accounts.js';
import { requireSuccess } from './support/factories.js';
import { setUpTestServer } from './support/testServer.js';

const {
  signInFailuresPerEmail,
  signInFailuresPerAddress,
  codeEmailsPerEmail,
  dailyCodeEmailsPerEmail,
  codeEmailsPerAddress,
} = RATE_LIMITS;
const OTHER_ADDRESS_HEADERS = { 'x-forwarded-for': '192.0.2.7' };

const server = setUpTestServer({ config: { trustedProxyCount: 1 } });
beforeEach(() => server.database.delete(rateLimits));

/** Calls `sendRequest` concurrently and returns the number of responses for each status. */
async function countStatuses(requestCount, sendRequest) {
  const statusCounts = {};
  for (const { status } of await Promise.all(Array.from({ length: requestCount }, () => sendRequest()))) {
    statusCounts[status] = (statusCounts[status] ?? 0) + 1;
  }
  return statusCounts;
}

/** rate-limiter-flexible reads the system time, not the injected clock. */
function advanceSystemTime(durationSec) {
  vi.setSystemTime(Date.now() + durationSec * 1000);
  onTestFinished(() => vi.useRealTimers());
}

const failSignIns = (email, failureCount) =>
  countStatuses(failureCount, () => postSignIn(server, email, OTHER_PASSWORD));
const postResetRequest = (email, headers) =>
  server.anonymous.post('/auth/password-reset', { email }, headers);

describe('sign-in failures', () => {
  it('are limited per email under concurrent requests, also without an account', async () => {
    const statusCounts = await failSignIns(generateEmail(), signInFailuresPerEmail.points + 5);

    expect(statusCounts).toEqual({ 401: signInFailuresPerEmail.points, 429: 5 });
  });

  it('block the correct password from any address and report when to retry', async () => {
    const { email } = await createAccount(server);
    await failSignIns(email, signInFailuresPerEmail.points);

    const { body } = await postSignIn(server, email, PASSWORD, OTHER_ADDRESS_HEADERS);

    expect(body.error.code).toBe('rate_limited');
    expect(body.error.details.retryAfterSec).toBeGreaterThan(0);
    expect(body.error.details.retryAfterSec).toBeLessThanOrEqual(signInFailuresPerEmail.duration);
  });

  it('expire at the end of the window', async () => {
    const { email } = await createAccount(server);
    await failSignIns(email, signInFailuresPerEmail.points);

    advanceSystemTime(signInFailuresPerEmail.duration);

    expect((await postSignIn(server, email, PASSWORD)).status).toBe(200);
  });

  it('are cleared by a successful sign-in', async () => {
    const { email } = await createAccount(server);
    await failSignIns(email, signInFailuresPerEmail.points - 1);

    requireSuccess(await postSignIn(server, email, PASSWORD));

    expect(await failSignIns(email, 2)).toEqual({ 401: 2 });
  });

  it('are cleared by a password reset', async () => {
    const { email } = await createAccount(server);
    await failSignIns(email, signInFailuresPerEmail.points);
    const input = await startPasswordReset(server, email);

    requireSuccess(await server.anonymous.post('/auth/password-reset/confirm', input));

    expect((await postSignIn(server, email, input.password)).status).toBe(200);
  });

  it('are limited per address, where a success does not count', async () => {
    const { email } = await createAccount(server);
    requireSuccess(await postSignIn(server, email, PASSWORD));

    const statusCounts = await countStatuses(signInFailuresPerAddress.points + 1, () =>
      postSignIn(server, generateEmail(), PASSWORD),
    );

    expect(statusCounts).toEqual({ 401: signInFailuresPerAddress.points, 429: 1 });
    expect((await postSignIn(server, email, PASSWORD, OTHER_ADDRESS_HEADERS)).status).toBe(200);
  });
});

describe('code emails', () => {
  it('share one limit per email between sign-up and password reset', async () => {
    const email = generateEmail();

    const statusCounts = await countStatuses(codeEmailsPerEmail.points, () => postSignUp(server, { email }));

    expect(statusCounts).toEqual({ 202: codeEmailsPerEmail.points });
    expect((await postResetRequest(email, OTHER_ADDRESS_HEADERS)).status).toBe(429);
  });

  it('are limited per email and day', async () => {
    const email = generateEmail();
    for (let index = 0; index < dailyCodeEmailsPerEmail.points; index += 1) {
      requireSuccess(await postResetRequest(email));
      advanceSystemTime(codeEmailsPerEmail.duration);
    }

    expect((await postResetRequest(email)).status).toBe(429);
  });

  it('are limited per address', async () => {
    const statusCounts = await countStatuses(codeEmailsPerAddress.points + 1, () =>
      postResetRequest(generateEmail()),
    );

    expect(statusCounts).toEqual({ 202: codeEmailsPerAddress.points, 429: 1 });
    expect((await postResetRequest(generateEmail(), OTHER_ADDRESS_HEADERS)).status).toBe(202);
  });
});
