import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, user } from '@/__tests__/support/app';

it('lists an activity that was planned in a fresh demo', async () => {
  await renderApp();
  await pressButton('Try demo');
  expect(await screen.findByText('No activities assigned.')).toBeOnTheScreen();

  await pressButton('Create project');
  await user.type(await screen.findByLabelText('Name'), 'Depot');
  await pressButton('Save project');
  await pressButton('Add activity');
  await user.type(await screen.findByLabelText('Name'), 'Pour base slab');
  await pressButton('Save activity');
  await screen.findByRole('button', { name: /^Pour base slab/ });
  await pressButton('Back');
  await openTab('Activities');

  expect(await screen.findByRole('button', { name: /^Pour base slab/ })).toBeOnTheScreen();
  expect(screen.queryByText('No activities assigned.')).not.toBeOnTheScreen();
});
