import { queryRow } from '../../db/database.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';

const IDLE_TIMEOUT_MS = 10 * 60_000;

export async function getLine({ adapters, user }) {
  return { isOpen: (await adapters.telephony?.isLineOpen(user.id)) ?? false };
}

export async function closeLine({ adapters }, userId) {
  await adapters.telephony?.closeLine(userId);
}

/** Restarts the idle timeout of the line of `userId`. */
export function scheduleIdleLineClose(transaction, userId) {
  const options = { delayMs: IDLE_TIMEOUT_MS, jobKey: `closeIdleLine:${userId}` };
  return enqueueJob(transaction, 'closeIdleLine', { userId }, options);
}

/** Closes the line of `userId` unless a call is on it. */
export async function closeIdleLine(context, { userId }) {
  const liveAttempt = await queryRow(
    context.database,
    `select id from attempts where caller_id = $1 and ended_at is null and channel = 'phone'`,
    [userId],
  );
  if (!liveAttempt) await closeLine(context, userId);
}
