import { act, screen, waitFor } from '@testing-library/react-native';

import { chooseOption, replaceText } from '@/__tests__/support/activity-detail';
import { pressButton, user } from '@/__tests__/support/app';
import { renderDemoActivity } from '@/__tests__/support/media';

async function openEditorFromBell() {
  const services = await renderDemoActivity();
  await pressButton('Back');
  await pressButton('Reminders');
  await pressButton('New reminder');
  return services;
}

async function addFinishReminder() {
  await chooseOption('Finish');
  await pressButton(/^Activity:/);
  await chooseOption(/^Pour base slab/);
  await pressButton('Add reminder');
  await screen.findByText(/^1 day before the finish/);
}

it('creates a reminder for a chosen activity and lists it', async () => {
  const services = await openEditorFromBell();

  await addFinishReminder();

  await waitFor(() =>
    expect([...services.calendar.events.values()]).toMatchObject([
      { title: 'Finish: Pour base slab', alarmOffsetMinutes: 24 * 60 },
    ]),
  );
});

it('creates a reminder for a chosen timesheet', async () => {
  await openEditorFromBell();

  await chooseOption('Timesheet due');
  await pressButton(/^Timesheet:/);
  const options = await screen.findAllByRole('radio', { name: /^Timesheet \w+ \d/ });
  await user.press(options.at(-1));
  await pressButton('Add reminder');

  expect(await screen.findByText('1 day before it is due')).toBeVisible();
});

it('asks for an activity when none is chosen', async () => {
  await openEditorFromBell();

  await pressButton('Add reminder');

  expect(await screen.findByText('Choose an activity')).toBeVisible();
});

it('keeps an amount that is not a whole number for correction', async () => {
  await openEditorFromBell();

  await replaceText('How long before', '1.5');

  expect(await screen.findByText('Enter a whole number of hours or days')).toBeVisible();
  expect(screen.getByLabelText('How long before')).toHaveDisplayValue('1.5');
});

it('deletes a reminder with its event', async () => {
  const services = await openEditorFromBell();
  await addFinishReminder();

  await pressButton(/^Delete reminder/);
  await pressButton('Delete');

  expect(await screen.findByText('No reminders yet.')).toBeVisible();
  await waitFor(() => expect(services.calendar.events.size).toBe(0));
});

it('marks a reminder as not scheduled until calendar access is granted in the settings', async () => {
  const services = await openEditorFromBell();
  services.permissions.deniedNames.add('calendar');
  await addFinishReminder();
  expect(await screen.findByText('Not scheduled')).toBeVisible();

  await pressButton('Allow');
  await waitFor(() => expect(services.permissions.openSettingsCount).toBe(1));
  services.permissions.deniedNames.clear();
  await act(async () => services.appState.enterForeground());

  await waitFor(() => expect(screen.queryByText('Not scheduled')).toBeNull());
  expect(services.calendar.events.size).toBe(1);
});
