import { MINUTES_BY_OFFSET_UNIT, type ReminderTargetType } from '@/domain/reminders';
import { formatCount } from '@/utils/format-number';

const MOMENTS: Record<ReminderTargetType, { before: string; at: string }> = {
  activity_start: { before: 'before the start', at: 'At the start' },
  activity_finish: { before: 'before the finish', at: 'At the finish' },
  timesheet_due: { before: 'before it is due', at: 'When it is due' },
};

function describeDuration(minutes: number): string {
  const { days, hours } = MINUTES_BY_OFFSET_UNIT;
  return minutes % days === 0
    ? formatCount(minutes / days, 'day')
    : formatCount(minutes / hours, 'hour');
}

export const remindersText = {
  title: 'Reminders',
  subtitle: 'They ring from your calendar and follow the schedule.',
  newReminder: 'New reminder',
  addReminder: 'Add reminder',
  emptyTitle: 'No reminders yet.',
  emptyMessage: 'Get an alarm before an activity starts or finishes, or before a timesheet is due.',
  upcoming: 'Upcoming',
  passed: 'Earlier',
  existing: 'Already set',
  remindBefore: 'Remind me before',
  targetType: {
    activity_start: 'Start',
    activity_finish: 'Finish',
    timesheet_due: 'Timesheet due',
  } satisfies Record<ReminderTargetType, string>,
  targetTime: {
    activity_start: (time: string): string => `Starts ${time}`,
    activity_finish: (time: string): string => `Finishes ${time}`,
    timesheet_due: (time: string): string => `Due ${time}`,
  },
  eventTitle: {
    activity_start: (name: string): string => `Start: ${name}`,
    activity_finish: (name: string): string => `Finish: ${name}`,
    timesheet_due: (name: string): string => `Due: ${name}`,
  },
  eventNotes: (details: string): string =>
    `${details}\nWorkface keeps this event up to date. To remove it, delete the reminder in the app.`.trim(),
  activity: 'Activity',
  timesheet: 'Timesheet',
  timesheetName: (period: string): string => `Timesheet ${period}`,
  noActivities: 'You have no upcoming activities.',
  noTimesheets: 'You have no open timesheets that are still due.',
  chooseActivity: 'Choose an activity',
  chooseTimesheet: 'Choose a timesheet',
  offset: 'How long before',
  offsetUnit: 'Unit',
  units: { hours: 'Hours', days: 'Days' },
  unitName: { hours: 'hours', days: 'days' },
  singularUnitName: { hours: 'hour', days: 'day' },
  describeOffset: (targetType: ReminderTargetType, minutes: number): string =>
    minutes === 0
      ? MOMENTS[targetType].at
      : `${describeDuration(minutes)} ${MOMENTS[targetType].before}`,
  rings: (day: string): string => `Rings ${day}`,
  wouldHaveRung: (day: string): string => `Would have rung ${day}`,
  notScheduled: 'Not scheduled',
  added: (time: string): string => `Reminder set for ${time}.`,
  addedNotScheduled: 'Reminder saved, but not scheduled.',
  duplicate: 'You already have this reminder',
  activityClosed: 'This activity is completed, so it needs no reminder',
  timesheetClosed: 'This timesheet is submitted, so it needs no reminder',
  targetMissing: 'This activity is no longer on your phone',
  calendarOff: 'Calendar access is off',
  calendarOffDetail: 'Reminders ring as calendar alarms. They are scheduled once you allow it.',
  allowCalendar: 'Allow',
  deleteReminder: (description: string): string => `Delete reminder: ${description}`,
  deleteTitle: 'Delete this reminder?',
};
