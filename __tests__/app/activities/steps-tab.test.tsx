import { screen, waitFor } from '@testing-library/react-native';

import {
  createAssignedActivity,
  renderActivityDetail,
  replaceText,
} from '@/__tests__/support/activity-detail';
import { openTab, pressButton, user } from '@/__tests__/support/app';
import { setUpTestServer } from '@/__tests__/support/stack';
import { createStep } from '@/dev/stack';
import type { Step } from '@/domain/records';

const server = setUpTestServer();

async function renderStepsTab(...stepOverrides: Partial<Step>[]) {
  const { member, activity } = await createAssignedActivity(server);
  for (const overrides of stepOverrides) {
    await createStep(server.planner, activity, overrides);
  }
  await renderActivityDetail(member, activity);
  await openTab('Steps');
  return member;
}

it('completes a step with its checkbox', async () => {
  const member = await renderStepsTab({ name: 'Set forms' });

  await user.press(await screen.findByRole('checkbox', { name: 'Set forms', checked: false }));

  await screen.findByRole('checkbox', { name: 'Set forms', checked: true });
  await waitFor(async () =>
    expect(await member.listRecords('step')).toMatchObject([{ percent: 100, completed: true }]),
  );
});

it('restores the percent of a step with Undo', async () => {
  const member = await renderStepsTab({ name: 'Set forms', percent: 50 });
  await user.press(await screen.findByRole('checkbox', { name: 'Set forms' }));
  await waitFor(async () =>
    expect(await member.listRecords('step')).toMatchObject([{ percent: 100 }]),
  );

  await pressButton('Undo');

  await waitFor(async () =>
    expect(await member.listRecords('step')).toMatchObject([{ percent: 50 }]),
  );
});

it('shows the description in Step Details', async () => {
  await renderStepsTab({ name: 'Set forms', description: 'Tie every 300 mm.' });

  await pressButton(/Set forms/);

  expect(await screen.findByText('Tie every 300 mm.')).toBeOnTheScreen();
});

it('saves a percent in Step Details and returns to the list', async () => {
  const member = await renderStepsTab({ name: 'Set forms' });

  await pressButton(/Set forms/);
  await replaceText('Step percent', '35%');
  await pressButton('Save step');

  expect(await screen.findByLabelText('35 % 0 of 1 step done')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await member.listRecords('step')).toMatchObject([{ percent: 35 }]),
  );
});

it('offers the weighted total as the activity’s progress', async () => {
  await renderStepsTab({ weight: 3, percent: 100, completed: true }, { weight: 1 });

  await pressButton('Use as progress');

  expect(await screen.findByLabelText('Percent complete')).toHaveDisplayValue('75');
});
