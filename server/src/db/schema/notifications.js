import { boolean, index, integer, pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { PUSH_PLATFORMS } from '../../constants.js';
import { defineId, defineParentId, defineTimestamp } from '../columns.js';
import { authTokens, users } from './accounts.js';
import { sessions } from './sessions.js';

export const pushPlatform = pgEnum('push_platform', PUSH_PLATFORMS);

/** A device token is deleted with the auth token that registered it. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    platform: pushPlatform().notNull(),
    authTokenHash: text()
      .notNull()
      .references(() => authTokens.tokenHash, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.authTokenHash)],
);

/** A user without a row has every setting enabled. */
export const notificationSettings = pgTable('notification_settings', {
  userId: defineParentId(users).primaryKey(),
  isReminderEnabled: boolean().notNull().default(true),
  isReminderEmailEnabled: boolean().notNull().default(true),
  isCalendarEmailEnabled: boolean().notNull().default(true),
  isTextReplyEnabled: boolean().notNull().default(true),
});

/** One row per offset. `startAt` is the start of the session when the reminder was scheduled. */
export const reminders = pgTable(
  'reminders',
  {
    id: defineId(),
    sessionId: defineParentId(sessions),
    startAt: defineTimestamp().notNull(),
    offsetMin: integer().notNull(),
    sentAt: defineTimestamp(),
  },
  (table) => [unique().on(table.sessionId, table.startAt, table.offsetMin)],
);
