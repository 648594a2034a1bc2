import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ROLES } from '../../constants.js';
import { defineId, defineParentId, defineTimestamp } from '../columns.js';
import { defineCodeColumns, users } from './accounts.js';

export const membershipRole = pgEnum('membership_role', ROLES);
export const membershipStatus = pgEnum('membership_status', ['invited', 'active']);

export const campaigns = pgTable(
  'campaigns',
  {
    id: defineId(),
    name: text().notNull(),
    timeZone: text().notNull(),
    country: text().notNull().default('US'),
    callerIdE164: text('caller_id_e164').notNull(),
    callerIdVerified: boolean().notNull().default(false),
    donationUrl: text(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('campaigns_verified_caller_id_index')
      .on(table.callerIdE164)
      .where(sql`caller_id_verified`),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    campaignId: defineParentId(campaigns),
    userId: defineParentId(users),
    role: membershipRole().notNull(),
    status: membershipStatus().notNull().default('active'),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.campaignId, table.userId] }), index().on(table.userId)],
);

/** The latest code call of a campaign. `e164` becomes its caller ID when the code is confirmed. */
export const callerIdCodes = pgTable('caller_id_codes', {
  campaignId: defineParentId(campaigns).primaryKey(),
  e164: text('e164').notNull(),
  ...defineCodeColumns(),
});
