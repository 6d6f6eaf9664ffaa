import { screen, waitFor } from '@testing-library/react-native';

import { replaceText } from '@/__tests__/support/activity-detail';
import { openTab, pressButton } from '@/__tests__/support/app';
import {
  buildPickedMedia,
  buildPickedVideo,
  FILE_CONTENT,
  renderDemoActivity,
} from '@/__tests__/support/media';

async function takePhoto(services) {
  services.mediaPicker.nextMedia = [buildPickedMedia(services)];
  await pressButton('Take photo');
  await screen.findByText('1 file attached.');
}

async function addDocumentFile(services) {
  const uri = services.files.addCacheFile(FILE_CONTENT);
  services.documents.nextDocument = { uri, name: 'Plan.pdf', mime: 'application/pdf' };
  await openTab('Documents');
  await pressButton('Add file');
  await screen.findByText('Plan.pdf');
}

async function addReminder() {
  await pressButton('Add reminder');
  await screen.findByText('New reminder');
  await pressButton('Add reminder');
  await screen.findByText(/^Reminder set for/);
}

afterEach(() => jest.restoreAllMocks());

it('attaches a photo from the Status tab, marked as on this phone', async () => {
  const services = await renderDemoActivity();

  await takePhoto(services);

  await openTab('Media');
  expect(await screen.findByText('On this phone')).toBeVisible();
});

it('records an audio note and plays it', async () => {
  await renderDemoActivity();
  await openTab('Media');

  await pressButton('Audio');
  await pressButton('Start recording');
  await pressButton('Stop and attach');
  await pressButton('Play Audio note');

  expect(await screen.findByRole('button', { name: 'Pause Audio note' })).toBeVisible();
});

it('asks before discarding a recording in progress', async () => {
  await renderDemoActivity();
  await openTab('Media');
  await pressButton('Audio');
  await pressButton('Start recording');
  await screen.findByText('Recording');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

it.each(['Audio', 'Video'])('explains a denied microphone after tapping %s', async (action) => {
  const services = await renderDemoActivity();
  services.permissions.deniedNames.add('microphone');
  await openTab('Media');

  await pressButton(action);

  expect(await screen.findByText('Microphone access is off')).toBeVisible();
});

it('plays a video full screen', async () => {
  const services = await renderDemoActivity();
  services.mediaPicker.nextMedia = [buildPickedVideo(services, 48)];
  await openTab('Media');
  await pressButton('Video');

  await pressButton(/^Video · 0:48/);

  expect(await screen.findByLabelText(/^Playing file:.*video\.mp4$/)).toBeVisible();
});

it('deletes a photo with its file after a confirmation', async () => {
  const services = await renderDemoActivity();
  await openTab('Media');
  await takePhoto(services);
  await pressButton(/^Photo · /);

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(await screen.findByText('No photos, videos or audio yet.')).toBeVisible();
  await waitFor(() => expect(services.files.storedFiles.size).toBe(0));
});

it('refuses a link that is not http or https, and keeps the text', async () => {
  await renderDemoActivity();
  await openTab('Documents');
  await pressButton('Add link');

  await replaceText('Title', 'Plan');
  await replaceText('Web address', 'javascript:alert(1)');
  await pressButton('Save');

  expect(await screen.findByText(/starts with https:\/\//)).toBeVisible();
  expect(screen.getByLabelText('Web address')).toHaveDisplayValue('javascript:alert(1)');
});

it('adds and opens files and reminders without any transfer or cloud calendar', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const services = await renderDemoActivity();

  await takePhoto(services);
  await addDocumentFile(services);
  await pressButton(/^Plan\.pdf/);
  await waitFor(() => expect(services.documents.sharedFiles).toHaveLength(1));
  await addReminder();

  expect(fetchSpy).not.toHaveBeenCalled();
  expect([...services.calendar.events.values()]).toMatchObject([{ calendarKind: 'local' }]);
});

it('removes the files and calendar events when the demo is wiped', async () => {
  const services = await renderDemoActivity();
  await takePhoto(services);
  await addDocumentFile(services);
  await addReminder();

  await pressButton('Exit');
  await pressButton('Exit and wipe the demo');

  await screen.findByRole('button', { name: 'Try demo' });
  expect(services.files.storedFiles.size).toBe(0);
  expect(services.calendar.events.size).toBe(0);
});
