// Only the `max` metadata has number types.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const US_TERRITORIES = ['AS', 'GU', 'MP', 'PR', 'VI'];
const SURCHARGED_TYPES = ['PREMIUM_RATE', 'SHARED_COST', 'PERSONAL_NUMBER'];
/** The area codes N11 (such as 911), 700, 900 and 976, and the pay-per-call exchange 976. */
const NANP_SERVICE_PATTERN = /^\+1(\d11|700|900|976|\d{3}976)/;

/**
 * Returns true if the server may call `e164`, which limits toll fraud. `US` in `callCountries` includes the
 * territories, but not the other +1 countries, which are billed at international rates.
 */
export function isDestinationAllowed(e164, callCountries) {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (!phoneNumber?.isPossible()) return false;
  if (NANP_SERVICE_PATTERN.test(e164) || SURCHARGED_TYPES.includes(phoneNumber.getType())) return false;

  const { country, countryCallingCode } = phoneNumber;
  if (US_TERRITORIES.includes(country) && callCountries.includes('US')) return true;
  if (country) return callCountries.includes(country);
  // A +1 number has no country if its area code is newer than the metadata.
  return countryCallingCode === '1' && (callCountries.includes('US') || callCountries.includes('CA'));
}
