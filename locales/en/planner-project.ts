import { formatCount, formatNumber } from '@/utils/format-number';

function formatActivities(count: number): string {
  return formatCount(count, 'activity', 'activities');
}

export const projectText = {
  create: 'Create project',
  save: 'Save project',
  newTitle: 'New project',
  editTitle: 'Edit project',
  code: 'Project ID',
  codeHint: 'A short name for reports and exports.',
  codeRequired: 'Enter a project ID',
  codeInUse: 'Another project has this ID',
  dataDate: 'Data date',
  dataDateHint: 'The day up to which the schedule is updated.',
  workdayStart: 'Workday starts',
  workdayEnd: 'Workday ends',
  workdayOrder: 'The workday must end after it starts',
  hoursPerDay: 'Hours per day',
  hoursPerDayRange: 'Enter more than 0 and at most 24 hours',
  workdayHint: 'Used for durations, reminders and exports.',
  archived: 'Archived',
  archivedHint: 'Hides the project from the crew. Its hours and progress are kept.',
  complete: 'complete',
  activityFigure: (count: number): string => (count === 1 ? 'activity' : 'activities'),
  search: 'Search WBS and activities',
  truncated: 'More activities match. Type more to narrow the list.',
  emptyTitle: 'Nothing is planned yet.',
  emptyMessage: 'Add an activity, or first divide the work into WBS nodes.',
  addFirstActivity: 'Add the first activity',
  notOnMap: 'Not on the map',
};

export const wbsText = {
  label: 'WBS',
  addNode: 'Add WBS node',
  addChild: 'Add WBS node inside',
  newTitle: 'New WBS node',
  inside: (name: string): string => `Inside ${name}`,
  code: 'Code',
  codeRequired: 'Enter a code',
  actions: (name: string): string => `Actions for ${name}`,
  rename: 'Rename',
  renameTitle: 'Rename WBS node',
  path: (path: string): string => `WBS ${path}`,
  move: 'Move to…',
  moveTitle: (name: string): string => `Move ${name} to`,
  moveUp: 'Move up',
  moveDown: 'Move down',
  wholeProject: 'Whole project',
  topLevel: 'Top level',
  delete: 'Delete WBS node',
  deleteMessage: 'Empty nodes inside it are deleted too. A node with activities is kept.',
  setLocation: 'Set location',
  locationScope: (name: string): string => `For the activities in ${name}`,
  locationRequired: 'Enter an address or coordinates, or drop a pin',
  replaceLocations: 'Replace existing locations',
  replaceLocationsHint: 'Otherwise only activities without a location get this one.',
  allLocated: 'No activity here is without a location',
  locationSaved: (count: number): string => `Location set for ${formatActivities(count)}`,
};

export const assignText = {
  title: 'Assign people',
  scope: 'Choose activities',
  byWbs: 'By WBS',
  byResource: 'By resource',
  sourceResource: 'Resource in the schedule',
  sourceResourceHint: 'A trade or crew, such as one from an imported schedule.',
  noSourceResources: 'No resource is assigned in this project yet.',
  covers: (count: number): string => `Covers ${formatActivities(count)}, and those added later.`,
  people: 'People',
  coverage: (assignedCount: number, activityCount: number): string =>
    assignedCount === 0
      ? 'Not assigned'
      : `Assigned to ${formatNumber(assignedCount)} of ${formatNumber(activityCount)}`,
  assign: 'Assign',
  unassign: 'Unassign',
  confirmUnassign: 'Remove assignments',
  unassignTitle: (names: string): string => `Unassign ${names}?`,
  unassignMessage: (count: number): string =>
    `This removes ${formatCount(count, 'assignment')}. Logged hours are kept.`,
  assigned: (count: number): string => `${formatCount(count, 'assignment')} added`,
  unassigned: (count: number): string => `${formatCount(count, 'assignment')} removed`,
  rules: 'Standing rules',
  ruleByWbs: (name: string): string => `Everything in ${name}`,
  ruleByResource: (name: string): string => `Everything assigned to ${name}`,
};
