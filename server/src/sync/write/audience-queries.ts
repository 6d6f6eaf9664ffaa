import type { Queryable } from '../../db/database';
import type { UserSelection } from './audience';

const SELECTED_USERS_SQL = `
  with recursive selected_nodes as (
    select unnest($5::uuid[]) as id
    union
    select child.id from selected_nodes join wbs_nodes child on child.parent_id = selected_nodes.id
  ),
  related as (
    select array(
      select unnest($4::uuid[])
      union all
      select id from activities where wbs_id = any(array(select id from selected_nodes))
    ) as ids
  ),
  selected_activities as (
    select unnest($3::uuid[] || ids) as id from related
    union all
    select successor_id from relationships
    where predecessor_id = any((select ids from related)::uuid[]) and not is_deleted
    union all
    select predecessor_id from relationships
    where successor_id = any((select ids from related)::uuid[]) and not is_deleted
  ),
  selected_users as (
    select unnest($1::uuid[]) as id
    union
    select id from users where role = 'planner' and $6
    union
    select id from users
    where role <> 'planner' and resource_id = any($2::uuid[] || array(
      select distinct resource_id from assignments
      where activity_id = any(array(select id from selected_activities)) and not is_deleted
    ))
  )`;

function listParameters(selection: UserSelection): string[][] {
  const { userIds, resourceIds, activityIds, relatedActivityIds, wbsIds } = selection;
  return [userIds, resourceIds, activityIds, relatedActivityIds, wbsIds].map((ids) => [...ids]);
}

async function queryUserIds(
  database: Queryable,
  selection: UserSelection,
  statement: { name: string; text: string; values: unknown[] },
): Promise<string[]> {
  const parameters = listParameters(selection);
  if (!selection.includesPlanners && parameters.every((ids) => ids.length === 0)) {
    return [];
  }
  const { rows } = await database.$client.query<{ id: string }>({
    name: statement.name,
    text: `${SELECTED_USERS_SQL} ${statement.text}`,
    values: [...parameters, selection.includesPlanners, ...statement.values],
  });
  return rows.map((row) => row.id);
}

export function selectUserIds(database: Queryable, selection: UserSelection): Promise<string[]> {
  return queryUserIds(database, selection, {
    name: 'select-audience',
    text: 'select id from selected_users',
    values: [],
  });
}

/** Invalidates the selected users' cursors from before `sequence`, and returns the users' ids. */
export function resetFeeds(
  database: Queryable,
  selection: UserSelection,
  sequence: number,
): Promise<string[]> {
  return queryUserIds(database, selection, {
    name: 'reset-feeds',
    text: `insert into feed_resets (user_id, sequence) select id, $7 from selected_users
      on conflict (user_id) do update set sequence = excluded.sequence
      returning user_id as id`,
    values: [sequence],
  });
}
