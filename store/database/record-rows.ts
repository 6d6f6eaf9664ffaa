import type { Entity } from '@/domain/entities';
import { normalizeSearchText } from '@/utils/normalize-search-text';

import { isInList, replaceRows } from './bulk-statements';
import type { Database } from './local-database';
import { TABLE_BY_ENTITY } from './record-tables';
import type { AnyRecord } from './schema/sync';

export type RecordRow = AnyRecord & { pullGeneration: number };

/** Identifies a record among those of all entities. */
export function getRecordKey(entity: Entity, id: string): string {
  return `${entity}/${id}`;
}

export function loadRecordRows(
  database: Database,
  entity: Entity,
  ids: readonly string[],
): Promise<RecordRow[]> {
  const table = TABLE_BY_ENTITY[entity];
  return database.select().from(table).where(isInList(table.id, ids));
}

/** Sets `searchText` on `rows` in place: copying each row is a large share of a first sync. */
export function saveRecordRows(
  database: Database,
  entity: Entity,
  rows: readonly RecordRow[],
): Promise<void> {
  if (entity === 'activity' || entity === 'wbsNode') {
    for (const row of rows) {
      row.searchText = normalizeSearchText(`${row.code} ${row.name}`);
    }
  }
  return replaceRows(database, TABLE_BY_ENTITY[entity], rows);
}

export async function deleteRecordRows(
  database: Database,
  entity: Entity,
  ids: readonly string[],
): Promise<void> {
  const table = TABLE_BY_ENTITY[entity];
  if (ids.length > 0) {
    await database.delete(table).where(isInList(table.id, ids));
  }
}
