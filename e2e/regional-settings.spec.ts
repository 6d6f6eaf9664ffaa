import type { Preview } from './support/preview';
import {
  getRowCells,
  pressButton,
  reportProgress,
  submitOpenTimesheet,
} from './support/field-work';
import { expect, test } from './support/test';
import { createActivity, createProject, type Stack } from '@/dev/stack';
import { TEST_LOGINS } from '@/dev/stack/test-logins';
import { ORGANIZATION_ID } from '@/domain/natural-keys';

const ACTIVITY_CODE = 'A1';

/** Signs a member in at `localTime`, with one activity that is planned for all of 2027. */
async function signInAt(app: Preview, stack: Stack, localTime: string, weekStartDay = 1) {
  const planner = await stack.createPlanner();
  const member = await planner.inviteUser(TEST_LOGINS.member);
  const fields = { code: ACTIVITY_CODE, plannedStart: '2027-01-01', plannedFinish: '2027-12-31' };
  const activity = await createActivity(planner, await createProject(planner), fields, [member]);
  await planner.updateRecord('organization', ORGANIZATION_ID, { weekStartDay });
  await app.page.clock.setSystemTime(localTime);
  await app.signIn(stack, member.email);
  return { planner, activity };
}

// At both times, the date in UTC is another one.
for (const [timezoneId, localTime] of [
  ['Pacific/Auckland', '2027-03-08T08:30:00+13:00'],
  ['America/Los_Angeles', '2027-03-08T18:30:00-08:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the local date is on the phone, on the server and in the export', async ({
      stack,
      app,
      page,
    }) => {
      const { planner, activity } = await signInAt(app, stack, localTime);

      await reportProgress(app, ACTIVITY_CODE, 10);
      await expect(page.getByLabel('Actual start: Mon, Mar 8')).toBeVisible();
      await pressButton(page, 'Log hours');
      await pressButton(page, '8 h');
      await pressButton(page, 'Save hours');
      await pressButton(page, 'Back');
      await app.openTab('Timesheets');
      await pressButton(page, 'Enter hours');
      await expect(page.getByLabel('Mon, Mar 8 total: 8 h')).toBeVisible();
      await submitOpenTimesheet(page);
      await expect(page.getByText('Read-only while it waits for review.')).toBeVisible();
      const [timesheet] = await planner.listRecords('timesheet');
      await planner.updateRecord('timesheet', timesheet.id, { state: 'approved' });

      const response = await planner.sendRequest(
        '/exports/payroll?from=2027-03-01&to=2027-03-31&format=csv',
      );
      expect(await response.text()).toContain(',2027-03-08,8,');
      expect(await planner.listRecords('timeEntry')).toMatchObject([{ day: '2027-03-08' }]);
      expect(await planner.getRecord('activity', activity.id)).toMatchObject({
        actualStart: '2027-03-08',
      });
    });
  });
}

test.describe('America/New_York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the weeks in which the clocks change have seven distinct days', async ({
    stack,
    app,
    page,
  }) => {
    async function expectCurrentWeek(month: string, firstDay: number) {
      await app.openTab('Timesheets');
      await pressButton(page, 'Enter hours');
      for (const [index, weekday] of ['Thu', 'Fri', 'Sat', 'Sun', 'Mon', 'Tue', 'Wed'].entries()) {
        await expect(getRowCells(page, ACTIVITY_CODE).nth(index)).toHaveAccessibleName(
          new RegExp(`${weekday}, ${month} ${firstDay + index}:`),
        );
      }
    }

    await signInAt(app, stack, '2027-03-14T12:00:00-04:00', 4);
    await expectCurrentWeek('Mar', 11);

    await page.clock.setSystemTime('2027-11-07T12:00:00-05:00');
    await app.open();
    await expectCurrentWeek('Nov', 4);
  });
});

test.describe('a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('reads hours with either decimal mark, and shows them with a comma', async ({
    stack,
    app,
    page,
  }) => {
    const { planner } = await signInAt(app, stack, '2027-03-10T12:00:00Z');
    await app.openTab('Timesheets');
    await pressButton(page, 'Enter hours');

    for (const [index, typedText] of ['7.5', '7,5', '7:30', ' 7.50 '].entries()) {
      await getRowCells(page, ACTIVITY_CODE).nth(index).click();
      await page.getByRole('textbox', { name: 'Hours' }).fill(typedText);
    }
    await pressButton(page, 'Done');

    await expect(page.getByText('7,5', { exact: true })).toHaveCount(8);
    await expect
      .poll(async () => (await planner.listRecords('timeEntry')).map(({ hours }) => hours))
      .toEqual([7.5, 7.5, 7.5, 7.5]);
  });
});
