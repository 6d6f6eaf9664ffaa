import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Unsaved notebook text. It stays on the device. */
export const noteDrafts = sqliteTable('noteDrafts', {
  /** The id of the edited topic; for a new note, an id that no topic has. */
  id: text().primaryKey(),
  activityId: text().notNull(),
  topic: text().notNull(),
  body: text().notNull(),
  /** The topic's version when editing began. */
  version: integer().notNull(),
  versionId: text(),
});

export type NoteDraft = typeof noteDrafts.$inferSelect;
