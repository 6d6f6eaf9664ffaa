import { openDemoDevice } from '@/__tests__/support/device';
import { Planning } from '@/__tests__/support/planning';
import { deleteWbsNode, moveWbsNode, reorderWbsNode, setNodeLocation } from '@/store/mutations/wbs';
import { flattenWbsTree } from '@/utils/wbs-tree';

let device, planning, project, civil, wetWell, electrical;

async function listOutline() {
  const nodes = flattenWbsTree(await planning.listNodes(project), project.wbsRootId);
  return nodes.map(({ depth, name }) => `${depth} ${name}`);
}

beforeEach(async () => {
  device = await openDemoDevice();
  planning = new Planning(device);
  project = await planning.addProject();
  civil = await planning.addNode(project, 'Civil');
  wetWell = await planning.addNode(project, 'Wet well', civil.id);
  electrical = await planning.addNode(project, 'Electrical');
});

it("joins a node's code to those above it", async () => {
  expect(wetWell.path).toBe('1.1');
});

it('moves a node to the end of its new parent', async () => {
  await device.runMutation(moveWbsNode, { node: electrical, parentId: civil.id });

  expect(await listOutline()).toEqual(['0 Civil', '1 Wet well', '1 Electrical']);
});

it('refuses to move a node under its own descendant', async () => {
  await expect(
    device.runMutation(moveWbsNode, { node: civil, parentId: wetWell.id }),
  ).rejects.toThrow('cannot be moved under itself');
});

it('moves a node up among its siblings', async () => {
  await device.runMutation(reorderWbsNode, { node: electrical, offset: -1 });

  expect(await listOutline()).toEqual(['0 Electrical', '0 Civil', '1 Wet well']);
});

it('deletes a node with its empty descendants', async () => {
  await device.runMutation(deleteWbsNode, civil);

  expect(await planning.listNodes(project)).toHaveLength(2);
});

it('keeps a node whose descendant has an activity', async () => {
  await planning.addActivity(project, { wbsId: wetWell.id });

  await expect(device.runMutation(deleteWbsNode, civil)).rejects.toThrow('activities first');
});

describe('setNodeLocation', () => {
  const location = { text: 'Gate 2', coordinates: { lat: 45.5, lon: -122.7 } };
  let plans;

  async function listLocations() {
    const savedPlans = await Promise.all(plans.map((plan) => planning.getPlan(plan.activityId)));
    return savedPlans.map(({ activity }) => activity.locationText);
  }

  beforeEach(async () => {
    plans = [
      await planning.addActivity(project, { wbsId: wetWell.id }),
      await planning.addActivity(project, {
        wbsId: civil.id,
        location: { text: 'Yard', coordinates: null },
      }),
      await planning.addActivity(project, { wbsId: electrical.id }),
    ];
  });

  it('fills only the missing locations of the subtree', async () => {
    await device.runMutation(setNodeLocation, { node: civil, location, shouldReplace: false });

    expect(await listLocations()).toEqual(['Gate 2', 'Yard', null]);
  });

  it('replaces existing locations on request', async () => {
    await device.runMutation(setNodeLocation, { node: civil, location, shouldReplace: true });

    expect(await listLocations()).toEqual(['Gate 2', 'Gate 2', null]);
  });
});
