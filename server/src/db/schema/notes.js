import { integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineId, defineOptionalId, defineParentId, defineTimestamp } from '../columns.js';
import { users } from './accounts.js';
import { attempts } from './attempts.js';

/** The notes of an attempt as `authorId` left them, before another user wrote. */
export const noteSnapshots = pgTable(
  'note_snapshots',
  {
    id: defineId(),
    attemptId: defineParentId(attempts),
    authorId: defineOptionalId(users),
    text: text().notNull(),
    notesVersion: integer().notNull(),
    replacedAt: defineTimestamp().notNull(),
  },
  (table) => [unique().on(table.attemptId, table.notesVersion)],
);

/** The idempotency keys of the notes that were uploaded over HTTP. */
export const noteUploads = pgTable(
  'note_uploads',
  { attemptId: defineParentId(attempts), clientId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.attemptId, table.clientId] })],
);
