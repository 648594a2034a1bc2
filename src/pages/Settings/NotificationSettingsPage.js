import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { SwitchRow } from '../../components/common/SwitchRow';
import { ReminderDeniedNotice, ReminderPromptNotice } from '../../components/reminders/PermissionNotices';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNotificationSettings } from '../../hooks/useNotificationSettings';

export function NotificationSettingsPage() {
  const user = useCurrentUser();
  const settingsQuery = useNotificationSettings();
  const bindSetting = (name) => ({
    value: settingsQuery.data[name],
    onChange: (value) => settingsQuery.changeSettings({ [name]: value }),
  });

  return (
    <Page title="Notifications">
      <QueryView query={settingsQuery}>
        {({ isReminderEnabled }) => (
          <>
            <ReminderDeniedNotice />
            <ReminderPromptNotice />
            <Card title="Before call time">
              <SwitchRow
                icon="notifications-outline"
                label="Session reminders"
                hint="At the times chosen for each of your sessions"
                {...bindSetting('isReminderEnabled')}
              />
              {isReminderEnabled && (
                <>
                  <Divider />
                  <SwitchRow
                    icon="mail-outline"
                    label="Email as a backup"
                    hint="When a reminder can't be sent to your phone"
                    {...bindSetting('isReminderEmailEnabled')}
                  />
                </>
              )}
            </Card>
            <Card title="When your schedule changes">
              <SwitchRow
                icon="calendar-outline"
                label="Calendar invitations"
                hint="By email, when your session is scheduled, moved or cancelled"
                {...bindSetting('isCalendarEmailEnabled')}
              />
            </Card>
            <Card title="Texts">
              <SwitchRow
                icon="chatbubble-outline"
                label="Replies"
                hint="When a text arrives in a conversation that you can see"
                {...bindSetting('isTextReplyEnabled')}
              />
            </Card>
            <AppText variant="secondary" color="textSecondary">
              {`These settings apply in all your campaigns. Reminders cover the sessions in which you make the calls. Emails go to ${user.email}.`}
            </AppText>
          </>
        )}
      </QueryView>
    </Page>
  );
}
