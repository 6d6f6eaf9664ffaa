import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createAssignedActivity,
  renderActivityDetail,
  replaceText,
} from '@/__tests__/support/activity-detail';
import { openTab, pressButton, setOnline } from '@/__tests__/support/app';
import {
  buildPickedMedia,
  buildPickedVideo,
  FILE_CONTENT,
  uploadFromOtherPhone,
} from '@/__tests__/support/media';
import { setUpTestServer } from '@/__tests__/support/stack';
import { buildCreation, createActivity } from '@/dev/stack';

const server = setUpTestServer();
const DRAWING = { kind: 'document', mime: 'application/pdf', title: 'S-201.pdf' };
let member;
let activity;

beforeEach(async () => {
  ({ member, activity } = await createAssignedActivity(server));
});

async function openActivityTab(name: string, client = member) {
  const services = await renderActivityDetail(client, activity);
  await openTab(name);
  return services;
}

async function takePhoto(services) {
  services.mediaPicker.nextMedia = [buildPickedMedia(services)];
  await pressButton('Take photo');
}

function switchToMobileData(services) {
  return act(async () => services.network.setState({ isWifi: false }));
}

describe('media', () => {
  it('queues a 180 s video, and refuses a 181 s video and a file over 100 MB', async () => {
    const services = await openActivityTab('Media');
    await setOnline(services, false);
    services.mediaPicker.nextMedia = [
      buildPickedVideo(services, 180),
      buildPickedVideo(services, 181),
      buildPickedMedia(services, {}, new Uint8Array(100 * 1024 * 1024 + 1)),
    ];

    await pressButton('Gallery');

    expect(await screen.findByText('Videos can be at most 3 minutes long')).toBeVisible();
    expect(screen.getByText('Files can be at most 100 MB')).toBeVisible();
    await pressButton('Done');
    expect(await screen.findByText('1 upload is waiting for a connection')).toBeVisible();
    expect(screen.getByText('Waiting · 3:00')).toBeVisible();
    expect(services.files.storedFiles.size).toBe(1);
  });

  it('uploads on mobile data after "Upload now"', async () => {
    const services = await openActivityTab('Media');
    await switchToMobileData(services);
    await takePhoto(services);
    await screen.findByText('1 upload is waiting for Wi-Fi');

    await pressButton('Upload now');

    expect(await screen.findByText('Uploaded')).toBeVisible();
  });

  it('shows the progress of a transfer', async () => {
    const services = await openActivityTab('Media');
    services.files.upload = (_, { onProgress, signal }) => {
      onProgress(0.62);
      return new Promise((_, reject) => signal.addEventListener('abort', reject));
    };

    await takePhoto(services);

    expect(await screen.findByText('Uploading 62%')).toBeVisible();
  });

  it('sends a failed upload again after Retry', async () => {
    const services = await openActivityTab('Media');
    const body = JSON.stringify({ code: 'not_assigned', message: 'Not assigned' });
    jest.spyOn(services.files, 'upload').mockResolvedValueOnce({ status: 403, body });
    await takePhoto(services);

    await pressButton('Retry upload: Photo');

    expect(await screen.findByText('Uploaded')).toBeVisible();
  });

  it('lists a waiting upload in Sync & Settings and warns of it at sign-out', async () => {
    const services = await openActivityTab('Media');
    await switchToMobileData(services);
    await takePhoto(services);
    await screen.findByText('Waiting');

    await pressButton('Back');
    await openTab('Sync');
    expect(await screen.findByText(`${activity.code} · ${activity.name}`)).toBeVisible();
    await pressButton(/^Sign out/);

    expect(await screen.findByText('1 change has not reached the server')).toBeVisible();
  });

  it("downloads a teammate's video only when opened, and offers no deletion", async () => {
    const video = { kind: 'video', mime: 'video/mp4', durationSeconds: 48 };
    await uploadFromOtherPhone(server.planner, activity.id, video);
    const services = await openActivityTab('Media');
    await screen.findByText('Video · 1 KB');
    expect(services.files.storedFiles.size).toBe(0);

    await pressButton(new RegExp(`^Video · 0:48 · ${server.planner.user.name}`));

    expect(await screen.findByLabelText(/^Playing /)).toBeVisible();
    expect([...services.files.storedFiles.values()]).toEqual([FILE_CONTENT]);
    expect(screen.queryByRole('button', { name: 'Delete video' })).toBeNull();
  });

  it('offers to try again when a photo cannot be downloaded', async () => {
    await uploadFromOtherPhone(server.planner, activity.id);
    const services = await renderActivityDetail(member, activity);
    await switchToMobileData(services);
    jest.spyOn(services.files, 'download').mockRejectedValueOnce(new Error('Connection reset'));
    await openTab('Media');
    await pressButton(/^Photo · /);

    await pressButton('Try again');

    expect(await screen.findByLabelText('Photo')).toBeVisible();
  });

  it("lets a planner delete a member's photo", async () => {
    await uploadFromOtherPhone(member, activity.id);
    const planner = await server.createUser('planner', 'Sam Lee');
    await openActivityTab('Media', planner);
    await pressButton(/^Photo · Maria Ortiz/);

    await pressButton('Delete photo');
    await pressButton('Delete');

    await waitFor(async () => expect(await member.listRecords('attachment')).toEqual([]));
  });
});

describe('documents', () => {
  it("sends a planner's file and link to the crew", async () => {
    const services = await openActivityTab('Documents', server.planner);
    const uri = services.files.addCacheFile(FILE_CONTENT);
    services.documents.nextDocument = { uri, name: 'S-201.pdf', mime: 'application/pdf' };

    await pressButton('Upload file');
    await pressButton('Add link');
    await replaceText('Title', 'Checklist');
    await replaceText('Web address', ' https://example.com/pour checklist ');
    await pressButton('Save');

    await waitFor(async () =>
      expect(await member.listRecords('document')).toEqual(
        expect.arrayContaining([
          expect.objectContaining({ title: 'S-201.pdf', sizeBytes: FILE_CONTENT.length }),
          expect.objectContaining({ url: 'https://example.com/pour%20checklist' }),
        ]),
      ),
    );
  });

  it('opens a link in the browser with nothing added to its address', async () => {
    const link = { title: 'Checklist', url: 'https://example.com/a?b=1', mime: 'text/html' };
    await server.planner.createRecord(
      buildCreation('document', { ...link, activityId: activity.id }),
    );
    const services = await openActivityTab('Documents');

    await pressButton(/^Checklist/);

    expect(services.documents.openedUrls).toEqual([link.url]);
    expect(screen.queryByRole('button', { name: 'Add link' })).toBeNull();
  });

  it('says that a phone cannot open an imported network path', async () => {
    const id = randomUUID();
    const link = { title: 'Method', url: 'https://example.com', mime: 'text/html' };
    await server.planner.createRecord(
      buildCreation('document', { ...link, activityId: activity.id }, id),
    );
    await server.stack.queryDatabase('update documents set url = $1 where id = $2', [
      'P:\\a.doc',
      id,
    ]);

    await openActivityTab('Documents');

    expect(await screen.findByText(/A phone cannot open this location/)).toBeVisible();
  });

  it('downloads the files of all open activities, which then open without signal', async () => {
    const { planner, project } = server;
    const otherActivity = await createActivity(planner, project, { name: 'Strip' }, [member.user]);
    await uploadFromOtherPhone(planner, activity.id, DRAWING);
    await uploadFromOtherPhone(planner, otherActivity.id, DRAWING);
    const services = await openActivityTab('Documents');

    await pressButton('Download all');
    await screen.findByText(/Available offline/);
    services.files.download = () => Promise.reject(new Error('No connection'));
    await pressButton(/^S-201\.pdf/);

    expect(services.files.storedFiles.size).toBe(2);
    await waitFor(() =>
      expect(services.documents.sharedFiles).toEqual([
        { uri: expect.stringMatching(/\/S-201\.pdf$/), mime: 'application/pdf' },
      ]),
    );
  });

  it('reports the files that "Download all" could not fetch', async () => {
    await uploadFromOtherPhone(server.planner, activity.id, DRAWING);
    const services = await openActivityTab('Documents');
    services.files.download = () => Promise.reject(new Error('No connection'));

    await pressButton('Download all');

    expect(await screen.findByText(/^1 file could not be downloaded/)).toBeVisible();
  });
});
