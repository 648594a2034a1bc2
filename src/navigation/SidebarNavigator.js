import { createDrawerNavigator } from '@react-navigation/drawer';
import { useWindowDimensions } from 'react-native';
import { Sidebar } from '../components/sidebar/Sidebar';
import { useCampaign } from '../contexts/CampaignContext';
import { useTheme } from '../contexts/ThemeContext';
import { useLinkedSession } from '../hooks/useSessionLinks';
import { UnassignedCallsPage } from '../pages/Calls/UnassignedCallsPage';
import { ExtensionInboxPage } from '../pages/Extension/ExtensionInboxPage';
import { HomePage } from '../pages/Home/HomePage';
import { IntegrationsPage } from '../pages/Integrations/IntegrationsPage';
import { SchedulePage } from '../pages/Sessions/SchedulePage';
import { SettingsPage } from '../pages/Settings/SettingsPage';
import { TeamPage } from '../pages/Team/TeamPage';
import { TextsPage } from '../pages/Texts/TextsPage';
import { VoicemailsPage } from '../pages/Voicemails/VoicemailsPage';

const MAX_SIDEBAR_WIDTH = 300;

const Drawer = createDrawerNavigator();

export function SidebarNavigator() {
  const { colors } = useTheme();
  const { role } = useCampaign();
  const { width } = useWindowDimensions();
  useLinkedSession();
  const screenOptions = {
    headerShown: false,
    drawerType: 'front',
    overlayColor: colors.backdrop,
    drawerStyle: { width: Math.min(MAX_SIDEBAR_WIDTH, width * 0.85), backgroundColor: colors.sidebar },
  };
  return (
    <Drawer.Navigator screenOptions={screenOptions} drawerContent={(props) => <Sidebar {...props} />}>
      <Drawer.Screen name="Home" component={HomePage} />
      <Drawer.Screen name="Schedule" component={SchedulePage} />
      <Drawer.Screen name="Texts" component={TextsPage} />
      <Drawer.Screen name="UnassignedCalls" component={UnassignedCallsPage} />
      <Drawer.Screen name="Voicemails" component={VoicemailsPage} />
      {role !== 'principal' && <Drawer.Screen name="ExtensionInbox" component={ExtensionInboxPage} />}
      {role !== 'principal' && <Drawer.Screen name="Integrations" component={IntegrationsPage} />}
      {role === 'owner' && <Drawer.Screen name="Team" component={TeamPage} />}
      <Drawer.Screen name="Settings" component={SettingsPage} />
    </Drawer.Navigator>
  );
}
