import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const defineId = () => uuid().primaryKey().defaultRandom();

export const defineTimestamp = () => timestamp({ withTimezone: true, precision: 3 });

/** A required foreign key whose row is deleted together with the row of `table`. */
export const defineParentId = (table) =>
  uuid()
    .notNull()
    .references(() => table.id, { onDelete: 'cascade' });

/** An optional foreign key that becomes null when the row of `table` is deleted. */
export const defineOptionalId = (table) => uuid().references(() => table.id, { onDelete: 'set null' });
