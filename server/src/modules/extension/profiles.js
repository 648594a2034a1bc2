import { LIMITS } from '../../constants.js';
import { normalizePhones } from '../contacts/service.js';
import { formatName, getNameKey, hasDifferentCrmId } from '../imports/contactDrafts.js';
import { findMatchingContacts } from '../imports/queries.js';
import { mergePhones } from '../imports/rowPhones.js';
import { lookUpCrmContact } from '../integrations/contactLookup.js';

const DETAIL_FIELDS = ['email', 'employer', 'occupation', 'city', 'state', 'historyText'];

function hasSameName(first, second) {
  return getNameKey(formatName(first)) === getNameKey(formatName(second));
}

/** Returns the contact fields of `base`, with only its blank details and missing numbers taken from `addition`. */
export function mergeContacts(base, addition) {
  const isNewSystem = ({ system }) => base.externalRefs.every((ref) => ref.system !== system);
  return {
    firstName: base.firstName,
    lastName: base.lastName,
    ...Object.fromEntries(DETAIL_FIELDS.map((field) => [field, base[field] || addition[field] || null])),
    phones: mergePhones(base.phones, addition.phones).slice(0, LIMITS.maxPhoneCount),
    externalRefs: [...base.externalRefs, ...addition.externalRefs.filter(isNewSystem)],
  };
}

/** Returns `{ profile, hasCrmDetails }`: the request's contact fields, completed from the CRM if the name matches. */
export async function completeProfile(context, { externalRef, phones, ...fields }) {
  const profile = {
    ...fields,
    phones: normalizePhones(phones, context.campaign.country),
    externalRefs: externalRef ? [externalRef] : [],
  };
  const crmContact = externalRef && (await lookUpCrmContact(context, externalRef));
  if (!crmContact) return { profile, hasCrmDetails: false };
  // The id is dropped too, since results would be synced to the other person's record.
  if (!hasSameName(crmContact, profile))
    return { profile: { ...profile, externalRefs: [] }, hasCrmDetails: false };

  const crmPhones = crmContact.phones.map((phone) => ({ extension: null, isWrongNumber: false, ...phone }));
  const addition = { ...crmContact, phones: crmPhones, externalRefs: [] };
  return { profile: mergeContacts(profile, addition), hasCrmDetails: true };
}

/** Returns the stored contact with the CRM id of `profile`, or else with one of its numbers and its name. */
export async function findProfileContact(executor, campaignId, profile, { isLocking }) {
  const candidates = await findMatchingContacts(executor, campaignId, [{ values: profile }], { isLocking });
  const hasProfileId = (contact) =>
    profile.externalRefs.some(({ system, externalId }) =>
      contact.externalRefs.some((ref) => ref.system === system && ref.externalId === externalId),
    );
  const hasProfilePhone = (contact) =>
    profile.phones.some(({ e164 }) => contact.phones.some((phone) => phone.e164 === e164));
  const isSamePerson = (contact) =>
    hasProfilePhone(contact) &&
    hasSameName(contact, profile) &&
    !hasDifferentCrmId({ contact }, profile.externalRefs);
  return candidates.find(hasProfileId) ?? candidates.find(isSamePerson);
}
