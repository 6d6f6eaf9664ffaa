import path from 'node:path';

import { expect, test } from './support/test';
import { TEST_LOGINS } from '@/dev/stack';

const samplesDirectory = process.env.SCHEDULE_SAMPLES_DIRECTORY;

test("an activity planned on an empty server reaches the member's open app", async ({
  stack,
  page,
  app,
  secondApp,
}) => {
  const { planner, member } = TEST_LOGINS;
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await stack.runCli('create-planner', '--email', planner.email, '--name', planner.name);
  await app.signIn(stack, planner.email);
  await app.openTab('Planner');

  await pressButton('Resources');
  await pressButton('Invite person');
  await page.getByRole('textbox', { name: 'Name' }).fill(member.name);
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(member.email);
  await pressButton('Send invitation');
  await expect(page.getByText(`Invitation sent to ${member.email}`)).toBeVisible();
  await pressButton('Back');
  await secondApp.signIn(stack, member.email);
  await expect(secondApp.page.getByText('No activities assigned.')).toBeVisible();

  await pressButton('New project');
  await page.getByRole('textbox', { name: 'Name' }).fill('North Depot');
  await pressButton('Save project');
  await pressButton('Add WBS node');
  await page.getByRole('textbox', { name: 'Name' }).fill('Foundations');
  await pressButton('Save');
  await pressButton('Actions for Foundations');
  await pressButton('Add activity here');
  await page.getByRole('textbox', { name: 'Name' }).fill('Pour footings');
  await pressButton('Add resource');
  await page.getByRole('radio', { name: member.name }).click();
  await pressButton('Save activity');

  await expect(
    secondApp.page.getByRole('button', { name: /^Pour footings.*Foundations/ }),
  ).toBeVisible();
});

test('the tree and the pickers work on a schedule of 5,280 activities', async ({
  stack,
  page,
  app,
}) => {
  test.skip(!samplesDirectory, 'SCHEDULE_SAMPLES_DIRECTORY is not set');
  const file = path.resolve(samplesDirectory ?? '', 'derived-airport-5280-activities.xer');
  const planner = await stack.createPlanner();
  const member = await planner.inviteUser(TEST_LOGINS.member);
  await stack.runCli('import-schedule', file);
  const activities = await planner.listRecords('activity');
  const [first, last] = [activities[0], activities.at(-1)];
  const lastNode = await planner.getRecord('wbsNode', last.wbsId);
  await app.signIn(stack, planner.user.email);
  await app.openTab('Planner');
  await page.getByRole('button', { name: /5,280 activities/ }).click();

  await test.step('expand a node', async () => {
    await page.getByRole('button', { name: /^Zone 1 / }).click();
    await expect(page.getByRole('button', { name: /^Building A/ })).toBeVisible();
  });
  await test.step('search the tree', async () => {
    await page.getByRole('searchbox', { name: 'Search WBS and activities' }).fill(first.code);
    await page.getByRole('button', { name: `· ${first.code} ·` }).click();
  });
  await test.step('pick a WBS node', async () => {
    await page.getByRole('button', { name: /^WBS:/ }).click();
    await page.getByRole('searchbox', { name: 'Search', exact: true }).fill(lastNode.name);
    await page.getByRole('radio', { name: lastNode.name }).first().click();
  });
  await test.step('pick a predecessor', async () => {
    await page.getByRole('button', { name: 'Add predecessor' }).click();
    await page.getByRole('searchbox', { name: 'Search name or ID' }).fill(last.code);
    await page.getByRole('button', { name: last.code }).click();
    await page.getByRole('button', { name: 'Done' }).click();
  });
  await test.step('save the activity', async () => {
    await page.getByRole('button', { name: 'Save activity' }).click();
    await expect
      .poll(() => planner.listRecords('relationship'))
      .toContainEqual(expect.objectContaining({ predecessorId: last.id, successorId: first.id }));
  });
  await test.step('assign a person to one zone', async () => {
    await page.getByRole('button', { name: 'Assign people' }).click();
    await page.getByRole('button', { name: 'WBS: Whole project' }).click();
    await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('zone 80');
    await page.getByRole('radio', { name: /^Zone 80/ }).click();
    await page.getByRole('checkbox', { name: member.name }).click();
    await page.getByRole('button', { name: 'Assign', exact: true }).click();
    await expect(page.getByText(/^Assigned to (\d+) of \1$/)).toBeVisible();
  });
});
