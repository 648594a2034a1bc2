import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '../api/queryKeys';
import { fetchSessionsInRange } from '../api/services/sessionsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { previewSession } from '../stores/writeTypes';
import { toCalendarDate } from '../utils/dates';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  fromWallTime,
  getWeekDates,
  groupSessionsByDate,
} from '../utils/schedule';
import { useNow } from './useNow';
import { useOpenSessions } from './useSessions';
import { useUnsentWrites } from './useWrites';

function useWeekSessions(firstDate) {
  const { id: campaignId, timeZone } = useCampaign();
  const getDayStart = (date) => fromWallTime({ date, time: '00:00' }, timeZone).toISOString();
  return useQuery({
    queryKey: queryKeys.weekSessions(campaignId, firstDate),
    queryFn: () =>
      fetchSessionsInRange(campaignId, {
        startFrom: getDayStart(firstDate),
        startBefore: getDayStart(addCalendarDays(firstDate, DAYS_PER_WEEK)),
      }),
  });
}

/**
 * Returns the state of the Schedule page. Dates are calendar dates in the campaign's time zone.
 * `sessionsByDate` has every open session, which is cached for offline use, and the selected week's other ones.
 */
export function useSchedule() {
  const { timeZone } = useCampaign();
  const today = toCalendarDate(useNow(), timeZone);
  // null follows `today` across midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const selectedDate = chosenDate ?? today;
  const weekDates = getWeekDates(selectedDate);
  const writes = useUnsentWrites();
  const openQuery = useOpenSessions();
  const weekQuery = useWeekSessions(weekDates[0]);

  const weekSessions = (weekQuery.data ?? []).map((session) => previewSession(session, writes));
  const sessionsById = new Map(
    [...weekSessions, ...(openQuery.data ?? [])].map((session) => [session.id, session]),
  );
  const selectDate = (date) => setChosenDate(date === today ? null : date);

  /** Selects the first day of the other week, so that the agenda shows all of it, or today. */
  function moveWeek(weekCount) {
    const dates = getWeekDates(addCalendarDays(selectedDate, weekCount * DAYS_PER_WEEK));
    selectDate(dates.includes(today) ? today : dates[0]);
  }

  return {
    today,
    selectedDate,
    weekDates,
    selectDate,
    moveWeek,
    openQuery,
    weekQuery,
    sessionsByDate: groupSessionsByDate(sessionsById.values(), timeZone),
  };
}
