import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns "(312) 555-0142 ext. 12", or the international form for a number outside `country`'s calling code. */
export function formatPhone({ e164, extension }, country = 'US') {
  const phoneNumber = parsePhoneNumberFromString(e164, country);
  const isDomestic = parsePhoneNumberFromString(phoneNumber?.nationalNumber ?? '', country)?.number === e164;
  const text = (isDomestic ? phoneNumber.formatNational() : phoneNumber?.formatInternational()) ?? e164;
  return extension ? `${text} ext. ${extension}` : text;
}

/** Returns `{ e164, extension }` for the typed number `text`, or null if it cannot be a complete number. */
export function parsePhone(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  const isLocalNumber = phoneNumber?.countryCallingCode === '1' && phoneNumber.nationalNumber.length < 10;
  if (!phoneNumber?.isPossible() || isLocalNumber) return null;
  return { e164: phoneNumber.number, extension: phoneNumber.ext ?? null };
}

/** Returns the number to dial first, or undefined if all are flagged as wrong. */
export function getPreferredPhone(contact) {
  return contact.phones.find((phone) => !phone.isWrongNumber);
}
