import type { CalendarDate } from './dates';
import type { Timesheet } from './records';
import { isTimesheetEditable } from './timesheets';

/**
 * True when the due date has passed without a submission. Open weeks that end before
 * `firstLoggedDay`, the owner's first day with hours, were never expected.
 */
export function isTimesheetOverdue(
  timesheet: Pick<Timesheet, 'state' | 'periodEnd' | 'dueDate'>,
  firstLoggedDay: CalendarDate | null,
  today: CalendarDate,
): boolean {
  const isExpected =
    timesheet.state !== 'open' ||
    (firstLoggedDay !== null && firstLoggedDay <= timesheet.periodEnd);
  return isExpected && isTimesheetEditable(timesheet.state) && today > timesheet.dueDate;
}
