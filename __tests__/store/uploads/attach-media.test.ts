import { LocalSchedule } from '@/__tests__/support/local-schedule';
import { buildPickedMedia } from '@/__tests__/support/media';
import { listMedia } from '@/store/queries/files';
import { attachFromPicker, attachInterruptedCapture } from '@/store/uploads/attach-media';

let device;
let activityId;

beforeEach(async () => {
  const schedule = await LocalSchedule.open();
  device = schedule.device;
  [activityId] = await schedule.addActivities([{}]);
});

it('attaches the photo that the camera held when Android ended the app', async () => {
  const { services } = device;
  const cameraOpened = new Promise((resolve) => {
    services.mediaPicker.capture = () => new Promise(() => resolve(undefined));
  });
  void attachFromPicker(device.session, services, activityId, 'image');
  await cameraOpened;
  await device.restart();
  services.mediaPicker.interruptedMedia = [buildPickedMedia(services)];

  await attachInterruptedCapture(device.session, services);

  expect(await device.runQuery(listMedia, activityId)).toMatchObject([{ kind: 'image' }]);
});

it('recovers nothing after a picker that returned', async () => {
  await attachFromPicker(device.session, device.services, activityId, 'image');

  expect(await attachInterruptedCapture(device.session, device.services)).toBeNull();
});

it('reports a full disk and records no attachment', async () => {
  const { session, services } = device;
  services.mediaPicker.nextMedia = [buildPickedMedia(services)];
  services.files.importFile = () => Promise.reject(new Error('No space left on device'));

  const result = await attachFromPicker(session, services, activityId, 'gallery');

  expect(result.errorMessages).toEqual([expect.stringContaining('free storage')]);
  expect(await device.runQuery(listMedia, activityId)).toEqual([]);
});

it('leaves no copy when the activity is gone', async () => {
  const { session, services } = device;
  services.mediaPicker.nextMedia = [buildPickedMedia(services)];

  const result = await attachFromPicker(session, services, 'missing-activity', 'gallery');

  expect(result.attachedCount).toBe(0);
  expect(services.files.storedFiles.size).toBe(0);
});
