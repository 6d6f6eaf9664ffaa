import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier, TypeOverrides, types, type QueryResultRow } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/workface_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

export function getConfiguredDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on its own connection. `date` columns stay `YYYY-MM-DD` strings. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.DATE, String);
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeOverrides,
  });
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  const databaseName = getDatabaseName(databaseUrl);
  const rows = await queryDatabase(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rows.length === 0) {
    await queryDatabase(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a database with a random name on the PostgreSQL server at `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `workface_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getConfiguredDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(url);
  return {
    url,
    async drop() {
      const maintenanceUrl = replaceDatabaseName(url, MAINTENANCE_DATABASE_NAME);
      await queryDatabase(maintenanceUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
