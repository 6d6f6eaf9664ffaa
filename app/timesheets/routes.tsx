import type { ReactNode } from 'react';

import { Stack } from '@/app/navigation/stack';
import type { CalendarDate } from '@/domain/dates';

import { TimesheetScreen } from './TimesheetScreen';

export type TimesheetParamList = {
  Timesheet: { periodStart: CalendarDate };
  TimesheetReview: { periodStart: CalendarDate; resourceId: string };
  Approvals: undefined;
  Export: undefined;
  WeekSettings: undefined;
};

export function renderTimesheetScreens(): ReactNode {
  return (
    <Stack.Group>
      <Stack.Screen name="Timesheet" component={TimesheetScreen} />
    </Stack.Group>
  );
}
