import { screen, waitFor } from '@testing-library/react-native';

import { createAssignedActivity, replaceText } from '@/__tests__/support/activity-detail';
import { openTab, pressButton, renderSignedInApp } from '@/__tests__/support/app';
import { setUpTestServer } from '@/__tests__/support/stack';
import {
  confirmSubmit,
  enterHours,
  getMonday,
  openCurrentTimesheet,
} from '@/__tests__/support/timesheets';

const server = setUpTestServer();

function waitForTimesheet(expected: { state: string; hours: number }) {
  return waitFor(async () => {
    const rows = await server.stack.queryDatabase(
      'select state, hours from timesheets join time_entries on timesheet_id = timesheets.id',
    );
    expect(rows).toEqual([expected]);
  });
}

it('shows the planner’s comment to the member, who corrects the hours and submits again', async () => {
  const { member, activity } = await createAssignedActivity(server);
  const memberServices = await renderSignedInApp(member);
  await openCurrentTimesheet();
  await enterHours(activity.code, getMonday(), '10');
  await confirmSubmit();
  await waitForTimesheet({ state: 'submitted', hours: 10 });

  await renderSignedInApp(server.planner);
  await openTab('Planner');
  await pressButton('Review');
  await pressButton(/^Maria Ortiz · .* · 10 h$/);
  await pressButton('Reject');
  await replaceText('What needs correcting?', 'Monday was rained out after lunch.');
  await pressButton('Reject timesheet');
  await waitForTimesheet({ state: 'rejected', hours: 10 });

  await renderSignedInApp(member, memberServices);
  await openTab('Timesheets');
  expect(await screen.findByText('Monday was rained out after lunch.')).toBeOnTheScreen();
  await pressButton('Enter hours');
  await enterHours(activity.code, getMonday(), '4.5');
  await confirmSubmit();

  await waitForTimesheet({ state: 'submitted', hours: 4.5 });
});
