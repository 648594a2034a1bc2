import { eq, sql } from 'drizzle-orm';
import { queryRow, runTransaction } from '../../db/database.js';
import { calls, IS_IN_INBOX } from '../../db/schema/calls.js';
import { contacts } from '../../db/schema/contacts.js';
import { pairedBrowsers } from '../../db/schema/extension.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { getConsentColumns } from '../contacts/callingRules.js';
import { lockContact } from '../contacts/queries.js';
import { getIndexedColumns } from '../contacts/searchText.js';
import { lockImports } from '../imports/queries.js';
import { publishContactChange } from '../live/events.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { completeProfile, findProfileContact, mergeContacts } from './profiles.js';

// $1 is the campaign id, $2 the phone numbers and $3 the id of the stored contact, if there is one.
const STATUS_QUERY = `
  select exists(select from opt_outs where campaign_id = $1 and e164 = any($2)) as "isDoNotCall",
    case
      when exists(select from calls where contact_id = $3 and ${IS_IN_INBOX}) then 'inbox'
      else (
        select case when call.session_id is null then 'unassigned' else 'session' end
        from calls call left join sessions session on session.id = call.session_id
        where call.contact_id = $3 and call.deleted_at is null and call.status in ('pending', 'in_progress')
          and (session.id is null or session.status in ('scheduled', 'active'))
        order by call.session_id nulls last limit 1)
    end as "listedIn"`;

async function readProfile(context, input) {
  await consumeRateLimit(context, 'profilesPerBrowser', context.browserId);
  return completeProfile(context, input);
}

/** Returns the `contact` that adding `profile` would store, the `storedContact` if there is one, and its status. */
async function planContact(executor, campaignId, profile, { isLocking }) {
  const storedContact = await findProfileContact(executor, campaignId, profile, { isLocking });
  const contact = mergeContacts(storedContact ?? profile, profile);
  const phoneNumbers = contact.phones.map(({ e164 }) => e164);
  const status = await queryRow(executor, STATUS_QUERY, [campaignId, phoneNumbers, storedContact?.id]);
  return { contact, storedContact, hasPhone: phoneNumbers.length > 0, ...status };
}

export async function checkProfile(context, input) {
  const { database, campaign } = context;
  const { profile, hasCrmDetails } = await readProfile(context, input);
  const { hasPhone, isDoNotCall, listedIn } = await planContact(database, campaign.id, profile, {
    isLocking: false,
  });
  return { campaignName: campaign.name, hasPhone, hasCrmDetails, isDoNotCall, listedIn };
}

function requireAddable({ hasPhone, isDoNotCall, listedIn }, isRepeatAllowed) {
  if (!hasPhone) throw createFieldError('phones', 'required', 'phones is empty and no number is on record');
  if (isDoNotCall) throw new ApiError(409, 'do_not_call', 'a number of the contact has opted out');
  if (listedIn === 'inbox' || (listedIn && !isRepeatAllowed)) {
    throw new ApiError(409, 'already_listed', `the contact has an open call: listedIn is ${listedIn}`, {
      details: { listedIn },
    });
  }
}

async function saveContact(transaction, campaignId, { contact, storedContact }) {
  const columns = { ...contact, ...getIndexedColumns(contact), updatedAt: sql`now()` };
  const statement = storedContact
    ? transaction
        .update(contacts)
        .set({ ...columns, ...getConsentColumns(storedContact.phones, contact.phones) })
        .where(eq(contacts.id, storedContact.id))
    : transaction.insert(contacts).values({ ...columns, campaignId });
  const [{ id }] = await statement.returning({ id: contacts.id });
  return id;
}

export async function addInboxCall(context, { askCents, prepNotes, isRepeatAllowed, ...input }) {
  const { database, adapters, campaign, browserId } = context;
  const { profile } = await readProfile(context, input);

  const contact = await runTransaction(database, async (transaction) => {
    // Under this lock, a double click or a concurrent import cannot insert the same person twice.
    await lockImports(transaction, campaign.id);
    const plan = await planContact(transaction, campaign.id, profile, { isLocking: true });
    requireAddable(plan, isRepeatAllowed);
    const contactId = await saveContact(transaction, campaign.id, plan);
    await transaction
      .insert(calls)
      .values({ campaignId: campaign.id, contactId, askCents, prepNotes, source: 'extension' });
    await transaction
      .update(pairedBrowsers)
      .set({ lastAddedAt: adapters.clock.now() })
      .where(eq(pairedBrowsers.id, browserId));
    return lockContact(transaction, contactId);
  });
  publishContactChange(context, contact);
}
