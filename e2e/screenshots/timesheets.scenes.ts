import { getRowCells, pressButton, submitOpenTimesheet } from '../support/field-work';
import { expect, scene } from '../support/scene';
import { createActivity, createProject, createTimeEntries, getLocalToday } from '@/dev/stack';

const LONG_NAME =
  'Excavate, shore, dewater and backfill the temporary bypass trench between chambers 14 and 15, east side';

scene('a member fills in and submits a week', async ({ stack, seed, app, page, capture }) => {
  await app.signIn(stack, seed.member.user.email);
  await app.openTab('Timesheets');
  await expect(page.getByText('Needs your attention')).toBeVisible();
  await capture('periods', { isMainScreen: true });

  await pressButton(page, /Rejected/);
  await capture('rejected');
  await pressButton(page, /: 0 h$/);
  await capture('editing-scrolled');
  await pressButton(page, 'Back');
  await pressButton(page, /Approved/);
  await capture('approved', { isMainScreen: true });
  await pressButton(page, 'Back');

  await pressButton(page, 'Enter hours');
  await capture('grid', { isMainScreen: true });
  await getRowCells(page, 'A1180').first().click();
  const input = page.getByRole('textbox', { name: 'Hours' });
  await input.fill('7.30');
  await capture('not-quarter-hour');
  await input.fill('20');
  await capture('over-daily-limit', { isMainScreen: true });
  await pressButton(page, 'Back');
  await capture('leave-unsaved');
  await pressButton(page, 'Keep editing');
  await pressButton(page, '4 h');
  await pressButton(page, 'Done');

  await pressButton(page, 'Add activity');
  await capture('add-activity');
  await pressButton(page, 'Close');
  await pressButton(page, 'Copy last week');
  await expect(page.getByText('Copy activities and hours')).toBeVisible();
  await capture('copy-last-week');
  await pressButton(page, 'Close');

  await app.goOffline();
  await pressButton(page, 'Submit');
  await capture('submit', { isMainScreen: true });
  await pressButton(page, 'Submit timesheet');
  await expect(page.getByText('Will submit when online').last()).toBeVisible();
  await capture('will-submit');
  await pressButton(page, 'Back');
  await capture('periods-offline', { isMainScreen: true });

  const activity = await createActivity(
    seed.planner,
    await createProject(seed.planner),
    { name: LONG_NAME },
    [seed.member.user],
  );
  await createTimeEntries(seed.member, [
    { activityId: activity.id, day: getLocalToday(), hours: 10.75 },
  ]);
  await app.goOnline();
  await pressButton(page, 'Enter hours');
  await expect(page.getByText(LONG_NAME).last()).toBeVisible();
  await capture('submit-refused', { isMainScreen: true });
});

scene('a member logs hours from an activity', async ({ stack, seed, app, page, capture }) => {
  await app.signIn(stack, seed.member.user.email);
  await page.getByText('Pour wet well base slab').first().click();
  await page.getByRole('button', { name: 'Log hours' }).scrollIntoViewIfNeeded();
  await capture('log-hours-card');
  await pressButton(page, 'Log hours');
  await pressButton(page, '8 h');
  await capture('log-hours', { isMainScreen: true });
});

scene('this week is rejected', async ({ stack, seed, app, page, capture }) => {
  await app.signIn(stack, seed.member.user.email);
  await app.openTab('Timesheets');
  await pressButton(page, 'Enter hours');
  await submitOpenTimesheet(page);
  await expect(page.getByText('Read-only while it waits for review.')).toBeVisible();
  await pressButton(page, 'Back');

  const [timesheet] = (await seed.member.listRecords('timesheet')).filter(
    ({ state, periodEnd }) => state === 'submitted' && periodEnd >= getLocalToday(),
  );
  await seed.planner.updateRecord('timesheet', timesheet.id, {
    state: 'rejected',
    reviewerComment: 'The pump pads belong on the anchor bolt activity.',
  });
  await expect(page.getByText(/^The pump pads belong/)).toBeVisible();
  await capture('periods-rejected-this-week');
});

scene('an inactive license', async ({ stack, seed, app, page, capture }) => {
  await app.signIn(stack, seed.member.user.email);
  await seed.planner.updateRecord('user', seed.member.user.id, { isLicenseActive: false });
  await app.open();
  await expect(page.getByText(/^License inactive/).first()).toBeVisible();
  await app.openTab('Timesheets');
  await capture('periods-license-inactive');
  await pressButton(page, 'View hours');
  await capture('grid-license-inactive', { isMainScreen: true });
});

scene('a planner reviews and exports', async ({ stack, seed, app, page, capture }) => {
  await app.signIn(stack, seed.planner.user.email);
  await app.openTab('Planner');
  await expect(page.getByText('3 timesheets to review')).toBeVisible();
  await capture('review-card');
  await pressButton(page, 'Review');
  await page
    .getByRole('button', { name: /^Select all/ })
    .first()
    .click();
  await capture('approvals', { isMainScreen: true });

  await pressButton(page, /^Maria Ortiz ·/);
  await expect(page.getByRole('button', { name: 'Reject' })).toBeVisible();
  await capture('review', { isMainScreen: true });
  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject timesheet');
  await capture('reject');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await app.openTab('Not submitted');
  await capture('not-submitted', { isMainScreen: true });
  await app.openTab('Approved');
  await capture('approvals-approved');
  await pressButton(page, /^Maria Ortiz ·/);
  await capture('review-approved');
  await pressButton(page, 'Back');

  await pressButton(page, 'Timesheet weeks');
  await capture('week-settings-locked', { isMainScreen: true });
  await pressButton(page, 'Back');
  await pressButton(page, 'Export');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await capture('export', { isMainScreen: true });
  await app.goOffline();
  await pressButton(page, 'Share CSV');
  await expect(page.getByText(/^Exports need a connection/)).toBeVisible();
  await capture('export-offline');
});

scene('the empty demo', async ({ app, page, capture }) => {
  await app.startDemo();
  await app.openTab('Timesheets');
  await capture('periods-empty');
  await pressButton(page, 'Enter hours');
  await capture('grid-empty');
  await pressButton(page, 'Back');

  await app.openTab('Planner');
  await pressButton(page, 'Review');
  await capture('approvals-empty');
  await pressButton(page, 'Timesheet weeks');
  await capture('week-settings');
  await pressButton(page, 'Back');
  await pressButton(page, 'Export');
  await capture('export-demo');
});
