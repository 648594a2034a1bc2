import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { createFieldError } from '../../http/errors.js';
import { hashPassword, verifyPassword } from './passwords.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;
const MAX_GUESS_COUNT = 5;

/** Returns `{ code, codeHash }`. The hash is Argon2, because a fast hash of six digits is easy to invert. */
export async function generateCode() {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  return { code, codeHash: await hashPassword(code) };
}

/** Returns the values of `defineCodeColumns` for a code that is requested now. */
export function getInitialCodeColumns(clock, codeHash) {
  return { codeHash, guessCount: 0, expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MIN) };
}

function createExpiredCodeError() {
  const message = `no code is pending: it expired, was used or reached ${MAX_GUESS_COUNT} guesses`;
  return createFieldError('code', 'expired_code', message);
}

/**
 * Returns the row of `table` that `condition` selects, if `code` matches it. Otherwise throws a 422 error.
 * The guess is committed before the comparison, so concurrent requests share the guess limit.
 */
export async function checkCode({ database, adapters }, table, condition, code) {
  const [codeRow] = await database
    .update(table)
    .set({ guessCount: sql`${table.guessCount} + 1` })
    .where(and(condition, lt(table.guessCount, MAX_GUESS_COUNT), gt(table.expiresAt, adapters.clock.now())))
    .returning();
  if (!codeRow) throw createExpiredCodeError();
  if (!(await verifyPassword(codeRow.codeHash, code))) {
    throw createFieldError('code', 'wrong_code', 'code does not match the latest code');
  }
  return codeRow;
}

/** Deletes the result of `checkCode`. Throws a 422 error if a concurrent request used or replaced it. */
export async function consumeCode(transaction, table, { codeHash }) {
  const { rowCount } = await transaction.delete(table).where(eq(table.codeHash, codeHash));
  if (rowCount === 0) throw createExpiredCodeError();
}
