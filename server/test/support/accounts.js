import { randomUUID } from 'node:crypto';
import { requireSuccess } from './factories.js';
import { createHttpClient } from './httpClient.js';

export const PASSWORD = 'correct horse battery';
export const OTHER_PASSWORD = 'a different password';

export const generateEmail = () => `${randomUUID()}@example.com`;

/** Returns a six-digit code that differs from `code`. */
export const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

/** Returns the field code that `response` reports for the field `code`. */
export const getCodeError = (response) => response.body.error?.fields?.code;

/** Runs the due jobs and returns the emails to `email`, newest first. */
export async function deliverEmails(server, email) {
  await server.runDueJobs();
  return server.sentEmails.filter(({ to }) => to === email);
}

/** Returns the code in the newest email to `email`, or undefined. */
export async function receiveCode(server, email) {
  const [message] = await deliverEmails(server, email);
  return message?.subject.match(/\d{6}/)?.[0];
}

export function postSignUp(server, fields, headers) {
  const body = { displayName: 'Elena Alvarez', email: generateEmail(), password: PASSWORD, ...fields };
  return server.anonymous.post('/auth/sign-up', body, headers);
}

/** Signs up without confirming. Returns the body for `POST /auth/verify-email`. */
export async function startSignUp(server, { email = generateEmail(), password = PASSWORD, ...fields } = {}) {
  requireSuccess(await postSignUp(server, { email, password, ...fields }));
  return { email, password, code: await receiveCode(server, email) };
}

/** Signs up and confirms. Returns `{ id, email, token }` and the methods of `createHttpClient`. */
export async function createAccount(server) {
  const input = await startSignUp(server);
  const { token, user } = requireSuccess(await server.anonymous.post('/auth/verify-email', input));
  return { ...user, token, ...createHttpClient(server.url, token) };
}

/** Requests a reset code. Returns the body for `POST /auth/password-reset/confirm`. */
export async function startPasswordReset(server, email) {
  requireSuccess(await server.anonymous.post('/auth/password-reset', { email }));
  return { email, password: OTHER_PASSWORD, code: await receiveCode(server, email) };
}

export function postSignIn(server, email, password, headers) {
  return server.anonymous.post('/auth/sign-in', { email, password }, headers);
}
