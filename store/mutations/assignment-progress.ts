import { validateChangedActuals } from '@/domain/actual-dates';
import { canUpdateAssignment } from '@/domain/permissions';
import { validateActualDates } from '@/domain/progress';
import type { Assignment } from '@/domain/records';
import { assertValid, RuleViolationError } from '@/domain/rule-violation';
import { text } from '@/locales';
import { isUserAssigned } from '@/store/queries/conditions';
import type { StoreContext } from '@/store/store-context';

import { requireEditableActivity } from './editable-activity';
import { createUpdateEdit, saveEdits } from './record-edits';

export interface SaveAssignmentProgressInput {
  /** The assignment as the user saw it, which is the base of the edit. */
  assignment: Assignment;
  progress: Pick<Assignment, 'remainingUnits' | 'actualStart' | 'actualFinish'>;
}

export async function saveAssignmentProgress(
  context: StoreContext,
  { assignment, progress }: SaveAssignmentProgressInput,
): Promise<void> {
  await requireEditableActivity(context, assignment.activityId);
  const isAssigned = await isUserAssigned(context, assignment.activityId);
  if (!canUpdateAssignment(context.user, assignment, isAssigned)) {
    throw new RuleViolationError({
      code: 'lead_only',
      message: text.activityDetail.resources.leadOnly,
    });
  }
  assertValid(validateChangedActuals(progress, assignment, context.today));
  assertValid(validateActualDates(progress));
  await saveEdits(context, [createUpdateEdit('assignment', assignment.id, progress, assignment)]);
}
