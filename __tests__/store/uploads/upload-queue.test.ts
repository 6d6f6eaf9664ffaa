import { randomUUID } from 'node:crypto';

import { createAssignedActivity } from '@/__tests__/support/activity-detail';
import { openDevice, type Device } from '@/__tests__/support/device';
import {
  attachFile,
  FILE_CONTENT,
  listUploadRows,
  startQueue,
  waitForEmptyQueue,
} from '@/__tests__/support/media';
import { setUpTestServer } from '@/__tests__/support/stack';
import { buildActivity, buildAssignment, waitUntil } from '@/dev/stack';
import { deleteFileRecord } from '@/store/mutations/files';
import { createPutEdit, saveEdits } from '@/store/mutations/record-edits';
import { countWaitingUploads, listMedia } from '@/store/queries/files';
import { deleteUnusedFiles, getLocalPath, loadLocalFile } from '@/store/uploads/local-files';
import { allowCellularUploads, retryUploads, updateUploads } from '@/store/uploads/upload-rows';

const server = setUpTestServer();
let member;
let activity;
let device: Device;
let uploadSpy;
let sendFile;
let stopQueue = () => {};

beforeEach(async () => {
  ({ member, activity } = await createAssignedActivity(server));
  device = await openDevice(member);
  sendFile = device.services.files.upload;
  uploadSpy = jest.spyOn(device.services.files, 'upload');
});

afterEach(() => {
  stopQueue();
  jest.restoreAllMocks();
});

async function listServerAttachments(activityId = activity.id) {
  const attachments = await server.planner.listRecords('attachment');
  return attachments.filter((attachment) => attachment.activityId === activityId);
}

function waitForUpload(expectedValues) {
  return waitUntil(`an upload with ${JSON.stringify(expectedValues)}`, async () =>
    (await listUploadRows(device)).find((row) =>
      Object.entries(expectedValues).every(([name, value]) => row[name] === value),
    ),
  );
}

/** The queue sends the oldest allowed file first, so this proves that the earlier ones must wait. */
async function sendLaterPhoto(activityId = activity.id) {
  const earlierIds = (await listUploadRows(device)).map(({ id }) => id);
  await attachFile(device, activityId);
  const { id } = (await listUploadRows(device)).find((row) => !earlierIds.includes(row.id));
  await device.runMutation(allowCellularUploads, [id]);
  await waitUntil('the later photo', async () =>
    (await listUploadRows(device)).every((row) => row.id !== id),
  );
}

function holdUploadUntilAborted() {
  uploadSpy.mockImplementationOnce(
    (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
}

it('stores one photo at version 1 when the reply to its upload is dropped', async () => {
  uploadSpy.mockImplementationOnce(async (path, request) => {
    await sendFile(path, request);
    device.setOnline(false);
    await device.runSync();
    throw new TypeError('Network request failed');
  });
  await attachFile(device, activity.id);
  stopQueue = startQueue(device);
  await waitUntil(
    'the dropped reply',
    () => device.session.server.engine.status.getState().failure,
  );
  const { id } = await waitForUpload({ uploadState: 'pending' });

  // Without a pull in between, the device cannot know that the server has the photo.
  device.session.server.engine.status.setState({ failure: null });
  device.setOnline(true);
  await waitForEmptyQueue(device);

  expect(uploadSpy).toHaveBeenCalledTimes(2);
  expect(await listServerAttachments()).toMatchObject([{ id, version: 1 }]);
  expect(await device.runQuery(listMedia, activity.id)).toMatchObject([{ uploadState: 'done' }]);
});

it('shows and uploads an offline photo after the cache is cleared and the app moves', async () => {
  const { files } = device.services;
  device.setOnline(false);
  await attachFile(device, activity.id);

  files.clearCache();
  files.documentDirectoryUri = 'file:///new-container/documents/';
  await device.restart();
  await deleteUnusedFiles(device.session, files);

  const [item] = await device.runQuery(listMedia, activity.id);
  expect(await files.getUri(getLocalPath(device.session, item))).toMatch(
    /^file:\/\/\/new-container/,
  );
  device.setOnline(true);
  stopQueue = startQueue(device);
  await waitForEmptyQueue(device);
  const otherDevice = await openDevice(server.planner);
  await loadLocalFile(otherDevice.session, otherDevice.services.files, item);
  expect([...otherDevice.services.files.storedFiles.values()]).toEqual([FILE_CONTENT]);
});

describe('on mobile data', () => {
  beforeEach(async () => {
    device.services.network.setState({ isWifi: false });
    await attachFile(device, activity.id);
  });

  it('sends only the upload that the user allowed', async () => {
    stopQueue = startQueue(device);

    await sendLaterPhoto();

    expect(await listUploadRows(device)).toMatchObject([{ uploadState: 'pending' }]);
    expect(await device.runQuery(countWaitingUploads)).toBe(1);
  });

  it('sends once Wi-Fi connects', async () => {
    stopQueue = startQueue(device);

    device.services.network.setState({ isWifi: true });

    await waitForEmptyQueue(device);
    expect(await listServerAttachments()).toHaveLength(1);
  });

  it('sends at once when the setting allows it', async () => {
    stopQueue = startQueue(device, true);

    await waitForEmptyQueue(device);
    expect(await listServerAttachments()).toHaveLength(1);
  });
});

it('waits until the server has an activity that was created on this device', async () => {
  device = await openDevice(server.planner);
  const activityId = randomUUID();
  const { isDeleted, ...fields } = buildActivity(server.project).patch;
  const edit = createPutEdit('activity', activityId, {
    ...fields,
    updatedAt: '2027-01-01T00:00:00Z',
  });
  await device.runMutation(saveEdits, [edit]);
  await attachFile(device, activityId);
  const sendSpy = jest.spyOn(device.services.files, 'upload');
  stopQueue = startQueue(device);

  await sendLaterPhoto();
  await waitForEmptyQueue(device);

  const sentActivityIds = sendSpy.mock.calls.map(([, request]) => request.fields.activityId);
  expect(sentActivityIds).toEqual([activity.id, activityId]);
  expect(await listServerAttachments(activityId)).toHaveLength(1);
});

describe('after a failure', () => {
  it.each([
    ['a broken transfer', () => Promise.reject(new TypeError('Network request failed'))],
    ['an HTML page with status 200', async () => ({ status: 200, body: '<html></html>' })],
  ])('retries %s 3 times with backoff, then waits for the user', async (_, failUpload) => {
    let now = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => now);
    uploadSpy.mockImplementation(failUpload);
    await attachFile(device, activity.id);
    stopQueue = startQueue(device);

    const delays = [];
    for (const failedAttemptCount of [1, 2, 3]) {
      const { nextAttemptAt } = await waitForUpload({ failedAttemptCount });
      delays.push(nextAttemptAt - now);
      now = nextAttemptAt;
      device.services.appState.enterForeground();
    }

    await waitForUpload({ uploadState: 'failed' });
    expect(delays).toEqual([5_000, 15_000, 45_000]);
    expect(uploadSpy).toHaveBeenCalledTimes(4);
  });

  it('starts the next attempt by itself when the backoff ends', async () => {
    await attachFile(device, activity.id);
    const [{ id }] = await listUploadRows(device);
    const values = { nextAttemptAt: Date.now() + 300 };
    await device.runMutation((context) => updateUploads(context, [id], values), undefined);

    stopQueue = startQueue(device);

    await waitForEmptyQueue(device);
    expect(await listServerAttachments()).toHaveLength(1);
  });

  it('uses no attempt while the server is unreachable', async () => {
    device.services.network.transport = () => Promise.reject(new TypeError('No route'));
    uploadSpy.mockRejectedValue(new TypeError('No route'));
    await attachFile(device, activity.id);

    stopQueue = startQueue(device);

    await waitUntil('a failed sync', () => device.session.server.engine.status.getState().failure);
    expect(await waitForUpload({ uploadState: 'pending' })).toMatchObject({
      failedAttemptCount: 0,
    });
  });

  it('keeps the upload pending when the token has expired', async () => {
    await attachFile(device, activity.id);
    await device.restart({ ...device.session.account, token: 'expired' });

    stopQueue = startQueue(device);

    await waitUntil('a failed sync', () => device.session.server.engine.status.getState().failure);
    expect(await waitForUpload({ uploadState: 'pending' })).toMatchObject({
      failedAttemptCount: 0,
    });
  });

  it('keeps a refused file with the reason, and sends it after a retry', async () => {
    const assignment = buildAssignment(activity.id, member.user.resourceId);
    await attachFile(device, activity.id);
    await server.planner.deleteRecord('assignment', assignment.entityId);
    stopQueue = startQueue(device);

    const upload = await waitForUpload({ uploadState: 'failed' });
    await deleteUnusedFiles(device.session, device.services.files);
    await server.planner.updateRecord('assignment', assignment.entityId, assignment.patch);
    await device.runMutation(retryUploads, [upload.id]);

    await waitForEmptyQueue(device);
    expect(upload.errorMessage).toBe('You are not assigned to this activity');
    expect(await listServerAttachments()).toHaveLength(1);
  });
});

describe('during a transfer', () => {
  beforeEach(async () => {
    holdUploadUntilAborted();
    await attachFile(device, activity.id);
    stopQueue = startQueue(device);
    await waitUntil('the transfer', () => uploadSpy.mock.calls.length === 1);
  });

  it.each([{ isWifi: false }, { isConnected: false }])(
    'stops without using an attempt when the network changes to %j',
    async (networkState) => {
      device.services.network.setState(networkState);

      const upload = await waitForUpload({ uploadState: 'pending' });
      expect(upload.failedAttemptCount).toBe(0);
    },
  );

  it('stops when the user deletes the file', async () => {
    const [{ id }] = await listUploadRows(device);

    await device.runMutation(deleteFileRecord, id);

    await waitUntil('the abort', () => uploadSpy.mock.calls[0][1].signal.aborted);
    expect(await listServerAttachments()).toEqual([]);
  });

  it('sends the file again after a restart', async () => {
    stopQueue();
    await device.restart();

    stopQueue = startQueue(device);

    await waitForEmptyQueue(device);
    expect(await listServerAttachments()).toHaveLength(1);
  });
});

it("removes the phone's copy of an attachment that a planner deleted", async () => {
  await attachFile(device, activity.id);
  stopQueue = startQueue(device);
  await waitForEmptyQueue(device);
  await server.planner.deleteRecord('attachment', (await listServerAttachments())[0].id);
  await device.runSync();

  await deleteUnusedFiles(device.session, device.services.files);

  expect(device.services.files.storedFiles.size).toBe(0);
});

it("does not keep a captive portal's page as a downloaded file", async () => {
  const { files } = device.services;
  const file = { id: randomUUID(), kind: 'image', mime: 'image/jpeg', title: '', sizeBytes: 4 };
  files.download = async (path) => void files.storedFiles.set(path, Buffer.from('<html></html>'));

  await expect(loadLocalFile(device.session, files, file)).rejects.toThrow('sizeBytes 4');
  expect(files.storedFiles.size).toBe(0);
});
