import { View } from 'react-native';
import { useTextStyles } from '../../styles/textStyles';
import { AppText } from '../common/AppText';

const MAX_SHOWN_COUNT = 99;

/** Hidden from screen readers: the control that it decorates states the count in its label. */
export function UnreadCount({ count, style }) {
  const styles = useTextStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.unreadCount, style]}>
      <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={1.2} style={styles.unreadCountText}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}
