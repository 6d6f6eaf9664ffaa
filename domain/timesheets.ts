import { addDays, DAYS_PER_WEEK, getWeekday, type CalendarDate } from './dates';
import { validateDailyTotal, validateHours } from './hours';
import { NOT_ASSIGNED } from './permissions';
import type { Organization, TimeEntry, Timesheet, TimesheetState } from './records';
import type { RuleViolation } from './rule-violation';

export type PeriodSettings = Pick<Organization, 'weekStartDay' | 'timesheetDueOffsetDays'>;
export type Period = Pick<Timesheet, 'periodStart' | 'periodEnd' | 'dueDate'>;

/** One element of a submit patch's `confirmedEntries`. */
export type ConfirmedEntry = Pick<TimeEntry, 'id' | 'hours'>;

export const DEFAULT_PERIOD_SETTINGS: PeriodSettings = {
  weekStartDay: 1,
  timesheetDueOffsetDays: 1,
};

export const TIMESHEET_NOT_EDITABLE: RuleViolation = {
  code: 'timesheet_not_editable',
  message: 'Timesheet no longer editable',
};

export function getPeriod(day: CalendarDate, settings: PeriodSettings): Period {
  const dayIndex = (getWeekday(day) - settings.weekStartDay + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const periodStart = addDays(day, -dayIndex);
  const periodEnd = addDays(periodStart, DAYS_PER_WEEK - 1);
  return { periodStart, periodEnd, dueDate: addDays(periodEnd, settings.timesheetDueOffsetDays) };
}

export function isTimesheetEditable(state: TimesheetState): boolean {
  return state === 'open' || state === 'rejected';
}

export interface TimeEntryEdit {
  /** 0 when the edit deletes the entry. */
  hours: number;
  /** The total of the same person's other entries on that day. */
  otherHoursOnDay: number;
  timesheetState: TimesheetState;
  isAssigned: boolean;
}

/** Clearing an entry needs no assignment, so that a rejected sheet can always be corrected. */
export function validateTimeEntryEdit(edit: TimeEntryEdit): RuleViolation | null {
  if (!isTimesheetEditable(edit.timesheetState)) {
    return TIMESHEET_NOT_EDITABLE;
  }
  if (!edit.isAssigned && edit.hours !== 0) {
    return NOT_ASSIGNED;
  }
  return validateHours(edit.hours) ?? validateDailyTotal(edit.otherHoursOnDay + edit.hours);
}

export function validateTimesheetTransition(
  currentState: TimesheetState,
  nextState: TimesheetState,
  reviewerComment: string | null,
): RuleViolation | null {
  const notSubmitted = { code: 'not_submitted', message: 'Timesheet is not waiting for review' };
  switch (nextState) {
    case 'open':
      return { code: 'cannot_reopen', message: 'Reject a timesheet to reopen it' };
    case 'submitted':
      return isTimesheetEditable(currentState) ? null : TIMESHEET_NOT_EDITABLE;
    case 'approved':
      return currentState === 'submitted' ? null : notSubmitted;
    case 'rejected':
      if (isTimesheetEditable(currentState)) {
        return notSubmitted;
      }
      return reviewerComment?.trim()
        ? null
        : { code: 'comment_required', message: 'Say what needs correcting' };
  }
}

/** Entries of 0 hours are ignored on both sides. */
export function validateConfirmedEntries(
  confirmedEntries: readonly ConfirmedEntry[],
  storedEntries: readonly ConfirmedEntry[],
): RuleViolation | null {
  return serializeEntries(confirmedEntries) === serializeEntries(storedEntries)
    ? null
    : {
        code: 'entries_changed',
        message: 'The hours changed after you confirmed them. Check the timesheet and submit again',
      };
}

function serializeEntries(entries: readonly ConfirmedEntry[]): string {
  return entries
    .filter((entry) => entry.hours > 0)
    .map((entry) => `${entry.id}=${entry.hours}`)
    .sort()
    .join();
}

/**
 * An assignment's `actualUnits`. Recalculating it from the currently approved hours makes each hour
 * count once, through any series of reviews and imports. Both imported values are 0 without a file.
 */
export function calculateActualUnits(units: {
  firstImportedUnits: number;
  latestImportedUnits: number;
  approvedHours: number;
}): number {
  return Math.max(units.latestImportedUnits, units.firstImportedUnits + units.approvedHours);
}
