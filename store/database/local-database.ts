import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqliteService } from '@/services/core-services';

import migrationScripts from './migrations/scripts.json';
import { syncState } from './schema/sync';

export type Database = SqliteRemoteDatabase;

/**
 * Tasks run one at a time, because statements on one connection share its transaction. A task must
 * use the handle that it receives: a nested `read` or `write` never starts.
 */
export interface LocalDatabase {
  read<Result>(task: (database: Database) => Promise<Result>): Promise<Result>;
  /** Runs `task` in a transaction, which is rolled back if it throws. */
  write<Result>(task: (transaction: Database) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`Database version ${storedVersion} is above this app's ${migrationScripts.length}`);
    this.name = 'NewerDatabaseError';
  }
}

async function runTransaction<Result>(
  connection: SqliteConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await task();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk; ROLLBACK then fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.executeStatement('PRAGMA user_version', []);
  const storedVersion = Number(row?.[0]);
  if (storedVersion > migrationScripts.length) {
    throw new NewerDatabaseError(storedVersion);
  }
  // FULL makes a commit survive a power loss, which an edit shown as saved must do.
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  for (const [index, script] of migrationScripts.entries()) {
    if (index >= storedVersion) {
      await runTransaction(connection, () =>
        connection.executeScript(`${script}\nPRAGMA user_version = ${index + 1};`),
      );
    }
  }
}

export async function openLocalDatabase(
  sqlite: SqliteService,
  fileName: string,
): Promise<LocalDatabase> {
  const connection = await sqlite.openDatabase(fileName);
  const database = drizzle(async (statement, parameters, method) => {
    const rows = await connection.executeStatement(statement, parameters);
    // For `get`, the proxy takes the row itself, and undefined for no row, which its type omits.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  try {
    await applyMigrations(connection);
    await database.insert(syncState).values({ id: 1 }).onConflictDoNothing();
  } catch (error) {
    await connection.close();
    throw error;
  }
  const mutex = new Mutex();
  return {
    read: (task) => mutex.runExclusive(() => task(database)),
    write: (task) => mutex.runExclusive(() => runTransaction(connection, () => task(database))),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
