import { Switch, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useControlStyles } from '../../styles/controlStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function SwitchRow({ icon, label, hint, value, onChange }) {
  const { colors } = useTheme();
  const styles = useControlStyles();
  const layoutStyles = useLayoutStyles();
  return (
    <View style={styles.switchRow}>
      {icon && <Icon name={icon} color="accent" />}
      <View style={layoutStyles.fill}>
        <AppText aria-hidden>{label}</AppText>
        {hint && (
          <AppText variant="secondary" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <Switch
        // Switch does not translate aria-* props for iOS and Android.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.textSecondary, true: colors.primary }}
        thumbColor={colors.onPrimary}
        activeThumbColor={colors.onPrimary}
      />
    </View>
  );
}
