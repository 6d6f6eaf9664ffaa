import pg from 'pg';
import { vi } from 'vitest';

import type { Deployment } from '../support/deployment';
import { runAdminQuery } from '../support/test-database';

const BLOCKER_NAME = 'write-blocker';
const POLL_OPTIONS = { timeout: 30_000, interval: 20 };

/** Stops each transaction at its write to `tableName`. `commits` is a transaction's last write. */
export async function blockWrites({ testDatabase }: Deployment, tableName: string) {
  const client = new pg.Client({
    connectionString: testDatabase.url,
    application_name: BLOCKER_NAME,
  });
  await client.connect();
  await client.query(`begin; lock table ${tableName} in share mode`);
  return {
    waitUntilBlocked: () =>
      vi.waitUntil(async () => {
        const { rowCount } = await client.query(
          `select from pg_locks where relation = '${tableName}'::regclass and not granted
           and database = (select oid from pg_database where datname = current_database())`,
        );
        return rowCount;
      }, POLL_OPTIONS),
    release: () => client.end(),
  };
}

/** Ends the connections to this deployment's database only, and waits until they are gone. */
export async function dropConnections({ testDatabase }: Deployment) {
  await runAdminQuery(
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity
     where datname = $1 and application_name <> $2`,
    [testDatabase.name, BLOCKER_NAME],
  );
}
