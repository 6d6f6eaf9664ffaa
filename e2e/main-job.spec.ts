import path from 'node:path';

import {
  getRowCells,
  pressButton,
  reportProgress,
  submitOpenTimesheet,
} from './support/field-work';
import { expect, test } from './support/test';
import { createAssignment, getLocalToday } from '@/dev/stack';
import { SERVER_DIRECTORY } from '@/dev/stack/server-process';
import { TEST_LOGINS } from '@/dev/stack/test-logins';
import { DEFAULT_PERIOD_SETTINGS, getPeriod } from '@/domain/timesheets';

const SCHEDULE_PATH = path.join(SERVER_DIRECTORY, 'test/fixtures/pump-station.xer');
const ACTIVITY_CODE = 'A1010';

const SELECT_REPORT_SQL = `
  select percent_complete as "percentComplete", status, day::text, hours, state
  from activities
  left join time_entries on activity_id = activities.id
  left join timesheets on timesheets.id = timesheet_id
  where code = $1`;

test('progress and a timesheet entered offline on an imported schedule reach PostgreSQL', async ({
  stack,
  app,
  page,
}) => {
  await stack.runCli('import-schedule', SCHEDULE_PATH);
  const planner = await stack.createPlanner();
  const member = await planner.inviteUser(TEST_LOGINS.member);
  const activities = await planner.listRecords('activity');
  const [activity] = activities.filter(({ code }) => code === ACTIVITY_CODE);
  await createAssignment(planner, activity, member);
  await app.signIn(stack, member.email);
  const selectReport = () => stack.queryDatabase(SELECT_REPORT_SQL, [ACTIVITY_CODE]);

  await app.goOffline();
  await reportProgress(app, ACTIVITY_CODE, 60);
  await pressButton(page, 'Back');
  await app.openTab('Timesheets');
  await pressButton(page, 'Enter hours');
  await getRowCells(page, ACTIVITY_CODE).first().click();
  await page.getByRole('textbox', { name: 'Hours' }).fill('7:30');
  await submitOpenTimesheet(page);
  await expect(page.getByText('Will submit when online').last()).toBeVisible();
  expect(await selectReport()).toMatchObject([
    { percentComplete: activity.percentComplete, hours: null },
  ]);
  await app.goOnline();

  await expect(page.getByText('Read-only while it waits for review.')).toBeVisible();
  const { periodStart } = getPeriod(getLocalToday(), DEFAULT_PERIOD_SETTINGS);
  expect(await selectReport()).toEqual([
    {
      percentComplete: 60,
      status: 'in_progress',
      day: periodStart,
      hours: 7.5,
      state: 'submitted',
    },
  ]);
});
