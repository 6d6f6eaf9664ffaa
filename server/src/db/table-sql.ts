import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Entity } from '../../../domain/entities';
import { TABLE_BY_ENTITY } from './record-tables';

// SQL text derived from the Drizzle schema. It holds identifiers only, never a value.

interface ColumnSql {
  field: string;
  name: string;
  type: string;
}

function listColumns(table: PgTable): ColumnSql[] {
  return Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    name: `"${column.keyAsName ? toSnakeCase(field) : column.name}"`,
    type: column.getSQLType(),
  }));
}

export function formatIsoTimestampSql(expression: string): string {
  return `to_char(${expression} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** `select … from <table>`, whose rows, converted to JSON, are the entity's records. */
export function buildRecordSelectSql(entity: Entity): string {
  const table = TABLE_BY_ENTITY[entity];
  const selectList = listColumns(table)
    .filter(({ field }) => field !== 'sequence')
    .map(({ field, name, type }) => {
      const expression = type.startsWith('timestamp') ? formatIsoTimestampSql(name) : name;
      return `${expression} as "${field}"`;
    });
  return `select ${selectList.join(', ')} from ${getTableName(table)}`;
}

/** Inserts the rows of the JSON array `$1`. With `conflictField`, it replaces existing rows. */
export function buildJsonInsertSql(table: PgTable, conflictField?: string): string {
  const columns = listColumns(table);
  const insertSql = `
    insert into ${getTableName(table)} (${columns.map(({ name }) => name).join(', ')})
    select * from json_to_recordset($1)
      as input(${columns.map(({ field, type }) => `"${field}" ${type}`).join(', ')})`;
  const conflictColumn = columns.find(({ field }) => field === conflictField);
  if (!conflictColumn) {
    return insertSql;
  }
  const updates = columns
    .filter((column) => column !== conflictColumn)
    .map(({ name }) => `${name} = excluded.${name}`);
  return `${insertSql} on conflict (${conflictColumn.name}) do update set ${updates.join(', ')}`;
}
