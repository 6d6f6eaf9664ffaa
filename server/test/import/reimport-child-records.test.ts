import { beforeEach, describe, expect, test } from 'vitest';
import { getAssignmentKey } from '../../../domain/natural-keys';
import { getNaturalId } from '../../src/sync/natural-id';
import { buildDeletion } from '../sync/support/changes';
import { createUserDevice } from '../sync/support/site';
import { useImportFixture } from './import-fixture';
import { PUMP_STATION } from './schedule-files';

const { server, importFile, editRecord, createRecord, findActivity, findRecord, listRecords } =
  useImportFixture();

beforeEach(() => importFile(PUMP_STATION));

describe.each([
  {
    entity: 'step',
    filter: { name: 'Dig to formation' },
    appValues: { percent: 40 },
    fileValues: { percent: 10 },
    table: 'TASKPROC',
    row: { proc_id: 42 },
    rowValues: { complete_pct: 10 },
  },
  {
    entity: 'notebookTopic',
    filter: { topic: 'Safety' },
    appValues: { body: 'From the field' },
    fileValues: { body: 'From the office' },
    table: 'TASKMEMO',
    row: { memo_id: 1 },
    rowValues: { task_memo: 'From the office' },
  },
  {
    entity: 'activityCode',
    filter: { value: 'CIV - Civil' },
    appValues: { value: 'Other' },
    fileValues: { value: 'MEC - Mechanical' },
    table: 'TASKACTV',
    row: { task_id: 102 },
    rowValues: { actv_code_id: 63 },
  },
  {
    entity: 'udfValue',
    filter: { value: 'PTW-0042' },
    appValues: { value: 'PTW-1' },
    fileValues: { value: 'PTW-2' },
    table: 'UDFVALUE',
    row: { udf_type_id: 71 },
    rowValues: { udf_text: 'PTW-2' },
  },
  {
    entity: 'assignment',
    filter: { remainingUnits: 160 },
    appValues: { remainingUnits: 100 },
    fileValues: { remainingUnits: 150 },
    table: 'TASKRSRC',
    row: { task_id: 103 },
    rowValues: { remain_qty: 150 },
  },
])('$entity', ({ entity, filter, appValues, fileValues, table, row, rowValues }) => {
  const changedFile = PUMP_STATION.update(table, row, rowValues);
  const fileWithoutRow = PUMP_STATION.remove(table, row);

  test.each([
    ['keeps an edit that the file has not changed', appValues, PUMP_STATION, [], appValues, 0],
    ['takes a change that only the file made', {}, changedFile, [], fileValues, 0],
    ['keeps the edit where both changed', appValues, changedFile, [], appValues, 1],
    [
      'takes the file’s change where the planner chose it',
      appValues,
      changedFile,
      'all',
      fileValues,
      1,
    ],
    ['is removed when the file drops it', {}, fileWithoutRow, [], { isDeleted: true }, 0],
    [
      'stays when the file drops it after an edit',
      appValues,
      fileWithoutRow,
      [],
      { isDeleted: false },
      1,
    ],
    [
      'stays deleted after a deletion in the app',
      { isDeleted: true },
      PUMP_STATION,
      [],
      { isDeleted: true },
      0,
    ],
  ])('%s', async (_, patch, file, fileWins, expectedValues, expectedConflictCount) => {
    const { id } = await editRecord(entity, filter, patch);

    const { conflicts } = await importFile(file, { fileWins });

    expect(await findRecord(entity, { id })).toMatchObject(expectedValues);
    expect(conflicts.count).toBe(expectedConflictCount);
  });
});

test('a step keeps its progress when the file renames it', async () => {
  await editRecord('step', { name: 'Dig to formation' }, { percent: 40 });

  await importFile(PUMP_STATION.update('TASKPROC', { proc_id: 42 }, { proc_name: 'Dig' }));

  expect(await findRecord('step', { name: 'Dig' })).toMatchObject({ percent: 40 });
});

describe('an activity deleted in the app', () => {
  async function deleteExcavation() {
    const planner = await createUserDevice(server, 'planner');
    await planner.apply(buildDeletion('activity', await findActivity('A1010')));
  }

  test('comes back with the children deleted with it', async () => {
    await deleteExcavation();

    await importFile(PUMP_STATION);

    expect(await listRecords('step')).toHaveLength(2);
  });

  test('comes back with its children after a file that lacks it', async () => {
    await deleteExcavation();
    await importFile(PUMP_STATION.remove('TASK', { task_code: 'A1010' }));

    await importFile(PUMP_STATION);

    expect(await listRecords('step')).toHaveLength(2);
  });

  test('comes back with the field’s step progress', async () => {
    const { id } = await editRecord('step', { name: 'Dig to formation' }, { percent: 40 });
    await deleteExcavation();

    await importFile(PUMP_STATION);

    expect(await findRecord('step', { id })).toMatchObject({ isDeleted: false, percent: 40 });
  });
});

test('a code type keeps a value that was added in the app', async () => {
  await editRecord('codeType', {}, { values: ['CIV - Civil', 'Electrical'] });

  await importFile(PUMP_STATION);

  expect(await listRecords('codeType')).toMatchObject([
    { values: ['CIV - Civil', 'Electrical', 'MEC - Mechanical'] },
  ]);
});

describe('actual units', () => {
  async function approveHours(hours: number) {
    const { activityId, resourceId } = await findRecord('assignment', { actualUnits: 40 });
    const day = '2027-01-04';
    const sheet = await createRecord('timesheet', {
      resourceId,
      periodStart: day,
      periodEnd: day,
      dueDate: day,
      state: 'approved',
    });
    await createRecord('timeEntry', {
      timesheetId: sheet.id,
      resourceId,
      activityId,
      activityCode: '',
      activityName: '',
      day,
      hours,
    });
  }

  test.each([
    ['has part of the approved hours', 44, 48],
    ['has all of the approved hours', 48, 48],
    ['has more than the approved hours', 60, 60],
  ])('count each hour once when the file %s', async (_, fileUnits, expectedUnits) => {
    await approveHours(8);

    await importFile(
      PUMP_STATION.update('TASKRSRC', { taskrsrc_id: 1 }, { act_reg_qty: fileUnits }),
    );

    expect(await findRecord('assignment', { remainingUnits: 120 })).toMatchObject({
      actualUnits: expectedUnits,
      version: 1,
    });
  });

  test.each([
    ['first', 48, 0],
    ['second', 40, 8],
  ])(
    'count each hour once when the file has them on the %s of a resource’s two assignments',
    async (_, firstUnits, secondUnits) => {
      const file = PUMP_STATION.add('TASKRSRC', { taskrsrc_id: 4, task_id: 102, rsrc_id: 21 });
      await importFile(file);
      const { activityId, resourceId } = await findRecord('assignment', { actualUnits: 40 });
      await approveHours(8);

      await importFile(
        file
          .update('TASKRSRC', { taskrsrc_id: 1 }, { act_reg_qty: firstUnits })
          .update('TASKRSRC', { taskrsrc_id: 4 }, { act_reg_qty: secondUnits }),
      );

      const units = (await listRecords('assignment'))
        .filter((item) => item.activityId === activityId && item.resourceId === resourceId)
        .map(({ actualUnits }) => actualUnits);
      expect(units.sort()).toEqual([firstUnits, secondUnits].sort());
    },
  );
});

describe('assignment rules', () => {
  const FILE_WITH_BACKFILL = PUMP_STATION.addActivity({ task_id: 107, task_code: 'A1025' });

  async function createRule(scope: object) {
    const member = await server.createUser();
    const { resourceId } = member.user;
    const projectId = (await findRecord('project')).id;
    await createRecord('assignmentRule', {
      projectId,
      resourceId,
      wbsId: null,
      sourceResourceId: null,
      ...scope,
    });
    return member;
  }

  async function listAssignedCodes({ user }) {
    const assignments = (await listRecords('assignment')).filter(
      ({ resourceId }) => resourceId === user.resourceId,
    );
    return Promise.all(
      assignments.map(
        async ({ activityId }) => (await findRecord('activity', { id: activityId })).code,
      ),
    );
  }

  const findCivilWorks = async () => (await findRecord('wbsNode', { name: 'Civil works' })).id;

  test('a WBS rule extends to a new activity below its node, which the member then pulls', async () => {
    const member = await createRule({ wbsId: await findCivilWorks() });

    await importFile(
      FILE_WITH_BACKFILL.addActivity({ task_id: 108, task_code: 'A1035', wbs_id: 13 }),
    );

    const { records } = await member.getJson('/changes');
    expect(records.activity).toMatchObject([{ code: 'A1025' }]);
  });

  test('a resource rule extends to an activity that gains the resource', async () => {
    const member = await createRule({
      sourceResourceId: (await findRecord('resource', { code: 'CIVIL' })).id,
    });

    await importFile(PUMP_STATION.add('TASKRSRC', { task_id: 104, rsrc_id: 21 }));

    expect(await listAssignedCodes(member)).toEqual(['A1030']);
  });

  test('a person who was taken off an activity stays off it when it moves', async () => {
    const member = await createRule({ wbsId: await findCivilWorks() });
    await importFile(FILE_WITH_BACKFILL);
    const id = getNaturalId(
      getAssignmentKey((await findActivity('A1025')).id, member.user.resourceId),
    );
    await editRecord('assignment', { id }, { isDeleted: true });

    await importFile(FILE_WITH_BACKFILL.updateActivity('A1025', { wbs_id: 11 }));

    expect(await listAssignedCodes(member)).toEqual([]);
  });

  test('an assignment made by a rule outlasts the next import', async () => {
    const member = await createRule({ wbsId: await findCivilWorks() });
    await importFile(FILE_WITH_BACKFILL);

    await importFile(FILE_WITH_BACKFILL);

    expect(await listAssignedCodes(member)).toEqual(['A1025']);
  });
});
