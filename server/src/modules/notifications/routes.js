import { deletePushToken, savePushToken } from './pushTokens.js';
import { NotificationSettingsPatchSchema, NotificationSettingsSchema, PushTokenSchema } from './schemas.js';
import { getNotificationSettings, updateNotificationSettings } from './settings.js';

export const notificationRoutes = [
  {
    operationId: 'savePushToken',
    summary: "Register this device for push notifications until the request's auth token is revoked",
    method: 'put',
    path: '/me/push-token',
    access: 'user',
    body: PushTokenSchema,
    handle: (context, { body }) => savePushToken(context, body),
  },
  {
    operationId: 'deletePushToken',
    summary: 'Stop push notifications to this device',
    method: 'delete',
    path: '/me/push-token',
    access: 'user',
    handle: (context) => deletePushToken(context),
  },
  {
    operationId: 'getNotificationSettings',
    summary: "Get the user's notification settings",
    method: 'get',
    path: '/me/notification-settings',
    access: 'user',
    response: NotificationSettingsSchema,
    handle: ({ database, user }) => getNotificationSettings(database, user.id),
  },
  {
    operationId: 'updateNotificationSettings',
    summary: 'Change the given notification settings',
    method: 'patch',
    path: '/me/notification-settings',
    access: 'user',
    body: NotificationSettingsPatchSchema,
    response: NotificationSettingsSchema,
    handle: (context, { body }) => updateNotificationSettings(context, body),
  },
];
