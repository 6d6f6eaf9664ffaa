import { isDeepStrictEqual } from 'node:util';
import type { Entity, RecordByEntity, RecordFields } from '../../../../domain/entities';
import type { RecordPatch } from '../../sync/write/record-writer';
import type { ImportPlan, ProjectChanges } from './import-plan';
import type { Match } from './match-records';
import type { FieldName, MergePolicy, SharedGroup } from './merge-policies';
import type { Baseline, PartialFields, SourceDetails, StoredRecord } from './stored-records';

const DELETED_DESCRIPTION = 'Removed';

export type MergeOutcome = 'added' | 'changed' | 'removed' | 'unchanged';

export interface MergeScope {
  plan: ImportPlan;
  /** Absent for records that all projects share, which have no conflicts. */
  changes?: ProjectChanges;
  activityId?: string;
}

function isSameValue(first: unknown, second: unknown): boolean {
  return first === second || (Array.isArray(first) && isDeepStrictEqual(first, second));
}

function hasSameFields<E extends Entity>(
  first: PartialFields<E>,
  second: PartialFields<E>,
  fields: FieldName<E>[],
): boolean {
  return fields.every((field) => isSameValue(first[field], second[field]));
}

function pickFields<E extends Entity>(
  source: RecordFields<E>,
  fields: FieldName<E>[],
): PartialFields<E> {
  const picked: PartialFields<E> = {};
  for (const field of fields) {
    picked[field] = source[field];
  }
  return picked;
}

function isEdited<E extends Entity>(
  group: SharedGroup<E>,
  record: RecordByEntity[E],
  base: PartialFields<E>,
): boolean {
  return (
    !hasSameFields<E>(record, base, group.fields) && !group.hasOnlyCalculatedChanges?.(record, base)
  );
}

/**
 * Records a conflict, in which a null side stands for a deleted record. Returns true if the planner
 * chose the file's side.
 */
function resolveConflict<E extends Entity>(
  { plan, changes, activityId }: MergeScope,
  group: SharedGroup<E>,
  record: RecordByEntity[E],
  fileFields: RecordFields<E> | null,
  isDeletedInApp = false,
): boolean {
  const id = `${record.id}/${group.fields[0]}`;
  changes?.conflicts.push({
    id,
    activityId: activityId ?? null,
    label: group.getLabel(record, plan.namesById),
    appValue: isDeletedInApp ? DELETED_DESCRIPTION : group.describe(record, plan.namesById),
    fileValue: fileFields ? group.describe(fileFields, plan.namesById) : DELETED_DESCRIPTION,
  });
  return plan.isFileChosen(id);
}

/** The three-way rule: true when the record takes the file's values of this group. */
function shouldTakeGroup<E extends Entity>(
  scope: MergeScope,
  group: SharedGroup<E>,
  record: RecordByEntity[E],
  base: PartialFields<E>,
  fileFields: RecordFields<E>,
): boolean {
  const hasNothingNew =
    hasSameFields<E>(fileFields, base, group.fields) ||
    hasSameFields<E>(fileFields, record, group.fields);
  if (hasNothingNew) {
    return false;
  }
  // An older file lacks progress that an import has since made part of the base.
  const isConflict = isEdited(group, record, base) || scope.changes?.isFileOlder;
  return !isConflict || resolveConflict(scope, group, record, fileFields);
}

/** Merges a stored record with the file's version of it. */
function planUpdate<E extends Entity>(
  scope: MergeScope,
  policy: MergePolicy<E>,
  { record, baseline }: StoredRecord<E>,
  fileFields: RecordFields<E>,
): MergeOutcome {
  const base = baseline?.fields ?? policy.createBase?.(record) ?? {};
  // A child record that was deleted with its activity merges as if it had stayed.
  const isActivityUndeleted = scope.changes?.undeletedIds.has(scope.activityId ?? '');
  let takenGroups: SharedGroup<E>[];
  if (record.isDeleted && policy.isDeletionShared && !isActivityUndeleted) {
    const isDeletedInApp = baseline?.isInFile;
    if (isDeletedInApp) {
      const group = policy.sharedGroups.find(
        ({ fields }) => !hasSameFields<E>(fileFields, base, fields),
      );
      if (!group || !resolveConflict(scope, group, record, fileFields, true)) {
        return 'unchanged';
      }
    }
    takenGroups = policy.sharedGroups;
  } else {
    takenGroups = policy.sharedGroups.filter((group) =>
      shouldTakeGroup(scope, group, record, base, fileFields),
    );
  }

  const raisesVersion = record.isDeleted || takenGroups.length > 0;
  if (!raisesVersion && hasSameFields<E>(record, fileFields, policy.fileFields)) {
    return 'unchanged';
  }
  const takenFields = [
    ...policy.fileFields,
    ...takenGroups.flatMap(({ fields, derivedFields = [] }) => [...fields, ...derivedFields]),
    ...(policy.timestampField ? [policy.timestampField] : []),
  ];
  const patch: RecordPatch<E> = {
    ...record,
    ...pickFields(fileFields, takenFields),
    isDeleted: false,
  };
  // New names and planned dates keep the version, so that they conflict with no queued edit.
  scope.plan.writes.push((writer) =>
    raisesVersion
      ? writer.update(policy.entity, record, patch)
      : writer.updateWithoutVersion(policy.entity, record, patch),
  );
  return record.isDeleted ? 'added' : 'changed';
}

/** Plans the writes for one item of the file, and makes the file's values its next baseline. */
export function mergeRecord<E extends Entity>(
  scope: MergeScope,
  policy: MergePolicy<E>,
  { id, matchKeys, stored }: Omit<Match<E, unknown>, 'item'>,
  fileFields: RecordFields<E>,
  details: SourceDetails | null = null,
): MergeOutcome {
  const sharedFields = policy.sharedGroups.flatMap((group) => group.fields);
  const fields = pickFields(fileFields, sharedFields);
  const baseline: Baseline<E> = { recordId: id, matchKeys, fields, details, isInFile: true };
  if (!stored || JSON.stringify(baseline) !== JSON.stringify(stored.baseline)) {
    scope.plan.baselines.push(baseline);
  }
  if (stored) {
    return planUpdate(scope, policy, stored, fileFields);
  }
  scope.plan.writes.push((writer) => writer.create(policy.entity, id, fileFields));
  return 'added';
}

/**
 * Plans the deletion of a record that the previous import had and this file lacks. Records made in
 * the app stay, and so does an edited child record unless the planner chooses the file.
 */
export function removeRecord<E extends Entity>(
  scope: MergeScope,
  policy: MergePolicy<E>,
  { record, baseline }: StoredRecord<E>,
): MergeOutcome {
  if (!baseline?.isInFile) {
    return 'unchanged';
  }
  scope.plan.baselines.push({ ...baseline, isInFile: false });
  if (record.isDeleted) {
    return 'unchanged';
  }
  const editedGroup = policy.isDeletionShared
    ? policy.sharedGroups.find(
        (group) => isEdited(group, record, baseline.fields) || scope.changes?.isFileOlder,
      )
    : undefined;
  if (editedGroup && !resolveConflict(scope, editedGroup, record, null)) {
    return 'unchanged';
  }
  const patch: RecordPatch<E> = { ...record, isDeleted: true };
  scope.plan.writes.push((writer) => writer.update(policy.entity, record, patch));
  return 'removed';
}
