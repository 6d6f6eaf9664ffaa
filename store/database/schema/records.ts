import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  ActivityStatus,
  ActivityType,
  AttachmentKind,
  PercentCompleteType,
  RelationshipType,
  ResourceType,
  Role,
  TimesheetState,
  UdfType,
} from '@/domain/records';

// There are no foreign keys, because a pull can deliver children before their parents.
// Deleted records stay, with their versions: every query filters on `isDeleted`.
const syncColumns = {
  id: text().primaryKey(),
  version: integer().notNull(),
  versionId: text(),
  isDeleted: integer({ mode: 'boolean' }).notNull(),
  /** The `syncState.pullGeneration` at which the server last sent this record. */
  pullGeneration: integer().notNull(),
};

export const organizations = sqliteTable('organizations', {
  ...syncColumns,
  weekStartDay: integer().notNull(),
  timesheetDueOffsetDays: integer().notNull(),
});

export const users = sqliteTable('users', {
  ...syncColumns,
  name: text().notNull(),
  email: text().notNull(),
  role: text().$type<Role>().notNull(),
  resourceId: text().notNull(),
  isLicenseActive: integer({ mode: 'boolean' }).notNull(),
});

export const resources = sqliteTable('resources', {
  ...syncColumns,
  name: text().notNull(),
  code: text().notNull(),
  type: text().$type<ResourceType>().notNull(),
});

export const projects = sqliteTable('projects', {
  ...syncColumns,
  code: text().notNull(),
  name: text().notNull(),
  wbsRootId: text().notNull(),
  createdBy: text(),
  dataDate: text(),
  workdayStartTime: text().notNull(),
  workdayEndTime: text().notNull(),
  hoursPerDay: real().notNull(),
  isArchived: integer({ mode: 'boolean' }).notNull(),
});

export const wbsNodes = sqliteTable(
  'wbsNodes',
  {
    ...syncColumns,
    projectId: text().notNull(),
    parentId: text(),
    code: text().notNull(),
    name: text().notNull(),
    seq: integer().notNull(),
    /** `normalizeSearchText` of the code and name. */
    searchText: text().notNull(),
  },
  (table) => [index('wbsNodes_parentId').on(table.parentId)],
);

export const activities = sqliteTable(
  'activities',
  {
    ...syncColumns,
    projectId: text().notNull(),
    wbsId: text().notNull(),
    code: text().notNull(),
    name: text().notNull(),
    type: text().$type<ActivityType>().notNull(),
    status: text().$type<ActivityStatus>().notNull(),
    percentCompleteType: text().$type<PercentCompleteType>().notNull(),
    plannedStart: text().notNull(),
    plannedFinish: text().notNull(),
    plannedStartTime: text(),
    plannedFinishTime: text(),
    actualStart: text(),
    actualFinish: text(),
    percentComplete: integer().notNull(),
    remainingHours: real().notNull(),
    originalDurationHours: real().notNull(),
    totalFloatHours: real(),
    primaryResourceId: text(),
    locationText: text(),
    lat: real(),
    lon: real(),
    completedAt: text(),
    updatedAt: text().notNull(),
    /** `normalizeSearchText` of the code and name. */
    searchText: text().notNull(),
  },
  (table) => [index('activities_plannedFinish').on(table.plannedFinish, table.code)],
);

export const assignments = sqliteTable(
  'assignments',
  {
    ...syncColumns,
    activityId: text().notNull(),
    resourceId: text().notNull(),
    remainingUnits: real().notNull(),
    actualUnits: real().notNull(),
    actualStart: text(),
    actualFinish: text(),
  },
  (table) => [index('assignments_activityId').on(table.activityId, table.resourceId)],
);

export const assignmentRules = sqliteTable('assignmentRules', {
  ...syncColumns,
  projectId: text().notNull(),
  resourceId: text().notNull(),
  wbsId: text(),
  sourceResourceId: text(),
});

export const steps = sqliteTable(
  'steps',
  {
    ...syncColumns,
    activityId: text().notNull(),
    seq: integer().notNull(),
    name: text().notNull(),
    description: text().notNull(),
    weight: real().notNull(),
    percent: integer().notNull(),
    completed: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('steps_activityId').on(table.activityId)],
);

export const codeTypes = sqliteTable('codeTypes', {
  ...syncColumns,
  name: text().notNull(),
  values: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const activityCodes = sqliteTable(
  'activityCodes',
  {
    ...syncColumns,
    activityId: text().notNull(),
    codeTypeId: text().notNull(),
    value: text().notNull(),
  },
  (table) => [index('activityCodes_activityId').on(table.activityId)],
);

export const udfDefs = sqliteTable('udfDefs', {
  ...syncColumns,
  name: text().notNull(),
  type: text().$type<UdfType>().notNull(),
});

export const udfValues = sqliteTable(
  'udfValues',
  {
    ...syncColumns,
    activityId: text().notNull(),
    udfId: text().notNull(),
    value: text().notNull(),
  },
  (table) => [index('udfValues_activityId').on(table.activityId)],
);

export const notebookTopics = sqliteTable(
  'notebookTopics',
  {
    ...syncColumns,
    activityId: text().notNull(),
    topic: text().notNull(),
    body: text().notNull(),
  },
  (table) => [index('notebookTopics_activityId').on(table.activityId)],
);

export const documents = sqliteTable(
  'documents',
  {
    ...syncColumns,
    activityId: text().notNull(),
    title: text().notNull(),
    url: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer(),
  },
  (table) => [index('documents_activityId').on(table.activityId)],
);

export const relationships = sqliteTable(
  'relationships',
  {
    ...syncColumns,
    predecessorId: text().notNull(),
    successorId: text().notNull(),
    type: text().$type<RelationshipType>().notNull(),
    lagHours: real().notNull(),
  },
  (table) => [
    index('relationships_predecessorId').on(table.predecessorId),
    index('relationships_successorId').on(table.successorId),
  ],
);

export const attachments = sqliteTable(
  'attachments',
  {
    ...syncColumns,
    activityId: text().notNull(),
    kind: text().$type<AttachmentKind>().notNull(),
    remoteUrl: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    durationSeconds: real(),
    createdBy: text().notNull(),
    createdByName: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('attachments_activityId').on(table.activityId)],
);

export const stars = sqliteTable(
  'stars',
  { ...syncColumns, userId: text().notNull(), activityId: text().notNull() },
  (table) => [index('stars_activityId').on(table.activityId)],
);

export const timesheets = sqliteTable('timesheets', {
  ...syncColumns,
  resourceId: text().notNull(),
  periodStart: text().notNull(),
  periodEnd: text().notNull(),
  dueDate: text().notNull(),
  state: text().$type<TimesheetState>().notNull(),
  submittedAt: text(),
  reviewerComment: text(),
  reviewedBy: text(),
  reviewedByName: text(),
  reviewedAt: text(),
});

export const timeEntries = sqliteTable(
  'timeEntries',
  {
    ...syncColumns,
    timesheetId: text().notNull(),
    resourceId: text().notNull(),
    activityId: text().notNull(),
    activityCode: text().notNull(),
    activityName: text().notNull(),
    day: text().notNull(),
    hours: real().notNull(),
  },
  (table) => [
    index('timeEntries_timesheetId').on(table.timesheetId),
    index('timeEntries_resourceId').on(table.resourceId, table.day),
  ],
);
