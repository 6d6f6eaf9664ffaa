import { randomUUID } from 'node:crypto';

import type { SyncedRecord } from '../../../../domain/records';

export type TestChange = ReturnType<typeof buildUpdate>;

export function buildUpdate(
  entity: string,
  base: Pick<SyncedRecord, 'id' | 'version' | 'versionId'>,
  patch: object,
) {
  return {
    id: randomUUID(),
    entity,
    entityId: base.id,
    patch,
    baseVersion: base.version,
    baseVersionId: base.versionId,
    createdAt: new Date().toISOString(),
  };
}

export function getMissingBase(id: string = randomUUID()) {
  return { id, version: 0, versionId: null };
}

export function buildCreation(entity: string, fields: object, id?: string) {
  return buildUpdate(entity, getMissingBase(id), { ...fields, isDeleted: false });
}

export function buildDeletion(entity: string, base: SyncedRecord) {
  return buildUpdate(entity, base, { isDeleted: true });
}

/** The whole progress patch of an activity that is in progress. */
export function buildProgress(percentComplete: number) {
  return {
    status: 'in_progress',
    actualStart: '2027-03-08',
    actualFinish: null,
    percentComplete,
    remainingHours: 20,
    completedAt: null,
  };
}

export function buildProgressUpdate(activity: SyncedRecord, percentComplete: number) {
  return buildUpdate('activity', activity, buildProgress(percentComplete));
}
