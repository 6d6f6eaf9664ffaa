import type { ReactNode } from 'react';

import { Stack } from '@/app/navigation/stack';
import type { CalendarDate } from '@/domain/dates';

import { ApprovalsScreen } from './ApprovalsScreen';
import { ExportScreen } from './ExportScreen';
import { TimesheetReviewScreen } from './TimesheetReviewScreen';
import { TimesheetScreen } from './TimesheetScreen';
import { WeekSettingsScreen } from './WeekSettingsScreen';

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

/** For planners only. */
export function renderApprovalScreens(): ReactNode {
  return (
    <Stack.Group>
      <Stack.Screen name="Approvals" component={ApprovalsScreen} />
      <Stack.Screen name="TimesheetReview" component={TimesheetReviewScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="WeekSettings" component={WeekSettingsScreen} />
    </Stack.Group>
  );
}
