import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseOption,
  createAssignedActivity,
  renderActivityDetail,
} from '@/__tests__/support/activity-detail';
import { openTab, pressButton } from '@/__tests__/support/app';
import { COMPLETED, IN_PROGRESS } from '@/__tests__/support/progress';
import { setUpTestServer } from '@/__tests__/support/stack';
import { buildCreation, createActivity } from '@/dev/stack';
import type { Activity, Relationship } from '@/domain/records';

const server = setUpTestServer();

async function renderWithPredecessor(
  overrides: Partial<Activity>,
  link: Partial<Relationship> = {},
) {
  const { member, activity } = await createAssignedActivity(server);
  const predecessor = await createActivity(server.planner, server.project, {
    name: 'Excavate',
    ...overrides,
  });
  const ends = { predecessorId: predecessor.id, successorId: activity.id };
  await server.planner.applyChanges([
    buildCreation('relationship', { ...ends, type: 'FS', lagHours: 0, ...link }),
  ]);
  await renderActivityDetail(member, activity);
}

it('shows the link type and the lag', async () => {
  await renderWithPredecessor({}, { type: 'SS', lagHours: 16 });

  await openTab('Related');

  expect(await screen.findByText('Start to start · 16 h lag')).toBeOnTheScreen();
});

it('opens an activity of someone else read-only', async () => {
  await renderWithPredecessor(IN_PROGRESS);
  await openTab('Related');

  await pressButton(/Excavate/);

  await screen.findByText('Read-only: you are not assigned');
  expect(screen.getByRole('radio', { name: 'Completed' })).toBeDisabled();
});

it('names an unfinished predecessor without blocking an update', async () => {
  await renderWithPredecessor(IN_PROGRESS);
  expect(screen.getByRole('button', { name: /Excavate/ })).toHaveTextContent(/To finish/);

  await chooseOption('In progress');
  await pressButton('Save update');

  await waitFor(() => expect(screen.queryByText('Waiting on')).toBeNull());
});

it('is ready once the predecessor is completed', async () => {
  await renderWithPredecessor(COMPLETED);

  expect(screen.getByText('Ready to start')).toBeOnTheScreen();
});
