import { Platform } from 'react-native';

import { openTab, pressButton } from '@/__tests__/support/app';
import { LocalSchedule } from '@/__tests__/support/local-schedule';

const EXPECTED_URLS = {
  ios: 'maps:?daddr=45.594600,-122.768100',
  android: 'geo:45.594600,-122.768100?q=45.594600,-122.768100(Pour%20slab)',
};

test('Navigate on a pin’s card opens the map app with the activity’s coordinates', async () => {
  const schedule = await LocalSchedule.open();
  await schedule.addActivities([
    { name: 'Pour slab', code: 'A1', lat: 45.5946, lon: -122.7681 },
    { name: 'Lay main', code: 'A2', lat: 45.5889, lon: -122.7542 },
  ]);
  const services = await schedule.renderApp();

  await openTab('Map');
  await pressButton('Pin: Pour slab, A1');
  await pressButton('Navigate');

  expect(services.linkOpener.openedUrls).toEqual([EXPECTED_URLS[Platform.OS]]);
});
