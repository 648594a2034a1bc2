import { View } from 'react-native';
import { useIsAudioBusy } from '../../hooks/useIsAudioBusy';
import { useVoicemailStyles } from '../../styles/voicemailStyles';
import { formatAudioTime } from '../../utils/voicemails';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';

function describePosition(positionSec, durationSec) {
  return positionSec === null
    ? 'Loading…'
    : `${formatAudioTime(positionSec)} of ${formatAudioTime(durationSec)}`;
}

/** `recording` with its play button. `playback` comes from `usePlayback`. `children` follow the details. */
export function PlayerCard({ recording, title, details = [], playback, isDisabled, trailing, children }) {
  const styles = useVoicemailStyles();
  const isAudioBusy = useIsAudioBusy();
  const { playingId, positionSec, togglePlayback } = playback;
  const { id, durationSec } = recording;
  const isPlaying = playingId === id;
  return (
    <Card style={styles.section}>
      <View style={styles.playerRow}>
        <Touchable
          aria-label={`${isPlaying ? 'Stop' : 'Play'} ${title}`}
          disabled={!isPlaying && (isDisabled || isAudioBusy)}
          onPress={() => togglePlayback(recording)}
          style={styles.playButton}
        >
          <Icon
            name={isPlaying ? 'stop' : 'play'}
            size={22}
            color="onPrimary"
            style={!isPlaying && styles.playIcon}
          />
        </Touchable>
        <View style={styles.playerText}>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" style={styles.time}>
            {isPlaying
              ? describePosition(positionSec, durationSec)
              : [formatAudioTime(durationSec), ...details].filter(Boolean).join(' · ')}
          </AppText>
          {children}
        </View>
        {trailing}
      </View>
      {isPlaying && (
        <ProgressBar label="Playback" tone="accent" fraction={Math.min(1, positionSec / durationSec)} />
      )}
    </Card>
  );
}
