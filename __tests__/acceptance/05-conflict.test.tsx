import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, renderSignedInApp, setOnline } from '@/__tests__/support/app';
import { setUpTestServer } from '@/__tests__/support/stack';
import { createActivity, getLocalToday } from '@/dev/stack';
import { getProgress } from '@/domain/progress';

const server = setUpTestServer();

test('"Keep mine" saves the offline percent over the planner’s and raises the version', async () => {
  const { planner, project } = server;
  const member = await server.createUser();
  const started = { status: 'in_progress', actualStart: getLocalToday() } as const;
  const activity = await createActivity(planner, project, started, [member.user]);
  const services = await renderSignedInApp(member);
  await setOnline(services, false);
  await pressButton(/^Pour base slab/);
  fireEvent.changeText(await screen.findByLabelText('Percent complete'), '60');
  await pressButton('Save update');
  await screen.findByText(/Will sync when online/);
  await pressButton('Back');
  const plannerVersion = await planner.updateRecord('activity', activity.id, {
    ...getProgress(activity),
    percentComplete: 45,
  });

  await setOnline(services, true);
  await openTab('Sync');

  expect(await screen.findByLabelText('1 conflict')).toBeVisible();
  expect(await screen.findByText('60%')).toBeVisible();
  expect(screen.getByText('45%')).toBeVisible();

  await pressButton('Keep mine');

  await screen.findByText('Everything is synced');
  expect(await planner.getRecord('activity', activity.id)).toMatchObject({
    percentComplete: 60,
    version: plannerVersion.version + 1,
  });
});
