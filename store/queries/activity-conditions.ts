import { and, between, eq, gte, inArray, lt, ne, or, sql, type SQL } from 'drizzle-orm';

import type { ActivityFilters, DueFilter } from '@/domain/activity-filters';
import { addDays, type CalendarDate, MILLISECONDS_PER_DAY } from '@/domain/dates';
import { isPlanner } from '@/domain/permissions';
import { activities, projects, stars, wbsNodes } from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';
import { splitSearchTerms } from '@/utils/normalize-search-text';

import { isAssignedTo } from './conditions';

export const isUnfinished = ne(activities.status, 'completed');

const DUE_DAY_COUNTS = { today: 0, next7Days: 7, next30Days: 30 } as const;

export function isDue(due: DueFilter, today: CalendarDate): SQL {
  return due === 'overdue'
    ? sql`(${lt(activities.plannedFinish, today)} and ${isUnfinished})`
    : between(activities.plannedFinish, today, addDays(today, DUE_DAY_COUNTS[due]));
}

export function isCompletedWithin({ now }: StoreContext, dayCount: number): SQL {
  const earliestTime = new Date(Date.parse(now) - dayCount * MILLISECONDS_PER_DAY);
  return gte(activities.completedAt, earliestTime.toISOString());
}

export function isStarredByUser({ database, user }: StoreContext): SQL {
  const starredIds = database
    .select({ activityId: stars.activityId })
    .from(stars)
    .where(and(eq(stars.userId, user.id), eq(stars.isDeleted, false)));
  return inArray(activities.id, starredIds);
}

function isUnderWbsNode(wbsId: string): SQL {
  return sql`${activities.wbsId} in (
    with recursive subtree(id) as (
      select ${wbsId}
      union
      select ${wbsNodes.id} from ${wbsNodes} join subtree on ${wbsNodes.parentId} = subtree.id
    )
    select id from subtree
  )`;
}

/** `instr` has no wildcards, so `%` and `_` in `term` are plain text. */
function containsTerm({ database }: StoreContext, term: string): SQL | undefined {
  const matchingWbsIds = database
    .select({ id: wbsNodes.id })
    .from(wbsNodes)
    .where(sql`instr(${wbsNodes.searchText}, ${term})`);
  return or(
    sql`instr(${activities.searchText}, ${term})`,
    inArray(activities.wbsId, matchingWbsIds),
  );
}

/** An archived project is listed only for a planner who filters by it. */
function isInListedProject({ database, user }: StoreContext, projectId?: string): SQL {
  const includesArchived = isPlanner(user) && projectId !== undefined;
  const projectIds = database
    .select({ id: projects.id })
    .from(projects)
    .where(
      and(
        eq(projects.isDeleted, false),
        includesArchived ? undefined : eq(projects.isArchived, false),
        projectId === undefined ? undefined : eq(projects.id, projectId),
      ),
    );
  return inArray(activities.projectId, projectIds);
}

/** Matches the activities that the user's list and map may show and that pass `filters`. */
export function matchesFilters(context: StoreContext, filters: ActivityFilters): SQL | undefined {
  const { user, today } = context;
  const { project, wbs, location, primaryResource, status, due } = filters;
  const isLimitedToAssigned = filters.isMine || !isPlanner(user);
  return and(
    eq(activities.isDeleted, false),
    isInListedProject(context, project?.value),
    wbs ? isUnderWbsNode(wbs.value) : undefined,
    location ? eq(activities.locationText, location.value) : undefined,
    primaryResource ? eq(activities.primaryResourceId, primaryResource.value) : undefined,
    status ? eq(activities.status, status) : undefined,
    due ? isDue(due, today) : undefined,
    filters.isStarred ? isStarredByUser(context) : undefined,
    ...splitSearchTerms(filters.search).map((term) => containsTerm(context, term)),
    isLimitedToAssigned ? isAssignedTo(activities.id, user.resourceId) : undefined,
  );
}
