import { eq } from 'drizzle-orm';

import { createApiClient, type ApiClient } from '@/api/client';
import type { CoreServices, Unsubscribe } from '@/services/core-services';
import { toCalendarDate } from '@/utils/format-date';

import { getDeviceId, getStorageKey, type Account } from './auth/account';
import { DEMO_USER_ID, seedDemoRecords } from './auth/demo-records';
import { openLocalDatabase, type Database, type LocalDatabase } from './database/local-database';
import { users } from './database/schema/records';
import { syncState } from './database/schema/sync';
import type { StoreContext, StoreTask } from './store-context';
import { createSyncEngine, type SyncEngine } from './sync/sync-engine';
import { getSyncState } from './sync/sync-state';

/** `edit` is a mutation by the user; `background` is a write by sync or another queue. */
export type ChangeSource = 'edit' | 'background';

type ChangeListener = (source: ChangeSource) => Promise<void> | void;

/** One account's open database, and its connection to the server. */
export interface Session {
  account: Account;
  /** Names the account's database file and media directory. */
  storageKey: string;
  database: LocalDatabase;
  /** Null in the demo. */
  server: { api: ApiClient; engine: SyncEngine; deviceId: string } | null;
  runQuery<Result>(query: StoreTask<Result>): Promise<Result>;
  /** Runs `mutation` in a transaction, and resolves after the listeners have handled the change. */
  runMutation<Result>(mutation: StoreTask<Result>, source?: ChangeSource): Promise<Result>;
  subscribeToChanges(listener: ChangeListener): Unsubscribe;
  close(): Promise<void>;
}

export function getDatabaseFileName(account: Account): string {
  return `${getStorageKey(account)}.db`;
}

async function createStoreContext(
  database: Database,
  account: Account,
  createId: () => string,
): Promise<StoreContext> {
  const isDemo = account.kind === 'demo';
  const userId = isDemo ? DEMO_USER_ID : account.userId;
  const [row] = await database
    .select({ user: users, isLicenseInactive: syncState.isLicenseInactive })
    .from(users)
    .crossJoin(syncState)
    .where(eq(users.id, userId));
  if (!row) {
    throw new Error(`The database has no user with id ${userId}`);
  }
  const date = new Date();
  const today = toCalendarDate(date);
  return { ...row, database, isDemo, today, now: date.toISOString(), createId };
}

export async function openSession(services: CoreServices, account: Account): Promise<Session> {
  const database = await openLocalDatabase(services.sqlite, getDatabaseFileName(account));
  const listeners = new Set<ChangeListener>();

  async function notifyListeners(source: ChangeSource): Promise<void> {
    // The change is committed, so a listener's failure must not make it look unsaved.
    await Promise.allSettled([...listeners].map(async (listener) => listener(source)));
  }

  async function runTask<Result>(handle: Database, task: StoreTask<Result>): Promise<Result> {
    return task(await createStoreContext(handle, account, () => services.crypto.createUuid()));
  }

  let server: Session['server'] = null;
  if (account.kind === 'demo') {
    await database.write(seedDemoRecords);
  } else {
    const api = createApiClient(services.network, account.serverAddress, account.token);
    const deviceId = await getDeviceId(services);
    const engine = createSyncEngine({
      database,
      api,
      deviceId,
      lastSyncAt: (await database.read(getSyncState)).lastSyncAt,
      onDataChange: () => void notifyListeners('background'),
    });
    server = { api, engine, deviceId };
  }

  return {
    account,
    storageKey: getStorageKey(account),
    database,
    server,
    runQuery: (query) => database.read((handle) => runTask(handle, query)),
    async runMutation(mutation, source = 'edit') {
      const result = await database.write((transaction) => runTask(transaction, mutation));
      await notifyListeners(source);
      return result;
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => database.close(),
  };
}
