import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useScheduleStyles } from '../../styles/scheduleStyles';
import { addCalendarDays, findOverlappingSession, formatCalendarDate } from '../../utils/schedule';
import { isSessionOpen } from '../../utils/sessions';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { AgendaItem } from './AgendaItem';

/** Days with sessions that follow the selected week, so that the next session is in view on a weekend too. */
const MAX_LATER_DAY_COUNT = 3;

function describeDate(date, today) {
  const relativeName = { [today]: 'Today', [addCalendarDays(today, 1)]: 'Tomorrow' }[date];
  if (relativeName) return { title: relativeName, subtitle: formatCalendarDate(date, 'EEEE, MMM d') };
  return { title: formatCalendarDate(date, 'EEEE'), subtitle: formatCalendarDate(date, 'MMM d') };
}

/** Returns `{ title, subtitle, sessions }` for the selected day and the following days that have sessions. */
function listSections({ today, selectedDate, weekDates, sessionsByDate }) {
  const lastDate = weekDates.at(-1);
  const datesWithSessions = [...sessionsByDate.keys()];
  const createSection = (date, sessions = sessionsByDate.get(date) ?? []) => ({
    ...describeDate(date, today),
    sessions,
  });

  const weekSections = datesWithSessions
    .filter((date) => date > selectedDate && date <= lastDate)
    .map((date) => createSection(date));
  const laterDates = lastDate < today ? [] : datesWithSessions.filter((date) => date > lastDate);
  const laterSections = laterDates.slice(0, MAX_LATER_DAY_COUNT).map((date) => createSection(date));
  const overdueSessions = datesWithSessions
    .filter((date) => selectedDate === today && date < today)
    .flatMap((date) => sessionsByDate.get(date))
    .filter(isSessionOpen);
  const overdueSection = {
    title: 'Still open',
    subtitle: 'From earlier days',
    sessions: overdueSessions,
    isDateShown: true,
  };

  return [
    createSection(selectedDate),
    ...(overdueSessions.length > 0 ? [overdueSection] : []),
    ...weekSections,
    ...laterSections,
  ];
}

function FreeDay({ weekQuery }) {
  const { colors } = useTheme();
  const styles = useScheduleStyles();
  return (
    <View style={styles.freeDay}>
      {weekQuery.isPending ? (
        <ActivityIndicator accessible accessibilityLabel="Loading" color={colors.accent} />
      ) : (
        <AppText color="textSecondary">
          {weekQuery.data ? 'No call time on this day' : 'No open sessions on this day'}
        </AppText>
      )}
    </View>
  );
}

/** `schedule` is the result of `useSchedule`. */
export function Agenda({ schedule }) {
  const styles = useScheduleStyles();
  const { weekQuery, openQuery, sessionsByDate, today, weekDates } = schedule;
  if (weekQuery.data && sessionsByDate.size === 0 && weekDates.at(-1) >= today) {
    return (
      <EmptyState
        icon="calendar"
        title="Nothing scheduled"
        message="Set aside a time, choose who to call, and get a reminder before it starts."
      />
    );
  }

  return (
    <>
      {listSections(schedule).map(({ title, subtitle, sessions, isDateShown }) => (
        <View key={subtitle} style={styles.agendaSection}>
          <View accessible role="heading" style={styles.agendaHeading}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          </View>
          {sessions.length === 0 && <FreeDay weekQuery={weekQuery} />}
          {sessions.map((session) => (
            <AgendaItem
              key={session.id}
              session={session}
              isDateShown={isDateShown}
              overlappingSession={isSessionOpen(session) && findOverlappingSession(session, openQuery.data)}
            />
          ))}
        </View>
      ))}
      {weekQuery.error && !weekQuery.data && (
        <Notice
          tone="neutral"
          icon="cloud-offline"
          message="Showing the open sessions saved on this phone. Finished ones couldn't be loaded."
          action={{ label: 'Retry', onPress: weekQuery.refetch }}
        />
      )}
    </>
  );
}
