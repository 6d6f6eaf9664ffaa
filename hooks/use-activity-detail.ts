import type { UseQueryResult } from '@tanstack/react-query';

import { getActivityDetail, type ActivityDetail } from '@/store/queries/activity-detail';

import { useLocalQuery } from './use-local-query';

export function useActivityDetail(activityId: string): UseQueryResult<ActivityDetail | null> {
  return useLocalQuery(['activityDetail', activityId], (context) =>
    getActivityDetail(context, activityId),
  );
}
