import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CalendarDate } from '@/domain/dates';
import { setHours, type HoursInput } from '@/store/mutations/time-entries';
import { submitTimesheet, type SubmitInput } from '@/store/mutations/timesheets';
import { isUserAssigned } from '@/store/queries/conditions';
import {
  getPreviousWeek,
  getTimesheetGrid,
  getTimesheetWeek,
  listAssignedActivities,
  type GridActivity,
  type PreviousWeek,
  type TimesheetGrid,
  type TimesheetWeek,
} from '@/store/queries/timesheet-grid';
import { listOwnTimesheets, type OwnTimesheets } from '@/store/queries/timesheet-summaries';

import { useLocalMutation } from './use-local-mutation';
import { useLocalQuery } from './use-local-query';

export function useOwnTimesheets(earlierWeekCount: number): UseQueryResult<OwnTimesheets> {
  return useLocalQuery(
    ['ownTimesheets', earlierWeekCount],
    (context) => listOwnTimesheets(context, earlierWeekCount),
    {
      placeholderData: keepPreviousData,
    },
  );
}

/** `resourceId` defaults to the user's own. */
export function useTimesheetGrid(
  periodStart: CalendarDate,
  resourceId?: string,
): UseQueryResult<TimesheetGrid> {
  return useLocalQuery(['timesheetGrid', periodStart, resourceId], (context) =>
    getTimesheetGrid(context, periodStart, resourceId),
  );
}

/** The user's current week; null when the user cannot log hours on `activityId`. */
export function useCurrentWeekFor(activityId: string): UseQueryResult<TimesheetWeek | null> {
  return useLocalQuery(['currentWeekFor', activityId], async (context) =>
    (await isUserAssigned(context, activityId)) ? getTimesheetWeek(context, context.today) : null,
  );
}

export function useAssignedActivities(): UseQueryResult<GridActivity[]> {
  return useLocalQuery(['assignedActivities'], (context) => listAssignedActivities(context));
}

export function usePreviousWeek(periodStart: CalendarDate): UseQueryResult<PreviousWeek> {
  return useLocalQuery(['previousWeek', periodStart], (context) =>
    getPreviousWeek(context, periodStart),
  );
}

export function useSetHours(): UseMutationResult<void, Error, HoursInput> {
  return useLocalMutation(setHours);
}

export function useSubmitTimesheet(): UseMutationResult<void, Error, SubmitInput> {
  return useLocalMutation(submitTimesheet);
}
