import { getAssignmentKey } from '../../../../domain/natural-keys';
import type { AssignmentRule } from '../../../../domain/records';
import { selectRecords } from '../../db/record-queries';
import { getNaturalId } from '../../sync/natural-id';
import type { AssignmentMatching } from './plan-child-records';
import type { ProjectStructure } from './plan-structure';
import type { ProjectContext } from './project-context';

/** The activities that this import brings into a rule's scope. */
function listEnteringActivityIds(
  rule: AssignmentRule,
  structure: ProjectStructure,
  assignments: AssignmentMatching,
): string[] {
  if (rule.wbsId === null) {
    return assignments.matches
      .filter(
        ({ item, stored }) =>
          item.resourceId === rule.sourceResourceId && !stored?.baseline?.isInFile,
      )
      .map(({ item }) => item.activityId);
  }
  const subtreeIds = new Set([rule.wbsId]);
  for (const { id, parentId } of structure.wbsNodes) {
    if (parentId !== null && subtreeIds.has(parentId)) {
      subtreeIds.add(id);
    }
  }
  return structure.activities
    .filter(({ wbsId, isNewInWbs }) => isNewInWbs && subtreeIds.has(wbsId))
    .map(({ id }) => id);
}

/**
 * Assigns each rule's person to the activities that enter its scope. A person whom a planner took
 * off an activity has a deleted assignment there, and stays off it.
 */
export async function planAssignmentRules(
  { database, plan, projectId }: ProjectContext,
  structure: ProjectStructure,
  assignments: AssignmentMatching,
): Promise<void> {
  const rules = await selectRecords(database, 'assignmentRule', 'projectId', [projectId]);
  const activeRules = rules.filter((rule) => !rule.isDeleted);
  if (activeRules.length === 0) {
    return;
  }
  const assignedKeys = new Set(
    [
      ...assignments.matches.map(({ item }) => item),
      ...assignments.unmatched.map(({ record }) => record),
    ].map(({ activityId, resourceId }) => getAssignmentKey(activityId, resourceId)),
  );

  for (const rule of activeRules) {
    const { resourceId } = rule;
    for (const activityId of listEnteringActivityIds(rule, structure, assignments)) {
      const key = getAssignmentKey(activityId, resourceId);
      if (!assignedKeys.has(key)) {
        assignedKeys.add(key);
        const fields = {
          activityId,
          resourceId,
          remainingUnits: 0,
          actualUnits: 0,
          actualStart: null,
          actualFinish: null,
        };
        plan.writes.push((writer) => writer.create('assignment', getNaturalId(key), fields));
      }
    }
  }
}
