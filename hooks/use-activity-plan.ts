import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchGeocodingState, type GeocodingState } from '@/api/planner';
import { text } from '@/locales';
import {
  deleteActivity,
  saveActivityPlan,
  type ActivityPlanInput,
} from '@/store/mutations/activity-plan';
import {
  getActivityPlan,
  type ActivityPlan,
  type ActivityPlanTarget,
} from '@/store/queries/activity-plan';

import { useFormSave, type FormSave } from './use-form-save';
import { useServerQuery } from './use-server-query';
import { useSession } from './use-session';

const GEOCODING_POLL_INTERVAL_MS = 3000;

/** Reads the records once: a sync must not change the base of an open form. */
export function useActivityPlan(target: ActivityPlanTarget): UseQueryResult<ActivityPlan | null> {
  const session = useSession();
  return useQuery({
    queryKey: ['activityPlan', target],
    queryFn: () => session.runQuery((context) => getActivityPlan(context, target)),
    staleTime: Infinity,
  });
}

export function useSaveActivityPlan(): FormSave<ActivityPlanInput> {
  return useFormSave(saveActivityPlan);
}

export function useDeleteActivity(): FormSave<string> {
  return useFormSave(deleteActivity, () => text.planner.deleted);
}

/** Asks again while the lookup runs, because a miss changes no record and so starts no sync. */
export function useGeocodingState(activityId: string): UseQueryResult<GeocodingState> {
  const query = useServerQuery(['geocodingState', activityId], (api) =>
    fetchGeocodingState(api, activityId),
  );
  const { data: state, refetch } = query;
  useEffect(() => {
    const timer =
      state === 'pending' ? setInterval(refetch, GEOCODING_POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [refetch, state]);
  return query;
}
