import type { ReactElement } from 'react';

import { Card, ListRow, Row, Text } from '@/components/ui';
import { text } from '@/locales';
import type { TimesheetSummary } from '@/store/queries/timesheet-summaries';
import { formatDateRange, formatDateWithWeekday } from '@/utils/format-date';
import { formatHours } from '@/utils/format-number';
import { joinDetails } from '@/utils/format-text';

import { ProblemBanner } from './ProblemBanner';
import { ReviewerComment } from './ReviewerComment';
import { TimesheetStateTag } from './TimesheetStateTag';

interface PeriodItemProps {
  timesheet: TimesheetSummary;
  onOpen: () => void;
}

/** An earlier week that its owner has to correct or submit. */
export function AttentionCard({ timesheet, onOpen }: PeriodItemProps): ReactElement {
  const range = formatDateRange(timesheet.periodStart, timesheet.periodEnd);
  return (
    <Card onPress={onOpen}>
      <Row justify="space-between" isWrapping>
        <Text variant="cardTitle">{joinDetails(range, formatHours(timesheet.totalHours))}</Text>
        <TimesheetStateTag timesheet={timesheet} />
      </Row>
      {timesheet.state === 'rejected' && <ReviewerComment timesheet={timesheet} />}
      {timesheet.isOverdue && (
        <Text variant="caption">
          {text.timesheets.wasDue(formatDateWithWeekday(timesheet.dueDate))}
        </Text>
      )}
      <ProblemBanner problem={timesheet.problem} />
    </Card>
  );
}

export function PeriodRow({ timesheet, onOpen }: PeriodItemProps): ReactElement {
  const { totalHours } = timesheet;
  return (
    <ListRow
      title={formatDateRange(timesheet.periodStart, timesheet.periodEnd)}
      subtitle={totalHours > 0 ? formatHours(totalHours) : text.timesheets.noHours}
      trailing={<TimesheetStateTag timesheet={timesheet} />}
      onPress={onOpen}
    />
  );
}
