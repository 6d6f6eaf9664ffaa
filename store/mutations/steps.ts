import type { Step } from '@/domain/records';
import { assertValid } from '@/domain/rule-violation';
import { createStepProgress, validateStepProgress } from '@/domain/steps';
import type { StoreContext } from '@/store/store-context';

import { requireEditableActivity } from './editable-activity';
import { createUpdateEdit, saveEdits } from './record-edits';

export interface SaveStepPercentInput {
  /** The step as the user saw it, which is the base of the edit. */
  step: Step;
  percent: number;
}

export async function saveStepPercent(
  context: StoreContext,
  { step, percent }: SaveStepPercentInput,
): Promise<void> {
  await requireEditableActivity(context, step.activityId);
  const progress = createStepProgress(percent);
  assertValid(validateStepProgress(progress));
  await saveEdits(context, [createUpdateEdit('step', step.id, progress, step)]);
}
