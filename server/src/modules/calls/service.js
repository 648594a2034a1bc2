import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { acquireAdvisoryLock, runTransaction } from '../../db/database.js';
import { calls } from '../../db/schema/calls.js';
import { contacts } from '../../db/schema/contacts.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { lockContact } from '../contacts/queries.js';
import { getIndexedColumns } from '../contacts/searchText.js';
import { findContactByPhone, getContact, normalizePhones } from '../contacts/service.js';
import { publishContactChange } from '../live/events.js';
import { requireSession } from '../sessions/queries.js';
import { getCall, lockCall } from './queries.js';

async function insertContact(transaction, context, { contact, isDuplicatePhoneAllowed }) {
  const phones = normalizePhones(contact.phones, context.campaign.country);
  const indexedColumns = getIndexedColumns({ ...contact, phones });
  const duplicate = await findContactByPhone(transaction, context, indexedColumns.phoneNumbers);
  if (duplicate && !isDuplicatePhoneAllowed) {
    throw new ApiError(
      409,
      'duplicate_phone',
      `contact ${duplicate.id} already has one of the phone numbers`,
      {
        details: { contact: duplicate },
      },
    );
  }
  const [{ id }] = await transaction
    .insert(contacts)
    .values({ ...contact, ...indexedColumns, phones, campaignId: context.campaign.id })
    .returning({ id: contacts.id });
  return id;
}

export async function createCall(context, input) {
  const { id = randomUUID(), sessionId, askCents, priority, prepNotes } = input;
  if (input.contactId) await getContact(context, input.contactId);

  const contact = await runTransaction(context.database, async (transaction) => {
    // Serializes repeated requests with the same `id`, so that only the first inserts a contact.
    await acquireAdvisoryLock(transaction, id);
    if (await transaction.$count(calls, eq(calls.id, id))) return null;

    const session = sessionId ? await requireSession(transaction, context, sessionId) : null;
    const contactId = input.contactId ?? (await insertContact(transaction, context, input));
    const principalId = session ? session.principalId : context.principalScopeId;
    await transaction.insert(calls).values({
      id,
      campaignId: context.campaign.id,
      sessionId,
      principalId,
      contactId,
      askCents,
      priority,
      prepNotes,
    });
    return lockContact(transaction, contactId);
  });
  if (contact) publishContactChange(context, contact);
  return getCall(context, id);
}

/** Runs `update(transaction, call)` under the lock of the call's contact, then publishes the change. */
async function changeCall(context, callId, update) {
  const { contact } = await runTransaction(context.database, async (transaction) => {
    const call = await lockCall(transaction, callId);
    await update(transaction, call);
    return call;
  });
  publishContactChange(context, contact);
}

function setCallColumns(transaction, condition, columns) {
  return transaction
    .update(calls)
    .set({ ...columns, updatedAt: sql`now()` })
    .where(condition);
}

export async function updateCall(context, callId, { status, ...columns }) {
  await changeCall(context, callId, async (transaction, call) => {
    if (call.isDeleted) throw createNotFoundError('call', callId);
    await setCallColumns(transaction, eq(calls.id, callId), columns);
    if (!status) return;
    // A skip that was queued offline must not overwrite a result that was saved meanwhile.
    const requiredStatus = status === 'skipped' ? 'pending' : 'skipped';
    await setCallColumns(transaction, and(eq(calls.id, callId), eq(calls.status, requiredStatus)), {
      status,
    });
  });
  return getCall(context, callId);
}

export async function deleteCall(context, callId) {
  const deletedAt = context.adapters.clock.now();
  await changeCall(context, callId, (transaction) =>
    setCallColumns(transaction, eq(calls.id, callId), { deletedAt }),
  );
}

export async function restoreCall(context, callId) {
  await changeCall(context, callId, (transaction) =>
    setCallColumns(transaction, eq(calls.id, callId), { deletedAt: null }),
  );
  return getCall(context, callId);
}
