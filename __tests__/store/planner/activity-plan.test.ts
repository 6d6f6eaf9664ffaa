import { openDemoDevice } from '@/__tests__/support/device';
import { Planning } from '@/__tests__/support/planning';
import { deleteActivity } from '@/store/mutations/activity-plan';
import { saveStatus } from '@/store/mutations/progress';
import { createUpdateEdit, saveEdits } from '@/store/mutations/record-edits';
import { listProjectSummaries } from '@/store/queries/projects';

const WORK_WEEK = { plannedStart: '2027-01-11', plannedFinish: '2027-01-15' };

let device, planning, project;

beforeEach(async () => {
  device = await openDemoDevice();
  planning = new Planning(device);
  project = await planning.addProject();
});

it('derives the ID and the duration from the name and dates alone', async () => {
  const { activity } = await planning.addActivity(project, { name: '  Set forms ', ...WORK_WEEK });

  expect(activity).toMatchObject({
    name: 'Set forms',
    code: 'A1000',
    originalDurationHours: 40,
    remainingHours: 40,
  });
});

it('assigns a new demo activity to the user', async () => {
  const { activity, resources } = await planning.addActivity(project);

  const resourceId = await device.runQuery(async ({ user }) => user.resourceId);
  expect(resources.map(({ resource }) => resource.id)).toEqual([resourceId]);
  expect(activity.primaryResourceId).toBe(resourceId);
});

it('refuses an ID that the project already has', async () => {
  await planning.addActivity(project);

  await expect(planning.addActivity(project, { code: ' A1000 ' })).rejects.toThrow(
    'Another activity in this project has this ID',
  );
});

it('resets the remaining duration of unstarted work when the duration changes', async () => {
  const plan = await planning.addActivity(project, WORK_WEEK);

  const { activity } = await planning.savePlan(plan, { durationText: '12,5' });

  expect(activity).toMatchObject({ originalDurationHours: 12.5, remainingHours: 12.5 });
});

it('keeps the remaining duration of started work when the duration changes', async () => {
  const { activityId } = await planning.addActivity(project, WORK_WEEK);
  await device.runMutation(saveStatus, { activityId, status: 'in_progress' });

  const { activity } = await planning.savePlan(await planning.getPlan(activityId), {
    durationText: '80',
  });

  expect(activity).toMatchObject({ status: 'in_progress', remainingHours: 40 });
});

it('keeps an imported duration with more decimals than its input shows', async () => {
  const { activityId } = await planning.addActivity(project);
  await device.runMutation(saveEdits, [
    createUpdateEdit('activity', activityId, { originalDurationHours: 40 / 3 }),
  ]);

  const { activity } = await planning.savePlan(await planning.getPlan(activityId), {
    name: 'Renamed',
  });

  expect(activity.originalDurationHours).toBeCloseTo(40 / 3, 10);
});

it('does not write back a field that changed while the form was open', async () => {
  const openedPlan = await planning.addActivity(project);
  await planning.savePlan(openedPlan, { location: { text: 'Gate 2', coordinates: null } });

  const { activity } = await planning.savePlan(openedPlan, { name: 'Pour walls' });

  expect(activity).toMatchObject({ name: 'Pour walls', locationText: 'Gate 2' });
});

it('reorders, removes and inserts steps in one save', async () => {
  const [forms, rebar, pour, cure] = ['Forms', 'Rebar', 'Pour', 'Cure'].map((name) =>
    planning.createStep(name),
  );
  const plan = await planning.addActivity(project, { steps: [forms, rebar, pour] });

  const { steps } = await planning.savePlan(plan, { steps: [pour, cure, forms] });

  expect(steps.map((step) => step.name)).toEqual(['Pour', 'Cure', 'Forms']);
});

describe('predecessors', () => {
  let first, second, third;

  beforeEach(async () => {
    first = await planning.addActivity(project);
    second = await planning.addActivity(project, {
      predecessors: [planning.createPredecessor(first)],
    });
    third = await planning.addActivity(project, {
      predecessors: [planning.createPredecessor(second)],
    });
  });

  it('refuses a cycle, names the predecessor and saves nothing', async () => {
    const changes = { name: 'Renamed', predecessors: [planning.createPredecessor(third)] };

    await expect(planning.savePlan(first, changes)).rejects.toThrow(
      'A1020: This link would make an activity wait on itself',
    );
    expect((await planning.getPlan(first.activityId)).activity.name).toBe('Pour base slab');
  });

  it('refuses the same link twice', async () => {
    const predecessors = [planning.createPredecessor(first), planning.createPredecessor(first)];

    await expect(planning.savePlan(third, { predecessors })).rejects.toThrow(
      'already have this link',
    );
  });

  it('ignores a path through a deleted activity', async () => {
    await device.runMutation(deleteActivity, second.activityId);

    const { predecessors } = await planning.savePlan(first, {
      predecessors: [planning.createPredecessor(third)],
    });

    expect(predecessors.map(({ activity }) => activity.code)).toEqual(['A1020']);
  });
});

it("weights a project's percent by the original duration of its tasks", async () => {
  const { activityId } = await planning.addActivity(project, { durationText: '10' });
  await planning.addActivity(project, { durationText: '30' });
  await planning.addActivity(project, { durationText: '1000', type: 'summary' });
  await device.runMutation(saveStatus, { activityId, status: 'completed' });

  const [summary] = await device.runQuery(listProjectSummaries);

  expect(summary).toMatchObject({ activityCount: 3, percentComplete: 25 });
});
