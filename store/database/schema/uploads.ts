import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AttachmentKind } from '@/domain/records';

export type UploadState = 'pending' | 'uploading' | 'done' | 'failed';

/** A file added on this device. Its row is deleted once a pull delivers the record with its id. */
export const uploads = sqliteTable('uploads', {
  id: text().primaryKey(),
  activityId: text().notNull(),
  /** Names the upload after its activity has left the device. */
  activityCode: text().notNull(),
  activityName: text().notNull(),
  kind: text().$type<AttachmentKind | 'document'>().notNull(),
  /** Empty unless `kind` is `document`. */
  title: text().notNull(),
  mime: text().notNull(),
  sizeBytes: integer().notNull(),
  durationSeconds: real(),
  createdAt: text().notNull(),
  /** Relative to the document directory. */
  localPath: text().notNull(),
  uploadState: text().$type<UploadState>().notNull().default('pending'),
  failedAttemptCount: integer().notNull().default(0),
  /** Epoch milliseconds. */
  nextAttemptAt: integer().notNull().default(0),
  isCellularAllowed: integer({ mode: 'boolean' }).notNull().default(false),
  errorMessage: text(),
});

export type Upload = typeof uploads.$inferSelect;
