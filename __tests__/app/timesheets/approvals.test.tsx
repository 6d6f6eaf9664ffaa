import { screen } from '@testing-library/react-native';

import { chooseOption, replaceText } from '@/__tests__/support/activity-detail';
import { openTab, pressButton, user } from '@/__tests__/support/app';
import { submitWeek } from '@/__tests__/support/edits';
import { formatWeek, getMonday, openAssignedSchedule } from '@/__tests__/support/timesheets';
import { THEMES } from '@/constants/theme';
import { getLocalToday } from '@/dev/stack';
import { getPeriod } from '@/domain/timesheets';
import { setHours } from '@/store/mutations/time-entries';
import { formatDateRange } from '@/utils/format-date';

/** Opens the demo's queue with a timesheet of 8 h submitted for each of `weekOffsets`. */
async function renderQueue(weekOffsets: number[]) {
  const { schedule, device, activityIds } = await openAssignedSchedule();
  for (const day of weekOffsets.map((weekOffset) => getMonday(weekOffset))) {
    await device.runMutation(setHours, { activityId: activityIds[0], day, hours: 8 });
    await device.runMutation(submitWeek, day);
  }
  await schedule.renderApp();
  await openTab('Planner');
  await pressButton('Review');
}

function openTimesheet(weekOffset: number) {
  return pressButton(new RegExp(` · ${formatWeek(weekOffset)} · 8 h$`));
}

describe('the approval queue', () => {
  it('approves only the selected timesheets', async () => {
    await renderQueue([-3, -2, -1]);

    await pressButton(`Select all of ${formatWeek(-3)}`);
    await user.press(screen.getByRole('checkbox', { name: new RegExp(formatWeek(-1)) }));
    await pressButton('Approve 2 timesheets');

    expect(await screen.findByText('2 timesheets approved.')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
    expect(screen.getByRole('checkbox')).toHaveAccessibleName(new RegExp(formatWeek(-2)));
  });

  it('returns to the queue after approving from the grid', async () => {
    await renderQueue([-1]);

    await openTimesheet(-1);
    await pressButton('Approve');

    expect(await screen.findByText('No timesheets to review.')).toBeOnTheScreen();
  });

  it('needs a comment to reject', async () => {
    await renderQueue([-1]);
    await openTimesheet(-1);

    await pressButton('Reject');
    await replaceText('What needs correcting?', '  ');
    await pressButton('Reject timesheet');

    expect(await screen.findByText('Say what needs correcting')).toBeOnTheScreen();
  });

  it('lists an approved timesheet as not submitted once it is rejected', async () => {
    await renderQueue([-1]);
    await openTimesheet(-1);
    await pressButton('Approve');
    await openTab('Approved');

    await openTimesheet(-1);
    await pressButton('Reject to correct');
    await replaceText('What needs correcting?', 'Wrong activity');
    await pressButton('Reject timesheet');
    await openTab('Not submitted');

    expect(await screen.findByText('8 h entered')).toBeOnTheScreen();
    expect(screen.getByText('Rejected')).toBeOnTheScreen();
  });
});

it('shows this week’s rejection comment in the light text of its dark card', async () => {
  await renderQueue([0]);
  await openTimesheet(0);
  await pressButton('Reject');
  await replaceText('What needs correcting?', 'Wrong activity');
  await pressButton('Reject timesheet');
  await screen.findByText('No timesheets to review.');

  await pressButton('Back');
  await openTab('Timesheets');

  expect(await screen.findByText('Wrong activity')).toHaveStyle({
    color: THEMES.light.inverse.colors.onSurface,
  });
});

describe('the week settings', () => {
  it('move the current period to a new first weekday', async () => {
    const period = getPeriod(getLocalToday(), { weekStartDay: 4, timesheetDueOffsetDays: 1 });
    await renderQueue([]);
    await pressButton('Timesheet weeks');

    await pressButton('First day of the week: Monday');
    await chooseOption('Thursday');
    await pressButton('Save');
    await screen.findByText('No timesheets to review.');
    await pressButton('Back');
    await openTab('Timesheets');

    expect(
      await screen.findByText(
        `This week · ${formatDateRange(period.periodStart, period.periodEnd)}`,
      ),
    ).toBeOnTheScreen();
  });

  it('lock the first weekday once hours exist', async () => {
    await renderQueue([-1]);

    await pressButton('Timesheet weeks');

    expect(
      await screen.findByRole('button', { name: 'First day of the week: Monday' }),
    ).toBeDisabled();
    expect(screen.getByText('Locked, because hours have been logged.')).toBeOnTheScreen();
  });
});

it('says in the demo that exports need a server', async () => {
  await renderQueue([]);

  await pressButton('Export');

  expect(await screen.findByText('Exports need a server.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share CSV' })).toBeNull();
});
