import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { GridBoundary } from '@/components/timesheets/GridBoundary';
import { ReadOnlyTimesheet } from '@/components/timesheets/ReadOnlyTimesheet';
import { TimesheetEditor } from '@/components/timesheets/TimesheetEditor';
import { useTimesheetGrid } from '@/hooks/use-timesheets';

export function TimesheetScreen({ route }: ScreenProps<'Timesheet'>): ReactElement {
  return (
    <GridBoundary query={useTimesheetGrid(route.params.periodStart)}>
      {(grid) =>
        grid.isEditable ? (
          <TimesheetEditor key={grid.timesheet.id} grid={grid} />
        ) : (
          <ReadOnlyTimesheet key={grid.timesheet.id} grid={grid} />
        )
      }
    </GridBoundary>
  );
}
