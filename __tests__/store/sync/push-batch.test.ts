import { randomUUID } from 'node:crypto';

import { MAX_PUSH_BYTES, MAX_TEXT_LENGTH } from '@/domain/limits';
import type { PendingChange } from '@/store/database/schema/sync';
import { createPushBatch } from '@/store/sync/push-batch';

function buildChange(overrides: Partial<PendingChange> = {}) {
  const ids = { id: randomUUID(), entityId: randomUUID(), timesheetId: null };
  const change = { ...ids, entity: 'step', patch: {}, state: 'queued', createdAt: 0 };
  return { ...change, ...overrides } as PendingChange;
}

function getBatchIds(changes: PendingChange[]) {
  return createPushBatch(changes).map((change) => change.id);
}

const entry = buildChange({ entity: 'timeEntry', timesheetId: 'sheet' });
const submit = buildChange({ entity: 'timesheet', entityId: 'sheet', timesheetId: 'sheet' });

test('a batch has at most 500 changes', () => {
  expect(createPushBatch(Array.from({ length: 501 }, () => buildChange()))).toHaveLength(500);
});

test('a batch of long non-ASCII notes stays within the byte limit', () => {
  const patch = { body: '基'.repeat(MAX_TEXT_LENGTH) };

  const batch = createPushBatch(Array.from({ length: 100 }, () => buildChange({ patch })));

  expect(batch.length).toBeGreaterThan(0);
  expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(MAX_PUSH_BYTES);
});

test('server-owned fields are not sent', () => {
  const change = buildChange({ entity: 'timeEntry', patch: { hours: 8, activityName: 'Pour' } });

  expect(createPushBatch([change])[0].patch).toEqual({ hours: 8 });
});

test('a conflict holds back only the changes of its own record', () => {
  const conflict = buildChange({ state: 'conflict' });
  const unrelated = buildChange();

  expect(getBatchIds([conflict, buildChange({ entityId: conflict.entityId }), unrelated])).toEqual([
    unrelated.id,
  ]);
});

test('a submit waits for the results of its entries', () => {
  expect(getBatchIds([entry, submit])).toEqual([entry.id]);
});

test('hours entered after a waiting submit wait for it', () => {
  const laterEntry = buildChange({ entity: 'timeEntry', timesheetId: 'sheet' });

  expect(getBatchIds([entry, submit, laterEntry])).toEqual([entry.id]);
});
