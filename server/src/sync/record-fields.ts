import { isDeepStrictEqual } from 'node:util';
import type { Entity } from '../../../domain/entities';
import type { SyncedRecord } from '../../../domain/records';
import type { FieldValues } from '../db/schema/sync';

/** The entities that belong to one activity and that its assignees read. */
export const ACTIVITY_CHILD_ENTITIES = [
  'assignment',
  'step',
  'activityCode',
  'udfValue',
  'notebookTopic',
  'document',
  'attachment',
] as const satisfies readonly Entity[];

/** Any record, with the references that decide who reads it. */
export interface LinkedRecord extends SyncedRecord {
  activityId?: string;
  resourceId?: string;
  userId?: string;
  wbsId?: string | null;
  parentId?: string | null;
  predecessorId?: string;
  successorId?: string;
}

export function isActivityChild(entity: Entity): boolean {
  return ACTIVITY_CHILD_ENTITIES.some((childEntity) => childEntity === entity);
}

/** The activity whose history lists the record. A relationship counts for its successor. */
export function getOwningActivityId(entity: Entity, record: LinkedRecord): string | null {
  if (entity === 'activity') {
    return record.id;
  }
  return (isActivityChild(entity) ? record.activityId : record.successorId) ?? null;
}

/** The fields of `patch` whose values differ from those of `record`. */
export function listChangedFields(record: object, patch: object): string[] {
  return Object.keys(patch).filter(
    (field) => !isDeepStrictEqual(Reflect.get(record, field), Reflect.get(patch, field)),
  );
}

export function pickFields(source: object, fields: readonly string[]): FieldValues {
  return Object.fromEntries(fields.map((field) => [field, Reflect.get(source, field)]));
}

export function omitSyncFields(record: object): FieldValues {
  const { id, version, versionId, isDeleted, ...fields }: FieldValues = { ...record };
  return fields;
}
