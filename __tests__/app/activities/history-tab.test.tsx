import { screen } from '@testing-library/react-native';

import { createAssignedActivity, renderActivityDetail } from '@/__tests__/support/activity-detail';
import { openTab, pressButton, setOnline } from '@/__tests__/support/app';
import { IN_PROGRESS } from '@/__tests__/support/progress';
import { setUpTestServer } from '@/__tests__/support/stack';

const server = setUpTestServer();

it('shows who changed what', async () => {
  const { member, activity } = await createAssignedActivity(server, IN_PROGRESS);
  await renderActivityDetail(member, activity);
  await pressButton('75%');
  await pressButton('Save update');

  await openTab('History');

  expect(await screen.findByText('Percent complete: 40% → 75%')).toBeOnTheScreen();
  expect(screen.getByText(/^Maria Ortiz · /)).toBeOnTheScreen();
});

it('loads older changes on request', async () => {
  const { member, activity } = await createAssignedActivity(server, IN_PROGRESS);
  for (let percentComplete = 41; percentComplete <= 90; percentComplete++) {
    await member.updateRecord('activity', activity.id, { ...IN_PROGRESS, percentComplete });
  }
  await renderActivityDetail(member, activity);
  await openTab('History');

  await pressButton('Show older changes');

  expect(await screen.findByText('Added the activity')).toBeOnTheScreen();
});

it('says that it needs a connection, and loads when that returns', async () => {
  const { member, activity } = await createAssignedActivity(server);
  const services = await renderActivityDetail(member, activity);
  await setOnline(services, false);
  await openTab('History');
  await screen.findByText('History needs a connection');

  await setOnline(services, true);

  expect(await screen.findByText('Added the activity')).toBeOnTheScreen();
});
