import { queryRows, runTransaction } from '../../db/database.js';
import { publishListChange } from '../live/events.js';
import { createDoNotCallJobs } from '../sync/createJobs.js';
import { lockContact } from './queries.js';

/** The `contact_id` of an opt-out that belongs to the number itself, such as the number that sent a STOP. */
const NO_CONTACT_ID = '00000000-0000-0000-0000-000000000000';

/** Records an opt-out from `source` for every number of each contact of `contactIds`. */
export async function addOptOuts(transaction, contactIds, source) {
  await queryRows(
    transaction,
    `insert into opt_outs (campaign_id, e164, source, contact_id)
     select campaign_id, unnest(phone_numbers), $2, id from contacts where id = any($1)
     on conflict do nothing`,
    [contactIds, source],
  );
}

/** Applies the existing opt-outs of each contact of `contactIds` to all of its current numbers. */
export async function extendOptOuts(transaction, contactIds) {
  await queryRows(
    transaction,
    `insert into opt_outs (campaign_id, e164, source, contact_id)
     select contact.campaign_id, unnest(contact.phone_numbers), opt_out.source, contact.id
     from contacts contact join opt_outs opt_out on opt_out.contact_id = contact.id
     where contact.id = any($1)
     on conflict do nothing`,
    [contactIds],
  );
}

/** Copies the opt-outs of the numbers of `contact` to the contact, so that removing a number does not clear them. */
export async function copyNumberOptOuts(transaction, { id, campaignId, phoneNumbers }) {
  await queryRows(
    transaction,
    `insert into opt_outs (campaign_id, e164, source, contact_id)
     select campaign_id, e164, source, $1 from opt_outs where campaign_id = $2 and e164 = any($3) and contact_id = $4
     on conflict do nothing`,
    [id, campaignId, phoneNumbers, NO_CONTACT_ID],
  );
}

export async function addNumberOptOut(transaction, { campaignId, e164, source }) {
  await queryRows(
    transaction,
    'insert into opt_outs (campaign_id, e164, source, contact_id) values ($1, $2, $3, $4) on conflict do nothing',
    [campaignId, e164, source, NO_CONTACT_ID],
  );
}

/** Records a STOP from `e164`, for that number and for every number of `contactIds`. */
export async function addStop(transaction, { campaignId, e164 }, contactIds) {
  // `liftStop` finds a contact's sender by these rows, even if the contact no longer has `e164`.
  await queryRows(
    transaction,
    `insert into opt_outs (campaign_id, e164, source, contact_id)
     select $1, $2, 'stop', unnest($3::uuid[]) on conflict do nothing`,
    [campaignId, e164, [NO_CONTACT_ID, ...contactIds]],
  );
  await addOptOuts(transaction, contactIds, 'stop');
}

/** Lifts the STOP that `e164` sent. A contact stays opted out while another of their numbers has sent one. */
export async function liftStop(transaction, { campaignId, e164 }) {
  await queryRows(
    transaction,
    `with stops as (select e164, contact_id from opt_outs where campaign_id = $1 and source = 'stop'),
       other_senders as (select e164 from stops where contact_id = $3 and e164 <> $2)
     delete from opt_outs
     where campaign_id = $1 and source = 'stop' and case
       when contact_id = $3 then e164 = $2
       else contact_id in (select contact_id from stops where e164 = $2)
         and contact_id not in (select contact_id from stops join other_senders using (e164))
     end`,
    [campaignId, e164, NO_CONTACT_ID],
  );
}

/** Lifts the staff and import opt-outs of `contactId`, which can be null, and of `phoneNumbers`. A STOP stays. */
export async function liftOptOuts(transaction, { campaignId, contactId, phoneNumbers }) {
  await queryRows(
    transaction,
    `delete from opt_outs where campaign_id = $1 and source <> 'stop' and (contact_id = $2 or e164 = any($3))`,
    [campaignId, contactId, phoneNumbers],
  );
}

export async function markDoNotCall(context, contactId) {
  await runTransaction(context.database, async (transaction) => {
    await lockContact(transaction, contactId);
    await addOptOuts(transaction, [contactId], 'staff');
    await createDoNotCallJobs(transaction, context, [contactId]);
  });
  // Other contacts can share the opted-out numbers, so the event names no contact.
  publishListChange(context, context.campaign.id);
}
