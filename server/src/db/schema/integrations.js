import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { CRM_SYSTEMS } from '../../constants.js';
import { INTEGRATION_STATUSES, SYNC_JOB_KINDS, SYNC_JOB_STATES } from '../../modules/sync/constants.js';
import { defineId, defineParentId, defineTimestamp } from '../columns.js';
import { attempts } from './attempts.js';
import { campaigns } from './campaigns.js';
import { contacts } from './contacts.js';

export const crmSystem = pgEnum('crm_system', CRM_SYSTEMS);
export const integrationStatus = pgEnum('integration_status', INTEGRATION_STATUSES);
export const syncJobKind = pgEnum('sync_job_kind', SYNC_JOB_KINDS);
export const syncJobState = pgEnum('sync_job_state', SYNC_JOB_STATES);

export const integrations = pgTable(
  'integrations',
  {
    id: defineId(),
    campaignId: defineParentId(campaigns),
    system: crmSystem().notNull(),
    status: integrationStatus().notNull().default('ok'),
    encryptedCredentials: text().notNull(),
    accountName: text(),
    connectedAt: defineTimestamp().notNull(),
  },
  (table) => [unique().on(table.campaignId, table.system)],
);

export const syncJobs = pgTable(
  'sync_jobs',
  {
    id: defineId(),
    // Assigned while the contact is locked, so it orders the jobs of a contact.
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    campaignId: defineParentId(campaigns),
    integrationId: defineParentId(integrations),
    contactId: defineParentId(contacts),
    attemptId: uuid().references(() => attempts.id, { onDelete: 'cascade' }),
    kind: syncJobKind().notNull(),
    // The attempt's values when the job was created, so that every try sends the same text.
    result: jsonb(),
    // { [step name]: 'started' | 'done' }
    steps: jsonb().notNull().default({}),
    state: syncJobState().notNull().default('queued'),
    // The number of retries that have failed.
    tries: integer().notNull().default(0),
    lastError: text(),
    errorDetail: text(),
    // While `sending`, the time at which the lease of `leaseId` expires.
    nextRunAt: defineTimestamp(),
    leaseId: uuid(),
    createdAt: defineTimestamp().notNull(),
    finishedAt: defineTimestamp(),
  },
  (table) => [
    index().on(table.campaignId, table.state, table.position),
    index().on(table.integrationId, table.state, table.finishedAt),
    index().on(table.contactId, table.position),
    index()
      .on(table.attemptId)
      .where(sql`attempt_id is not null`),
  ],
);

/** What identifies a contact in a CRM whose ids are unstable, besides its entry in `externalRefs`. */
export const crmPeople = pgTable(
  'crm_people',
  {
    contactId: defineParentId(contacts),
    integrationId: defineParentId(integrations),
    legacyId: bigint({ mode: 'number' }),
    // Set from the request that creates the person until the person has been read back.
    creationStartedAt: defineTimestamp(),
  },
  (table) => [primaryKey({ columns: [table.contactId, table.integrationId] })],
);
