import { describe, expect, it, vi } from 'vitest';
import { queryRows } from '../src/db/database.js';
import {
  createAccount,
  deliverEmails,
  generateEmail,
  getCodeError,
  getWrongCode,
  OTHER_PASSWORD,
  PASSWORD,
  postSignIn,
  postSignUp,
  startSignUp,
} from './support/accounts.js';
import { requireSuccess } from './support/factories.js';
import { createHttpClient } from './support/httpClient.js';
import { setUpTestServer } from './support/testServer.js';

const MINUTE_MS = 60_000;

const server = setUpTestServer();
const postVerification = (input) => server.anonymous.post('/auth/verify-email', input);

async function guessWrongCodes(input, guessCount) {
  const wrongInput = { ...input, code: getWrongCode(input.code) };
  const responses = await Promise.all(Array.from({ length: guessCount }, () => postVerification(wrongInput)));
  return responses.map(getCodeError).sort();
}

describe('sign-up', () => {
  it('signs the user in once the emailed code is confirmed', async () => {
    const input = await startSignUp(server, { displayName: ' Elena Alvarez ' });

    const { token, user } = requireSuccess(await postVerification(input));

    expect(user).toEqual({ id: expect.any(String), email: input.email, displayName: 'Elena Alvarez' });
    expect((await createHttpClient(server.url, token).get('/me')).body).toEqual(user);
  });

  it('creates no account before the confirmation', async () => {
    const { email } = await startSignUp(server);

    expect((await postSignIn(server, email, PASSWORD)).status).toBe(401);
  });

  it('ignores the case of the email', async () => {
    const input = await startSignUp(server);

    const { body } = await postVerification({ ...input, email: input.email.toUpperCase() });

    expect(body.user.email).toBe(input.email);
  });

  it.each([
    ['a 9-character password', { password: 'x'.repeat(9) }, { password: 'too_short' }],
    ['a 201-character password', { password: 'x'.repeat(201) }, { password: 'too_long' }],
    ['a blank name', { displayName: ' ' }, { displayName: 'required' }],
    ['an email with a header', { email: 'a@example.com\r\nBcc: b@example.com' }, { email: 'invalid' }],
  ])('rejects %s', async (_, fields, expectedFields) => {
    expect((await postSignUp(server, fields)).body.error.fields).toEqual(expectedFields);
  });

  it.each([10, 200])('accepts a %i-character password', async (length) => {
    expect((await postSignUp(server, { password: 'x'.repeat(length) })).status).toBe(202);
  });

  it('keeps the submitted name out of the email', async () => {
    const { email } = await startSignUp(server, { displayName: 'Elena\r\nBcc: other@example.com' });

    const [message] = await deliverEmails(server, email);

    expect(JSON.stringify(message)).not.toMatch(/Elena|Bcc/);
  });

  it('stores neither the code nor the password in plain text', async () => {
    const { code, password } = await startSignUp(server);

    const rows = await queryRows(
      server.database,
      `select to_jsonb(c) as content from email_codes c
       union all select to_jsonb(p) from pending_sign_ups p
       union all select payload::jsonb from graphile_worker._private_jobs`,
    );

    const storedValues = rows.flatMap(({ content }) => Object.values(content));
    expect(storedValues).toContainEqual(expect.stringMatching(/^\$argon2id\$/));
    expect(storedValues).not.toContain(code);
    expect(storedValues).not.toContain(password);
  });

  it('sends a working code on retry after the mailer fails', async () => {
    const email = generateEmail();
    await server.runDueJobs();
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('SMTP connection refused'));
    requireSuccess(await postSignUp(server, { email }));
    await server.runDueJobs();
    await server.clock.advance(MINUTE_MS);

    const [{ subject }] = await deliverEmails(server, email);

    const [code] = subject.match(/\d{6}/);
    expect((await postVerification({ email, code, password: PASSWORD })).status).toBe(200);
  });

  it('deletes an unconfirmed sign-up after an hour', async () => {
    await startSignUp(server, { displayName: 'Unconfirmed' });
    await server.clock.advance(61 * MINUTE_MS);

    await server.runDueJobs();

    const query = `select id from pending_sign_ups where display_name = 'Unconfirmed'`;
    expect(await queryRows(server.database, query)).toEqual([]);
  });
});

describe('the confirmation code', () => {
  it('is valid after 9 minutes', async () => {
    const input = await startSignUp(server);
    await server.clock.advance(9 * MINUTE_MS);

    expect((await postVerification(input)).status).toBe(200);
  });

  it('expires after 10 minutes', async () => {
    const input = await startSignUp(server);
    await server.clock.advance(10 * MINUTE_MS);

    expect(getCodeError(await postVerification(input))).toBe('expired_code');
  });

  it('is accepted as the fifth guess', async () => {
    const input = await startSignUp(server);
    await guessWrongCodes(input, 4);

    expect((await postVerification(input)).status).toBe(200);
  });

  it('is rejected as the sixth guess', async () => {
    const input = await startSignUp(server);
    await guessWrongCodes(input, 5);

    expect(getCodeError(await postVerification(input))).toBe('expired_code');
  });

  it('is compared with only 5 of 20 concurrent guesses', async () => {
    const fieldCodes = await guessWrongCodes(await startSignUp(server), 20);

    expect(fieldCodes).toEqual([...Array(15).fill('expired_code'), ...Array(5).fill('wrong_code')]);
  });

  it('confirms only one of two concurrent requests', async () => {
    const input = await startSignUp(server);

    const responses = await Promise.all([postVerification(input), postVerification(input)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('is invalidated by a repeated sign-up', async () => {
    const input = await startSignUp(server);

    requireSuccess(await postSignUp(server, { email: input.email }));

    expect(getCodeError(await postVerification(input))).toBe('wrong_code');
  });

  it('can be requested again after the guesses are exhausted', async () => {
    const firstInput = await startSignUp(server);
    await guessWrongCodes(firstInput, 5);

    const secondInput = await startSignUp(server, { email: firstInput.email });

    expect((await postVerification(secondInput)).status).toBe(200);
  });
});

describe('two people who sign up with one email', () => {
  const owner = { displayName: 'Mailbox Owner', password: PASSWORD };
  const stranger = { displayName: 'Stranger', password: OTHER_PASSWORD };

  it.each([
    ['first', [owner, stranger]],
    ['second', [stranger, owner]],
  ])("keeps only the confirming person's name and password if they were %s", async (_, [first, second]) => {
    const { email } = await startSignUp(server, first);
    const { code } = await startSignUp(server, { ...second, email });

    requireSuccess(await postVerification({ email, code, password: owner.password }));

    expect((await postSignIn(server, email, stranger.password)).status).toBe(401);
    expect((await postSignIn(server, email, owner.password)).body.user.displayName).toBe(owner.displayName);
  });

  it('rejects the code with a password that no sign-up used', async () => {
    const input = await startSignUp(server, stranger);

    expect(getCodeError(await postVerification({ ...input, password: owner.password }))).toBe('wrong_code');
  });
});

describe('a sign-up for an existing account', () => {
  it('has the same response as any other', async () => {
    const { email } = await createAccount(server);

    expect(await postSignUp(server, { email })).toEqual(await postSignUp(server));
  });

  it('emails a notice without a code', async () => {
    const { email } = await createAccount(server);

    requireSuccess(await postSignUp(server, { email }));

    const [{ subject, text }] = await deliverEmails(server, email);
    expect(subject).toBe('You already have a Pledgeline account');
    expect(text).not.toMatch(/\d{6}/);
  });

  it('answers guesses like any other', async () => {
    const { email } = await createAccount(server);
    const existingInput = await startSignUp(server, { email });
    const newInput = await startSignUp(server);

    expect(await guessWrongCodes(existingInput, 6)).toEqual(await guessWrongCodes(newInput, 6));
  });

  it('does not change the password', async () => {
    const { email } = await createAccount(server);

    await startSignUp(server, { email, password: OTHER_PASSWORD });

    expect((await postSignIn(server, email, OTHER_PASSWORD)).status).toBe(401);
    expect((await postSignIn(server, email, PASSWORD)).status).toBe(200);
  });
});
