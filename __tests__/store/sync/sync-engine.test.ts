import { Device } from '@/__tests__/support/device';
import { dropAlternateReplies, getRow, setPercent, submitWeek } from '@/__tests__/support/edits';
import { getAccount } from '@/__tests__/support/services';
import { setUpTestServer } from '@/__tests__/support/stack';
import {
  buildCreation,
  buildStep,
  createActivity,
  createAssignment,
  createStep,
  getLocalToday,
} from '@/dev/stack';
import { createUpdateEdit, saveEdits } from '@/store/mutations/record-edits';
import { setHours } from '@/store/mutations/time-entries';

import { arrangeAssignedMember, EMPTY_QUEUE } from './assigned-member';

const server = setUpTestServer();
const day = getLocalToday();

describe('pushing', () => {
  test('successive offline edits to one activity do not conflict with each other', async () => {
    const { device, activityId } = await arrangeAssignedMember(server);
    for (const percent of [20, 40, 60]) {
      await device.runMutation(setPercent, { activityId, percent });
    }

    await device.runSync();

    expect((await server.planner.getRecord('activity', activityId)).percentComplete).toBe(60);
    expect(await device.getQueueCounts()).toEqual(EMPTY_QUEUE);
  });

  test('hours and a submit whose replies are dropped are each applied once', async () => {
    const { member, device, activityId } = await arrangeAssignedMember(server);
    await device.runMutation(setHours, { activityId, day, hours: 8 });
    await device.runMutation(submitWeek, day);
    dropAlternateReplies(device, '/sync');

    const failures = [await device.runSync(), await device.runSync(), await device.runSync()];

    expect(failures).toEqual(['offline', 'offline', null]);
    expect(await member.listRecords('timeEntry')).toMatchObject([{ hours: 8, version: 1 }]);
    expect(await member.listRecords('timesheet')).toMatchObject([
      { state: 'submitted', version: 1 },
    ]);
    expect(await device.getQueueCounts()).toEqual(EMPTY_QUEUE);
  });

  test('edits keep their order when the clock moves back', async () => {
    const { device, activityId } = await arrangeAssignedMember(server);
    await device.runMutation(setPercent, { activityId, percent: 20 });
    await device.session.runMutation((context) =>
      setPercent({ ...context, now: '2020-01-01T00:00:00.000Z' }, { activityId, percent: 70 }),
    );

    await device.runSync();

    expect((await server.planner.getRecord('activity', activityId)).percentComplete).toBe(70);
  });

  test('a queue longer than one request is sent whole', async () => {
    const { device, activityId } = await arrangeAssignedMember(server);
    const steps = Array.from({ length: 501 }, () => buildStep(activityId));
    await server.planner.applyChanges(steps);
    await device.runSync();
    await device.runMutation(
      saveEdits,
      steps.map((step) =>
        createUpdateEdit('step', step.entityId, { percent: 5, completed: false }),
      ),
    );

    await device.runSync();

    const storedSteps = await server.planner.listRecords('step');
    expect(storedSteps.filter((step) => step.percent === 5)).toHaveLength(501);
  });

  test('an accepted edit stays on its row, uncounted, while the pull fails', async () => {
    const { device, activityId } = await arrangeAssignedMember(server);
    await device.runMutation(setPercent, { activityId, percent: 30 });
    dropAlternateReplies(device, '/changes');

    await device.runSync();

    expect(await getRow(device, 'activity', activityId)).toMatchObject({ percentComplete: 30 });
    expect(await device.getQueueCounts()).toEqual(EMPTY_QUEUE);
  });

  test('a failed write on the device leaves neither the row nor a change', async () => {
    const { device, activityId } = await arrangeAssignedMember(server);
    device.services.sqlite.onStatement = (statement) => {
      if (statement.includes('into "activities"')) {
        throw new Error('database or disk is full');
      }
    };

    await expect(device.runMutation(setPercent, { activityId, percent: 30 })).rejects.toThrow();

    expect(await getRow(device, 'activity', activityId)).toMatchObject({ percentComplete: 0 });
    expect(await device.getQueueCounts()).toEqual(EMPTY_QUEUE);
  });
});

describe('accounts', () => {
  test('edits survive an expired token and an offline restart, and sync after sign-in', async () => {
    const { member, device, activityId } = await arrangeAssignedMember(server);
    await device.runMutation(setPercent, { activityId, percent: 20 });
    await device.runMutation(setHours, { activityId, day, hours: 8 });
    await server.stack.queryDatabase('update sessions set expires_at = now() where user_id = $1', [
      member.user.id,
    ]);
    expect(await device.runSync()).toBe('unauthorized');
    device.setOnline(false);
    await device.restart();
    await device.runMutation(setPercent, { activityId, percent: 40 });
    expect((await device.getQueueCounts()).pendingCount).toBe(3);

    device.setOnline(true);
    const renewedMember = await server.stack.signIn(member.user.email);
    await device.restart(getAccount(renewedMember));
    await device.runSync();

    expect((await renewedMember.getRecord('activity', activityId)).percentComplete).toBe(40);
    expect(await renewedMember.listRecords('timeEntry')).toMatchObject([{ hours: 8 }]);
  });

  test('one user’s queued hours are neither shown to nor sent by the next user', async () => {
    const { member, device, activityId } = await arrangeAssignedMember(server);
    await device.runMutation(setHours, { activityId, day, hours: 8 });

    await device.restart(getAccount(await server.createUser()));
    await device.runSync();
    expect(await device.getQueueCounts()).toEqual(EMPTY_QUEUE);
    expect(await member.listRecords('timeEntry')).toEqual([]);

    await device.restart(getAccount(member));
    await device.runSync();
    expect(await member.listRecords('timeEntry')).toMatchObject([{ hours: 8 }]);
  });

  test('an inactive license makes the data read-only, also after an offline restart', async () => {
    const { member, device, activityId } = await arrangeAssignedMember(server);
    await server.planner.updateRecord('user', member.user.id, { isLicenseActive: false });
    await device.runSync();
    device.setOnline(false);

    await device.restart();

    await expect(device.runMutation(setPercent, { activityId, percent: 20 })).rejects.toMatchObject(
      {
        code: 'license_inactive',
      },
    );
  });

  test('queued edits sync after the license is activated again', async () => {
    const { member, device, activityId } = await arrangeAssignedMember(server);
    await device.runMutation(setPercent, { activityId, percent: 20 });
    await server.planner.updateRecord('user', member.user.id, { isLicenseActive: false });
    expect(await device.runSync()).toBe('license_inactive');

    await server.planner.updateRecord('user', member.user.id, { isLicenseActive: true });
    await device.runSync();

    expect((await server.planner.getRecord('activity', activityId)).percentComplete).toBe(20);
  });
});

test('a newly assigned, long unchanged activity arrives with its steps and predecessors', async () => {
  const { planner, project } = server;
  const activity = await createActivity(planner, project);
  const predecessor = await createActivity(planner, project);
  const step = await createStep(planner, activity);
  const link = { predecessorId: predecessor.id, successorId: activity.id, lagHours: 0 };
  await planner.applyChanges([buildCreation('relationship', { ...link, type: 'FS' })]);
  const member = await server.createUser();
  const device = await Device.open(getAccount(member));
  await device.runSync();

  await createAssignment(planner, activity, member.user);
  await device.runSync();

  expect(await getRow(device, 'activity', activity.id)).toBeDefined();
  expect(await getRow(device, 'step', step.id)).toBeDefined();
  expect(await getRow(device, 'activity', predecessor.id)).toBeDefined();
});
