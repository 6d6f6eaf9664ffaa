import { act, screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  renderApp,
  renderSignedInApp,
  setOnline,
  user,
} from '@/__tests__/support/app';
import { openDevice } from '@/__tests__/support/device';
import { setPercent } from '@/__tests__/support/edits';
import { setUpTestServer } from '@/__tests__/support/stack';
import { createActivity, waitUntil } from '@/dev/stack';

const server = setUpTestServer();

/** A phone in airplane mode with one queued edit, before the app starts. */
async function arrangeQueuedEdit() {
  const member = await server.createUser();
  const activity = await createActivity(server.planner, server.project, {}, [member.user]);
  const device = await openDevice(member);
  await device.runMutation(setPercent, { activityId: activity.id, percent: 60 });
  await device.session.close();
  device.setOnline(false);
  return { member, activity, services: device.services };
}

test('signing out warns about a pending change', async () => {
  const { member, services } = await arrangeQueuedEdit();
  await renderSignedInApp(member, services);
  await openTab('Sync');

  await pressButton(/^Sign out/);

  expect(await screen.findByText('1 change has not reached the server')).toBeVisible();
});

test('signing out returns to the sign-in screen and revokes the token', async () => {
  const member = await server.createUser();
  await renderSignedInApp(member);
  await openTab('Sync');

  await pressButton(new RegExp(member.user.email));
  await user.press(screen.getByLabelText('Sign out'));

  expect(await screen.findByDisplayValue(server.stack.serverUrl)).toBeVisible();
  await waitUntil('revocation', async () => (await member.sendRequest('/changes')).status === 401);
});

test('an expired sign-in is renewed from its banner, and the queued edit then syncs', async () => {
  const { member, activity, services } = await arrangeQueuedEdit();
  services.authSession.openSignInPage = (url) =>
    server.stack.completeSignInPage(url, member.user.email);
  await member.sendRequest('/auth/sign-out', {});
  await renderSignedInApp(member, services);
  await setOnline(services, true);

  await pressButton('Sign in');

  await expect(
    waitUntil('the edit', async () => {
      return (await server.planner.getRecord('activity', activity.id)).percentComplete;
    }),
  ).resolves.toBe(60);
});

test('a deactivated license shows its banner over the data, also after an offline restart', async () => {
  const member = await server.createUser();
  await createActivity(server.planner, server.project, {}, [member.user]);
  const services = await renderSignedInApp(member);
  await server.planner.updateRecord('user', member.user.id, { isLicenseActive: false });
  await act(async () => services.appState.enterForeground());
  await screen.findByText(/License inactive · read-only/);

  await setOnline(services, false);
  await renderApp(services);

  expect(await screen.findByText(/License inactive · read-only/)).toBeVisible();
  expect(await screen.findByText('Pour base slab')).toBeVisible();
});

test('a rejected edit is listed with its reason and value, and badges the Sync tab', async () => {
  const { member, services } = await arrangeQueuedEdit();
  const [assignment] = await member.listRecords('assignment');
  await server.planner.deleteRecord('assignment', assignment.id);
  await renderSignedInApp(member, services);

  await setOnline(services, true);

  await screen.findByRole('tab', { name: 'Sync, 1 to review' });
  await openTab('Sync');
  expect(await screen.findByText('You are not assigned to this activity')).toBeVisible();
  expect(screen.getByText('60%')).toBeVisible();
});
