import { toSnakeCase } from 'drizzle-orm/casing';
import { ENTITIES, type Entity, type RecordByEntity } from '../../../domain/entities';
import type { Queryable } from './database';
import { buildRecordSelectSql } from './table-sql';

export type LookupField<E extends Entity> = keyof RecordByEntity[E] &
  ('id' | 'code' | `${string}Id`);

const SELECT_SQL_BY_ENTITY = new Map(
  ENTITIES.map((entity) => [entity, buildRecordSelectSql(entity)]),
);

/** The records, deleted ones included, whose `field` is one of `values`. An id must be a UUID. */
export async function selectRecords<E extends Entity>(
  database: Queryable,
  entity: E,
  field: LookupField<E>,
  values: readonly string[],
): Promise<RecordByEntity[E][]> {
  if (values.length === 0) {
    return [];
  }
  const { rows } = await database.$client.query<{ record: RecordByEntity[E] }>({
    name: `select/${entity}/${field}`,
    text: `select row_to_json(record) as record
      from (${SELECT_SQL_BY_ENTITY.get(entity)} where ${toSnakeCase(field)} = any($1)) record`,
    values: [values],
  });
  return rows.map((row) => row.record);
}

/** Deleted records included. */
export async function selectAllRecords<E extends Entity>(
  database: Queryable,
  entity: E,
): Promise<RecordByEntity[E][]> {
  const { rows } = await database.$client.query<{ record: RecordByEntity[E] }>(
    `select row_to_json(record) as record from (${SELECT_SQL_BY_ENTITY.get(entity)}) record`,
  );
  return rows.map((row) => row.record);
}

/** The record may be deleted. */
export async function findRecord<E extends Entity>(
  database: Queryable,
  entity: E,
  id: string,
): Promise<RecordByEntity[E] | null> {
  const [record] = await selectRecords(database, entity, 'id', [id]);
  return record ?? null;
}
