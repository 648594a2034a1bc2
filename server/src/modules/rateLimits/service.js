import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../../db/schema/rateLimits.js';
import { ApiError } from '../../http/errors.js';
import { hashText } from '../../utils/tokens.js';

const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;
const DAY_SEC = 24 * HOUR_SEC;

/**
 * Each limit allows `points` requests per key in `duration` seconds of system time.
 * A client address can be a whole office behind one NAT. Each new code allows further guesses,
 * so the daily limits bound the guesses against one email or number.
 */
export const RATE_LIMITS = {
  signInFailuresPerEmail: { points: 10, duration: 15 * MINUTE_SEC },
  signInFailuresPerAddress: { points: 100, duration: 15 * MINUTE_SEC },
  codeEmailsPerEmail: { points: 5, duration: 15 * MINUTE_SEC },
  dailyCodeEmailsPerEmail: { points: 15, duration: DAY_SEC },
  codeEmailsPerAddress: { points: 200, duration: 10 * MINUTE_SEC },
  passwordFailuresPerUser: { points: 10, duration: 15 * MINUTE_SEC },
  dailyInvitationsPerUser: { points: 50, duration: DAY_SEC },
  dailyInvitationsPerRecipient: { points: 5, duration: DAY_SEC },
  invitationGuessesPerUser: { points: 10, duration: HOUR_SEC },
  invitationGuessesPerAddress: { points: 100, duration: HOUR_SEC },
  pairingCodesPerUser: { points: 30, duration: HOUR_SEC },
  pairingFailuresPerAddress: { points: 30, duration: 15 * MINUTE_SEC },
  profilesPerBrowser: { points: 60, duration: MINUTE_SEC },
  keyChecksPerUser: { points: 30, duration: HOUR_SEC },
  dialsPerUser: { points: 30, duration: MINUTE_SEC },
  dailyDialsPerUser: { points: 2000, duration: DAY_SEC },
  textsPerUser: { points: 60, duration: MINUTE_SEC },
  dailyTextsPerUser: { points: 2000, duration: DAY_SEC },
  codeCallsPerUser: { points: 10, duration: HOUR_SEC },
  codeCallsPerNumber: { points: 5, duration: HOUR_SEC },
  dailyCodeCallsPerNumber: { points: 10, duration: DAY_SEC },
};

// A limiter has a timer that deletes expired rows, so each is created once per database.
const limitersByDatabase = new WeakMap();

function createLimiters(database) {
  const storeOptions = {
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
  };
  return Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([limitName, limit]) => [
      limitName,
      new RateLimiterPostgres({ ...storeOptions, ...limit, keyPrefix: limitName }),
    ]),
  );
}

function getLimiter(database, limitName) {
  if (!limitersByDatabase.has(database)) limitersByDatabase.set(database, createLimiters(database));
  return limitersByDatabase.get(database)[limitName];
}

/** Counts one request for `key`, which is stored hashed. Throws a 429 error if `limitName` is exceeded. */
export async function consumeRateLimit({ database }, limitName, key) {
  try {
    await getLimiter(database, limitName).consume(hashText(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSec = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError(429, 'rate_limited', `rate limit exceeded; retry after ${retryAfterSec} seconds`, {
      details: { retryAfterSec },
    });
  }
}

/** Reverts one `consumeRateLimit` call. */
export async function refundRateLimit({ database }, limitName, key) {
  await getLimiter(database, limitName).reward(hashText(key));
}

export async function resetRateLimit({ database }, limitName, key) {
  await getLimiter(database, limitName).delete(hashText(key));
}
