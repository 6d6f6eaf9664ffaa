import { and, count, eq, inArray } from 'drizzle-orm';

import type { Timestamp } from '@/domain/dates';
import { SERVER_OWNED_FIELDS, type Entity } from '@/domain/entities';
import { isInList } from '@/store/database/bulk-statements';
import type { Database } from '@/store/database/local-database';
import { getRecordKey } from '@/store/database/record-rows';
import {
  pendingChanges,
  pulledRecords,
  type AnyRecord,
  type ChangeSubject,
  type ConflictDetails,
  type FieldValues,
  type PendingChange,
} from '@/store/database/schema/sync';
import type { StoreContext } from '@/store/store-context';
import { groupBy } from '@/domain/collections';

import { isChangePending } from './conditions';

export interface QueueCounts {
  pendingCount: number;
  /** Counts records, because a conflict is shown once per record. */
  conflictCount: number;
  rejectionCount: number;
}

export interface Conflict {
  entity: Entity;
  entityId: string;
  subject: ChangeSubject;
  /** The record's pending changes, in queue order. */
  changes: PendingChange[];
  /** Those changes' patches merged. */
  patch: FieldValues;
  editedAt: Timestamp;
  /** The newest server version that the device knows; null if the user can no longer read it. */
  serverRecord: AnyRecord | null;
  changedBy: ConflictDetails['changedBy'];
  differingFields: string[];
}

export async function getQueueCounts({ database }: StoreContext): Promise<QueueCounts> {
  const rows = await database
    .select({ state: pendingChanges.state, changeCount: count() })
    .from(pendingChanges)
    .groupBy(pendingChanges.state);
  const conflicts = await database
    .selectDistinct({ entity: pendingChanges.entity, entityId: pendingChanges.entityId })
    .from(pendingChanges)
    .where(eq(pendingChanges.state, 'conflict'));
  const counts = { queued: 0, sent: 0, conflict: 0, acknowledged: 0, rejected: 0 };
  for (const { state, changeCount } of rows) {
    counts[state] = changeCount;
  }
  return {
    pendingCount: counts.queued + counts.sent + counts.conflict,
    conflictCount: conflicts.length,
    rejectionCount: counts.rejected,
  };
}

function listDifferingFields(entity: Entity, patch: FieldValues, record: FieldValues): string[] {
  const serverOwnedFields: readonly string[] = SERVER_OWNED_FIELDS[entity] ?? [];
  return Object.keys(patch).filter(
    (field) =>
      !serverOwnedFields.includes(field) &&
      JSON.stringify(patch[field]) !== JSON.stringify(record[field]),
  );
}

function createConflict(changes: PendingChange[], pulledRecord: AnyRecord | null): Conflict[] {
  const details = changes.find((change) => change.conflict)?.conflict;
  const lastChange = changes.at(-1);
  if (!details || !lastChange) {
    return [];
  }
  // The push reply is ahead of the pulled copy until the next pull has finished.
  const isReplyNewer =
    !details.isSuperseded && (details.record?.version ?? -1) > (pulledRecord?.version ?? -1);
  const serverRecord = isReplyNewer ? details.record : pulledRecord;
  const mergedPatch: FieldValues = Object.assign({}, ...changes.map((change) => change.patch));
  // An edit that is kept over someone's deletion restores the record.
  const revival = serverRecord?.isDeleted ? { isDeleted: false } : {};
  const patch = mergedPatch.isDeleted ? { isDeleted: true } : { ...mergedPatch, ...revival };
  const { entity, entityId, subject, createdAt } = lastChange;
  return [
    {
      entity,
      entityId,
      subject,
      changes,
      patch,
      editedAt: new Date(createdAt).toISOString(),
      serverRecord,
      changedBy: serverRecord?.version === details.record?.version ? details.changedBy : null,
      differingFields: listDifferingFields(entity, patch, serverRecord ?? {}),
    },
  ];
}

/** Lists all conflicts, or those of the records with `recordIds`. */
export async function listConflicts(database: Database, recordIds?: string[]): Promise<Conflict[]> {
  const conflictingIds = database
    .select({ entityId: pendingChanges.entityId })
    .from(pendingChanges)
    .where(
      and(
        eq(pendingChanges.state, 'conflict'),
        recordIds && isInList(pendingChanges.entityId, recordIds),
      ),
    );
  const changes = await database
    .select()
    .from(pendingChanges)
    .where(and(inArray(pendingChanges.entityId, conflictingIds), isChangePending))
    .orderBy(pendingChanges.createdAt);
  const copies = await database
    .select()
    .from(pulledRecords)
    .where(inArray(pulledRecords.entityId, conflictingIds));
  const recordsByKey = new Map(
    copies.map((copy) => [getRecordKey(copy.entity, copy.entityId), copy.record]),
  );
  const changesByKey = groupBy(changes, (change) => getRecordKey(change.entity, change.entityId));
  return [...changesByKey].flatMap(([key, recordChanges]) =>
    createConflict(recordChanges, recordsByKey.get(key) ?? null),
  );
}

export function listRejections(database: Database, maxCount: number): Promise<PendingChange[]> {
  return database
    .select()
    .from(pendingChanges)
    .where(eq(pendingChanges.state, 'rejected'))
    .orderBy(pendingChanges.createdAt)
    .limit(maxCount);
}
