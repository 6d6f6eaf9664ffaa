import { screen, waitFor } from '@testing-library/react-native';

import { chooseFilter } from '@/__tests__/support/activity-list';
import { openTab, pressButton, user } from '@/__tests__/support/app';
import { buildStartedProgress, LocalSchedule } from '@/__tests__/support/local-schedule';
import { TILED_MAP_TEST_ID } from '@/dev/fakes/FakeMap';
import type { Activity } from '@/domain/records';

const GATE = { lat: 45.5946, lon: -122.7681 };
const NEAR_GATE = { lat: 45.5951, lon: -122.7681 };
const OTHER_TOWN = { lat: 44.9429, lon: -123.0351 };

async function renderMap(activities: Partial<Activity>[]) {
  const schedule = await LocalSchedule.open();
  await schedule.addActivities(activities);
  const services = await schedule.renderApp();
  await openTab('Map');
  return services;
}

test('an activity without coordinates is listed under No location', async () => {
  await renderMap([{ name: 'Pour slab', ...GATE }, { name: 'Order panel' }]);

  await screen.findByText('No location');

  expect(await screen.findByText('Order panel')).toBeOnTheScreen();
  expect(screen.queryByText('Pour slab')).not.toBeOnTheScreen();
});

test('pressing a cluster zooms in until its pins separate', async () => {
  await renderMap([
    { name: 'Pour slab', code: 'A1', ...GATE },
    { name: 'Set bolts', code: 'A2', ...NEAR_GATE },
    OTHER_TOWN,
  ]);

  await pressButton('Pin: 2 activities');

  expect(await screen.findByRole('button', { name: 'Pin: Pour slab, A1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pin: Set bolts, A2' })).toBeOnTheScreen();
});

test.each([
  ['the same spot', GATE],
  ['spots a step apart', { ...GATE, lat: GATE.lat + 0.000005 }],
])('each activity at %s can be opened', async (_, secondCoordinates) => {
  await renderMap([
    { name: 'Pour slab', code: 'A1', ...GATE },
    { name: 'Set bolts', code: 'A2', ...secondCoordinates },
  ]);

  await pressButton('Pin: 2 activities');
  await pressButton('2 activities here');
  await user.press(await screen.findByRole('radio', { name: /^Set bolts/ }));
  await pressButton('Open');

  expect(await screen.findByRole('heading', { name: 'Set bolts' })).toBeOnTheScreen();
});

test('a filter set on the list applies to the map', async () => {
  await renderMap([
    { name: 'Pour slab', code: 'A1', ...GATE, ...buildStartedProgress(1) },
    { name: 'Lay main', code: 'A2', ...OTHER_TOWN },
  ]);
  await screen.findByRole('button', { name: 'Pin: Lay main, A2' });

  await openTab('Activities');
  await chooseFilter('Status', 'In progress');
  await openTab('Map');

  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Pin:/ })).toHaveLength(1));
  expect(screen.getByRole('button', { name: 'Pin: Pour slab, A1' })).toBeOnTheScreen();
});

test('Navigate shows the coordinates when no map app opens', async () => {
  const services = await renderMap([GATE]);
  services.linkOpener.hasHandler = false;

  await pressButton(/^Pin:/);
  await pressButton('Navigate');

  expect(
    await screen.findByText('No map app could open this location: 45.59460, -122.76810'),
  ).toBeOnTheScreen();
});

test('the demo draws its pins without tiles', async () => {
  await renderMap([GATE]);

  await screen.findByRole('button', { name: /^Pin:/ });

  expect(screen.queryByTestId(TILED_MAP_TEST_ID)).not.toBeOnTheScreen();
});

test('the detail screen’s map action shows only that activity', async () => {
  await renderMap([{ name: 'Pour slab', code: 'A1', ...GATE }, OTHER_TOWN]);
  await pressButton('Pin: Pour slab, A1');
  await pressButton('Open');

  await pressButton(/map$/i);

  expect(await screen.findByText('45.59460, -122.76810')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Pin:/ })).toHaveLength(1);
});
