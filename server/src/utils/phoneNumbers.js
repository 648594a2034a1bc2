import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { createFieldError } from '../http/errors.js';

const NANP_NUMBER_PATTERN = /^[2-9]\d{9}$/;

/**
 * Returns `{ e164, extension }` for `text`, or null if its length is impossible.
 * Validity is not checked, because new area codes appear before the library's metadata lists them.
 */
export function parsePhone(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  if (!phoneNumber?.isPossible()) return null;
  // Canada's metadata also allows 7-digit service numbers, which cannot be dialed from elsewhere.
  if (phoneNumber.countryCallingCode === '1' && !NANP_NUMBER_PATTERN.test(phoneNumber.nationalNumber))
    return null;
  return { e164: phoneNumber.number, extension: phoneNumber.ext ?? null };
}

/** Like `parsePhone`, but throws a 422 error for the request field `fieldName`. */
export function requirePhone(text, country, fieldName) {
  const phone = parsePhone(text, country);
  if (!phone)
    throw createFieldError(fieldName, 'invalid_phone', `${fieldName} is not a possible number in ${country}`);
  return phone;
}
