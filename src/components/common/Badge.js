import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ label, tone = 'accent', icon, style }) {
  const { colors } = useTheme();
  const styles = useLayoutStyles();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="caption" color={tone} maxFontSizeMultiplier={1.4} style={styles.badgeText}>
        {label}
      </AppText>
    </View>
  );
}
