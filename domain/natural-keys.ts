import type { CalendarDate } from './dates';

/**
 * A record with a natural key has the id `uuid.v5(key, NATURAL_KEY_NAMESPACE)`, so that two offline
 * devices address the same record. Stored ids depend on the namespace and on each key's format.
 */
export const NATURAL_KEY_NAMESPACE = '6f0b6a52-3c1d-4e0f-9a57-1d7c2b8e4f31';

export const ORGANIZATION_ID = '0c5f4d1e-7b2a-4c69-8e13-5a9d6f3b7c20';

export function getTimesheetKey(resourceId: string, periodStart: CalendarDate): string {
  return `timesheet/${resourceId}/${periodStart}`;
}

export function getTimeEntryKey(
  timesheetId: string,
  activityId: string,
  day: CalendarDate,
): string {
  return `timeEntry/${timesheetId}/${activityId}/${day}`;
}

export function getStarKey(userId: string, activityId: string): string {
  return `star/${userId}/${activityId}`;
}

export function getActivityCodeKey(activityId: string, codeTypeId: string): string {
  return `activityCode/${activityId}/${codeTypeId}`;
}

export function getUdfValueKey(activityId: string, udfId: string): string {
  return `udfValue/${activityId}/${udfId}`;
}

/** Applies to assignments made in the app or by a rule; a schedule file can repeat a pair. */
export function getAssignmentKey(activityId: string, resourceId: string): string {
  return `assignment/${activityId}/${resourceId}`;
}
