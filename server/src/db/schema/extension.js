import { foreignKey, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineId, defineTimestamp } from '../columns.js';
import { memberships } from './campaigns.js';

/** Deletes the row of `table` when its user leaves the campaign. */
function referenceMembership(name, table) {
  return foreignKey({
    name,
    columns: [table.campaignId, table.userId],
    foreignColumns: [memberships.campaignId, memberships.userId],
  }).onDelete('cascade');
}

/** The latest unused pairing code of a member. `id` becomes the id of the paired browser. */
export const pairingCodes = pgTable(
  'pairing_codes',
  {
    id: defineId(),
    campaignId: uuid().notNull(),
    userId: uuid().notNull(),
    codeHash: text().notNull().unique(),
    expiresAt: defineTimestamp().notNull(),
  },
  (table) => [
    referenceMembership('pairing_codes_membership_fk', table),
    unique().on(table.campaignId, table.userId),
  ],
);

/** Extension tokens are separate from `auth_tokens`, so no other route and no socket can accept one. */
export const pairedBrowsers = pgTable(
  'paired_browsers',
  {
    id: defineId(),
    campaignId: uuid().notNull(),
    userId: uuid().notNull(),
    name: text().notNull(),
    tokenHash: text().notNull().unique(),
    pairedAt: defineTimestamp().notNull(),
    lastAddedAt: defineTimestamp(),
  },
  (table) => [
    referenceMembership('paired_browsers_membership_fk', table),
    index().on(table.campaignId, table.userId),
  ],
);
