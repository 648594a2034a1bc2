import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ATTEMPT_CHANNELS,
  ATTEMPT_STATES,
  END_REASONS,
  OUTCOMES,
  VOICEMAIL_DROP_STATES,
} from '../../constants.js';
import { defineId, defineOptionalId, defineParentId, defineTimestamp } from '../columns.js';
import { users } from './accounts.js';
import { calls } from './calls.js';
import { campaigns } from './campaigns.js';
import { contacts } from './contacts.js';
import { sessions } from './sessions.js';
import { voicemails } from './voicemails.js';

export const attemptChannel = pgEnum('attempt_channel', ATTEMPT_CHANNELS);
export const attemptState = pgEnum('attempt_state', ATTEMPT_STATES);
export const attemptEndReason = pgEnum('attempt_end_reason', END_REASONS);
export const attemptOutcome = pgEnum('attempt_outcome', OUTCOMES);
export const voicemailDropState = pgEnum('voicemail_drop_state', VOICEMAIL_DROP_STATES);

export const LIVE_CALLER_INDEX = 'attempts_live_caller_index';
export const LIVE_PRINCIPAL_INDEX = 'attempts_live_principal_index';
export const LIVE_CONTACT_INDEX = 'attempts_live_contact_index';

export const attempts = pgTable(
  'attempts',
  {
    id: defineId(),
    campaignId: defineParentId(campaigns),
    callId: defineParentId(calls),
    contactId: defineParentId(contacts),
    // `sessionId` and `principalId` keep their values when the call is moved later.
    sessionId: defineOptionalId(sessions),
    principalId: defineOptionalId(users),
    callerId: defineOptionalId(users),
    channel: attemptChannel().notNull(),
    e164: text('e164'),
    state: attemptState().notNull(),
    endReason: attemptEndReason(),
    isMachineDetected: boolean().notNull().default(false),
    isOutsideHoursConfirmed: boolean().notNull().default(false),
    isCallerMuted: boolean().notNull().default(false),
    // True until the telephony adapter has accepted the call.
    isPlacing: boolean().notNull().default(false),
    isDiscarded: boolean().notNull().default(false),
    startedAt: defineTimestamp().notNull(),
    connectedAt: defineTimestamp(),
    endedAt: defineTimestamp(),
    durationSec: integer().notNull().default(0),
    outcome: attemptOutcome(),
    pledgeId: uuid(),
    pledgeCents: integer(),
    pledgeDate: date(),
    isPaid: boolean().notNull().default(false),
    callbackAt: defineTimestamp(),
    notes: text().notNull().default(''),
    notesVersion: integer().notNull().default(0),
    notesAuthorId: defineOptionalId(users),
    voicemailId: defineOptionalId(voicemails),
    voicemailState: voicemailDropState(),
    voicemailReason: text(),
    // [{ at, decision, reason }]
    voicemailLog: jsonb().notNull().default([]),
    // `ready`, or the `reason` of the adapter's `voicemailUnavailable` event.
    voicemailDetection: text(),
    voicemailDetectedAt: defineTimestamp(),
    voicemailStartedAt: defineTimestamp(),
    voicemailTokenHash: text(),
    // The caller has left; the contact's leg stays up for the voicemail drop.
    isDetached: boolean().notNull().default(false),
    // 0 until the first result is saved.
    revision: integer().notNull().default(0),
    // { [revision]: hash of the uploaded result }, which identifies a repeated upload.
    resultHashes: jsonb().notNull().default({}),
  },
  (table) => [
    index().on(table.callId, table.startedAt),
    index().on(table.contactId, table.startedAt),
    index().on(table.campaignId, table.startedAt),
    index().on(table.sessionId),
    index()
      .on(table.pledgeId)
      .where(sql`pledge_id is not null`),
    index('attempts_unfinished_index')
      .on(table.campaignId)
      .where(sql`outcome is null and not is_discarded`),
    index()
      .on(table.voicemailId)
      .where(sql`voicemail_id is not null`),
    index()
      .on(table.voicemailTokenHash)
      .where(sql`voicemail_state = 'playing'`),
    uniqueIndex(LIVE_CALLER_INDEX)
      .on(table.callerId)
      .where(sql`ended_at is null and not is_detached`),
    uniqueIndex(LIVE_PRINCIPAL_INDEX)
      .on(table.principalId)
      .where(sql`ended_at is null and not is_detached`),
    uniqueIndex(LIVE_CONTACT_INDEX)
      .on(table.contactId)
      .where(sql`ended_at is null`),
  ],
);
