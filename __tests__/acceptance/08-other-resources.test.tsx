import { screen, waitFor } from '@testing-library/react-native';

import { pickDate, renderActivityDetail, replaceText } from '@/__tests__/support/activity-detail';
import { pressButton } from '@/__tests__/support/app';
import { setUpTestServer } from '@/__tests__/support/stack';
import { createActivity, createAssignment } from '@/dev/stack';

const server = setUpTestServer();

async function createSharedActivity() {
  const member = await server.createUser('member', 'Maria Ortiz');
  const lead = await server.createUser('lead', 'Dev Kapoor');
  const activity = await createActivity(server.planner, server.project, {}, [lead.user]);
  const memberAssignment = await createAssignment(server.planner, activity, member.user);
  return { member, lead, activity, memberAssignment };
}

it('shows a member the rows of other resources read-only', async () => {
  const { member, activity } = await createSharedActivity();

  await renderActivityDetail(member, activity);

  expect(screen.getByText('Dev Kapoor')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Dev Kapoor/ })).toBeNull();
  expect(
    screen.getByText('Only a lead or a planner can update other resources.'),
  ).toBeOnTheScreen();
});

it('lets a member edit their own row', async () => {
  const { member, activity, memberAssignment } = await createSharedActivity();
  await renderActivityDetail(member, activity);

  await pressButton(/Maria Ortiz \(you\)/);
  await replaceText('Remaining units', '7:30');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await server.planner.getRecord('assignment', memberAssignment.id)).toMatchObject({
      remainingUnits: 7.5,
    }),
  );
});

it('lets a lead edit the remaining units and actual dates of another resource', async () => {
  const { lead, activity, memberAssignment } = await createSharedActivity();
  await renderActivityDetail(lead, activity);

  await pressButton(/Maria Ortiz/);
  await replaceText('Remaining units', '12');
  await pickDate('Actual start', '2021-03-01');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await server.planner.getRecord('assignment', memberAssignment.id)).toMatchObject({
      remainingUnits: 12,
      actualStart: '2021-03-01',
    }),
  );
});
