import { z } from '@hono/zod-openapi';
import { eq, sql } from 'drizzle-orm';
import { queryRow, queryRows, runTransaction } from '../../db/database.js';
import { contacts } from '../../db/schema/contacts.js';
import { createNotFoundError } from '../../http/errors.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import { IdSchema, NameSchema } from '../../http/schemas.js';
import { requirePhone } from '../../utils/phoneNumbers.js';
import { publishContactChange } from '../live/events.js';
import { getConsentColumns } from './callingRules.js';
import { copyNumberOptOuts, extendOptOuts } from './optOuts.js';
import { addPhoneTimeZones, CONTACT_COLUMNS, IS_CONTACT_VISIBLE, lockContact } from './queries.js';
import { buildSearchQuery, getIndexedColumns } from './searchText.js';

const CursorSchema = z.tuple([NameSchema, NameSchema, IdSchema]);
const FIRST_PAGE_KEY = ['', '', '00000000-0000-0000-0000-000000000000'];

// $1 is `principalScopeId` and $2 is the campaign id.

/** Returns a condition for the tsquery text `parameter`, in the form that `contacts_search_index` serves. */
const matchSearchQuery = (parameter) =>
  `array[campaign_id] @> array[$2::uuid] and to_tsvector('simple', search_text) @@ to_tsquery('simple', ${parameter})`;

const LIST_QUERY = `
  select ${CONTACT_COLUMNS} from contacts contact
  where campaign_id = $2 and ${IS_CONTACT_VISIBLE} and (last_name, first_name, id) > ($3, $4, $5)
  order by last_name, first_name, id limit $6`;

// The matches are sorted first, so that a principal's visibility is checked only until the page is full.
// For staff, who see every match, the inner limit makes that a top-N sort.
const SEARCH_QUERY = `
  select ${CONTACT_COLUMNS} from contacts contact
  where id = any(array(
    select id from (
      select id, last_name, first_name from contacts
      where ${matchSearchQuery('$7')} and (last_name, first_name, id) > ($3, $4, $5)
      order by last_name, first_name, id limit case when $1::uuid is null then $6::bigint end
    ) contact
    where ${IS_CONTACT_VISIBLE}
    order by last_name, first_name, id limit $6))
  order by last_name, first_name, id`;

export async function listContacts({ database, campaign, principalScopeId }, { search, limit, cursor }) {
  const values = [
    principalScopeId,
    campaign.id,
    ...(decodeCursor(cursor, CursorSchema) ?? FIRST_PAGE_KEY),
    limit + 1,
  ];
  const rows = search
    ? await queryRows(database, SEARCH_QUERY, [...values, buildSearchQuery(search)])
    : await queryRows(database, LIST_QUERY, values);
  await addPhoneTimeZones(rows);
  return createPage(rows, limit, (contact) => [contact.lastName, contact.firstName, contact.id]);
}

export async function getContact({ database, campaign, principalScopeId }, contactId) {
  const contact = await queryRow(
    database,
    `select ${CONTACT_COLUMNS} from contacts contact where id = $2 and campaign_id = $3 and ${IS_CONTACT_VISIBLE}`,
    [principalScopeId, contactId, campaign.id],
  );
  if (!contact) throw createNotFoundError('contact', contactId);
  await addPhoneTimeZones([contact]);
  return contact;
}

/** Returns a visible contact that has one of `phoneNumbers`, or undefined. */
export function findContactByPhone(executor, { campaign, principalScopeId }, phoneNumbers) {
  return queryRow(
    executor,
    `select id, first_name as "firstName", last_name as "lastName" from contacts contact
     where ${matchSearchQuery('$4')} and phone_numbers && $3 and ${IS_CONTACT_VISIBLE}
     limit 1`,
    [principalScopeId, campaign.id, phoneNumbers, phoneNumbers.map((e164) => e164.slice(1)).join(' | ')],
  );
}

/** Converts `PhoneInput` values to stored phones. A repeated number and extension is kept once. */
export function normalizePhones(phoneInputs, country, storedPhones = []) {
  const phones = [];
  for (const [index, input] of phoneInputs.entries()) {
    const parsedPhone = requirePhone(input.e164, country, `phones.${index}.e164`);
    const { e164 } = parsedPhone;
    const extension = input.extension ?? parsedPhone.extension;
    if (phones.some((phone) => phone.e164 === e164 && phone.extension === extension)) continue;
    const storedPhone = storedPhones.find((phone) => phone.e164 === e164);
    const isWrongNumber = input.isWrongNumber ?? storedPhone?.isWrongNumber ?? false;
    phones.push({ label: input.label, e164, extension, isWrongNumber });
  }
  return phones;
}

export async function updateContact(context, contactId, patch) {
  const contact = await runTransaction(context.database, async (transaction) => {
    const storedContact = await lockContact(transaction, contactId);
    const changes = { ...patch };
    if (patch.phones) {
      changes.phones = normalizePhones(patch.phones, context.campaign.country, storedContact.phones);
      Object.assign(changes, getConsentColumns(storedContact.phones, changes.phones));
      await copyNumberOptOuts(transaction, storedContact);
    }
    await transaction
      .update(contacts)
      .set({ ...changes, ...getIndexedColumns({ ...storedContact, ...changes }), updatedAt: sql`now()` })
      .where(eq(contacts.id, contactId));
    if (patch.phones) await extendOptOuts(transaction, [contactId]);
    return storedContact;
  });
  publishContactChange(context, contact);
  return getContact(context, contactId);
}

/** Sets `isWrongNumber` on the number `e164` of `contact`, which `transaction` has locked. */
export async function setWrongNumber(transaction, contact, e164, isWrongNumber) {
  const phones = contact.phones.map((phone) => (phone.e164 === e164 ? { ...phone, isWrongNumber } : phone));
  await transaction
    .update(contacts)
    .set({ phones, updatedAt: sql`now()` })
    .where(eq(contacts.id, contact.id));
}
