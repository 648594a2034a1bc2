import { verify } from '@node-rs/argon2';
import { expect, it, vi } from 'vitest';
import {
  createAccount,
  deliverEmails,
  generateEmail,
  getCodeError,
  getWrongCode,
  OTHER_PASSWORD,
  PASSWORD,
  postSignIn,
  startPasswordReset,
  startSignUp,
} from './support/accounts.js';
import { createTeam, requireSuccess } from './support/factories.js';
import { createHttpClient } from './support/httpClient.js';
import { subscribeSocket } from './support/socketClient.js';
import { setUpTestServer } from './support/testServer.js';

vi.mock('@node-rs/argon2', { spy: true });

const server = setUpTestServer();
const postResetRequest = (email) => server.anonymous.post('/auth/password-reset', { email });
const postConfirmation = (input) => server.anonymous.post('/auth/password-reset/confirm', input);

async function resetPassword(email) {
  return requireSuccess(await postConfirmation(await startPasswordReset(server, email)));
}

async function guessWrongCodes(input, guessCount) {
  const responses = [];
  for (let index = 0; index < guessCount; index += 1) {
    responses.push(await postConfirmation({ ...input, code: getWrongCode(input.code) }));
  }
  return responses;
}

it('signs the user in', async () => {
  const { id, email } = await createAccount(server);

  const { token } = await resetPassword(email);

  expect((await createHttpClient(server.url, token).get('/me')).body.id).toBe(id);
});

it('replaces the password', async () => {
  const { email } = await createAccount(server);

  await resetPassword(email);

  expect((await postSignIn(server, email, PASSWORD)).status).toBe(401);
  expect((await postSignIn(server, email, OTHER_PASSWORD)).status).toBe(200);
});

it('revokes earlier tokens', async () => {
  const account = await createAccount(server);

  await resetPassword(account.email);

  expect((await account.get('/me')).status).toBe(401);
});

it('revokes nothing before the code is confirmed', async () => {
  const account = await createAccount(server);

  await startPasswordReset(server, account.email);

  expect((await account.get('/me')).status).toBe(200);
});

it("closes the user's open sockets", async () => {
  const { staff } = await createTeam(server);
  const socket = await subscribeSocket(server.url, staff);

  await resetPassword(staff.email);

  expect(await socket.waitForClose()).toBe(4401);
});

it('rejects a sign-in whose password was verified while the reset committed', async () => {
  const { email } = await createAccount(server);
  const input = await startPasswordReset(server, email);
  verify.mockImplementationOnce(async () => {
    requireSuccess(await postConfirmation(input));
    return true;
  });

  expect((await postSignIn(server, email, PASSWORD)).status).toBe(401);
});

it('accepts a code only once', async () => {
  const input = await startPasswordReset(server, (await createAccount(server)).email);
  requireSuccess(await postConfirmation(input));

  expect(getCodeError(await postConfirmation(input))).toBe('expired_code');
});

it('rejects a code after 10 minutes', async () => {
  const input = await startPasswordReset(server, (await createAccount(server)).email);
  await server.clock.advance(10 * 60_000);

  expect(getCodeError(await postConfirmation(input))).toBe('expired_code');
});

it('rejects a code after 5 wrong guesses', async () => {
  const input = await startPasswordReset(server, (await createAccount(server)).email);
  await guessWrongCodes(input, 5);

  expect(getCodeError(await postConfirmation(input))).toBe('expired_code');
});

it('rejects a sign-up code', async () => {
  expect(getCodeError(await postConfirmation(await startSignUp(server)))).toBe('expired_code');
});

it('rejects a short password', async () => {
  const input = await startPasswordReset(server, (await createAccount(server)).email);

  const { body } = await postConfirmation({ ...input, password: 'too short' });

  expect(body.error.fields).toEqual({ password: 'too_short' });
});

it('answers a request for an unknown email like any other', async () => {
  const { email } = await createAccount(server);

  expect(await postResetRequest(generateEmail())).toEqual(await postResetRequest(email));
});

it('answers guesses for an unknown email like any other', async () => {
  const knownInput = await startPasswordReset(server, (await createAccount(server)).email);
  const unknownInput = await startPasswordReset(server, generateEmail());

  expect(await guessWrongCodes(unknownInput, 6)).toEqual(await guessWrongCodes(knownInput, 6));
});

it('sends nothing to an unknown email', async () => {
  const email = generateEmail();

  requireSuccess(await postResetRequest(email));

  expect(await deliverEmails(server, email)).toEqual([]);
});
