import {
  validateActivityCodeUnique,
  validateCoordinates,
  validatePlannedDates,
} from '@/domain/activity-planning';
import type { RecordFields } from '@/domain/entities';
import { parseHours } from '@/domain/hours';
import {
  changeRemainingHours,
  createInitialProgress,
  getProgress,
  isSameProgress,
  validateProgressEdit,
} from '@/domain/progress';
import type { Activity, Progress } from '@/domain/records';
import { assertValid } from '@/domain/rule-violation';
import { findActivity, listActivityKeys, type ActivityPlan } from '@/store/queries/activity-plan';
import { listWbsNodes } from '@/store/queries/wbs';
import type { StoreContext } from '@/store/store-context';
import {
  calculateDurationHours,
  formatDurationInput,
  getLocationFields,
  type ActivityDraft,
} from '@/utils/activity-draft';

import { createChildEdits } from './activity-plan-children';
import { createPredecessorEdits } from './activity-plan-predecessors';
import { recalculateDemoActualUnits } from './demo-actual-units';
import { requireRow } from './editable-activity';
import { createChangedFieldEdits, savePlannerEdits } from './planner-edits';
import { createDeleteEdit, createPutEdit, type RecordEdit } from './record-edits';

export interface ActivityPlanInput {
  plan: ActivityPlan;
  draft: ActivityDraft;
}

type PlanningFields = ReturnType<typeof getPlanningFields>;

function getDurationHours({ plan, draft }: ActivityPlanInput): number {
  const { activity, project } = plan;
  if (draft.type === 'milestone') {
    return activity?.type === 'milestone' ? activity.originalDurationHours : 0;
  }
  if (draft.durationText.trim() === '') {
    return calculateDurationHours(draft.plannedStart, draft.plannedFinish, project.hoursPerDay);
  }
  // The input shows two decimals, and an imported duration can have more.
  return activity && draft.durationText === formatDurationInput(activity, project.hoursPerDay)
    ? activity.originalDurationHours
    : parseHours(draft.durationText);
}

function getPlanningFields(input: ActivityPlanInput) {
  const { draft } = input;
  return {
    name: draft.name.trim(),
    code: draft.code.trim(),
    type: draft.type,
    wbsId: draft.wbsId,
    plannedStart: draft.plannedStart,
    plannedFinish: draft.plannedFinish,
    originalDurationHours: getDurationHours(input),
    primaryResourceId: draft.primaryResourceId,
    ...getLocationFields(draft.location),
  };
}

function createNewActivityFields(
  context: StoreContext,
  plan: ActivityPlan,
  fields: PlanningFields,
): RecordFields<'activity'> {
  return {
    ...fields,
    ...createInitialProgress(fields.originalDurationHours),
    projectId: plan.project.id,
    percentCompleteType: 'physical',
    plannedStartTime: null,
    plannedFinishTime: null,
    totalFloatHours: null,
    updatedAt: context.now,
  };
}

/** A new duration resets the remaining duration of unstarted work, and a duration-type percent. */
function getReplannedProgress(
  context: StoreContext,
  original: Activity,
  fields: PlanningFields,
): Progress {
  if (fields.originalDurationHours === original.originalDurationHours) {
    return original;
  }
  if (original.status === 'not_started') {
    return createInitialProgress(fields.originalDurationHours);
  }
  return original.status === 'completed'
    ? original
    : changeRemainingHours(
        original,
        { ...original, ...fields },
        original.remainingHours,
        context.today,
      );
}

function createActivityUpdateEdits(
  context: StoreContext,
  original: Activity,
  fields: PlanningFields,
): RecordEdit[] {
  const progress = getProgress(getReplannedProgress(context, original, fields));
  if (fields.type === 'milestone' && original.type !== 'milestone') {
    assertValid(validateProgressEdit(progress, { ...original, ...fields }));
  }
  const { locationText, lat, lon } = fields;
  const isMoved =
    locationText !== original.locationText || lat !== original.lat || lon !== original.lon;
  // Progress and location are each sent whole or not at all.
  const fieldGroups = {
    ...(!isSameProgress(progress, original) && progress),
    ...(isMoved && { locationText, lat, lon }),
  };
  return createChangedFieldEdits('activity', original, fields).map((edit) => ({
    ...edit,
    patch: { ...edit.patch, ...fieldGroups },
  }));
}

async function validatePlanningFields(
  context: StoreContext,
  plan: ActivityPlan,
  fields: PlanningFields,
): Promise<void> {
  const projectId = plan.project.id;
  if (plan.activity) {
    requireRow(await findActivity(context, plan.activityId));
  }
  requireRow((await listWbsNodes(context, projectId)).find((node) => node.id === fields.wbsId));
  assertValid(validatePlannedDates(fields) ?? validateCoordinates(fields));
  if (fields.code !== plan.activity?.code) {
    const activity = { id: plan.activityId, projectId, code: fields.code };
    assertValid(validateActivityCodeUnique(activity, await listActivityKeys(context, projectId)));
  }
}

/** Saves every difference between `draft` and the records that the editor opened with. */
export async function saveActivityPlan(
  context: StoreContext,
  input: ActivityPlanInput,
): Promise<void> {
  const { plan, draft } = input;
  const fields = getPlanningFields(input);
  await validatePlanningFields(context, plan, fields);
  const activityEdits = plan.activity
    ? createActivityUpdateEdits(context, plan.activity, fields)
    : [createPutEdit('activity', plan.activityId, createNewActivityFields(context, plan, fields))];
  const remainingHours = plan.activity
    ? getReplannedProgress(context, plan.activity, fields).remainingHours
    : fields.originalDurationHours;

  await savePlannerEdits(context, [
    ...activityEdits,
    ...createChildEdits(plan, draft, remainingHours),
    ...(await createPredecessorEdits(context, plan, draft.predecessors)),
  ]);
  await recalculateDemoActualUnits(context, [plan.activityId]);
}

/** The server deletes the activity's child records and keeps its time entries. */
export function deleteActivity(context: StoreContext, activityId: string): Promise<void> {
  return savePlannerEdits(context, [createDeleteEdit('activity', activityId)]);
}
