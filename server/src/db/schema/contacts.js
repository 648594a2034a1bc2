import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { OPT_OUT_SOURCES } from '../../constants.js';
import { defineId, defineOptionalId, defineParentId, defineTimestamp } from '../columns.js';
import { users } from './accounts.js';
import { campaigns } from './campaigns.js';

export const optOutSource = pgEnum('opt_out_source', OPT_OUT_SOURCES);

export const contacts = pgTable(
  'contacts',
  {
    id: defineId(),
    campaignId: defineParentId(campaigns),
    firstName: text().notNull(),
    lastName: text().notNull(),
    // [{ label, e164, extension, isWrongNumber }], in order of preference.
    phones: jsonb().notNull(),
    email: text(),
    employer: text(),
    occupation: text(),
    city: text(),
    state: text(),
    timeZone: text(),
    historyText: text(),
    // [{ system, externalId }]
    externalRefs: jsonb().notNull().default([]),
    voicemailConsentAt: defineTimestamp(),
    voicemailConsentUserId: defineOptionalId(users),
    // `phoneNumbers` and `searchText` are derived from the columns above by `getIndexedColumns`.
    phoneNumbers: text().array().notNull(),
    searchText: text().notNull(),
    updatedAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [
    index('contacts_name_index').on(table.campaignId, table.lastName, table.firstName, table.id),
    // GIN has no built-in operator class for a uuid, but has one for arrays.
    index('contacts_search_index').using(
      'gin',
      sql`(array[campaign_id])`,
      sql`to_tsvector('simple', search_text)`,
    ),
  ],
);

/** A number that must not be called. `contactId` has no foreign key: the row outlives its contact. */
export const optOuts = pgTable(
  'opt_outs',
  {
    campaignId: defineParentId(campaigns),
    e164: text('e164').notNull(),
    source: optOutSource().notNull(),
    contactId: uuid().notNull(),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.campaignId, table.e164, table.source, table.contactId] }),
    index().on(table.contactId),
  ],
);
