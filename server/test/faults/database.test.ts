import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

import { startDeployment } from '../support/deployment';
import { runAdminQuery } from '../support/test-database';
import { buildProgressUpdate } from '../sync/support/changes';
import { buildNote } from '../sync/support/factories';
import { createSite } from '../sync/support/site';
import { blockWrites, dropConnections } from './database-faults';

const runCommand = promisify(execFile);

/** Backs up at 20%, acknowledges 60% and a note, then restores as docs/operations.md describes. */
async function restoreOlderBackup() {
  const deployment = await startDeployment();
  const { name, url } = deployment.testDatabase;
  const server = await deployment.startServer();
  const site = await createSite(server);
  const backupPath = path.join(deployment.mediaDirectory, 'backup.dump');
  const backedUpActivity = await site.member.apply(buildProgressUpdate(site.activity, 20));
  await runCommand('pg_dump', ['--format=custom', `--file=${backupPath}`, url]);
  const [lostActivity] = await site.member.applyAll([
    buildProgressUpdate(backedUpActivity, 60),
    buildNote(site.activity.id),
  ]);
  await site.member.pull();

  await server.stop('SIGTERM');
  await runAdminQuery(`drop database ${name} with (force)`);
  await runAdminQuery(`create database ${name}`);
  await runCommand('pg_restore', [
    '--single-transaction',
    '--no-owner',
    `--dbname=${url}`,
    backupPath,
  ]);
  await server.startAgain();
  return { ...site, backedUpActivity, lostActivity };
}

test('a push whose connection drops fails whole, and its resend applies once', async () => {
  const deployment = await startDeployment();
  const { member, activity } = await createSite(await deployment.startServer());
  const changes = [buildProgressUpdate(activity, 60)];
  const blocker = await blockWrites(deployment, 'commits');
  const pushPromise = member.postJson('/sync', { deviceId: member.deviceId, changes });
  await blocker.waitUntilBlocked();

  await dropConnections(deployment);
  await blocker.release();

  expect((await pushPromise).status).toBe(500);
  expect(await member.pullRecord('activity', activity.id)).toEqual(activity);
  expect(await member.applyAll(changes)).toMatchObject([{ version: activity.version + 1 }]);
});

test('while PostgreSQL refuses connections, nobody is signed out and health reports it', async () => {
  const deployment = await startDeployment();
  const server = await deployment.startServer();
  const { member } = await createSite(server);
  const getStatuses = () =>
    Promise.all(
      ['/health', '/changes'].map(async (path) => (await member.sendRequest(path)).status),
    );

  await runAdminQuery(`alter database ${deployment.testDatabase.name} allow_connections false`);
  await dropConnections(deployment);
  const outageStatuses = await getStatuses();
  await runAdminQuery(`alter database ${deployment.testDatabase.name} allow_connections true`);

  expect(outageStatuses).toEqual([503, 500]);
  expect(await getStatuses()).toEqual([200, 200]);
});

test('after a restore, a device converges on the backup and the writes that follow it', async () => {
  const { planner, member, activity, backedUpActivity } = await restoreOlderBackup();
  // These reuse the sequence numbers that the device's cursor has already passed.
  await planner.applyAll([buildNote(activity.id), buildNote(activity.id), buildNote(activity.id)]);

  const records = await member.pull();

  expect(records.get(`activity/${activity.id}`)).toEqual(backedUpActivity);
  expect(records).toEqual(await member.createOtherDevice().pull());
});

test('after a restore, an edit of a lost version conflicts with the reuse of its number', async () => {
  const { planner, member, backedUpActivity, lostActivity } = await restoreOlderBackup();
  await planner.apply(buildProgressUpdate(backedUpActivity, 30));

  const result = await member.pushOne(buildProgressUpdate(lostActivity, 70));

  expect(result).toMatchObject({
    status: 'conflict',
    record: { percentComplete: 30, version: lostActivity.version },
  });
});
