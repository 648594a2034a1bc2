import { index, integer, pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';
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

/** The columns that `checkCode` reads. While `codeHash` is null, every guess is wrong. */
export const defineCodeColumns = () => ({
  codeHash: text(),
  guessCount: integer().notNull().default(0),
  expiresAt: defineTimestamp().notNull(),
});

export const emailCodePurpose = pgEnum('email_code_purpose', ['sign_up', 'password_reset']);

/** Every request gets a row, with or without an account, so that guesses are answered alike. */
export const emailCodes = pgTable(
  'email_codes',
  {
    id: defineId(),
    email: text().notNull(),
    purpose: emailCodePurpose().notNull(),
    ...defineCodeColumns(),
  },
  (table) => [unique().on(table.email, table.purpose)],
);

/** Unconfirmed sign-ups. Anyone can submit any email, so one code can have several. */
export const pendingSignUps = pgTable(
  'pending_sign_ups',
  {
    id: defineId(),
    emailCodeId: defineParentId(emailCodes),
    displayName: text().notNull(),
    passwordHash: text().notNull(),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [index().on(table.emailCodeId)],
);
