import { and, desc, eq } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { emailCodes, pendingSignUps, users } from '../../db/schema/accounts.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { publishAccessChange } from '../live/events.js';
import { revokeUserBrowsers } from '../extension/pairing.js';
import { consumeRateLimit, refundRateLimit, resetRateLimit } from '../rateLimits/service.js';
import { issueAuthToken, revokeAllAuthTokens, revokeAuthToken } from './authTokens.js';
import { checkEmailCode, consumeCodeEmailLimits, requestEmailCode } from './emailCodes.js';
import { consumeCode } from './oneTimeCodes.js';
import { hashPassword, verifyPassword } from './passwords.js';

async function issueCredentials(transaction, { id, email, displayName }) {
  return { token: await issueAuthToken(transaction, id), user: { id, email, displayName } };
}

export async function signUp(context, { displayName, email, password }) {
  await consumeCodeEmailLimits(context, email);
  const passwordHash = await hashPassword(password);
  await runTransaction(context.database, async (transaction) => {
    const emailCodeId = await requestEmailCode(transaction, context, { email, purpose: 'sign_up' });
    await transaction.insert(pendingSignUps).values({ emailCodeId, displayName, passwordHash });
  });
}

/** Returns the latest sign-up that was made with `password`, so that nobody confirms another person's. */
async function requirePendingSignUp(database, emailCodeId, password) {
  const candidates = await database
    .select()
    .from(pendingSignUps)
    .where(eq(pendingSignUps.emailCodeId, emailCodeId))
    .orderBy(desc(pendingSignUps.createdAt));
  for (const candidate of candidates) {
    if (await verifyPassword(candidate.passwordHash, password)) return candidate;
  }
  throw createFieldError('code', 'wrong_code', 'code belongs to a sign-up with a different password');
}

export async function verifyEmail(context, { email, code, password }) {
  const emailCode = await checkEmailCode(context, { email, purpose: 'sign_up', code });
  const { displayName, passwordHash } = await requirePendingSignUp(context.database, emailCode.id, password);
  const credentials = await runTransaction(context.database, async (transaction) => {
    await consumeCode(transaction, emailCodes, emailCode);
    const [user] = await transaction.insert(users).values({ email, displayName, passwordHash }).returning();
    return issueCredentials(transaction, user);
  });
  await resetRateLimit(context, 'signInFailuresPerEmail', email);
  return credentials;
}

function createCredentialsError() {
  return new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
}

export async function signIn(context, { email, password }) {
  // Counted before the comparison and reverted on success, so concurrent guesses cannot exceed the limits.
  await consumeRateLimit(context, 'signInFailuresPerAddress', context.clientAddress);
  await consumeRateLimit(context, 'signInFailuresPerEmail', email);
  const [user] = await context.database.select().from(users).where(eq(users.email, email));
  if (!(await verifyPassword(user?.passwordHash, password))) throw createCredentialsError();

  const credentials = await runTransaction(context.database, async (transaction) => {
    // The lock orders this against a concurrent reset, which must revoke every token of the old password.
    const [lockedUser] = await transaction
      .select()
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share');
    if (!lockedUser) throw createCredentialsError();
    return issueCredentials(transaction, lockedUser);
  });
  await refundRateLimit(context, 'signInFailuresPerAddress', context.clientAddress);
  await resetRateLimit(context, 'signInFailuresPerEmail', email);
  return credentials;
}

export async function requestPasswordReset(context, { email }) {
  await consumeCodeEmailLimits(context, email);
  await runTransaction(context.database, (transaction) =>
    requestEmailCode(transaction, context, { email, purpose: 'password_reset' }),
  );
}

export async function resetPassword(context, { email, code, password }) {
  const emailCode = await checkEmailCode(context, { email, purpose: 'password_reset', code });
  const passwordHash = await hashPassword(password);
  const credentials = await runTransaction(context.database, async (transaction) => {
    await consumeCode(transaction, emailCodes, emailCode);
    const [user] = await transaction
      .update(users)
      .set({ passwordHash })
      .where(eq(users.email, email))
      .returning();
    await revokeAllAuthTokens(transaction, user.id);
    await revokeUserBrowsers(transaction, { userId: user.id });
    return issueCredentials(transaction, user);
  });
  publishAccessChange(context, credentials.user.id);
  await resetRateLimit(context, 'signInFailuresPerEmail', email);
  return credentials;
}

export async function signOut(context) {
  await revokeAuthToken(context.database, context.tokenHash);
  publishAccessChange(context, context.user.id);
}
