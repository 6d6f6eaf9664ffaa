import type { ApiClient } from './api-client';
import { buildCreation } from './record-factories';
import type { CalendarDate } from '@/domain/dates';
import { getTimeEntryKey, getTimesheetKey, ORGANIZATION_ID } from '@/domain/natural-keys';
import type { TimeEntry, Timesheet } from '@/domain/records';
import { getPeriod } from '@/domain/timesheets';
import { getNaturalId } from '@/store/natural-ids';

/** Creates the client's own time entries, each in the timesheet of its day. */
export async function createTimeEntries(
  client: ApiClient,
  entries: Pick<TimeEntry, 'activityId' | 'day' | 'hours'>[],
): Promise<void> {
  const organization = await client.getRecord('organization', ORGANIZATION_ID);
  const changes = entries.map((entry) => {
    const { periodStart } = getPeriod(entry.day, organization);
    const timesheetId = getNaturalId(getTimesheetKey(client.user.resourceId, periodStart));
    const entryId = getNaturalId(getTimeEntryKey(timesheetId, entry.activityId, entry.day));
    return buildCreation('timeEntry', { timesheetId, ...entry }, entryId);
  });
  await client.applyChanges(changes);
}

/** Submits the client's own timesheet that contains `day`, which must have an entry. */
export async function submitTimesheet(client: ApiClient, day: CalendarDate): Promise<Timesheet> {
  const { periodStart } = getPeriod(day, await client.getRecord('organization', ORGANIZATION_ID));
  const timesheetId = getNaturalId(getTimesheetKey(client.user.resourceId, periodStart));
  const confirmedEntries = (await client.listRecords('timeEntry'))
    .filter((entry) => entry.timesheetId === timesheetId)
    .map(({ id, hours }) => ({ id, hours }));
  const patch = { state: 'submitted', periodStart, confirmedEntries };
  await client.applyChanges([await client.buildUpdate('timesheet', timesheetId, patch)]);
  return client.getRecord('timesheet', timesheetId);
}
