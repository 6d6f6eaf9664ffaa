import {
  buildCompletedProgress,
  buildStartedProgress,
  getDay,
  LocalSchedule,
  planDays,
} from '@/__tests__/support/local-schedule';
import { EMPTY_FILTERS } from '@/domain/activity-filters';
import { addDays } from '@/domain/dates';
import { saveStar } from '@/store/mutations/stars';
import { getActivityList } from '@/store/queries/activity-list';

let schedule: LocalSchedule;

beforeEach(async () => {
  schedule = await LocalSchedule.open();
});

function getList(filters = {}, input = {}) {
  return schedule.device.runQuery(getActivityList, {
    view: 'active',
    completedScopeDays: 30,
    maxRowCount: 50,
    filters: { ...EMPTY_FILTERS, ...filters },
    ...input,
  });
}

async function listNames(filters = {}, input = {}) {
  return (await getList(filters, input)).rows.map((row) => row.name);
}

function createChoice(value: string) {
  return { value, label: value };
}

describe('groups and due dates', () => {
  beforeEach(() =>
    schedule.addActivities([
      { name: 'day 31', ...planDays(1, 31) },
      { name: 'day 30', ...planDays(1, 30) },
      { name: 'day 8', ...planDays(1, 8) },
      { name: 'day 7', ...planDays(1, 7) },
      { name: 'today', ...planDays(-2, 0), ...buildStartedProgress(2) },
      { name: 'starting', ...planDays(0, 40) },
      { name: 'late', ...planDays(-5, -1) },
      { name: 'finished late', ...planDays(-5, -2), ...buildCompletedProgress(1) },
    ]),
  );

  test('overdue work comes first, then work starting today, then the rest by due date', async () => {
    expect(await listNames()).toEqual([
      'late',
      'starting',
      'today',
      'day 7',
      'day 8',
      'day 30',
      'day 31',
    ]);
  });

  test('a page is the start of the list, and the counts cover all of it', async () => {
    const list = await getList({}, { maxRowCount: 2 });

    expect(list.rows.map((row) => row.name)).toEqual(['late', 'starting']);
    expect(list.groups.map((group) => group.count)).toEqual([1, 1, 1, 1, 2, 1]);
    expect(list.counts).toMatchObject({
      active: 7,
      completed: 1,
      inProgress: 1,
      dueIn7Days: 2,
      overdue: 1,
    });
  });

  test.each([
    ['overdue', ['late']],
    ['today', ['today']],
    ['next7Days', ['today', 'day 7']],
    ['next30Days', ['today', 'day 7', 'day 8', 'day 30']],
  ])('the due filter %s', async (due, expectedNames) => {
    expect(await listNames({ due })).toEqual(expectedNames);
  });

  test('completed work is never overdue', async () => {
    expect(await listNames({ due: 'overdue' }, { view: 'completed' })).toEqual([]);
  });
});

describe('search', () => {
  test.each([
    ['beton', 'Béton armé'],
    ['  ARME   BÉTON ', 'Béton armé'],
    ['сварка', 'СВАРКА труб'],
    ['οδος', 'ΟΔΌΣ Α'],
    ['strasse', 'Straße räumen'],
    ['配管', '配管工事'],
    ['%', 'Test at 50% load'],
    ['_', 'Flush line_2'],
    ["' or 1=1", "Label ' or 1=1"],
  ])('%j finds only %j', async (search, name) => {
    await schedule.addActivities([{ name }, { name: 'Pour slab' }]);

    expect(await listNames({ search })).toEqual([name]);
  });

  test('words match the ID, the name and the WBS together', async () => {
    const wbsId = await schedule.addWbsNode('Wet well');
    await schedule.addActivities([
      { name: 'Pour slab', code: 'A1210', wbsId },
      { name: 'Pour walls', code: 'B1', wbsId },
      { name: 'Pour floor', code: 'A1211' },
    ]);

    expect(await listNames({ search: 'a121 pour well' })).toEqual(['Pour slab']);
  });
});

describe('filters', () => {
  test('a WBS node includes its descendants', async () => {
    const parentId = await schedule.addWbsNode('Structures');
    const grandchildId = await schedule.addWbsNode(
      'Base',
      await schedule.addWbsNode('Wet well', parentId),
    );
    await schedule.addActivities([
      { name: 'own', wbsId: parentId },
      { name: 'nested', wbsId: grandchildId },
      { name: 'outside' },
    ]);

    expect(await listNames({ wbs: createChoice(parentId) })).toEqual(['own', 'nested']);
  });

  test('location, primary resource and status combine', async () => {
    const match = {
      locationText: 'Gate 2',
      primaryResourceId: 'maria',
      ...buildStartedProgress(1),
    };
    await schedule.addActivities([
      { ...match, name: 'match' },
      { ...match, locationText: 'Gate 1' },
      { ...match, primaryResourceId: 'dev' },
      { ...match, status: 'not_started' },
    ]);

    const filters = {
      location: createChoice('Gate 2'),
      primaryResource: createChoice('maria'),
      status: 'in_progress',
    };
    expect(await listNames(filters)).toEqual(['match']);
  });

  test('a removed star no longer matches', async () => {
    const [activityId] = await schedule.addActivities([{}]);
    await schedule.device.runMutation(saveStar, { activityId, isStarred: true });
    await schedule.device.runMutation(saveStar, { activityId, isStarred: false });

    expect(await listNames({ isStarred: true })).toEqual([]);
  });
});

describe('who lists what', () => {
  beforeEach(async () => {
    const [assignedId, unassignedId] = await schedule.addActivities([
      { name: 'assigned' },
      { name: 'unassigned' },
      { isDeleted: true },
    ]);
    await schedule.assignUser(assignedId);
    await schedule.assignUser(unassignedId, { isDeleted: true });
  });

  async function addArchivedActivity() {
    const project = await schedule.addProject('Old works', { isArchived: true });
    const [activityId] = await schedule.addActivities([{ name: 'archived' }], project);
    await schedule.assignUser(activityId);
    return project;
  }

  test.each(['member', 'lead'] as const)(
    'a %s lists assigned work of open projects',
    async (role) => {
      await addArchivedActivity();
      await schedule.setRole(role);

      expect(await listNames()).toEqual(['assigned']);
    },
  );

  test('a planner lists everyone’s work', async () => {
    expect(await listNames()).toEqual(['assigned', 'unassigned']);
  });

  test('Mine limits a planner to assigned work', async () => {
    expect(await listNames({ isMine: true })).toEqual(['assigned']);
  });

  test('a planner lists an archived project by filtering for it', async () => {
    const project = await addArchivedActivity();

    expect(await listNames()).not.toContain('archived');
    expect(await listNames({ project: createChoice(project.id) })).toEqual(['archived']);
  });
});

describe('look-ahead', () => {
  test('lists the work that overlaps the three weeks', async () => {
    const { lookAheadStart } = await getList();
    const planDates = (start: number, finish: number) => ({
      plannedStart: addDays(lookAheadStart, start),
      plannedFinish: addDays(lookAheadStart, finish),
    });
    await schedule.addActivities([
      { name: 'before', ...planDates(-5, -1) },
      { name: 'first day', ...planDates(-5, 0) },
      { name: 'throughout', ...planDates(-9, 40) },
      { name: 'last day', ...planDates(20, 25) },
      { name: 'after', ...planDates(21, 25) },
    ]);

    expect(await listNames({}, { view: 'lookAhead' })).toEqual([
      'throughout',
      'first day',
      'last day',
    ]);
  });

  test('late work in progress runs from its actual start until today', async () => {
    await schedule.addActivities([{ ...planDays(-40, -30), ...buildStartedProgress(35) }]);

    const { rows } = await getList({}, { view: 'lookAhead' });

    expect(rows).toMatchObject([{ workStart: getDay(-35), workFinish: getDay(0) }]);
  });
});

test('the Completed view lists the latest work first', async () => {
  await schedule.addActivities(
    [29, 31, 0, 5].map((days) => ({ name: `${days} days ago`, ...buildCompletedProgress(days) })),
  );

  expect(await listNames({}, { view: 'completed' })).toEqual([
    '0 days ago',
    '5 days ago',
    '29 days ago',
  ]);
});
