import { openDevice } from '@/__tests__/support/device';
import { Planning } from '@/__tests__/support/planning';
import { setUpTestServer } from '@/__tests__/support/stack';
import { createTimeEntries, getLocalToday, KNOWN_ADDRESSES, waitUntil } from '@/dev/stack';
import { deleteActivity } from '@/store/mutations/activity-plan';
import { assignInBulk, unassignInBulk } from '@/store/mutations/bulk-assignment';
import { saveUser } from '@/store/mutations/people';
import { deleteWbsNode } from '@/store/mutations/wbs';

const server = setUpTestServer();
let device, planning, member;

async function syncWithoutProblems() {
  expect(await device.runSync()).toBeNull();
  expect(await device.listRejections()).toEqual([]);
  expect(await device.listConflicts()).toEqual([]);
}

beforeEach(async () => {
  member = await server.createUser();
  device = await openDevice(server.planner);
  planning = new Planning(device);
});

it('syncs a whole project that was created offline', async () => {
  device.setOnline(false);
  const project = await planning.addProject('Offline depot');
  const civil = await planning.addNode(project, 'Civil');
  const wetWell = await planning.addNode(project, 'Wet well', civil.id);
  const excavation = await planning.addActivity(project, { name: 'Excavate', wbsId: civil.id });
  await planning.addActivity(project, {
    wbsId: wetWell.id,
    resourceIds: [member.user.resourceId],
    steps: [planning.createStep('Set forms', 3), planning.createStep('Pour')],
    predecessors: [planning.createPredecessor(excavation, 'SS')],
  });
  expect(await device.runSync()).toBe('offline');

  device.setOnline(true);
  await syncWithoutProblems();

  const listNames = async (entity) =>
    (await member.listRecords(entity)).map(({ name }) => name).sort();
  expect(await listNames('project')).toEqual(['Offline depot']);
  expect(await listNames('wbsNode')).toEqual(['Civil', 'Offline depot', 'Wet well']);
  expect(await listNames('activity')).toEqual(['Excavate', 'Pour base slab']);
  expect(await listNames('step')).toEqual(['Pour', 'Set forms']);
  expect(await member.listRecords('relationship')).toMatchObject([{ type: 'SS' }]);
  expect(await member.listRecords('assignment')).toMatchObject([
    { resourceId: member.user.resourceId },
  ]);
});

it('keeps the logged hours of a deleted activity', async () => {
  const { activityId } = await planning.addActivity(server.project, {
    resourceIds: [member.user.resourceId],
  });
  await device.runSync();
  await createTimeEntries(member, [{ activityId, day: getLocalToday(), hours: 6 }]);

  await device.runMutation(deleteActivity, activityId);
  await syncWithoutProblems();

  expect(await member.listRecords('activity')).toEqual([]);
  expect(await member.listRecords('timeEntry')).toMatchObject([
    { hours: 6, activityName: 'Pour base slab' },
  ]);
});

it('assigns a person again after a bulk unassignment', async () => {
  const node = await planning.addNode(server.project, 'Reassigned');
  await planning.addActivity(server.project, { wbsId: node.id });
  const scope = { projectId: server.project.id, wbsId: node.id, sourceResourceId: null };
  const input = { scope, resourceIds: [member.user.resourceId] };

  for (const mutation of [assignInBulk, unassignInBulk, assignInBulk]) {
    await device.runMutation(mutation, input);
    await syncWithoutProblems();
  }

  expect(await member.listRecords('activity')).toHaveLength(1);
});

it('syncs the deletion of a node with descendants', async () => {
  const parent = await planning.addNode(server.project, 'Parent');
  const child = await planning.addNode(server.project, 'Child', parent.id);
  await device.runSync();

  await device.runMutation(deleteWbsNode, parent);
  await syncWithoutProblems();

  expect(await server.planner.getRecord('wbsNode', child.id)).toMatchObject({ isDeleted: true });
});

it('syncs a change from a task to a milestone', async () => {
  const { activityId } = await planning.addActivity(server.project);
  await device.runSync();

  await planning.savePlan(await planning.getPlan(activityId), { type: 'milestone' });
  await syncWithoutProblems();

  expect(await server.planner.getRecord('activity', activityId)).toMatchObject({
    type: 'milestone',
    remainingHours: 0,
  });
});

it('receives the coordinates of a saved address', async () => {
  const [{ address, lat, lon }] = KNOWN_ADDRESSES;
  const { activityId } = await planning.addActivity(server.project, {
    location: { text: address, coordinates: null },
  });

  const activity = await waitUntil('the coordinates', async () => {
    await device.runSync();
    const plan = await planning.getPlan(activityId);
    return plan.activity.lat !== null && plan.activity;
  });

  expect(activity).toMatchObject({ lat, lon });
});

it("renames a person's resource with them", async () => {
  const fields = { ...member.user, name: 'Maria Reyes', role: 'lead' };

  await device.runMutation(saveUser, { original: member.user, fields });
  await syncWithoutProblems();

  expect(await member.getRecord('resource', member.user.resourceId)).toMatchObject({
    name: 'Maria Reyes',
  });
});

it.each([{ role: 'member' }, { isLicenseActive: false }])(
  'refuses %j for the last active planner',
  async (changes) => {
    const original = server.planner.user;

    await expect(
      device.runMutation(saveUser, { original, fields: { ...original, ...changes } }),
    ).rejects.toThrow('Make someone else an active planner first');
  },
);

it("refuses a planner's mutation on a member's device", async () => {
  const memberPlanning = new Planning(await openDevice(member));

  await expect(memberPlanning.addProject()).rejects.toThrow('Only a planner');
});
