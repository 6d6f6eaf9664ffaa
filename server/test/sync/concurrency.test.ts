import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { useTestServer } from '../support/test-server';
import { WRITE_LOCK_KEY } from '../../src/db/advisory-locks';
import { buildProgressUpdate } from './support/changes';
import { buildNote, buildStep } from './support/factories';
import { createSite, writeAsSystem } from './support/site';

const server = useTestServer();

async function countLockWaiters() {
  const { rows } = await server.database.$client.query(
    `select count(*)::int from pg_locks where objid = $1 and not granted
      and database = (select oid from pg_database where datname = current_database())`,
    [WRITE_LOCK_KEY],
  );
  return rows[0].count;
}

/** Starts a write transaction that has written `step` and stays open until `commit` is called. */
async function startOpenWrite(step) {
  let commit;
  let result;
  await new Promise((signalWritten) => {
    result = writeAsSystem(server, async (writer) => {
      writer.create('step', step.entityId, step.patch);
      await writer.flush();
      await new Promise((resolve) => {
        commit = resolve;
        signalWritten(undefined);
      });
    });
  });
  return () => {
    commit();
    return result;
  };
}

test('a pull does not skip a write that commits after a later one started', async () => {
  const { member, activity } = await createSite(server);
  const step = buildStep(activity.id);
  const commitStep = await startOpenWrite(step);
  let isPushDone = false;
  const push = member
    .applyAll([buildNote(activity.id), buildNote(activity.id)])
    .finally(() => (isPushDone = true));
  await expect.poll(async () => isPushDone || (await countLockWaiters()) > 0).toBe(true);
  await member.pull();

  await commitStep();
  await push;

  expect(await member.pullRecord('step', step.entityId)).toBeDefined();
});

test('a device that pulls during concurrent pushes ends with every record', async () => {
  const { member, activity } = await createSite(server);
  const writers = Array.from({ length: 8 }, () => member.createOtherDevice());

  await Promise.all(
    writers.map(async (writer) => {
      for (let pushCount = 0; pushCount < 10; pushCount += 1) {
        await writer.apply(buildNote(activity.id));
        await (writer === writers[0] ? member.pull() : null);
      }
    }),
  );

  const keys = [...(await member.pull()).keys()];
  expect(keys.filter((key) => key.startsWith('notebookTopic/'))).toHaveLength(80);
});

test('of concurrent edits on one base, one is saved and the others conflict', async () => {
  const { member, activity } = await createSite(server);

  const results = await Promise.all(
    [10, 20, 30, 40].map((percent) =>
      member.createOtherDevice().pushOne(buildProgressUpdate(activity, percent)),
    ),
  );

  expect(results.map(({ status }) => status).sort()).toEqual([
    'conflict',
    'conflict',
    'conflict',
    'ok',
  ]);
});

test('a batch that is resent while it is in flight applies once', async () => {
  const { member, activity } = await createSite(server);
  const changes = [buildProgressUpdate(activity, 20), buildProgressUpdate(activity, 40)];

  await Promise.all(Array.from({ length: 4 }, () => member.applyAll(changes)));

  expect(await member.pullRecord('activity', activity.id)).toMatchObject({
    percentComplete: 40,
    version: 3,
  });
});

test('a write transaction that throws after a flush writes nothing', async () => {
  const { member, activity } = await createSite(server);
  const step = buildStep(activity.id);

  const result = writeAsSystem(server, async (writer) => {
    writer.create('step', step.entityId, step.patch);
    await writer.flush();
    throw new Error('Import failed');
  });

  await expect(result).rejects.toThrow('Import failed');
  expect(await member.pullRecord('step', step.entityId)).toBeUndefined();
});

test('a write transaction with one failing statement fails and writes nothing', async () => {
  const { member, activity } = await createSite(server);
  const step = buildStep(activity.id);

  const result = writeAsSystem(server, (writer) => {
    writer.create('step', step.entityId, step.patch);
    writer.create('resource', randomUUID(), { name: '\0', code: '', type: 'labor' });
  });

  await expect(result).rejects.toThrow('Unicode');
  expect(await member.pullRecord('step', step.entityId)).toBeUndefined();
});
