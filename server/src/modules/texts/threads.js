import { and, desc, eq, isNull } from 'drizzle-orm';
import { acquireAdvisoryLock, queryRow, queryRows, runTransaction } from '../../db/database.js';
import { texts, threads } from '../../db/schema/texts.js';
import { createFieldError, createNotFoundError } from '../../http/errors.js';
import { lockCall } from '../calls/queries.js';
import { addNumberOptOut, addOptOuts, liftOptOuts } from '../contacts/optOuts.js';
import { lockContact } from '../contacts/queries.js';
import { publishListChange } from '../live/events.js';
import { createDoNotCallJobs } from '../sync/createJobs.js';
import { getThread } from './queries.js';

const MOBILE_LABEL_PATTERN = /mobile|cell/i;

/** Serializes the changes to a campaign's threads with `e164`. Take it after any contact lock. */
export function lockNumber(transaction, { campaignId, e164 }) {
  return acquireAdvisoryLock(transaction, `texts:${campaignId}:${e164}`);
}

/** Returns the `threads` row of `threadId`, with its number locked. */
export async function lockThread(transaction, threadId) {
  const [thread] = await transaction.select().from(threads).where(eq(threads.id, threadId));
  if (!thread) throw createNotFoundError('thread', threadId);
  await lockNumber(transaction, thread);
  return thread;
}

/** Returns the thread of `contactId` and `e164`. A new one takes over the texts from when `e164` was unknown. */
export async function findOrCreateThread(transaction, { campaignId, contactId, e164 }) {
  await lockNumber(transaction, { campaignId, e164 });
  const findThread = async (contactCondition) => {
    const condition = and(eq(threads.campaignId, campaignId), eq(threads.e164, e164), contactCondition);
    const [thread] = await transaction
      .select()
      .from(threads)
      .where(condition)
      .orderBy(desc(threads.lastSequence));
    return thread;
  };
  const contactThread = contactId && (await findThread(eq(threads.contactId, contactId)));
  if (contactThread) return contactThread;

  const unknownThread = await findThread(isNull(threads.contactId));
  const [thread] = await (
    unknownThread
      ? transaction.update(threads).set({ contactId }).where(eq(threads.id, unknownThread.id))
      : transaction.insert(threads).values({ campaignId, contactId, e164 })
  ).returning();
  return thread;
}

function selectTextPhone({ phones }, e164) {
  const usablePhones = phones.filter((phone) => !phone.isWrongNumber);
  const phone = e164
    ? phones.find((candidate) => candidate.e164 === e164)
    : (usablePhones.find(({ label }) => MOBILE_LABEL_PATTERN.test(label)) ?? usablePhones[0]);
  if (!phone) throw createFieldError('e164', 'invalid', 'e164 must be one of the numbers of the contact');
  return phone;
}

/** Returns the `threads` row for the contact of `callId` on `e164`, and links it to that call. */
export async function lockCallThread(transaction, callId, e164) {
  const { campaignId, contactId, contact, isDeleted } = await lockCall(transaction, callId);
  if (isDeleted) throw createNotFoundError('call', callId);
  const phone = selectTextPhone(contact, e164);
  const thread = await findOrCreateThread(transaction, { campaignId, contactId, e164: phone.e164 });
  await transaction.update(threads).set({ callId }).where(eq(threads.id, thread.id));
  return thread;
}

export function openCallThread(context, callId, { e164 }) {
  return runTransaction(context.database, async (transaction) => {
    const thread = await lockCallThread(transaction, callId, e164);
    return getThread(transaction, context, thread.id);
  });
}

/** Inserts the `texts` row `columns` as the latest of its thread, whose number is locked. Returns the row. */
export async function appendText(transaction, columns) {
  const [text] = await transaction.insert(texts).values(columns).returning();
  await transaction.update(threads).set({ lastSequence: text.sequence }).where(eq(threads.id, text.threadId));
  return text;
}

export async function publishThreadChange({ database, liveEvents }, threadId) {
  const audience = await queryRow(
    database,
    `select campaign_id as "campaignId", array(
       select distinct principal_id from calls where contact_id = thread.contact_id and principal_id is not null
     ) as "principalIds" from threads thread where id = $1`,
    [threadId],
  );
  if (audience) liveEvents.publish({ type: 'texts.changed', ...audience, threadId });
}

export async function markThreadRead({ database, user }, threadId, { sequence }) {
  await queryRows(
    database,
    `insert into thread_reads (thread_id, user_id, sequence)
     select id, $2, least($3::bigint, coalesce(last_sequence, 0)) from threads where id = $1
     on conflict (thread_id, user_id) do update set sequence = greatest(thread_reads.sequence, excluded.sequence)`,
    [threadId, user.id, sequence],
  );
}

/** Adds a staff opt-out to the thread and its contact or, if `isOptedOut` is false, lifts all but a STOP. */
export async function setThreadOptOut(context, threadId, isOptedOut) {
  await runTransaction(context.database, async (transaction) => {
    const [{ campaignId, contactId, e164 }] = await transaction
      .select()
      .from(threads)
      .where(eq(threads.id, threadId));
    const contact = contactId && (await lockContact(transaction, contactId));
    if (!isOptedOut) {
      return liftOptOuts(transaction, {
        campaignId,
        contactId,
        phoneNumbers: [e164, ...(contact?.phoneNumbers ?? [])],
      });
    }
    await addNumberOptOut(transaction, { campaignId, e164, source: 'staff' });
    if (!contact) return;
    await addOptOuts(transaction, [contactId], 'staff');
    await createDoNotCallJobs(transaction, context, [contactId]);
  });
  publishListChange(context, context.campaign.id);
  return getThread(context.database, context, threadId);
}
