import { calls } from '../../src/db/schema/calls.js';
import { contacts } from '../../src/db/schema/contacts.js';
import { getIndexedColumns } from '../../src/modules/contacts/searchText.js';
import { normalizePhones } from '../../src/modules/contacts/service.js';
import { readDemoData } from './donors.js';

const INBOX_DONORS = readDemoData('inboxDonors.json');

/** Fills the Extension inbox of `campaign`. */
export async function insertInboxCalls(transaction, campaign) {
  for (const { askCents, prepNotes, ...donor } of INBOX_DONORS) {
    const contact = { ...donor, phones: normalizePhones(donor.phones, campaign.country) };
    const [{ id: contactId }] = await transaction
      .insert(contacts)
      .values({ ...contact, ...getIndexedColumns(contact), campaignId: campaign.id })
      .returning({ id: contacts.id });
    await transaction
      .insert(calls)
      .values({ campaignId: campaign.id, contactId, askCents, prepNotes, source: 'extension' });
  }
}
