import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { AssignmentRule } from '@/domain/records';
import { text } from '@/locales';
import {
  assignInBulk,
  unassignInBulk,
  type BulkAssignmentInput,
} from '@/store/mutations/bulk-assignment';
import {
  getScopeCoverage,
  listAssignmentRules,
  type AssignmentScope,
  type ScopeCoverage,
} from '@/store/queries/assignment-scopes';

import { useFormSave, type FormSave } from './use-form-save';
import { useLocalQuery } from './use-local-query';

export function useScopeCoverage(scope: AssignmentScope): UseQueryResult<ScopeCoverage> {
  return useLocalQuery(['scopeCoverage', scope], (context) => getScopeCoverage(context, scope), {
    placeholderData: keepPreviousData,
  });
}

export function useAssignmentRules(projectId: string): UseQueryResult<AssignmentRule[]> {
  return useLocalQuery(['assignmentRules', projectId], (context) =>
    listAssignmentRules(context, projectId),
  );
}

export function useAssignInBulk(): FormSave<BulkAssignmentInput, number> {
  return useFormSave(assignInBulk, text.planner.assign.assigned);
}

export function useUnassignInBulk(): FormSave<BulkAssignmentInput, number> {
  return useFormSave(unassignInBulk, text.planner.assign.unassigned);
}
