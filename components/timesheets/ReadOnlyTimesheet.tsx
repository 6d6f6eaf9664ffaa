import type { ReactElement, ReactNode } from 'react';

import { EmptyState, NavigationBar, Screen } from '@/components/ui';
import { useVisibleDay } from '@/hooks/use-visible-day';
import { text } from '@/locales';
import type { TimesheetGrid } from '@/store/queries/timesheet-grid';
import { resolveCells } from '@/utils/hours-drafts';

import { Grid } from './Grid';
import { TimesheetNotices } from './TimesheetNotices';
import { TimesheetTitle } from './TimesheetTitle';

interface ReadOnlyTimesheetProps {
  grid: TimesheetGrid;
  /** True when a planner reviews it. */
  isReview?: boolean;
  footer?: ReactNode;
}

export function ReadOnlyTimesheet({
  grid,
  isReview = false,
  footer,
}: ReadOnlyTimesheetProps): ReactElement {
  const { timesheet, entries } = grid;
  const [day, setDay] = useVisibleDay(timesheet);
  return (
    <Screen isScrollable={false} header={<NavigationBar />} footer={footer}>
      <Grid
        periodStart={timesheet.periodStart}
        rows={grid.loggedActivities}
        cells={resolveCells(entries, [])}
        visibleDay={day}
        onChangeVisibleDay={setDay}
        header={
          <>
            <TimesheetTitle
              timesheet={timesheet}
              totalHours={timesheet.totalHours}
              ownerName={isReview ? grid.ownerName : undefined}
            />
            <TimesheetNotices timesheet={timesheet} isReview={isReview} />
            {entries.length === 0 && (
              <EmptyState
                icon="time-outline"
                tone="warning"
                title={text.timesheets.grid.readOnlyEmptyTitle}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
