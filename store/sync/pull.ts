import { startOfMinute } from 'date-fns/startOfMinute';
import { eq, lt, sql } from 'drizzle-orm';

import type { PullPage } from '@/api/sync';
import type { Timestamp } from '@/domain/dates';
import { ENTITIES } from '@/domain/entities';
import { replaceRows } from '@/store/database/bulk-statements';
import type { Database } from '@/store/database/local-database';
import { getRecordKey, saveRecordRows } from '@/store/database/record-rows';
import { TABLE_BY_ENTITY } from '@/store/database/record-tables';
import {
  pendingChanges,
  pulledRecords,
  syncState,
  type AnyRecord,
} from '@/store/database/schema/sync';

import { rebuildRows } from './rebuild-rows';
import { getSyncState } from './sync-state';

export function countPageRecords(page: PullPage): number {
  return ENTITIES.reduce((count, entity) => count + (page.records[entity]?.length ?? 0), 0);
}

/** Deletes what the restarted feed did not send again: the user can no longer read it. */
async function deleteUnsentRecords(transaction: Database, pullGeneration: number): Promise<void> {
  for (const table of Object.values(TABLE_BY_ENTITY)) {
    await transaction.delete(table).where(lt(table.pullGeneration, pullGeneration));
  }
  await transaction
    .update(pulledRecords)
    .set({ record: null })
    .where(lt(pulledRecords.pullGeneration, pullGeneration));
}

/** Stores a page and its cursor, and returns whether anything that a query reads has changed. */
export async function storePullPage(
  transaction: Database,
  page: PullPage,
  now: Timestamp,
): Promise<boolean> {
  const state = await getSyncState(transaction);
  const pullGeneration = state.pullGeneration + (page.isReset ? 1 : 0);
  const isResetting = state.isResetting || page.isReset;
  const patchedRecords = await transaction
    .select({ entity: pulledRecords.entity, id: pulledRecords.entityId })
    .from(pulledRecords);
  const patchedKeys = new Set(patchedRecords.map(({ entity, id }) => getRecordKey(entity, id)));

  const recordIdsToRebuild: string[] = [];
  for (const entity of ENTITIES) {
    const records: AnyRecord[] = page.records[entity] ?? [];
    const rows = [];
    const copies = [];
    for (const record of records) {
      if (patchedKeys.size > 0 && patchedKeys.has(getRecordKey(entity, record.id))) {
        copies.push({ entity, entityId: record.id, record, pullGeneration });
        recordIdsToRebuild.push(record.id);
      } else {
        rows.push(Object.assign(record, { pullGeneration }));
      }
    }
    await saveRecordRows(transaction, entity, rows);
    await replaceRows(transaction, pulledRecords, copies);
  }

  const isLastPage = !page.hasMore;
  if (isLastPage && isResetting) {
    await deleteUnsentRecords(transaction, pullGeneration);
    patchedRecords.forEach(({ id }) => recordIdsToRebuild.push(id));
  }
  if (isLastPage && patchedRecords.length > 0) {
    // The pulled records now include the effect of every change that the server has accepted.
    const acknowledgedChanges = await transaction
      .delete(pendingChanges)
      .where(eq(pendingChanges.state, 'acknowledged'))
      .returning({ entityId: pendingChanges.entityId });
    acknowledgedChanges.forEach(({ entityId }) => recordIdsToRebuild.push(entityId));
    await transaction
      .update(pendingChanges)
      .set({ conflict: sql`json_set(${pendingChanges.conflict}, '$.isSuperseded', json('true'))` })
      .where(eq(pendingChanges.state, 'conflict'));
  }
  await rebuildRows(transaction, recordIdsToRebuild);

  await transaction.update(syncState).set({
    cursor: page.cursor,
    pullGeneration,
    isResetting: isResetting && !isLastPage,
    // Users see the minute. An update that changes no value costs SQLite no write to disk.
    lastSyncAt: isLastPage ? startOfMinute(now).toISOString() : state.lastSyncAt,
    isLicenseInactive: false,
  });
  const hasChangedRows = isResetting || recordIdsToRebuild.length > 0 || countPageRecords(page) > 0;
  return hasChangedRows || state.isLicenseInactive;
}
