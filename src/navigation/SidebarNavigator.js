import { createDrawerNavigator } from '@react-navigation/drawer';
import { useWindowDimensions } from 'react-native';
import { Sidebar } from '../components/sidebar/Sidebar';
import { useTheme } from '../contexts/ThemeContext';
import { UnassignedCallsPage } from '../pages/Calls/UnassignedCallsPage';
import { HomePage } from '../pages/Home/HomePage';
import { SessionsPage } from '../pages/Sessions/SessionsPage';

const MAX_SIDEBAR_WIDTH = 300;

const Drawer = createDrawerNavigator();

export function SidebarNavigator() {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const screenOptions = {
    headerShown: false,
    drawerType: 'front',
    overlayColor: colors.backdrop,
    drawerStyle: { width: Math.min(MAX_SIDEBAR_WIDTH, width * 0.85), backgroundColor: colors.sidebar },
  };
  return (
    <Drawer.Navigator screenOptions={screenOptions} drawerContent={(props) => <Sidebar {...props} />}>
      <Drawer.Screen name="Home" component={HomePage} />
      <Drawer.Screen name="Sessions" component={SessionsPage} />
      <Drawer.Screen name="UnassignedCalls" component={UnassignedCallsPage} />
    </Drawer.Navigator>
  );
}
