import type { Page, Route } from '@playwright/test';

import { pressButton } from '../support/field-work';
import { expect, scene } from '../support/scene';
import { buildCreation } from '@/dev/stack';
import { getProgress } from '@/domain/progress';

const HISTORY_URL_PATTERN = /\/activities\/[^/]+\/history/;

function openDetailTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).last().click();
}

async function openActivity(page: Page, code: string): Promise<void> {
  await page.getByRole('searchbox').fill(code);
  await page
    .getByRole('button', { name: new RegExp(`, ${code}\\b`) })
    .first()
    .click();
  await expect(page.getByRole('tab', { name: 'Related' })).toBeVisible();
}

scene('status and steps', async ({ stack, seed, app, page, capture }) => {
  await app.signIn(stack, seed.member.user.email);
  await openActivity(page, 'A1210');
  await capture('status', { isMainScreen: true });

  await pressButton(page, /^Remaining duration/);
  await capture('remaining-duration', { isMainScreen: true });
  await pressButton(page, 'Close');

  await page.getByLabel('Percent complete', { exact: true }).fill('140');
  await capture('status-invalid-percent');
  await page.getByLabel('Percent complete', { exact: true }).fill('100');
  await capture('status-completion-offer', { isMainScreen: true });

  const { id } = seed.getActivity('A1210');
  const progress = getProgress(await seed.lead.getRecord('activity', id));
  await seed.lead.updateRecord('activity', id, { ...progress, percentComplete: 55 });
  await expect(page.getByText('Someone else updated this activity')).toBeVisible();
  await capture('status-changed-elsewhere');
  await pressButton(page, 'Back');
  await capture('status-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Use theirs');

  await page.getByText('Only a lead or a planner').scrollIntoViewIfNeeded();
  await capture('resources');
  await pressButton(page, /\(you\)/);
  await capture('resource-sheet', { isMainScreen: true });
  await pressButton(page, 'Close');

  await openDetailTab(page, 'Steps');
  await capture('steps', { isMainScreen: true });
  await pressButton(page, /Set waterstop/);
  await capture('step-details', { isMainScreen: true });
});

scene('details, notebook, related and history', async ({ stack, seed, app, page, capture }) => {
  await app.signIn(stack, seed.member.user.email);
  await openActivity(page, 'A1210');

  await openDetailTab(page, 'Details');
  await capture('details', { isMainScreen: true });
  await pressButton(page, /^Concrete volume/);
  await page.getByLabel('Value').fill('1,200');
  await pressButton(page, 'Save');
  await capture('details-ambiguous-number');
  await page.getByLabel('Value').fill('92');
  await pressButton(page, 'Save');
  await page.getByText('Percent measures').scrollIntoViewIfNeeded();
  await capture('details-schedule');

  await openDetailTab(page, 'Notebook');
  await pressButton(page, 'Add note');
  await page.getByLabel('Note', { exact: true }).fill('The concrete pump is booked for 6:30.');
  await capture('note-sheet', { isMainScreen: true });
  await pressButton(page, 'Close');
  await capture('notebook', { isMainScreen: true });

  await openDetailTab(page, 'History');
  await expect(page.getByText(/^Updated field/)).toBeVisible();
  await capture('history', { isMainScreen: true });

  await openDetailTab(page, 'Related');
  await capture('related', { isMainScreen: true });
  await pressButton(page, /Install wall sleeves/);
  await capture('not-assigned');
});

scene('a slow and a failed read', async ({ stack, seed, app, page, capture }) => {
  await app.signIn(stack, seed.member.user.email);
  await openActivity(page, 'A1210');
  const heldRoutes: Route[] = [];
  await page.route(HISTORY_URL_PATTERN, (route) => heldRoutes.push(route));

  await openDetailTab(page, 'History');
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await capture('history-loading');

  await stack.queryDatabase('alter table history rename to unreadable_history');
  await Promise.all(heldRoutes.map((route) => route.continue()));
  await page.unroute(HISTORY_URL_PATTERN);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('history-failed');
});

scene('other kinds of activity', async ({ stack, seed, app, page, capture }) => {
  await seed.planner.updateRecord('activity', seed.getActivity('C5000').id, { type: 'summary' });
  await app.signIn(stack, seed.planner.user.email);

  await openActivity(page, 'C5000');
  await capture('summary');
  await pressButton(page, 'Back');

  await openActivity(page, 'A1290');
  await capture('milestone-waiting', { isMainScreen: true });
  await openDetailTab(page, 'Steps');
  await capture('steps-empty');
  await openDetailTab(page, 'Notebook');
  await capture('notebook-empty');
  await app.goOffline();
  await openDetailTab(page, 'History');
  await expect(page.getByText('History needs a connection')).toBeVisible();
  await capture('history-offline');
  await app.goOnline();
  await pressButton(page, 'Back');

  await openActivity(page, 'A1230');
  await capture('ready');
  await seed.planner.deleteRecord('activity', seed.getActivity('A1230').id);
  await expect(page.getByText('This activity is no longer available')).toBeVisible();
  await capture('deleted');
});

scene('long text and an inactive license', async ({ stack, seed, app, page, capture }) => {
  const { id: activityId } = seed.getActivity('A1210');
  const name = 'Pour the wet well base slab, sump and pump plinths, including cast-in anchor bolts';
  const body = 'The inspector asked for extra cover at the east corner. '.repeat(20);
  await seed.planner.updateRecord('activity', activityId, { name });
  await seed.planner.createRecord(
    buildCreation('notebookTopic', { activityId, topic: 'Cover', body }),
  );
  await app.signIn(stack, seed.member.user.email);
  await openActivity(page, 'A1210');
  await openDetailTab(page, 'Notebook');
  await capture('long-text', { isMainScreen: true });

  await seed.planner.updateRecord('user', seed.member.user.id, { isLicenseActive: false });
  await app.open();
  await expect(page.getByText(/^License inactive/).first()).toBeVisible();
  await openActivity(page, 'A1210');
  await capture('license-inactive');
});
