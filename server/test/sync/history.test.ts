import { describe, expect, test } from 'vitest';

import { useTestServer } from '../support/test-server';
import { buildDeletion, buildProgressUpdate, buildUpdate } from './support/changes';
import {
  buildActivity,
  buildNote,
  buildRelationship,
  buildStar,
  buildStep,
  buildTimeEntry,
} from './support/factories';
import { createSite } from './support/site';

const server = useTestServer();

const getHistory = (device, activity, query = '') =>
  device.getJson(`/activities/${activity.id}/history${query}`);

describe('an activity’s history', () => {
  test('says who changed which values, and when on their device', async () => {
    const { member, activity } = await createSite(server);
    const started = await member.apply(buildProgressUpdate(activity, 20));
    const createdAt = '2020-01-01T08:00:00.000Z';
    const record = await member.apply({ ...buildProgressUpdate(started, 60), createdAt });

    const [entry] = (await getHistory(member, activity)).entries;

    expect(entry).toMatchObject({
      id: record.versionId,
      action: 'updated',
      userName: member.user.name,
      changedAt: createdAt,
      oldValues: { percentComplete: 20 },
      newValues: { percentComplete: 60 },
    });
  });

  test('does not date an edit later than the server received it', async () => {
    const { member, activity } = await createSite(server);
    const createdAt = '2999-01-01T00:00:00.000Z';
    const record = await member.apply({ ...buildProgressUpdate(activity, 20), createdAt });

    expect((await getHistory(member, activity)).entries[0].changedAt).toBe(record.updatedAt);
  });

  test('lists child records by name, newest first, without stars and hours', async () => {
    const { planner, member, activity } = await createSite(server);
    await planner.apply(buildDeletion('step', await planner.apply(buildStep(activity.id))));
    await member.applyAll([
      buildStar(member.user.id, activity.id),
      buildTimeEntry(member.user, activity.id, 8),
    ]);

    expect((await getHistory(planner, activity)).entries).toMatchObject([
      { entity: 'step', recordName: 'Set forms', action: 'deleted' },
      { entity: 'step', recordName: 'Set forms', action: 'created' },
      { entity: 'assignment', recordName: member.user.name, action: 'created' },
      { entity: 'activity', recordName: null, action: 'created' },
    ]);
  });

  test('omits the child records of an activity that is only related', async () => {
    const { planner, member, project, activity } = await createSite(server);
    const related = await planner.apply(buildActivity(project));
    await planner.applyAll([buildRelationship(activity.id, related.id), buildNote(related.id)]);

    expect((await getHistory(member, related)).entries).toMatchObject([{ entity: 'activity' }]);
  });

  test('continues on a second page', async () => {
    const { member, activity } = await createSite(server);
    await member.applyAll(
      Array.from({ length: 60 }, (_, index) => buildProgressUpdate(activity, index + 1)),
    );

    const firstPage = await getHistory(member, activity);
    const secondPage = await getHistory(member, activity, `?before=${firstPage.nextBefore}`);

    expect([firstPage.entries.length, secondPage.entries.length, secondPage.nextBefore]).toEqual([
      50,
      12,
      null,
    ]);
  });
});

describe('field updates', () => {
  const getFieldUpdates = (planner, todayStart) =>
    planner.getJson(`/field-updates?todayStart=${todayStart}&limit=2`);

  test('list progress and members’ notes, but not planning', async () => {
    const { planner, member, activity } = await createSite(server);
    const started = await planner.apply(buildProgressUpdate(activity, 20));
    await member.apply(buildNote(activity.id));
    await planner.applyAll([
      buildUpdate('activity', started, { name: 'Pour slab' }),
      buildStep(activity.id),
    ]);

    const { entries } = await getFieldUpdates(planner, activity.updatedAt);

    expect(entries).toMatchObject([
      { entity: 'notebookTopic', userName: member.user.name, activityName: 'Pour slab' },
      { entity: 'activity', newValues: { percentComplete: 20 } },
    ]);
  });

  test('count only those since the start of today, beyond the listed ones', async () => {
    const { planner, member, activity } = await createSite(server);
    await member.applyAll([10, 20, 30].map((percent) => buildProgressUpdate(activity, percent)));

    const updates = [
      await getFieldUpdates(planner, activity.updatedAt),
      await getFieldUpdates(planner, '2999-01-01T00:00:00.000Z'),
    ];

    expect(updates.map(({ todayCount }) => todayCount)).toEqual([3, 0]);
  });
});
