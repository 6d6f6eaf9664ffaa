import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { type ActivityFilters, type ActivityView, EMPTY_FILTERS } from '@/domain/activity-filters';
import type { CalendarDate } from '@/domain/dates';
import type { Activity } from '@/domain/records';
import { getPeriod } from '@/domain/timesheets';
import { activities, projects, wbsNodes } from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';

import { isDue, isStarredByUser, isUnfinished, matchesFilters } from './activity-conditions';
import {
  type ActivityGroup,
  defineViews,
  getWorkFinish,
  type GroupDefinition,
  listExclusiveGroups,
  type ViewDefinition,
  workStart,
} from './activity-views';
import { hasPendingChanges } from './conditions';
import { getPeriodSettings } from './timesheet-records';

/** Flat, so that a shallow comparison tells whether a row has changed. */
export interface ActivityListRow extends Pick<
  Activity,
  'id' | 'code' | 'name' | 'type' | 'status' | 'percentComplete' | 'plannedFinish' | 'actualFinish'
> {
  wbsName: string | null;
  projectName: string | null;
  workStart: CalendarDate;
  workFinish: CalendarDate;
  isStarred: boolean;
  hasPendingChanges: boolean;
}

export interface ActivityListInput {
  view: ActivityView;
  filters: ActivityFilters;
  completedScopeDays: number;
  maxRowCount: number;
}

export type ActivityCounts = Record<ActivityView | 'inProgress' | 'dueIn7Days' | 'overdue', number>;

export interface ActivityList {
  view: ActivityView;
  /** The first `maxRowCount` rows, in the order of `groups`. */
  rows: ActivityListRow[];
  groups: { name: ActivityGroup; count: number }[];
  counts: ActivityCounts;
  /** The first day of the current week. */
  lookAheadStart: CalendarDate;
  /** False when the user has no activity in any view, whatever the filters. */
  hasActivities: boolean;
}

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

/** Sorts ids first, so that the joins and subqueries run for the returned rows only. */
function listRows(
  context: StoreContext,
  view: ViewDefinition,
  condition: SQL | undefined,
  maxRowCount: number,
): Promise<ActivityListRow[]> {
  const { database } = context;
  const sortKeys = [...view.sortKeys, activities.code, activities.id];
  const pageIds = database
    .select({ id: activities.id })
    .from(activities)
    .where(condition)
    .orderBy(...sortKeys)
    .limit(maxRowCount);
  return database
    .select({
      id: activities.id,
      code: activities.code,
      name: activities.name,
      type: activities.type,
      status: activities.status,
      percentComplete: activities.percentComplete,
      plannedFinish: activities.plannedFinish,
      actualFinish: activities.actualFinish,
      wbsName: wbsNodes.name,
      projectName: projects.name,
      workStart,
      workFinish: getWorkFinish(context.today),
      isStarred: isStarredByUser(context).mapWith(Boolean),
      hasPendingChanges: hasPendingChanges(activities.id),
    })
    .from(activities)
    .leftJoin(wbsNodes, eq(wbsNodes.id, activities.wbsId))
    .leftJoin(projects, eq(projects.id, activities.projectId))
    .where(inArray(activities.id, pageIds))
    .orderBy(...sortKeys);
}

/** Counts the views, the header's figures and `groups` in one scan. */
async function countActivities(
  { database, today }: StoreContext,
  views: Record<ActivityView, ViewDefinition>,
  groups: GroupDefinition[],
  filterCondition: SQL | undefined,
): Promise<{ counts: ActivityCounts; groupCounts: Record<string, number> }> {
  const [row] = await database
    .select({
      counts: {
        active: countWhere(views.active.condition),
        lookAhead: countWhere(views.lookAhead.condition),
        completed: countWhere(views.completed.condition),
        inProgress: countWhere(eq(activities.status, 'in_progress')),
        dueIn7Days: countWhere(and(isDue('next7Days', today), isUnfinished)),
        overdue: countWhere(isDue('overdue', today)),
      },
      groupCounts: Object.fromEntries(
        groups.map(({ name, condition }) => [name, countWhere(condition)]),
      ),
    })
    .from(activities)
    .where(filterCondition);
  if (!row) {
    throw new Error('The aggregate query over activities returned no row');
  }
  return row;
}

export async function hasListedActivities(context: StoreContext): Promise<boolean> {
  const rows = await context.database
    .select({ id: activities.id })
    .from(activities)
    .where(matchesFilters(context, EMPTY_FILTERS))
    .limit(1);
  return rows.length > 0;
}

export async function getActivityList(
  context: StoreContext,
  input: ActivityListInput,
): Promise<ActivityList> {
  const lookAheadStart = getPeriod(context.today, await getPeriodSettings(context)).periodStart;
  const views = defineViews(context, input.completedScopeDays, lookAheadStart);
  const view = views[input.view];
  const filterCondition = matchesFilters(context, input.filters);
  const groups = listExclusiveGroups(view);
  const { counts, groupCounts } = await countActivities(context, views, groups, filterCondition);

  // One query for each group lets SQLite read the index in order and stop at the limit.
  let rows: ActivityListRow[] = [];
  for (const { name, condition } of groups) {
    const rowCount = Math.min(groupCounts[name] ?? 0, input.maxRowCount - rows.length);
    if (rowCount > 0) {
      rows = rows.concat(await listRows(context, view, and(condition, filterCondition), rowCount));
    }
  }
  return {
    counts,
    groups: groups.map(({ name }) => ({ name, count: groupCounts[name] ?? 0 })),
    view: input.view,
    rows,
    lookAheadStart,
    hasActivities: rows.length > 0 || (await hasListedActivities(context)),
  };
}

export async function hasProjects({ database }: StoreContext): Promise<boolean> {
  return (await database.$count(projects, eq(projects.isDeleted, false))) > 0;
}
