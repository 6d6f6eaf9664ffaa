import { getTableName } from 'drizzle-orm';
import { ENTITIES, type Entity } from '../../../../domain/entities';
import { MAX_PULL_RECORD_COUNT } from '../../../../domain/limits';
import type { Actor } from '../../../../domain/permissions';
import type { Database } from '../../db/database';
import { TABLE_BY_ENTITY } from '../../db/record-tables';
import { buildRecordSelectSql } from '../../db/table-sql';
import {
  getReadConditionSql,
  getReadScope,
  VISIBLE_SETS_SQL,
  type ReadScope,
} from '../read-access';

export interface Page {
  /** The members of the reply's `records` object, as JSON text without the braces. */
  recordsJson: string;
  recordCount: number;
  lastSequence: number;
  commitSequence: number;
  commitId: string;
}

// The subquery hides the value of $3 from the query planner, which then reuses one plan.
function buildKeySelectSql(scope: ReadScope, entity: Entity): string {
  const selectSql = `
    select '${entity}'::text as entity, sequence from ${getTableName(TABLE_BY_ENTITY[entity])}
    where sequence > (select $3::bigint) and ${getReadConditionSql(scope, entity)}`;
  // A planner's tables are merged lazily in index order; a limit of unknown size makes PostgreSQL
  // choose that even without statistics. For a member that order would scan rows that they cannot
  // read, so `offset 0` keeps the outer `order by` out of the table's plan.
  return scope === 'planner'
    ? `(${selectSql} order by sequence limit (select ${MAX_PULL_RECORD_COUNT}))`
    : `(${selectSql} offset 0)`;
}

/** Null, and so omitted from the reply, when the page has no record of the entity. */
function buildEntityJsonSql(entity: Entity): string {
  return `(
    select '"${entity}":[' || string_agg(row_to_json(record)::text, ',') || ']'
    from (
      ${buildRecordSelectSql(entity)}
      where sequence = any(
        (select sequences from page_by_entity where entity = '${entity}')::bigint[]
      )
    ) record
  )`;
}

/** One statement, and so one snapshot: it picks the page's rows, then serializes only those. */
function buildPageSql(scope: ReadScope): string {
  return `${VISIBLE_SETS_SQL},
    page as materialized (
      select entity, sequence
      from (${ENTITIES.map((entity) => buildKeySelectSql(scope, entity)).join(' union all ')}) keys
      order by sequence limit ${MAX_PULL_RECORD_COUNT}
    ),
    page_by_entity as materialized (
      select entity, array_agg(sequence) as sequences from page group by entity
    )
    select
      concat_ws(',', ${ENTITIES.map(buildEntityJsonSql).join(', ')}) as "recordsJson",
      (select count(*) from page)::float8 as "recordCount",
      (select coalesce(max(sequence), 0) from page)::float8 as "lastSequence",
      head.sequence::float8 as "commitSequence",
      head.id as "commitId"
    from (select * from commits order by sequence desc limit 1) head`;
}

const PAGE_SQL_BY_SCOPE = { planner: buildPageSql('planner'), member: buildPageSql('member') };

export async function selectPage(
  database: Database,
  actor: Actor,
  afterSequence: number,
): Promise<Page> {
  const scope = getReadScope(actor);
  const { rows } = await database.$client.query<Page>({
    name: `select-page/${scope}`,
    text: PAGE_SQL_BY_SCOPE[scope],
    values: [actor.id, actor.resourceId, afterSequence],
  });
  const [page] = rows;
  if (!page) {
    throw new Error('Table commits is empty; migrateDatabase has not run');
  }
  return page;
}
