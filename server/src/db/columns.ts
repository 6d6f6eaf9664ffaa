import { bigint, boolean, customType, integer, uuid } from 'drizzle-orm/pg-core';
import type { Timestamp } from '../../../domain/dates';

/** A `timestamptz` that is read as ISO 8601, which Drizzle's string mode does not produce. */
export const isoTimestamp = customType<{ data: Timestamp; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const syncedColumns = {
  id: uuid().primaryKey(),
  version: integer().notNull(),
  versionId: uuid(),
  isDeleted: boolean().notNull(),
  /** The index of the row's latest write in the change feed. It is not part of the record. */
  sequence: bigint({ mode: 'number' }).notNull(),
};
