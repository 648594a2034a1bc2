import { and, eq } from 'drizzle-orm';
import { emailCodes } from '../../db/schema/accounts.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { checkCode, getInitialCodeColumns } from './oneTimeCodes.js';

const CLEANUP_DELAY_MS = 60 * 60 * 1000;

export async function consumeCodeEmailLimits(context, email) {
  await consumeRateLimit(context, 'codeEmailsPerAddress', context.clientAddress);
  await consumeRateLimit(context, 'codeEmailsPerEmail', email);
  await consumeRateLimit(context, 'dailyCodeEmailsPerEmail', email);
}

/**
 * Invalidates the previous code for `email` and `purpose`, enqueues a new one and returns its row's id.
 * Only the job reads `users`, so the request's duration does not depend on whether an account exists.
 */
export async function requestEmailCode(transaction, { adapters }, { email, purpose }) {
  const codeColumns = getInitialCodeColumns(adapters.clock, null);
  const [{ emailCodeId }] = await transaction
    .insert(emailCodes)
    .values({ email, purpose, ...codeColumns })
    .onConflictDoUpdate({ target: [emailCodes.email, emailCodes.purpose], set: codeColumns })
    .returning({ emailCodeId: emailCodes.id });
  const payload = { emailCodeId };
  await enqueueJob(transaction, 'sendEmailCode', payload, { jobKey: `sendEmailCode:${emailCodeId}` });
  await enqueueJob(transaction, 'deleteExpiredEmailCode', payload, {
    jobKey: `deleteExpiredEmailCode:${emailCodeId}`,
    delayMs: CLEANUP_DELAY_MS,
  });
  return emailCodeId;
}

export function checkEmailCode(context, { email, purpose, code }) {
  const condition = and(eq(emailCodes.email, email), eq(emailCodes.purpose, purpose));
  return checkCode(context, emailCodes, condition, code);
}
