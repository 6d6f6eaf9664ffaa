import type { Page } from '@playwright/test';

import { listControlFaults } from './support/control-audit';
import { getRowCells, pressButton } from './support/field-work';
import { chooseFiles, drawSitePicture, openActivityTab } from './support/media';
import { SCREEN_SIZES } from './support/screen-sizes';
import { expect, test } from './support/test';

/** Audits the screen once it shows the control or text named `loadedContent`. */
async function auditScreen(page: Page, loadedContent: string | RegExp) {
  const content = page.getByText(loadedContent).or(page.getByLabel(loadedContent));
  await expect(content.filter({ visible: true }).first()).toBeVisible();
  expect.soft(await listControlFaults(page), `controls beside ${loadedContent}`).toEqual([]);
}

test('the audit reports each kind of fault', async ({ page }) => {
  await page.setContent(`
    <style>div, button { display: block; width: 44px; height: 44px }</style>
    <button>Valid</button>
    <div tabindex="0">Plain</div>
    <button>\uf101</button>
    <button style="height: 43px">Short</button>
    <div role="button" aria-label="Row"><button>Star</button></div>`);

  expect(await listControlFaults(page)).toEqual([
    'Plain has no role',
    expect.stringMatching(/has no name$/),
    'Short is 44 × 43',
    'Star is inside another control',
  ]);
});

for (const sizeName of ['phone', 'small'] as const) {
  test.describe(`every control has a role, a name and a 44 pt target (${sizeName})`, () => {
    test.use({ viewport: SCREEN_SIZES[sizeName].viewport });

    test('on a member’s screens', async ({ stack, seed, app, page }) => {
      await app.open();
      await auditScreen(page, 'Try demo');
      await app.submitSignIn(stack, seed.member.user.email);
      await auditScreen(page, /^Quick update/);
      await pressButton(page, 'Due');
      await auditScreen(page, 'Next 30 days');
      await pressButton(page, 'Close');

      await openActivityTab(page, 'Pour wet well base slab', 'Status');
      await auditScreen(page, 'Log hours');
      for (const [tabName, loadedContent] of [
        ['Details', 'Concrete volume'],
        ['Steps', 'Set waterstop'],
        ['Notebook', 'Add note'],
        ['Documents', 'Drawing S-201'],
        ['Related', 'Install wall sleeves'],
        ['Media', 'Gallery'],
      ]) {
        await app.openTab(tabName);
        await auditScreen(page, loadedContent);
      }
      await chooseFiles(page, 'Gallery', [await drawSitePicture(page)]);
      await pressButton(page, /^Photo · /);
      await auditScreen(page, 'Delete photo');
      await pressButton(page, 'Close');
      await pressButton(page, 'Add reminder');
      await auditScreen(page, 'How long before');
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');

      await app.openTab('Map');
      await auditScreen(page, /^Pin:/);
      await app.openTab('Sync');
      await auditScreen(page, 'Upload on mobile data');
      await app.openTab('Timesheets');
      await auditScreen(page, 'Enter hours');
      await pressButton(page, 'Enter hours');
      await getRowCells(page, 'A1180').first().click();
      await auditScreen(page, 'Done');
    });

    test('on a planner’s screens', async ({ stack, seed, app, page }) => {
      await app.signIn(stack, seed.planner.user.email);
      await app.openTab('Planner');
      await auditScreen(page, 'updates today');
      for (const [buttonName, loadedContent] of [
        ['Review', /^Select all/],
        ['Resources', 'Invite person'],
        ['Codes', 'Discipline'],
        ['Fields', 'Permit number'],
        ['Export', 'Share CSV'],
        ['New project', 'Save project'],
      ] as const) {
        await pressButton(page, buttonName);
        await auditScreen(page, loadedContent);
        await pressButton(page, 'Back');
      }

      await pressButton(page, /^Riverside Pump Station/);
      await auditScreen(page, 'Actions for Structures');
      await page.getByRole('searchbox', { name: 'Search WBS' }).fill('A1210');
      await pressButton(page, /^Pour wet well base slab/);
      await auditScreen(page, 'Add predecessor');
    });
  });
}
