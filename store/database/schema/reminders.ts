import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ReminderTargetType } from '@/domain/reminders';

/** Reminders stay on the device. */
export const reminders = sqliteTable('reminders', {
  id: text().primaryKey(),
  targetType: text().$type<ReminderTargetType>().notNull(),
  targetId: text().notNull(),
  /** Set for a timesheet, which has no row until its first entry. */
  periodStart: text(),
  offsetMinutes: integer().notNull(),
  /** False when a planner follows an activity that is not assigned to them. */
  isAssignmentRequired: integer({ mode: 'boolean' }).notNull(),
  calendarEventId: text(),
  /** The event's start as last written, in epoch milliseconds. */
  eventStartsAt: integer(),
  /** The row stays until its event is deleted, which needs the calendar permission. */
  isDeleted: integer({ mode: 'boolean' }).notNull().default(false),
});

export type Reminder = typeof reminders.$inferSelect;
