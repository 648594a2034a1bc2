import { eq } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { userPhoneCodes, userPhones } from '../../db/schema/lines.js';
import { checkCode, consumeCode } from '../auth/oneTimeCodes.js';
import { prepareCodeCall, speakCode } from '../campaigns/codeCalls.js';
import { closeLine } from './line.js';

/** Returns `{ e164 }` with the verified number of `userId`, or with null. */
export async function findUserPhone(executor, userId) {
  const [phone] = await executor.select().from(userPhones).where(eq(userPhones.userId, userId));
  return { e164: phone?.e164 ?? null };
}

export async function placePhoneCodeCall(context, { phone, country }) {
  const codeCall = await prepareCodeCall(context, { phoneText: phone, country, fieldName: 'phone' });
  await context.database
    .insert(userPhoneCodes)
    .values({ userId: context.user.id, ...codeCall.columns })
    .onConflictDoUpdate({ target: userPhoneCodes.userId, set: codeCall.columns });
  await speakCode(context, codeCall);
}

export async function verifyPhone(context, { code }) {
  const userId = context.user.id;
  const codeRow = await checkCode(context, userPhoneCodes, eq(userPhoneCodes.userId, userId), code);
  const { e164 } = codeRow;
  const previousPhone = await findUserPhone(context.database, userId);
  await runTransaction(context.database, async (transaction) => {
    await consumeCode(transaction, userPhoneCodes, codeRow);
    await transaction
      .insert(userPhones)
      .values({ userId, e164 })
      .onConflictDoUpdate({ target: userPhones.userId, set: { e164 } });
  });
  // An open line would connect the next call to the previous number.
  if (previousPhone.e164 && previousPhone.e164 !== e164) await closeLine(context, userId);
  return { e164 };
}

export async function deletePhone(context) {
  await context.database.delete(userPhones).where(eq(userPhones.userId, context.user.id));
  await closeLine(context, context.user.id);
}
