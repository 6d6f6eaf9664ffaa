import readExcelFile from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';

import { addDays, listDays } from '../../../domain/dates';
import { useTestServer } from '../support/test-server';
import { buildDeletion, buildUpdate, getMissingBase } from '../sync/support/changes';
import { createDevice } from '../sync/support/device';
import {
  buildActivity,
  buildAssignment,
  buildProject,
  buildTimeEntry,
  getTimesheetId,
} from '../sync/support/factories';

const server = useTestServer();
const HEADER =
  'Person,E-mail,Project,Activity ID,Activity,WBS,Day,Hours,Approver,Approved at (UTC)';

let lastMonday = '2027-01-04';

/** A submitted timesheet with 7.5 h on each day and activity, in a week that no other test uses. */
async function createSubmittedWeek({ activityNames = ['Pour base slab'], dayCount = 1 } = {}) {
  const monday = (lastMonday = addDays(lastMonday, 7));
  const planner = createDevice(
    server.url,
    await server.createUser({ role: 'planner', name: 'Sam Lee' }),
  );
  const member = createDevice(server.url, await server.createUser({ name: 'Müller, José' }));
  const [project] = await planner.applyAll(buildProject());
  const activities = await planner.applyAll(
    activityNames.map((name, index) => buildActivity(project, { name, code: `A${index}` })),
  );
  await planner.applyAll(activities.map(({ id }) => buildAssignment(id, member.user.resourceId)));
  const entries = await member.applyAll(
    listDays(monday, dayCount).flatMap((day) =>
      activities.map(({ id }) => buildTimeEntry(member.user, id, 7.5, day)),
    ),
  );
  const timesheet = await member.apply(
    buildUpdate('timesheet', getMissingBase(getTimesheetId(member.user, monday)), {
      state: 'submitted',
      periodStart: monday,
      confirmedEntries: entries.map(({ id, hours }) => ({ id, hours })),
    }),
  );

  function downloadPayroll(format: string, from = monday, to = addDays(monday, 6)) {
    return planner.sendRequest(`/exports/payroll?from=${from}&to=${to}&format=${format}`);
  }

  async function listCsvLines(from?: string, to?: string) {
    return (await (await downloadPayroll('csv', from, to)).text()).split('\n').slice(1, -1);
  }

  return { monday, planner, member, activities, timesheet, downloadPayroll, listCsvLines };
}

async function createApprovedWeek(options?: Parameters<typeof createSubmittedWeek>[0]) {
  const week = await createSubmittedWeek(options);
  const timesheet = await week.planner.apply(
    buildUpdate('timesheet', week.timesheet, { state: 'approved' }),
  );
  return { ...week, timesheet };
}

/** Returns how many connections it ended, in this file's own database. */
async function terminateCopyConnections() {
  const { rowCount } = await server.database.$client.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query like 'copy %'`,
  );
  return rowCount;
}

describe('CSV', () => {
  test('keeps a name intact, hours numeric and a formula as text', async () => {
    const { monday, member, timesheet, downloadPayroll } = await createApprovedWeek({
      activityNames: ['=SUM(A1)'],
    });
    const approvedAt = timesheet.reviewedAt.slice(0, 19).replace('T', ' ');

    const content = Buffer.from(await (await downloadPayroll('csv')).arrayBuffer()).toString();

    expect(content).toBe(
      `\uFEFF${HEADER}\n` +
        `"Müller, José","${member.user.email}","Riverside Pump Station","A0","'=SUM(A1)","Wet well",${monday},7.5,"Sam Lee",${approvedAt}\n`,
    );
  });

  test.each([
    ['Slab;=1+1', '"Slab;=1+1"'],
    ['Two\n=lines', '"Two\n=lines"'],
    ['12" pump', '"12"" pump"'],
    ['+1', `"'+1"`],
    ['-1', `"'-1"`],
    ['@A1', `"'@A1"`],
    ['\t=A1', `"'\t=A1"`],
  ])('writes the name %j as one text cell', async (activityName, expectedCell) => {
    const { downloadPayroll } = await createApprovedWeek({ activityNames: [activityName] });

    expect(await (await downloadPayroll('csv')).text()).toContain(`,"A0",${expectedCell},`);
  });

  test('is an error, not a short file, when its database connection drops', async () => {
    const { downloadPayroll } = await createApprovedWeek();

    const response = await server.database.transaction(async (transaction) => {
      await transaction.execute('lock table time_entries');
      const pendingResponse = downloadPayroll('csv');
      await expect.poll(terminateCopyConnections, { timeout: 15_000 }).toBe(1);
      return pendingResponse;
    });

    expect(response.status).toBe(500);
  });

  test('is an attachment that is named after its range', async () => {
    const { downloadPayroll } = await createSubmittedWeek();

    const response = await downloadPayroll('csv', '2020-01-01', '2020-01-31');

    expect(response.headers.get('Content-Disposition')).toContain(
      'attachment; filename="payroll-2020-01-01-to-2020-01-31.csv"',
    );
    expect(await response.text()).toBe(`${HEADER}\n`);
  });
});

describe('XLSX', () => {
  test('has text, number and date cells', async () => {
    const { monday, member, timesheet, downloadPayroll } = await createApprovedWeek({
      activityNames: ['=SUM(A1)'],
    });

    const [{ data }] = await readExcelFile(
      Buffer.from(await (await downloadPayroll('xlsx')).arrayBuffer()),
    );

    expect(data).toEqual([
      HEADER.split(','),
      [
        'Müller, José',
        member.user.email,
        'Riverside Pump Station',
        'A0',
        '=SUM(A1)',
        'Wet well',
        new Date(monday),
        7.5,
        'Sam Lee',
        expect.any(Date),
      ],
    ]);
    expect(Math.abs(Number(data[1][9]) - Date.parse(timesheet.reviewedAt))).toBeLessThanOrEqual(
      1001,
    );
  });
});

describe('the exported rows', () => {
  test('include both ends of the range and no other day', async () => {
    const { monday, listCsvLines } = await createApprovedWeek({ dayCount: 4 });

    expect(await listCsvLines(addDays(monday, 1), addDays(monday, 2))).toEqual([
      expect.stringContaining(`,${addDays(monday, 1)},7.5,`),
      expect.stringContaining(`,${addDays(monday, 2)},7.5,`),
    ]);
  });

  test('leave out a submitted timesheet', async () => {
    const { listCsvLines } = await createSubmittedWeek();

    expect(await listCsvLines()).toEqual([]);
  });

  test('leave out an approved timesheet that was rejected afterwards', async () => {
    const { planner, timesheet, listCsvLines } = await createApprovedWeek();

    await planner.apply(
      buildUpdate('timesheet', timesheet, { state: 'rejected', reviewerComment: 'Wrong day' }),
    );

    expect(await listCsvLines()).toEqual([]);
  });

  test('keep the hours of a deleted activity', async () => {
    const { planner, activities, listCsvLines } = await createApprovedWeek();

    await planner.apply(buildDeletion('activity', activities[0]));

    expect(await listCsvLines()).toEqual([
      expect.stringContaining(',"Riverside Pump Station","A0","Pour base slab",'),
    ]);
  });
});

describe('the request', () => {
  test.each([
    ['from=2027-03-08&to=2027-03-07&format=csv', 'The last day must not be before the first day'],
    ['from=2027-02-30&to=2027-03-07&format=csv', 'Enter the first day'],
    ['from=0000-01-01&to=2027-03-07&format=csv', 'Enter the first day'],
    ['from=2027-03-01&format=csv', 'Enter the last day'],
    ['from=2027-03-01&to=2027-03-07&format=pdf', 'Choose xlsx or csv'],
  ])('%s is refused with its cause', async (query, expectedMessage) => {
    const planner = await server.createUser({ role: 'planner' });

    const response = await planner.sendRequest(`/exports/payroll?${query}`);

    expect(response.status).toBe(400);
    expect((await response.json()).message).toContain(expectedMessage);
  });

  test('needs a planner', async () => {
    const lead = await server.createUser({ role: 'lead' });
    const path = '/exports/payroll?from=2027-03-01&to=2027-03-07&format=csv';

    expect((await lead.sendRequest(path)).status).toBe(403);
    expect((await server.sendRequest(path)).status).toBe(401);
  });
});
