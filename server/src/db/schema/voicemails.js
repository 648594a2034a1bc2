import { sql } from 'drizzle-orm';
import { boolean, customType, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { defineId, defineOptionalId, defineParentId, defineTimestamp } from '../columns.js';
import { users } from './accounts.js';
import { campaigns } from './campaigns.js';

const bytea = customType({ dataType: () => 'bytea' });

export const voicemails = pgTable(
  'voicemails',
  {
    id: defineId(),
    campaignId: defineParentId(campaigns),
    name: text().notNull(),
    audio: bytea().notNull(),
    contentType: text().notNull(),
    // The telephony adapter's conversion of `audio`, stored on the first drop request.
    playbackAudio: bytea(),
    durationSec: integer().notNull(),
    isDefault: boolean().notNull().default(false),
    identificationConfirmedAt: defineTimestamp(),
    identificationUserId: defineOptionalId(users),
    creatorId: defineOptionalId(users),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    index().on(table.campaignId),
    uniqueIndex('voicemails_default_index')
      .on(table.campaignId)
      .where(sql`is_default`),
  ],
);
