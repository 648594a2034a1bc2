import { useNavigation } from '@react-navigation/native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useNotificationSettings } from '../../hooks/useNotificationSettings';
import { Notice } from '../common/Notice';
import { ReminderDeniedNotice, ReminderPromptNotice } from './PermissionNotices';

/** Says why the user would get no reminder on this phone, with the button that fixes it. */
export function RemindersOffNotice() {
  const navigation = useNavigation();
  // Staff are never a session's principal, so they are not asked to turn reminders on.
  const canBeReminded = useCampaign().role !== 'staff';
  const { data: settings } = useNotificationSettings();

  if (canBeReminded && settings?.isReminderEnabled === false) {
    return (
      <Notice
        tone="neutral"
        icon="notifications-off"
        title="Reminders are off"
        message="You turned them off in your notification settings."
        action={{ label: 'Change', onPress: () => navigation.navigate('NotificationSettings') }}
      />
    );
  }
  return (
    <>
      <ReminderDeniedNotice />
      {canBeReminded && <ReminderPromptNotice />}
    </>
  );
}
