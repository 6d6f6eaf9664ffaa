import {
  bigint,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

export const LOOKUP_STATES = ['pending', 'located', 'not_found', 'unavailable'] as const;

/** One row for each distinct address: the work queue and the cache of the geocoder's answers. */
export const addressLookups = pgTable(
  'address_lookups',
  {
    /** The MD5 of the normalized address, because an address can exceed an index entry's size. */
    addressKey: text().primaryKey(),
    address: text().notNull(),
    state: text({ enum: LOOKUP_STATES }).notNull().default('pending'),
    lat: doublePrecision(),
    lon: doublePrecision(),
    failureCount: integer().notNull().default(0),
    /** When to ask the geocoder or, once located, to update activities. Null if neither is needed. */
    dueAt: timestamp({ withTimezone: true }).defaultNow(),
  },
  (table) => [index().on(table.dueAt)],
);

/** At most one row: the addresses of activities up to this sequence number are queued. */
export const geocodingCursor = pgTable('geocoding_cursor', {
  id: integer().primaryKey(),
  sequence: bigint({ mode: 'number' }).notNull(),
});
