import { and, eq } from 'drizzle-orm';

import { isInList, replaceRows } from '@/store/database/bulk-statements';
import type { Database } from '@/store/database/local-database';
import { loadRecordRows } from '@/store/database/record-rows';
import {
  pendingChanges,
  pulledRecords,
  syncState,
  type PendingChange,
} from '@/store/database/schema/sync';
import type { StoreContext } from '@/store/store-context';
import { groupBy } from '@/domain/collections';

import { rebuildRows } from './rebuild-rows';
import { getSyncState } from './sync-state';

export type NewChange = Omit<
  PendingChange,
  'id' | 'createdAt' | 'state' | 'conflict' | 'errorCode' | 'errorMessage'
>;

/** A row without changes is the pulled record; this sets it aside before the first patch. */
async function savePulledCopies(transaction: Database, changes: NewChange[]): Promise<void> {
  for (const [entity, entityChanges] of groupBy(changes, (change) => change.entity)) {
    const ids = entityChanges.map((change) => change.entityId);
    const existingCopies = await transaction
      .select({ entityId: pulledRecords.entityId })
      .from(pulledRecords)
      .where(and(eq(pulledRecords.entity, entity), isInList(pulledRecords.entityId, ids)));
    const copiedIds = new Set(existingCopies.map((copy) => copy.entityId));
    const uncopiedIds = ids.filter((id) => !copiedIds.has(id));
    const rows = await loadRecordRows(transaction, entity, uncopiedIds);
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    const copies = uncopiedIds.map((entityId) => {
      const record = rowsById.get(entityId);
      return { entity, entityId, record, pullGeneration: record?.pullGeneration ?? 0 };
    });
    await replaceRows(transaction, pulledRecords, copies);
  }
}

export function createQueuedChange(
  context: StoreContext,
  change: NewChange,
  createdAt: number,
): PendingChange {
  const emptyResult = { conflict: null, errorCode: null, errorMessage: null };
  return { ...change, ...emptyResult, id: context.createId(), createdAt, state: 'queued' };
}

/** Appends `changes` to the queue and applies them to their rows. */
export async function enqueueChanges(context: StoreContext, changes: NewChange[]): Promise<void> {
  const { database } = context;
  await savePulledCopies(database, changes);
  const { lastChangeCreatedAt } = await getSyncState(database);
  // The clock can move back; the queue order must not.
  const firstCreatedAt = Math.max(Date.parse(context.now), lastChangeCreatedAt + 1);
  await database
    .update(syncState)
    .set({ lastChangeCreatedAt: firstCreatedAt + changes.length - 1 });
  await replaceRows(
    database,
    pendingChanges,
    changes.map((change, index) => createQueuedChange(context, change, firstCreatedAt + index)),
  );
  await rebuildRows(
    database,
    changes.map((change) => change.entityId),
  );
}
