import { useQuery, type UseQueryResult } from '@tanstack/react-query';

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

export function useGeocodingState(activityId: string): UseQueryResult<GeocodingState> {
  return useServerQuery(['geocodingState', activityId], (api) =>
    fetchGeocodingState(api, activityId),
  );
}
