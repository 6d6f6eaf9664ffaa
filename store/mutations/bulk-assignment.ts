import { validateAssignmentRule } from '@/domain/activity-planning';
import { getAssignmentKey } from '@/domain/natural-keys';
import { assertValid } from '@/domain/rule-violation';
import {
  listAssignmentRules,
  listScopeActivities,
  listScopeAssignments,
  type AssignmentScope,
} from '@/store/queries/assignment-scopes';
import { listWbsNodes } from '@/store/queries/wbs';
import type { StoreContext } from '@/store/store-context';
import { listSubtreeIds } from '@/utils/wbs-tree';

import { createAssignmentEdit } from './assignment-edits';
import { recalculateDemoActualUnits } from './demo-actual-units';
import { savePlannerEdits } from './planner-edits';
import { createDeleteEdit, createPutEdit, createUpdateEdit } from './record-edits';

export interface BulkAssignmentInput {
  scope: AssignmentScope;
  resourceIds: string[];
}

/** Stores a rule for each resource and adds its missing assignments, whose count it returns. */
export async function assignInBulk(
  context: StoreContext,
  { scope, resourceIds }: BulkAssignmentInput,
): Promise<number> {
  assertValid(validateAssignmentRule(scope));
  const scopeRules = (await listAssignmentRules(context, scope.projectId)).filter(
    (rule) => rule.wbsId === scope.wbsId && rule.sourceResourceId === scope.sourceResourceId,
  );
  const ruleEdits = resourceIds
    .filter((resourceId) => !scopeRules.some((rule) => rule.resourceId === resourceId))
    .map((resourceId) =>
      createPutEdit('assignmentRule', context.createId(), { ...scope, resourceId }),
    );

  const activities = await listScopeActivities(context, scope);
  const assignments = await listScopeAssignments(context, scope, resourceIds);
  const assignedKeys = new Set(
    assignments.map(({ activityId, resourceId }) => getAssignmentKey(activityId, resourceId)),
  );
  const assignmentEdits = activities.flatMap((activity) =>
    resourceIds
      .filter((resourceId) => !assignedKeys.has(getAssignmentKey(activity.id, resourceId)))
      .map((resourceId) => createAssignmentEdit(activity, resourceId)),
  );

  await savePlannerEdits(context, [...ruleEdits, ...assignmentEdits]);
  await recalculateDemoActualUnits(
    context,
    activities.map((activity) => activity.id),
  );
  return assignmentEdits.length;
}

/** Deletes the resources' rules within the scope and their assignments, whose count it returns. */
export async function unassignInBulk(
  context: StoreContext,
  { scope, resourceIds }: BulkAssignmentInput,
): Promise<number> {
  assertValid(validateAssignmentRule(scope));
  const nodes = await listWbsNodes(context, scope.projectId);
  const wbsIds = scope.wbsId === null ? [] : listSubtreeIds(nodes, scope.wbsId);
  const isWholeProject = nodes.some((node) => node.id === scope.wbsId && node.parentId === null);
  const rules = (await listAssignmentRules(context, scope.projectId)).filter(
    (rule) =>
      resourceIds.includes(rule.resourceId) &&
      (rule.wbsId === null
        ? isWholeProject || rule.sourceResourceId === scope.sourceResourceId
        : wbsIds.includes(rule.wbsId)),
  );
  const assignments = await listScopeAssignments(context, scope, resourceIds);
  const activitiesLosingPrimary = (await listScopeActivities(context, scope)).filter(
    ({ primaryResourceId }) => primaryResourceId && resourceIds.includes(primaryResourceId),
  );

  await savePlannerEdits(context, [
    ...rules.map(({ id }) => createDeleteEdit('assignmentRule', id)),
    ...assignments.map(({ id }) => createDeleteEdit('assignment', id)),
    ...activitiesLosingPrimary.map(({ id }) =>
      createUpdateEdit('activity', id, { primaryResourceId: null }),
    ),
  ]);
  return assignments.length;
}
