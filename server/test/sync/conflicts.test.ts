import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { useTestServer } from '../support/test-server';
import {
  buildDeletion,
  buildProgress,
  buildProgressUpdate,
  buildUpdate,
  getMissingBase,
} from './support/changes';
import { buildNote, buildTimeEntry } from './support/factories';
import { createSite, describeRejection, writeAsSystem } from './support/site';

const server = useTestServer();

test('another user’s edit is a conflict that returns their record and name', async () => {
  const { planner, member, activity } = await createSite(server);
  const plannerChange = {
    ...buildProgressUpdate(activity, 70),
    createdAt: '2020-01-01T08:00:00.000Z',
  };
  await planner.apply(plannerChange);

  const result = await member.pushOne(buildProgressUpdate(activity, 20));

  expect(result).toMatchObject({
    status: 'conflict',
    record: { percentComplete: 70, version: 2 },
    changedBy: { name: planner.user.name, changedAt: plannerChange.createdAt },
  });
});

test('the same patch on the current version saves it and raises the version', async () => {
  const { planner, member, activity } = await createSite(server);
  await planner.apply(buildProgressUpdate(activity, 70));
  const conflict = await member.pushOne(buildProgressUpdate(activity, 20));

  const record = await member.apply(buildProgressUpdate(conflict.record, 20));

  expect(record).toMatchObject({ percentComplete: 20, version: 3 });
});

test('a device does not conflict with its own earlier pushes', async () => {
  const { member, activity } = await createSite(server);
  await member.apply(buildProgressUpdate(activity, 20));
  await member.apply(buildProgressUpdate(activity, 40));

  const record = await member.apply(buildProgressUpdate(activity, 60));

  expect(record).toMatchObject({ percentComplete: 60, version: 4 });
});

test('a device edits the record that it created on base 0', async () => {
  const { member, activity } = await createSite(server);
  const note = await member.apply(buildNote(activity.id));

  const record = await member.apply(
    buildUpdate('notebookTopic', getMissingBase(note.id), { body: 'Dry' }),
  );

  expect(record).toMatchObject({ body: 'Dry', version: 2 });
});

test('the same user’s other device conflicts', async () => {
  const { member, activity } = await createSite(server);
  await member.createOtherDevice().apply(buildProgressUpdate(activity, 70));

  expect(await member.pushOne(buildProgressUpdate(activity, 20))).toMatchObject({
    status: 'conflict',
  });
});

test('another user with the same device id conflicts', async () => {
  const { planner, member, activity } = await createSite(server);
  const changes = [buildProgressUpdate(activity, 70)];
  await planner.postJson('/sync', { deviceId: member.deviceId, changes });

  expect(await member.pushOne(buildProgressUpdate(activity, 20))).toMatchObject({
    status: 'conflict',
  });
});

test('another user’s edit conflicts even when the latest version is the device’s own', async () => {
  const { planner, member, activity } = await createSite(server);
  await member.apply(
    buildProgressUpdate(await planner.apply(buildProgressUpdate(activity, 70)), 80),
  );

  const result = await member.pushOne(buildProgressUpdate(activity, 20));

  expect(result).toMatchObject({ status: 'conflict', changedBy: { name: planner.user.name } });
});

test('two devices that create one natural key with different values conflict', async () => {
  const { member, activity } = await createSite(server);
  await member.createOtherDevice().apply(buildTimeEntry(member.user, activity.id, 6));

  const result = await member.pushOne(buildTimeEntry(member.user, activity.id, 8));

  expect(result).toMatchObject({ status: 'conflict', record: { hours: 6 } });
});

test('an outdated patch that the record already has is accepted without a new version', async () => {
  const { planner, member, activity } = await createSite(server);
  await planner.apply(buildProgressUpdate(activity, 70));

  expect(await member.apply(buildProgressUpdate(activity, 70))).toMatchObject({ version: 2 });
});

test('deleting a record that someone else edited conflicts', async () => {
  const { planner, member, activity } = await createSite(server);
  await member.apply(buildProgressUpdate(activity, 70));

  expect(await planner.pushOne(buildDeletion('activity', activity))).toMatchObject({
    status: 'conflict',
  });
});

describe('a baseVersionId that the history lacks', () => {
  test('conflicts although the version number matches', async () => {
    const { member, activity } = await createSite(server);

    const result = await member.pushOne(
      buildProgressUpdate({ ...activity, versionId: randomUUID() }, 20),
    );

    expect(result.status).toBe('conflict');
  });

  test('is accepted when the record already has the values', async () => {
    const { member, activity } = await createSite(server);
    const current = await member.apply(buildProgressUpdate(activity, 20));

    const result = await member.pushOne(
      buildProgressUpdate({ ...current, versionId: randomUUID() }, 20),
    );

    expect(result.status).toBe('ok');
  });
});

describe('after a conflict, a later change to the record in the batch', () => {
  test('conflicts too, even on the current version', async () => {
    const { planner, member, activity } = await createSite(server);
    const current = await planner.apply(buildProgressUpdate(activity, 70));

    const results = await member.push([
      buildProgressUpdate(activity, 20),
      buildProgressUpdate(current, 30),
    ]);

    expect(results[1]).toMatchObject({ status: 'conflict', record: { percentComplete: 70 } });
  });

  test('conflicts when the first conflict is a stored result', async () => {
    const { planner, member, activity } = await createSite(server);
    const current = await planner.apply(buildProgressUpdate(activity, 70));
    const firstChange = buildProgressUpdate(activity, 20);
    await member.pushOne(firstChange);

    const results = await member.push([firstChange, buildProgressUpdate(current, 30)]);

    expect(results).toMatchObject([{ status: 'conflict' }, { status: 'conflict' }]);
  });

  test('is a conflict rather than a broken rule', async () => {
    const { planner, member, activity } = await createSite(server);
    await planner.apply(buildProgressUpdate(activity, 70));

    const results = await member.push([
      buildProgressUpdate(activity, 20),
      buildProgressUpdate(activity, 101),
    ]);

    expect(results[1].status).toBe('conflict');
  });

  test('is rejected if it is unauthorized', async () => {
    const { planner, member, activity } = await createSite(server);
    await planner.apply(buildProgressUpdate(activity, 70));

    const results = await member.push([
      buildProgressUpdate(activity, 20),
      buildUpdate('activity', activity, { name: 'Mine' }),
    ]);

    expect(results[1]).toMatchObject(describeRejection('planner_only'));
  });
});

test('a broken rule is reported before an outdated version', async () => {
  const { planner, member, activity } = await createSite(server);
  await planner.apply(buildProgressUpdate(activity, 70));

  const result = await member.pushOne(buildProgressUpdate(activity, 101));

  expect(result).toMatchObject(describeRejection('invalid_percent'));
});

test('progress changed by an import conflicts, without a name', async () => {
  const { member, activity } = await createSite(server);
  await writeAsSystem(server, (writer) => writer.update('activity', activity, buildProgress(70)));

  const result = await member.pushOne(buildProgressUpdate(activity, 20));

  expect(result).toMatchObject({ status: 'conflict', changedBy: { name: null } });
});

test('a value written without a version does not conflict, and is kept', async () => {
  const { member, activity } = await createSite(server);
  await writeAsSystem(server, (writer) =>
    writer.updateWithoutVersion('activity', activity, { name: 'Pour slab' }),
  );

  const record = await member.apply(buildProgressUpdate(activity, 20));

  expect(record).toMatchObject({ name: 'Pour slab', percentComplete: 20, version: 2 });
});
