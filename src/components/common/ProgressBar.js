import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useLayoutStyles } from '../../styles/layoutStyles';

/** `fraction` is between 0 and 1. */
export function ProgressBar({ label, fraction, tone = 'success' }) {
  const { colors } = useTheme();
  const styles = useLayoutStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progressTrack}
    >
      <View style={[styles.progressFill, { width: `${percentage}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}
