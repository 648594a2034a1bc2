import { queryRows, runTransaction } from '../../db/database.js';
import { publishListChange } from '../live/events.js';
import { lockContact } from './queries.js';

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

export async function markDoNotCall(context, contactId) {
  await runTransaction(context.database, async (transaction) => {
    await lockContact(transaction, contactId);
    await addOptOuts(transaction, [contactId], 'staff');
  });
  // Other contacts can share the opted-out numbers, so the event names no contact.
  publishListChange(context, context.campaign.id);
}
