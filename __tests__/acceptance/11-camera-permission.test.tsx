import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@/__tests__/support/app';
import { buildPickedMedia, renderDemoActivity } from '@/__tests__/support/media';

test('a denied camera is explained with a settings link, and the gallery still works', async () => {
  const services = await renderDemoActivity();
  services.permissions.deniedNames.add('camera');
  await openTab('Media');

  await pressButton('Take photo');

  expect(await screen.findByText(/needs the camera to take photos/)).toBeVisible();
  await pressButton('Open settings');
  expect(services.permissions.openSettingsCount).toBe(1);

  services.mediaPicker.nextMedia = [buildPickedMedia(services)];
  await pressButton('Gallery');

  expect(await screen.findByRole('button', { name: /^Photo · Demo User/ })).toBeVisible();
});
