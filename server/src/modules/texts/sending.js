import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { isUniqueViolation, runTransaction } from '../../db/database.js';
import { texts } from '../../db/schema/texts.js';
import { ApiError, createFieldError, createNotFoundError } from '../../http/errors.js';
import { checkCallingHours, checkDestination } from '../contacts/callingRules.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { getUnavailableReason } from './availability.js';
import { composeText } from './composition.js';
import { enqueueDelivery } from './delivery.js';
import { findText, getSendingThread } from './queries.js';
import { appendText, lockCallThread, lockThread, publishThreadChange } from './threads.js';

const createTextIdError = (textId) => createFieldError('id', 'invalid', `id ${textId} is already in use`);

/** Returns the `texts` columns that queue a text to `thread` now. Throws a 409 error if a rule forbids it. */
function requireQueuedColumns(context, thread, { isOutsideHoursConfirmed }) {
  const { adapters, campaign } = context;
  if (thread.optOutSources.length > 0)
    throw new ApiError(409, 'do_not_call', `thread ${thread.id} is do-not-call`);
  const unavailableReason = getUnavailableReason(adapters, campaign);
  if (unavailableReason)
    throw new ApiError(409, unavailableReason, `campaign ${campaign.id} cannot send texts`);
  checkDestination(context, thread.e164);
  if (thread.isNumberObsolete) {
    const message = `the number of thread ${thread.id} was removed from its contact or is flagged as wrong`;
    throw new ApiError(409, 'number_obsolete', message, { details: { e164: thread.e164 } });
  }
  const now = adapters.clock.now();
  checkCallingHours(now, thread.timeZones, isOutsideHoursConfirmed);
  return { status: 'queued', queuedAt: now, campaignE164: campaign.callerIdE164, isOutsideHoursConfirmed };
}

async function insertText(transaction, context, threadId, { id, body, ...input }) {
  const storedText = await findText(transaction, id);
  if (storedText?.threadId === threadId && storedText.senderId === context.user.id) return;
  if (storedText) throw createTextIdError(id);

  const thread = await getSendingThread(transaction, context, threadId);
  const composedBody = composeText(body, thread);
  const columns = requireQueuedColumns(context, thread, input);
  await appendText(transaction, {
    ...columns,
    id,
    threadId,
    direction: 'out',
    body: composedBody,
    senderId: context.user.id,
    createdAt: columns.queuedAt,
  });
  await enqueueDelivery(transaction, id);
}

async function publishText(context, textId) {
  const text = await findText(context.database, textId);
  await publishThreadChange(context, text.threadId);
  return text;
}

async function consumeTextLimits(context) {
  await consumeRateLimit(context, 'textsPerUser', context.user.id);
  await consumeRateLimit(context, 'dailyTextsPerUser', context.user.id);
}

/** `lockTargetThread(transaction)` returns the thread of the text, with its number locked. */
async function queueText(context, { id = randomUUID(), ...input }, lockTargetThread) {
  await consumeTextLimits(context);
  await runTransaction(context.database, async (transaction) => {
    const thread = await lockTargetThread(transaction);
    await insertText(transaction, context, thread.id, { ...input, id });
  }).catch((error) => {
    throw isUniqueViolation(error, 'texts_pkey') ? createTextIdError(id) : error;
  });
  return publishText(context, id);
}

export function sendCallText(context, callId, { e164, ...input }) {
  return queueText(context, input, (transaction) => lockCallThread(transaction, callId, e164));
}

export function sendThreadText(context, threadId, input) {
  return queueText(context, input, (transaction) => lockThread(transaction, threadId));
}

/** Queues a failed text again. A text with any other status is returned unchanged. */
export async function retryText(context, { id: threadId, textId }, input) {
  await consumeTextLimits(context);
  await runTransaction(context.database, async (transaction) => {
    await lockThread(transaction, threadId);
    const [text] = await transaction.select().from(texts).where(eq(texts.id, textId)).for('update');
    if (text?.threadId !== threadId) throw createNotFoundError('text', textId);
    if (text.status !== 'failed') return;

    const columns = requireQueuedColumns(
      context,
      await getSendingThread(transaction, context, threadId),
      input,
    );
    await transaction
      .update(texts)
      .set({ ...columns, failureReason: null, providerId: null, sentAt: null })
      .where(eq(texts.id, textId));
    await enqueueDelivery(transaction, textId);
  });
  return publishText(context, textId);
}
