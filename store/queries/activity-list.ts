import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm';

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
  getGroupIndex,
  getWorkFinish,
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
  filterCondition: SQL | undefined,
  maxRowCount: number,
): Promise<ActivityListRow[]> {
  const { database } = context;
  const sortKeys = [getGroupIndex(view), ...view.sortKeys, activities.code, activities.id];
  const pageIds = database
    .select({ id: activities.id })
    .from(activities)
    .where(and(view.condition, filterCondition))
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

/** Counts the views, the header's figures and the groups of `view` in one scan. */
async function countActivities(
  { database, today }: StoreContext,
  views: Record<ActivityView, ViewDefinition>,
  view: ViewDefinition,
  filterCondition: SQL | undefined,
): Promise<Pick<ActivityList, 'counts' | 'groups'>> {
  const groupIndex = sql<
    number | null
  >`case when ${view.condition} then ${getGroupIndex(view)} end`;
  const rows = await database
    .select({
      groupIndex: groupIndex.as('groupIndex'),
      total: count(),
      active: countWhere(views.active.condition),
      lookAhead: countWhere(views.lookAhead.condition),
      completed: countWhere(views.completed.condition),
      inProgress: countWhere(eq(activities.status, 'in_progress')),
      dueIn7Days: countWhere(and(isUnfinished, isDue('next7Days', today))),
      overdue: countWhere(isDue('overdue', today)),
    })
    .from(activities)
    .where(filterCondition)
    .groupBy((columns) => columns.groupIndex);

  const sumCounts = (name: keyof ActivityCounts): number =>
    rows.reduce((total, row) => total + row[name], 0);
  return {
    counts: {
      active: sumCounts('active'),
      lookAhead: sumCounts('lookAhead'),
      completed: sumCounts('completed'),
      inProgress: sumCounts('inProgress'),
      dueIn7Days: sumCounts('dueIn7Days'),
      overdue: sumCounts('overdue'),
    },
    groups: view.groups.map(({ name }, index) => ({
      name,
      count: rows.find((row) => row.groupIndex === index)?.total ?? 0,
    })),
  };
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
  const rows = await listRows(context, view, filterCondition, input.maxRowCount);
  return {
    ...(await countActivities(context, views, view, filterCondition)),
    view: input.view,
    rows,
    lookAheadStart,
    hasActivities: rows.length > 0 || (await hasListedActivities(context)),
  };
}

export async function hasProjects({ database }: StoreContext): Promise<boolean> {
  return (await database.$count(projects, eq(projects.isDeleted, false))) > 0;
}
