import { View } from 'react-native';
import limits from '../../api/generated/limits.json';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { METER_HEIGHT, useVoicemailStyles } from '../../styles/voicemailStyles';
import { pluralize } from '../../utils/numbers';
import { formatAudioTime } from '../../utils/voicemails';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';

const MIN_BAR_HEIGHT = 4;
const WARNING_SEC = 10;

/** The elapsed time, the input level and the countdown to the limit. */
export function RecorderCard({ isRecording, durationMs, levels }) {
  const styles = useVoicemailStyles();
  const elapsedSec = Math.floor(durationMs / 1000);
  const remainingSec = limits.maxVoicemailDurationSec - elapsedSec;
  useAnnouncement(remainingSec <= WARNING_SEC && `${WARNING_SEC} seconds left`);
  return (
    <GradientCard style={styles.recorderCard}>
      <AppText variant="overline" color="onPrimary">
        {isRecording ? '● Recording' : 'Ready to record'}
      </AppText>
      <AppText role="timer" variant="display" color="onPrimary" style={styles.time}>
        {formatAudioTime(elapsedSec)}
      </AppText>
      <View aria-hidden style={styles.meter}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[styles.meterBar, { height: Math.max(MIN_BAR_HEIGHT, level * METER_HEIGHT) }]}
          />
        ))}
      </View>
      <AppText variant="strong" color="onPrimary" style={styles.time}>
        {isRecording ? `${pluralize(remainingSec, 'second')} left` : `Up to ${remainingSec} seconds`}
      </AppText>
    </GradientCard>
  );
}
