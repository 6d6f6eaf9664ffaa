import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderSignedInApp, user } from '@/__tests__/support/app';
import { setUpTestServer } from '@/__tests__/support/stack';

const server = setUpTestServer();

it('shows where to import a schedule once no project is active', async () => {
  await renderSignedInApp(server.planner);
  await openTab('Planner');
  await pressButton(new RegExp(`^${server.project.name}`));
  await pressButton('Edit project');

  await user.press(await screen.findByRole('switch', { name: 'Archived' }));
  await pressButton('Save project');
  await screen.findByText(/· Archived$/);
  await pressButton('Back');

  expect(await screen.findByText(`${server.stack.serverUrl}/planner`)).toBeOnTheScreen();
});
