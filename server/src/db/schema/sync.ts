import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Timestamp } from '../../../../domain/dates';
import type { Entity } from '../../../../domain/entities';
import { isoTimestamp } from '../columns';

export type FieldValues = Record<string, unknown>;

export interface ChangedBy {
  /** Null for an import. */
  name: string | null;
  changedAt: Timestamp;
}

/** One row per write transaction. A cursor names one, which a restored backup may lack. */
export const commits = pgTable('commits', {
  /** The last sequence number that the transaction assigned. */
  sequence: bigint({ mode: 'number' }).primaryKey(),
  id: uuid().notNull(),
});

/** Append-only: one row per record version. */
export const history = pgTable(
  'history',
  {
    recordId: uuid().notNull(),
    entity: text().$type<Entity>().notNull(),
    version: integer().notNull(),
    /** The record's `versionId` at this version. */
    id: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
    /** The activity whose history lists this row. */
    activityId: uuid(),
    /** Null for an import. */
    userId: uuid(),
    deviceId: text(),
    /** The previous values of the changed fields; null when the record was created. */
    oldValues: jsonb().$type<FieldValues>(),
    newValues: jsonb().$type<FieldValues>().notNull(),
    deviceTime: isoTimestamp(),
    serverTime: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.entity, table.version] }),
    index()
      .on(table.activityId, table.sequence)
      .where(sql`${table.activityId} is not null`),
    index('history_user_edits_index')
      .on(table.serverTime)
      .where(sql`${table.userId} is not null`),
  ],
);

/** The outcome of each pushed change, so that a resend applies nothing. */
export const changeResults = pgTable(
  'change_results',
  {
    userId: uuid().notNull(),
    changeId: uuid().notNull(),
    status: text({ enum: ['ok', 'conflict', 'rejected'] }).notNull(),
    errorCode: text(),
    errorMessage: text(),
    changedBy: jsonb().$type<ChangedBy>(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.changeId] })],
);

/** The commit that last changed a user's visible set. An older cursor restarts that user's feed. */
export const feedResets = pgTable('feed_resets', {
  userId: uuid().primaryKey(),
  sequence: bigint({ mode: 'number' }).notNull(),
});

/** Used by the socket.io adapter for messages that exceed the size limit of NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: isoTimestamp()
    .notNull()
    .default(sql`now()`),
  payload: customType<{ data: Buffer }>({ dataType: () => 'bytea' })(),
});
