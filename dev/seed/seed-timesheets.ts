import type { Team } from './team';
import { createTimeEntries, submitTimesheet } from '@/dev/stack';
import type { TestLoginKey } from '@/dev/stack/test-logins';
import { addDays, DAYS_PER_WEEK, listDays, type CalendarDate } from '@/domain/dates';
import type { TimesheetState } from '@/domain/records';
import { DEFAULT_PERIOD_SETTINGS, getPeriod } from '@/domain/timesheets';

const WORKING_DAYS_PER_WEEK = 5;
const REJECTION_COMMENT = 'Thursday was rained out after lunch. Please correct it.';

type SeedTimesheet = [
  owner: TestLoginKey,
  weekOffset: number,
  state: TimesheetState,
  dailyHoursByActivityCode: Record<string, number>,
];

const SEED_TIMESHEETS: SeedTimesheet[] = [
  ['member', -3, 'approved', { A1160: 5, A1200: 3 }],
  ['member', -2, 'submitted', { A1170: 6, E2030: 2 }],
  ['member', -1, 'rejected', { A1180: 6.5, A1205: 2 }],
  ['member', 0, 'open', { A1210: 6, A1180: 2.5 }],
  ['lead', -2, 'approved', { P3010: 3, M4010: 5 }],
  ['lead', -1, 'submitted', { P3010: 2, M4020: 7 }],
  ['secondMember', -2, 'submitted', { M4010: 8 }],
  ['secondMember', -1, 'open', { M4020: 8 }],
];

export async function seedTimesheets(
  team: Team,
  getActivityId: (activityCode: string) => string,
  today: CalendarDate,
): Promise<void> {
  const currentPeriodStart = getPeriod(today, DEFAULT_PERIOD_SETTINGS).periodStart;
  for (const [owner, weekOffset, state, dailyHoursByActivityCode] of SEED_TIMESHEETS) {
    const periodStart = addDays(currentPeriodStart, weekOffset * DAYS_PER_WEEK);
    const days = listDays(periodStart, WORKING_DAYS_PER_WEEK).filter((day) => day <= today);
    const entries = Object.entries(dailyHoursByActivityCode).flatMap(([code, hours]) =>
      days.map((day) => ({ activityId: getActivityId(code), day, hours })),
    );
    await createTimeEntries(team[owner], entries);
    if (state === 'open') {
      continue;
    }
    const { id } = await submitTimesheet(team[owner], periodStart);
    if (state !== 'submitted') {
      const review =
        state === 'rejected' ? { state, reviewerComment: REJECTION_COMMENT } : { state };
      await team.planner.updateRecord('timesheet', id, review);
    }
  }
}
