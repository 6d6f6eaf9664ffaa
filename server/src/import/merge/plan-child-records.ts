import { getMimeType } from 'hono/utils/mime';
import { groupBy } from '../../../../domain/collections';
import type { RecordFields } from '../../../../domain/entities';
import { GENERIC_MIME } from '../../../../domain/media';
import {
  getActivityCodeKey,
  getAssignmentKey,
  getUdfValueKey,
} from '../../../../domain/natural-keys';
import { createStepProgress } from '../../../../domain/steps';
import { getNaturalId } from '../../sync/natural-id';
import { getRequired, removeDuplicates } from '../collections';
import { getDatePart } from '../local-date-time';
import { matchRecords, type Matching, type MatchRules } from './match-records';
import * as policies from './merge-policies';
import { mergeRecord, removeRecord } from './merge-record';
import type { ActivityIds, ProjectContext } from './project-context';
import { selectStoredRecords } from './stored-records';

type ChildEntity =
  'assignment' | 'step' | 'notebookTopic' | 'activityCode' | 'udfValue' | 'document';
type ChildFields<E extends ChildEntity> = RecordFields<E> & { activityId: string };

export type AssignmentMatching = Matching<'assignment', RecordFields<'assignment'>>;

/** Merges the file's child records of one entity with those stored for the same activities. */
async function mergeChildren<E extends ChildEntity>(
  { database, plan, changes }: ProjectContext,
  activityIds: ActivityIds,
  policy: policies.MergePolicy<E>,
  items: ChildFields<E>[],
  rules: MatchRules<E, ChildFields<E>>,
): Promise<Matching<E, ChildFields<E>>> {
  const storedRecords = await selectStoredRecords(
    database,
    policy.entity,
    'activityId',
    activityIds.stored,
  );
  const matching = matchRecords(storedRecords, items, rules);
  for (const match of matching.matches) {
    const { activityId } = match.item;
    if (mergeRecord({ plan, changes, activityId }, policy, match, match.item) !== 'unchanged') {
      changes.changedIds.add(activityId);
    }
  }
  for (const stored of matching.unmatched) {
    const { activityId } = stored.record;
    if (removeRecord({ plan, changes, activityId }, policy, stored) !== 'unchanged') {
      changes.changedIds.add(activityId);
    }
  }
  return matching;
}

function createNaturalKeyRules<Fields>(getKey: (fields: Fields) => string): {
  getItemKeys: (fields: Fields) => string[];
  getAppRecordKeys: (fields: Fields) => string[];
  getNaturalId: (fields: Fields) => string;
} {
  const getKeys = (fields: Fields): string[] => [getKey(fields)];
  return {
    getItemKeys: getKeys,
    getAppRecordKeys: getKeys,
    getNaturalId: (fields) => getNaturalId(getKey(fields)),
  };
}

export function planAssignments(
  context: ProjectContext,
  activityIds: ActivityIds,
): Promise<AssignmentMatching> {
  const items = context.schedule.assignments.map((assignment) => ({
    activityId: getRequired(activityIds.byKey, assignment.activityKey),
    resourceId: getRequired(context.definitionIds.resources, assignment.resourceKey),
    remainingUnits: assignment.remainingUnits,
    actualUnits: assignment.actualUnits,
    actualStart: getDatePart(assignment.actualStart ?? assignment.actualFinish),
    actualFinish: getDatePart(assignment.actualFinish),
  }));
  const rules = createNaturalKeyRules((item: RecordFields<'assignment'>) =>
    getAssignmentKey(item.activityId, item.resourceId),
  );
  return mergeChildren(context, activityIds, policies.ASSIGNMENT_POLICY, items, rules);
}

/** A step has no GUID. It matches by name, or after a rename by its number in the P6 database. */
async function planSteps(context: ProjectContext, activityIds: ActivityIds): Promise<void> {
  const sourceKeys = new Map<RecordFields<'step'>, string>();
  for (const [activityKey, steps] of groupBy(context.schedule.steps, (step) => step.activityKey)) {
    const activityId = getRequired(activityIds.byKey, activityKey);
    steps.forEach(({ key, name, description, weight, percent }, seq) => {
      const progress = createStepProgress(percent < 100 ? Math.min(99, Math.round(percent)) : 100);
      const fields = {
        activityId,
        seq,
        name: name || 'Unnamed step',
        description,
        weight,
        ...progress,
      };
      sourceKeys.set(fields, key);
    });
  }
  await mergeChildren(context, activityIds, policies.STEP_POLICY, [...sourceKeys.keys()], {
    getItemKeys: (step) => [
      `${step.activityId}/${step.name}`,
      `${step.activityId}/${sourceKeys.get(step)}`,
    ],
    getAppRecordKeys: (step) => [`${step.activityId}/${step.name}`],
  });
}

async function planNotebookTopics(
  context: ProjectContext,
  activityIds: ActivityIds,
): Promise<void> {
  const items = context.schedule.notebookTopics.map(({ activityKey, topic, body }) => ({
    activityId: getRequired(activityIds.byKey, activityKey),
    topic: topic || 'Notes',
    body,
  }));
  const getKeys = (note: RecordFields<'notebookTopic'>): string[] => [
    `${note.activityId}/${note.topic}`,
  ];
  await mergeChildren(context, activityIds, policies.NOTEBOOK_TOPIC_POLICY, items, {
    getItemKeys: getKeys,
    getAppRecordKeys: getKeys,
  });
}

async function planActivityCodes(context: ProjectContext, activityIds: ActivityIds): Promise<void> {
  const items = context.schedule.activityCodes.map(({ activityKey, codeTypeKey, value }) => ({
    activityId: getRequired(activityIds.byKey, activityKey),
    codeTypeId: getRequired(context.definitionIds.codeTypes, codeTypeKey),
    value,
  }));
  const getKey = (code: RecordFields<'activityCode'>): string =>
    getActivityCodeKey(code.activityId, code.codeTypeId);
  await mergeChildren(
    context,
    activityIds,
    policies.ACTIVITY_CODE_POLICY,
    removeDuplicates(items, getKey),
    createNaturalKeyRules(getKey),
  );
}

async function planUdfValues(context: ProjectContext, activityIds: ActivityIds): Promise<void> {
  const items = context.schedule.udfValues.map(({ activityKey, udfKey, value }) => ({
    activityId: getRequired(activityIds.byKey, activityKey),
    udfId: getRequired(context.definitionIds.udfDefs, udfKey),
    value,
  }));
  const getKey = (udf: RecordFields<'udfValue'>): string =>
    getUdfValueKey(udf.activityId, udf.udfId);
  await mergeChildren(
    context,
    activityIds,
    policies.UDF_VALUE_POLICY,
    removeDuplicates(items, getKey),
    createNaturalKeyRules(getKey),
  );
}

async function planDocuments(context: ProjectContext, activityIds: ActivityIds): Promise<void> {
  const items = context.schedule.documents.map(({ activityKey, title, url }) => ({
    activityId: getRequired(activityIds.byKey, activityKey),
    title: title || url || 'Unnamed document',
    url,
    mime: getMimeType(url.toLowerCase()) ?? GENERIC_MIME,
    sizeBytes: null,
  }));
  await mergeChildren(context, activityIds, policies.DOCUMENT_POLICY, items, {
    getItemKeys: ({ activityId, title, url }) => [
      `${activityId}/${title}`,
      url ? `${activityId}/${url}` : null,
    ],
  });
}

/** Plans steps, notebook topics, codes, UDF values and documents. */
export async function planActivityDetails(
  context: ProjectContext,
  activityIds: ActivityIds,
): Promise<void> {
  await planSteps(context, activityIds);
  await planNotebookTopics(context, activityIds);
  await planActivityCodes(context, activityIds);
  await planUdfValues(context, activityIds);
  await planDocuments(context, activityIds);
}
