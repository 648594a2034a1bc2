import { addHours, startOfHour } from 'date-fns';
import { FIELD_MESSAGES } from './errorMessages';
import { addCalendarDays, DAYS_PER_WEEK, fromWallTime, isSkippedWallTime, toWallTime } from './schedule';

// The form's `startAt` is a wall time (see schedule.js) in the campaign's time zone.

const DEFAULT_DURATION_MIN = 60;
const DEFAULT_REMINDER_OFFSETS_MIN = [60, 10];
const DEFAULT_START_TIME = '10:00';

const isSameWallTime = (first, second) => first.date === second?.date && first.time === second?.time;

/** Returns the error message for `wallTime`, or undefined. An unchanged `savedStart` is always valid. */
export function validateStart(wallTime, { timeZone, savedStart }) {
  if (isSameWallTime(wallTime, savedStart)) return undefined;
  if (isSkippedWallTime(wallTime, timeZone))
    return 'Clocks skip this time for daylight saving. Pick another.';
  const currentMinute = Math.floor(Date.now() / 60_000) * 60_000;
  return fromWallTime(wallTime, timeZone) < currentMinute ? FIELD_MESSAGES.in_past : undefined;
}

/** Returns the form values of a new session: at the next full hour, or in the morning of a later `date`. */
export function getNewSessionValues({ callIds = [], date }, timeZone) {
  const nextHour = toWallTime(startOfHour(addHours(new Date(), 1)), timeZone);
  return {
    title: '',
    principalId: null,
    startMode: 'later',
    startAt: date > nextHour.date ? { date, time: DEFAULT_START_TIME } : nextHour,
    durationMin: DEFAULT_DURATION_MIN,
    reminderOffsetsMin: DEFAULT_REMINDER_OFFSETS_MIN,
    callIds,
  };
}

export function getSavedSessionValues(
  { title, principalId, startAt, durationMin, reminderOffsetsMin },
  timeZone,
) {
  return {
    title,
    principalId,
    startMode: 'later',
    startAt: toWallTime(startAt, timeZone),
    durationMin,
    reminderOffsetsMin,
    callIds: [],
  };
}

/** Returns the form values of a copy of `session`: on the next same weekday, at the same time, that has not passed. */
export function getDuplicateValues(session, timeZone) {
  const values = getSavedSessionValues(session, timeZone);
  let { startAt } = values;
  do startAt = { ...startAt, date: addCalendarDays(startAt.date, DAYS_PER_WEEK) };
  while (fromWallTime(startAt, timeZone) < new Date());
  return { ...values, startAt, isListCopied: true };
}

/** Converts form values to the fields of a request. */
export function toSessionInput({ startMode, startAt, title, principalId, ...values }, timeZone) {
  return {
    ...values,
    title: title.trim(),
    principalId: principalId ?? undefined,
    startAt: startMode === 'later' ? fromWallTime(startAt, timeZone).toISOString() : undefined,
  };
}

/** Returns the request fields that differ from `savedValues`, so that a colleague's other edits are kept. */
export function toSessionPatch(values, savedValues, timeZone) {
  const savedInput = toSessionInput(savedValues, timeZone);
  const entries = Object.entries(toSessionInput(values, timeZone));
  return Object.fromEntries(
    entries.filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(savedInput[name])),
  );
}
