import readExcelFile from 'read-excel-file/node';
import { beforeEach, describe, expect, test } from 'vitest';
import { HALF_DONE, useImportFixture } from './import-fixture';
import { MSPDI, PUMP_STATION } from './schedule-files';

const { server, importFile, editRecord, createRecord, findActivity, findRecord } =
  useImportFixture();

const completeOn = (actualStart: string, actualFinish = actualStart) =>
  ({
    status: 'completed',
    actualStart,
    actualFinish,
    percentComplete: 100,
    remainingHours: 0,
  }) as const;

async function requestWorkbook(role = 'planner') {
  const user = await server.createUser({ role });
  return user.sendRequest(`/exports/progress/${(await findRecord('project')).id}`);
}

async function downloadSheets() {
  const sheets = await readExcelFile(Buffer.from(await (await requestWorkbook()).arrayBuffer()));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

/** Returns the TASK sheet's rows by field name, with dates as local date and time. */
async function downloadP6Rows() {
  const [fields, , ...rows] = (await downloadSheets()).TASK;
  const formatCell = (cell) =>
    cell instanceof Date ? new Date(cell.getTime() + 500).toISOString().slice(0, 16) : cell;
  return rows.map((row) =>
    Object.fromEntries(fields.map((field, index) => [field, formatCell(row[index])])),
  );
}

describe('a P6 project', () => {
  beforeEach(() => importFile(PUMP_STATION));

  test('exports only the activities whose progress differs from the last import', async () => {
    await editRecord('activity', { code: 'A1020' }, HALF_DONE);
    await editRecord('activity', { code: 'A1030' }, { locationText: 'Gate 2' });

    expect(await downloadP6Rows()).toEqual([
      {
        task_code: 'A1020',
        status_code: 'In Progress',
        wbs_id: 'PS-100.CIV.WW',
        task_name: 'Pour base slab',
        act_start_date: '2027-01-11T07:00',
        act_end_date: null,
        complete_pct: 50,
        remain_drtn_hr_cnt: 20,
        delete_record_flag: null,
      },
    ]);
  });

  test('tells P6 that durations are in hours', async () => {
    const { USERDATA } = await downloadSheets();

    expect(USERDATA).toEqual([
      ['user_data'],
      ['UserSettings Do Not Edit'],
      [expect.stringContaining('DurationQtyType=QT_Hour')],
    ]);
  });

  test('gives work done within one day the start and end of the workday', async () => {
    await editRecord('project', {}, { workdayStartTime: '08:00', workdayEndTime: '16:00' });
    await editRecord('activity', { code: 'A1020' }, completeOn('2027-03-08'));

    expect(await downloadP6Rows()).toMatchObject([
      { act_start_date: '2027-03-08T08:00', act_end_date: '2027-03-08T16:00' },
    ]);
  });

  test('keeps the imported time of an unchanged actual start', async () => {
    await editRecord('activity', { code: 'A1010' }, { percentComplete: 60 });

    expect(await downloadP6Rows()).toMatchObject([
      { act_start_date: '2026-12-22T09:30', complete_pct: 60, remain_drtn_hr_cnt: 40 },
    ]);
  });

  test('never finishes work before an imported start late in the day', async () => {
    await importFile(PUMP_STATION.updateActivity('A1010', { act_start_date: '2026-12-22 21:00' }));
    await editRecord('activity', { code: 'A1010' }, completeOn('2026-12-22'));

    expect(await downloadP6Rows()).toMatchObject([{ act_end_date: '2026-12-22T21:00' }]);
  });

  test('gives a finish milestone only an actual finish', async () => {
    await editRecord('activity', { code: 'A1040' }, completeOn('2027-02-01'));

    expect(await downloadP6Rows()).toMatchObject([
      { act_start_date: null, act_end_date: '2027-02-01T15:30' },
    ]);
  });

  test('keeps a duration percent consistent after the file changes the original duration', async () => {
    await editRecord('activity', { code: 'A1020' }, HALF_DONE);
    await importFile(
      PUMP_STATION.updateActivity('A1020', { target_drtn_hr_cnt: 80, remain_drtn_hr_cnt: 80 }),
    );

    expect(await downloadP6Rows()).toMatchObject([{ complete_pct: 75, remain_drtn_hr_cnt: 20 }]);
  });

  test('uses the imported ID of an activity that was renumbered in the app', async () => {
    await editRecord('activity', { code: 'A1020' }, { ...HALF_DONE, code: 'SLAB' });

    expect(await downloadP6Rows()).toMatchObject([{ task_code: 'A1020' }]);
  });

  test('leaves out an activity that P6 does not know', async () => {
    await createRecord('activity', { ...(await findActivity('A1020')), ...HALF_DONE, code: 'X1' });

    expect(await downloadP6Rows()).toEqual([]);
  });

  test('has nothing left once the progress comes back in a file', async () => {
    await editRecord('activity', { code: 'A1020' }, HALF_DONE);

    await importFile(
      PUMP_STATION.updateActivity('A1020', {
        status_code: 'TK_Active',
        act_start_date: '2027-01-11 07:00',
        remain_drtn_hr_cnt: 20,
      }),
    );

    expect(await downloadP6Rows()).toEqual([]);
  });

  test('writes a name that looks like a formula as text', async () => {
    await editRecord('activity', { code: 'A1020' }, { ...HALF_DONE, name: '=SUM(A1) <b>' });

    expect(await downloadP6Rows()).toMatchObject([{ task_name: '=SUM(A1) <b>' }]);
  });

  test('keeps a project code from breaking the file name header', async () => {
    await editRecord('project', {}, { code: 'Мост "1"\r\n/x' });

    const response = await requestWorkbook();

    expect(response.headers.get('Content-Disposition')).toBe(
      `attachment; filename="progress-____-1-x.xlsx"; filename*=UTF-8''progress-${encodeURIComponent('Мост')}-1-x.xlsx`,
    );
  });

  test.each(['member', 'lead'])('is refused to a %s', async (role) => {
    expect((await requestWorkbook(role)).status).toBe(403);
  });
});

test('a Microsoft Project schedule exports a plain workbook keyed by unique ID', async () => {
  await importFile(MSPDI);
  await editRecord('activity', { code: '2' }, { percentComplete: 75, remainingHours: 10 });

  const [captions, ...rows] = (await downloadSheets()).Progress;

  expect(captions[0]).toBe('Activity ID');
  expect(rows).toEqual([
    ['2', 'Drive piles', 'Foundations', 'In progress', expect.any(Date), null, 75, 10],
  ]);
});

test('an unknown project is not found', async () => {
  const planner = await server.createUser({ role: 'planner' });

  const response = await planner.sendRequest(`/exports/progress/${crypto.randomUUID()}`);

  expect(response.status).toBe(404);
});
