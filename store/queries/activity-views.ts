import { desc, eq, gt, gte, sql, type SQL } from 'drizzle-orm';

import { type ActivityView, getLookAheadEnd } from '@/domain/activity-filters';
import { addDays, type CalendarDate } from '@/domain/dates';
import { activities } from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';

import { isCompletedWithin, isDue, isUnfinished } from './activity-conditions';

export type ActivityGroup =
  | 'overdue'
  | 'startingToday'
  | 'dueToday'
  | 'next7Days'
  | 'next30Days'
  | 'later'
  | 'lookAhead'
  | 'finishedToday'
  | 'finishedLast7Days'
  | 'finishedEarlier';

export interface GroupDefinition {
  name: ActivityGroup;
  condition: SQL;
}

export interface ViewDefinition {
  condition: SQL;
  /** In display order. An activity belongs to the first group whose condition it matches. */
  groups: GroupDefinition[];
  /** The order within a group. */
  sortKeys: SQL[];
}

const ALWAYS = sql`1`;

/** The first day of a look-ahead bar. */
export const workStart = sql<CalendarDate>`coalesce(${activities.actualStart}, ${activities.plannedStart})`;

/** The last day of a look-ahead bar. Work in progress lasts at least until today. */
export function getWorkFinish(today: CalendarDate): SQL<CalendarDate> {
  return sql`case ${activities.status}
    when 'completed' then ${activities.actualFinish}
    when 'in_progress' then max(${activities.plannedFinish}, ${today})
    else ${activities.plannedFinish} end`;
}

export function defineViews(
  context: StoreContext,
  completedScopeDays: number,
  lookAheadStart: CalendarDate,
): Record<ActivityView, ViewDefinition> {
  const { today } = context;
  return {
    active: {
      condition: isUnfinished,
      groups: [
        { name: 'overdue', condition: isDue('overdue', today) },
        { name: 'startingToday', condition: eq(activities.plannedStart, today) },
        { name: 'dueToday', condition: isDue('today', today) },
        { name: 'next7Days', condition: isDue('next7Days', today) },
        { name: 'next30Days', condition: isDue('next30Days', today) },
        { name: 'later', condition: gt(activities.plannedFinish, today) },
      ],
      sortKeys: [sql`${activities.plannedFinish}`],
    },
    lookAhead: {
      condition: sql`(${workStart} <= ${getLookAheadEnd(lookAheadStart)} and ${getWorkFinish(today)} >= ${lookAheadStart})`,
      groups: [{ name: 'lookAhead', condition: ALWAYS }],
      sortKeys: [workStart, sql`${activities.plannedFinish}`],
    },
    completed: {
      condition: isCompletedWithin(context, completedScopeDays),
      groups: [
        { name: 'finishedToday', condition: gte(activities.actualFinish, today) },
        { name: 'finishedLast7Days', condition: gte(activities.actualFinish, addDays(today, -7)) },
        { name: 'finishedEarlier', condition: ALWAYS },
      ],
      sortKeys: [desc(activities.completedAt)],
    },
  };
}

/** Returns the groups of `view` with conditions that exclude each other and the other views. */
export function listExclusiveGroups(view: ViewDefinition): GroupDefinition[] {
  return view.groups.map(({ name, condition }, index) => {
    const exclusions = view.groups.slice(0, index).map((group) => sql`not (${group.condition})`);
    return { name, condition: sql.join([condition, view.condition, ...exclusions], sql` and `) };
  });
}
