import { randomUUID } from 'node:crypto';
import { tz } from '@date-fns/tz';
import { addBusinessDays, addMinutes, clamp, setHours, startOfHour, startOfMinute, subHours } from 'date-fns';
import { getStartOfLocalDay } from '../../src/utils/timeZones.js';
import { readDemoData } from './donors.js';

const SESSIONS = readDemoData('sessions.json');
const NEXT_SESSION_DELAY_MIN = 12;
const TODAY_SESSION_AGE_HOURS = 3;
const TODAY_SESSION_LATEST_HOUR = 14;
const REMINDER_OFFSETS_MIN = [60, 10];

/** Returns `hour` o'clock in `timeZone`, `businessDayOffset` business days from `now`. */
export function getBusinessTime(now, { businessDayOffset, hour }, timeZone) {
  const options = { in: tz(timeZone) };
  const day = addBusinessDays(getStartOfLocalDay(now, timeZone), businessDayOffset, options);
  return new Date(setHours(day, hour, options));
}

/**
 * Returns a map from session key to `{ row, attemptPeriod }`. `attemptPeriod` is the `{ start, end }` in which
 * the session's attempts took place. Today's periods are between midnight and `now`, at any time of day.
 */
export function createSessionRows({ campaign, principalId, now }) {
  const { timeZone } = campaign;
  const sessions = new Map();

  function addSession({ key, title, durationMin }, status, startAt, attemptPeriod) {
    const row = {
      id: randomUUID(),
      campaignId: campaign.id,
      principalId,
      title,
      startAt,
      durationMin,
      reminderOffsetsMin: REMINDER_OFFSETS_MIN,
      status,
    };
    sessions.set(key, { row, attemptPeriod });
  }

  for (const session of SESSIONS.past) {
    const start = getBusinessTime(now, session, timeZone);
    addSession(session, 'done', start, { start, end: addMinutes(start, session.durationMin) });
  }

  const todayStart = clamp(startOfHour(subHours(now, TODAY_SESSION_AGE_HOURS)), {
    start: getStartOfLocalDay(now, timeZone),
    end: getBusinessTime(now, { businessDayOffset: 0, hour: TODAY_SESSION_LATEST_HOUR }, timeZone),
  });
  const todayEnd = addMinutes(
    todayStart,
    Math.min(SESSIONS.today.durationMin, (now - todayStart) / 60_000 / 2),
  );
  addSession(SESSIONS.today, 'done', todayStart, { start: todayStart, end: todayEnd });

  // A few calls of the next session were made ahead of it.
  const nextStart = addMinutes(startOfMinute(now), NEXT_SESSION_DELAY_MIN + 1);
  addSession(SESSIONS.next, 'scheduled', nextStart, { start: todayEnd, end: now });

  for (const session of [SESSIONS.labor, SESSIONS.reask]) {
    addSession(session, 'scheduled', getBusinessTime(now, session, timeZone));
  }
  return sessions;
}
