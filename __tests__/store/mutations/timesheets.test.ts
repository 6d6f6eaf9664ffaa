import { submitWeek } from '@/__tests__/support/edits';
import { getMonday, openAssignedSchedule } from '@/__tests__/support/timesheets';
import { addDays } from '@/domain/dates';
import { assignments } from '@/store/database/schema/records';
import { savePeriodSettings } from '@/store/mutations/period-settings';
import { setHours, setManyHours } from '@/store/mutations/time-entries';
import { approveTimesheets, rejectTimesheet, submitTimesheet } from '@/store/mutations/timesheets';
import { getTimesheetWeek } from '@/store/queries/timesheet-grid';
import { getTimesheet } from '@/store/queries/timesheet-records';

const day = getMonday();

async function openDayWithHours(hours: number) {
  const { schedule, device, activityIds } = await openAssignedSchedule();
  await device.runMutation(setHours, { activityId: activityIds[0], day, hours });
  const listHours = async () =>
    (await device.runQuery(getTimesheetWeek, day)).entries.map((entry) => entry.hours).sort();
  return { schedule, device, activityIds, listHours };
}

describe('setHours', () => {
  it('deletes the entry for 0 hours', async () => {
    const { device, activityIds, listHours } = await openDayWithHours(8);

    await device.runMutation(setHours, { activityId: activityIds[0], day, hours: 0 });

    expect(await listHours()).toEqual([]);
  });

  it('refuses an activity that is not assigned', async () => {
    const { schedule, device } = await openDayWithHours(8);
    const [activityId] = await schedule.addActivities([{}]);

    await expect(device.runMutation(setHours, { activityId, day, hours: 1 })).rejects.toThrow(
      'You are not assigned to this activity',
    );
  });

  it('refuses a submitted week', async () => {
    const { device, activityIds } = await openDayWithHours(8);
    await device.runMutation(submitWeek, day);

    await expect(
      device.runMutation(setHours, { activityId: activityIds[0], day, hours: 4 }),
    ).rejects.toThrow('Timesheet no longer editable');
  });
});

describe('setManyHours', () => {
  it('applies a decrease before the increase that needs it', async () => {
    const { device, activityIds, listHours } = await openDayWithHours(20);

    await device.runMutation(setManyHours, [
      { activityId: activityIds[1], day, hours: 6 },
      { activityId: activityIds[0], day, hours: 2 },
    ]);

    expect(await listHours()).toEqual([2, 6]);
  });

  it('saves nothing when one value breaks the daily limit', async () => {
    const { device, activityIds, listHours } = await openDayWithHours(20);

    const saving = device.runMutation(setManyHours, [
      { activityId: activityIds[1], day: addDays(day, 1), hours: 8 },
      { activityId: activityIds[1], day, hours: 6 },
    ]);

    await expect(saving).rejects.toThrow('Daily total exceeds 24 h');
    expect(await listHours()).toEqual([20]);
  });
});

describe('submitTimesheet', () => {
  it('refuses entries that the confirmation did not show', async () => {
    const { device } = await openDayWithHours(8);

    await expect(
      device.runMutation(submitTimesheet, { periodStart: day, confirmedEntries: [] }),
    ).rejects.toThrow('The hours changed after you confirmed them');
  });
});

describe('a review', () => {
  it('is refused for a member', async () => {
    const { schedule, device } = await openDayWithHours(8);
    const timesheet = await device.runMutation(submitWeek, day);
    await schedule.setRole('member');

    await expect(device.runMutation(approveTimesheets, [timesheet])).rejects.toThrow(
      'Only a planner',
    );
  });

  it('counts approved hours in the demo’s actual units exactly once', async () => {
    const { device, activityIds } = await openDayWithHours(8);
    const unitsHistory: number[] = [];
    async function recordUnits() {
      const rows = await device.runQuery(({ database }) => database.select().from(assignments));
      unitsHistory.push(rows.find((row) => row.activityId === activityIds[0]).actualUnits);
    }

    const timesheet = await device.runMutation(submitWeek, day);
    await recordUnits();
    await device.runMutation(approveTimesheets, [timesheet]);
    await recordUnits();
    await device.runMutation(rejectTimesheet, { timesheet, comment: 'Too many hours' });
    await recordUnits();
    await device.runMutation(setHours, { activityId: activityIds[0], day, hours: 6 });
    await device.runMutation(approveTimesheets, [await device.runMutation(submitWeek, day)]);
    await recordUnits();

    expect(unitsHistory).toEqual([0, 8, 0, 6]);
  });
});

describe('savePeriodSettings', () => {
  it('refuses a new first weekday once hours exist', async () => {
    const { device } = await openDayWithHours(8);
    const settings = { weekStartDay: 4, timesheetDueOffsetDays: 1 };

    await expect(device.runMutation(savePeriodSettings, { settings })).rejects.toThrow(
      'The first weekday is fixed',
    );
  });

  it('moves the due date of a rejected timesheet in the demo', async () => {
    const { device } = await openDayWithHours(8);
    await device.runMutation(rejectTimesheet, {
      timesheet: await device.runMutation(submitWeek, day),
      comment: 'Check',
    });

    await device.runMutation(savePeriodSettings, {
      settings: { weekStartDay: 1, timesheetDueOffsetDays: 3 },
    });

    expect((await device.runQuery(getTimesheet, day)).dueDate).toBe(addDays(day, 9));
  });
});
