import { and, asc, eq, gte, ne, type SQL } from 'drizzle-orm';

import { addDays, DAYS_PER_WEEK, type CalendarDate } from '@/domain/dates';
import { canUpdateActivity, isPlanner } from '@/domain/permissions';
import {
  getActivityTargetTime,
  TIMESHEET_DUE_TIME,
  type ReminderTargetType,
} from '@/domain/reminders';
import { isTimesheetEditable } from '@/domain/timesheets';
import { text } from '@/locales';
import { activities, projects, wbsNodes } from '@/store/database/schema/records';
import { isAssignedTo } from '@/store/queries/conditions';
import { getTimesheet } from '@/store/queries/timesheet-records';
import type { StoreContext } from '@/store/store-context';
import { formatDateRange, toLocalDate } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

/** A planner reaches the activities beyond these from each one's own screen. */
const MAX_ACTIVITY_CHOICE_COUNT = 1000;
const TIMESHEET_CHOICE_WEEK_OFFSETS = [-2, -1, 0, 1, 2];

export interface TargetKey {
  targetType: ReminderTargetType;
  targetId: string;
  /** Required for a timesheet. */
  periodStart?: CalendarDate | null;
}

export interface ReminderTarget extends TargetKey {
  name: string;
  details: string;
  /** In the device's time zone. */
  time: Date;
  /** The activity is completed, or the timesheet is submitted or approved. */
  isClosed: boolean;
  isAssigned: boolean;
}

async function listActivityTargets(
  { database, user }: StoreContext,
  targetType: 'activity_start' | 'activity_finish',
  condition: SQL | undefined,
): Promise<ReminderTarget[]> {
  const dateColumn =
    targetType === 'activity_start' ? activities.plannedStart : activities.plannedFinish;
  const rows = await database
    .select({
      id: activities.id,
      code: activities.code,
      name: activities.name,
      status: activities.status,
      date: dateColumn,
      plannedStartTime: activities.plannedStartTime,
      plannedFinishTime: activities.plannedFinishTime,
      workdayStartTime: projects.workdayStartTime,
      workdayEndTime: projects.workdayEndTime,
      wbsName: wbsNodes.name,
      isAssigned: isAssignedTo(activities.id, user.resourceId),
    })
    .from(activities)
    .innerJoin(projects, eq(projects.id, activities.projectId))
    .leftJoin(wbsNodes, eq(wbsNodes.id, activities.wbsId))
    .where(and(eq(activities.isDeleted, false), condition))
    .orderBy(asc(dateColumn))
    .limit(MAX_ACTIVITY_CHOICE_COUNT);
  return rows.map((row) => ({
    targetType,
    targetId: row.id,
    name: row.name,
    details: joinDetails(row.code, row.wbsName),
    time: toLocalDate(row.date, getActivityTargetTime(targetType, row, row)),
    isClosed: row.status === 'completed',
    isAssigned: row.isAssigned,
  }));
}

async function getTimesheetTarget(
  context: StoreContext,
  day: CalendarDate,
): Promise<ReminderTarget> {
  const { id, periodStart, periodEnd, dueDate, state } = await getTimesheet(context, day);
  return {
    targetType: 'timesheet_due',
    targetId: id,
    periodStart,
    name: text.reminders.timesheetName(formatDateRange(periodStart, periodEnd)),
    details: '',
    time: toLocalDate(dueDate, TIMESHEET_DUE_TIME),
    isClosed: !isTimesheetEditable(state),
    isAssigned: true,
  };
}

/** Null when the activity is deleted, or is on the device only as another's related activity. */
export async function findTarget(
  context: StoreContext,
  { targetType, targetId, periodStart }: TargetKey,
): Promise<ReminderTarget | null> {
  if (targetType === 'timesheet_due') {
    return periodStart ? getTimesheetTarget(context, periodStart) : null;
  }
  const [target] = await listActivityTargets(context, targetType, eq(activities.id, targetId));
  return target && canUpdateActivity(context.user, target.isAssigned) ? target : null;
}

/** The open targets that have not ended yet, soonest first. */
export async function listTargetChoices(
  context: StoreContext,
  targetType: ReminderTargetType,
): Promise<ReminderTarget[]> {
  const { user, today, now } = context;
  if (targetType !== 'timesheet_due') {
    const condition = and(
      ne(activities.status, 'completed'),
      gte(activities.plannedFinish, today),
      eq(projects.isArchived, false),
      isPlanner(user) ? undefined : isAssignedTo(activities.id, user.resourceId),
    );
    return listActivityTargets(context, targetType, condition);
  }
  const targets: ReminderTarget[] = [];
  for (const weekOffset of TIMESHEET_CHOICE_WEEK_OFFSETS) {
    targets.push(await getTimesheetTarget(context, addDays(today, weekOffset * DAYS_PER_WEEK)));
  }
  return targets.filter((target) => !target.isClosed && target.time > new Date(now));
}
