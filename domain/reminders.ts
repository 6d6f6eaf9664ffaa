import type { TimeOfDay } from './dates';
import type { Activity, Project } from './records';
import type { RuleViolation } from './rule-violation';

export type ReminderTargetType = 'activity_start' | 'activity_finish' | 'timesheet_due';
export type OffsetUnit = 'hours' | 'days';

export const MINUTES_BY_OFFSET_UNIT: Record<OffsetUnit, number> = { hours: 60, days: 24 * 60 };
export const TIMESHEET_DUE_TIME: TimeOfDay = '17:00';

/** Google Calendar accepts no alarm earlier than four weeks before its event. */
const MAX_OFFSET_DAYS = 28;

const REMINDER_TIME_PASSED: RuleViolation = {
  code: 'reminder_time_passed',
  message: 'Reminder time has passed',
};

/** The imported time of day if there is one, and otherwise the project's workday start or end. */
export function getActivityTargetTime(
  targetType: 'activity_start' | 'activity_finish',
  activity: Pick<Activity, 'plannedStartTime' | 'plannedFinishTime'>,
  project: Pick<Project, 'workdayStartTime' | 'workdayEndTime'>,
): TimeOfDay {
  return targetType === 'activity_start'
    ? (activity.plannedStartTime ?? project.workdayStartTime)
    : (activity.plannedFinishTime ?? project.workdayEndTime);
}

export function getAlarmTime(targetTime: Date, offsetMinutes: number): Date {
  return new Date(targetTime.getTime() - offsetMinutes * 60_000);
}

/** NaN unless `amountText` is a whole number. */
export function parseOffsetMinutes(amountText: string, unit: OffsetUnit): number {
  return /^\s*\d+\s*$/.test(amountText) ? Number(amountText) * MINUTES_BY_OFFSET_UNIT[unit] : NaN;
}

export function validateOffset(offsetMinutes: number): RuleViolation | null {
  if (!Number.isInteger(offsetMinutes) || offsetMinutes < 0) {
    return { code: 'invalid_offset', message: 'Enter a whole number of hours or days' };
  }
  return offsetMinutes > MAX_OFFSET_DAYS * MINUTES_BY_OFFSET_UNIT.days
    ? {
        code: 'offset_too_long',
        message: `A reminder can be at most ${MAX_OFFSET_DAYS} days before`,
      }
    : null;
}

export function validateAlarmTime(alarmTime: Date, now: Date): RuleViolation | null {
  return alarmTime > now ? null : REMINDER_TIME_PASSED;
}
