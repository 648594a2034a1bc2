import { verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { authTokens } from '../src/db/schema/accounts.js';
import { hashText } from '../src/utils/tokens.js';
import {
  createAccount,
  generateEmail,
  OTHER_PASSWORD,
  PASSWORD,
  postSignIn,
  startSignUp,
} from './support/accounts.js';
import { createTeam, requireSuccess } from './support/factories.js';
import { createHttpClient } from './support/httpClient.js';
import { subscribeSocket } from './support/socketClient.js';
import { setUpTestServer } from './support/testServer.js';

vi.mock('@node-rs/argon2', { spy: true });

const server = setUpTestServer();

describe('sign-in', () => {
  it('returns a token for the account, whatever the case of the email', async () => {
    const { id, email } = await createAccount(server);

    const { token } = requireSuccess(await postSignIn(server, email.toUpperCase(), PASSWORD));

    expect((await createHttpClient(server.url, token).get('/me')).body.id).toBe(id);
  });

  it('rejects a wrong password', async () => {
    const { email } = await createAccount(server);

    const { status, body } = await postSignIn(server, email, OTHER_PASSWORD);

    expect([status, body.error.code]).toEqual([401, 'invalid_credentials']);
  });

  it('answers an unknown email like a wrong password', async () => {
    const { email } = await createAccount(server);

    const response = await postSignIn(server, generateEmail(), OTHER_PASSWORD);

    expect(response).toEqual(await postSignIn(server, email, OTHER_PASSWORD));
  });

  it('verifies a hash of the same cost for an unknown email', async () => {
    const { email } = await createAccount(server);
    verify.mockClear();

    await postSignIn(server, email, OTHER_PASSWORD);
    await postSignIn(server, generateEmail(), OTHER_PASSWORD);

    const hashParameters = verify.mock.calls.map(([passwordHash]) => passwordHash.split('$').slice(0, 4));
    expect(hashParameters).toEqual([hashParameters[0], hashParameters[0]]);
  });

  it('accepts the decomposed form of an accented password', async () => {
    const input = await startSignUp(server, { password: 'contraseña larga'.normalize('NFC') });
    requireSuccess(await server.anonymous.post('/auth/verify-email', input));

    expect((await postSignIn(server, input.email, input.password.normalize('NFD'))).status).toBe(200);
  });

  it('stores only the hash of the token', async () => {
    const { id, token } = await createAccount(server);

    const rows = await server.database.select().from(authTokens).where(eq(authTokens.userId, id));

    expect(rows).toEqual([{ tokenHash: hashText(token), userId: id, createdAt: expect.any(Date) }]);
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const account = await createAccount(server);

    expect((await account.post('/auth/sign-out')).status).toBe(204);

    expect((await account.get('/me')).body.error.code).toBe('unauthenticated');
  });

  it("keeps the user's other tokens", async () => {
    const account = await createAccount(server);
    const { token } = requireSuccess(await postSignIn(server, account.email, PASSWORD));

    requireSuccess(await account.post('/auth/sign-out'));

    expect((await createHttpClient(server.url, token).get('/me')).status).toBe(200);
  });

  it("closes the token's open socket", async () => {
    const { staff } = await createTeam(server);
    const socket = await subscribeSocket(server.url, staff);

    requireSuccess(await staff.post('/auth/sign-out'));

    expect(await socket.waitForClose()).toBe(4401);
  });
});
