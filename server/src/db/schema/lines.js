import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineParentId } from '../columns.js';
import { defineCodeColumns, users } from './accounts.js';

/** A user's own verified number, which the `phone` channel rings. */
export const userPhones = pgTable('user_phones', {
  userId: defineParentId(users).primaryKey(),
  e164: text('e164').notNull(),
});

/** The latest code call of a user. `e164` becomes their number when the code is confirmed. */
export const userPhoneCodes = pgTable('user_phone_codes', {
  userId: defineParentId(users).primaryKey(),
  e164: text('e164').notNull(),
  ...defineCodeColumns(),
});
