import { date, index, integer, pgTable } from 'drizzle-orm/pg-core';
import { defineId, defineOptionalId, defineParentId, defineTimestamp } from '../columns.js';
import { users } from './accounts.js';
import { attempts } from './attempts.js';
import { campaigns } from './campaigns.js';
import { contacts } from './contacts.js';
import { sessions } from './sessions.js';

/** `id` equals the id of the attempt that created the pledge, so an offline client can refer to it. */
export const pledges = pgTable(
  'pledges',
  {
    id: defineId(),
    campaignId: defineParentId(campaigns),
    contactId: defineParentId(contacts),
    sessionId: defineOptionalId(sessions),
    principalId: defineOptionalId(users),
    amountCents: integer().notNull(),
    dueDate: date().notNull(),
    pledgedAt: defineTimestamp().notNull(),
  },
  (table) => [
    index().on(table.campaignId, table.pledgedAt),
    index().on(table.contactId),
    index().on(table.sessionId),
  ],
);

export const payments = pgTable(
  'payments',
  {
    id: defineId(),
    campaignId: defineParentId(campaigns),
    contactId: defineParentId(contacts),
    pledgeId: defineOptionalId(pledges),
    principalId: defineOptionalId(users),
    // Set if the donor gave on the call.
    attemptId: defineOptionalId(attempts).unique(),
    amountCents: integer().notNull(),
    paidOn: date().notNull(),
  },
  (table) => [
    index().on(table.campaignId, table.paidOn),
    index().on(table.pledgeId),
    index().on(table.contactId),
  ],
);
