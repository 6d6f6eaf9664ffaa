import { and, eq, ne } from 'drizzle-orm';

import { isInList } from '@/store/database/bulk-statements';
import type { Database } from '@/store/database/local-database';
import { deleteRecordRows, saveRecordRows, type RecordRow } from '@/store/database/record-rows';
import {
  pendingChanges,
  pulledRecords,
  type AnyRecord,
  type PendingChange,
} from '@/store/database/schema/sync';
import { groupBy } from '@/domain/collections';

type AppliedChange = Pick<
  PendingChange,
  'entityId' | 'patch' | 'isWholeRecord' | 'baseVersion' | 'baseVersionId'
>;

/**
 * The result carries the base of its latest change as its version, so that a new edit, or a form
 * that opens on the row, inherits that base. Returns null when there is no whole record to show.
 */
export function applyChanges(
  pulledRecord: AnyRecord | null,
  changes: readonly AppliedChange[],
): AnyRecord | null {
  let record = pulledRecord;
  for (const change of changes) {
    if (record || change.isWholeRecord) {
      record = {
        isDeleted: false,
        ...record,
        ...change.patch,
        id: change.entityId,
        version: change.baseVersion,
        versionId: change.baseVersionId,
      };
    }
  }
  return record;
}

/**
 * Rewrites the rows of `recordIds` as their pulled copy with their changes applied, and drops the
 * copy of each record that has no change left.
 */
export async function rebuildRows(
  transaction: Database,
  recordIds: readonly string[],
): Promise<void> {
  if (recordIds.length === 0) {
    return;
  }
  const copies = await transaction
    .select()
    .from(pulledRecords)
    .where(isInList(pulledRecords.entityId, recordIds));
  const changes = await transaction
    .select()
    .from(pendingChanges)
    .where(and(isInList(pendingChanges.entityId, recordIds), ne(pendingChanges.state, 'rejected')))
    .orderBy(pendingChanges.createdAt);

  for (const [entity, entityCopies] of groupBy(copies, (copy) => copy.entity)) {
    const entityChanges = changes.filter((change) => change.entity === entity);
    const changesById = groupBy(entityChanges, (change) => change.entityId);
    const rows: RecordRow[] = [];
    const missingIds: string[] = [];
    for (const { entityId, record: pulledRecord, pullGeneration } of entityCopies) {
      const record = applyChanges(pulledRecord, changesById.get(entityId) ?? []);
      if (record) {
        rows.push({ ...record, pullGeneration });
      } else {
        missingIds.push(entityId);
      }
    }
    await saveRecordRows(transaction, entity, rows);
    await deleteRecordRows(transaction, entity, missingIds);

    const unchangedIds = entityCopies
      .map((copy) => copy.entityId)
      .filter((entityId) => !changesById.has(entityId));
    await transaction
      .delete(pulledRecords)
      .where(and(eq(pulledRecords.entity, entity), isInList(pulledRecords.entityId, unchangedIds)));
  }
}
