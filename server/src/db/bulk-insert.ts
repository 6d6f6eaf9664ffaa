import { getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from './database';
import { buildJsonInsertSql } from './table-sql';

const ROWS_PER_STATEMENT = 5_000;

const sqlByStatementName = new Map<string, string>();

/**
 * Inserts complete rows from one JSON parameter per 5,000, which is many times faster than
 * Drizzle's `values()`. Column defaults do not apply. With `conflictField`, existing rows are
 * replaced. The first statement is sent synchronously, so that callers can pipeline it.
 */
export async function insertRows<Table extends PgTable>(
  database: Queryable,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  conflictField?: keyof Table['$inferSelect'] & string,
): Promise<void> {
  const name = `insert/${getTableName(table)}/${conflictField ?? ''}`;
  const text = sqlByStatementName.get(name) ?? buildJsonInsertSql(table, conflictField);
  sqlByStatementName.set(name, text);
  for (const chunk of splitIntoChunks(rows)) {
    await database.$client.query({ name, text, values: [JSON.stringify(chunk)] });
  }
}

export function splitIntoChunks<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, index) =>
    rows.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}
