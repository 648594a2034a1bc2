// Only the `max` metadata has number types.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Canada, the US and its territories. Other +1 countries are billed at international rates. */
const DOMESTIC_COUNTRIES = ['CA', 'US', 'AS', 'GU', 'MP', 'PR', 'VI'];
const SURCHARGED_TYPES = ['PREMIUM_RATE', 'SHARED_COST', 'PERSONAL_NUMBER'];
const NANP_PREMIUM_PREFIX = '+1900';

/** Returns true if a code call may go to `e164`. Any new user can request one, so this limits toll fraud. */
export function isCodeCallAllowed(e164, campaignCountry) {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (e164.startsWith(NANP_PREMIUM_PREFIX) || SURCHARGED_TYPES.includes(phoneNumber.getType())) return false;
  // A +1 number has no country if its area code is newer than the metadata.
  if (!phoneNumber.country) return phoneNumber.countryCallingCode === '1';
  return phoneNumber.country === campaignCountry || DOMESTIC_COUNTRIES.includes(phoneNumber.country);
}
