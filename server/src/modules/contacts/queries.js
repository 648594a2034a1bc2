import { queryRow } from '../../db/database.js';
import { getContactTimeZones } from './phoneTimeZones.js';

// SQL fragments for a `contacts` row aliased `contact`. $1 is always `principalScopeId`.

// One index lookup per number. With `e164 = any(...)`, the planner scans all of the campaign's opt-outs.
export const IS_DO_NOT_CALL = `exists(
  select from unnest(contact.phone_numbers) number,
    lateral (select from opt_outs where campaign_id = contact.campaign_id and e164 = number limit 1) opt_out)`;

/** Returns a condition that the SQL expression `e164` is a number of the contact that is not flagged as wrong. */
export const matchUsableNumber = (e164) => `exists(
  select from jsonb_array_elements(contact.phones) phone
  where phone->>'e164' = ${e164} and phone->>'isWrongNumber' is distinct from 'true')`;

export const IS_CONTACT_VISIBLE = `($1::uuid is null or exists(
  select from calls where contact_id = contact.id and principal_id = $1))`;

/**
 * For an `attempts` row aliased `attempt`: a principal sees their own attempts, and those that staff made for no
 * principal. An attempt of a deleted principal has no principal either, but has a session or no caller.
 */
export const IS_ATTEMPT_VISIBLE = `($1::uuid is null or attempt.principal_id = $1
  or (attempt.principal_id is null and attempt.session_id is null and attempt.caller_id is not null))`;

/** Returns a subquery for the latest visible result among the attempts that match `condition`. */
export const selectLastResult = (condition) => `(
  select to_json(result) from (
    select id as "attemptId", outcome, pledge_cents as "pledgeCents", notes, started_at as "startedAt",
      pledge_id is not distinct from id as "isNewPledge"
    from attempts attempt
    where ${condition} and outcome is not null and ${IS_ATTEMPT_VISIBLE}
    order by started_at desc limit 1
  ) result)`;

const OPEN_PLEDGE = `(
  select to_json(open_pledge) from (
    select pledge.id, pledge.amount_cents as "amountCents", pledge.due_date as "dueDate",
      pledge.amount_cents - paid.cents as "balanceCents"
    from pledges pledge,
      lateral (select coalesce(sum(amount_cents), 0) as cents from payments where pledge_id = pledge.id) paid
    where pledge.contact_id = contact.id and pledge.amount_cents > paid.cents
    order by pledge.pledged_at desc limit 1
  ) open_pledge)`;

export const CONTACT_COLUMNS = `
  contact.id, contact.campaign_id as "campaignId", contact.first_name as "firstName",
  contact.last_name as "lastName", contact.phones, contact.email, contact.employer, contact.occupation,
  contact.city, contact.state, contact.time_zone as "timeZone", contact.history_text as "historyText",
  contact.external_refs as "externalRefs", contact.voicemail_consent_at is not null as "hasVoicemailConsent",
  ${IS_DO_NOT_CALL} as "doNotCall", ${OPEN_PLEDGE} as "openPledge",
  ${selectLastResult('attempt.contact_id = contact.id')} as "lastResult"`;

/** Sets `timeZones` on each phone of `contacts`, which were selected with `CONTACT_COLUMNS`. */
export async function addPhoneTimeZones(contacts) {
  for (const contact of contacts) {
    for (const phone of contact.phones) phone.timeZones = await getContactTimeZones(contact, phone.e164);
  }
}

/** The fields of a locked contact. `principalIds` are the principals who see it. */
export const LOCKED_CONTACT = `json_build_object(
  'id', contact.id, 'campaignId', contact.campaign_id, 'firstName', contact.first_name,
  'lastName', contact.last_name, 'phones', contact.phones, 'email', contact.email, 'employer', contact.employer,
  'timeZone', contact.time_zone, 'phoneNumbers', contact.phone_numbers,
  'principalIds', array(
    select distinct principal_id from calls where contact_id = contact.id and principal_id is not null))`;

/**
 * Locks a contact until `transaction` ends. Every change to a contact's calls, attempts or pledges takes
 * this lock first.
 */
export async function lockContact(transaction, contactId) {
  const row = await queryRow(
    transaction,
    `select ${LOCKED_CONTACT} as contact from contacts contact where id = $1 for no key update`,
    [contactId],
  );
  return row?.contact;
}
