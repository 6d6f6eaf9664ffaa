import { createStepProgress } from '@/domain/steps';
import type { ActivityPlan } from '@/store/queries/activity-plan';
import type { ActivityDraft, StepDraft, TopicDraft } from '@/utils/activity-draft';
import { formatUdfInput, parseUdfInput } from '@/utils/udf-input';

import { createAssignmentEdit } from './assignment-edits';
import { createCodeEdit, createUdfValueEdit } from './field-values';
import { createChangedFieldEdits, createRemovalEdits } from './planner-edits';
import { createDeleteEdit, createPutEdit, type RecordEdit } from './record-edits';

function createResourceEdits(
  plan: ActivityPlan,
  resourceIds: string[],
  remainingHours: number,
): RecordEdit[] {
  const assignments = plan.resources.map(({ assignment }) => assignment);
  const deletions = assignments
    .filter(({ resourceId }) => !resourceIds.includes(resourceId))
    .map((assignment) => createDeleteEdit('assignment', assignment.id, assignment));
  const additions = resourceIds
    .filter((id) => !assignments.some(({ resourceId }) => resourceId === id))
    .map((resourceId) => createAssignmentEdit({ id: plan.activityId, remainingHours }, resourceId));
  return [...deletions, ...additions];
}

/** Keeps each `seq` that is still ascending, so that only moved steps get a new version. */
function getStepSeqs(plan: ActivityPlan, drafts: StepDraft[]): number[] {
  let previousSeq = -1;
  return drafts.map((draft) => {
    const originalSeq = plan.steps.find(({ id }) => id === draft.id)?.seq ?? 0;
    previousSeq = Math.max(originalSeq, previousSeq + 1);
    return previousSeq;
  });
}

function createStepEdits(plan: ActivityPlan, drafts: StepDraft[]): RecordEdit[] {
  const { activityId } = plan;
  const seqs = getStepSeqs(plan, drafts);
  const edits = drafts.flatMap(({ id, name, description, weight }, index) => {
    const fields = { name, description, weight, seq: seqs[index] ?? index };
    const original = plan.steps.find((step) => step.id === id);
    return original
      ? createChangedFieldEdits('step', original, fields)
      : [createPutEdit('step', id, { activityId, ...fields, ...createStepProgress(0) })];
  });
  return [...createRemovalEdits('step', plan.steps, drafts), ...edits];
}

function createTopicEdits(plan: ActivityPlan, drafts: TopicDraft[]): RecordEdit[] {
  const edits = drafts.flatMap(({ id, topic, body }) => {
    const original = plan.topics.find((savedTopic) => savedTopic.id === id);
    return original
      ? createChangedFieldEdits('notebookTopic', original, { topic, body })
      : [createPutEdit('notebookTopic', id, { activityId: plan.activityId, topic, body })];
  });
  return [...createRemovalEdits('notebookTopic', plan.topics, drafts), ...edits];
}

function createCodeEdits(plan: ActivityPlan, values: ActivityDraft['codes']): RecordEdit[] {
  return plan.codes.flatMap(({ definition, value: savedValue, base }) => {
    const value = values[definition.id] || null;
    const input = { activityId: plan.activityId, definitionId: definition.id, value, base };
    return value === (savedValue || null) ? [] : [createCodeEdit(input)];
  });
}

function createUdfEdits(plan: ActivityPlan, inputTexts: ActivityDraft['udfs']): RecordEdit[] {
  return plan.udfs.flatMap(({ definition, value: savedValue, base }) => {
    const inputText = inputTexts[definition.id] ?? '';
    const value = parseUdfInput(definition.type, inputText);
    const isUnchanged =
      value === savedValue || inputText === formatUdfInput(definition.type, savedValue);
    const input = { activityId: plan.activityId, definitionId: definition.id, value, base };
    return isUnchanged ? [] : [createUdfValueEdit(input)];
  });
}

/** `remainingHours` gives the units of new assignments. */
export function createChildEdits(
  plan: ActivityPlan,
  draft: ActivityDraft,
  remainingHours: number,
): RecordEdit[] {
  return [
    ...createResourceEdits(plan, draft.resourceIds, remainingHours),
    ...createStepEdits(plan, draft.steps),
    ...createTopicEdits(plan, draft.topics),
    ...createCodeEdits(plan, draft.codes),
    ...createUdfEdits(plan, draft.udfs),
  ];
}
