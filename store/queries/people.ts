import { and, asc, countDistinct, eq, isNull, sql } from 'drizzle-orm';

import type { Resource, User } from '@/domain/records';
import {
  activities,
  assignments,
  projects,
  resources,
  users,
} from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';

export interface ResourceWithUser {
  resource: Resource;
  /** Null for a trade, a machine or a person without an account. */
  user: User | null;
}

const isLinkedUser = and(eq(users.resourceId, resources.id), eq(users.isDeleted, false));

/**
 * The linked person's name, or else the schedule's name for the resource. Only a planner's device
 * holds other users, so a member's device resolves no name but their own.
 */
export const resourceDisplayName = sql<string>`coalesce(
  (select ${users.name} from ${users} where ${isLinkedUser}), ${resources.name})`;

/** Matches the assignments to the activities of projects that are not archived. */
export const isActiveAssignment = and(
  eq(assignments.isDeleted, false),
  sql`exists (select 1 from ${activities}, ${projects} where ${and(
    eq(activities.id, assignments.activityId),
    eq(activities.isDeleted, false),
    eq(projects.id, activities.projectId),
    eq(projects.isArchived, false),
  )})`,
);

export function listUsers({ database }: StoreContext): Promise<User[]> {
  return database.select().from(users).where(eq(users.isDeleted, false));
}

/** Lists people first, then the other resources, each group by name. */
export function listResources({ database }: StoreContext): Promise<ResourceWithUser[]> {
  return database
    .select({ resource: resources, user: users })
    .from(resources)
    .leftJoin(users, isLinkedUser)
    .where(eq(resources.isDeleted, false))
    .orderBy(isNull(users.id), asc(sql`${resourceDisplayName} collate nocase`));
}

/** Counts each resource's activities outside archived projects, by resource id. */
export async function countActivitiesByResource({
  database,
}: StoreContext): Promise<Record<string, number>> {
  const rows = await database
    .select({ resourceId: assignments.resourceId, count: countDistinct(assignments.activityId) })
    .from(assignments)
    .where(isActiveAssignment)
    .groupBy(assignments.resourceId);
  return Object.fromEntries(rows.map((row) => [row.resourceId, row.count]));
}
