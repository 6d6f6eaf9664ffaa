import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ACTIVITY_STATUSES,
  ACTIVITY_TYPES,
  PERCENT_COMPLETE_TYPES,
  RELATIONSHIP_TYPES,
} from '../../../../domain/records';
import { isoTimestamp, syncedColumns } from '../columns';

export const projects = pgTable(
  'projects',
  {
    ...syncedColumns,
    code: text().notNull(),
    name: text().notNull(),
    wbsRootId: uuid().notNull(),
    createdBy: uuid(),
    dataDate: date(),
    workdayStartTime: text().notNull(),
    workdayEndTime: text().notNull(),
    hoursPerDay: doublePrecision().notNull(),
    isArchived: boolean().notNull(),
  },
  (table) => [uniqueIndex().on(table.sequence)],
);

export const wbsNodes = pgTable(
  'wbs_nodes',
  {
    ...syncedColumns,
    projectId: uuid().notNull(),
    parentId: uuid(),
    code: text().notNull(),
    name: text().notNull(),
    seq: integer().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.sequence),
    index().on(table.projectId),
    index().on(table.parentId),
  ],
);

export const activities = pgTable(
  'activities',
  {
    ...syncedColumns,
    projectId: uuid().notNull(),
    wbsId: uuid().notNull(),
    code: text().notNull(),
    name: text().notNull(),
    type: text({ enum: ACTIVITY_TYPES }).notNull(),
    percentCompleteType: text({ enum: PERCENT_COMPLETE_TYPES }).notNull(),
    plannedStart: date().notNull(),
    plannedFinish: date().notNull(),
    plannedStartTime: text(),
    plannedFinishTime: text(),
    originalDurationHours: doublePrecision().notNull(),
    totalFloatHours: doublePrecision(),
    primaryResourceId: uuid(),
    locationText: text(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    status: text({ enum: ACTIVITY_STATUSES }).notNull(),
    actualStart: date(),
    actualFinish: date(),
    percentComplete: integer().notNull(),
    remainingHours: doublePrecision().notNull(),
    completedAt: isoTimestamp(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.sequence),
    index().on(table.projectId),
    index().on(table.wbsId),
    // A B-tree refuses a key longer than about 2,700 bytes.
    index().using('hash', table.code),
  ],
);

export const assignments = pgTable(
  'assignments',
  {
    ...syncedColumns,
    activityId: uuid().notNull(),
    resourceId: uuid().notNull(),
    remainingUnits: doublePrecision().notNull(),
    actualUnits: doublePrecision().notNull(),
    actualStart: date(),
    actualFinish: date(),
  },
  (table) => [
    uniqueIndex().on(table.sequence),
    index().on(table.activityId),
    index().on(table.resourceId),
  ],
);

/** The inputs of `calculateActualUnits` from schedule files. A missing row stands for 0 and 0. */
export const importedUnits = pgTable('imported_units', {
  assignmentId: uuid().primaryKey(),
  firstImportedUnits: doublePrecision().notNull(),
  latestImportedUnits: doublePrecision().notNull(),
});

export const assignmentRules = pgTable(
  'assignment_rules',
  {
    ...syncedColumns,
    projectId: uuid().notNull(),
    resourceId: uuid().notNull(),
    wbsId: uuid(),
    sourceResourceId: uuid(),
  },
  (table) => [uniqueIndex().on(table.sequence)],
);

export const relationships = pgTable(
  'relationships',
  {
    ...syncedColumns,
    predecessorId: uuid().notNull(),
    successorId: uuid().notNull(),
    type: text({ enum: RELATIONSHIP_TYPES }).notNull(),
    lagHours: doublePrecision().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.sequence),
    index().on(table.predecessorId),
    index().on(table.successorId),
  ],
);
