import { and, desc, eq, gte, lte, or, sql, type SQL } from 'drizzle-orm';

import { addDays, type CalendarDate } from '@/domain/dates';
import type { TimeEntry } from '@/domain/records';
import { isTimesheetEditable, type Period } from '@/domain/timesheets';
import { isInList } from '@/store/database/bulk-statements';
import { activities, projects, resources, wbsNodes } from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';

import { isDue } from './activity-conditions';
import { isAssignedTo } from './conditions';
import { resourceDisplayName } from './people';
import { getTimesheet, listTimeEntries } from './timesheet-records';
import { createSummarizer, type TimesheetSummary } from './timesheet-summaries';

/** The activity of a grid row. */
export interface GridActivity {
  id: string;
  code: string;
  name: string;
  wbsName: string | null;
  /** Whether the user is assigned now. If not, the row's hours can only be cleared. */
  isAssigned: boolean;
}

export interface TimesheetWeek {
  timesheet: TimesheetSummary;
  entries: TimeEntry[];
}

export interface TimesheetGrid extends TimesheetWeek {
  ownerName: string;
  /** True for the user's own open or rejected timesheet, with an active license. */
  isEditable: boolean;
  loggedActivities: GridActivity[];
  /** Assigned work that overlaps the week, is in progress or is overdue; empty unless editable. */
  suggestedActivities: GridActivity[];
}

/** Work in progress comes first, then the work that is due nearest to today. */
function listGridActivities(
  { database, user, today }: StoreContext,
  condition: SQL | undefined,
): Promise<GridActivity[]> {
  return database
    .select({
      id: activities.id,
      code: activities.code,
      name: activities.name,
      wbsName: wbsNodes.name,
      isAssigned: isAssignedTo(activities.id, user.resourceId),
    })
    .from(activities)
    .leftJoin(wbsNodes, eq(wbsNodes.id, activities.wbsId))
    .leftJoin(projects, eq(projects.id, activities.projectId))
    .where(and(eq(activities.isDeleted, false), condition))
    .orderBy(
      desc(eq(activities.status, 'in_progress')),
      sql`abs(julianday(${activities.plannedFinish}) - julianday(${today}))`,
      activities.code,
    );
}

/** The user's activities outside archived projects, completed ones included. */
export function listAssignedActivities(
  context: StoreContext,
  condition?: SQL,
): Promise<GridActivity[]> {
  const isAssigned = isAssignedTo(activities.id, context.user.resourceId);
  return listGridActivities(context, and(isAssigned, eq(projects.isArchived, false), condition));
}

function isSuggestedFor({ periodStart, periodEnd }: Period, today: CalendarDate): SQL | undefined {
  return or(
    and(lte(activities.plannedStart, periodEnd), gte(activities.plannedFinish, periodStart)),
    and(lte(activities.actualStart, periodEnd), gte(activities.actualFinish, periodStart)),
    eq(activities.status, 'in_progress'),
    isDue('overdue', today),
  );
}

/** An activity that has left the device is named by its entries. */
async function listLoggedActivities(
  context: StoreContext,
  entries: TimeEntry[],
): Promise<GridActivity[]> {
  const activityIds = entries.map((entry) => entry.activityId);
  const rows = await listGridActivities(context, isInList(activities.id, activityIds));
  const activitiesById = new Map(rows.map((row) => [row.id, row]));
  for (const { activityId: id, activityCode: code, activityName: name } of entries) {
    if (!activitiesById.has(id)) {
      activitiesById.set(id, { id, code, name, wbsName: null, isAssigned: false });
    }
  }
  return [...activitiesById.values()];
}

export async function getTimesheetWeek(
  context: StoreContext,
  day: CalendarDate,
  resourceId = context.user.resourceId,
): Promise<TimesheetWeek> {
  const timesheet = await getTimesheet(context, day, resourceId);
  const entries = await listTimeEntries(context, timesheet.id);
  const summarize = await createSummarizer(context, resourceId);
  return { timesheet: summarize(timesheet, entries), entries };
}

export async function getTimesheetGrid(
  context: StoreContext,
  periodStart: CalendarDate,
  resourceId = context.user.resourceId,
): Promise<TimesheetGrid> {
  const { timesheet, entries } = await getTimesheetWeek(context, periodStart, resourceId);
  const [owner] = await context.database
    .select({ name: resourceDisplayName })
    .from(resources)
    .where(eq(resources.id, resourceId));
  const isEditable =
    resourceId === context.user.resourceId &&
    isTimesheetEditable(timesheet.state) &&
    !context.isLicenseInactive;
  return {
    timesheet,
    entries,
    ownerName: owner?.name ?? '',
    isEditable,
    loggedActivities: await listLoggedActivities(context, entries),
    suggestedActivities: isEditable
      ? await listAssignedActivities(context, isSuggestedFor(timesheet, context.today))
      : [],
  };
}

export interface PreviousWeek {
  /** The activities with hours in that week, to which the user is still assigned. */
  activities: GridActivity[];
  entries: TimeEntry[];
  unassignedActivityCount: number;
}

/** What "Copy last week" can bring into the week that starts on `periodStart`. */
export async function getPreviousWeek(
  context: StoreContext,
  periodStart: CalendarDate,
): Promise<PreviousWeek> {
  const timesheet = await getTimesheet(context, addDays(periodStart, -1));
  const entries = await listTimeEntries(context, timesheet.id);
  const loggedActivities = await listLoggedActivities(context, entries);
  const assignedActivities = loggedActivities.filter((activity) => activity.isAssigned);
  return {
    activities: assignedActivities,
    entries: entries.filter((entry) =>
      assignedActivities.some(({ id }) => id === entry.activityId),
    ),
    unassignedActivityCount: loggedActivities.length - assignedActivities.length,
  };
}
