import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { defineId, defineOptionalId, defineParentId, defineTimestamp } from '../columns.js';
import { users } from './accounts.js';
import { campaigns } from './campaigns.js';
import { sessions } from './sessions.js';

export const importBatches = pgTable(
  'import_batches',
  {
    id: defineId(),
    campaignId: defineParentId(campaigns),
    sessionId: defineOptionalId(sessions),
    userId: defineOptionalId(users),
    fileName: text().notNull(),
    rowsTotal: integer().notNull(),
    rowsOk: integer().notNull(),
    newCount: integer().notNull(),
    // Both are [{ row, name, code, field, reason }].
    errors: jsonb().notNull(),
    warnings: jsonb().notNull(),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [index().on(table.campaignId, table.createdAt)],
);
