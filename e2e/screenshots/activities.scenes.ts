import path from 'node:path';

import { expect, scene } from '../support/scene';

const SAMPLES_DIRECTORY = process.env.SCHEDULE_SAMPLES_DIRECTORY;

scene('a member’s list', async ({ stack, seed, app, page, capture }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await app.signIn(stack, seed.member.user.email);
  await app.goOffline();
  await getButton('Star A1230').click();
  await expect(getButton('Unstar A1230')).toBeVisible();
  await capture('list', { isMainScreen: true });

  await getButton('Quick update A1230').click();
  await capture('quick-update');
  await getButton('Start').click();
  await expect(getButton('Undo')).toBeVisible();
  await capture('undo');
  await getButton('Undo').click();

  await app.openTab('Look-ahead');
  await capture('look-ahead', { isMainScreen: true });
  await page.mouse.wheel(0, 700);
  await capture('look-ahead-scrolled');
  await app.openTab('Completed');
  await capture('completed', { isMainScreen: true });

  await app.openTab('Active');
  await getButton('Due').click();
  await capture('due-filter');
  await page.getByRole('radio', { name: 'Next 7 days' }).click();
  await getButton('WBS').click();
  await capture('wbs-filter', { isMainScreen: true });
  await page.getByRole('radio', { name: /^Structures/ }).click();
  await capture('filtered');
  await page.getByRole('searchbox').fill('scaffold');
  await expect(getButton('Clear filters')).toBeVisible();
  await capture('no-matches');
});

scene('the empty demo', async ({ app, page, capture }) => {
  await app.startDemo();
  await expect(page.getByText('No activities assigned.')).toBeVisible();
  await capture('empty', { isMainScreen: true });
});

scene('an imported P6 schedule', async ({ stack, app, page, capture }) => {
  scene.skip(!SAMPLES_DIRECTORY, 'SCHEDULE_SAMPLES_DIRECTORY is not set');
  const planner = await stack.createPlanner();
  await stack.runCli(
    'import-schedule',
    path.resolve(SAMPLES_DIRECTORY ?? '', 'progressed-web-export-p6-24.xer'),
  );
  await app.signIn(stack, planner.user.email);
  await capture('imported-list', { isMainScreen: true });
  await page.getByRole('button', { name: 'WBS', exact: true }).click();
  await capture('imported-wbs-filter');
  await page.getByRole('button', { name: 'Close' }).click();
  await app.openTab('Look-ahead');
  await capture('imported-look-ahead');
  await app.openTab('Completed');
  await capture('imported-completed');
  await app.openTab('Map');
  await capture('imported-map');
});
