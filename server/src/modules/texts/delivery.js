import { randomUUID } from 'node:crypto';
import { and, eq, ne, or } from 'drizzle-orm';
import { queryRow, runTransaction } from '../../db/database.js';
import { texts } from '../../db/schema/texts.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { isWithinCallingHours } from '../../utils/timeZones.js';
import { getContactTimeZones } from '../contacts/phoneTimeZones.js';
import { getUnavailableReason } from './availability.js';
import { requiresUnicode } from './composition.js';
import { IS_NUMBER_OBSOLETE, OPT_OUT_SOURCES_OF_THREAD, THREADS_WITH_CONTACTS } from './queries.js';
import { publishThreadChange } from './threads.js';

const MINUTE_MS = 60_000;
const LINK_RETRY_DELAY_MS = 15_000;
const CALLING_HOURS_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** Longer than the gateway's request timeout. */
const SUBMISSION_TIMEOUT_MS = 2 * MINUTE_MS;
/** Confirming a text at 21:05 does not confirm its release at 03:00. */
const CONFIRMATION_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_QUEUE_TIME_MS = 24 * 60 * MINUTE_MS;

const QUEUED_TEXT_QUERY = `
  select message.thread_id as "threadId", message.body, message.campaign_e164 as "campaignE164",
    message.queued_at as "queuedAt", message.is_automatic as "isAutomatic",
    message.is_outside_hours_confirmed as "isOutsideHoursConfirmed", thread.e164, contact.time_zone as "timeZone",
    campaign.caller_id_e164 as "callerIdE164", campaign.caller_id_verified as "callerIdVerified",
    ${OPT_OUT_SOURCES_OF_THREAD} as "optOutSources", ${IS_NUMBER_OBSOLETE} as "isNumberObsolete"
  from ${THREADS_WITH_CONTACTS}
  join texts message on message.thread_id = thread.id
  join campaigns campaign on campaign.id = thread.campaign_id
  where message.id = $1 and message.status = 'queued' and message.provider_id is null
  for update of message`;

export function enqueueDelivery(executor, textId, delayMs) {
  return enqueueJob(executor, 'deliverText', { textId }, { delayMs });
}

function getFailureReason(adapters, text, now) {
  if (text.optOutSources.length > 0 && !text.isAutomatic) return 'opted_out';
  if (text.isNumberObsolete) return 'rejected';
  if (getUnavailableReason(adapters, text) || text.campaignE164 !== text.callerIdE164)
    return 'sender_changed';
  return now - text.queuedAt > MAX_QUEUE_TIME_MS ? 'expired' : null;
}

async function isReleasable(text, now) {
  if (text.isOutsideHoursConfirmed && now - text.queuedAt < CONFIRMATION_LIFETIME_MS) return true;
  return isWithinCallingHours(now, await getContactTimeZones(text, text.e164));
}

/**
 * Checks the rules again, then fails, postpones or claims a queued text. Returns it with a `providerId` if it is
 * claimed, and without one if it has failed. No other job submits a claimed text.
 */
async function claimText(transaction, { adapters }, textId) {
  const text = await queryRow(transaction, QUEUED_TEXT_QUERY, [textId]);
  if (!text) return null;
  const now = adapters.clock.now();
  const failureReason = getFailureReason(adapters, text, now);
  if (failureReason) {
    await transaction.update(texts).set({ status: 'failed', failureReason }).where(eq(texts.id, textId));
    return text;
  }
  if (!(await isReleasable(text, now))) {
    await enqueueDelivery(transaction, textId, CALLING_HOURS_RETRY_DELAY_MS);
    return null;
  }
  const providerId = randomUUID();
  await transaction.update(texts).set({ providerId }).where(eq(texts.id, textId));
  const options = { delayMs: SUBMISSION_TIMEOUT_MS, jobKey: `text-submission:${textId}` };
  await enqueueJob(transaction, 'expireTextSubmission', { providerId }, options);
  return { ...text, providerId };
}

/** Sets `changes` on the text of the submission `providerId` if it matches `condition`. */
async function updateSubmission(context, providerId, condition, changes) {
  const [text] = await context.database
    .update(texts)
    .set(changes)
    .where(and(eq(texts.providerId, providerId), eq(texts.direction, 'out'), condition))
    .returning({ threadId: texts.threadId });
  if (text) await publishThreadChange(context, text.threadId);
}

/** Applies the receipt `status`. Receipts repeat and arrive in any order, so a status never moves back. */
export async function recordReceipt(context, { providerId, status }) {
  const isUnsettled = or(eq(texts.status, 'queued'), eq(texts.failureReason, 'unconfirmed'));
  if (status === 'failed') {
    const condition = or(isUnsettled, eq(texts.status, 'sent'));
    return updateSubmission(context, providerId, condition, { status, failureReason: 'rejected' });
  }
  const sentAt = context.adapters.clock.now();
  await updateSubmission(context, providerId, isUnsettled, { status, failureReason: null, sentAt });
  if (status === 'delivered')
    await updateSubmission(context, providerId, ne(texts.status, status), { status, failureReason: null });
}

/** Fails a submission with no known outcome. The gateway may have sent it, so only a user can retry it. */
export function expireTextSubmission(context, { providerId }) {
  const changes = { status: 'failed', failureReason: 'unconfirmed' };
  return updateSubmission(context, providerId, eq(texts.status, 'queued'), changes);
}

/** Submits a queued text at most once. While the carrier link is down, the text stays queued. */
export async function deliverText(context, { textId }) {
  const { database, adapters, logger } = context;
  const text = await runTransaction(database, (transaction) => claimText(transaction, context, textId));
  if (!text) return;
  const { providerId, body } = text;
  if (!providerId) return publishThreadChange(context, text.threadId);

  const message = {
    providerId,
    from: text.campaignE164,
    to: text.e164,
    body,
    isUnicode: requiresUnicode(body),
  };
  const status = await adapters.sms.send(message).catch((error) => {
    logger.warn({ error, textId }, 'submitting a text failed');
    return 'unknown';
  });
  if (status === 'unknown') return expireTextSubmission(context, { providerId });
  if (status !== 'unavailable') return recordReceipt(context, { providerId, status });

  await runTransaction(database, async (transaction) => {
    await transaction.update(texts).set({ providerId: null }).where(eq(texts.providerId, providerId));
    await enqueueDelivery(transaction, textId, LINK_RETRY_DELAY_MS);
  });
}
