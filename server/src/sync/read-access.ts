import type { Entity, RecordByEntity } from '../../../domain/entities';
import { isPlanner, type Actor } from '../../../domain/permissions';
import type { Activity, Assignment } from '../../../domain/records';
import type { Queryable } from '../db/database';
import { findRecord, selectRecords } from '../db/record-queries';
import { buildRecordSelectSql } from '../db/table-sql';

/**
 * The `with recursive` clause that the read conditions refer to. `$1` is the user's id and `$2` the
 * id of their resource. Each set is an array, so that tables are probed by index and the cost does
 * not grow with the database. PostgreSQL evaluates only the sets that a statement uses.
 */
export const VISIBLE_SETS_SQL = `
  with recursive reader as materialized (select $1::uuid as id, $2::uuid as resource_id),
  assigned as materialized (
    select array(
      select id from activities
      where not is_deleted and id = any(array(
        select activity_id from assignments
        where resource_id = (select resource_id from reader) and not is_deleted
      ))
    ) as ids
  ),
  links as materialized (
    select predecessor_id, successor_id from relationships
    where not is_deleted
      and (predecessor_id = any((select ids from assigned)::uuid[])
        or successor_id = any((select ids from assigned)::uuid[]))
  ),
  visible_activities as materialized (
    select id, project_id, wbs_id from activities
    where not is_deleted and id = any((select ids from assigned) || array(
      select unnest(array[predecessor_id, successor_id]) from links
    ))
  ),
  visible_nodes as (
    select wbs_id as id from visible_activities
    union
    select (select parent_id from wbs_nodes where id = visible_nodes.id) from visible_nodes
  )`;

const IS_OWN_STAR = 'user_id = (select id from reader)';

function isAssignedSql(column: string): string {
  return `${column} = any((select ids from assigned)::uuid[])`;
}

function getMemberConditionSql(entity: Entity): string {
  switch (entity) {
    case 'organization':
    case 'resource':
    case 'codeType':
    case 'udfDef':
      return 'true';
    case 'assignmentRule':
      return 'false';
    case 'user':
      return 'id = (select id from reader)';
    case 'project':
      return 'id = any(array(select distinct project_id from visible_activities))';
    case 'wbsNode':
      return 'id = any(array(select id from visible_nodes))';
    case 'activity':
      return 'id = any(array(select id from visible_activities))';
    case 'relationship':
      return `(${isAssignedSql('predecessor_id')} or ${isAssignedSql('successor_id')})`;
    case 'assignment':
    case 'step':
    case 'activityCode':
    case 'udfValue':
    case 'notebookTopic':
    case 'document':
    case 'attachment':
      return isAssignedSql('activity_id');
    case 'star':
      return IS_OWN_STAR;
    case 'timesheet':
    case 'timeEntry':
      return 'resource_id = (select resource_id from reader)';
  }
}

/** A lead reads what a member reads. */
export type ReadScope = 'planner' | 'member';

export function getReadScope(actor: Actor): ReadScope {
  return isPlanner(actor) ? 'planner' : 'member';
}

/** The condition on the entity's table that holds for the rows that the user may read. */
export function getReadConditionSql(scope: ReadScope, entity: Entity): string {
  if (scope === 'member') {
    return getMemberConditionSql(entity);
  }
  return entity === 'star' ? IS_OWN_STAR : 'true';
}

const sqlByStatementName = new Map<string, string>();

/** The records among `ids`, deleted ones included, that a pull would send to `actor`. */
export async function selectReadableRecords<E extends Entity>(
  database: Queryable,
  actor: Actor,
  entity: E,
  ids: readonly string[],
): Promise<RecordByEntity[E][]> {
  const scope = getReadScope(actor);
  const name = `select-readable/${scope}/${entity}`;
  const text =
    sqlByStatementName.get(name) ??
    `${VISIBLE_SETS_SQL} select row_to_json(record) as record from (
      ${buildRecordSelectSql(entity)}
      where id = any((select $3::uuid[])::uuid[]) and ${getReadConditionSql(scope, entity)}
    ) record`;
  sqlByStatementName.set(name, text);
  const { rows } = await database.$client.query<{ record: RecordByEntity[E] }>({
    name,
    text,
    values: [actor.id, actor.resourceId, ids],
  });
  return rows.map((row) => row.record);
}

/** An import deletes an activity but keeps its assignments, so that a later one can restore both. */
export function isResourceAssigned(
  resourceId: string,
  activity: Activity | null,
  assignments: readonly Assignment[],
): boolean {
  return (
    activity?.isDeleted === false &&
    assignments.some((assignment) => assignment.resourceId === resourceId && !assignment.isDeleted)
  );
}

export async function isAssignedToActivity(
  database: Queryable,
  resourceId: string,
  activityId: string,
): Promise<boolean> {
  const activity = await findRecord(database, 'activity', activityId);
  const assignments = await selectRecords(database, 'assignment', 'activityId', [activityId]);
  return isResourceAssigned(resourceId, activity, assignments);
}
