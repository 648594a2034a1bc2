import { tz } from '@date-fns/tz';
import { addDays, format, getHours, startOfDay } from 'date-fns';
import { LIMITS } from '../constants.js';

/** Returns the canonical IANA name for `name`, or null if it is not a time zone. */
export function findTimeZone(name) {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** Returns the calendar date of `instant` in `timeZone` as YYYY-MM-DD. */
export function getLocalDate(instant, timeZone) {
  return format(instant, 'yyyy-MM-dd', { in: tz(timeZone) });
}

/** Returns the same local time in `timeZone`, `dayCount` days after `instant`. */
export function addLocalDays(instant, dayCount, timeZone) {
  return new Date(addDays(instant, dayCount, { in: tz(timeZone) }));
}

/** Returns the first instant of the day of `instant` in `timeZone`. */
export function getStartOfLocalDay(instant, timeZone) {
  return new Date(startOfDay(instant, { in: tz(timeZone) }));
}

/** Returns true if `instant` is within 08:00-21:00 in every zone of `timeZones`. */
export function isWithinCallingHours(instant, timeZones) {
  return timeZones.every((timeZone) => {
    const hour = getHours(instant, { in: tz(timeZone) });
    return hour >= LIMITS.callingHoursStart && hour < LIMITS.callingHoursEnd;
  });
}
