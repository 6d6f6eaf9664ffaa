import { openDevice, type Device } from '@/__tests__/support/device';
import { getRow } from '@/__tests__/support/edits';
import { ENTITIES, SERVER_OWNED_FIELDS } from '@/domain/entities';
import { TABLE_BY_ENTITY } from '@/store/database/record-tables';
import { pulledRecords } from '@/store/database/schema/sync';

import type { World } from './commands';
import type { SavedChange, SimulatedDevice } from './simulated-device';

interface HistoryRow {
  recordId: string;
  version: number;
  deviceId: string | null;
  deviceTime: Date | null;
  newValues: Record<string, unknown>;
}

export async function loadHistory({ server }: World): Promise<HistoryRow[]> {
  const { rows } = await server.pool.query(`
    select record_id as "recordId", version, device_id as "deviceId",
      device_time as "deviceTime", new_values as "newValues"
    from history order by version`);
  // History does not repeat the fields of a record that the command line created.
  return rows.map((row) => {
    const record = server.systemCreatedRecords.find(({ id }) => id === row.recordId);
    return record && row.version === 1 ? { ...row, newValues: record } : row;
  });
}

function listRecordHistory(history: HistoryRow[], change: SavedChange) {
  return history.filter((row) => row.recordId === change.entityId);
}

/** The versions that `change` wrote: the server stores the device and the change's time with each. */
function listAppliedVersions(history: HistoryRow[], device: SimulatedDevice, change: SavedChange) {
  return listRecordHistory(history, change).filter(
    (row) => row.deviceId === device.deviceId && row.deviceTime?.getTime() === change.createdAt,
  );
}

/** An import can change a name without a version, so names are not compared. */
function getComparedValues({ entity, patch }: SavedChange) {
  const ignoredFields = [
    ...(SERVER_OWNED_FIELDS[entity] ?? []),
    'confirmedEntries',
    'periodStart',
    'name',
  ];
  return Object.entries(patch).filter(([field]) => !ignoredFields.includes(field));
}

/** Whether some version of the record has had all the values of the patch. */
function hasHadValues(history: HistoryRow[], change: SavedChange) {
  const versions = listRecordHistory(history, change);
  const record: Record<string, unknown> = { isDeleted: false };
  const isMatch = versions.some((row) => {
    Object.assign(record, row.newValues);
    return getComparedValues(change).every(([field, value]) => (record[field] ?? null) === value);
  });
  return isMatch || (versions.length === 0 && change.patch.isDeleted === true);
}

function listChanges(world: World) {
  return world.devices.flatMap((device) =>
    [...device.savedChanges.values()].map((change) => ({ device, change })),
  );
}

function assertInvariant(isSatisfied: boolean, invariant: string, details: object) {
  if (!isSatisfied) {
    throw new Error(`${invariant}\n${JSON.stringify(details, null, 2)}`);
  }
}

/** Invariant 1. */
export function assertEditsAppliedOnceOrShown(world: World, history: HistoryRow[]) {
  for (const { device, change } of listChanges(world)) {
    const versions = listAppliedVersions(history, device, change);
    const details = { change, versions };
    assertInvariant(new Set(change.statuses).size <= 1, 'A resend changed its result', details);
    assertInvariant(versions.length <= 1, 'An edit was applied twice', details);
    if (change.statuses.includes('ok')) {
      assertInvariant(hasHadValues(history, change), 'An accepted edit was not applied', details);
    } else {
      assertInvariant(change.isResolvedByUser, 'An edit was lost without being shown', details);
    }
  }
}

/** Invariant 1: the records themselves, and not only their history, hold the accepted edits. */
export async function assertRowsMatchHistory(device: SimulatedDevice, history: HistoryRow[]) {
  for (const change of device.savedChanges.values()) {
    const row = await getRow(device.device, change.entity, change.entityId);
    const versions = listRecordHistory(history, change);
    const record = Object.assign({ isDeleted: false }, ...versions.map((v) => v.newValues));
    if (row && change.statuses.includes('ok')) {
      for (const [field] of getComparedValues(change)) {
        assertInvariant(row[field] === (record[field] ?? null), 'A record lost an edit', {
          row,
          versions,
        });
      }
    }
  }
}

/** Invariant 2. */
export function assertOnlyRealConflicts(world: World, history: HistoryRow[]) {
  for (const { device, change } of listChanges(world)) {
    const foreignVersions = listRecordHistory(history, change)
      .filter((row) => row.deviceId !== device.deviceId)
      .map((row) => row.version);
    const details = { change, foreignVersions };
    if (change.statuses.includes('conflict')) {
      const earliestBase = Math.min(
        ...[...device.savedChanges.values()]
          .filter((other) => other.entityId === change.entityId)
          .map((other) => other.baseVersion),
      );
      const hasForeignVersion = foreignVersions.some((version) => version > earliestBase);
      assertInvariant(hasForeignVersion, 'A device conflicted with itself', details);
    }
    const [applied] = listAppliedVersions(history, device, change);
    if (applied && change.statuses.includes('ok')) {
      const hasUnseenVersion = foreignVersions.some(
        (version) => version > change.seenVersion && version < applied.version,
      );
      assertInvariant(
        !hasUnseenVersion,
        'An edit overwrote a version that its user had not seen',
        details,
      );
    }
  }
}

function loadAllRows(device: Device) {
  return device.session.database.read(async (database) => {
    const rowsByEntity: Record<string, unknown> = {};
    for (const entity of ENTITIES) {
      const table = TABLE_BY_ENTITY[entity];
      const rows = await database.select().from(table).orderBy(table.id);
      rowsByEntity[entity] = rows.map((row) => ({ ...row, pullGeneration: undefined }));
    }
    return { ...rowsByEntity, pulledRecords: await database.select().from(pulledRecords) };
  });
}

/** Invariant 3. */
export async function assertEqualToFreshDevice({ device, client }: SimulatedDevice) {
  const { token } = device.session.server.api;
  const freshDevice = await openDevice(Object.assign(Object.create(client), { token }));
  const expectedRows = await loadAllRows(freshDevice);
  await freshDevice.session.close();
  expect(await loadAllRows(device)).toEqual(expectedRows);
}

/** Invariant 4: after a successful sync, a change waits only behind a conflict that concerns it. */
export async function assertNothingBlocked(device: SimulatedDevice) {
  const queue = await device.listQueue();
  const conflicts = queue.filter((change) => change.state === 'conflict');
  for (const change of queue.filter(({ state }) => state === 'queued' || state === 'sent')) {
    const isBehindConflict = conflicts.some(
      ({ entityId, timesheetId }) =>
        entityId === change.entityId || (timesheetId && timesheetId === change.timesheetId),
    );
    assertInvariant(isBehindConflict, 'A change is blocked', { change, queue });
  }
}
