import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { beforeAll, describe, expect, test } from 'vitest';

import { ENTITIES } from '../../../domain/entities';
import { findRecord, selectAllRecords } from '../../src/db/record-queries';
import { recordSchemas } from '../../src/sync/record-schemas';
import { startTestServer } from '../support/test-server';
import { MIGRATIONS_DIRECTORY } from '../../src/paths';
import { createTestDatabase } from '../support/test-database';
import { createDevice } from './support/device';

// Each directory is named after the last migration that its dump had. It holds the database's rows
// in data.sql, and in device.json a member's cursor, an acknowledged change and a queued one.
const DUMPS_DIRECTORY = path.join(import.meta.dirname, '../fixtures/dumps');

async function copyMigrationsUpTo(lastIndex: number) {
  const directory = await mkdtemp(path.join(tmpdir(), 'workface-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, lastIndex + 1) }),
  );
  return directory;
}

async function restoreDump(dumpName: string) {
  const testDatabase = await createTestDatabase();
  const migrationsFolder = await copyMigrationsUpTo(Number(dumpName));
  const client = new pg.Client(testDatabase.url);
  await client.connect();
  await migrate(drizzle({ client }), { migrationsFolder });
  await client.query(await readFile(path.join(DUMPS_DIRECTORY, dumpName, 'data.sql'), 'utf8'));
  await client.end();
  await rm(migrationsFolder, { recursive: true });
  return testDatabase;
}

describe.for(await readdir(DUMPS_DIRECTORY))('the dump of migration %s', (dumpName) => {
  let server;
  let member;
  let deviceState;

  beforeAll(async () => {
    const testDatabase = await restoreDump(dumpName);
    server = await startTestServer({ DATABASE_URL: testDatabase.url });
    deviceState = JSON.parse(
      await readFile(path.join(DUMPS_DIRECTORY, dumpName, 'device.json'), 'utf8'),
    );
    const user = await findRecord(server.database, 'user', deviceState.userId);
    member = createDevice(server.url, {
      user,
      token: await server.dependencies.sessions.createToken(user.id, 3600),
    });
    return async () => {
      await server.stop();
      await testDatabase.drop();
    };
  });

  test.for(ENTITIES)('has valid %s records', async (entity) => {
    const records = await selectAllRecords(server.database, entity);

    expect(recordSchemas[entity].array().nonempty().parse(records)).toEqual(records);
  });

  test('continues a device’s cursor', async () => {
    expect(await member.getJson(`/changes?since=${deviceState.cursor}`)).toMatchObject({
      isReset: false,
    });
  });

  test('answers a resent change with its stored result', async () => {
    expect(await member.pushOne(deviceState.acknowledgedChange)).toMatchObject({
      status: 'ok',
      record: { percentComplete: 70 },
    });
  });

  test('accepts a change that was queued before the upgrade', async () => {
    expect(await member.pushOne(deviceState.queuedChange)).toMatchObject({
      status: 'ok',
      record: { completed: true, version: 2 },
    });
  });
});
