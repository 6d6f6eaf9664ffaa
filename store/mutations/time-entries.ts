import { and, eq } from 'drizzle-orm';

import type { CalendarDate } from '@/domain/dates';
import { sumHours } from '@/domain/hours';
import { getTimeEntryKey } from '@/domain/natural-keys';
import type { Timesheet } from '@/domain/records';
import { assertValid } from '@/domain/rule-violation';
import { validateTimeEntryEdit } from '@/domain/timesheets';
import { activities } from '@/store/database/schema/records';
import { getNaturalId } from '@/store/natural-ids';
import { isAssignedTo } from '@/store/queries/conditions';
import { getTimesheet, listTimeEntries } from '@/store/queries/timesheet-records';
import type { StoreContext } from '@/store/store-context';

import { createDeleteEdit, createPutEdit, saveEdits } from './record-edits';

export interface HoursInput {
  activityId: string;
  day: CalendarDate;
  /** 0 deletes the entry. */
  hours: number;
}

async function findAssignedActivity(
  { database, user }: StoreContext,
  activityId: string,
): Promise<{ activityCode: string; activityName: string } | undefined> {
  const [activity] = await database
    .select({ activityCode: activities.code, activityName: activities.name })
    .from(activities)
    .where(
      and(
        eq(activities.id, activityId),
        eq(activities.isDeleted, false),
        isAssignedTo(activityId, user.resourceId),
      ),
    );
  return activity;
}

async function getDayHours(
  context: StoreContext,
  timesheet: Timesheet,
  { activityId, day }: HoursInput,
): Promise<{ storedHours: number; otherHoursOnDay: number }> {
  const entries = await listTimeEntries(context, timesheet.id);
  const dayEntries = entries.filter((entry) => entry.day === day);
  const storedHours = sumHours(dayEntries.filter((entry) => entry.activityId === activityId));
  return { storedHours, otherHoursOnDay: sumHours(dayEntries) - storedHours };
}

/** Sets the user's hours on one activity and day. An unchanged value queues nothing. */
export async function setHours(context: StoreContext, input: HoursInput): Promise<void> {
  const { activityId, day, hours } = input;
  const timesheet = await getTimesheet(context, day);
  const { storedHours, otherHoursOnDay } = await getDayHours(context, timesheet, input);
  if (hours === storedHours) {
    return;
  }
  const activity = await findAssignedActivity(context, activityId);
  assertValid(
    validateTimeEntryEdit({
      hours,
      otherHoursOnDay,
      timesheetState: timesheet.state,
      isAssigned: activity !== undefined,
    }),
  );

  const id = getNaturalId(getTimeEntryKey(timesheet.id, activityId, day));
  const { id: timesheetId, resourceId } = timesheet;
  await saveEdits(context, [
    activity && hours > 0
      ? createPutEdit('timeEntry', id, {
          ...activity,
          timesheetId,
          resourceId,
          activityId,
          day,
          hours,
        })
      : createDeleteEdit('timeEntry', id),
  ]);
}

/**
 * Sets several values in one transaction. Decreases go first, because the daily limit is checked
 * after each change, here and on the server.
 */
export async function setManyHours(context: StoreContext, inputs: HoursInput[]): Promise<void> {
  const increases: HoursInput[] = [];
  for (const input of inputs) {
    const timesheet = await getTimesheet(context, input.day);
    const { storedHours } = await getDayHours(context, timesheet, input);
    if (input.hours < storedHours) {
      await setHours(context, input);
    } else {
      increases.push(input);
    }
  }
  for (const input of increases) {
    await setHours(context, input);
  }
}
