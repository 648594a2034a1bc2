import { tz } from '@date-fns/tz';
import { addDays, addMinutes, areIntervalsOverlapping, format, parseISO, startOfWeek } from 'date-fns';
import { formatTime, formatZonedTime, toCalendarDate } from './dates';
import { isSessionOpen } from './sessions';

// A calendar date is a YYYY-MM-DD string. A wall time is `{ date, time }`: a calendar date and HH:mm.

export const DAYS_PER_WEEK = 7;
const CALLS_PER_HOUR = 30;
/** A list within this fraction of the expected call count is reported as the right length. */
const LIST_LENGTH_TOLERANCE = 0.2;
const IN_UTC = { in: tz('UTC') };

export function formatCalendarDate(calendarDate, pattern) {
  return format(parseISO(calendarDate, IN_UTC), pattern);
}

export function addCalendarDays(calendarDate, dayCount) {
  return format(addDays(parseISO(calendarDate, IN_UTC), dayCount), 'yyyy-MM-dd');
}

/** Returns the calendar dates from Sunday to Saturday of the week of `calendarDate`. */
export function getWeekDates(calendarDate) {
  const firstDate = format(startOfWeek(parseISO(calendarDate, IN_UTC)), 'yyyy-MM-dd');
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(firstDate, index));
}

export function toWallTime(date, timeZone) {
  return {
    date: toCalendarDate(date, timeZone),
    time: format(new Date(date), 'HH:mm', { in: tz(timeZone) }),
  };
}

/** Returns the instant of a wall time in `timeZone`. A time that daylight saving skips is shifted forward. */
export function fromWallTime({ date, time }, timeZone) {
  return new Date(parseISO(`${date}T${time}`, { in: tz(timeZone) }).getTime());
}

export function isSkippedWallTime(wallTime, timeZone) {
  return toWallTime(fromWallTime(wallTime, timeZone), timeZone).time !== wallTime.time;
}

const getInterval = ({ startAt, durationMin }) => ({
  start: new Date(startAt),
  end: addMinutes(new Date(startAt), durationMin),
});

/** Returns "4:00 – 6:00 PM", with the zone's name where it differs from the phone's. */
export function formatTimeRange(session, timeZone) {
  const { start, end } = getInterval(session);
  const startText = formatTime(start, timeZone);
  const hasSamePeriod = startText.slice(-2) === formatTime(end, timeZone).slice(-2);
  return `${hasSamePeriod ? startText.slice(0, -3) : startText} – ${formatZonedTime(end, timeZone)}`;
}

/** Returns another open session of the same principal whose time overlaps that of `session`, or undefined. */
export function findOverlappingSession(session, sessions) {
  return sessions.find(
    (other) =>
      other.id !== session.id &&
      other.principalId === session.principalId &&
      isSessionOpen(other) &&
      areIntervalsOverlapping(getInterval(session), getInterval(other)),
  );
}

/** Returns a map from calendar date to the sessions that start on it, both earliest first. */
export function groupSessionsByDate(sessions, timeZone) {
  const sessionsByDate = new Map();
  for (const session of [...sessions].sort(
    (first, second) => new Date(first.startAt) - new Date(second.startAt),
  )) {
    const date = toCalendarDate(session.startAt, timeZone);
    sessionsByDate.set(date, [...(sessionsByDate.get(date) ?? []), session]);
  }
  return sessionsByDate;
}

/** Returns `{ fit, expectedCount, estimatedMin }` for a list of `callCount`. `fit` is `short`, `right` or `long`. */
export function assessListLength(callCount, durationMin) {
  const expectedCount = Math.ceil((durationMin / 60) * CALLS_PER_HOUR);
  const figures = { expectedCount, estimatedMin: (callCount * 60) / CALLS_PER_HOUR };
  if (Math.abs(callCount - expectedCount) <= expectedCount * LIST_LENGTH_TOLERANCE)
    return { ...figures, fit: 'right' };
  return { ...figures, fit: callCount < expectedCount ? 'short' : 'long' };
}
