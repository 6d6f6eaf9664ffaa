import type { Entity, RecordByEntity, RecordFields } from '@/domain/entities';
import { isPlanner, PLANNER_ONLY } from '@/domain/permissions';
import type { SyncedRecord } from '@/domain/records';
import { assertValid } from '@/domain/rule-violation';
import type { StoreContext } from '@/store/store-context';

import {
  createDeleteEdit,
  createPutEdit,
  createUpdateEdit,
  saveEdits,
  type RecordEdit,
} from './record-edits';

export async function savePlannerEdits(context: StoreContext, edits: RecordEdit[]): Promise<void> {
  assertValid(isPlanner(context.user) ? null : PLANNER_ONLY);
  await saveEdits(context, edits);
}

/**
 * Returns one edit, based on `original`, with the fields whose values differ from it, or no edit.
 * A form therefore never writes back a value that someone else changed while it was open.
 */
export function createChangedFieldEdits<E extends Entity>(
  entity: E,
  original: RecordByEntity[E],
  fields: Partial<RecordFields<E>>,
): RecordEdit[] {
  const originalValues = new Map(Object.entries(original));
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(originalValues.get(name)),
  );
  const edit = createUpdateEdit(entity, original.id, fields, original);
  return changedEntries.length > 0 ? [{ ...edit, patch: Object.fromEntries(changedEntries) }] : [];
}

export interface FormInput<Row, Fields> {
  /** The row that the form opened with; undefined creates a record. */
  original?: Row;
  fields: Fields;
}

/** Creates a record with `fields`, or updates those fields of `original` that differ. */
export function createSaveEdits<E extends Entity>(
  context: StoreContext,
  entity: E,
  original: RecordByEntity[E] | undefined,
  fields: RecordFields<E>,
): RecordEdit[] {
  return original
    ? createChangedFieldEdits(entity, original, fields)
    : [createPutEdit(entity, context.createId(), fields)];
}

/** Deletes each of `originals` whose id is not among `remainingItems`. */
export function createRemovalEdits(
  entity: Entity,
  originals: readonly SyncedRecord[],
  remainingItems: readonly { id: string }[],
): RecordEdit[] {
  return originals
    .filter((original) => !remainingItems.some(({ id }) => id === original.id))
    .map((original) => createDeleteEdit(entity, original.id, original));
}
