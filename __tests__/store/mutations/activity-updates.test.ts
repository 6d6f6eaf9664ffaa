import { openDevice } from '@/__tests__/support/device';
import { IN_PROGRESS, NOT_STARTED } from '@/__tests__/support/progress';
import { setUpTestServer } from '@/__tests__/support/stack';
import { buildCreation, createActivity, createAssignment, getLocalToday } from '@/dev/stack';
import { addDays } from '@/domain/dates';
import type { Activity, RelationshipType } from '@/domain/records';
import { saveAssignmentProgress } from '@/store/mutations/assignment-progress';
import { saveProgress, saveStatus } from '@/store/mutations/progress';
import { getAwaitedPredecessors } from '@/store/queries/readiness';

const server = setUpTestServer();
const tomorrow = addDays(getLocalToday(), 1);

async function openMemberDevice(overrides: Partial<Activity> = {}) {
  const member = await server.createUser();
  const activity = await createActivity(server.planner, server.project, overrides, [member.user]);
  return { device: await openDevice(member), activity, activityId: activity.id };
}

async function createPredecessor(successorId: string, ...types: RelationshipType[]) {
  const { id: predecessorId } = await createActivity(server.planner, server.project);
  await server.planner.applyChanges(
    types.map((type) =>
      buildCreation('relationship', { predecessorId, successorId, type, lagHours: 0 }),
    ),
  );
  return predecessorId;
}

it('undoes a status change with the progress that it returned', async () => {
  const { device, activityId } = await openMemberDevice(IN_PROGRESS);
  const progress = await device.runMutation(saveStatus, { activityId, status: 'completed' });
  await device.runSync();

  await device.runMutation(saveProgress, { activityId, progress });
  await device.runSync();

  expect(await server.planner.getRecord('activity', activityId)).toMatchObject(IN_PROGRESS);
});

it('queues nothing for unchanged progress', async () => {
  const { device, activityId } = await openMemberDevice();

  await device.runMutation(saveProgress, { activityId, progress: NOT_STARTED });

  expect(await device.getQueueCounts()).toMatchObject({ pendingCount: 0 });
});

it('refuses a future actual start', async () => {
  const { device, activityId } = await openMemberDevice();
  const progress = { ...IN_PROGRESS, actualStart: tomorrow };

  await expect(device.runMutation(saveProgress, { activityId, progress })).rejects.toThrow(
    'Actual start cannot be in the future',
  );
});

it('saves a percent on an activity whose saved actual start is in the future', async () => {
  const { device, activity, activityId } = await openMemberDevice({
    ...IN_PROGRESS,
    actualStart: tomorrow,
  });

  await device.runMutation(saveProgress, {
    activityId,
    progress: { ...activity, percentComplete: 50 },
  });

  expect(await device.getQueueCounts()).toMatchObject({ pendingCount: 1 });
});

it('refuses progress on a related activity that the member is not assigned to', async () => {
  const { device, activityId } = await openMemberDevice();
  const predecessorId = await createPredecessor(activityId, 'FS');
  await device.runSync();

  await expect(
    device.runMutation(saveStatus, { activityId: predecessorId, status: 'completed' }),
  ).rejects.toThrow('You are not assigned to this activity');
});

it('refuses a member’s edit of another resource', async () => {
  const { device, activity } = await openMemberDevice();
  const assignment = await createAssignment(server.planner, activity, server.planner.user);
  await device.runSync();
  const progress = { remainingUnits: 1, actualStart: null, actualFinish: null };

  await expect(
    device.runMutation(saveAssignmentProgress, { assignment, progress }),
  ).rejects.toThrow('Only a lead or a planner can update other resources.');
});

it('awaits a predecessor with two relationships once, for its finish', async () => {
  const { device, activityId } = await openMemberDevice();
  const predecessorId = await createPredecessor(activityId, 'SS', 'FS');
  await device.runSync();

  const awaitedByActivityId = await device.runQuery(getAwaitedPredecessors, [activityId]);

  expect(awaitedByActivityId.get(activityId)).toMatchObject([
    { id: predecessorId, awaitedEvent: 'finish' },
  ]);
});
