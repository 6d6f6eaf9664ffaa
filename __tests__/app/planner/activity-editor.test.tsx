import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderDemoApp, user } from '@/__tests__/support/app';
import { openDemoDevice } from '@/__tests__/support/device';
import { Planning } from '@/__tests__/support/planning';
import { SITE_ZOOM } from '@/utils/map-viewport';

const LOCATION_LABEL = 'Address or coordinates';
const REGION_ZOOM = 9;

async function replaceText(label, value) {
  await user.paste(await screen.findByLabelText(label), value);
}

async function openActivity() {
  await pressButton(/^Pour base slab/);
  await screen.findByRole('button', { name: 'Save activity' });
}

beforeEach(async () => {
  const device = await openDemoDevice();
  const planning = new Planning(device);
  const project = await planning.addProject();
  await planning.addActivity(project, { name: 'Excavate' });
  await planning.addActivity(project, {
    location: { text: 'Gate 2', coordinates: { lat: 45.5, lon: -122.7 } },
  });
  await device.session.close();
  await renderDemoApp(device.services);
  await openTab('Planner');
  await pressButton(/^Riverside Pump Station/);
  await openActivity();
});

it('shows a used ID as an error and keeps the input', async () => {
  await replaceText('Activity ID', 'A1000');
  await pressButton('Save activity');

  expect(await screen.findByText('Another activity in this project has this ID')).toBeOnTheScreen();
  expect(screen.getByLabelText('Activity ID')).toHaveDisplayValue('A1000');
});

it('saves pasted coordinates without a server', async () => {
  await replaceText(LOCATION_LABEL, `48°51'30.24"N 2°17'40.2"E`);
  await pressButton('Save activity');
  await openActivity();

  expect(screen.getByText('On the map at 48.85840, 2.29450')).toBeOnTheScreen();
});

it('clears the coordinates of a changed address and says that a lookup needs a server', async () => {
  await replaceText(LOCATION_LABEL, '12 Mill Lane');

  expect(screen.getByText(/^Address lookup needs a server/)).toBeOnTheScreen();
  expect(screen.queryByText(/^On the map/)).not.toBeOnTheScreen();
});

it('refuses coordinates that are out of range', async () => {
  await replaceText(LOCATION_LABEL, '-122.7681, 45.5946');
  await pressButton('Save activity');

  expect(await screen.findByText(/^These coordinates are not valid/)).toBeOnTheScreen();
});

it('saves a dropped pin with its address', async () => {
  await pressButton('Remove pin');
  await pressButton('Drop a pin');
  await pressButton('Use this location');
  await pressButton('Save activity');
  await openActivity();

  expect(screen.getByText('On the map at 45.50000, -122.70000')).toBeOnTheScreen();
  expect(screen.getByLabelText(LOCATION_LABEL)).toHaveDisplayValue('Gate 2');
});

it('does not accept a pin on a map that is zoomed far out', async () => {
  await pressButton('Move pin');

  for (let zoom = SITE_ZOOM; zoom > REGION_ZOOM; zoom--) {
    await pressButton('Zoom out');
  }

  expect(screen.getByText('Zoom in to place the pin')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this location' })).toBeDisabled();
});

it('saves a predecessor with its type and lag', async () => {
  await pressButton('Add predecessor');
  await pressButton(/^Excavate/);
  await user.press(screen.getByRole('radio', { name: 'Start to start' }));
  await replaceText('Lag', '-4');
  await pressButton('Done');
  await pressButton('Save activity');
  await openActivity();

  expect(screen.getByText(/Start to start · 4 h lead/)).toBeOnTheScreen();
});

it('asks before leaving with an unsaved step', async () => {
  await pressButton('Add step');
  await replaceText('Step name', 'Set forms');
  await pressButton('Done');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('removes a deleted activity from the project', async () => {
  await pressButton('Delete activity');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: /^Excavate/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pour base slab/ })).not.toBeOnTheScreen();
});
