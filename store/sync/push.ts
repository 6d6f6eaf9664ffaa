import { eq } from 'drizzle-orm';

import type { PushChange, PushResult } from '@/api/sync';
import { isInList } from '@/store/database/bulk-statements';
import type { Database } from '@/store/database/local-database';
import { pendingChanges } from '@/store/database/schema/sync';
import { isChangePending } from '@/store/queries/conditions';

import { createPushBatch } from './push-batch';
import { rebuildRows } from './rebuild-rows';

/** Marks the next batch as sent and returns it. A change stays sendable until it has a result. */
export async function takePushBatch(transaction: Database): Promise<PushChange[]> {
  const changes = await transaction
    .select()
    .from(pendingChanges)
    .where(isChangePending)
    .orderBy(pendingChanges.createdAt);
  const batch = createPushBatch(changes);
  if (batch.length > 0) {
    const ids = batch.map((change) => change.id);
    await transaction
      .update(pendingChanges)
      .set({ state: 'sent' })
      .where(isInList(pendingChanges.id, ids));
  }
  return batch;
}

/** Changes only the queue, and the rows of rejected changes; records come from a pull. */
export async function storePushResults(
  transaction: Database,
  results: PushResult[],
): Promise<void> {
  const acknowledgedIds: string[] = [];
  const rejectedRecordIds: string[] = [];
  for (const result of results) {
    const isThisChange = eq(pendingChanges.id, result.id);
    if (result.status === 'ok') {
      acknowledgedIds.push(result.id);
    } else if (result.status === 'conflict') {
      const conflict = { record: result.record, changedBy: result.changedBy };
      await transaction
        .update(pendingChanges)
        .set({ state: 'conflict', conflict })
        .where(isThisChange);
    } else {
      const rejectedChanges = await transaction
        .update(pendingChanges)
        .set({ state: 'rejected', errorCode: result.errorCode, errorMessage: result.errorMessage })
        .where(isThisChange)
        .returning({ entityId: pendingChanges.entityId });
      rejectedRecordIds.push(...rejectedChanges.map((change) => change.entityId));
    }
  }
  await transaction
    .update(pendingChanges)
    .set({ state: 'acknowledged' })
    .where(isInList(pendingChanges.id, acknowledgedIds));
  await rebuildRows(transaction, rejectedRecordIds);
}
