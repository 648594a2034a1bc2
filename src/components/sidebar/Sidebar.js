import { useDrawerStatus } from '@react-navigation/drawer';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCampaign } from '../../contexts/CampaignContext';
import { useHome } from '../../hooks/useCampaigns';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignOut } from '../../hooks/useSignOut';
import { useTextingStatus } from '../../hooks/useTexts';
import { useUnsentWrites } from '../../hooks/useWrites';
import { useSidebarStyles } from '../../styles/sidebarStyles';
import { SPACING } from '../../styles/theme';
import { ROLE_LABELS } from '../../utils/labels';
import { getNameInitials } from '../../utils/names';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { SidebarItem } from './SidebarItem';

function CampaignButton({ campaign, onPress }) {
  const styles = useSidebarStyles();
  return (
    <Touchable aria-label={`Switch campaign, now ${campaign.name}`} onPress={onPress} style={styles.campaign}>
      <View style={styles.campaignBadge}>
        <AppText variant="section" color="sidebar" allowFontScaling={false}>
          {getNameInitials(campaign.name)}
        </AppText>
      </View>
      <View style={styles.fill}>
        <AppText variant="section" color="onPrimary" numberOfLines={2}>
          {campaign.name}
        </AppText>
        <AppText variant="secondary" color="sidebarIcon">
          {ROLE_LABELS[campaign.role]}
        </AppText>
      </View>
      <Icon name="chevron-expand" size={18} color="onPrimary" />
    </Touchable>
  );
}

export function Sidebar({ navigation, state }) {
  const styles = useSidebarStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const campaign = useCampaign();
  const user = useCurrentUser();
  const confirmSignOut = useSignOut();
  const unsentCount = useUnsentWrites().length;
  const staffFigures = useHome().data?.staff;
  const unassignedCount = staffFigures?.unassignedCallCount;
  const inboxCount = staffFigures?.inboxCallCount;
  const { unreadCount } = useTextingStatus();
  const isPrincipal = campaign.role === 'principal';

  function openPage(routeName, params) {
    navigation.closeDrawer();
    navigation.navigate(routeName, params);
  }

  const linkTo = (routeName, params) => ({
    isSelected: state.routeNames[state.index] === routeName,
    onPress: () => openPage(routeName, params),
  });

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + SPACING.lg, paddingBottom: insets.bottom + SPACING.lg },
      ]}
    >
      {isOpen && <StatusBar style="light" />}
      <CampaignButton campaign={campaign} onPress={() => openPage('CampaignPicker')} />
      <SidebarItem icon="grid" label="Home" {...linkTo('Home')} />
      <SidebarItem icon="calendar" label="Schedule" {...linkTo('Schedule')} />
      <SidebarItem icon="chatbubbles" label="Texts" count={unreadCount} {...linkTo('Texts')} />
      <SidebarItem
        icon="file-tray"
        label={isPrincipal ? 'Callbacks and extras' : 'Unassigned calls'}
        count={unassignedCount}
        {...linkTo('UnassignedCalls')}
      />
      <SidebarItem icon="search" label="Find a donor" {...linkTo('ContactSearch')} />
      {unsentCount > 0 && (
        <SidebarItem
          icon="cloud-upload"
          label="Unsent changes"
          count={unsentCount}
          {...linkTo('UnsentChanges')}
        />
      )}

      <AppText variant="overline" color="sidebarIcon" style={styles.groupTitle}>
        Manage
      </AppText>
      <SidebarItem icon="person-add" label="Add a call" {...linkTo('AddCall')} />
      {!isPrincipal && <SidebarItem icon="document-text" label="Import a CSV" {...linkTo('Import')} />}
      {!isPrincipal && (
        <SidebarItem
          icon="extension-puzzle"
          label="Extension inbox"
          count={inboxCount}
          {...linkTo('ExtensionInbox')}
        />
      )}
      <SidebarItem icon="recording" label="Voicemails" {...linkTo('Voicemails')} />
      {!isPrincipal && (
        <SidebarItem
          icon="sync"
          label="Integrations"
          count={staffFigures && staffFigures.syncErrorCount + staffFigures.awaitingExportCount}
          {...linkTo('Integrations')}
        />
      )}
      {campaign.role === 'owner' && <SidebarItem icon="people" label="Team" {...linkTo('Team')} />}

      <View style={styles.account}>
        <View style={styles.accountDetails}>
          <AppText variant="strong" color="onPrimary" numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText variant="secondary" color="sidebarIcon" numberOfLines={1}>
            {user.email}
          </AppText>
        </View>
        <SidebarItem icon="settings" label="Settings" {...linkTo('Settings')} />
        <SidebarItem icon="log-out" label="Sign out" onPress={confirmSignOut} />
      </View>
    </ScrollView>
  );
}
