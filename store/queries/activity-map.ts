import { and, between, count, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { ActivityFilters } from '@/domain/activity-filters';
import type { Activity } from '@/domain/records';
import { activities, projects, wbsNodes } from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';
import type { Position } from '@/utils/map-clusters';
import type { Bounds } from '@/utils/map-viewport';

import { isCompletedWithin, isUnfinished, matchesFilters } from './activity-conditions';
import { hasListedActivities } from './activity-list';

export interface MapScope {
  filters: ActivityFilters;
  completedScopeDays: number;
}

/** The name, code, status and finish are those of the position's activity that is due first. */
export interface ActivityPosition
  extends Position, Pick<Activity, 'name' | 'code' | 'status' | 'plannedFinish'> {}

export interface MapActivity extends Pick<
  Activity,
  'id' | 'code' | 'name' | 'status' | 'plannedFinish' | 'locationText' | 'lat' | 'lon'
> {
  wbsName: string | null;
  projectName: string | null;
}

export interface ActivityMap {
  /** The filters that this result is for. */
  filters: ActivityFilters;
  positions: ActivityPosition[];
  /** The first `maxRowCount` activities without coordinates. */
  unlocatedActivities: MapActivity[];
  unlocatedCount: number;
  hasActivities: boolean;
}

/** The map shows unfinished work, unless the status filter asks for completed work. */
function isInMapScope(
  context: StoreContext,
  { filters, completedScopeDays }: MapScope,
): SQL | undefined {
  const isInView =
    filters.status === 'completed' ? isCompletedWithin(context, completedScopeDays) : isUnfinished;
  return and(isInView, matchesFilters(context, filters));
}

/** A negative `maxRowCount` is SQLite's "no limit". */
function listMapActivities(
  { database }: StoreContext,
  condition: SQL | undefined,
  maxRowCount = -1,
): Promise<MapActivity[]> {
  return database
    .select({
      id: activities.id,
      code: activities.code,
      name: activities.name,
      status: activities.status,
      plannedFinish: activities.plannedFinish,
      locationText: activities.locationText,
      lat: activities.lat,
      lon: activities.lon,
      wbsName: wbsNodes.name,
      projectName: projects.name,
    })
    .from(activities)
    .leftJoin(wbsNodes, eq(wbsNodes.id, activities.wbsId))
    .leftJoin(projects, eq(projects.id, activities.projectId))
    .where(condition)
    .orderBy(activities.plannedFinish, activities.code, activities.id)
    .limit(maxRowCount);
}

export function listActivityPositions(
  context: StoreContext,
  scope: MapScope,
): Promise<ActivityPosition[]> {
  return context.database
    .select({
      lat: sql<number>`${activities.lat}`,
      lon: sql<number>`${activities.lon}`,
      activityCount: count(),
      // With one `min`, SQLite takes the plain columns from the row that has the minimum.
      plannedFinish: sql<string>`min(${activities.plannedFinish})`,
      name: activities.name,
      code: activities.code,
      status: activities.status,
    })
    .from(activities)
    .where(and(isNotNull(activities.lat), isNotNull(activities.lon), isInMapScope(context, scope)))
    .groupBy(activities.lat, activities.lon);
}

export async function getActivityMap(
  context: StoreContext,
  scope: MapScope,
  maxRowCount: number,
): Promise<ActivityMap> {
  const isUnlocated = and(
    or(isNull(activities.lat), isNull(activities.lon)),
    isInMapScope(context, scope),
  );
  return {
    filters: scope.filters,
    positions: await listActivityPositions(context, scope),
    unlocatedActivities: await listMapActivities(context, isUnlocated, maxRowCount),
    unlocatedCount: await context.database.$count(activities, isUnlocated),
    hasActivities: await hasListedActivities(context),
  };
}

export function listActivitiesInBounds(
  context: StoreContext,
  scope: MapScope,
  { west, south, east, north }: Bounds,
): Promise<MapActivity[]> {
  const isInBounds = and(
    between(activities.lat, south, north),
    between(activities.lon, west, east),
  );
  return listMapActivities(context, and(isInBounds, isInMapScope(context, scope)));
}

/** Ignores the filters: the detail screen can show an activity that the list does not. */
export async function getMapActivity(
  context: StoreContext,
  activityId: string,
): Promise<MapActivity | null> {
  const [activity] = await listMapActivities(
    context,
    and(eq(activities.id, activityId), eq(activities.isDeleted, false)),
  );
  return activity ?? null;
}
