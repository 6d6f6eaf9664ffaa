import { validateChangedActuals } from '@/domain/actual-dates';
import {
  changeStatus,
  getProgress,
  isSameProgress,
  resolveCompletedAt,
  validateProgressEdit,
} from '@/domain/progress';
import type { ActivityStatus, Progress } from '@/domain/records';
import { assertValid } from '@/domain/rule-violation';
import type { StoreContext } from '@/store/store-context';

import { requireEditableActivity } from './editable-activity';
import { createUpdateEdit, saveEdits, type EditBase } from './record-edits';

export interface SaveProgressInput {
  activityId: string;
  progress: Progress;
  base?: EditBase;
}

export async function saveProgress(context: StoreContext, input: SaveProgressInput): Promise<void> {
  const activity = await requireEditableActivity(context, input.activityId);
  const progress = resolveCompletedAt(getProgress(input.progress), context.today, context.now);
  assertValid(validateProgressEdit(progress, activity));
  assertValid(validateChangedActuals(progress, activity, context.today));
  if (!isSameProgress(progress, activity)) {
    await saveEdits(context, [createUpdateEdit('activity', activity.id, progress, input.base)]);
  }
}

/** Returns the previous progress, which `saveProgress` restores to undo the change. */
export async function saveStatus(
  context: StoreContext,
  { activityId, status }: { activityId: string; status: ActivityStatus },
): Promise<Progress> {
  const activity = await requireEditableActivity(context, activityId);
  const previousProgress = getProgress(activity);
  const progress = changeStatus(previousProgress, activity, status, context.today);
  await saveProgress(context, { activityId, progress });
  return previousProgress;
}
