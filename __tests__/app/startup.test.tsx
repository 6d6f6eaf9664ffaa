import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, renderDemoApp, user } from '@/__tests__/support/app';
import { createFakeServices } from '@/__tests__/support/services';
import { DEMO_ACCOUNT, saveAccount } from '@/store/auth/account';
import * as formatDate from '@/utils/format-date';

test('an app older than its database says so and leaves it unchanged', async () => {
  const services = createFakeServices();
  const newerDatabase = await services.sqlite.openDatabase('demo.db');
  await newerDatabase.executeScript('PRAGMA user_version = 999');
  await newerDatabase.close();
  await saveAccount(services, DEMO_ACCOUNT);

  await renderApp(services);

  expect(await screen.findByText('Update Workface')).toBeVisible();
  const database = await services.sqlite.openDatabase('demo.db');
  expect(await database.executeStatement('select name from sqlite_schema', [])).toEqual([]);
});

test('a database that fails to open can be tried again', async () => {
  const services = createFakeServices();
  await saveAccount(services, DEMO_ACCOUNT);
  services.sqlite.onStatement = () => {
    throw new Error('disk I/O error');
  };
  await renderApp(services);
  await screen.findByText('disk I/O error');

  services.sqlite.onStatement = () => {};
  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Timesheets' })).toBeVisible();
});

test('a failed first sync names its cause', async () => {
  const services = createFakeServices();
  services.network.setState({ isConnected: false });
  const serverAddress = 'https://schedule.example.test';
  await saveAccount(services, { kind: 'server', serverAddress, userId: 'user', token: 'token' });

  await renderApp(services);

  expect(await screen.findByText(/You are offline/)).toBeVisible();
});

test('a screen that throws is replaced by a message, and the app can continue', async () => {
  await renderDemoApp();
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  const failingFormatter = jest.spyOn(formatDate, 'formatDateRange').mockImplementation(() => {
    throw new Error('Simulated rendering failure');
  });
  await openTab('Timesheets');
  await screen.findByText('Something went wrong');

  failingFormatter.mockRestore();
  errorLog.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Timesheets' })).toBeVisible();
});

test('the appearance setting survives a restart', async () => {
  const services = await renderDemoApp();
  await openTab('Sync');
  await pressButton(/^Appearance/);
  await user.press(await screen.findByRole('radio', { name: 'Dark' }));
  const setColorScheme = jest.spyOn(services.appearance, 'setColorScheme');

  await renderDemoApp(services);

  expect(setColorScheme).toHaveBeenCalledWith('dark');
});
