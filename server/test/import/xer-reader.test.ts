import { describe, expect, test } from 'vitest';
import { PUMP_STATION, readActivity, readSchedule, XER } from './schedule-files';

const inProgress = { status_code: 'TK_Active', act_start_date: '2027-01-11 07:00' };

describe('projects', () => {
  test('takes the name from the WBS root and the workday from the weekly calendar', async () => {
    const { projects } = await readSchedule(XER);

    expect(projects).toMatchObject([
      {
        code: 'PS-100',
        name: 'Pump Station',
        dataDate: '2027-01-04T07:00',
        workday: { workdayStartTime: '07:00', workdayEndTime: '15:30', hoursPerDay: 8 },
      },
    ]);
  });

  test.each([
    ['an external project', { export_flag: 'N' }, 'Skipped external projects'],
    ['a baseline', { export_flag: 'Y', orig_proj_id: 1 }, 'Skipped baselines'],
  ])('skips %s and the relationship to it, with warnings', async (_, values, warning) => {
    const file = PUMP_STATION.add('PROJECT', { proj_id: 2, proj_short_name: 'OTHER', ...values })
      .addActivity({ task_id: 201, proj_id: 2, task_code: 'X1' })
      .add('TASKPRED', { task_id: 101, pred_task_id: 201, pred_type: 'PR_FS' });

    const schedule = await readSchedule(file.text);

    expect(schedule.activities).toHaveLength(6);
    expect(schedule.relationships).toHaveLength(4);
    expect(schedule.warnings).toEqual([
      expect.stringContaining(warning),
      expect.stringMatching(/^Skipped relationships.*: 1 \(A1000\)$/),
    ]);
  });
});

describe('percent complete', () => {
  test('derives a duration percent from the durations, not from the physical percent', async () => {
    const values = { target_drtn_hr_cnt: 320, remain_drtn_hr_cnt: 224, phys_complete_pct: 0 };
    const file = PUMP_STATION.updateActivity('A1020', { ...inProgress, ...values });

    expect(await readActivity(file.text, 'A1020')).toMatchObject({ percentComplete: 30 });
  });

  test('is 0 when the remaining duration exceeds the original', async () => {
    const file = PUMP_STATION.updateActivity('A1020', { ...inProgress, remain_drtn_hr_cnt: 60 });

    expect(await readActivity(file.text, 'A1020')).toMatchObject({ percentComplete: 0 });
  });

  test('derives a units percent from labor and equipment together', async () => {
    const units = { act_work_qty: 10, act_equip_qty: 5, remain_work_qty: 40, remain_equip_qty: 5 };
    const file = PUMP_STATION.updateActivity('A1010', { complete_pct_type: 'CP_Units', ...units });

    expect(await readActivity(file.text, 'A1010')).toMatchObject({ percentComplete: 25 });
  });
});

describe('numbers', () => {
  test.each([
    ['EUR', '12,5', 12.5],
    ['EUR', '1.250,75', 1250.75],
    ['EUR', '1,250', 1.25],
    ['EUR', '12.5', 12.5],
    ['USD', '1,250', 1250],
    ['USD', '1.250', 1.25],
    ['USD', '5.8E-001', 0.58],
  ])('with the currency %s, reads %s as %d', async (currency, text, expectedHours) => {
    const file = PUMP_STATION.updateActivity('A1010', { remain_drtn_hr_cnt: text });

    const activity = await readActivity(file.text.replace('\tUSD', `\t${currency}`), 'A1010');

    expect(activity?.remainingHours).toBe(expectedHours);
  });
});

test('prefers the remaining dates to the planned ones', async () => {
  const dates = { restart_date: '2027-02-01 07:00', reend_date: '2027-02-05 15:30:00.000' };

  const activity = await readActivity(PUMP_STATION.updateActivity('A1020', dates).text, 'A1020');

  expect(activity).toMatchObject({ start: '2027-02-01T07:00', finish: '2027-02-05T15:30' });
});

test('places an activity without dates on the data date, with a warning', async () => {
  const file = PUMP_STATION.updateActivity('A1020', { target_start_date: '', target_end_date: '' });

  const { activities, warnings } = await readSchedule(file.text);

  expect(activities[2]).toMatchObject({ start: '2027-01-04T07:00', finish: '2027-01-04T07:00' });
  expect(warnings).toEqual([expect.stringMatching(/^Activities without dates.*A1020/)]);
});

test('reduces doubled quotes', async () => {
  expect(await readActivity(XER, 'A1030')).toMatchObject({ name: 'Install 12" pumps' });
});

test('converts an HTML note to plain text', async () => {
  const { notebookTopics } = await readSchedule(XER);

  expect(notebookTopics).toMatchObject([
    { topic: 'Safety', body: 'Shore trenches > 1.2 m.\nInspect daily.' },
  ]);
});

test('continues a field on a line without a marker', async () => {
  const file = PUMP_STATION.update('TASKMEMO', {}, { task_memo: 'First\r\nsecond\rthird' });

  const { notebookTopics } = await readSchedule(file.text);

  expect(notebookTopics[0].body).toBe('First\nsecond\nthird');
});

test('keeps a tab inside a note', async () => {
  const file = PUMP_STATION.update('TASKMEMO', {}, { task_memo: 'Depth\t1.2 m' });

  const { notebookTopics } = await readSchedule(file.text);

  expect(notebookTopics[0].body).toBe('Depth\t1.2 m');
});

test.each([
  ['an empty export flag', { export_flag: '' }],
  ['an original that is not in the file', { orig_proj_id: 99 }],
])('imports the only project although it has %s', async (_, values) => {
  const { projects } = await readSchedule(PUMP_STATION.update('PROJECT', {}, values).text);

  expect(projects).toHaveLength(1);
});

test('merges exact duplicate relationships and keeps other types of the same pair', async () => {
  const pair = { task_id: 102, pred_task_id: 101, lag_hr_cnt: 0 };
  const file = PUMP_STATION.add('TASKPRED', { ...pair, pred_type: 'PR_FS' }).add('TASKPRED', {
    ...pair,
    pred_type: 'PR_SF1',
  });

  const { relationships } = await readSchedule(file.text);

  const types = relationships.filter((item) => item.successorKey === '102').map(({ type }) => type);
  expect(types).toEqual(['FS', 'SF']);
});

test.each([
  ['LF line endings', XER.replaceAll('\r\n', '\n')],
  ['CR line endings', XER.replaceAll('\r\n', '\r')],
  ['blank lines and trailing tabs', XER.replaceAll('\r\n', '\t\r\n\r\n')],
  [
    'tables in reverse order',
    XER.replace(/%T[^]*(?=%E)/, (tables) =>
      tables
        .split(/(?=%T)/)
        .reverse()
        .join(''),
    ),
  ],
])('reads the same schedule with %s', async (_, text) => {
  expect(await readSchedule(text)).toEqual(await readSchedule(XER));
});

test.each([
  [
    'a malformed date',
    PUMP_STATION.updateActivity('A1020', { target_end_date: '1/2/2027' }),
    /^Line \d+: target_end_date is “1\/2\/2027”/,
  ],
  [
    'an impossible date',
    PUMP_STATION.updateActivity('A1020', { target_end_date: '2027-02-30 08:00' }),
    /target_end_date is “2027-02-30/,
  ],
  [
    'a malformed number',
    PUMP_STATION.updateActivity('A1020', { remain_drtn_hr_cnt: '5d' }),
    /remain_drtn_hr_cnt is “5d”, but must be a number/,
  ],
  [
    'an unknown status',
    PUMP_STATION.updateActivity('A1020', { status_code: 'Done' }),
    /status_code is “Done”/,
  ],
  [
    'a tab inside a value',
    PUMP_STATION.updateActivity('A1020', { task_name: 'Pour\tslab' }),
    /more values than the table has columns/,
  ],
  [
    'a repeated internal ID',
    PUMP_STATION.updateActivity('A1020', { task_id: 101 }),
    /two activities with the internal ID 101/,
  ],
  [
    'a WBS cycle',
    PUMP_STATION.update('PROJWBS', { wbs_id: 11 }, { parent_wbs_id: 12 }),
    /contains itself/,
  ],
  ['no project', PUMP_STATION.remove('PROJECT', {}), /contains no project/],
  ['no end marker', { text: XER.slice(0, XER.indexOf('%T\tTASKPRED')) }, /incomplete/],
])('refuses a file with %s', async (_, file, expectedMessage) => {
  await expect(readSchedule(file.text)).rejects.toThrow(expectedMessage);
});
