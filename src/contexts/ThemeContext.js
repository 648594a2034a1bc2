import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES } from '../styles/theme';

const ThemeContext = createContext(THEMES.light);

/** Provides the system's theme, or the one that `scheme` names. */
export function ThemeProvider({ scheme, children }) {
  const systemScheme = useColorScheme();
  return <ThemeContext value={THEMES[scheme ?? systemScheme] ?? THEMES.light}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}
