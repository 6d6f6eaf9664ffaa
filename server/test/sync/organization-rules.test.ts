import { expect, onTestFinished, test } from 'vitest';

import { ORGANIZATION_ID } from '../../../domain/natural-keys';
import { startTestServer } from '../support/test-server';
import { buildDeletion, buildProgressUpdate, buildUpdate } from './support/changes';
import { buildAssignment, buildResource, buildTimeEntry } from './support/factories';
import { createSite, createUserDevice, describeRejection } from './support/site';

// These rules count planners and hours across the database, so each test has its own.
async function createIsolatedSite() {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const site = await createSite(server);
  return {
    ...site,
    server,
    organization: await site.planner.pullRecord('organization', ORGANIZATION_ID),
  };
}

test.for([{ role: 'lead' }, { isLicenseActive: false }])(
  'the last active planner refuses %j',
  async (patch) => {
    const { planner } = await createIsolatedSite();

    expect(await planner.pushOne(buildUpdate('user', planner.user, patch))).toMatchObject(
      describeRejection('last_planner'),
    );
  },
);

test('a planner who deactivates the other one in the same batch is the last', async () => {
  const { server, planner } = await createIsolatedSite();
  const otherPlanner = await createUserDevice(server, 'planner');

  const results = await planner.push([
    buildUpdate('user', otherPlanner.user, { isLicenseActive: false }),
    buildUpdate('user', planner.user, { role: 'member' }),
  ]);

  expect(results).toMatchObject([{ status: 'ok' }, describeRejection('last_planner')]);
});

test('a change refused for an inactive license applies after reactivation', async () => {
  const { planner, member, activity } = await createIsolatedSite();
  const change = buildProgressUpdate(activity, 20);
  const inactiveUser = await planner.apply(
    buildUpdate('user', member.user, { isLicenseActive: false }),
  );
  const response = await member.postJson('/sync', { deviceId: member.deviceId, changes: [change] });
  await planner.apply(buildUpdate('user', inactiveUser, { isLicenseActive: true }));

  const result = await member.pushOne(change);

  expect([response.status, result.status]).toEqual([403, 'ok']);
});

test('the week start can change until hours exist', async () => {
  const { planner, member, activity, organization } = await createIsolatedSite();
  const changeWeekStart = (weekStartDay) =>
    planner.pushOne(buildUpdate('organization', organization, { weekStartDay }));

  const resultsBefore = [await changeWeekStart(4), await changeWeekStart(1)];
  await member.apply(buildTimeEntry(member.user, activity.id, 8));

  expect([...resultsBefore, await changeWeekStart(4)]).toMatchObject([
    { status: 'ok' },
    { status: 'ok' },
    describeRejection('week_start_locked'),
  ]);
});

test('a new due offset moves the due date of an open timesheet without a version', async () => {
  const { planner, member, activity, organization } = await createIsolatedSite();
  const entry = await member.apply(buildTimeEntry(member.user, activity.id, 8));

  await planner.apply(buildUpdate('organization', organization, { timesheetDueOffsetDays: 3 }));

  expect(await member.pullRecord('timesheet', entry.timesheetId)).toMatchObject({
    dueDate: '2027-03-17',
    version: 0,
  });
});

test('a user cannot be linked to another user’s resource', async () => {
  const { planner, member } = await createIsolatedSite();

  const result = await planner.pushOne(
    buildUpdate('user', member.user, { resourceId: planner.user.resourceId }),
  );

  expect(result).toMatchObject(describeRejection('resource_in_use'));
});

test('a user with logged hours keeps their resource', async () => {
  const { planner, member, activity } = await createIsolatedSite();
  await member.apply(buildTimeEntry(member.user, activity.id, 8));
  const resource = await planner.apply(buildResource());

  const result = await planner.pushOne(
    buildUpdate('user', member.user, { resourceId: resource.id }),
  );

  expect(result).toMatchObject(describeRejection('resource_has_hours'));
});

test('an assigned resource cannot be deleted', async () => {
  const { planner, activity } = await createIsolatedSite();
  const resource = await planner.apply(buildResource());
  await planner.apply(buildAssignment(activity.id, resource.id));

  expect(await planner.pushOne(buildDeletion('resource', resource))).toMatchObject(
    describeRejection('resource_in_use'),
  );
});
