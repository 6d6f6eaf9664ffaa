import type { PushChange } from '@/api/sync';
import { SERVER_OWNED_FIELDS } from '@/domain/entities';
import { MAX_PUSH_BYTES, MAX_PUSH_CHANGE_COUNT } from '@/domain/limits';
import { getRecordKey } from '@/store/database/record-rows';
import type { PendingChange } from '@/store/database/schema/sync';

/** Room for `deviceId` and the request's own braces. */
const ENVELOPE_BYTES = 256;

/** JSON escapes are already expanded, and a UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_BYTES_PER_CODE_UNIT = 3;

/**
 * Of `changes`, which are pending and in queue order, returns those that do not have to wait.
 * - A record's changes wait while it has a conflict, or while an earlier change to it waits.
 * - A timesheet change waits for the results of its earlier entries, and later entries wait for it.
 */
function selectSendableChanges(changes: PendingChange[]): PendingChange[] {
  const waitingKeys = new Set<string>();
  const timesheetIdsWithEntries = new Set<string | null>();
  return changes.filter((change) => {
    const key = getRecordKey(change.entity, change.entityId);
    const isWaitingForEntries =
      change.entity === 'timesheet' && timesheetIdsWithEntries.has(change.entityId);
    const isWaitingForTimesheet =
      change.timesheetId !== null && waitingKeys.has(getRecordKey('timesheet', change.timesheetId));
    if (change.entity === 'timeEntry') {
      timesheetIdsWithEntries.add(change.timesheetId);
    }
    if (change.state === 'conflict' || isWaitingForEntries || isWaitingForTimesheet) {
      waitingKeys.add(key);
    }
    return !waitingKeys.has(key);
  });
}

function createPushChange(change: PendingChange): PushChange {
  const { id, entity, entityId, baseVersion, baseVersionId } = change;
  const patch = { ...change.patch };
  for (const field of SERVER_OWNED_FIELDS[entity] ?? []) {
    delete patch[field];
  }
  const createdAt = new Date(change.createdAt).toISOString();
  return { id, entity, entityId, patch, baseVersion, baseVersionId, createdAt };
}

/** Returns the next request's changes, within both push limits. */
export function createPushBatch(changes: PendingChange[]): PushChange[] {
  const batch: PushChange[] = [];
  let byteCount = ENVELOPE_BYTES;
  for (const change of selectSendableChanges(changes).slice(0, MAX_PUSH_CHANGE_COUNT)) {
    const pushChange = createPushChange(change);
    byteCount += JSON.stringify(pushChange).length * MAX_BYTES_PER_CODE_UNIT;
    if (byteCount > MAX_PUSH_BYTES && batch.length > 0) {
      break;
    }
    batch.push(pushChange);
  }
  return batch;
}
