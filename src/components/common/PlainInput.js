import { TextInput } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useControlStyles } from '../../styles/controlStyles';

/** A TextInput in the theme's colors, without a box or a visible label. */
export function PlainInput({ style, ...inputProps }) {
  const { scheme, colors } = useTheme();
  const styles = useControlStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[styles.inputWithoutOutline, { color: colors.text }, style]}
    />
  );
}
