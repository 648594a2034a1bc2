import { and, eq, ne } from 'drizzle-orm';
import { authTokens } from '../../db/schema/accounts.js';
import { generateToken, hashText } from '../../utils/tokens.js';

/** Returns a new bearer token for `userId`. Only its hash is stored. */
export async function issueAuthToken(executor, userId) {
  const token = generateToken();
  await executor.insert(authTokens).values({ tokenHash: hashText(token), userId });
  return token;
}

export async function revokeAuthToken(executor, tokenHash) {
  await executor.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
}

export async function revokeAllAuthTokens(executor, userId) {
  await executor.delete(authTokens).where(eq(authTokens.userId, userId));
}

export async function revokeOtherAuthTokens(executor, userId, keptTokenHash) {
  await executor
    .delete(authTokens)
    .where(and(eq(authTokens.userId, userId), ne(authTokens.tokenHash, keptTokenHash)));
}
