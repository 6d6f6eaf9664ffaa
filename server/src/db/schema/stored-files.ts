import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { FileEntity } from '../../../../domain/media';

/** Each upload gets its own file name, so that a repeated id cannot replace a stored file. */
export const storedFiles = pgTable(
  'stored_files',
  {
    recordId: uuid().notNull(),
    entity: text().$type<FileEntity>().notNull(),
    fileName: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.entity] })],
);
