import { createAssignedActivity } from '@/__tests__/support/activity-detail';
import { openDevice, type Device } from '@/__tests__/support/device';
import { submitWeek } from '@/__tests__/support/edits';
import { getDay, planDays } from '@/__tests__/support/local-schedule';
import { listAlarmTimes } from '@/__tests__/support/media';
import { setUpTestServer } from '@/__tests__/support/stack';
import { buildAssignment, createActivity, waitUntil } from '@/dev/stack';
import { saveStatus } from '@/store/mutations/progress';
import { addReminder, deleteReminder } from '@/store/mutations/reminders';
import { listReminders } from '@/store/queries/reminders';
import { getTimesheet } from '@/store/queries/timesheet-records';
import { getReminderScheduler, startReminderTriggers } from '@/store/reminders/reminder-scheduler';
import { toLocalDate } from '@/utils/format-date';

const HOUR = 60;

const server = setUpTestServer();
let member;
let activity;
let device: Device;
let stopTriggers;

function startTriggers() {
  stopTriggers = startReminderTriggers(device.session, device.services, (error) => {
    throw error;
  });
}

beforeEach(async () => {
  ({ member, activity } = await createAssignedActivity(server, planDays(5, 10)));
  device = await openDevice(member);
  startTriggers();
});

afterEach(() => stopTriggers());

function reconcileReminders() {
  return getReminderScheduler(device.session, device.services).reconcile();
}

async function addScheduledReminder(offsetMinutes: number, key = {}) {
  const input = { targetType: 'activity_start', targetId: activity.id, offsetMinutes, ...key };
  const id = await device.runMutation(addReminder, input);
  await reconcileReminders();
  return id;
}

/** Waits for the triggers; it requests no reconciliation itself. */
async function expectAlarmTimes(expectedTimes: Date[]) {
  const getTimes = () => listAlarmTimes(device.services);
  await waitUntil(`alarms at ${expectedTimes}`, () => `${getTimes()}` === `${expectedTimes}`);
  expect(getTimes()).toEqual(expectedTimes);
}

async function listStatuses() {
  return (await device.runQuery(listReminders)).map((item) => item.status);
}

it('keeps exactly two events through repeated syncs, a moved start and a deleted event', async () => {
  await addScheduledReminder(2 * HOUR);
  await addScheduledReminder(4 * HOUR);
  for (let syncIndex = 0; syncIndex < 5; syncIndex += 1) {
    await device.runSync();
  }
  const { events } = device.services.calendar;

  await server.planner.updateRecord('activity', activity.id, planDays(7, 12));
  events.delete([...events.keys()][0]);
  await device.runSync();

  await expectAlarmTimes([toLocalDate(getDay(7), '04:00'), toLocalDate(getDay(7), '06:00')]);
  await reconcileReminders();
  expect(events.size).toBe(2);
});

it('restores an event that the user deleted after a sync that changes nothing', async () => {
  await addScheduledReminder(0);
  await reconcileReminders();
  device.services.calendar.events.clear();

  await device.runSync();

  await expectAlarmTimes([toLocalDate(getDay(5), '08:00')]);
});

describe("a target's time", () => {
  it('is the end of the workday for a finish', async () => {
    await addScheduledReminder(HOUR, { targetType: 'activity_finish' });

    await expectAlarmTimes([toLocalDate(getDay(10), '15:00')]);
  });

  it("is the activity's own time of day when it has one", async () => {
    const overrides = { ...planDays(5, 10), plannedStartTime: '13:30' };
    const { id } = await createActivity(server.planner, server.project, overrides, [member.user]);
    await device.runSync();

    await addScheduledReminder(HOUR, { targetId: id });

    await expectAlarmTimes([toLocalDate(getDay(5), '12:30')]);
  });

  it('is 17:00 on the due date of a timesheet that has no row yet', async () => {
    const { id, periodStart, dueDate } = await device.runQuery(getTimesheet, getDay(0));

    await addScheduledReminder(0, { targetType: 'timesheet_due', targetId: id, periodStart });

    await expectAlarmTimes([toLocalDate(dueDate, '17:00')]);
  });
});

it.each([
  [6 * 24 * HOUR, 'Reminder time has passed'],
  [29 * 24 * HOUR, 'A reminder can be at most 28 days before'],
  [-HOUR, 'Enter a whole number of hours or days'],
  [HOUR, 'You already have this reminder'],
])('refuses an offset of %i minutes with "%s"', async (offsetMinutes, message) => {
  await addScheduledReminder(HOUR);

  await expect(addScheduledReminder(offsetMinutes)).rejects.toThrow(message);
  expect(device.services.calendar.events.size).toBe(1);
});

describe('the event is removed', () => {
  it('when the reminder is deleted', async () => {
    const id = await addScheduledReminder(HOUR);

    await device.runMutation(deleteReminder, id);

    await expectAlarmTimes([]);
  });

  it('on completion, and returns when that is undone', async () => {
    await addScheduledReminder(HOUR);

    await device.runMutation(saveStatus, { activityId: activity.id, status: 'completed' });
    await expectAlarmTimes([]);
    expect(await listStatuses()).toEqual([]);

    await device.runMutation(saveStatus, { activityId: activity.id, status: 'in_progress' });
    await expectAlarmTimes([toLocalDate(getDay(5), '07:00')]);
  });

  it('on unassignment', async () => {
    await addScheduledReminder(HOUR);
    const { entityId } = buildAssignment(activity.id, member.user.resourceId);

    await server.planner.deleteRecord('assignment', entityId);
    await device.runSync();

    await expectAlarmTimes([]);
  });

  it('when the timesheet is submitted', async () => {
    const { id, periodStart } = await device.runQuery(getTimesheet, getDay(0));
    await addScheduledReminder(0, { targetType: 'timesheet_due', targetId: id, periodStart });

    await device.runMutation(submitWeek, periodStart);

    await expectAlarmTimes([]);
  });

  it('on sign-out, and returns at the next sign-in', async () => {
    await addScheduledReminder(HOUR);

    await getReminderScheduler(device.session, device.services).removeEvents();
    await reconcileReminders();
    expect(device.services.calendar.events.size).toBe(0);

    stopTriggers();
    await device.restart();
    startTriggers();
    await expectAlarmTimes([toLocalDate(getDay(5), '07:00')]);
  });
});

describe('without the calendar permission', () => {
  it('stores the reminder as not scheduled, and schedules it once granted', async () => {
    const { permissions, appState } = device.services;
    permissions.deniedNames.add('calendar');
    await addScheduledReminder(HOUR);
    expect(await listStatuses()).toEqual(['not_scheduled']);

    permissions.deniedNames.clear();
    appState.enterForeground();

    await expectAlarmTimes([toLocalDate(getDay(5), '07:00')]);
  });

  it('marks a reminder whose event cannot follow a moved date', async () => {
    await addScheduledReminder(HOUR);
    device.services.permissions.deniedNames.add('calendar');

    await server.planner.updateRecord('activity', activity.id, planDays(7, 12));
    await device.runSync();

    expect(await listStatuses()).toEqual(['not_scheduled']);
  });

  it("deletes a deleted reminder's event once granted again", async () => {
    const { permissions, appState } = device.services;
    const id = await addScheduledReminder(HOUR);
    permissions.deniedNames.add('calendar');
    await device.runMutation(deleteReminder, id);
    await reconcileReminders();

    permissions.deniedNames.clear();
    appState.enterForeground();

    await expectAlarmTimes([]);
  });
});

it('shows a reminder that the calendar refuses as not scheduled', async () => {
  device.services.calendar.createEvent = () => Promise.reject(new Error('No writable calendar'));

  await addScheduledReminder(HOUR);

  expect(await listStatuses()).toEqual(['not_scheduled']);
});

it('leaves a reminder unscheduled when the calendar hides the created event', async () => {
  stopTriggers();
  device.services.calendar.getEvent = async () => null;

  await addScheduledReminder(HOUR);

  expect(await listStatuses()).toEqual(['not_scheduled']);
});
