import { queryRows, runTransaction } from '../../db/database.js';
import { lockContact } from '../contacts/queries.js';
import { getContact } from '../contacts/service.js';
import { publishContactChange } from '../live/events.js';

/** Records or withdraws consent to recorded messages. An existing consent keeps its time and its user. */
export async function setVoicemailConsent(context, contactId, { hasConsent }) {
  const { adapters, database, user } = context;
  const contact = await runTransaction(database, async (transaction) => {
    const lockedContact = await lockContact(transaction, contactId);
    await queryRows(
      transaction,
      `update contacts set voicemail_consent_at = $2, voicemail_consent_user_id = $3, updated_at = now()
       where id = $1 and (voicemail_consent_at is null or $2::timestamptz is null)`,
      hasConsent ? [contactId, adapters.clock.now(), user.id] : [contactId, null, null],
    );
    return lockedContact;
  });
  publishContactChange(context, contact);
  return getContact(context, contactId);
}
