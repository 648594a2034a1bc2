import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useControlStyles } from '../../styles/controlStyles';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  call: { background: 'call', foreground: 'onPrimary' },
  destructive: { background: 'destructive', foreground: 'onPrimary' },
  onGradient: { background: 'onPrimary', foreground: 'onLight' },
  plain: { foreground: 'accent' },
  plainDanger: { foreground: 'danger' },
};

/** `variant` is a key of `VARIANT_COLORS`. While `isLoading`, the button shows a spinner and ignores presses. */
export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isLoading,
  isDisabled,
  onPress,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const styles = useControlStyles();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {variant === 'primary' && <Gradient style={StyleSheet.absoluteFill} />}
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <AppText color={foreground} style={[styles.buttonLabel, isCompact && styles.compactButtonLabel]}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}
