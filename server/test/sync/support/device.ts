import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import type { SyncedRecord, User } from '../../../../domain/records';
import { createApiClient } from '../../support/api-client';
import type { TestChange } from './changes';

export type Device = ReturnType<typeof createDevice>;

/** One device of a user: it pushes changes, and mirrors the pulled records as the app does. */
export function createDevice(serverUrl: string, { user, token }: { user: User; token: string }) {
  const client = createApiClient(serverUrl, token);
  const deviceId = randomUUID();
  const recordsByKey = new Map<string, SyncedRecord>();
  let cursor: string | undefined;

  async function pushChanges(changes: unknown[]) {
    const response = await client.postJson('/sync', { deviceId, changes });
    const body = await response.json();
    expect(response.status, JSON.stringify(body)).toBe(200);
    return body.results;
  }

  async function pushOne(change: unknown) {
    return (await pushChanges([change]))[0];
  }

  /** Returns the records, and fails unless every change is accepted. */
  async function applyAll(changes: TestChange[]) {
    const results = await pushChanges(changes);
    expect(results.filter(({ status }) => status !== 'ok')).toEqual([]);
    return results.map(({ record }) => record);
  }

  async function pullPage() {
    const page = await client.getJson(cursor ? `/changes?since=${cursor}` : '/changes');
    cursor = page.cursor;
    if (page.isReset) {
      recordsByKey.clear();
    }
    for (const [entity, records] of Object.entries<SyncedRecord[]>(page.records)) {
      records.forEach((record) => recordsByKey.set(`${entity}/${record.id}`, record));
    }
    return page;
  }

  /** Returns every record that the device holds afterwards, by `<entity>/<id>`. */
  async function pullChanges() {
    let page;
    do {
      page = await pullPage();
    } while (page.hasMore);
    return new Map(recordsByKey);
  }

  return {
    ...client,
    user,
    token,
    deviceId,
    push: pushChanges,
    pushOne,
    applyAll,
    apply: async (change: TestChange) => (await applyAll([change]))[0],
    pullPage,
    pull: pullChanges,
    pullRecord: async (entity: string, id: string) => (await pullChanges()).get(`${entity}/${id}`),
    createOtherDevice: () => createDevice(serverUrl, { user, token }),
  };
}
