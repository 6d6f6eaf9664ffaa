import { and, eq, sql } from 'drizzle-orm';

import type {
  Activity,
  AssignmentRule,
  NotebookTopic,
  Project,
  Step,
  WbsNode,
} from '@/domain/records';
import { activities, notebookTopics } from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';
import { suggestActivityCode } from '@/utils/suggest-code';

import {
  listAssignedResources,
  listRelatedActivities,
  listSteps,
  type AssignedResource,
  type RelatedActivity,
} from './activity-children';
import { getActivityFields, type ActivityFields } from './activity-fields';
import { listAssignmentRules } from './assignment-scopes';
import { hasPendingChanges } from './conditions';
import { findProject } from './projects';
import { isLiveActivityOf, listWbsNodes } from './wbs';

/** An existing activity, or the project and WBS node of a new one. */
export type ActivityPlanTarget = { activityId: string } | { projectId: string; wbsId?: string };

type ActivityKey = Pick<Activity, 'id' | 'projectId' | 'code' | 'wbsId'>;

/** The records that the activity editor opens with. Their versions are the base of its edits. */
export interface ActivityPlan extends ActivityFields {
  project: Project;
  activityId: string;
  /** Null for a new activity. */
  activity: Activity | null;
  wbsId: string;
  code: string;
  hasPendingChanges: boolean;
  projectActivities: ActivityKey[];
  nodes: WbsNode[];
  rules: AssignmentRule[];
  resources: AssignedResource[];
  steps: Step[];
  topics: NotebookTopic[];
  predecessors: RelatedActivity[];
}

export function listActivityKeys(
  { database }: StoreContext,
  projectId: string,
): Promise<ActivityKey[]> {
  return database
    .select({
      id: activities.id,
      projectId: activities.projectId,
      code: activities.code,
      wbsId: activities.wbsId,
    })
    .from(activities)
    .where(isLiveActivityOf(projectId));
}

export async function findActivity(
  { database }: StoreContext,
  activityId: string,
): Promise<Activity | undefined> {
  const [activity] = await database
    .select()
    .from(activities)
    .where(and(eq(activities.id, activityId), eq(activities.isDeleted, false)));
  return activity;
}

function listTopics({ database }: StoreContext, activityId: string): Promise<NotebookTopic[]> {
  return database
    .select()
    .from(notebookTopics)
    .where(and(eq(notebookTopics.activityId, activityId), eq(notebookTopics.isDeleted, false)))
    .orderBy(notebookTopics.topic);
}

async function isActivityUnsynced(
  { database }: StoreContext,
  activityId: string,
): Promise<boolean> {
  const [row] = await database.values(sql`select ${hasPendingChanges(activityId)}`);
  return row?.[0] === 1;
}

async function loadPlan(
  context: StoreContext,
  parent: { projectId: string; wbsId?: string },
  activity: Activity | null,
): Promise<ActivityPlan | null> {
  const project = await findProject(context, parent.projectId);
  if (!project) {
    return null;
  }
  const activityId = activity?.id ?? context.createId();
  const wbsId = parent.wbsId ?? project.wbsRootId;
  const projectActivities = await listActivityKeys(context, project.id);
  return {
    ...(await getActivityFields(context, activityId)),
    project,
    activityId,
    activity,
    wbsId,
    code: activity?.code ?? suggestActivityCode(projectActivities, wbsId),
    hasPendingChanges: await isActivityUnsynced(context, activityId),
    projectActivities,
    nodes: await listWbsNodes(context, project.id),
    rules: await listAssignmentRules(context, project.id),
    resources: await listAssignedResources(context, activityId),
    steps: await listSteps(context, activityId),
    topics: await listTopics(context, activityId),
    predecessors: await listRelatedActivities(context, activityId, 'predecessors'),
  };
}

/** Returns null when the activity or its project is deleted. */
export async function getActivityPlan(
  context: StoreContext,
  target: ActivityPlanTarget,
): Promise<ActivityPlan | null> {
  if ('projectId' in target) {
    return loadPlan(context, target, null);
  }
  const activity = await findActivity(context, target.activityId);
  return activity ? loadPlan(context, activity, activity) : null;
}
