import { screen } from '@testing-library/react-native';

import { pressButton, renderDemoApp } from '@/__tests__/support/app';
import { openAssignedSchedule } from '@/__tests__/support/timesheets';

async function exitAndReturn(choice: string) {
  const { device } = await openAssignedSchedule();
  await device.session.close();
  await renderDemoApp(device.services);
  await screen.findByText('Pour slab');

  await pressButton('Exit');
  await pressButton(choice);
  await pressButton('Try demo');
}

test('a kept sandbox opens with its activities', async () => {
  await exitAndReturn('Exit and keep');

  expect(await screen.findByText('Pour slab')).toBeVisible();
});

test('a wiped sandbox opens empty', async () => {
  await exitAndReturn('Exit and wipe the demo');

  expect(await screen.findByText('No activities assigned.')).toBeVisible();
});
