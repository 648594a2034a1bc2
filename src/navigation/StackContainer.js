import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../contexts/ThemeContext';

const Stack = createNativeStackNavigator();

export const StackScreen = Stack.Screen;

/** A themed root stack. Pages draw their own headers. */
export function StackContainer({ initialRouteName, children }) {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, primary: colors.accent },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
