import { addFile } from '@/store/uploads/add-file';
import { startUploadQueue } from '@/store/uploads/upload-queue';
import { uploads } from '@/store/database/schema/uploads';
import { waitUntil, type ApiClient } from '@/dev/stack';

import { pressButton } from './app';
import { openDevice, type Device } from './device';
import { LocalSchedule, planDays } from './local-schedule';
import type { FakeServices } from './services';

export const FILE_CONTENT = new Uint8Array([1, 2, 3, 4]);

/** Puts a file in the cache and describes it as the picker does. */
export function buildPickedMedia(services: FakeServices, overrides = {}, content = FILE_CONTENT) {
  const uri = services.files.addCacheFile(content);
  return { uri, kind: 'image', mime: 'image/jpeg', durationSeconds: null, ...overrides };
}

export function buildPickedVideo(services: FakeServices, durationSeconds: number) {
  return buildPickedMedia(services, { kind: 'video', mime: 'video/mp4', durationSeconds });
}

export function attachFile(device: Device, activityId: string, overrides = {}) {
  const { session, services } = device;
  return addFile(session, services, activityId, buildPickedMedia(services, overrides));
}

export function listUploadRows(device: Device) {
  return device.session.database.read((database) => database.select().from(uploads));
}

/** Resolves once the server has every file and the device has pulled their records. */
export function waitForEmptyQueue(device: Device) {
  return waitUntil(
    'an empty upload queue',
    async () => (await listUploadRows(device)).length === 0,
  );
}

/** Returns the function that stops the queue. */
export function startQueue(device: Device, shouldUploadOnCellular = false) {
  return startUploadQueue(device.session, device.services, {
    shouldUploadOnCellular,
    onError(error) {
      throw error;
    },
  });
}

/** Uploads a photo, or the file that `overrides` describes, from another phone. */
export async function uploadFromOtherPhone(client: ApiClient, activityId: string, overrides = {}) {
  const device = await openDevice(client);
  const stopQueue = startQueue(device);
  await attachFile(device, activityId, overrides);
  await waitForEmptyQueue(device);
  stopQueue();
}

/** Starts the demo on the screen of an activity that starts in three days, at 08:00. */
export async function renderDemoActivity() {
  const schedule = await LocalSchedule.open();
  const [activityId] = await schedule.addActivities([planDays(3, 6)]);
  await schedule.assignUser(activityId);
  const services = await schedule.renderApp();
  await pressButton(/^Pour base slab/);
  return services;
}

/** The times at which the calendar rings, earliest first. */
export function listAlarmTimes(services: FakeServices) {
  return [...services.calendar.events.values()]
    .map((event) => new Date(event.startsAt.getTime() - event.alarmOffsetMinutes * 60_000))
    .sort((first, second) => first.getTime() - second.getTime());
}
