import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { ORGANIZATION_ID } from '../../../domain/natural-keys';
import { DEFAULT_PERIOD_SETTINGS } from '../../../domain/timesheets';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { runWriteTransaction, SYSTEM_AUTHOR } from '../sync/write/write-transaction';
import { MIGRATION_LOCK_KEY } from './advisory-locks';
import { wrapConnection, type Database } from './database';
import { findRecord } from './record-queries';

/** Applies pending migrations and creates the organization. Safe to run from several processes. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('set lock_timeout = 0');
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(wrapConnection(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    if (!(await findRecord(database, 'organization', ORGANIZATION_ID))) {
      await createOrganization(database);
    }
  } finally {
    // Closing the connection releases the lock and discards the changed timeout.
    client.release(true);
  }
}

async function createOrganization(database: Database): Promise<void> {
  await runWriteTransaction({ database }, SYSTEM_AUTHOR, (writer) => {
    writer.create('organization', ORGANIZATION_ID, DEFAULT_PERIOD_SETTINGS);
  });
}
