import type { UseQueryResult } from '@tanstack/react-query';

import { fetchFieldUpdates, type FieldUpdates } from '@/api/planner';
import type { Project } from '@/domain/records';
import type { FormInput } from '@/store/mutations/planner-edits';
import { saveProject, type ProjectFields } from '@/store/mutations/projects';
import { listProjects, listProjectSummaries, type ProjectSummary } from '@/store/queries/projects';
import { toLocalDate } from '@/utils/format-date';

import { useFormSave, type FormSave } from './use-form-save';
import { useLocalQuery } from './use-local-query';
import { useProfile } from './use-profile';
import { useServerQuery } from './use-server-query';

export function useProjects(): UseQueryResult<Project[]> {
  return useLocalQuery(['projects'], listProjects);
}

export function useProjectSummaries(): UseQueryResult<ProjectSummary[]> {
  return useLocalQuery(['projectSummaries'], listProjectSummaries);
}

export function useProjectSummary(projectId: string): UseQueryResult<ProjectSummary | null> {
  return useLocalQuery(['projectSummary', projectId], async (context) => {
    const [summary] = await listProjectSummaries(context, projectId);
    return summary ?? null;
  });
}

export function useSaveProject(): FormSave<FormInput<Project, ProjectFields>, string> {
  return useFormSave(saveProject);
}

export function useFieldUpdates(): UseQueryResult<FieldUpdates> {
  const { today } = useProfile();
  return useServerQuery(['fieldUpdates', today], (api) =>
    fetchFieldUpdates(api, toLocalDate(today).toISOString()),
  );
}
