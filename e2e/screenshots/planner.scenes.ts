import type { Page } from '@playwright/test';

import { pressButton } from '../support/field-work';
import { expect, scene } from '../support/scene';
import { buildCreation } from '@/dev/stack';

function fillField(page: Page, name: string, value: string) {
  return page.getByRole('textbox', { name, exact: true }).last().fill(value);
}

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

scene('a new server', async ({ stack, app, page, capture }) => {
  await app.signIn(stack, (await stack.createPlanner()).user.email);
  await app.openTab('Planner');
  await page.getByText(`${stack.serverUrl}/planner`).waitFor();
  await scrollToHeading(page, 'Projects');
  await capture('home-empty');
});

scene('projects and WBS', async ({ stack, seed, app, page, capture }) => {
  await app.signIn(stack, seed.planner.user.email);
  await app.openTab('Planner');
  await expect(page.getByText('updates today')).toBeVisible();
  await capture('home', { isMainScreen: true });
  await scrollToHeading(page, 'Latest from the field');
  await capture('home-updates');

  await pressButton(page, /^Riverside Pump Station/);
  await pressButton(page, /^Structures/);
  await pressButton(page, /^Wet well/);
  await capture('project', { isMainScreen: true });
  await pressButton(page, 'Actions for Wet well');
  await capture('node-actions');
  await pressButton(page, 'Delete WBS node');
  await pressButton(page, 'Delete');
  await capture('node-not-empty');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Move to…');
  await capture('node-move');
  await pressButton(page, 'Close');
  await pressButton(page, 'Set location');
  await capture('node-location');
  await pressButton(page, 'Close');

  await pressButton(page, 'Assign people');
  await page.getByRole('checkbox', { name: 'Sam Lee' }).click();
  await pressButton(page, 'Assign');
  await expect(page.getByText('8 assignments added')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Tom Becker' }).click();
  await capture('assign');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox', { name: 'Search WBS' }).fill('pump');
  await capture('project-search');
  await pressButton(page, 'Edit project');
  await capture('project-editor');
  await page.getByRole('switch', { name: 'Archived' }).click();
  await pressButton(page, 'Save project');
  await expect(page.getByText(/· Archived$/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Show 1 archived');
  await capture('home-archived');
});

scene('activity editor', async ({ stack, seed, app, page, capture }) => {
  await app.signIn(stack, seed.planner.user.email);
  await app.openTab('Planner');
  await pressButton(page, /^Riverside Pump Station/);
  await page.getByRole('searchbox', { name: 'Search WBS' }).fill('A1210');
  await pressButton(page, /^Pour wet well base slab/);
  await capture('editor', { isMainScreen: true });
  await scrollToHeading(page, 'Resources');
  await capture('editor-resources');
  await scrollToHeading(page, 'Steps');
  await capture('editor-steps');
  await scrollToHeading(page, 'User-defined fields');
  await capture('editor-fields');
  await pressButton(page, /^Set waterstop and forms/);
  await capture('editor-step');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add predecessor');
  await capture('editor-predecessor-picker');
  await pressButton(page, /^Drive sheet piles/);
  await capture('editor-predecessor');
  await pressButton(page, 'Done');
  await pressButton(page, 'Move pin');
  await capture('editor-pin');
  await pressButton(page, 'Close');
  await fillField(page, 'Activity ID', 'A1220');
  await pressButton(page, 'Save activity');
  await capture('editor-error');
});

scene('people and definitions', async ({ stack, seed, app, page, capture }) => {
  await seed.planner.updateRecord('user', seed.secondMember.user.id, { isLicenseActive: false });
  await app.signIn(stack, seed.planner.user.email);
  await app.openTab('Planner');
  await pressButton(page, 'Resources');
  await capture('people', { isMainScreen: true });
  await pressButton(page, /^Maria Ortiz/);
  await capture('person');
  await pressButton(page, 'Close');
  await pressButton(page, 'Invite person');
  await pressButton(page, 'Send invitation');
  await capture('invite');
  await pressButton(page, 'Close');
  await app.openTab('Other resources');
  await capture('resources-empty');
  await pressButton(page, 'Back');

  await pressButton(page, 'Codes');
  await capture('codes');
  await pressButton(page, /^Discipline/);
  await pressButton(page, 'Remove Civil');
  await capture('code-editor');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Fields');
  await capture('fields');
  await pressButton(page, /^Permit number/);
  await page.getByRole('radio', { name: 'Number' }).click();
  await pressButton(page, 'Save');
  await capture('field-editor');
});

scene('a changed link and an unsent invitation', async ({ stack, seed, app, page, capture }) => {
  await seed.planner.createRecord(
    buildCreation('resource', { name: 'Concrete foreman', code: 'CF', type: 'labor' }),
  );
  await app.signIn(stack, seed.planner.user.email);
  await app.openTab('Planner');
  await pressButton(page, 'Resources');
  await pressButton(page, /^Tom Becker/);
  await pressButton(page, /^Linked resource/);
  await capture('person-link-options');
  await page.getByRole('radio', { name: 'Concrete foreman' }).click();
  await capture('person-link-warning', { isMainScreen: true });
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await page.route('**/users', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), isInvitationSent: false },
    });
  });
  await pressButton(page, 'Invite person');
  await fillField(page, 'Name', 'Lena Fischer');
  await fillField(page, 'E-mail address', 'lena@example.test');
  await pressButton(page, 'Send invitation');
  await expect(page.getByText('The e-mail could not be sent')).toBeVisible();
  await capture('invite-mail-failed');
});

scene('planning in the demo', async ({ app, page, capture }) => {
  await app.startDemo();
  await app.openTab('Planner');
  await capture('demo-home');
  await pressButton(page, 'Resources');
  await capture('demo-people');
  await pressButton(page, 'Add resource');
  await capture('demo-resource');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'New project');
  await fillField(page, 'Name', 'Northern Interceptor Sewer Rehabilitation and Outfall, Phase 2');
  await pressButton(page, 'Save project');
  await expect(page.getByText('Nothing is planned yet.')).toBeVisible();
  await capture('demo-project-empty');
  await pressButton(page, 'Add activity');
  await fillField(page, 'Address or coordinates', '12 Mill Lane');
  await scrollToHeading(page, 'Resources');
  await capture('demo-editor');
  await pressButton(page, 'Drop a pin');
  await expect(page.getByText('Zoom in to place the pin')).toBeVisible();
  await capture('demo-pin-zoomed-out');
});
