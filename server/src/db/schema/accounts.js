import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { defineId, defineParentId, defineTimestamp } from '../columns.js';

/** Confirmed accounts only. `email` is stored in lower case. */
export const users = pgTable('users', {
  id: defineId(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text().notNull(),
  createdAt: defineTimestamp().notNull().defaultNow(),
});

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: defineParentId(users),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);
