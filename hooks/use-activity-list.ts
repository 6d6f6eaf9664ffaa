import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { type ActivityList, getActivityList, hasProjects } from '@/store/queries/activity-list';

import { useActivityFilters } from './use-activity-filters';
import { useLocalQuery } from './use-local-query';
import { useRowLimit } from './use-row-limit';
import { useSettings } from './use-settings';

export function useActivityList(): { query: UseQueryResult<ActivityList>; loadMore: () => void } {
  const { view, filters } = useActivityFilters();
  const { completedScopeDays } = useSettings();
  const { maxRowCount, raiseLimit } = useRowLimit(JSON.stringify([view, filters]));
  const input = { view, filters, completedScopeDays, maxRowCount };
  const query = useLocalQuery(
    ['activityList', input],
    (context) => getActivityList(context, input),
    {
      placeholderData: keepPreviousData,
    },
  );
  return { query, loadMore: () => raiseLimit(query.data?.rows.length ?? 0) };
}

export function useHasProjects(): boolean {
  return useLocalQuery(['hasProjects'], hasProjects).data ?? false;
}
