import { screen, waitFor } from '@testing-library/react-native';

import { createAssignedActivity } from '@/__tests__/support/activity-detail';
import { openTab, pressButton, renderSignedInApp, setOnline } from '@/__tests__/support/app';
import { openDevice } from '@/__tests__/support/device';
import { submitWeek } from '@/__tests__/support/edits';
import { setUpTestServer } from '@/__tests__/support/stack';
import { getMonday } from '@/__tests__/support/timesheets';
import { addDays } from '@/domain/dates';
import { setHours } from '@/store/mutations/time-entries';

const server = setUpTestServer();

async function renderExportScreen() {
  const services = await renderSignedInApp(server.planner);
  await openTab('Planner');
  await pressButton('Export');
  return services;
}

it('shares last week’s approved hours', async () => {
  const { member, activity } = await createAssignedActivity(server);
  const device = await openDevice(member);
  await device.runMutation(setHours, { activityId: activity.id, day: getMonday(-1), hours: 7.5 });
  const timesheet = await device.runMutation(submitWeek, getMonday(-1));
  await device.runSync();
  await server.planner.updateRecord('timesheet', timesheet.id, { state: 'approved' });
  const { documents } = await renderExportScreen();
  expect(await screen.findByLabelText('7.5 h approved')).toBeOnTheScreen();

  await pressButton('Share CSV');

  await waitFor(() => expect(documents.sharedDownloads).toHaveLength(1));
  const [{ fileName, content }] = documents.sharedDownloads;
  expect(fileName).toBe(`payroll-${getMonday(-1)}-to-${addDays(getMonday(), -1)}.csv`);
  expect(Buffer.from(content).toString()).toContain(`,${getMonday(-1)},7.5,`);
});

it('shares a project’s progress workbook', async () => {
  const { documents } = await renderExportScreen();

  await pressButton(`Share the progress of ${server.project.name}`);

  await waitFor(() =>
    expect(documents.sharedDownloads).toMatchObject([
      { fileName: `${server.project.code}-progress.xlsx` },
    ]),
  );
});

it('shows the address of the planner’s page', async () => {
  await renderExportScreen();

  expect(await screen.findByText(`${server.stack.serverUrl}/planner`)).toBeOnTheScreen();
});

it('says that an export needs a connection', async () => {
  await setOnline(await renderExportScreen(), false);

  await pressButton('Share XLSX');

  expect(await screen.findByText(/^Exports need a connection/)).toBeOnTheScreen();
});
