import { screen } from '@testing-library/react-native';

import { waitForRows } from '@/__tests__/support/activity-list';
import { openTab, renderDemoApp, user } from '@/__tests__/support/app';
import { buildCompletedProgress, LocalSchedule } from '@/__tests__/support/local-schedule';

async function openCompletedView() {
  const schedule = await LocalSchedule.open();
  await schedule.addActivities([
    { name: 'Pour floor', ...buildCompletedProgress(20) },
    { name: 'Drive piles', ...buildCompletedProgress(70) },
  ]);
  const services = await schedule.renderApp();
  await openTab('Completed');
  return services;
}

test('the scope of 30 days lists work completed 20 days ago, and 90 days adds that of 70', async () => {
  await openCompletedView();
  expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  await waitForRows(['Pour floor']);

  await user.press(screen.getByRole('radio', { name: '90 days' }));

  await waitForRows(['Pour floor', 'Drive piles']);
});

test('the scope is kept after a restart', async () => {
  const services = await openCompletedView();
  await user.press(screen.getByRole('radio', { name: '90 days' }));

  await renderDemoApp(services);
  await openTab('Completed');

  await waitForRows(['Pour floor', 'Drive piles']);
});
