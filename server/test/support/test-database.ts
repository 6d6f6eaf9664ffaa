import { randomUUID } from 'node:crypto';
import pg from 'pg';

const ADMIN_URL = process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/postgres';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Runs one statement on the database of `DATABASE_URL`, outside any throwaway database. */
export async function runAdminQuery(statement: string, values: unknown[] = []) {
  const client = new pg.Client(ADMIN_URL);
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Creates a throwaway copy of `templateName`. The default template has no tables. */
export async function createTestDatabase(templateName = 'template0'): Promise<TestDatabase> {
  const name = `workface_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminQuery(`create database ${name} template ${templateName}`);
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    async drop() {
      await runAdminQuery(`drop database if exists ${name} with (force)`);
    },
  };
}
