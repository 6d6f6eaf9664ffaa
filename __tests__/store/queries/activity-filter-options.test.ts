import { LocalSchedule } from '@/__tests__/support/local-schedule';
import type { RecordFilterField } from '@/domain/activity-filters';
import { listFilterOptions } from '@/store/queries/activity-filter-options';

let schedule: LocalSchedule;

beforeEach(async () => {
  schedule = await LocalSchedule.open();
});

async function listLabels(field: RecordFilterField, project = null) {
  const options = await schedule.device.runQuery((context) =>
    listFilterOptions(context, field, project),
  );
  return options.map((option) => option.label);
}

test('WBS options are the nodes above listed activities, in tree order', async () => {
  const wbsId = await schedule.addWbsNode('Wet well', await schedule.addWbsNode('Structures'));
  await schedule.addWbsNode('Unused');
  await schedule.addActivities([{ wbsId }]);

  expect(await listLabels('wbs')).toEqual(['Riverside', 'Structures', 'Wet well']);
});

test('locations appear once, with their numbers in order', async () => {
  await schedule.addActivities(
    ['Gate 10', 'Gate 2', 'Gate 2', null].map((locationText) => ({ locationText })),
  );

  expect(await listLabels('location')).toEqual(['Gate 2', 'Gate 10']);
});

test('primary resources are those of the chosen project', async () => {
  const [mariaId, devId] = await schedule.addRecords(
    'resource',
    ['Maria', 'Dev'].map((name) => ({ name, code: '', type: 'labor' })),
  );
  await schedule.addActivities([{ primaryResourceId: mariaId }]);
  await schedule.addActivities([{ primaryResourceId: devId }], await schedule.addProject('Outage'));

  expect(await listLabels('primaryResource', { value: schedule.project.id, label: '' })).toEqual([
    'Maria',
  ]);
});

test('a primary resource that is linked to a person has the person’s name', async () => {
  const [resourceId] = await schedule.addRecords('resource', [
    { name: 'Foreman', code: '', type: 'labor' },
  ]);
  await schedule.addRecords('user', [
    {
      name: 'Maria',
      email: 'maria@example.test',
      role: 'member',
      resourceId,
      isLicenseActive: true,
    },
  ]);
  await schedule.addActivities([{ primaryResourceId: resourceId }]);

  expect(await listLabels('primaryResource')).toEqual(['Maria']);
});

test('a member is offered only the projects of assigned work', async () => {
  const [activityId] = await schedule.addActivities([{}]);
  await schedule.assignUser(activityId);
  await schedule.addActivities([{}], await schedule.addProject('Outage'));
  await schedule.setRole('member');

  expect(await listLabels('project')).toEqual(['Riverside']);
});
