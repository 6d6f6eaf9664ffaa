import { and, desc, eq, sql } from 'drizzle-orm';

import type { Activity, Assignment, Relationship, Resource, Step } from '@/domain/records';
import {
  activities,
  assignments,
  relationships,
  resources,
  steps,
  wbsNodes,
} from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';

import { resourceDisplayName } from './people';

export interface AssignedResource {
  assignment: Assignment;
  resource: Resource;
  displayName: string;
}

export interface RelatedActivity {
  relationship: Relationship;
  activity: Activity;
  wbsName: string | null;
}

export function listSteps({ database }: StoreContext, activityId: string): Promise<Step[]> {
  return database
    .select()
    .from(steps)
    .where(and(eq(steps.activityId, activityId), eq(steps.isDeleted, false)))
    .orderBy(steps.seq, steps.id);
}

/** Lists the user's own assignments, then the other labor, then equipment and materials. */
export function listAssignedResources(
  { database, user }: StoreContext,
  activityId: string,
): Promise<AssignedResource[]> {
  return database
    .select({ assignment: assignments, resource: resources, displayName: resourceDisplayName })
    .from(assignments)
    .innerJoin(resources, eq(resources.id, assignments.resourceId))
    .where(and(eq(assignments.activityId, activityId), eq(assignments.isDeleted, false)))
    .orderBy(
      desc(eq(resources.id, user.resourceId)),
      desc(eq(resources.type, 'labor')),
      resources.type,
      sql`${resourceDisplayName} collate nocase`,
      assignments.id,
    );
}

export function listRelatedActivities(
  { database }: StoreContext,
  activityId: string,
  direction: 'predecessors' | 'successors',
): Promise<RelatedActivity[]> {
  const [ownColumn, relatedColumn] =
    direction === 'predecessors'
      ? [relationships.successorId, relationships.predecessorId]
      : [relationships.predecessorId, relationships.successorId];
  return database
    .select({ relationship: relationships, activity: activities, wbsName: wbsNodes.name })
    .from(relationships)
    .innerJoin(activities, eq(activities.id, relatedColumn))
    .leftJoin(wbsNodes, eq(wbsNodes.id, activities.wbsId))
    .where(
      and(
        eq(ownColumn, activityId),
        eq(relationships.isDeleted, false),
        eq(activities.isDeleted, false),
      ),
    )
    .orderBy(activities.plannedStart, activities.code, relationships.type);
}
