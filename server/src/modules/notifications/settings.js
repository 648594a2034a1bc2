import { eq } from 'drizzle-orm';
import { notificationSettings } from '../../db/schema/notifications.js';

const DEFAULT_SETTINGS = {
  isReminderEnabled: true,
  isReminderEmailEnabled: true,
  isCalendarEmailEnabled: true,
  isTextReplyEnabled: true,
};

export async function getNotificationSettings(executor, userId) {
  const [settings] = await executor
    .select({
      isReminderEnabled: notificationSettings.isReminderEnabled,
      isReminderEmailEnabled: notificationSettings.isReminderEmailEnabled,
      isCalendarEmailEnabled: notificationSettings.isCalendarEmailEnabled,
      isTextReplyEnabled: notificationSettings.isTextReplyEnabled,
    })
    .from(notificationSettings)
    .where(eq(notificationSettings.userId, userId));
  return settings ?? DEFAULT_SETTINGS;
}

export async function updateNotificationSettings({ database, user }, changes) {
  const columns = { ...changes, userId: user.id };
  await database
    .insert(notificationSettings)
    .values(columns)
    .onConflictDoUpdate({ target: notificationSettings.userId, set: columns });
  return getNotificationSettings(database, user.id);
}
