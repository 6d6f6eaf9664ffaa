import { screen } from '@testing-library/react-native';

import { chooseFilter, waitForRows } from '@/__tests__/support/activity-list';
import { pressButton } from '@/__tests__/support/app';
import { LocalSchedule } from '@/__tests__/support/local-schedule';

test('starred plus project lists only the starred activity of that project', async () => {
  const schedule = await LocalSchedule.open();
  await schedule.addActivities([
    { name: 'Pour slab', code: 'A1' },
    { name: 'Strip forms', code: 'A2' },
  ]);
  await schedule.addActivities(
    [{ name: 'Open turbine', code: 'B1' }],
    await schedule.addProject('Outage'),
  );
  await schedule.renderApp();
  await pressButton('Star A1');
  await pressButton('Star B1');
  await screen.findByRole('button', { name: 'Unstar B1' });

  await pressButton('Starred');
  await waitForRows(['Pour slab', 'Open turbine']);
  await chooseFilter('Project', /^Riverside/);

  await waitForRows(['Pour slab']);
});
