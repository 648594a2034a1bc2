import { normalizeForSearch } from './names';

const PHONE_PATTERN = /^[\s().+-]*\d[\d\s().+-]*$/;
const WORD_SEPARATOR_PATTERN = /[\s.,@&+_/()-]+/;

// Normalizing thousands of contacts on each keystroke is slow on Hermes.
const wordsByContact = new WeakMap();

const splitWords = (text) => normalizeForSearch(text).split(WORD_SEPARATOR_PATTERN);

function getContactWords(contact) {
  const { firstName, lastName, email, employer } = contact;
  if (!wordsByContact.has(contact))
    wordsByContact.set(contact, splitWords([firstName, lastName, email, employer].join(' ')));
  return wordsByContact.get(contact);
}

/** Returns a predicate for contacts that matches part of a phone number, or word prefixes as the server does. */
export function createContactMatcher(search) {
  if (PHONE_PATTERN.test(search)) {
    const digits = search.replace(/\D/g, '');
    return (contact) => contact.phones.some((phone) => phone.e164.includes(digits));
  }
  const prefixes = splitWords(search);
  return (contact) =>
    prefixes.every((prefix) => getContactWords(contact).some((word) => word.startsWith(prefix)));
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
