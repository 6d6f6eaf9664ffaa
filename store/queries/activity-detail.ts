import { and, eq, inArray } from 'drizzle-orm';

import { canUpdateActivity } from '@/domain/permissions';
import type { Activity, Project, Step } from '@/domain/records';
import type { Database } from '@/store/database/local-database';
import { activities, projects, resources, stars, wbsNodes } from '@/store/database/schema/records';
import { pendingChanges } from '@/store/database/schema/sync';
import type { StoreContext } from '@/store/store-context';

import {
  listAssignedResources,
  listRelatedActivities,
  listSteps,
  type AssignedResource,
  type RelatedActivity,
} from './activity-children';
import { hasPendingChanges, isAssignedTo } from './conditions';
import { listNotes, type Note } from './notes';
import { resourceDisplayName } from './people';
import { getAwaitedPredecessors, type AwaitedPredecessor } from './readiness';

export interface ActivityDetail {
  activity: Activity;
  project: Project;
  /** The names of the WBS nodes from the top level down, without the project's root. */
  wbsPath: string[];
  primaryResourceName: string | null;
  isStarred: boolean;
  isAssigned: boolean;
  /** False for a related activity of someone else, whose child records the server does not send. */
  hasFullAccess: boolean;
  isEditable: boolean;
  hasPendingChanges: boolean;
  /** True while a change to the activity or a child record is in conflict or rejected. */
  hasSyncProblem: boolean;
  assignedResources: AssignedResource[];
  steps: Step[];
  notes: Note[];
  predecessors: RelatedActivity[];
  successors: RelatedActivity[];
  awaitedPredecessors: AwaitedPredecessor[];
}

async function getWbsPath(database: Database, wbsId: string): Promise<string[]> {
  // Queued moves from two planners can form a cycle on the device until the server rejects one.
  const namesById = new Map<string, string>();
  let nodeId = wbsId;
  while (!namesById.has(nodeId)) {
    const [node] = await database.select().from(wbsNodes).where(eq(wbsNodes.id, nodeId));
    if (!node?.parentId) {
      break;
    }
    namesById.set(nodeId, node.name);
    nodeId = node.parentId;
  }
  return [...namesById.values()].reverse();
}

async function hasSyncProblem(database: Database, activityId: string): Promise<boolean> {
  const changeCount = await database.$count(
    pendingChanges,
    and(
      eq(pendingChanges.activityId, activityId),
      inArray(pendingChanges.state, ['conflict', 'rejected']),
    ),
  );
  return changeCount > 0;
}

/** Returns null when the activity was deleted or the user can no longer read it. */
export async function getActivityDetail(
  context: StoreContext,
  activityId: string,
): Promise<ActivityDetail | null> {
  const { database, user } = context;
  const [row] = await database
    .select({
      activity: activities,
      project: projects,
      primaryResourceName: resourceDisplayName,
      starId: stars.id,
      isAssigned: isAssignedTo(activities.id, user.resourceId),
      hasPendingChanges: hasPendingChanges(activities.id),
    })
    .from(activities)
    .innerJoin(projects, eq(projects.id, activities.projectId))
    .leftJoin(resources, eq(resources.id, activities.primaryResourceId))
    .leftJoin(stars, and(eq(stars.activityId, activities.id), eq(stars.isDeleted, false)))
    .where(and(eq(activities.id, activityId), eq(activities.isDeleted, false)));
  if (!row) {
    return null;
  }
  const { starId, ...summary } = row;
  const hasFullAccess = canUpdateActivity(user, row.isAssigned);
  const awaitedByActivityId = await getAwaitedPredecessors(context, [activityId]);
  return {
    ...summary,
    isStarred: starId !== null,
    hasFullAccess,
    isEditable: hasFullAccess && !context.isLicenseInactive,
    hasSyncProblem: await hasSyncProblem(database, activityId),
    wbsPath: await getWbsPath(database, row.activity.wbsId),
    assignedResources: await listAssignedResources(context, activityId),
    steps: await listSteps(context, activityId),
    notes: await listNotes(context, activityId),
    predecessors: await listRelatedActivities(context, activityId, 'predecessors'),
    successors: await listRelatedActivities(context, activityId, 'successors'),
    awaitedPredecessors: awaitedByActivityId.get(activityId) ?? [],
  };
}
