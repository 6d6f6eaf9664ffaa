import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderSignedInApp, user } from './app';
import type { TestServer } from './stack';
import { createActivity, type ApiClient } from '@/dev/stack';
import type { Activity } from '@/domain/records';

/** Creates a new member and an activity that is assigned to them. */
export async function createAssignedActivity(
  server: TestServer,
  overrides: Partial<Activity> = {},
) {
  const member = await server.createUser();
  const activity = await createActivity(server.planner, server.project, overrides, [member.user]);
  return { member, activity };
}

/** Opens `activity` from the list that is on screen. */
export async function pressActivityRow(activity: Activity) {
  await pressButton(new RegExp(`^${activity.name}.*${activity.code}`));
  await screen.findByRole('tab', { name: 'Related' });
}

export async function renderActivityDetail(client: ApiClient, activity: Activity) {
  const services = await renderSignedInApp(client);
  await pressActivityRow(activity);
  return services;
}

export async function chooseOption(name: string) {
  await user.press(await screen.findByRole('radio', { name }));
}

export async function replaceText(label: string, value: string) {
  await user.paste(await screen.findByLabelText(label), value);
}

export async function pickDate(label: string, date: string) {
  // A sheet can repeat a field of the screen behind it; the sheet's comes last.
  const triggers = await screen.findAllByRole('button', { name: new RegExp(`^${label}:`) });
  await user.press(triggers[triggers.length - 1]);
  fireEvent.changeText(await screen.findByLabelText('Date'), date);
  await pressButton('Done');
}
