import { and, eq, gt } from 'drizzle-orm';

import type { CalendarDate } from '@/domain/dates';
import { getTimesheetKey, ORGANIZATION_ID } from '@/domain/natural-keys';
import type { Organization, TimeEntry, Timesheet } from '@/domain/records';
import { DEFAULT_PERIOD_SETTINGS, getPeriod, type Period } from '@/domain/timesheets';
import { organizations, timeEntries, timesheets } from '@/store/database/schema/records';
import { getNaturalId } from '@/store/natural-ids';
import type { StoreContext } from '@/store/store-context';

const NEW_RECORD = { version: 0, versionId: null, isDeleted: false };

export const hasHours = and(eq(timeEntries.isDeleted, false), gt(timeEntries.hours, 0));

/** The organization, or its defaults at version 0 until the first pull has brought it. */
export async function getPeriodSettings({ database }: StoreContext): Promise<Organization> {
  const [organization] = await database.select().from(organizations);
  return organization ?? { ...DEFAULT_PERIOD_SETTINGS, ...NEW_RECORD, id: ORGANIZATION_ID };
}

export async function hasAnyHours({ database }: StoreContext): Promise<boolean> {
  const rows = await database
    .select({ id: timeEntries.id })
    .from(timeEntries)
    .where(hasHours)
    .limit(1);
  return rows.length > 0;
}

/** A timesheet without a row is open at version 0; the server inserts it with its first change. */
export function createOpenTimesheet(resourceId: string, period: Period): Timesheet {
  return {
    ...period,
    id: getNaturalId(getTimesheetKey(resourceId, period.periodStart)),
    ...NEW_RECORD,
    resourceId,
    state: 'open',
    submittedAt: null,
    reviewerComment: null,
    reviewedBy: null,
    reviewedByName: null,
    reviewedAt: null,
  };
}

/** Returns the timesheet of the week that contains `day`, whether or not it has a row. */
export async function getTimesheet(
  context: StoreContext,
  day: CalendarDate,
  resourceId = context.user.resourceId,
): Promise<Timesheet> {
  const period = getPeriod(day, await getPeriodSettings(context));
  const openTimesheet = createOpenTimesheet(resourceId, period);
  const [row] = await context.database
    .select()
    .from(timesheets)
    .where(and(eq(timesheets.id, openTimesheet.id), eq(timesheets.isDeleted, false)));
  return row ?? openTimesheet;
}

export function listTimeEntries(context: StoreContext, timesheetId: string): Promise<TimeEntry[]> {
  return context.database
    .select()
    .from(timeEntries)
    .where(and(eq(timeEntries.timesheetId, timesheetId), hasHours));
}
