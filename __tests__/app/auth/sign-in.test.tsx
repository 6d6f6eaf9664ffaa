import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, user } from '@/__tests__/support/app';
import { createFakeServices, type FakeServices } from '@/__tests__/support/services';
import { setUpTestServer } from '@/__tests__/support/stack';

const server = setUpTestServer();

function createServicesOf(email: string) {
  const services = createFakeServices();
  services.authSession.openSignInPage = (url) => server.stack.completeSignInPage(url, email);
  return services;
}

async function signIn(services: FakeServices, address = server.stack.serverUrl) {
  await renderApp(services);
  await user.paste(await screen.findByLabelText('Server address'), address);
  await pressButton('Sign in');
}

test('signing in opens the tabs, also for an address pasted with spaces and a slash', async () => {
  const member = await server.createUser();

  await signIn(createServicesOf(member.user.email), ` ${server.stack.serverUrl}/ `);

  expect(await screen.findByRole('tab', { name: 'Timesheets' })).toBeOnTheScreen();
});

test('a member has no Planner tab', async () => {
  const member = await server.createUser();

  await signIn(createServicesOf(member.user.email));

  await screen.findByRole('tab', { name: 'Timesheets' });
  expect(screen.queryByRole('tab', { name: 'Planner' })).toBeNull();
});

test('without a connection the server is reported as unreachable', async () => {
  const services = createFakeServices();
  services.network.setState({ isConnected: false });

  await signIn(services);

  expect(await screen.findByText(/Server unreachable/)).toBeOnTheScreen();
});

test('an inactive license blocks sign-in', async () => {
  const member = await server.createUser();
  await server.planner.updateRecord('user', member.user.id, { isLicenseActive: false });

  await signIn(createServicesOf(member.user.email));

  expect(await screen.findByText(/License inactive/)).toBeOnTheScreen();
});

test('a code that the server refuses fails the sign-in', async () => {
  const services = createFakeServices();
  services.authSession.openSignInPage = async (url) =>
    `workface://auth?code=unknown&state=${new URL(url).searchParams.get('state')}`;

  await signIn(services);

  expect(await screen.findByText('Sign-in failed, retry.')).toBeOnTheScreen();
});

test('a redirect with another state fails the sign-in', async () => {
  const member = await server.createUser();
  const services = createFakeServices();
  services.authSession.openSignInPage = async (url) =>
    (await server.stack.completeSignInPage(url, member.user.email)).replace('state=', 'state=x');

  await signIn(services);

  expect(await screen.findByText('Sign-in failed, retry.')).toBeOnTheScreen();
});
