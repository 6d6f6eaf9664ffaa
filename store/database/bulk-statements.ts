import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './local-database';

/** Like `inArray`, with one bound parameter, so that the number of values has no limit. */
export function isInList(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Inserts or replaces whole rows with one statement. Passing them as one JSON parameter is much
 * faster on Hermes than Drizzle's `values()`. Keys that are not columns are ignored, and a
 * missing key is stored as NULL.
 */
export async function replaceRows(
  database: Database,
  table: SQLiteTable,
  rows: readonly Record<string, unknown>[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columnNames = Object.keys(getTableColumns(table));
  const columnList = sql.raw(columnNames.map((name) => `"${name}"`).join());
  const valueList = sql.raw(
    columnNames.map((_, index) => `json_extract(value, '$[${index}]')`).join(),
  );
  const json = JSON.stringify(rows.map((row) => columnNames.map((name) => row[name])));
  // Without `materialized`, SQLite renders a row's JSON again for each column that reads it.
  await database.run(sql`
    with source as materialized (select value from json_each(${json}))
    insert or replace into ${table} (${columnList}) select ${valueList} from source`);
}
