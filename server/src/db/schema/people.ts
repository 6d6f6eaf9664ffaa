import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { RESOURCE_TYPES, ROLES } from '../../../../domain/records';
import { syncedColumns } from '../columns';

export const organizations = pgTable('organizations', {
  ...syncedColumns,
  weekStartDay: integer().notNull(),
  timesheetDueOffsetDays: integer().notNull(),
});

export const users = pgTable(
  'users',
  {
    ...syncedColumns,
    name: text().notNull(),
    /** Trimmed and in lower case. */
    email: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    resourceId: uuid().notNull(),
    isLicenseActive: boolean().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.sequence),
    index().on(table.resourceId),
    index().on(table.role),
    uniqueIndex().on(table.email),
  ],
);

export const resources = pgTable(
  'resources',
  {
    ...syncedColumns,
    name: text().notNull(),
    code: text().notNull(),
    type: text({ enum: RESOURCE_TYPES }).notNull(),
  },
  (table) => [uniqueIndex().on(table.sequence)],
);
