import { index, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { defineId, defineOptionalId, defineParentId, defineTimestamp } from '../columns.js';
import { users } from './accounts.js';
import { campaigns, membershipRole } from './campaigns.js';

/** Unanswered invitations. `email` is in lower case and need not belong to an account. */
export const invitations = pgTable(
  'invitations',
  {
    id: defineId(),
    campaignId: defineParentId(campaigns),
    email: text().notNull(),
    role: membershipRole().notNull(),
    inviterId: defineOptionalId(users),
    // Null until `sendInvitation` has generated the code.
    codeHash: text().unique(),
    expiresAt: defineTimestamp().notNull(),
  },
  (table) => [unique().on(table.campaignId, table.email), index().on(table.email)],
);
