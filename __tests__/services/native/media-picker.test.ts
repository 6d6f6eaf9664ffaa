import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { createNativeMediaPicker } from '@/services/native/media-picker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = createNativeMediaPicker();

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
afterEach(() => jest.useRealTimers());

it('holds the result on iOS until the picker has closed', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.useFakeTimers();
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  const onResult = jest.fn();

  void picker.pickFromGallery().then(onResult);

  await jest.advanceTimersByTimeAsync(0);
  expect(onResult).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(onResult).toHaveBeenCalledWith([]);
});

it('limits a recording to 180 seconds', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  await picker.capture('video');

  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: 'videos', videoMaxDuration: 180 }),
  );
});

it('returns nothing when the user cancels', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.capture('image')).toEqual([]);
});

it("converts a video's duration from milliseconds", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.mov', type: 'video', mimeType: 'video/quicktime', duration: 48500 }],
  });

  expect(await picker.pickFromGallery()).toEqual([
    { uri: 'file:///a.mov', kind: 'video', mime: 'video/quicktime', durationSeconds: 48.5 },
  ]);
});

it('treats an asset without a type or mimeType as a JPEG', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a', type: null }],
  });

  expect(await picker.pickFromGallery()).toMatchObject([{ kind: 'image', mime: 'image/jpeg' }]);
});

it('returns the capture that Android kept after ending the app', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.jpg', type: 'image' }],
  });

  expect(await picker.getInterruptedResult()).toMatchObject([{ uri: 'file:///a.jpg' }]);
});

it.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'recovers nothing from the pending result %j',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await picker.getInterruptedResult()).toEqual([]);
  },
);
