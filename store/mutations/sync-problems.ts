import { and, eq, type SQL } from 'drizzle-orm';

import { isInList, replaceRows } from '@/store/database/bulk-statements';
import { pendingChanges, pulledRecords } from '@/store/database/schema/sync';
import { listConflicts, type Conflict } from '@/store/queries/sync-problems';
import type { StoreContext } from '@/store/store-context';
import { createQueuedChange, enqueueChanges } from '@/store/sync/enqueue-changes';
import { rebuildRows } from '@/store/sync/rebuild-rows';

/** Removes the record's pending changes, and returns its conflict as it stood; a repeat finds none. */
async function takeConflict(
  { database }: StoreContext,
  { entity, entityId }: Conflict,
): Promise<Conflict | undefined> {
  const conflicts = await listConflicts(database, [entityId]);
  const conflict = conflicts.find((candidate) => candidate.entity === entity);
  const changeIds = conflict?.changes.map((change) => change.id) ?? [];
  await database.delete(pendingChanges).where(isInList(pendingChanges.id, changeIds));
  if (conflict) {
    // The conflict can be ahead of the pull. Without its record, the row would hide fields of the
    // version that later edits are based on.
    await database
      .update(pulledRecords)
      .set({ record: conflict.serverRecord })
      .where(and(eq(pulledRecords.entity, entity), eq(pulledRecords.entityId, entityId)));
  }
  return conflict;
}

/**
 * Queues the merged patches against the server version in `shownConflict`, so that a version which
 * the user has not seen conflicts again. The new change keeps the queue position of the last one.
 */
export async function keepMine(context: StoreContext, shownConflict: Conflict): Promise<void> {
  const conflict = await takeConflict(context, shownConflict);
  const lastChange = conflict?.changes.at(-1);
  if (!conflict || !lastChange) {
    return;
  }
  const change = {
    ...lastChange,
    patch: conflict.patch,
    isWholeRecord:
      !conflict.patch.isDeleted && conflict.changes.some(({ isWholeRecord }) => isWholeRecord),
    baseVersion: shownConflict.serverRecord?.version ?? 0,
    baseVersionId: shownConflict.serverRecord?.versionId ?? null,
  };
  const queuedChange = createQueuedChange(context, change, lastChange.createdAt);
  await replaceRows(context.database, pendingChanges, [queuedChange]);
  await rebuildRows(context.database, [conflict.entityId]);
}

export async function keepTheirs(context: StoreContext, shownConflict: Conflict): Promise<void> {
  await takeConflict(context, shownConflict);
  await rebuildRows(context.database, [shownConflict.entityId]);
}

/** A change's id, or `all`. */
export type RejectionSelection = { changeId: string } | 'all';

function matchRejections(selection: RejectionSelection): SQL | undefined {
  return and(
    eq(pendingChanges.state, 'rejected'),
    selection === 'all' ? undefined : eq(pendingChanges.id, selection.changeId),
  );
}

export async function dismissRejections(
  { database }: StoreContext,
  selection: RejectionSelection,
): Promise<void> {
  await database.delete(pendingChanges).where(matchRejections(selection));
}

/** Queues the changes again under new ids, with their original bases. */
export async function retryRejections(
  context: StoreContext,
  selection: RejectionSelection,
): Promise<void> {
  const changes = await context.database
    .select()
    .from(pendingChanges)
    .where(matchRejections(selection))
    .orderBy(pendingChanges.createdAt);
  await dismissRejections(context, selection);
  await enqueueChanges(context, changes);
}
