import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { chooseOption, replaceText } from '@/__tests__/support/activity-detail';
import { openTab, pressButton, user } from '@/__tests__/support/app';
import { buildCompletedProgress, planDays } from '@/__tests__/support/local-schedule';
import {
  confirmSubmit,
  enterHours,
  formatWeek,
  getMonday,
  matchCell,
  openAssignedSchedule,
  openCurrentTimesheet,
  typeHours,
} from '@/__tests__/support/timesheets';
import { getLocalToday } from '@/dev/stack';
import { addDays } from '@/domain/dates';
import { setManyHours } from '@/store/mutations/time-entries';
import { formatDateWithWeekday } from '@/utils/format-date';

const monday = getMonday();
const tuesday = addDays(monday, 1);

async function renderGrid() {
  const { schedule } = await openAssignedSchedule();
  await schedule.renderApp();
  await openCurrentTimesheet();
}

describe('entering hours', () => {
  it('reads each way of typing seven and a half hours', async () => {
    await renderGrid();

    for (const [dayIndex, typedText] of ['7.5', '7,5', '7:30', ' 7.50 '].entries()) {
      await enterHours('A1', addDays(monday, dayIndex), typedText);
    }
    await pressButton('Back');

    expect(await screen.findByRole('img')).toHaveAccessibleName(
      /^Monday 7.5 h, Tuesday 7.5 h, Wednesday 7.5 h, Thursday 7.5 h, Friday 0 h/,
    );
  });

  it('refuses 7.30 and keeps the text for correction', async () => {
    await renderGrid();

    await enterHours('A1', monday, '7.30');
    expect(await screen.findByText(/^Use quarter hours/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    await pressButton('Fix Mon');

    expect(await screen.findByLabelText('Hours')).toHaveDisplayValue('7.30');
  });

  it('adds a preset and a step to the day, row and week totals', async () => {
    await renderGrid();
    await enterHours('A2', tuesday, '2');

    await pressButton(matchCell('A1', tuesday));
    await pressButton('8 h');
    await pressButton('Increase Hours');

    const [dayTotal] = await screen.findAllByLabelText(
      `${formatDateWithWeekday(tuesday)} total: 10.25 h`,
    );
    expect(dayTotal).toBeOnTheScreen();
    expect(screen.getByText('8.25 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('10.25 h')).toBeOnTheScreen();
  });

  it('saves the text that is being typed when the user goes back', async () => {
    await renderGrid();

    await typeHours('A1', monday, '9');
    await pressButton('Back');

    expect(await screen.findByRole('img', { name: /^Monday 9 h/ })).toBeOnTheScreen();
  });

  it('is read-only after submitting', async () => {
    await renderGrid();
    await typeHours('A1', monday, '8');

    await confirmSubmit();

    expect(await screen.findByText('Read-only while it waits for review.')).toBeOnTheScreen();
    expect(screen.getByLabelText(matchCell('A1', monday, '8'))).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: matchCell('A1', monday) })).toBeNull();
  });

  it('shows one day at a time on a 320 pt screen', async () => {
    const regularWindow = Dimensions.get('window');
    Dimensions.set({ window: { ...regularWindow, width: 320, fontScale: 1 } });
    try {
      const { schedule } = await openAssignedSchedule([{ code: 'A3', ...planDays(-14, 14) }]);
      await schedule.renderApp();
      await openTab('Timesheets');
      await pressButton(new RegExp(formatWeek(-1)));

      // The list also renders a sticky copy of its day header.
      const [nextDayButton] = await screen.findAllByRole('button', { name: 'Next day' });
      await user.press(nextDayButton);

      expect(
        await screen.findByLabelText(matchCell('A3', addDays(getMonday(-1), 1))),
      ).toBeOnTheScreen();
      expect(screen.getAllByLabelText(/^A3 /)).toHaveLength(1);
    } finally {
      await act(async () => Dimensions.set({ window: regularWindow }));
    }
  });
});

describe('rows', () => {
  const completedActivity = {
    code: 'A3',
    name: 'Strip forms',
    ...planDays(-40, -30),
    ...buildCompletedProgress(30),
  };

  async function renderGridAfterLoggedWeek() {
    const { schedule, device, activityIds } = await openAssignedSchedule([completedActivity]);
    await device.runMutation(setManyHours, [
      { activityId: activityIds[0], day: getMonday(-1), hours: 8 },
      { activityId: activityIds[2], day: addDays(getMonday(-1), 1), hours: 6.5 },
    ]);
    await schedule.renderApp();
    await openCurrentTimesheet();
  }

  it('adds a completed activity', async () => {
    await renderGridAfterLoggedWeek();

    await pressButton('Add activity');
    await chooseOption(/^Strip forms/);

    expect(
      await screen.findByRole('button', { name: matchCell('A3', monday, '0') }),
    ).toBeOnTheScreen();
  });

  it('copies last week’s activities without their hours', async () => {
    await renderGridAfterLoggedWeek();

    await pressButton('Copy last week');
    await pressButton('Copy activities');

    expect(await screen.findByLabelText(matchCell('A3', tuesday, '0'))).toBeOnTheScreen();
  });

  it('copies last week’s hours only into days without hours', async () => {
    await renderGridAfterLoggedWeek();
    await enterHours('A2', monday, '3');

    await pressButton('Copy last week');
    await pressButton('Copy activities and hours');
    await pressButton('Back');

    expect(
      await screen.findByRole('img', { name: /^Monday 3 h, Tuesday 6.5 h/ }),
    ).toBeOnTheScreen();
  });
});

it('opens the reminder editor for the due date', async () => {
  await renderGrid();

  await pressButton('Remind me of the due date');

  expect(await screen.findByRole('heading', { name: 'New reminder' })).toBeOnTheScreen();
});

describe('logging hours from an activity', () => {
  async function openLogHoursSheet(otherHoursToday: number) {
    const { schedule, device, activityIds } = await openAssignedSchedule();
    await device.runMutation(setManyHours, [
      { activityId: activityIds[1], day: getLocalToday(), hours: otherHoursToday },
    ]);
    await schedule.renderApp();
    await pressButton(/^Pour slab/);
    await pressButton('Log hours');
  }

  it('saves today’s hours', async () => {
    await openLogHoursSheet(0);

    await pressButton('8 h');
    await pressButton('Save hours');

    expect(await screen.findByText('8 h this week')).toBeOnTheScreen();
    expect(screen.getByText('8 h today')).toBeOnTheScreen();
  });

  it('refuses hours that take the day over the limit', async () => {
    await openLogHoursSheet(20);

    await replaceText('Hours', '6');

    expect(await screen.findByText('Daily total exceeds 24 h')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save hours' })).toBeDisabled();
  });
});
