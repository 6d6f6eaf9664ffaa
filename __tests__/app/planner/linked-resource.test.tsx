import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { chooseOption, renderActivityDetail } from '@/__tests__/support/activity-detail';
import { openTab, pressButton, renderSignedInApp } from '@/__tests__/support/app';
import { openDevice } from '@/__tests__/support/device';
import { submitWeek } from '@/__tests__/support/edits';
import { setUpTestServer } from '@/__tests__/support/stack';
import { getMonday } from '@/__tests__/support/timesheets';
import { buildCreation, createActivity } from '@/dev/stack';
import { setHours } from '@/store/mutations/time-entries';

const server = setUpTestServer();

function createResource(name: string) {
  return server.planner.createRecord(buildCreation('resource', { name, code: '', type: 'labor' }));
}

/** A member who is linked to the schedule's "Foreman" resource, which has one activity. */
async function createLinkedMember(name: string) {
  const email = `${randomUUID()}@example.test`;
  const { id: resourceId } = await createResource('Foreman');
  await server.planner.inviteUser({ name, email, role: 'member', resourceId });
  const member = await server.stack.signIn(email);
  const activity = await createActivity(server.planner, server.project, {}, [member.user]);
  return { member, activity };
}

async function openLinkOptions(name: string) {
  await renderSignedInApp(server.planner);
  await openTab('Planner');
  await pressButton('Resources');
  await pressButton(name);
  await pressButton(/^Linked resource/);
}

it('names the person, not the resource, in the approval queue and the review', async () => {
  const { member, activity } = await createLinkedMember('Ana Silva');
  const device = await openDevice(member);
  await device.runMutation(setHours, { activityId: activity.id, day: getMonday(), hours: 8 });
  await device.runMutation(submitWeek, getMonday());
  await device.runSync();
  await renderSignedInApp(server.planner);
  await openTab('Planner');

  await pressButton('Review');
  await pressButton(/^Ana Silva · /);

  expect(await screen.findByRole('heading', { name: 'Ana Silva' })).toBeOnTheScreen();
});

it('names the person in the resources of their activity', async () => {
  const { member, activity } = await createLinkedMember('Ben Carter');

  await renderActivityDetail(member, activity);

  expect(await screen.findByText('Ben Carter (you)')).toBeOnTheScreen();
});

it('shows how many activities each resource has', async () => {
  await createLinkedMember('Omar Haddad');
  await createResource('Welder');

  await openLinkOptions('Omar Haddad');

  expect(await screen.findByText('Labor · 1 activity')).toBeOnTheScreen();
});

it('warns that a changed link leaves the current activities behind', async () => {
  await createLinkedMember('Lena Fischer');
  await createResource('Electrician');
  await openLinkOptions('Lena Fischer');

  await chooseOption('Electrician');

  expect(await screen.findByText(/^They lose access to 1 activity/)).toBeOnTheScreen();
});
