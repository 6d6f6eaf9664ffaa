import { openDevice } from '@/__tests__/support/device';
import { dropAlternateReplies, getRow, setPercent, submitWeek } from '@/__tests__/support/edits';
import { setUpTestServer } from '@/__tests__/support/stack';
import { getLocalToday } from '@/dev/stack';
import {
  dismissRejections,
  keepMine,
  keepTheirs,
  retryRejections,
} from '@/store/mutations/sync-problems';
import { setHours } from '@/store/mutations/time-entries';

import { arrangeAssignedMember, EMPTY_QUEUE } from './assigned-member';

const server = setUpTestServer();
const day = getLocalToday();

function setServerPercent(activityId: string, percentComplete: number) {
  return server.planner.updateRecord('activity', activityId, {
    status: 'in_progress',
    actualStart: day,
    actualFinish: null,
    completedAt: null,
    remainingHours: 40,
    percentComplete,
  });
}

/** The member's 60% conflicts with the planner's 45%. */
async function arrangeConflict() {
  const { device, activityId } = await arrangeAssignedMember(server);
  await device.runMutation(setPercent, { activityId, percent: 60 });
  await setServerPercent(activityId, 45);
  await device.runSync();
  const [conflict] = await device.listConflicts();
  return { device, activityId, conflict };
}

describe('conflicts', () => {
  test('a conflict names the other user and only the differing fields', async () => {
    const { conflict } = await arrangeConflict();

    expect(conflict).toMatchObject({
      differingFields: ['percentComplete'],
      changedBy: { name: server.planner.user.name },
    });
  });

  test('a later edit waits behind the conflict and is merged into it', async () => {
    const { device, activityId } = await arrangeConflict();

    await device.runMutation(setPercent, { activityId, percent: 80 });
    await device.runSync();

    expect(await device.listConflicts()).toMatchObject([{ patch: { percentComplete: 80 } }]);
    expect((await server.planner.getRecord('activity', activityId)).percentComplete).toBe(45);
  });

  test('keeping theirs shows the server’s value', async () => {
    const { device, activityId, conflict } = await arrangeConflict();

    await device.runMutation(keepTheirs, conflict);

    expect(await getRow(device, 'activity', activityId)).toMatchObject({ percentComplete: 45 });
  });

  test.each([
    ['mine', keepMine],
    ['theirs', keepTheirs],
  ])('keeping %s before the next pull shows their other fields', async (_choice, resolve) => {
    const { device, activityId } = await arrangeAssignedMember(server);
    await device.runMutation(setPercent, { activityId, percent: 60 });
    await server.planner.updateRecord('activity', activityId, { name: 'Pour east slab' });
    dropAlternateReplies(device, '/changes');
    await device.runSync();

    await device.runMutation(resolve, (await device.listConflicts())[0]);

    expect(await getRow(device, 'activity', activityId)).toMatchObject({ name: 'Pour east slab' });
  });

  test('resolving a conflict does not bring back an activity that was unassigned', async () => {
    const { device, activityId } = await arrangeConflict();
    const assignments = await server.planner.listRecords('assignment');
    const [assignment] = assignments.filter((candidate) => candidate.activityId === activityId);
    await server.planner.deleteRecord('assignment', assignment.id);
    await device.runSync();

    await device.runMutation(keepTheirs, (await device.listConflicts())[0]);

    expect(await getRow(device, 'activity', activityId)).toBeUndefined();
  });

  test('keeping mine asks again about a version that the user has not seen', async () => {
    const { device, activityId, conflict } = await arrangeConflict();
    await setServerPercent(activityId, 50);
    await device.runSync();

    await device.runMutation(keepMine, conflict);
    await device.runSync();

    expect(await device.listConflicts()).toMatchObject([{ serverRecord: { percentComplete: 50 } }]);
  });

  test('a form that was open while another edit arrived conflicts with it', async () => {
    const { device, activityId } = await arrangeAssignedMember(server);
    const openedRow = await getRow(device, 'activity', activityId);
    await setServerPercent(activityId, 45);
    await device.runSync();

    await device.runMutation(setPercent, { activityId, percent: 60, openedRow });
    await device.runSync();

    expect(await device.listConflicts()).toHaveLength(1);
  });

  test('a submit waits until the conflict on one of its entries is resolved', async () => {
    const { member, device, activityId } = await arrangeAssignedMember(server);
    const otherDevice = await openDevice(member);
    await otherDevice.runMutation(setHours, { activityId, day, hours: 4 });
    await otherDevice.runSync();
    await device.runMutation(setHours, { activityId, day, hours: 8 });
    await device.runMutation(submitWeek, day);
    await device.runSync();
    expect(await member.listRecords('timesheet')).toMatchObject([{ state: 'open' }]);

    await device.runMutation(keepMine, (await device.listConflicts())[0]);
    await device.runSync();

    expect(await member.listRecords('timesheet')).toMatchObject([{ state: 'submitted' }]);
  });
});

describe('rejections', () => {
  async function arrangeRejection() {
    const { member, device, activityId } = await arrangeAssignedMember(server);
    await device.runMutation(setPercent, { activityId, percent: 60 });
    const [assignment] = await member.listRecords('assignment');
    await server.planner.deleteRecord('assignment', assignment.id);
    await device.runSync();
    return { device, activityId, assignment };
  }

  test('a rejection keeps its values and the activity’s name after the activity is gone', async () => {
    const { device, activityId } = await arrangeRejection();

    expect(await getRow(device, 'activity', activityId)).toBeUndefined();
    expect(await device.listRejections()).toMatchObject([
      { patch: { percentComplete: 60 }, subject: { activity: { name: 'Pour base slab' } } },
    ]);
  });

  test('a retry is applied once its cause is gone', async () => {
    const { device, activityId, assignment } = await arrangeRejection();
    await server.planner.updateRecord('assignment', assignment.id, { isDeleted: false });

    await device.runMutation(retryRejections, 'all');
    await device.runSync();

    expect((await server.planner.getRecord('activity', activityId)).percentComplete).toBe(60);
  });

  test('a dismissed rejection leaves the queue empty', async () => {
    const { device } = await arrangeRejection();

    await device.runMutation(dismissRejections, 'all');

    expect(await device.getQueueCounts()).toEqual(EMPTY_QUEUE);
  });
});
