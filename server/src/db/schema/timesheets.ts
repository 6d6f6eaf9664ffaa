import {
  date,
  doublePrecision,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { TIMESHEET_STATES } from '../../../../domain/records';
import { isoTimestamp, syncedColumns } from '../columns';

export const timesheets = pgTable(
  'timesheets',
  {
    ...syncedColumns,
    resourceId: uuid().notNull(),
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    dueDate: date().notNull(),
    state: text({ enum: TIMESHEET_STATES }).notNull(),
    submittedAt: isoTimestamp(),
    reviewerComment: text(),
    reviewedBy: uuid(),
    reviewedByName: text(),
    reviewedAt: isoTimestamp(),
  },
  (table) => [uniqueIndex().on(table.sequence), index().on(table.resourceId, table.sequence)],
);

export const timeEntries = pgTable(
  'time_entries',
  {
    ...syncedColumns,
    timesheetId: uuid().notNull(),
    resourceId: uuid().notNull(),
    activityId: uuid().notNull(),
    activityCode: text().notNull(),
    activityName: text().notNull(),
    day: date().notNull(),
    hours: doublePrecision().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.sequence),
    index().on(table.resourceId, table.sequence),
    index().on(table.timesheetId),
    index().on(table.activityId),
    index().on(table.day),
  ],
);
