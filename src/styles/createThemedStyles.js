import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

/** Returns a hook that gives the styles of `defineStyles(theme)`, created once for each theme. */
export function createThemedStyles(defineStyles) {
  const stylesByScheme = new Map();
  return function useThemedStyles() {
    const theme = useTheme();
    if (!stylesByScheme.has(theme.scheme))
      stylesByScheme.set(theme.scheme, StyleSheet.create(defineStyles(theme)));
    return stylesByScheme.get(theme.scheme);
  };
}
