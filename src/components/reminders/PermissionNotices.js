import { useAdapters } from '../../contexts/AdaptersContext';
import { useEnableNotifications } from '../../hooks/usePushRegistration';
import { useReminderStore } from '../../stores/reminderStore';
import { Notice } from '../common/Notice';

/** Offers the system's permission prompt. Renders nothing once the user has answered it. */
export function ReminderPromptNotice() {
  const permission = useReminderStore((state) => state.permission);
  const enableNotifications = useEnableNotifications();
  if (permission !== 'undetermined') return null;
  return (
    <Notice
      icon="notifications"
      title="Never miss call time"
      message="Reminders are off until you allow notifications on this phone."
      action={{ label: 'Turn on reminders', onPress: enableNotifications }}
    />
  );
}

/** Renders nothing unless the phone blocks the app's notifications. */
export function ReminderDeniedNotice() {
  const permission = useReminderStore((state) => state.permission);
  const { systemSettings } = useAdapters();
  if (permission !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title="Reminders are off"
      message="This phone blocks notifications from Pledgeline. Allow them to get a heads-up before call time."
      action={{ label: 'Open settings', onPress: systemSettings.openSettings }}
    />
  );
}
