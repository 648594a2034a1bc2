import { Text } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { TEXT_VARIANTS } from '../../styles/theme';

const LARGE_FONT_SIZE = 21;

/** `variant` is a key of `TEXT_VARIANTS` and `color` a key of the theme's colors. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      {...textProps}
      style={[variantStyle, { color: colors[color] }, style]}
    />
  );
}
