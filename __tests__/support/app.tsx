import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';
import { fakeNativeComponents } from '@/dev/fakes/native-components';
import type { ApiClient } from '@/dev/stack';
import { DEMO_ACCOUNT, saveAccount } from '@/store/auth/account';

import { createFakeServices, getAccount, type FakeServices } from './services';

export const user = userEvent.setup();

/** Starts the app on whatever `services` have stored; with new ones, that is a fresh install. */
export async function renderApp(services = createFakeServices()) {
  await act(async () => screen.isDetached || screen.unmount());
  render(<App services={services} nativeComponents={fakeNativeComponents} />);
  return services;
}

/** Starts the app signed in as `client`'s user, and waits for the first sync. */
export async function renderSignedInApp(client: ApiClient, services = createFakeServices()) {
  await saveAccount(services, getAccount(client));
  await renderApp(services);
  await screen.findByRole('tab', { name: 'Timesheets' });
  return services;
}

/** To start with data, write it through `openDemoDevice(services)` and close that session. */
export async function renderDemoApp(services = createFakeServices()) {
  await saveAccount(services, DEMO_ACCOUNT);
  await renderApp(services);
  await screen.findByRole('tab', { name: 'Timesheets' });
  return services;
}

export async function pressButton(name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Opens a tab of the tab bar or of a screen. A badge or a count may follow its name. */
export async function openTab(name: string) {
  await user.press(await screen.findByRole('tab', { name: new RegExp(`^${name}\\b`) }));
}

export async function setOnline(services: FakeServices, isConnected: boolean) {
  await act(async () => services.network.setState({ isConnected }));
}
