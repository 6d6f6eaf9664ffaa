import type { ReactElement } from 'react';

import { Button, Card, Figure, Row, Text } from '@/components/ui';
import { isTimesheetEditable } from '@/domain/timesheets';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { DayHours, TimesheetSummary } from '@/store/queries/timesheet-summaries';
import { formatDateRange, formatDateWithWeekday } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

import { DayBars } from './DayBars';
import { ProblemBanner } from './ProblemBanner';
import { ReviewerComment } from './ReviewerComment';
import { TimesheetStateTag } from './TimesheetStateTag';

interface CurrentWeekCardProps {
  timesheet: TimesheetSummary;
  dayHours: readonly DayHours[];
  onOpen: () => void;
}

export function CurrentWeekCard({
  timesheet,
  dayHours,
  onOpen,
}: CurrentWeekCardProps): ReactElement {
  const { isLicenseInactive } = useProfile();
  const { periods } = text.timesheets;
  const isEditable = isTimesheetEditable(timesheet.state) && !isLicenseInactive;
  return (
    <Card variant="inverse">
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="label">
          {joinDetails(
            periods.thisWeek,
            formatDateRange(timesheet.periodStart, timesheet.periodEnd),
          )}
        </Text>
        {timesheet.state === 'open' ? (
          <Text variant="caption">
            {text.timesheets.due(formatDateWithWeekday(timesheet.dueDate))}
          </Text>
        ) : (
          <TimesheetStateTag timesheet={timesheet} />
        )}
      </Row>
      <Row justify="space-between" align="flex-end" isWrapping>
        <Figure value={timesheet.totalHours} unit={text.common.hourUnit} size="large" />
        <DayBars periodStart={timesheet.periodStart} dayHours={dayHours} />
      </Row>
      {timesheet.state === 'rejected' && <ReviewerComment timesheet={timesheet} />}
      <ProblemBanner problem={timesheet.problem} />
      <Button label={isEditable ? periods.enterHours : periods.viewHours} onPress={onOpen} />
    </Card>
  );
}
