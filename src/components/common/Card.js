import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { AppText } from './AppText';

/** A padded surface with an optional caption, `title`, and an `accessory` opposite it. */
export function Card({ title, accessory, style, children }) {
  const styles = useLayoutStyles();
  return (
    <View style={[styles.card, styles.cardPadding, style]}>
      {title && (
        <View style={styles.cardHeader}>
          <AppText variant="overline" color="textSecondary" style={styles.shrink}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}
