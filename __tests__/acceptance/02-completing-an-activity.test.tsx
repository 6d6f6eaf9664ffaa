import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseOption,
  createAssignedActivity,
  renderActivityDetail,
} from '@/__tests__/support/activity-detail';
import { pressButton } from '@/__tests__/support/app';
import { IN_PROGRESS } from '@/__tests__/support/progress';
import { setUpTestServer } from '@/__tests__/support/stack';
import { getLocalToday } from '@/dev/stack';
import { formatDateWithWeekday } from '@/utils/format-date';

const server = setUpTestServer();

it('sets 100%, no remaining duration and today’s finish when a 40% activity is completed', async () => {
  const { member, activity } = await createAssignedActivity(server, IN_PROGRESS);
  await renderActivityDetail(member, activity);
  expect(screen.getByLabelText('Percent complete')).toHaveDisplayValue('40');

  await chooseOption('Completed');
  await pressButton('Save update');

  await waitFor(async () =>
    expect(await server.planner.getRecord('activity', activity.id)).toMatchObject({
      status: 'completed',
      percentComplete: 100,
      remainingHours: 0,
      actualFinish: getLocalToday(),
      completedAt: expect.any(String),
    }),
  );
  expect(screen.getByLabelText('Percent complete')).toHaveDisplayValue('100');
  expect(screen.getByLabelText('Remaining duration: 0 h')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(`Actual finish: ${formatDateWithWeekday(getLocalToday())}`),
  ).toBeOnTheScreen();
});
