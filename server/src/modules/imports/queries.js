import { acquireAdvisoryLock, queryRows } from '../../db/database.js';
import { getIndexedColumns } from '../contacts/searchText.js';

// Sets of keys are passed as JSON objects. A jsonb key lookup is a binary search in any query plan, whereas
// `= any($1)` and joins become quadratic when the statistics predate a campaign's first import.
const toKeySet = (keys) => JSON.stringify(Object.fromEntries(keys.map((key) => [key, 0])));

const MATCHING_CONTACTS_QUERY = `
  select id, first_name as "firstName", last_name as "lastName", phones, email, employer, occupation, city,
    state, time_zone as "timeZone", history_text as "historyText", external_refs as "externalRefs",
    voicemail_consent_at is not null as "hasVoicemailConsent"
  from contacts
  where campaign_id = $1 and ($2::jsonb ?| phone_numbers or $3::jsonb ?| array[
    external_refs->0->>'externalId', external_refs->1->>'externalId', external_refs->2->>'externalId'])
  order by id`;

const CONTACT_RECORDS = `json_to_recordset($1) as input(
  id uuid, "firstName" text, "lastName" text, phones jsonb, email text, employer text, occupation text,
  city text, state text, "timeZone" text, "historyText" text, "externalRefs" jsonb,
  "hasVoicemailConsent" boolean, "phoneNumbers" text[], "searchText" text)`;

const CALL_RECORDS = `json_to_recordset($1) as input(
  id uuid, "contactId" uuid, "askCents" integer, priority call_priority, "prepNotes" text)`;

function serializeContacts(contacts) {
  return JSON.stringify(contacts.map((contact) => ({ ...contact, ...getIndexedColumns(contact) })));
}

/** Serializes the imports of a campaign until `transaction` ends. */
export async function lockImports(transaction, campaignId) {
  await acquireAdvisoryLock(transaction, `imports:${campaignId}`);
}

/**
 * Returns the contacts that have a number or a CRM id of `parsedRows`. A contact has at most one id in each
 * of the three CRMs. `isLocking` takes the lock of `lockContact` on each, before any call is changed. Other
 * transactions lock a single contact, and also before its calls, so no cycle can form with them.
 */
export function findMatchingContacts(executor, campaignId, parsedRows, { isLocking }) {
  const phoneNumbers = parsedRows.flatMap(({ values }) => values.phones.map((phone) => phone.e164));
  const externalIds = parsedRows.flatMap(({ values }) => values.externalRefs.map((ref) => ref.externalId));
  return queryRows(executor, `${MATCHING_CONTACTS_QUERY} ${isLocking ? 'for no key update' : ''}`, [
    campaignId,
    toKeySet(phoneNumbers),
    toKeySet(externalIds),
  ]);
}

/**
 * Returns one call, a pending one if possible, for each of `contactIds` that has any in the session, or in
 * no session if `sessionId` is null. Outside a session, a finished call counts only if it was imported:
 * a donor who once rang back must still get a call from a later list.
 */
export function findListCalls(executor, contactIds, sessionId) {
  return queryRows(
    executor,
    `select call.* from unnest($1::uuid[]) contact(id), lateral (
       select id, contact_id as "contactId", status, ask_cents as "askCents", priority,
         prep_notes as "prepNotes", callback_at as "callbackAt"
       from calls
       where contact_id = contact.id and session_id is not distinct from $2::uuid and deleted_at is null
         and (session_id is not null or source = 'csv' or status in ('pending', 'in_progress'))
       order by status <> 'pending', callback_at nulls first, position limit 1
     ) call`,
    [contactIds, sessionId],
  );
}

export async function insertContacts(transaction, { campaign, user, adapters }, contacts) {
  await queryRows(
    transaction,
    `insert into contacts (
       id, campaign_id, first_name, last_name, phones, email, employer, occupation, city, state, time_zone,
       history_text, external_refs, phone_numbers, search_text, voicemail_consent_at, voicemail_consent_user_id)
     select id, $2, "firstName", "lastName", phones, email, employer, occupation, city, state, "timeZone",
       "historyText", "externalRefs", "phoneNumbers", "searchText",
       case when "hasVoicemailConsent" then $3::timestamptz end, case when "hasVoicemailConsent" then $4::uuid end
     from ${CONTACT_RECORDS}`,
    [serializeContacts(contacts), campaign.id, adapters.clock.now(), user.id],
  );
}

/** A consent that is already on record for the same name keeps its time and its user. */
export async function updateContacts(transaction, { user, adapters }, contacts) {
  const isConsentKept = `voicemail_consent_at is not null and (first_name, last_name) = ("firstName", "lastName")`;
  await queryRows(
    transaction,
    `update contacts set
       first_name = "firstName", last_name = "lastName", phones = input.phones, email = input.email,
       employer = input.employer, occupation = input.occupation, city = input.city, state = input.state,
       time_zone = "timeZone", history_text = "historyText", external_refs = "externalRefs",
       phone_numbers = "phoneNumbers", search_text = "searchText", updated_at = now(),
       voicemail_consent_at = case
         when not "hasVoicemailConsent" then null when ${isConsentKept} then voicemail_consent_at else $2 end,
       voicemail_consent_user_id = case
         when not "hasVoicemailConsent" then null when ${isConsentKept} then voicemail_consent_user_id else $3 end
     from ${CONTACT_RECORDS} where contacts.id = input.id`,
    [serializeContacts(contacts), adapters.clock.now(), user.id],
  );
}

/** Appends `calls`, in that order, to `session`, or to the unassigned calls if it is null. */
export async function insertCalls(transaction, campaignId, session, calls) {
  await queryRows(
    transaction,
    `insert into calls (id, campaign_id, session_id, principal_id, contact_id, ask_cents, priority, prep_notes, source)
     select id, $2, $3, $4, "contactId", "askCents", priority, "prepNotes", 'csv' from ${CALL_RECORDS}`,
    [JSON.stringify(calls), campaignId, session?.id, session?.principalId],
  );
}

/** Sets the fields of `calls` that are not null. */
export async function updateCalls(transaction, calls) {
  await queryRows(
    transaction,
    `update calls set ask_cents = coalesce("askCents", ask_cents), priority = coalesce(input.priority, calls.priority),
       prep_notes = coalesce("prepNotes", prep_notes), updated_at = now()
     from ${CALL_RECORDS} where calls.id = input.id`,
    [JSON.stringify(calls)],
  );
}
