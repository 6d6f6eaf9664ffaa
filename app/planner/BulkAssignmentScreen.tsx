import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { BulkAssignmentForm } from '@/components/planner/assignment/BulkAssignmentForm';
import { MissingRecordScreen } from '@/components/planner/MissingRecordScreen';
import { useProjects } from '@/hooks/use-projects';

export function BulkAssignmentScreen({ route }: ScreenProps<'BulkAssignment'>): ReactElement {
  const { projectId, wbsId } = route.params;
  const query = useProjects();
  const project = query.data?.find(({ id }) => id === projectId);
  return project ? (
    <BulkAssignmentForm project={project} wbsId={wbsId} />
  ) : (
    <MissingRecordScreen query={query} />
  );
}
