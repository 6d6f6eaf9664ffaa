import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, renderSignedInApp, setOnline, user } from '@/__tests__/support/app';
import { setUpTestServer } from '@/__tests__/support/stack';
import { createActivity, createStep } from '@/dev/stack';

const server = setUpTestServer();

test('a step completed in airplane mode is marked unsynced, and syncs on reconnect', async () => {
  const member = await server.createUser();
  const activity = await createActivity(server.planner, server.project, {}, [member.user]);
  const step = await createStep(server.planner, activity, { name: 'Set forms' });
  const services = await renderSignedInApp(member);
  await setOnline(services, false);

  await pressButton(/^Pour base slab/);
  await openTab('Steps');
  await user.press(await screen.findByRole('checkbox', { name: 'Set forms' }));
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Pour base slab.*not synced/i })).toBeVisible();
  await openTab('Sync');
  expect(await screen.findByLabelText('1 pending')).toBeVisible();

  await setOnline(services, true);

  expect(await screen.findByLabelText('0 pending', {}, { timeout: 30_000 })).toBeVisible();
  await openTab('Activities');
  await screen.findByRole('button', { name: /^Pour base slab/ });
  await waitFor(() => expect(screen.queryByRole('button', { name: /not synced/i })).toBeNull());
  expect(await server.planner.getRecord('step', step.id)).toMatchObject({ completed: true });
});
