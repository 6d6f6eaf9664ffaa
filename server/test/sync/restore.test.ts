import { expect, test } from 'vitest';

import { useTestServer } from '../support/test-server';
import { buildProgressUpdate } from './support/changes';
import { buildNote } from './support/factories';
import { createSite } from './support/site';

const server = useTestServer();

/** Copies every table aside, and returns a function that puts the copies back. */
async function createBackup() {
  const pool = server.database.$client;
  const { rows } = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const runForTables = (buildSql) =>
    pool.query(rows.map(({ tablename }) => buildSql(tablename)).join(';'));
  await pool.query('drop schema if exists backup cascade; create schema backup');
  await runForTables((table) => `create table backup.${table} as table ${table}`);
  return () =>
    runForTables(
      (table) => `set local session_replication_role = replica;
        delete from ${table}; insert into ${table} table backup.${table}`,
    );
}

test('a device drops the records that a restored backup lacks', async () => {
  const { member, activity } = await createSite(server);
  const restoreBackup = await createBackup();
  const note = await member.apply(buildNote(activity.id));
  await member.pull();

  await restoreBackup();

  expect(await member.pullRecord('notebookTopic', note.id)).toBeUndefined();
});

test('a restore is detected after new writes have reused the cursor’s sequence number', async () => {
  const { planner, member, activity } = await createSite(server);
  const restoreBackup = await createBackup();
  await member.apply(buildProgressUpdate(activity, 20));
  await member.pull();

  await restoreBackup();
  await planner.apply(buildProgressUpdate(activity, 70));

  expect(await member.pullPage()).toMatchObject({
    isReset: true,
    records: { activity: [{ percentComplete: 70 }] },
  });
});

test('a cursor from before the backup continues', async () => {
  const { member, activity } = await createSite(server);
  await member.pull();
  const restoreBackup = await createBackup();
  await member.apply(buildNote(activity.id));

  await restoreBackup();

  expect((await member.pullPage()).isReset).toBe(false);
});

test('an edit based on a lost version conflicts with the version that reuses its number', async () => {
  const { planner, member, activity } = await createSite(server);
  const restoreBackup = await createBackup();
  const lostVersion = await member.apply(buildProgressUpdate(activity, 20));
  await restoreBackup();
  await planner.apply(buildProgressUpdate(activity, 70));

  const result = await member.pushOne(buildProgressUpdate(lostVersion, 40));

  expect(result).toMatchObject({
    status: 'conflict',
    record: { version: lostVersion.version },
    changedBy: { name: planner.user.name },
  });
});
