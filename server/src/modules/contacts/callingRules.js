import { ApiError } from '../../http/errors.js';
import { isDestinationAllowed } from '../../utils/destinations.js';
import { isWithinCallingHours } from '../../utils/timeZones.js';

export function checkDestination({ config }, e164) {
  if (isDestinationAllowed(e164, config.callCountries)) return;
  const message = `e164 must be a non-premium number in ${config.callCountries.join(', ')}`;
  throw new ApiError(409, 'destination_not_allowed', message, { details: { e164 } });
}

export function checkCallingHours(now, timeZones, isOutsideHoursConfirmed) {
  if (isOutsideHoursConfirmed || isWithinCallingHours(now, timeZones)) return;
  const message = 'isOutsideHoursConfirmed is required outside 08:00-21:00';
  throw new ApiError(409, 'outside_calling_hours', message, { details: { timeZones } });
}

/** Returns the `contacts` columns that clear the voicemail consent if `phones` has a number that it did not cover. */
export function getConsentColumns(storedPhones, phones) {
  const isStored = ({ e164 }) => storedPhones.some((phone) => phone.e164 === e164);
  return phones.every(isStored) ? {} : { voicemailConsentAt: null, voicemailConsentUserId: null };
}
