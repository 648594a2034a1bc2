import { tz, TZDate, tzOffset } from '@date-fns/tz';
import { differenceInCalendarDays, format, getHours, parseISO } from 'date-fns';
import limits from '../api/generated/limits.json';
import { pluralize } from './numbers';

// `date` is a Date or an ISO timestamp. A calendar date is a YYYY-MM-DD string.

const MINUTE_MS = 60_000;
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const ZONE_NAMES = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
};

export const US_TIME_ZONES = Object.keys(ZONE_NAMES);

const formatInZone = (date, pattern, timeZone) => format(new Date(date), pattern, { in: tz(timeZone) });

/** Returns "Central", or the city of a zone outside the US. */
export function getZoneName(timeZone) {
  return ZONE_NAMES[timeZone] ?? timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** Returns the name of `timeZone` if its time at `date` differs from the phone's, otherwise null. */
export function getForeignZoneName(date, timeZone) {
  const instant = new Date(date);
  return tzOffset(timeZone, instant) === -instant.getTimezoneOffset() ? null : getZoneName(timeZone);
}

/** Returns "4:48 PM". */
export function formatTime(date, timeZone) {
  return formatInZone(date, 'h:mm a', timeZone);
}

/** Returns "4:48 PM", with the zone's name appended where it differs from the phone's. */
export function formatZonedTime(date, timeZone) {
  return [formatTime(date, timeZone), getForeignZoneName(date, timeZone)].filter(Boolean).join(' ');
}

/** Returns "Jan 4", with the year if it is not the current one. */
export function formatShortDate(date, timeZone, now = new Date()) {
  const isCurrentYear = formatInZone(date, 'y', timeZone) === formatInZone(now, 'y', timeZone);
  return formatInZone(date, isCurrentYear ? 'MMM d' : 'MMM d, y', timeZone);
}

/** Returns the number of calendar days in `timeZone` from `now` to `date`. */
export function getDayOffset(date, timeZone, now = new Date()) {
  return differenceInCalendarDays(new Date(date), now, { in: tz(timeZone) });
}

/** Returns "Today", "Tomorrow", "Yesterday", "Thu" within the coming week, or the date. */
export function formatDay(date, timeZone, now = new Date()) {
  const dayOffset = getDayOffset(date, timeZone, now);
  if (dayOffset in RELATIVE_DAY_NAMES) return RELATIVE_DAY_NAMES[dayOffset];
  return dayOffset > 1 && dayOffset < 7
    ? formatInZone(date, 'EEE', timeZone)
    : formatShortDate(date, timeZone, now);
}

/** Returns "Tomorrow, 10:00 AM", with the zone's name where it differs from the phone's. */
export function formatDayAndTime(date, timeZone, now = new Date()) {
  return `${formatDay(date, timeZone, now)}, ${formatZonedTime(date, timeZone)}`;
}

export function toCalendarDate(date, timeZone) {
  return formatInZone(date, 'yyyy-MM-dd', timeZone);
}

/** Returns noon of `calendarDate` in `timeZone`. */
export function fromCalendarDate(calendarDate, timeZone) {
  return new Date(parseISO(`${calendarDate}T12:00`, { in: tz(timeZone) }).getTime());
}

/** Returns "45 min", "2 hr" or "1 hr 30 min". */
export function formatMinutes(minuteCount) {
  const hourText = minuteCount >= 60 && `${Math.floor(minuteCount / 60)} hr`;
  const minuteText = (minuteCount % 60 > 0 || !hourText) && `${minuteCount % 60} min`;
  return [hourText, minuteText].filter(Boolean).join(' ');
}

/** Returns "48 sec", "4 min 12 sec" or "1 hr 5 min". */
export function formatSeconds(secondCount) {
  if (secondCount < 60) return `${secondCount} sec`;
  const minuteText = formatMinutes(Math.floor(secondCount / 60));
  return secondCount >= 3600 || secondCount % 60 === 0 ? minuteText : `${minuteText} ${secondCount % 60} sec`;
}

/** Returns the time from `startDate` to `now` as "02:14". */
export function formatTimer(startDate, now) {
  const secondCount = Math.max(0, Math.floor((now - new Date(startDate)) / 1000));
  return [Math.floor(secondCount / 60), secondCount % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns "in 12 min", "in 3 hr 5 min" or "in 2 days"; null once `date` has passed. */
export function formatCountdown(date, timeZone, now) {
  const minuteCount = Math.ceil((new Date(date) - now) / MINUTE_MS);
  if (minuteCount <= 0) return null;
  if (minuteCount < 24 * 60) return `in ${formatMinutes(minuteCount)}`;
  return `in ${pluralize(getDayOffset(date, timeZone, now), 'day')}`;
}

/** Returns a contact's time, "4:48 PM", or "3:48–4:48 PM" for several zones. null if `timeZones` is empty. */
export function formatLocalTime(now, timeZones) {
  if (timeZones.length === 0) return null;
  const sortedZones = [...timeZones].sort((first, second) => tzOffset(first, now) - tzOffset(second, now));
  const [earliest, latest] = [sortedZones[0], sortedZones.at(-1)].map((timeZone) =>
    formatTime(now, timeZone),
  );
  if (earliest === latest) return earliest;
  const hasSamePeriod = earliest.slice(-2) === latest.slice(-2);
  return `${hasSamePeriod ? earliest.slice(0, -3) : earliest}–${latest}`;
}

/** Returns true if `now` is within 08:00-21:00 in every zone of `timeZones`. */
export function isWithinCallingHours(now, timeZones) {
  return timeZones.every((timeZone) => {
    const hour = getHours(new TZDate(now, timeZone));
    return hour >= limits.callingHoursStart && hour < limits.callingHoursEnd;
  });
}
