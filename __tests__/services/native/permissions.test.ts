import { requestRecordingPermissionsAsync } from 'expo-audio';
import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { createNativePermissions } from '@/services/native/permissions';

jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));
jest.mock('expo-calendar', () => ({
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const permissions = createNativePermissions();

beforeEach(() => jest.clearAllMocks());

it.each([
  ['camera', requestCameraPermissionsAsync],
  ['microphone', requestRecordingPermissionsAsync],
  ['calendar', requestCalendarPermissions],
])('returns the answer to the %s prompt', async (name, requestPermission) => {
  requestPermission.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });

  expect([await permissions.request(name), await permissions.request(name)]).toEqual([false, true]);
});

it('reads full calendar access without prompting', async () => {
  getCalendarPermissions.mockResolvedValue({ granted: true });

  expect(await permissions.isGranted('calendar')).toBe(true);
  expect(getCalendarPermissions).toHaveBeenCalledWith(false);
  expect(requestCalendarPermissions).not.toHaveBeenCalled();
});

it("opens the app's page in the system settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
