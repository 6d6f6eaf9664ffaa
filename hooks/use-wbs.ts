import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { WbsNode } from '@/domain/records';
import { text } from '@/locales';
import {
  deleteWbsNode,
  moveWbsNode,
  reorderWbsNode,
  saveWbsNode,
  setNodeLocation,
  type NodeLocationInput,
  type WbsNodeInput,
} from '@/store/mutations/wbs';
import {
  listActivitiesById,
  listNodeActivities,
  listWbsNodes,
  searchProjectActivities,
  type ActivityOutline,
  type ActivitySearchResult,
  type CountedWbsNode,
} from '@/store/queries/wbs';

import { useFormSave, type FormSave } from './use-form-save';
import { useLocalQuery } from './use-local-query';

export function useWbsNodes(projectId: string): UseQueryResult<CountedWbsNode[]> {
  return useLocalQuery(['wbsNodes', projectId], (context) => listWbsNodes(context, projectId));
}

export function useNodeActivities(wbsIds: string[]): UseQueryResult<ActivityOutline[]> {
  return useLocalQuery(
    ['nodeActivities', wbsIds],
    (context) => listNodeActivities(context, wbsIds),
    {
      placeholderData: keepPreviousData,
    },
  );
}

export function useActivityOutlines(activityIds: string[]): UseQueryResult<ActivityOutline[]> {
  return useLocalQuery(
    ['activityOutlines', activityIds],
    (context) => listActivitiesById(context, activityIds),
    { placeholderData: keepPreviousData },
  );
}

export function useActivitySearch(
  projectId: string,
  search: string,
  isEnabled = true,
): UseQueryResult<ActivitySearchResult> {
  return useLocalQuery(
    ['projectActivitySearch', projectId, search],
    (context) => searchProjectActivities(context, projectId, search),
    { enabled: isEnabled, placeholderData: keepPreviousData },
  );
}

export function useSaveWbsNode(): FormSave<WbsNodeInput> {
  return useFormSave(saveWbsNode);
}

export function useMoveWbsNode(): FormSave<{ node: WbsNode; parentId: string }> {
  return useFormSave(moveWbsNode);
}

export function useReorderWbsNode(): FormSave<{ node: WbsNode; offset: number }> {
  return useFormSave(reorderWbsNode);
}

export function useDeleteWbsNode(): FormSave<WbsNode> {
  return useFormSave(deleteWbsNode, () => text.planner.deleted);
}

export function useSetNodeLocation(): FormSave<NodeLocationInput, number> {
  return useFormSave(setNodeLocation, text.planner.wbs.locationSaved);
}
