import type { ReactNode } from 'react';

import { Stack } from '@/app/navigation/stack';
import type { CodeType } from '@/domain/records';
import type { ActivityPlanTarget } from '@/store/queries/activity-plan';

import { ActivityEditorScreen } from './ActivityEditorScreen';
import { BulkAssignmentScreen } from './BulkAssignmentScreen';
import { CodeTypeEditorScreen } from './CodeTypeEditorScreen';
import { CodeTypesScreen } from './CodeTypesScreen';
import { PeopleScreen } from './PeopleScreen';
import { ProjectEditorScreen } from './ProjectEditorScreen';
import { ProjectScreen } from './ProjectScreen';
import { UdfDefsScreen } from './UdfDefsScreen';

/** An editor without a record in its parameters creates one. */
export type PlannerParamList = {
  Project: { projectId: string };
  ProjectEditor: { projectId?: string };
  ActivityEditor: ActivityPlanTarget;
  BulkAssignment: { projectId: string; wbsId: string };
  People: undefined;
  CodeTypes: undefined;
  CodeTypeEditor: { codeType?: CodeType };
  UdfDefs: undefined;
};

export function renderPlannerScreens(): ReactNode {
  return (
    <Stack.Group>
      <Stack.Screen name="Project" component={ProjectScreen} />
      <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
      <Stack.Screen name="ActivityEditor" component={ActivityEditorScreen} />
      <Stack.Screen name="BulkAssignment" component={BulkAssignmentScreen} />
      <Stack.Screen name="People" component={PeopleScreen} />
      <Stack.Screen name="CodeTypes" component={CodeTypesScreen} />
      <Stack.Screen name="CodeTypeEditor" component={CodeTypeEditorScreen} />
      <Stack.Screen name="UdfDefs" component={UdfDefsScreen} />
    </Stack.Group>
  );
}
