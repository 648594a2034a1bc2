import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { defineOptionalId, defineParentId, defineTimestamp } from '../columns.js';
import { users } from './accounts.js';
import { attempts } from './attempts.js';

/** Every user who listened to an attempt. A listener is current until `leftAt` is set or the attempt ends. */
export const attemptListeners = pgTable(
  'attempt_listeners',
  {
    attemptId: defineParentId(attempts),
    userId: defineParentId(users),
    // The auth token of the join request. Revoking it removes the listener.
    tokenHash: text().notNull(),
    joinedAt: defineTimestamp().notNull(),
    leftAt: defineTimestamp(),
    isRemovedByCaller: boolean().notNull().default(false),
    // The caller's acknowledgement that the contact was told about this listener.
    disclosedAt: defineTimestamp(),
    disclosedById: defineOptionalId(users),
  },
  (table) => [primaryKey({ columns: [table.attemptId, table.userId] }), index().on(table.userId)],
);
