import type { ReactElement } from 'react';

import { DetailTitle, Figure } from '@/components/ui';
import { isTimesheetEditable } from '@/domain/timesheets';
import { text } from '@/locales';
import type { TimesheetSummary } from '@/store/queries/timesheet-summaries';
import { formatDateRange, formatDateWithWeekday } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

import { useStateAppearance } from './TimesheetStateTag';

interface TimesheetTitleProps {
  timesheet: TimesheetSummary;
  totalHours: number;
  /** Names the owner, for a planner. */
  ownerName?: string;
}

export function TimesheetTitle({
  timesheet,
  totalHours,
  ownerName,
}: TimesheetTitleProps): ReactElement {
  const stateLabel = useStateAppearance(timesheet).label;
  const range = formatDateRange(timesheet.periodStart, timesheet.periodEnd);
  const formatDue = timesheet.isOverdue ? text.timesheets.wasDue : text.timesheets.due;
  const dueText = formatDue(formatDateWithWeekday(timesheet.dueDate));
  return (
    <DetailTitle
      title={ownerName ?? range}
      // The banner of a submitted or approved timesheet names its state.
      subtitle={joinDetails(
        ownerName !== undefined && range,
        isTimesheetEditable(timesheet.state) && joinDetails(stateLabel, dueText),
      )}
      trailing={<Figure value={totalHours} unit={text.common.hourUnit} />}
    />
  );
}
