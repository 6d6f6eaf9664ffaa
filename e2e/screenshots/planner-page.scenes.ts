import {
  applyPreview,
  DESKTOP_VIEWPORT,
  readScheduleFixture,
  signInToPlannerPage,
  uploadSchedule,
  waitForTitle,
} from '../support/planner-page';
import { expect, scene } from '../support/scene';
import { SCREEN_SIZES } from '../support/screen-sizes';

const SCHEDULE = readScheduleFixture('pump-station.xer');
const LONG_NAME =
  'Mobilise the crawler crane, mats and rigging for the north wet well lift over the live rising main';
const UPDATE = SCHEDULE.replace('CP_Phys\t25', 'CP_Phys\t40')
  .replace('Dig to formation\tN\t0', 'Dig to formation\tN\t20')
  .replace(/104\t13\tA1030\t[^\t]*(.*\t)\S+/, `107\t13\tA1025\t${LONG_NAME}$1`);
const THREE_PROJECTS = SCHEDULE.replace(
  '%T\tPROJWBS',
  '%R\t2\tRising main\t1\t\t\t\tY\r\n%R\t3\tAccess road\t1\t\t\t\tY\r\n$&',
).replace('2027-01-04 07:00', '2026-12-28 07:00');

scene('the planner’s web page', async ({ page, stack, capture }) => {
  async function captureWithPhone(name: string) {
    await capture(name);
    await page.setViewportSize({ ...SCREEN_SIZES.phone.viewport, height: 1400 });
    await capture(`${name}-phone`);
    await page.setViewportSize(DESKTOP_VIEWPORT);
  }
  const planner = await stack.createPlanner();
  await signInToPlannerPage(page, stack, planner.user.email);
  await capture('empty');

  await page.route(
    '**/planner/imports',
    (route) => capture('uploading').then(() => route.abort()),
    { times: 1 },
  );
  await uploadSchedule(page, 'pump-station.xer', SCHEDULE);
  await expect(page.getByText('The upload did not finish')).toBeVisible();
  await capture('upload-failed');

  await uploadSchedule(page, 'pump-station.mpp', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await waitForTitle(page, 'Nothing was imported');
  await capture('wrong-format');
  await page.getByRole('button', { name: 'Choose another file' }).click();

  await uploadSchedule(
    page,
    'насосная.xer',
    Buffer.from(SCHEDULE.replace('Pour base slab', '\xD1\xE2\xE0\xF0\xEA\xE0'), 'latin1'),
  );
  await waitForTitle(page, 'Which one reads correctly?');
  await page.getByRole('radio', { name: /Сварка/ }).check();
  await captureWithPhone('encoding');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await uploadSchedule(page, 'pump-station.xer', SCHEDULE);
  await waitForTitle(page, 'Preview');
  await capture('preview-new');
  await page.route('**/progress', (route) =>
    route.fulfill({ json: { progress: 0.6, stage: 'Saving the changes…' } }),
  );
  await page.getByRole('button', { name: 'Import' }).click();
  await expect(page.getByText('Saving the changes…')).toBeVisible();
  await capture('importing');
  await page.unroute('**/progress');
  await waitForTitle(page, 'Imported');
  await capture('imported');
  await page.getByRole('link', { name: 'Done' }).click();

  await uploadSchedule(page, 'footbridge.xml', readScheduleFixture('footbridge-project.xml'));
  await waitForTitle(page, 'Preview');
  await applyPreview(page);
  await uploadSchedule(page, 'pump-station-week-2.xer', UPDATE);
  await waitForTitle(page, 'Preview');
  await stack.queryDatabase(`update activities set percent_complete = 70 where code = 'A1010';
    update steps set percent = 60 where not completed`);
  await page.getByRole('button', { name: 'Import' }).click();
  await expect(page.getByText('changed after your last preview')).toBeVisible({ timeout: 60_000 });
  await page.getByText('Added activities').click();
  await page.setViewportSize({ ...DESKTOP_VIEWPORT, height: 1400 });
  await captureWithPhone('preview-conflicts');
  await applyPreview(page);
  await captureWithPhone('projects');

  await page.getByLabel('Last day').fill('2020-01-01');
  await page.getByRole('button', { name: /payroll as CSV/ }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('payroll-error');

  await uploadSchedule(page, 'programme.xer', THREE_PROJECTS);
  await waitForTitle(page, 'Preview');
  await capture('preview-older-file');
  await page.getByLabel('All projects').uncheck();
  await page.getByRole('button', { name: 'Import' }).click();
  await expect(page.getByText('Select at least one project.')).toBeVisible();
  await capture('preview-no-project');

  const jobUrl = page.url().replace('/apply', '');
  await stack.queryDatabase(
    `update import_jobs set progress = 0.5, updated_at = now() - interval '1 hour'`,
  );
  await page.goto(jobUrl);
  await capture('interrupted');
  await page.getByRole('button', { name: 'Choose another file' }).click();
  await waitForTitle(page, 'Planner');
  await page.goto(jobUrl);
  await capture('expired');
});
