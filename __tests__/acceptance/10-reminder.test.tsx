import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { chooseOption, replaceText } from '@/__tests__/support/activity-detail';
import { pressButton } from '@/__tests__/support/app';
import { getDay } from '@/__tests__/support/local-schedule';
import { listAlarmTimes, renderDemoActivity } from '@/__tests__/support/media';
import { toLocalDate } from '@/utils/format-date';

async function addReminder(amountText: string, unit: string) {
  await chooseOption(unit);
  await replaceText('How long before', amountText);
  await pressButton('Add reminder');
}

test('reminders 1 day and 2 hours before the start make two calendar alarms', async () => {
  const services = await renderDemoActivity();
  await pressButton('Add reminder');

  await addReminder('1', 'Days');
  await screen.findByText(/^Reminder set for/);
  await addReminder('2', 'Hours');

  expect(await screen.findByText('2 hours before the start')).toBeVisible();
  await screen.findByRole('button', { name: 'Add reminder', disabled: false });
  const startTime = toLocalDate(getDay(3), '08:00');
  expect(listAlarmTimes(services)).toEqual([subHours(startTime, 24), subHours(startTime, 2)]);
});

test('a reminder for a past time is refused', async () => {
  const services = await renderDemoActivity();
  await pressButton('Add reminder');

  await addReminder('5', 'Days');

  expect(await screen.findByText('Reminder time has passed')).toBeVisible();
  expect(listAlarmTimes(services)).toEqual([]);
});
