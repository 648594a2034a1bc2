import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { TEMPLATE_PURPOSES, TEXT_FAILURE_REASONS, TEXT_STATUSES } from '../../constants.js';
import { defineId, defineOptionalId, defineParentId, defineTimestamp } from '../columns.js';
import { users } from './accounts.js';
import { calls } from './calls.js';
import { campaigns } from './campaigns.js';
import { contacts } from './contacts.js';

export const textDirection = pgEnum('text_direction', ['out', 'in']);
export const textStatus = pgEnum('text_status', TEXT_STATUSES);
export const textFailureReason = pgEnum('text_failure_reason', TEXT_FAILURE_REASONS);
export const templatePurpose = pgEnum('template_purpose', TEMPLATE_PURPOSES);

const defineSequence = () => bigint({ mode: 'number' });

/** The texts with one number of one contact. `contactId` is null for an unknown number. */
export const threads = pgTable(
  'threads',
  {
    id: defineId(),
    campaignId: defineParentId(campaigns),
    contactId: defineOptionalId(contacts),
    e164: text('e164').notNull(),
    // The call from which the thread was last opened, which supplies the merge values.
    callId: defineOptionalId(calls),
    // Null while the thread is empty.
    lastSequence: defineSequence(),
  },
  (table) => [
    unique().on(table.contactId, table.e164),
    index().on(table.campaignId, table.lastSequence),
    index().on(table.e164),
    index().on(table.callId),
  ],
);

export const texts = pgTable(
  'texts',
  {
    id: defineId(),
    threadId: defineParentId(threads),
    sequence: defineSequence().generatedAlwaysAsIdentity(),
    direction: textDirection().notNull(),
    campaignE164: text('campaign_e164').notNull(),
    body: text().notNull(),
    status: textStatus().notNull(),
    failureReason: textFailureReason(),
    senderId: defineOptionalId(users),
    // True for the reply to HELP.
    isAutomatic: boolean().notNull().default(false),
    isOutsideHoursConfirmed: boolean().notNull().default(false),
    // Inbound: the gateway's id. Outbound: the id of the current submission, which its receipts carry.
    providerId: text(),
    createdAt: defineTimestamp().notNull(),
    queuedAt: defineTimestamp(),
    sentAt: defineTimestamp(),
  },
  (table) => [
    index().on(table.threadId, table.sequence),
    uniqueIndex()
      .on(table.providerId)
      .where(sql`provider_id is not null`),
  ],
);

/** The last text of a thread that a user has read. */
export const threadReads = pgTable(
  'thread_reads',
  {
    threadId: defineParentId(threads),
    userId: defineParentId(users),
    sequence: defineSequence().notNull(),
  },
  (table) => [primaryKey({ columns: [table.threadId, table.userId] })],
);

export const textTemplates = pgTable(
  'text_templates',
  {
    id: defineId(),
    campaignId: defineParentId(campaigns),
    sequence: defineSequence().generatedAlwaysAsIdentity(),
    name: text().notNull(),
    body: text().notNull(),
    purpose: templatePurpose().notNull(),
  },
  (table) => [index().on(table.campaignId, table.sequence)],
);

/** The campaigns that have received the default templates, so that deleted ones do not return. */
export const textTemplateSeeds = pgTable('text_template_seeds', {
  campaignId: defineParentId(campaigns).primaryKey(),
});
