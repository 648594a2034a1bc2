import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useScheduleStyles } from '../../styles/scheduleStyles';
import { pluralize } from '../../utils/numbers';
import { formatCalendarDate } from '../../utils/schedule';
import { isSessionOpen } from '../../utils/sessions';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const MAX_DOT_COUNT = 3;
const MAX_FONT_SCALE = 1.2;

/** Returns "June 2031", or "Jun – Jul 2031" for a week in two months. */
function describeMonths(weekDates) {
  const [firstMonth, lastMonth] = [weekDates[0], weekDates.at(-1)].map((date) =>
    formatCalendarDate(date, 'MMM'),
  );
  if (firstMonth === lastMonth) return formatCalendarDate(weekDates[0], 'MMMM y');
  return `${firstMonth} – ${formatCalendarDate(weekDates.at(-1), 'MMM y')}`;
}

function DayButton({ date, sessions, isToday, isSelected, onPress }) {
  const { colors } = useTheme();
  const styles = useScheduleStyles();
  const getColor = (color) => (isSelected ? 'onPrimary' : color);
  const label = [
    isToday && 'Today',
    formatCalendarDate(date, 'EEEE, MMMM d'),
    pluralize(sessions.length, 'session'),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.day}
    >
      <View style={[styles.dayTile, isToday && styles.todayTile, isSelected && styles.selectedTile]}>
        <AppText
          variant="caption"
          color={getColor(isToday ? 'accent' : 'textSecondary')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatCalendarDate(date, 'EEE')}
        </AppText>
        <AppText
          variant="section"
          color={getColor(isToday ? 'accent' : 'text')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatCalendarDate(date, 'd')}
        </AppText>
        <View style={styles.dots}>
          {sessions.slice(0, MAX_DOT_COUNT).map((session) => {
            const backgroundColor = colors[getColor(isSessionOpen(session) ? 'accent' : 'textSecondary')];
            return <View key={session.id} style={[styles.dot, { backgroundColor }]} />;
          })}
        </View>
      </View>
    </Touchable>
  );
}

/** `schedule` is the result of `useSchedule`. */
export function WeekStrip({
  schedule: { today, selectedDate, weekDates, sessionsByDate, selectDate, moveWeek },
}) {
  const styles = useScheduleStyles();
  const layoutStyles = useLayoutStyles();
  return (
    <View style={styles.weekStrip}>
      <View style={styles.weekHeader}>
        <AppText
          role="heading"
          variant="section"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={layoutStyles.fill}
        >
          {describeMonths(weekDates)}
        </AppText>
        {selectedDate !== today && (
          <Touchable aria-label="Today" onPress={() => selectDate(today)} style={styles.todayButton}>
            <AppText variant="strong" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              Today
            </AppText>
          </Touchable>
        )}
        <IconButton icon="chevron-back" label="Previous week" size={20} onPress={() => moveWeek(-1)} />
        <IconButton icon="chevron-forward" label="Next week" size={20} onPress={() => moveWeek(1)} />
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {weekDates.map((date) => (
          <DayButton
            key={date}
            date={date}
            sessions={(sessionsByDate.get(date) ?? []).filter(({ status }) => status !== 'cancelled')}
            isToday={date === today}
            isSelected={date === selectedDate}
            onPress={() => selectDate(date)}
          />
        ))}
      </View>
    </View>
  );
}
