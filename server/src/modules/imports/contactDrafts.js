import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '../../constants.js';
import { splitWords } from '../contacts/searchText.js';
import { createIssue, truncateText } from './issues.js';
import { mergePhones } from './rowPhones.js';

// A draft is the state of one contact, and of its call, after the rows that have been applied so far.

const OPTIONAL_FIELDS = ['email', 'employer', 'occupation', 'city', 'state', 'timeZone', 'historyText'];
const FORMER_NAME_PREFIX = 'Formerly listed as ';

export const formatName = ({ firstName, lastName }) => [firstName, lastName].filter(Boolean).join(' ');

/** Returns a key that is equal for names that differ only in case, accents, spacing or punctuation. */
export const getNameKey = (name) => splitWords(name).join('') || name;

function getHistoryLines(contact) {
  return contact?.historyText?.split('\n') ?? [];
}

/** Returns the names that earlier imports recorded in the history of `contact`. */
function getFormerNames(contact) {
  return getHistoryLines(contact)
    .filter((line) => line.startsWith(FORMER_NAME_PREFIX))
    .map((line) => line.slice(FORMER_NAME_PREFIX.length));
}

/** Returns a draft of `storedContact`, or of a new contact if it is null. */
export function createDraft(storedContact) {
  const nameKey = storedContact && getNameKey(formatName(storedContact));
  return {
    storedContact,
    contact: storedContact ? { ...storedContact } : { id: randomUUID(), phones: [], externalRefs: [] },
    call: { askCents: null, priority: null, prepNotes: null },
    nameKey,
    formerNames: getFormerNames(storedContact),
    // Consent is given by a person, so it does not pass to another name on the same number.
    consentByNameKey: storedContact?.hasVoicemailConsent ? new Map([[nameKey, true]]) : null,
    doNotCall: false,
    lastRow: null,
  };
}

/** Returns true if one of `externalRefs` names another person in a CRM in which `draft` has an id. */
export function hasDifferentCrmId(draft, externalRefs) {
  return externalRefs.some(({ system, externalId }) =>
    draft.contact.externalRefs.some((ref) => ref.system === system && ref.externalId !== externalId),
  );
}

function applyCallValues(call, { askCents, priority, prepNotes }) {
  call.askCents = askCents ?? call.askCents;
  call.priority = priority ?? call.priority;
  if (!prepNotes || call.prepNotes?.includes(prepNotes)) return;
  call.prepNotes = truncateText(
    [call.prepNotes, prepNotes].filter(Boolean).join('\n'),
    LIMITS.maxNotesLength,
  );
}

/** Applies the non-blank values of `parsedRow`, whose name has the key `nameKey`, to `draft`. */
export function applyRow(draft, parsedRow, nameKey) {
  const { contact } = draft;
  const { values } = parsedRow;
  if (draft.nameKey !== nameKey) {
    if (draft.nameKey) draft.formerNames.push(formatName(contact));
    Object.assign(contact, { firstName: values.firstName, lastName: values.lastName });
    draft.nameKey = nameKey;
  }
  for (const field of OPTIONAL_FIELDS) contact[field] = values[field] ?? contact[field] ?? null;

  const addedPhones = values.phones.map((phone) => ({ ...phone, isWrongNumber: false }));
  const phones = mergePhones(contact.phones, addedPhones);
  if (phones.length > LIMITS.maxPhoneCount) parsedRow.warnings.push(createIssue('too_many_phones', 'phone'));
  // A stored consent was given for the stored numbers, so it does not extend to a new one.
  const hasNewNumber = addedPhones.some(({ e164 }) => contact.phones.every((phone) => phone.e164 !== e164));
  if (draft.storedContact && hasNewNumber) draft.consentByNameKey?.delete(nameKey);
  contact.phones = phones.slice(0, LIMITS.maxPhoneCount);

  const isNewSystem = ({ system }) => contact.externalRefs.every((ref) => ref.system !== system);
  contact.externalRefs = [...contact.externalRefs, ...values.externalRefs.filter(isNewSystem)];

  if (values.hasVoicemailConsent !== null) {
    draft.consentByNameKey ??= new Map();
    draft.consentByNameKey.set(nameKey, values.hasVoicemailConsent);
  }
  draft.doNotCall ||= values.doNotCall;
  draft.lastRow = parsedRow;
  applyCallValues(draft.call, values);
}

/** Returns the contact's giving history followed by one line for each former name. */
function buildHistoryText({ contact, formerNames, nameKey }) {
  if (formerNames.length === 0) return contact.historyText;
  const namesByKey = new Map(formerNames.map((name) => [getNameKey(name), name]));
  namesByKey.delete(nameKey);
  const nameLines = [...namesByKey.values()].map((name) => FORMER_NAME_PREFIX + name);
  const nameText = truncateText(nameLines.join('\n'), LIMITS.maxNotesLength / 2);
  const otherLines = getHistoryLines(contact).filter((line) => !line.startsWith(FORMER_NAME_PREFIX));
  const otherText = truncateText(otherLines.join('\n'), LIMITS.maxNotesLength - nameText.length - 1);
  return `${otherText}\n${nameText}`.trim() || null;
}

/** Returns the contact to store for `draft`, or null if it equals the stored one. */
export function getChangedContact(draft) {
  const contact = {
    ...draft.contact,
    historyText: buildHistoryText(draft),
    hasVoicemailConsent: draft.consentByNameKey?.get(draft.nameKey) ?? false,
  };
  return isDeepStrictEqual(contact, draft.storedContact) ? null : contact;
}
