import { and, count, countDistinct, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import type { Activity, Assignment, AssignmentRule } from '@/domain/records';
import {
  activities,
  assignmentRules,
  assignments,
  resources,
} from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';

import { isAssignedTo } from './conditions';
import { createSubtreeCondition, isLiveActivityOf } from './wbs';

/** The activities under `wbsId`, or those that `sourceResourceId` is assigned to; one is null. */
export type AssignmentScope = Pick<AssignmentRule, 'projectId' | 'wbsId' | 'sourceResourceId'>;

export interface ScopeCoverage {
  activityCount: number;
  /** How many of the scope's activities each resource is assigned to, by resource id. */
  assignedCounts: Record<string, number>;
}

async function createScopeCondition(
  context: StoreContext,
  { projectId, wbsId, sourceResourceId }: AssignmentScope,
): Promise<SQL | undefined> {
  return wbsId === null
    ? and(isLiveActivityOf(projectId), isAssignedTo(activities.id, sourceResourceId ?? ''))
    : createSubtreeCondition(context, projectId, wbsId);
}

export async function listScopeActivities(
  context: StoreContext,
  scope: AssignmentScope,
): Promise<Activity[]> {
  const condition = await createScopeCondition(context, scope);
  return context.database.select().from(activities).where(condition);
}

export async function listScopeAssignments(
  context: StoreContext,
  scope: AssignmentScope,
  resourceIds: string[],
): Promise<Assignment[]> {
  const { database } = context;
  const condition = await createScopeCondition(context, scope);
  const activityIds = database.select({ id: activities.id }).from(activities).where(condition);
  return database
    .select()
    .from(assignments)
    .where(
      and(
        eq(assignments.isDeleted, false),
        inArray(assignments.resourceId, resourceIds),
        inArray(assignments.activityId, activityIds),
      ),
    );
}

export async function getScopeCoverage(
  context: StoreContext,
  scope: AssignmentScope,
): Promise<ScopeCoverage> {
  const { database } = context;
  const condition = await createScopeCondition(context, scope);
  const activityIds = database.select({ id: activities.id }).from(activities).where(condition);
  const rows = await database
    .select({ resourceId: assignments.resourceId, count: countDistinct(assignments.activityId) })
    .from(assignments)
    .where(and(eq(assignments.isDeleted, false), inArray(assignments.activityId, activityIds)))
    .groupBy(assignments.resourceId);
  const [total] = await database.select({ count: count() }).from(activities).where(condition);
  return {
    activityCount: total?.count ?? 0,
    assignedCounts: Object.fromEntries(rows.map((row) => [row.resourceId, row.count])),
  };
}

export function listAssignmentRules(
  { database }: StoreContext,
  projectId: string,
): Promise<AssignmentRule[]> {
  return database
    .select(getTableColumns(assignmentRules))
    .from(assignmentRules)
    .innerJoin(resources, eq(resources.id, assignmentRules.resourceId))
    .where(
      and(
        eq(assignmentRules.projectId, projectId),
        eq(assignmentRules.isDeleted, false),
        eq(resources.isDeleted, false),
      ),
    );
}
