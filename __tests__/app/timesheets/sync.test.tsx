import { screen, waitFor } from '@testing-library/react-native';

import { createAssignedActivity, replaceText } from '@/__tests__/support/activity-detail';
import { openTab, pressButton, renderSignedInApp, setOnline } from '@/__tests__/support/app';
import { openDevice } from '@/__tests__/support/device';
import { submitWeek } from '@/__tests__/support/edits';
import { setUpTestServer } from '@/__tests__/support/stack';
import {
  confirmSubmit,
  enterHours,
  getMonday,
  matchCell,
  openCurrentTimesheet,
} from '@/__tests__/support/timesheets';
import { createActivity, createTimeEntries } from '@/dev/stack';
import { addDays } from '@/domain/dates';
import { setHours } from '@/store/mutations/time-entries';

const server = setUpTestServer();
const monday = getMonday();

/** A member's phone, offline on this week's grid. */
async function renderOfflineGrid() {
  const { member, activity } = await createAssignedActivity(server);
  const otherActivity = await createActivity(server.planner, server.project, {}, [member.user]);
  const services = await renderSignedInApp(member);
  await setOnline(services, false);
  await openCurrentTimesheet();
  return { member, activity, otherActivity, services };
}

describe('a submit that is queued offline', () => {
  it('is labelled until the connection returns, and then reaches the server', async () => {
    const { member, activity, services } = await renderOfflineGrid();
    await enterHours(activity.code, monday, '8');

    await confirmSubmit();
    expect(await screen.findByText('Will submit when online')).toBeOnTheScreen();
    await setOnline(services, true);

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
    expect(await member.listRecords('timesheet')).toMatchObject([{ state: 'submitted' }]);
  });

  async function renderRefusedSubmit() {
    const { member, activity, services } = await renderOfflineGrid();
    await enterHours(activity.code, monday, '8');
    await confirmSubmit();
    await screen.findByText('Will submit when online');
    await createTimeEntries(member, [
      { activityId: activity.id, day: addDays(monday, 1), hours: 4 },
    ]);
    await setOnline(services, true);
    await screen.findByRole('button', { name: matchCell(activity.code, addDays(monday, 1), '4') });
    return member;
  }

  it('is refused visibly when the server’s hours differ from the confirmed ones', async () => {
    const member = await renderRefusedSubmit();

    expect(screen.getByText('This timesheet was not submitted')).toBeOnTheScreen();
    expect(screen.getByText(/^The hours changed after you confirmed them/)).toBeOnTheScreen();
    expect(await member.listRecords('timesheet')).toMatchObject([{ state: 'open' }]);
  });

  it('loses its refusal when the user submits again', async () => {
    await renderRefusedSubmit();

    await confirmSubmit();

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
    expect(screen.queryByText('This timesheet was not submitted')).toBeNull();
  });
});

describe('hours that are queued offline', () => {
  it('are refused after another phone has submitted the week', async () => {
    const { member, activity, services } = await renderOfflineGrid();
    const otherDevice = await openDevice(member);
    await enterHours(activity.code, monday, '8');

    await otherDevice.runMutation(submitWeek, monday);
    await otherDevice.runSync();
    await setOnline(services, true);

    expect(await screen.findByText('Timesheet no longer editable')).toBeOnTheScreen();
    expect(await screen.findByText('Read-only while it waits for review.')).toBeOnTheScreen();
    expect(await member.listRecords('timeEntry')).toEqual([]);
  });

  it('are refused when another offline phone has filled the day first', async () => {
    const { member, activity, otherActivity, services } = await renderOfflineGrid();
    const otherDevice = await openDevice(member);
    await otherDevice.runMutation(setHours, {
      activityId: otherActivity.id,
      day: monday,
      hours: 20,
    });
    await enterHours(activity.code, monday, '6');

    await otherDevice.runSync();
    await setOnline(services, true);

    expect(await screen.findByText('Some hours were not saved')).toBeOnTheScreen();
    expect(screen.getByText('Daily total exceeds 24 h')).toBeOnTheScreen();
    expect(await member.listRecords('timeEntry')).toMatchObject([{ hours: 20 }]);
  });

  it('are listed with the queued progress after an unassignment, and later changes still sync', async () => {
    const { member, activity, otherActivity, services } = await renderOfflineGrid();
    await enterHours(activity.code, monday, '8');
    await pressButton('Back');
    await openTab('Activities');
    await pressButton(new RegExp(`^${activity.name}.*${activity.code}`));
    await replaceText('Percent complete', '60');
    await pressButton('Save update');
    await screen.findByText('Saved. Will sync when online.');
    await pressButton('Back');
    await openCurrentTimesheet();
    await enterHours(otherActivity.code, monday, '2');
    await pressButton('Back');

    const assignments = await server.planner.listRecords('assignment');
    await server.planner.deleteRecord(
      'assignment',
      assignments.find(({ activityId }) => activityId === activity.id).id,
    );
    await setOnline(services, true);
    await openTab('Sync');

    await waitFor(() =>
      expect(screen.getAllByText('You are not assigned to this activity')).toHaveLength(2),
    );
    expect(screen.getByText(/\b60%/)).toBeOnTheScreen();
    expect(screen.getByText(/\b8 h/)).toBeOnTheScreen();
    expect(await member.listRecords('timeEntry')).toMatchObject([
      { activityId: otherActivity.id, hours: 2 },
    ]);
  });
});
