import { getCalendars } from 'expo-localization';
import { getZoneName, US_TIME_ZONES } from './dates';
import { normalizeForSearch } from './names';

/** Returns the phone's time zone, or Eastern if the phone reports none. */
export function getDeviceTimeZone() {
  return getCalendars()[0]?.timeZone ?? US_TIME_ZONES[0];
}

/** Returns "Central Time" for a US zone, otherwise the zone's city. */
export function getTimeZoneLabel(timeZone) {
  return US_TIME_ZONES.includes(timeZone) ? `${getZoneName(timeZone)} Time` : getZoneName(timeZone);
}

/** Returns the US zones, then `selectedTimeZone` if it is another one, then all others by city. */
export function listTimeZones(selectedTimeZone) {
  const zonesByCity = Intl.supportedValuesOf('timeZone').sort((first, second) =>
    getZoneName(first) < getZoneName(second) ? -1 : 1,
  );
  return [...new Set([...US_TIME_ZONES, selectedTimeZone, ...zonesByCity])];
}

/** Returns the `timeZones` whose label, region or city contains `search`. */
export function filterTimeZones(timeZones, search) {
  const normalizedSearch = normalizeForSearch(search.trim());
  return timeZones.filter((timeZone) => {
    const text = `${getTimeZoneLabel(timeZone)} ${timeZone.replaceAll('_', ' ')}`;
    return normalizeForSearch(text).includes(normalizedSearch);
  });
}
