import { and, asc, count, eq, sql, type SQL } from 'drizzle-orm';

import type { Activity, WbsNode } from '@/domain/records';
import { isInList } from '@/store/database/bulk-statements';
import { activities, wbsNodes } from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';
import { splitSearchTerms } from '@/utils/normalize-search-text';
import { getWbsPaths, listSubtreeIds } from '@/utils/wbs-tree';

import { hasPendingChanges } from './conditions';

const MAX_SEARCH_RESULT_COUNT = 100;

export interface CountedWbsNode extends WbsNode {
  /** The codes from the top level down, as in `3.2`. */
  path: string;
  /** The activities directly in this node. */
  activityCount: number;
}

export interface ActivityOutline extends Pick<
  Activity,
  'id' | 'wbsId' | 'code' | 'name' | 'type' | 'status' | 'plannedStart' | 'plannedFinish'
> {
  wbsName: string;
  hasUnlocatedAddress: boolean;
  hasPendingChanges: boolean;
}

export interface ActivitySearchResult {
  activities: ActivityOutline[];
  isTruncated: boolean;
}

export function isLiveActivityOf(projectId: string): SQL | undefined {
  return and(eq(activities.projectId, projectId), eq(activities.isDeleted, false));
}

function isLiveNodeOf(projectId: string): SQL | undefined {
  return and(eq(wbsNodes.projectId, projectId), eq(wbsNodes.isDeleted, false));
}

export async function listWbsNodes(
  { database }: StoreContext,
  projectId: string,
): Promise<CountedWbsNode[]> {
  const nodes = await database.select().from(wbsNodes).where(isLiveNodeOf(projectId));
  const counts = await database
    .select({ wbsId: activities.wbsId, activityCount: count() })
    .from(activities)
    .where(isLiveActivityOf(projectId))
    .groupBy(activities.wbsId);
  const countsByWbsId = new Map(counts.map((row) => [row.wbsId, row.activityCount]));
  const pathsById = getWbsPaths(nodes);
  return nodes.map((node) => ({
    ...node,
    path: pathsById.get(node.id) ?? node.code,
    activityCount: countsByWbsId.get(node.id) ?? 0,
  }));
}

/** Matches the activities in the node `wbsId` and in its descendants. */
export async function createSubtreeCondition(
  context: StoreContext,
  projectId: string,
  wbsId: string,
): Promise<SQL | undefined> {
  const nodes = await context.database
    .select({ id: wbsNodes.id, parentId: wbsNodes.parentId, seq: wbsNodes.seq })
    .from(wbsNodes)
    .where(isLiveNodeOf(projectId));
  const wbsIds = listSubtreeIds(nodes, wbsId);
  return and(isLiveActivityOf(projectId), isInList(activities.wbsId, wbsIds));
}

/** SQLite reads a negative `maxRowCount` as no limit. */
function listActivityOutlines(
  { database }: StoreContext,
  condition: SQL | undefined,
  maxRowCount = -1,
): Promise<ActivityOutline[]> {
  return database
    .select({
      id: activities.id,
      wbsId: activities.wbsId,
      code: activities.code,
      name: activities.name,
      type: activities.type,
      status: activities.status,
      plannedStart: activities.plannedStart,
      plannedFinish: activities.plannedFinish,
      wbsName: wbsNodes.name,
      hasUnlocatedAddress:
        sql`${activities.locationText} is not null and ${activities.lat} is null`.mapWith(Boolean),
      hasPendingChanges: hasPendingChanges(activities.id),
    })
    .from(activities)
    .innerJoin(wbsNodes, eq(wbsNodes.id, activities.wbsId))
    .where(and(eq(activities.isDeleted, false), condition))
    .orderBy(asc(activities.plannedStart), asc(activities.code))
    .limit(maxRowCount);
}

export function listActivitiesById(
  context: StoreContext,
  activityIds: readonly string[],
): Promise<ActivityOutline[]> {
  return listActivityOutlines(context, isInList(activities.id, activityIds));
}

/** Lists the activities directly in the nodes `wbsIds`. */
export function listNodeActivities(
  context: StoreContext,
  wbsIds: readonly string[],
): Promise<ActivityOutline[]> {
  return listActivityOutlines(context, isInList(activities.wbsId, wbsIds));
}

/** Matches the words of `search` against each activity's ID and name, and its WBS node. */
export async function searchProjectActivities(
  context: StoreContext,
  projectId: string,
  search: string,
): Promise<ActivitySearchResult> {
  const termConditions = splitSearchTerms(search).map(
    (term) => sql`instr(${activities.searchText} || ' ' || ${wbsNodes.searchText}, ${term}) > 0`,
  );
  const condition = and(eq(activities.projectId, projectId), ...termConditions);
  const rows = await listActivityOutlines(context, condition, MAX_SEARCH_RESULT_COUNT + 1);
  return {
    activities: rows.slice(0, MAX_SEARCH_RESULT_COUNT),
    isTruncated: rows.length > MAX_SEARCH_RESULT_COUNT,
  };
}
