import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgEnum,
  pgSequence,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { CALL_PRIORITIES, CALL_SOURCES, CALL_STATUSES } from '../../constants.js';
import { defineId, defineOptionalId, defineParentId, defineTimestamp } from '../columns.js';
import { users } from './accounts.js';
import { campaigns } from './campaigns.js';
import { contacts } from './contacts.js';
import { sessions } from './sessions.js';

export const POSITION_STEP = 65_536;

/** An open call that is in no session. Queries repeat this condition to use `calls_unassigned_index`. */
export const IS_UNASSIGNED = `session_id is null and deleted_at is null and status in ('pending', 'in_progress', 'skipped')`;

/** The Extension inbox: the unassigned calls that the browser extension added. */
export const IS_IN_INBOX = `${IS_UNASSIGNED} and source = 'extension' and callback_at is null`;

/** The next value exceeds every stored position, so appending to a list needs neither a lock nor `max()`. */
export const callPositions = pgSequence('call_positions', { increment: POSITION_STEP });
export const callPriority = pgEnum('call_priority', CALL_PRIORITIES);
export const callSource = pgEnum('call_source', CALL_SOURCES);
export const callStatus = pgEnum('call_status', CALL_STATUSES);

export const calls = pgTable(
  'calls',
  {
    id: defineId(),
    campaignId: defineParentId(campaigns),
    sessionId: defineOptionalId(sessions),
    // Equals the session's principal whenever `sessionId` is set.
    principalId: defineOptionalId(users),
    // Previous principals, who may still upload a result that they saved offline.
    formerPrincipalIds: uuid().array().notNull().default([]),
    contactId: defineParentId(contacts),
    position: bigint({ mode: 'number' })
      .notNull()
      .default(sql`nextval('call_positions')`),
    askCents: integer(),
    priority: callPriority().notNull().default('normal'),
    prepNotes: text().notNull().default(''),
    status: callStatus().notNull().default('pending'),
    attemptCount: integer().notNull().default(0),
    callbackAt: defineTimestamp(),
    // The attempt whose result created this call as a callback.
    callbackAttemptId: uuid(),
    source: callSource().notNull().default('manual'),
    deletedAt: defineTimestamp(),
    updatedAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [
    index('calls_session_index')
      .on(table.sessionId, table.position, table.id)
      .where(sql`session_id is not null`),
    index('calls_unassigned_index')
      .on(table.campaignId, table.position, table.id)
      .where(sql.raw(IS_UNASSIGNED)),
    index('calls_inbox_index').on(table.campaignId, table.position, table.id).where(sql.raw(IS_IN_INBOX)),
    index('calls_principal_queue_index')
      .on(table.campaignId, table.principalId)
      .where(sql.raw(`${IS_UNASSIGNED} and principal_id is not null`)),
    uniqueIndex('calls_callback_index')
      .on(table.callbackAttemptId)
      .where(sql`callback_attempt_id is not null`),
    index().on(table.campaignId),
    index().on(table.contactId),
  ],
);
