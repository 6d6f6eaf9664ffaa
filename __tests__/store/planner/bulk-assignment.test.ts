import { openDemoDevice } from '@/__tests__/support/device';
import { Planning } from '@/__tests__/support/planning';
import { assignInBulk, unassignInBulk } from '@/store/mutations/bulk-assignment';
import { deleteResource } from '@/store/mutations/people';
import { getActivityPlan } from '@/store/queries/activity-plan';
import { listAssignmentRules } from '@/store/queries/assignment-scopes';

let device, planning, project, civil, wetWell, maria, carpenters, plans;

function createInput(scope) {
  return {
    scope: { projectId: project.id, wbsId: null, sourceResourceId: null, ...scope },
    resourceIds: [maria.id],
  };
}

async function listAssignedNames() {
  const savedPlans = await Promise.all(plans.map((plan) => planning.getPlan(plan.activityId)));
  return savedPlans
    .filter((plan) => plan.resources.some(({ resource }) => resource.id === maria.id))
    .map((plan) => plan.activity.name);
}

beforeEach(async () => {
  device = await openDemoDevice();
  planning = new Planning(device);
  project = await planning.addProject();
  civil = await planning.addNode(project, 'Civil');
  wetWell = await planning.addNode(project, 'Wet well', civil.id);
  maria = await planning.addResource('Maria Ortiz');
  carpenters = await planning.addResource('Carpenters');
  plans = [
    await planning.addActivity(project, { name: 'Fence', wbsId: civil.id }),
    await planning.addActivity(project, {
      name: 'Forms',
      wbsId: wetWell.id,
      resourceIds: [carpenters.id],
    }),
    await planning.addActivity(project, { name: 'Roof', resourceIds: [carpenters.id] }),
  ];
});

it('assigns the activities of a node and of its descendants', async () => {
  await device.runMutation(assignInBulk, createInput({ wbsId: civil.id }));

  expect(await listAssignedNames()).toEqual(['Fence', 'Forms']);
});

it('assigns the activities of another resource', async () => {
  await device.runMutation(assignInBulk, createInput({ sourceResourceId: carpenters.id }));

  expect(await listAssignedNames()).toEqual(['Forms', 'Roof']);
});

it('adds neither a rule nor an assignment twice', async () => {
  await device.runMutation(assignInBulk, createInput({ wbsId: civil.id }));

  const addedCount = await device.runMutation(assignInBulk, createInput({ wbsId: civil.id }));

  expect(addedCount).toBe(0);
  expect(await device.runQuery(listAssignmentRules, project.id)).toMatchObject([
    { resourceId: maria.id, wbsId: civil.id, sourceResourceId: null },
  ]);
});

it('unassigns within the scope and deletes the rules inside it', async () => {
  await device.runMutation(assignInBulk, createInput({ wbsId: wetWell.id }));
  await planning.savePlan(plans[2], { resourceIds: [maria.id] });

  await device.runMutation(unassignInBulk, createInput({ wbsId: civil.id }));

  expect(await listAssignedNames()).toEqual(['Roof']);
  expect(await device.runQuery(listAssignmentRules, project.id)).toEqual([]);
});

it('clears the primary resource that it unassigns', async () => {
  await planning.savePlan(plans[0], { resourceIds: [maria.id], primaryResourceId: maria.id });

  await device.runMutation(unassignInBulk, createInput({ wbsId: civil.id }));

  expect((await planning.getPlan(plans[0].activityId)).activity.primaryResourceId).toBeNull();
});

it("gives a new activity the people of its ancestors' rules", async () => {
  await device.runMutation(assignInBulk, createInput({ wbsId: civil.id }));
  const plan = await device.runQuery(getActivityPlan, { projectId: project.id, wbsId: wetWell.id });

  plans.push(await planning.savePlan(plan, { name: 'Walls' }));

  expect(await listAssignedNames()).toContain('Walls');
});

it('keeps a resource that is assigned', async () => {
  await expect(device.runMutation(deleteResource, carpenters.id)).rejects.toThrow(
    'assigned to work',
  );
});
