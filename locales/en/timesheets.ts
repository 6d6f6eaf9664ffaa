import type { TimesheetState } from '@/domain/records';
import { formatCount, formatNumber } from '@/utils/format-number';

const countTimesheets = (count: number): string => formatCount(count, 'timesheet');

export const timesheetsText = {
  title: 'Timesheets',
  state: {
    open: 'Open',
    submitted: 'Submitted',
    approved: 'Approved',
    rejected: 'Rejected',
  } satisfies Record<TimesheetState, string>,
  overdue: 'Overdue',
  submitting: 'Submitting…',
  willSubmit: 'Will submit when online',
  noHours: 'No hours',
  due: (date: string): string => `Due ${date}`,
  wasDue: (date: string): string => `Was due ${date}`,

  periods: {
    thisWeek: 'This week',
    enterHours: 'Enter hours',
    viewHours: 'View hours',
    needsAttention: 'Needs your attention',
    earlier: 'Earlier',
    showEarlier: 'Show earlier weeks',
  },

  problem: {
    conflict: 'This timesheet has a conflict to resolve',
    hoursRefused: 'Some hours were not saved',
    submitRefused: 'This timesheet was not submitted',
    reviewRefused: 'Your review was not saved',
    view: 'View',
  },

  grid: {
    hours: 'Hours',
    weekTotal: (hours: string): string => `${hours} this week`,
    dayTotal: (date: string, hours: string): string => `${date} total: ${hours}`,
    cell: (activity: string, date: string, hours: string): string =>
      `${activity}, ${date}: ${hours}`,
    previousDay: 'Previous day',
    nextDay: 'Next day',
    showDay: (weekday: string): string => `Fix ${weekday}`,
    notAssigned: 'No longer assigned',
    remind: 'Remind me of the due date',
    addActivity: 'Add activity',
    noOtherActivities: 'All your activities are already on this timesheet.',
    noAssignedActivities: 'You are not assigned to any activity yet. A planner can assign you.',
    emptyTitle: 'Nothing is planned for you this week.',
    emptyMessage: 'Add any activity that you are assigned to, or copy last week.',
    readOnlyEmptyTitle: 'This timesheet has no hours.',
    readOnlySubmitted: 'Read-only while it waits for review.',
    readOnlyPending: 'It is saved on this phone and read-only.',
    readOnlyApproved: 'Read-only. A planner can reject it if it needs correcting.',
    readOnlyLicense: 'Read-only, because your license is inactive.',
    approvedBy: (name: string): string => `Approved by ${name}`,
    saveFailed: 'These hours could not be saved',
    discardTitle: 'Leave without these hours?',
    discardMessage: 'The hours in red have not been saved. Everything else has.',
  },

  copy: {
    title: 'Copy last week',
    activities: 'Copy activities',
    activitiesAndHours: 'Copy activities and hours',
    summary: (activityCount: number, hours: string): string =>
      `${formatCount(activityCount, 'activity', 'activities')} with ${hours}. Days that already have hours stay as they are.`,
    empty: 'Last week has no hours to copy.',
    unassigned: (count: number): string =>
      `Left out: ${formatCount(count, 'activity', 'activities')} that you are no longer assigned to.`,
  },

  submit: {
    action: 'Submit',
    confirm: 'Submit timesheet',
    title: (range: string): string => `Submit ${range}?`,
    message: 'You cannot change it afterwards, unless a planner rejects it.',
    emptyMessage: 'This week has no hours. Submit it only if you did not work.',
    total: 'Total',
  },

  logHours: {
    title: 'Your hours today',
    action: 'Log hours',
    today: (hours: string): string => `${hours} today`,
    save: 'Save hours',
    dayTotal: (hours: string): string => `${hours} today on all activities`,
    locked: (state: string): string => `This week is ${state.toLowerCase()}`,
  },

  approvals: {
    title: 'Approvals',
    toReview: 'To review',
    notSubmitted: 'Not submitted',
    approved: 'Approved',
    review: 'Review',
    cardTitle: (count: number): string =>
      `${count === 0 ? 'No timesheets' : countTimesheets(count)} to review`,
    cardMissing: (count: number): string =>
      count === 1
        ? '1 person has not submitted'
        : `${formatNumber(count)} people have not submitted`,
    cardNoneMissing: 'Nothing is missing from last week',
    daysWorked: (count: number): string => formatCount(count, 'day'),
    selectAll: 'Select all',
    clearSelection: 'Clear',
    selectWeek: (range: string): string => `Select all of ${range}`,
    clearWeek: (range: string): string => `Clear the selection of ${range}`,
    selectTimesheet: (name: string, range: string): string => `Select ${name}, ${range}`,
    approve: 'Approve',
    approveSelected: (count: number): string => `Approve ${countTimesheets(count)}`,
    approvedToast: (count: number): string => `${countTimesheets(count)} approved.`,
    rejectedToast: 'Timesheet rejected.',
    reject: 'Reject',
    rejectToCorrect: 'Reject to correct',
    rejectTitle: (name: string): string => `Reject the timesheet of ${name}?`,
    rejectConfirm: 'Reject timesheet',
    comment: 'What needs correcting?',
    commentHint: 'They see this comment, correct the hours and submit again.',
    approvedWarning: 'These hours stop counting for payroll until you approve them again.',
    emptyQueueTitle: 'No timesheets to review.',
    emptyQueueMessage: 'Submitted timesheets appear here.',
    seeMissing: 'See who has not submitted',
    emptyApprovedTitle: 'No approved timesheets yet.',
    emptyApprovedMessage: 'Approved hours appear here and in the payroll export.',
    emptyMissingTitle: 'Nothing is missing for this week.',
    previousWeek: 'Previous week',
    nextWeek: 'Next week',
    hoursEntered: (hours: string): string => `${hours} entered`,
  },

  settings: {
    title: 'Timesheet weeks',
    subtitle: 'For everyone in your organization',
    firstWeekday: 'First day of the week',
    firstWeekdayHint: 'It is locked once anyone has logged hours.',
    firstWeekdayLocked: 'Locked, because hours have been logged.',
    dueOffset: 'Due',
    formatDueOffset: (dayCount: number): string =>
      dayCount === 0
        ? 'On the last day of the week'
        : `${formatCount(dayCount, 'day')} after the week ends`,
  },

  export: {
    title: 'Export',
    payroll: 'Payroll',
    lastWeek: 'Last week',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    dateRange: 'Date range',
    from: 'From',
    to: 'To',
    approvedHours: 'approved',
    unapprovedHours: 'not approved, left out',
    share: { xlsx: 'Share XLSX', csv: 'Share CSV' },
    progress: 'Schedule progress',
    progressHint: 'A workbook of the progress since the last import, for P6 or Microsoft Project.',
    shareProgress: (projectName: string): string => `Share the progress of ${projectName}`,
    noProjects: 'There are no projects yet.',
    webPage: 'On a computer',
    webPageHint: 'Import schedule files and download both exports at this address.',
    shareAddress: 'Share the address',
    shareAddressFailed: 'Sharing is not available. Select the address to copy it.',
    offline: 'Exports need a connection to the server. Try again when you are online.',
    syncFailed:
      'This phone could not sync, so the export might be out of date. Check Sync & Settings.',
    downloadFailed: 'The file could not be downloaded. Try again.',
    demoTitle: 'Exports need a server.',
    demoMessage:
      'With a server, you share payroll hours as XLSX or CSV, share progress for P6, and import schedules from a computer.',
  },
};
