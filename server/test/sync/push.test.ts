import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { useTestServer } from '../support/test-server';
import {
  buildCreation,
  buildDeletion,
  buildProgressUpdate,
  buildUpdate,
  getMissingBase,
} from './support/changes';
import {
  buildActivity,
  buildAssignment,
  buildNote,
  buildProject,
  buildStar,
  buildStep,
  buildSubmit,
  buildTimeEntry,
  buildWbsNode,
} from './support/factories';
import { createSite, createUserDevice, describeRejection } from './support/site';

const server = useTestServer();

describe('a batch', () => {
  test('applies its changes in array order, whatever their createdAt', async () => {
    const { member, activity } = await createSite(server);
    const backdated = {
      ...buildProgressUpdate(activity, 40),
      createdAt: '2020-01-01T00:00:00.000Z',
    };

    const [record] = await member.applyAll([buildProgressUpdate(activity, 20), backdated]);

    expect(record).toMatchObject({ percentComplete: 40, version: 3 });
  });

  test('creates a whole project', async () => {
    const { planner, member } = await createSite(server);
    const [project, root] = buildProject();
    const node = buildWbsNode(project.entityId, root.entityId);
    const activity = buildActivity({ id: project.entityId, wbsRootId: node.entityId });
    const step = buildStep(activity.entityId);
    const changes = [
      project,
      root,
      node,
      activity,
      step,
      buildAssignment(activity.entityId, member.user.resourceId),
    ];

    await planner.applyAll(changes);

    const keys = changes.map(({ entity, entityId }) => `${entity}/${entityId}`);
    expect([...(await member.pull()).keys()]).toEqual(expect.arrayContaining(keys));
  });

  test('applies the changes that follow a malformed and an unauthorized one', async () => {
    const { member, project, activity } = await createSite(server);

    const results = await member.push([
      { id: 'malformed' },
      buildUpdate('project', project, { name: 'Mine' }),
      buildProgressUpdate(activity, 30),
    ]);

    expect(results).toMatchObject([
      { id: 'malformed', ...describeRejection('invalid_change'), record: null },
      describeRejection('planner_only'),
      { status: 'ok' },
    ]);
  });

  test('judges the changes after a planner’s own demotion by the new role', async () => {
    const { planner, project } = await createSite(server);
    await createUserDevice(server, 'planner');

    const results = await planner.push([
      buildUpdate('user', planner.user, { role: 'member' }),
      buildUpdate('project', project, { name: 'Renamed' }),
    ]);

    expect(results[1]).toMatchObject({ ...describeRejection('planner_only'), record: null });
  });
});

describe('a resent change', () => {
  test('applies nothing, and leaves a later edit in place', async () => {
    const { planner, member, activity } = await createSite(server);
    const change = buildProgressUpdate(activity, 20);
    await planner.apply(buildProgressUpdate(await member.apply(change), 70));

    const result = await member.pushOne(change);

    expect(result).toMatchObject({ status: 'ok', record: { percentComplete: 70, version: 3 } });
  });

  test('of hours and a submit gives one version step each', async () => {
    const { member, activity } = await createSite(server);
    const entry = buildTimeEntry(member.user, activity.id, 8);
    const changes = [entry, buildSubmit(member.user, [{ id: entry.entityId, hours: 8 }])];
    await member.applyAll(changes);

    const records = await member.applyAll(changes);

    expect(records).toMatchObject([
      { hours: 8, version: 1 },
      { state: 'submitted', version: 1 },
    ]);
  });

  test('stays rejected after the cause is gone', async () => {
    const { planner, activity } = await createSite(server);
    const newcomer = await createUserDevice(server);
    const change = buildProgressUpdate(activity, 20);
    await newcomer.pushOne(change);
    await planner.apply(buildAssignment(activity.id, newcomer.user.resourceId));

    const result = await newcomer.pushOne(change);

    expect(result).toMatchObject({ ...describeRejection('not_assigned'), record: { version: 1 } });
  });

  test('returns no record once the user may not read it', async () => {
    const { planner, member, activity, assignment } = await createSite(server);
    const change = buildProgressUpdate(activity, 20);
    await member.apply(change);
    await planner.apply(buildDeletion('assignment', assignment));

    expect(await member.pushOne(change)).toEqual({ id: change.id, status: 'ok', record: null });
  });

  test('within one batch applies once', async () => {
    const { member, activity } = await createSite(server);
    const change = buildProgressUpdate(activity, 20);

    const [record] = await member.applyAll([change, buildProgressUpdate(activity, 40), change]);

    expect(record).toMatchObject({ percentComplete: 40, version: 3 });
  });

  test('does not get the result of another user’s change with its id', async () => {
    const { member, activity } = await createSite(server);
    const outsider = await createUserDevice(server);
    const change = buildProgressUpdate(activity, 20);
    await member.apply(change);

    expect(await outsider.pushOne(change)).toMatchObject(describeRejection('not_assigned'));
  });
});

describe('a patch', () => {
  test('of some progress fields is rejected', async () => {
    const { member, activity } = await createSite(server);

    const result = await member.pushOne(buildUpdate('activity', activity, { remainingHours: 8 }));

    expect(result).toMatchObject(describeRejection('invalid_change'));
  });

  test('of a step’s percent without its completed flag is rejected', async () => {
    const { planner, member, activity } = await createSite(server);
    const step = await planner.apply(buildStep(activity.id));

    const result = await member.pushOne(buildUpdate('step', step, { percent: 50 }));

    expect(result).toMatchObject(describeRejection('invalid_change'));
  });

  test('of part of a record with a natural key is rejected', async () => {
    const { member, activity } = await createSite(server);
    const entry = await member.apply(buildTimeEntry(member.user, activity.id, 8));

    const result = await member.pushOne(buildUpdate('timeEntry', entry, { hours: 4 }));

    expect(result).toMatchObject(describeRejection('invalid_change'));
  });

  test('whose id is not that of its natural key is rejected', async () => {
    const { member, activity } = await createSite(server);
    const change = { ...buildStar(member.user.id, activity.id), entityId: randomUUID() };

    expect(await member.pushOne(change)).toMatchObject(describeRejection('invalid_change'));
  });

  test('of a whole record restores a deleted one', async () => {
    const { member, activity } = await createSite(server);
    const creation = buildStar(member.user.id, activity.id);
    const deleted = await member.apply(buildDeletion('star', await member.apply(creation)));

    const star = await member.apply(buildUpdate('star', deleted, creation.patch));

    expect(star).toMatchObject({ isDeleted: false, version: 3 });
  });

  test('to a deleted record is rejected', async () => {
    const { planner, member, activity } = await createSite(server);
    const note = await member.apply(buildNote(activity.id));
    await planner.apply(buildDeletion('notebookTopic', note));

    const result = await member.pushOne(buildUpdate('notebookTopic', note, { body: 'Dry' }));

    expect(result).toMatchObject(describeRejection('record_deleted'));
  });

  test('above base 0 to a missing record is rejected', async () => {
    const { member, activity } = await createSite(server);
    const change = { ...buildNote(activity.id), baseVersion: 1, baseVersionId: randomUUID() };

    expect(await member.pushOne(change)).toMatchObject(describeRejection('record_not_found'));
  });

  test('that creates a record without all its fields is rejected', async () => {
    const { member, activity } = await createSite(server);
    const change = buildCreation('notebookTopic', { activityId: activity.id, topic: 'Notes' });

    expect(await member.pushOne(change)).toMatchObject(describeRejection('invalid_change'));
  });

  test('that deletes a record whose creation was rejected is accepted', async () => {
    const { member } = await createSite(server);

    const result = await member.pushOne(buildDeletion('star', getMissingBase()));

    expect(result).toMatchObject({ status: 'ok', record: null });
  });

  test('with a blank name is rejected', async () => {
    const { planner, activity } = await createSite(server);

    const result = await planner.pushOne(buildUpdate('activity', activity, { name: ' ' }));

    expect(result).toMatchObject(describeRejection('text_required'));
  });

  test('keeps quotes, backslashes and other scripts as typed', async () => {
    const { member, activity } = await createSite(server);
    const body = `'); drop table users; -- "\\u0041" \n Сварка 🏗️`;

    const note = await member.apply(buildNote(activity.id, body));

    expect(await member.pullRecord('notebookTopic', note.id)).toMatchObject({ body });
  });
});
