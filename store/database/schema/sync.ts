import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Timestamp } from '@/domain/dates';
import type { Entity } from '@/domain/entities';
import type { SyncedRecord } from '@/domain/records';

export type FieldValues = Record<string, unknown>;

/** A record of any entity. */
export type AnyRecord = SyncedRecord & FieldValues;

export type PendingChangeState = 'queued' | 'sent' | 'conflict' | 'acknowledged' | 'rejected';

/** Names what a change is about, also after its record has left the device. */
export interface ChangeSubject {
  activity?: { name: string; code: string; wbsName: string | null };
  recordName?: string;
  /** A time entry's day or a timesheet's first day. */
  date?: string;
}

export interface ConflictDetails {
  record: AnyRecord | null;
  changedBy: { name: string | null; changedAt: Timestamp } | null;
  /** Set once a pull has finished since the reply; the pulled copy then supersedes `record`. */
  isSuperseded?: boolean;
}

export const pendingChanges = sqliteTable(
  'pendingChanges',
  {
    /** Epoch milliseconds, strictly increasing; the order in which changes apply. */
    createdAt: integer().primaryKey(),
    id: text().notNull(),
    entity: text().$type<Entity>().notNull(),
    entityId: text().notNull(),
    patch: text({ mode: 'json' }).$type<FieldValues>().notNull(),
    /** True when `patch` is a whole record, so that a row can be built without a pulled copy. */
    isWholeRecord: integer({ mode: 'boolean' }).notNull(),
    baseVersion: integer().notNull(),
    baseVersionId: text(),
    state: text().$type<PendingChangeState>().notNull(),
    activityId: text(),
    timesheetId: text(),
    subject: text({ mode: 'json' }).$type<ChangeSubject>().notNull(),
    conflict: text({ mode: 'json' }).$type<ConflictDetails>(),
    errorCode: text(),
    errorMessage: text(),
  },
  (table) => [
    index('pendingChanges_entityId').on(table.entityId),
    index('pendingChanges_activityId').on(table.activityId),
  ],
);

export type PendingChange = typeof pendingChanges.$inferSelect;

/** The server's copy of each record whose row has patches applied; null if it sent none. */
export const pulledRecords = sqliteTable(
  'pulledRecords',
  {
    entityId: text().notNull(),
    entity: text().$type<Entity>().notNull(),
    record: text({ mode: 'json' }).$type<AnyRecord>(),
    pullGeneration: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entityId, table.entity] })],
);

/** One row. */
export const syncState = sqliteTable('syncState', {
  id: integer().primaryKey(),
  cursor: text(),
  /** Raised by each feed reset; rows left at an older value are deleted when the reset ends. */
  pullGeneration: integer().notNull().default(0),
  isResetting: integer({ mode: 'boolean' }).notNull().default(false),
  lastSyncAt: text(),
  /** The highest `pendingChanges.createdAt` ever assigned. */
  lastChangeCreatedAt: integer().notNull().default(0),
  isLicenseInactive: integer({ mode: 'boolean' }).notNull().default(false),
});

export type SyncState = typeof syncState.$inferSelect;
