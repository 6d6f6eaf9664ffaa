import { screen } from '@testing-library/react-native';

import { pressButton, renderDemoApp } from '@/__tests__/support/app';
import {
  confirmSubmit,
  enterHours,
  getMonday,
  matchCell,
  openAssignedSchedule,
  openCurrentTimesheet,
} from '@/__tests__/support/timesheets';

const monday = getMonday();

async function exceedDailyLimit() {
  const { schedule } = await openAssignedSchedule();
  const services = await schedule.renderApp();
  await openCurrentTimesheet();
  await enterHours('A1', monday, '20');
  await enterHours('A2', monday, '6');
  return services;
}

it('shows the error and disables Submit for 20 h and 6 h on one day', async () => {
  await exceedDailyLimit();

  expect(await screen.findByText('Daily total exceeds 24 h')).toBeOnTheScreen();
  expect(screen.getByLabelText(matchCell('A2', monday, '6'))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('saves the 6 h once the day fits', async () => {
  await exceedDailyLimit();

  await enterHours('A1', monday, '18');
  await confirmSubmit();

  expect(await screen.findByText('Read-only while it waits for review.')).toBeOnTheScreen();
  expect(screen.getByLabelText(matchCell('A1', monday, '18'))).toBeOnTheScreen();
  expect(screen.getByLabelText(matchCell('A2', monday, '6'))).toBeOnTheScreen();
});

it('asks before leaving, and keeps only the hours that fit', async () => {
  const services = await exceedDailyLimit();

  await pressButton('Back');
  expect(await screen.findByText('Leave without these hours?')).toBeOnTheScreen();
  await pressButton('Discard');
  await screen.findByRole('button', { name: 'Enter hours' });
  await renderDemoApp(services);
  await openCurrentTimesheet();

  expect(await screen.findByLabelText(matchCell('A1', monday, '20'))).toBeOnTheScreen();
  expect(screen.getByLabelText(matchCell('A2', monday, '0'))).toBeOnTheScreen();
});
