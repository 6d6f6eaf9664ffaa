import { randomUUID } from 'node:crypto';

import { submitWeek } from '@/__tests__/support/edits';
import {
  buildCompletedProgress,
  buildStartedProgress,
  LocalSchedule,
  planDays,
} from '@/__tests__/support/local-schedule';
import { getMonday, openAssignedSchedule } from '@/__tests__/support/timesheets';
import { buildAssignment } from '@/dev/stack';
import { assignments } from '@/store/database/schema/records';
import { createDeleteEdit, saveEdits } from '@/store/mutations/record-edits';
import { setHours } from '@/store/mutations/time-entries';
import { approveTimesheets } from '@/store/mutations/timesheets';
import {
  getPayrollTotals,
  listApprovedWeeks,
  listMissingSubmissions,
} from '@/store/queries/timesheet-approvals';
import { getPreviousWeek, getTimesheetGrid } from '@/store/queries/timesheet-grid';
import { listOwnTimesheets } from '@/store/queries/timesheet-summaries';

/** A demo with 8 h on A1 in each of these weeks. */
async function openLoggedWeeks(weekOffsets: number[]) {
  const { schedule, device, activityIds } = await openAssignedSchedule();
  for (const weekOffset of weekOffsets) {
    await device.runMutation(setHours, {
      activityId: activityIds[0],
      day: getMonday(weekOffset),
      hours: 8,
    });
  }
  return { schedule, device, activityIds };
}

describe('getTimesheetGrid', () => {
  it('suggests assigned work that overlaps the week, is in progress or is overdue', async () => {
    const { schedule, device } = await openAssignedSchedule([
      { code: 'in progress', ...planDays(30, 40), ...buildStartedProgress(20) },
      { code: 'overdue', ...planDays(-40, -30) },
      { code: 'finished today', ...planDays(-40, -30), ...buildCompletedProgress(0) },
      { code: 'finished earlier', ...planDays(-40, -30), ...buildCompletedProgress(30) },
      { code: 'later', ...planDays(30, 40) },
    ]);
    await schedule.addActivities([{ code: 'not assigned' }]);
    const archivedProject = await schedule.addProject('Old', { isArchived: true });
    await schedule.assignUser(
      (await schedule.addActivities([{ code: 'archived' }], archivedProject))[0],
    );

    const { suggestedActivities } = await device.runQuery(getTimesheetGrid, getMonday());

    expect(suggestedActivities.map(({ code }) => code)).toEqual([
      'in progress',
      'A1',
      'A2',
      'finished today',
      'overdue',
    ]);
  });

  it('names a deleted activity by its entries', async () => {
    const { device, activityIds } = await openLoggedWeeks([0]);
    await device.runMutation(saveEdits, [createDeleteEdit('activity', activityIds[0])]);

    const { loggedActivities } = await device.runQuery(getTimesheetGrid, getMonday());

    expect(loggedActivities).toMatchObject([{ code: 'A1', name: 'Pour slab', isAssigned: false }]);
  });
});

describe('getPreviousWeek', () => {
  it('leaves out the activities that are no longer assigned', async () => {
    const { device } = await openLoggedWeeks([-1]);
    await device.runMutation(
      ({ database }) => database.update(assignments).set({ isDeleted: true }),
      undefined,
    );

    expect(await device.runQuery(getPreviousWeek, getMonday())).toEqual({
      activities: [],
      entries: [],
      unassignedActivityCount: 1,
    });
  });
});

describe('listOwnTimesheets', () => {
  it('brings up an overdue week with hours, however old', async () => {
    const { device } = await openLoggedWeeks([-30]);

    const { needingAttention } = await device.runQuery(listOwnTimesheets, 4);

    expect(needingAttention).toMatchObject([
      { periodStart: getMonday(-30), totalHours: 8, isOverdue: true },
    ]);
  });

  it('marks an empty week overdue only after the first week with hours', async () => {
    const { device } = await openLoggedWeeks([-3]);
    await device.runMutation(submitWeek, getMonday(-3));

    const { earlier } = await device.runQuery(listOwnTimesheets, 4);

    expect(earlier.slice(1)).toMatchObject([
      { periodStart: getMonday(-2), isOverdue: true },
      { periodStart: getMonday(-3), isOverdue: false, state: 'submitted' },
      { periodStart: getMonday(-4), isOverdue: false },
    ]);
  });
});

describe('listMissingSubmissions', () => {
  it('lists only licensed people with work who have not submitted', async () => {
    const { schedule, device, activityIds } = await openLoggedWeeks([-1]);
    await device.runMutation(submitWeek, getMonday(-1));
    const [assigned, inactive, unassigned] = ['Assigned', 'Inactive', 'Unassigned'].map((name) => ({
      name,
      email: `${name}@example.test`,
      role: 'member',
      resourceId: randomUUID(),
      isLicenseActive: name !== 'Inactive',
    }));
    await schedule.addRecords('user', [assigned, inactive, unassigned]);
    await schedule.addRecords(
      'assignment',
      [assigned, inactive].map(({ resourceId }) => ({
        ...buildAssignment(activityIds[0], resourceId).patch,
        actualUnits: 0,
      })),
    );

    const { people } = await device.runQuery(listMissingSubmissions, -1);

    expect(people).toMatchObject([{ name: 'Assigned', totalHours: 0 }]);
  });

  it('leaves out a person whose only work is in an archived project', async () => {
    const schedule = await LocalSchedule.open();
    const archivedProject = await schedule.addProject('Old', { isArchived: true });
    const [activityId] = await schedule.addActivities([{}], archivedProject);
    await schedule.assignUser(activityId);

    const { people } = await schedule.device.runQuery(listMissingSubmissions, -1);

    expect(people).toEqual([]);
  });
});

describe('approved weeks', () => {
  async function openApprovedWeeks() {
    const { device } = await openLoggedWeeks([-4, -3, -2, -1]);
    for (const weekOffset of [-4, -3, -2]) {
      await device.runMutation(approveTimesheets, [
        await device.runMutation(submitWeek, getMonday(weekOffset)),
      ]);
    }
    return device;
  }

  it('are listed newest first, up to the limit', async () => {
    const device = await openApprovedWeeks();

    const { weeks, hasMore } = await device.runQuery(listApprovedWeeks, 2);

    expect(weeks.map((week) => week.periodStart)).toEqual([getMonday(-2), getMonday(-3)]);
    expect(hasMore).toBe(true);
  });

  it('are totalled apart from other hours for a payroll range', async () => {
    const device = await openApprovedWeeks();

    const totals = await device.runQuery(getPayrollTotals, {
      from: getMonday(-3),
      to: getMonday(-1),
    });

    expect(totals).toEqual({ approvedHours: 16, approvedEntryCount: 2, unapprovedHours: 8 });
  });
});
