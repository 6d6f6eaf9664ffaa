import { doublePrecision, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const LOOKUP_STATES = ['pending', 'located', 'not_found', 'unavailable'] as const;

/** One row for each distinct address: the work queue and the cache of the geocoder's answers. */
export const addressLookups = pgTable('address_lookups', {
  /** The MD5 of the normalized address, because an address can exceed an index entry's size. */
  addressKey: text().primaryKey(),
  address: text().notNull(),
  state: text({ enum: LOOKUP_STATES }).notNull().default('pending'),
  lat: doublePrecision(),
  lon: doublePrecision(),
  attemptCount: integer().notNull().default(0),
  nextAttemptAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});
