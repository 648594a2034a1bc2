import Constants from 'expo-constants';
import { AppText } from '../../components/common/AppText';
import { ListGroup } from '../../components/common/ListGroup';
import { Page } from '../../components/common/Page';
import { SectionHeading } from '../../components/common/SectionHeading';
import { CampaignSection } from '../../components/settings/CampaignSection';
import { PersonCard } from '../../components/settings/PersonCard';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignOut } from '../../hooks/useSignOut';
import { useSettingsStyles } from '../../styles/settingsStyles';
import { ROLE_LABELS } from '../../utils/labels';

/** A page of the sidebar or, while no campaign is selected, of the stack. */
export function SettingsPage({ navigation }) {
  const styles = useSettingsStyles();
  const user = useCurrentUser();
  const campaign = useCampaign();
  const confirmSignOut = useSignOut();
  const linkTo = (routeName) => ({ onPress: () => navigation.navigate(routeName) });

  return (
    <Page title="Settings" leading={campaign ? 'menu' : 'back'}>
      <PersonCard person={user} caption={ROLE_LABELS[campaign?.role]} />
      <ListGroup>
        <SettingsRow icon="person" title="Profile" {...linkTo('Profile')} />
        <SettingsRow icon="lock-closed" title="Password" {...linkTo('ChangePassword')} />
        {campaign && (
          <SettingsRow icon="notifications" title="Notifications" {...linkTo('NotificationSettings')} />
        )}
        {campaign && <SettingsRow icon="call" title="How you call" {...linkTo('CallSettings')} />}
        <SettingsRow icon="shield-checkmark" title="Privacy" {...linkTo('Privacy')} />
      </ListGroup>
      {campaign && <CampaignSection />}
      <SectionHeading title="Account" />
      <ListGroup>
        <SettingsRow
          icon="log-out"
          tone="neutral"
          title="Sign out"
          hasChevron={false}
          onPress={confirmSignOut}
        />
        <SettingsRow icon="person-remove" tone="danger" title="Delete account" {...linkTo('DeleteAccount')} />
      </ListGroup>
      <AppText variant="secondary" color="textSecondary" style={styles.version}>
        Pledgeline {Constants.expoConfig?.version}
      </AppText>
    </Page>
  );
}
