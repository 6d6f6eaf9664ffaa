import {
  and,
  between,
  count,
  countDistinct,
  desc,
  eq,
  inArray,
  isNull,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import { addDays, DAYS_PER_WEEK, type CalendarDate } from '@/domain/dates';
import type { DateRange } from '@/domain/exports';
import type { Timesheet } from '@/domain/records';
import { isTimesheetOverdue } from '@/domain/timesheet-status';
import { getPeriod, type Period } from '@/domain/timesheets';
import { isInList } from '@/store/database/bulk-statements';
import {
  assignments,
  resources,
  timeEntries,
  timesheets,
  users,
} from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';
import { groupBy } from '@/domain/collections';

import { isActiveAssignment, resourceDisplayName } from './people';
import { getPeriodSettings, hasHours } from './timesheet-records';

export interface ReviewItem {
  timesheet: Timesheet;
  ownerName: string;
  totalHours: number;
  /** The number of days with hours. */
  dayCount: number;
}

export interface ReviewWeek extends Pick<Period, 'periodStart' | 'periodEnd'> {
  items: ReviewItem[];
}

export interface MissingSubmission {
  resourceId: string;
  name: string;
  state: 'open' | 'rejected';
  isOverdue: boolean;
  totalHours: number;
}

export interface MissingSubmissions {
  period: Period;
  people: MissingSubmission[];
}

function hasState(state: Timesheet['state']): SQL | undefined {
  return and(eq(timesheets.state, state), eq(timesheets.isDeleted, false));
}

async function listReviewWeeks(
  { database }: StoreContext,
  condition: SQL | undefined,
): Promise<ReviewWeek[]> {
  const items = await database
    .select({
      timesheet: timesheets,
      ownerName: resourceDisplayName,
      totalHours: sql`total(${timeEntries.hours})`.mapWith(Number),
      dayCount: countDistinct(timeEntries.day),
    })
    .from(timesheets)
    .innerJoin(resources, eq(resources.id, timesheets.resourceId))
    .leftJoin(timeEntries, and(eq(timeEntries.timesheetId, timesheets.id), hasHours))
    .where(condition)
    .groupBy(timesheets.id)
    .orderBy(timesheets.periodStart, sql`${resourceDisplayName} collate nocase`);
  return [...groupBy(items, (item) => item.timesheet.periodStart)].map(
    ([periodStart, weekItems]) => ({
      periodStart,
      periodEnd: addDays(periodStart, DAYS_PER_WEEK - 1),
      items: weekItems,
    }),
  );
}

/** Oldest week first. */
export function listSubmittedWeeks(context: StoreContext): Promise<ReviewWeek[]> {
  return listReviewWeeks(context, hasState('submitted'));
}

/** The latest `weekCount` weeks that have an approved timesheet, newest first. */
export async function listApprovedWeeks(
  context: StoreContext,
  weekCount: number,
): Promise<{ weeks: ReviewWeek[]; hasMore: boolean }> {
  const rows = await context.database
    .selectDistinct({ periodStart: timesheets.periodStart })
    .from(timesheets)
    .where(hasState('approved'))
    .orderBy(desc(timesheets.periodStart))
    .limit(weekCount + 1);
  const periodStarts = rows.slice(0, weekCount).map((row) => row.periodStart);
  const weeks = await listReviewWeeks(
    context,
    and(hasState('approved'), isInList(timesheets.periodStart, periodStarts)),
  );
  return { weeks: weeks.reverse(), hasMore: rows.length > weekCount };
}

/**
 * Licensed people with an active assignment or hours whose timesheet is open or rejected.
 * `weekOffset` is 0 for the current week and -1 for the one before it.
 */
export async function listMissingSubmissions(
  context: StoreContext,
  weekOffset: number,
): Promise<MissingSubmissions> {
  const { database, today } = context;
  const period = getPeriod(
    addDays(today, weekOffset * DAYS_PER_WEEK),
    await getPeriodSettings(context),
  );
  const assignedResourceIds = database
    .select({ resourceId: assignments.resourceId })
    .from(assignments)
    .where(isActiveAssignment);
  // The sum goes by day, because an open timesheet may have no row yet.
  const weekHours = sql`(select total(${timeEntries.hours}) from ${timeEntries} where ${and(
    eq(timeEntries.resourceId, users.resourceId),
    between(timeEntries.day, period.periodStart, period.periodEnd),
    hasHours,
  )})`.mapWith(Number);
  const firstLoggedDay = sql<CalendarDate | null>`(select min(${timeEntries.day}) from ${timeEntries}
    where ${and(eq(timeEntries.resourceId, users.resourceId), hasHours)})`;
  const rows = await database
    .select({
      firstLoggedDay,
      resourceId: users.resourceId,
      name: users.name,
      state: timesheets.state,
      totalHours: weekHours,
    })
    .from(users)
    .leftJoin(
      timesheets,
      and(
        eq(timesheets.resourceId, users.resourceId),
        eq(timesheets.periodStart, period.periodStart),
      ),
    )
    .where(
      and(
        eq(users.isDeleted, false),
        eq(users.isLicenseActive, true),
        or(isNull(timesheets.id), hasState('open'), hasState('rejected')),
        or(inArray(users.resourceId, assignedResourceIds), sql`${weekHours} > 0`),
      ),
    )
    .orderBy(sql`${users.name} collate nocase`);
  const people = rows.map(({ firstLoggedDay: firstDay, ...row }): MissingSubmission => {
    const state = row.state === 'rejected' ? 'rejected' : 'open';
    return { ...row, state, isOverdue: isTimesheetOverdue({ ...period, state }, firstDay, today) };
  });
  return { period, people };
}

export interface ReviewCounts {
  submittedCount: number;
  /** People who have not submitted last week's timesheet. */
  missingCount: number;
}

export async function getReviewCounts(context: StoreContext): Promise<ReviewCounts> {
  const [submitted] = await context.database
    .select({ count: count() })
    .from(timesheets)
    .where(hasState('submitted'));
  const { people } = await listMissingSubmissions(context, -1);
  return { submittedCount: submitted?.count ?? 0, missingCount: people.length };
}

export interface PayrollTotals {
  approvedHours: number;
  approvedEntryCount: number;
  unapprovedHours: number;
}

export async function getPayrollTotals(
  { database }: StoreContext,
  range: DateRange,
): Promise<PayrollTotals> {
  const [totals] = await database
    .select({
      approvedHours:
        sql`total(${timeEntries.hours}) filter (where ${timesheets.state} is 'approved')`.mapWith(
          Number,
        ),
      approvedEntryCount: sql`count(*) filter (where ${timesheets.state} is 'approved')`.mapWith(
        Number,
      ),
      unapprovedHours:
        sql`total(${timeEntries.hours}) filter (where ${timesheets.state} is not 'approved')`.mapWith(
          Number,
        ),
    })
    .from(timeEntries)
    .leftJoin(timesheets, eq(timesheets.id, timeEntries.timesheetId))
    .where(and(between(timeEntries.day, range.from, range.to), hasHours));
  return totals ?? { approvedHours: 0, approvedEntryCount: 0, unapprovedHours: 0 };
}
