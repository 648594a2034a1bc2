import { normalizeForSearch } from './names';

const PHONE_PATTERN = /^[\s().+-]*\d[\d\s().+-]*$/;

/** Returns true if `search` is part of a phone number of `contact`, or each of its words is in the details. */
export function isContactMatch(contact, search) {
  if (PHONE_PATTERN.test(search)) {
    const digits = search.replace(/\D/g, '');
    return contact.phones.some((phone) => phone.e164.includes(digits));
  }
  const { firstName, lastName, email, employer } = contact;
  const contactText = normalizeForSearch([firstName, lastName, email, employer].join(' '));
  return normalizeForSearch(search)
    .split(/\s+/)
    .every((word) => contactText.includes(word));
}

/** Returns the fields of a new contact that `search` gives: a phone number, an email address or a name. */
export function parseContactSearch(search) {
  if (PHONE_PATTERN.test(search)) return { phone: search };
  if (search.includes('@')) return { email: search };
  const [firstName, ...otherNames] = search
    .split(/\s+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1));
  return { firstName, lastName: otherNames.join(' ') };
}
