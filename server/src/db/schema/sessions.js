import { index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { SESSION_STATUSES } from '../../constants.js';
import { defineId, defineOptionalId, defineParentId, defineTimestamp } from '../columns.js';
import { users } from './accounts.js';
import { campaigns } from './campaigns.js';

export const sessionStatus = pgEnum('session_status', SESSION_STATUSES);

export const sessions = pgTable(
  'sessions',
  {
    id: defineId(),
    campaignId: defineParentId(campaigns),
    title: text().notNull(),
    principalId: defineOptionalId(users),
    startAt: defineTimestamp().notNull(),
    durationMin: integer().notNull(),
    reminderOffsetsMin: integer().array().notNull().default([]),
    // The SEQUENCE of the latest calendar entry, or 0 if the session never had one.
    calendarRevision: integer().notNull().default(0),
    status: sessionStatus().notNull().default('scheduled'),
  },
  (table) => [index().on(table.campaignId, table.status, table.startAt)],
);
