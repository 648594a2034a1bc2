import { View } from 'react-native';
import { useScheduleStyles } from '../../styles/scheduleStyles';
import { formatMinutes } from '../../utils/dates';
import { formatCount, pluralize } from '../../utils/numbers';
import { assessListLength } from '../../utils/schedule';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

function describeListLength(callCount, durationMin, { fit, expectedCount, estimatedMin }) {
  const durationText = formatMinutes(durationMin);
  if (callCount === 0) {
    return {
      tone: 'neutral',
      title: `Plan on about ${pluralize(expectedCount, 'call')} for ${durationText}`,
    };
  }
  const message = `${pluralize(callCount, 'call')} will take about ${formatMinutes(estimatedMin)}.`;
  if (fit === 'right') return { tone: 'success', title: `Enough calls for ${durationText}`, message };
  if (fit === 'long') {
    return {
      tone: 'accent',
      title: `More than enough for ${durationText}`,
      message: `${message} Carry the rest forward.`,
    };
  }
  return {
    tone: 'warning',
    title: `Add about ${formatCount(expectedCount - callCount)} more to fill ${durationText}`,
    message,
  };
}

/** Shows whether `callCount` calls fill `durationMin`. */
export function ListLengthMeter({ callCount, durationMin }) {
  const styles = useScheduleStyles();
  const assessment = assessListLength(callCount, durationMin);
  const { tone, title, message } = describeListLength(callCount, durationMin, assessment);
  return (
    <View style={styles.listLength}>
      <AppText variant="label" color={tone}>
        {title}
      </AppText>
      <ProgressBar
        label="Time filled"
        tone={tone}
        fraction={Math.min(1, callCount / assessment.expectedCount)}
      />
      {message && (
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      )}
    </View>
  );
}
