import type { Locator } from '@playwright/test';
import { createRequire } from 'node:module';
import path from 'node:path';

import {
  applyPreview,
  readScheduleFixture,
  signInToPlannerPage,
  uploadSchedule,
  waitForTitle,
} from './support/planner-page';
import { expect, test } from './support/test';
import { createAssignment, TEST_LOGINS, type ApiClient } from '@/dev/stack';
import { SERVER_DIRECTORY } from '@/dev/stack/server-process';

const { readSheet } = createRequire(path.join(SERVER_DIRECTORY, 'package.json'))(
  'read-excel-file/node',
);

const SCHEDULE = readScheduleFixture('pump-station.xer');
/** What P6 exports after the planner loads the slab's progress and edits the excavation's. */
const RESCHEDULED = SCHEDULE.replace(
  'TK_NotStart\tCP_Drtn\t0\t40\t40\t',
  'TK_Active\tCP_Drtn\t0\t40\t20\t2027-01-04 07:00',
)
  .replace('CP_Phys\t25', 'CP_Phys\t40')
  .replace('2027-01-19 07:00', '2027-01-12 07:00');

async function findActivity(client: ApiClient, code: string) {
  const [activity] = (await client.listRecords('activity')).filter(
    (record) => record.code === code,
  );
  return activity;
}

async function downloadFile(control: Locator) {
  const downloadPromise = control.page().waitForEvent('download');
  await control.click();
  return downloadPromise;
}

test('a schedule goes out, progress comes back, and the next schedule keeps newer progress', async ({
  page,
  stack,
}) => {
  const planner = await stack.createPlanner();
  await signInToPlannerPage(page, stack, planner.user.email);

  await test.step('import the schedule', async () => {
    await uploadSchedule(page, 'week-1.xer', SCHEDULE);
    await waitForTitle(page, 'Preview');
    await expect(page.getByText('6 added')).toBeVisible();
    expect(await planner.listRecords('activity')).toEqual([]);
    await applyPreview(page);
    await expect(page.getByText('Nothing to send')).toBeVisible();
  });

  const memberUser = await planner.inviteUser(TEST_LOGINS.member);
  const member = await stack.signIn(memberUser.email);
  const slab = await findActivity(planner, 'A1020');
  const excavation = await findActivity(planner, 'A1010');
  const startedProgress = { status: 'in_progress', actualFinish: null, completedAt: null } as const;

  await test.step('report progress and export it', async () => {
    await createAssignment(planner, slab, memberUser);
    await createAssignment(planner, excavation, memberUser);
    await member.updateRecord('activity', slab.id, {
      ...startedProgress,
      actualStart: '2027-01-04',
      percentComplete: 50,
      remainingHours: 20,
    });
    await page.reload();
    const download = await downloadFile(page.getByRole('link', { name: /Download workbook/ }));

    expect(download.suggestedFilename()).toBe('progress-PS-100.xlsx');
    expect((await readSheet(await download.path(), 'TASK')).slice(2)).toEqual([
      [
        'A1020',
        'In Progress',
        'PS-100.CIV.WW',
        'Pour base slab',
        expect.any(Date),
        null,
        50,
        20,
        null,
      ],
    ]);
  });

  await test.step('import the rescheduled file after more field progress', async () => {
    await member.updateRecord('activity', excavation.id, {
      ...startedProgress,
      actualStart: '2026-12-22',
      percentComplete: 70,
      remainingHours: 16,
    });
    await uploadSchedule(page, 'week-2.xer', RESCHEDULED);
    await waitForTitle(page, 'Preview');
    await expect(page.getByRole('radio', { name: /Keep the app’s.*70%/ })).toBeChecked();
    await applyPreview(page);
  });

  expect(await findActivity(member, 'A1020')).toMatchObject({ percentComplete: 50 });
  expect(await findActivity(member, 'A1010')).toMatchObject({ percentComplete: 70 });
  expect(await findActivity(member, 'A1030')).toMatchObject({ plannedStart: '2027-01-12' });
  await expect(page.getByText('1 update', { exact: true })).toBeVisible();

  await test.step('take the file’s value in a later import', async () => {
    await uploadSchedule(page, 'week-3.xer', RESCHEDULED.replace('CP_Phys\t40', 'CP_Phys\t55'));
    await waitForTitle(page, 'Preview');
    await page.getByRole('radio', { name: /Use the file’s/ }).check();
    await applyPreview(page);
    expect(await findActivity(member, 'A1010')).toMatchObject({ percentComplete: 55 });
  });

  const payroll = await downloadFile(page.getByRole('button', { name: /payroll as CSV/ }));
  expect(payroll.suggestedFilename()).toMatch(/\.csv$/);
});

test('a planner chooses the encoding, and the project that a renamed copy updates', async ({
  page,
  stack,
}) => {
  const planner = await stack.createPlanner();
  await signInToPlannerPage(page, stack, planner.user.email);
  await uploadSchedule(page, 'week-1.xer', SCHEDULE);
  await waitForTitle(page, 'Preview');
  await applyPreview(page);
  const copy = SCHEDULE.replace(/PS-100(\t1\t.*\t)\S+\tY/, 'PS-100-U2$1\tY').replace(
    'Pour base slab',
    '\xD1\xE2\xE0\xF0\xEA\xE0',
  );

  await uploadSchedule(page, 'update-2.xer', Buffer.from(copy, 'latin1'));
  await waitForTitle(page, 'Which one reads correctly?');
  await page.getByRole('radio', { name: /Сварка/ }).check();
  await page.getByRole('button', { name: 'Continue' }).click();
  await waitForTitle(page, 'Preview');
  await expect(page.getByText('6 added')).toBeVisible();
  await page.waitForLoadState();
  await page.getByLabel('Import into').selectOption('Pump Station (PS-100)');
  await expect(page.getByText('1 changed')).toBeVisible({ timeout: 60_000 });
  await applyPreview(page);

  expect(await planner.listRecords('project')).toMatchObject([{ code: 'PS-100-U2' }]);
  expect(await findActivity(planner, 'A1020')).toMatchObject({ name: 'Сварка' });
});
