import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { MissingRecordScreen } from '@/components/planner/MissingRecordScreen';
import { ProjectForm } from '@/components/planner/project/ProjectForm';
import { useProjects } from '@/hooks/use-projects';

export function ProjectEditorScreen({
  navigation,
  route,
}: ScreenProps<'ProjectEditor'>): ReactElement {
  const { projectId } = route.params;
  const query = useProjects();
  const project = query.data?.find(({ id }) => id === projectId);
  if (!query.data || (projectId && !project)) {
    return <MissingRecordScreen query={query} />;
  }
  return (
    <ProjectForm
      project={project}
      usedCodes={query.data.map(({ code }) => code)}
      onSaved={(savedId) =>
        projectId ? navigation.goBack() : navigation.replace('Project', { projectId: savedId })
      }
    />
  );
}
