import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { useTestServer } from '../support/test-server';
import { buildDeletion, buildProgress, buildProgressUpdate, buildUpdate } from './support/changes';
import {
  buildActivity,
  buildAssignment,
  buildDocument,
  buildNote,
  buildProject,
  buildRelationship,
  buildStep,
  buildTimeEntry,
  MONDAY,
} from './support/factories';
import { createSite, describeRejection, writeAsSystem } from './support/site';

const server = useTestServer();

describe('an activity', () => {
  test('code is unique within its project only', async () => {
    const { planner, project, activity } = await createSite(server);
    const [otherProject] = await planner.applyAll(buildProject());
    const { code } = activity;

    const results = await planner.push([
      buildActivity(project, { code }),
      buildActivity(otherProject, { code }),
    ]);

    expect(results).toMatchObject([describeRejection('activity_code_in_use'), { status: 'ok' }]);
  });

  test.for([
    ['planned_finish_before_start', { plannedFinish: '2027-03-07' }],
    ['invalid_coordinates', { lat: 91, lon: 0 }],
    ['invalid_coordinates', { lat: 51, lon: null }],
    ['reference_not_found', { wbsId: randomUUID() }],
    ['reference_not_found', { primaryResourceId: randomUUID() }],
    ['inconsistent_progress', { ...buildProgress(50), status: 'completed' }],
  ])('patch is rejected with %s', async ([errorCode, patch]) => {
    const { planner, activity } = await createSite(server);

    expect(await planner.pushOne(buildUpdate('activity', activity, patch))).toMatchObject(
      describeRejection(errorCode),
    );
  });

  test('cannot move to another project’s WBS', async () => {
    const { planner, activity } = await createSite(server);
    const [, otherRoot] = await planner.applyAll(buildProject());

    const result = await planner.pushOne(
      buildUpdate('activity', activity, { wbsId: otherRoot.id }),
    );

    expect(result).toMatchObject(describeRejection('wbs_in_other_project'));
  });

  test('of the summary type takes no progress', async () => {
    const { planner, project } = await createSite(server);
    const summary = await planner.apply(buildActivity(project, { type: 'summary' }));

    expect(await planner.pushOne(buildProgressUpdate(summary, 20))).toMatchObject(
      describeRejection('summary_read_only'),
    );
  });

  test.for([
    ['a new address clears the coordinates', { locationText: 'Gate 2' }, { lat: null, lon: null }],
    [
      'a new address keeps new coordinates',
      { locationText: 'Gate 2', lat: 3, lon: 4 },
      { lat: 3, lon: 4 },
    ],
    [
      'the same address keeps the coordinates',
      { locationText: 'Gate 1', name: 'Dig' },
      { lat: 1, lon: 2 },
    ],
  ])('patch with %s', async ([, patch, expected]) => {
    const { planner, project } = await createSite(server);
    const activity = await planner.apply(
      buildActivity(project, { locationText: 'Gate 1', lat: 1, lon: 2 }),
    );

    expect(await planner.apply(buildUpdate('activity', activity, patch))).toMatchObject(expected);
  });

  test('deletion deletes its child records and relationships', async () => {
    const { planner, project, activity, assignment } = await createSite(server);
    const other = await planner.apply(buildActivity(project));
    const [step, link] = await planner.applyAll([
      buildStep(activity.id),
      buildRelationship(other.id, activity.id),
    ]);

    await planner.apply(buildDeletion('activity', activity));

    const records = await planner.pull();
    const keys = [`step/${step.id}`, `relationship/${link.id}`, `assignment/${assignment.id}`];
    expect(keys.map((key) => records.get(key).isDeleted)).toEqual([true, true, true]);
  });

  test('deletion keeps the logged hours with the activity’s name', async () => {
    const { planner, member, activity } = await createSite(server);
    const entry = await member.apply(buildTimeEntry(member.user, activity.id, 8));

    await planner.apply(buildDeletion('activity', activity));

    expect(await member.pullRecord('timeEntry', entry.id)).toMatchObject({
      isDeleted: false,
      hours: 8,
      activityCode: activity.code,
      activityName: activity.name,
    });
  });

  test('that an import hides takes no edit from its assignee', async () => {
    const { member, activity } = await createSite(server);
    await writeAsSystem(server, (writer) =>
      writer.update('activity', activity, { isDeleted: true }),
    );

    expect(await member.pushOne(buildNote(activity.id))).toMatchObject(
      describeRejection('not_assigned'),
    );
  });
});

test('an assignment that repeats a pair is rejected', async () => {
  const { planner, member, activity } = await createSite(server);
  const change = {
    ...buildAssignment(activity.id, member.user.resourceId),
    entityId: randomUUID(),
  };

  expect(await planner.pushOne(change)).toMatchObject(describeRejection('already_assigned'));
});

test('an assignment’s finish before its start is rejected', async () => {
  const { member, assignment } = await createSite(server);
  const patch = { actualStart: '2027-03-09', actualFinish: MONDAY };

  expect(await member.pushOne(buildUpdate('assignment', assignment, patch))).toMatchObject(
    describeRejection('finish_before_start'),
  );
});

test('a document link that is not a web address is rejected', async () => {
  const { planner, activity } = await createSite(server);

  const result = await planner.pushOne(buildDocument(activity.id, 'javascript:alert(1)'));

  expect(result).toMatchObject(describeRejection('invalid_link'));
});
