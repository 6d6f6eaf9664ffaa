import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, NetworkError, type ApiClient } from '@/api/client';
import { pullChanges, pushChanges, type PullPage } from '@/api/sync';
import type { Timestamp } from '@/domain/dates';
import type { LocalDatabase } from '@/store/database/local-database';
import { syncState } from '@/store/database/schema/sync';
import { createCoalescedTask } from '@/utils/coalesced-task';

import { countPageRecords, storePullPage } from './pull';
import { storePushResults, takePushBatch } from './push';
import { getSyncState } from './sync-state';

export type SyncFailure = 'offline' | 'unauthorized' | 'license_inactive' | 'server' | 'storage';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the latest sync failed; null after a successful one. */
  failure: SyncFailure | null;
  /** The number of records that the current or latest pull has stored. */
  pulledRecordCount: number;
  lastSyncAt: Timestamp | null;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Resolves when a sync that began after this call has ended. Failures go to `status`. */
  runSync(): Promise<void>;
}

interface SyncEngineOptions {
  database: LocalDatabase;
  api: ApiClient;
  deviceId: string;
  lastSyncAt: Timestamp | null;
  onDataChange(): void;
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof NetworkError) {
    return 'offline';
  }
  if (!(error instanceof ApiError)) {
    return 'storage';
  }
  if (error.status === 401) {
    return 'unauthorized';
  }
  return error.code === 'license_inactive' ? 'license_inactive' : 'server';
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { database, api, deviceId, onDataChange } = options;
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    failure: null,
    pulledRecordCount: 0,
    lastSyncAt: options.lastSyncAt,
  }));

  async function pushQueue(): Promise<void> {
    let changes = await database.write(takePushBatch);
    while (changes.length > 0) {
      const results = await pushChanges(api, deviceId, changes);
      status.setState({ failure: null });
      changes = await database.write(async (transaction) => {
        await storePushResults(transaction, results);
        return takePushBatch(transaction);
      });
      onDataChange();
    }
  }

  async function storePage(page: PullPage): Promise<void> {
    const now = new Date().toISOString();
    const hasChanged = await database.write((transaction) => storePullPage(transaction, page, now));
    status.setState(({ pulledRecordCount, lastSyncAt }) => ({
      pulledRecordCount: pulledRecordCount + countPageRecords(page),
      lastSyncAt: page.hasMore ? lastSyncAt : now,
    }));
    if (hasChanged) {
      onDataChange();
    }
  }

  async function pullFeed(): Promise<void> {
    const { cursor } = await database.read(getSyncState);
    let page = await pullChanges(api, cursor);
    while (page.hasMore) {
      // The server prepares the next page while the device stores this one.
      [page] = await Promise.all([pullChanges(api, page.cursor), storePage(page)]);
    }
    await storePage(page);
  }

  async function storeLicenseInactive(): Promise<void> {
    await database.write((transaction) =>
      transaction.update(syncState).set({ isLicenseInactive: true }),
    );
    onDataChange();
  }

  async function attemptSync(): Promise<SyncFailure | null> {
    try {
      await pushQueue();
      await pullFeed();
      return null;
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure === 'license_inactive') {
        return storeLicenseInactive().then(() => failure, classifyFailure);
      }
      return failure;
    }
  }

  const runSync = createCoalescedTask(async () => {
    status.setState({ isSyncing: true, pulledRecordCount: 0 });
    status.setState({ isSyncing: false, failure: await attemptSync() });
  });
  return { status, runSync };
}
