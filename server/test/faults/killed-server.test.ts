import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';

import { selectAllRecords } from '../../src/db/record-queries';
import { beginUpload, buildPhotoFields, CONTENT, uploadFile } from '../attachments/support';
import { startDeployment } from '../support/deployment';
import { buildProgressUpdate } from '../sync/support/changes';
import { buildTimeEntry } from '../sync/support/factories';
import { createSite } from '../sync/support/site';
import { blockWrites } from './database-faults';

test('an edit that was acknowledged before a kill is there after the restart', async () => {
  const server = await (await startDeployment()).startServer();
  const { member, activity } = await createSite(server);
  const entry = await member.apply(buildTimeEntry(member.user, activity.id, 8));

  await server.stop('SIGKILL');
  await server.startAgain();

  expect(await member.pullRecord('timeEntry', entry.id)).toEqual(entry);
});

test('a push that a kill interrupts is applied once after a resend', async () => {
  const deployment = await startDeployment();
  const server = await deployment.startServer();
  const { member, activity } = await createSite(server);
  const changes = [buildProgressUpdate(activity, 60), buildTimeEntry(member.user, activity.id, 8)];
  const blocker = await blockWrites(deployment, 'commits');
  const pushPromise = member.push(changes);
  await blocker.waitUntilBlocked();

  await Promise.all([server.stop('SIGKILL'), expect(pushPromise).rejects.toThrow('fetch failed')]);
  await blocker.release();
  await server.startAgain();

  expect(await member.applyAll(changes)).toMatchObject([
    { percentComplete: 60, version: activity.version + 1 },
    { hours: 8, version: 1 },
  ]);
});

test('an upload that a kill interrupts leaves no attachment, and its retry is complete', async () => {
  const deployment = await startDeployment();
  const server = await deployment.startServer();
  const { member, activity } = await createSite(server);
  const fields = buildPhotoFields(activity.id);
  beginUpload(server, member, fields);
  await expect
    .poll(() => readdir(path.join(deployment.mediaDirectory, 'incoming')))
    .toHaveLength(1);

  await server.stop('SIGKILL');
  await server.startAgain();

  expect(await selectAllRecords(deployment.database, 'attachment')).toEqual([]);
  const attachment = await (await uploadFile(member, fields)).json();
  const download = await member.sendRequest(attachment.remoteUrl);
  expect(await download.text()).toBe(CONTENT);
});

test('SIGTERM lets a push in progress finish, then exits with 0', async () => {
  const deployment = await startDeployment();
  const server = await deployment.startServer();
  const { member, activity } = await createSite(server);
  const blocker = await blockWrites(deployment, 'commits');
  const pushPromise = member.pushOne(buildProgressUpdate(activity, 60));
  await blocker.waitUntilBlocked();

  const exitPromise = server.stop('SIGTERM');
  await expect.poll(() => server.sendRequest('/health').catch(() => 'refused')).toBe('refused');
  await blocker.release();

  expect(await pushPromise).toMatchObject({ status: 'ok' });
  expect(await exitPromise).toBe(0);
});
