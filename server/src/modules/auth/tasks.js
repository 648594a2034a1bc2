import { and, eq, gt, lte } from 'drizzle-orm';
import { emailCodes, users } from '../../db/schema/accounts.js';
import { createExistingAccountEmail, createPasswordResetEmail, createSignUpEmail } from './emails.js';
import { generateCode } from './oneTimeCodes.js';

async function storeNewCode(database, emailCodeId) {
  const { code, codeHash } = await generateCode();
  await database.update(emailCodes).set({ codeHash }).where(eq(emailCodes.id, emailCodeId));
  return code;
}

/** Returns `{ subject, text }`, or null for a password reset without an account. */
async function prepareEmail(database, { id, email, purpose }) {
  const hasAccount = (await database.$count(users, eq(users.email, email))) > 0;
  if (purpose === 'sign_up') {
    return hasAccount ? createExistingAccountEmail() : createSignUpEmail(await storeNewCode(database, id));
  }
  return hasAccount ? createPasswordResetEmail(await storeNewCode(database, id)) : null;
}

/** Generates the code here, so that no job payload contains it. A retry sends a new code. */
export async function sendEmailCode({ database, adapters }, { emailCodeId }) {
  const [emailCode] = await database
    .select()
    .from(emailCodes)
    .where(and(eq(emailCodes.id, emailCodeId), gt(emailCodes.expiresAt, adapters.clock.now())));
  if (!emailCode) return;
  const message = await prepareEmail(database, emailCode);
  if (message) await adapters.mailer.send({ to: emailCode.email, ...message });
}

/** Deletes an unused code and, by cascade, its pending sign-ups. */
export async function deleteExpiredEmailCode({ database, adapters }, { emailCodeId }) {
  await database
    .delete(emailCodes)
    .where(and(eq(emailCodes.id, emailCodeId), lte(emailCodes.expiresAt, adapters.clock.now())));
}
