import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { EMPTY_FILTERS } from '@/domain/activity-filters';
import {
  type ActivityMap,
  type ActivityPosition,
  getActivityMap,
  getMapActivity,
  listActivitiesInBounds,
  listActivityPositions,
  type MapActivity,
  type MapScope,
} from '@/store/queries/activity-map';
import type { Bounds } from '@/utils/map-viewport';

import { useActivityFilters } from './use-activity-filters';
import { useLocalQuery } from './use-local-query';
import { useRowLimit } from './use-row-limit';
import { useSettings } from './use-settings';

function useMapScope(): MapScope {
  return {
    filters: useActivityFilters().filters,
    completedScopeDays: useSettings().completedScopeDays,
  };
}

/** The query pauses while `isActive` is false, so that a hidden map does not slow typing and saving. */
export function useActivityMap(isActive: boolean): {
  query: UseQueryResult<ActivityMap>;
  loadMore: () => void;
} {
  const scope = useMapScope();
  const { maxRowCount, raiseLimit } = useRowLimit(JSON.stringify(scope));
  const query = useLocalQuery(
    ['activityMap', scope, maxRowCount],
    (context) => getActivityMap(context, scope, maxRowCount),
    {
      enabled: isActive,
      placeholderData: keepPreviousData,
    },
  );
  return { query, loadMore: () => raiseLimit(query.data?.unlocatedActivities.length ?? 0) };
}

export function useActivitiesInBounds(bounds: Bounds): UseQueryResult<MapActivity[]> {
  const scope = useMapScope();
  return useLocalQuery(['activitiesInBounds', scope, bounds], (context) =>
    listActivitiesInBounds(context, scope, bounds),
  );
}

export function useMapActivity(activityId: string): UseQueryResult<MapActivity | null> {
  return useLocalQuery(['mapActivity', activityId], (context) =>
    getMapActivity(context, activityId),
  );
}

/** The positions of all unfinished activities, whatever the filters. */
export function useActivityPositions(): UseQueryResult<ActivityPosition[]> {
  const scope = { ...useMapScope(), filters: EMPTY_FILTERS };
  return useLocalQuery(['activityPositions'], (context) => listActivityPositions(context, scope));
}
