import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton } from './app';
import { LocalSchedule } from './local-schedule';
import { getLocalToday } from '@/dev/stack';
import { addDays } from '@/domain/dates';
import type { Activity } from '@/domain/records';
import { DEFAULT_PERIOD_SETTINGS, getPeriod } from '@/domain/timesheets';
import { formatDateRange, formatDateWithWeekday } from '@/utils/format-date';

/** The Monday of the current week, or of the week `weekOffset` weeks from it. */
export function getMonday(weekOffset = 0) {
  return addDays(getPeriod(getLocalToday(), DEFAULT_PERIOD_SETTINGS).periodStart, weekOffset * 7);
}

export function formatWeek(weekOffset = 0) {
  return formatDateRange(getMonday(weekOffset), addDays(getMonday(weekOffset), 6));
}

/** A demo whose user is assigned to A1 and A2, planned for today, and to each of `extraActivities`. */
export async function openAssignedSchedule(extraActivities: Partial<Activity>[] = []) {
  const schedule = await LocalSchedule.open();
  const activityIds = await schedule.addActivities([
    { code: 'A1', name: 'Pour slab' },
    { code: 'A2', name: 'Set bolts' },
    ...extraActivities,
  ]);
  for (const activityId of activityIds) {
    await schedule.assignUser(activityId);
  }
  return { schedule, device: schedule.device, activityIds };
}

export async function openCurrentTimesheet() {
  await openTab('Timesheets');
  await pressButton('Enter hours');
  await screen.findByRole('button', { name: 'Submit' });
}

/** Matches the accessible name of a grid cell, with its value if `valueText` is given. */
export function matchCell(activityCode: string, day: string, valueText = '.*') {
  return new RegExp(`^${activityCode} .*, ${formatDateWithWeekday(day)}: ${valueText} h`);
}

export async function typeHours(activityCode: string, day: string, typedText: string) {
  await pressButton(matchCell(activityCode, day));
  fireEvent.changeText(await screen.findByLabelText('Hours'), typedText);
  await screen.findByDisplayValue(typedText);
}

export async function enterHours(activityCode: string, day: string, typedText: string) {
  await typeHours(activityCode, day, typedText);
  await pressButton('Done');
}

export async function confirmSubmit() {
  await pressButton('Submit');
  await pressButton('Submit timesheet');
}
