import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Minimize' },
  menu: { icon: 'menu', label: 'Open menu' },
};

/** `leading` is a key of `LEADING_BUTTONS`, or null. `actions` are shown at the right. */
export function PageHeader({ title, subtitle, leading = 'back', onLeadingPress, actions }) {
  const navigation = useNavigation();
  const styles = useLayoutStyles();
  const navigate = () => (leading === 'menu' ? navigation.openDrawer() : navigation.goBack());
  return (
    <View style={styles.header}>
      {leading && (
        <IconButton
          {...LEADING_BUTTONS[leading]}
          color="text"
          size={26}
          onPress={onLeadingPress ?? navigate}
        />
      )}
      <View style={[styles.headerTitles, !leading && styles.headerTitlesWithoutButton]}>
        {title && (
          <AppText
            role="heading"
            variant="section"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.headerTitle}
          >
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}
