import { randomUUID } from 'node:crypto';
import { tz } from '@date-fns/tz';
import { getYear } from 'date-fns';
import { attempts } from '../../src/db/schema/attempts.js';
import { calls } from '../../src/db/schema/calls.js';
import { contacts } from '../../src/db/schema/contacts.js';
import { payments } from '../../src/db/schema/pledges.js';
import { sessions } from '../../src/db/schema/sessions.js';
import { applyResultEffects } from '../../src/modules/attempts/results.js';
import { attachDueCallbacks } from '../../src/modules/calls/callbacks.js';
import { addOptOuts } from '../../src/modules/contacts/optOuts.js';
import { getIndexedColumns } from '../../src/modules/contacts/searchText.js';
import { normalizePhones } from '../../src/modules/contacts/service.js';
import { createAttemptRows } from './attemptRows.js';
import { listDemoDonors } from './callLists.js';
import { formatEmail, formatGivingHistory } from './donors.js';
import { insertInboxCalls } from './insertInboxCalls.js';
import { createSessionRows } from './sessionRows.js';
import { getConsentColumns, insertVoicemail } from './voicemail.js';

const DONORS = listDemoDonors();
const ATTEMPT_WITHOUT_RESULT = { outcome: null, pledgeId: null, callbackAt: null };

function createContactRows(seed) {
  const { campaign, now } = seed;
  const currentYear = getYear(now, { in: tz(campaign.timeZone) });
  return DONORS.map((donor, donorIndex) => {
    const { firstName, lastName, employer, occupation, city, state, timeZone } = donor;
    const contact = {
      id: randomUUID(),
      campaignId: campaign.id,
      firstName,
      lastName,
      employer,
      occupation,
      city,
      state,
      timeZone,
      email: formatEmail(donor),
      phones: normalizePhones(donor.phones, campaign.country),
      historyText: formatGivingHistory(donor, donorIndex, currentYear),
    };
    return { ...contact, ...getIndexedColumns(contact), ...getConsentColumns(seed, donor, donorIndex) };
  });
}

/** Returns the call rows, and the entries from which `createAttemptRows` creates their attempts. */
function createCallRows({ campaign }, sessionsByKey, contactRows) {
  const callRows = [];
  const resultEntries = [];
  for (const [donorIndex, { askCents, priority, prepNotes, calls: donorCalls }] of DONORS.entries()) {
    const contact = contactRows[donorIndex];
    for (const { sessionKey, isSkipped, results } of donorCalls) {
      const session = sessionsByKey.get(sessionKey)?.row;
      const call = {
        id: randomUUID(),
        campaignId: campaign.id,
        sessionId: session?.id,
        principalId: session?.principalId,
        contactId: contact.id,
        askCents,
        priority,
        prepNotes,
        status: isSkipped ? 'skipped' : 'pending',
        source: 'csv',
      };
      callRows.push(call);
      for (const result of results) {
        resultEntries.push({ sessionKey: result.sessionKey ?? sessionKey, result, call, contact });
      }
    }
  }
  return { callRows, resultEntries };
}

/**
 * Fills `campaign` with donors, sessions, calls and results, dated relative to `clock`. The rows are inserted
 * in bulk; statuses, pledges, callbacks and wrong-number flags are then derived as `saveResult` derives them.
 */
export async function insertCallHistory(transaction, { campaign, principalId, clock }) {
  const seed = { campaign, principalId, now: clock.now() };
  const sessionsByKey = createSessionRows(seed);
  const contactRows = createContactRows(seed);
  const { callRows, resultEntries } = createCallRows(seed, sessionsByKey, contactRows);
  const { attemptRows, laterPaymentRows } = createAttemptRows(seed, sessionsByKey, resultEntries);

  await transaction.insert(sessions).values([...sessionsByKey.values()].map(({ row }) => row));
  await transaction.insert(contacts).values(contactRows);
  await transaction.insert(calls).values(callRows);
  await insertInboxCalls(transaction, campaign);
  await transaction.insert(attempts).values(attemptRows);
  await insertVoicemail(transaction, seed);

  const context = { campaign, adapters: { clock } };
  for (const saved of attemptRows) {
    const contact = contactRows.find(({ id }) => id === saved.contactId);
    await applyResultEffects(transaction, context, { contact, previous: ATTEMPT_WITHOUT_RESULT, saved });
  }
  await transaction.insert(payments).values(laterPaymentRows);

  const doNotCallIds = contactRows.filter((_, index) => DONORS[index].isDoNotCall).map(({ id }) => id);
  await addOptOuts(transaction, doNotCallIds, 'staff');
  // Attached now, the due callback is second in the list, and starting the session does not change the list.
  await attachDueCallbacks(transaction, sessionsByKey.get('next').row, seed.now);
}
