import { z } from '@hono/zod-openapi';
import { PUSH_PLATFORMS } from '../../constants.js';

const MAX_PUSH_TOKEN_LENGTH = 1024;

export const PushTokenSchema = z
  .object({
    token: z
      .string()
      .max(MAX_PUSH_TOKEN_LENGTH)
      .regex(/^[\w:.-]+$/)
      .describe('The APNs or FCM device token'),
    platform: z.enum(PUSH_PLATFORMS),
  })
  .openapi('PushToken');

export const NotificationSettingsSchema = z
  .object({
    isReminderEnabled: z.boolean().describe('If false, no reminder is sent on any channel'),
    isReminderEmailEnabled: z.boolean().describe('Email a reminder that was pushed to no device'),
    isCalendarEmailEnabled: z.boolean().describe('Email a calendar entry when a session changes'),
    isTextReplyEnabled: z.boolean().describe('Push a notification when a text arrives'),
  })
  .openapi('NotificationSettings');

export const NotificationSettingsPatchSchema =
  NotificationSettingsSchema.partial().openapi('NotificationSettingsPatch');
