import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState, Linking } from 'react-native';

import { nativeAppState } from '@/services/native/app-state';
import { nativeAuthSession } from '@/services/native/auth-session';
import { nativeLinkOpener } from '@/services/native/link-opener';
import { createNativeNetwork } from '@/services/native/network';
import { nativeSecureStore } from '@/services/native/secure-store';
import { nativeSqlite } from '@/services/native/sqlite';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'device-only',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

async function openConnection(executeForRawResultAsync: () => Promise<unknown>) {
  const statement = { executeForRawResultAsync, finalizeAsync: jest.fn() };
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync: () => statement } as never);
  return { statement, connection: await nativeSqlite.openDatabase('test.db') };
}

test('SQLite returns rows as arrays', async () => {
  const { connection } = await openConnection(async () => ({ getAllAsync: () => [[1, 'a']] }));

  expect(await connection.executeStatement('select', [])).toEqual([[1, 'a']]);
});

test('SQLite finalizes a statement that fails', async () => {
  const { connection, statement } = await openConnection(() => Promise.reject(new Error('full')));

  await expect(connection.executeStatement('insert', [])).rejects.toThrow('full');
  expect(statement.finalizeAsync).toHaveBeenCalled();
});

test('secure values are kept out of backups', async () => {
  await nativeSecureStore.setItem('deviceId', 'abc');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('deviceId', 'abc', {
    keychainAccessible: 'device-only',
  });
});

test.each([
  [{ type: 'success', url: 'workface://auth?code=1' }, 'workface://auth?code=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('the auth session result %o gives %s', async (result, expectedUrl) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result as never);

  expect(await nativeAuthSession.openSignInPage('https://example.test')).toBe(expectedUrl);
});

test('NetInfo’s reachability request is turned off', () => {
  createNativeNetwork();

  const [[configuration]] = jest.mocked(NetInfo.configure).mock.calls;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, 'wifi', { isConnected: true, isWifi: true }],
  [true, 'cellular', { isConnected: true, isWifi: false }],
  [false, 'none', { isConnected: false, isWifi: false }],
  [null, 'unknown', { isConnected: true, isWifi: false }],
])('NetInfo’s isConnected %s and type %s give %o', (isConnected, type, expectedState) => {
  const listener = jest.fn();
  createNativeNetwork().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.calls[0][0]({ isConnected, type } as never);

  expect(listener).toHaveBeenCalledWith(expectedState);
});

test('the network state is read again on foregrounding', () => {
  createNativeNetwork();
  const [[, changeState]] = jest.mocked(AppState.addEventListener).mock.calls;

  changeState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('only the active app state counts as foregrounding', () => {
  const listener = jest.fn();
  nativeAppState.subscribeToForeground(listener);
  const [[, changeState]] = jest.mocked(AppState.addEventListener).mock.calls;

  (['inactive', 'background', 'active'] as const).forEach((state) => changeState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a link without a handler is reported as not opened', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found'));

  expect(await nativeLinkOpener.openUrl('geo:1,2')).toBe(false);
});
