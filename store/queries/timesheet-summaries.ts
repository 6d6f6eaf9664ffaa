import { and, eq, inArray, min, sum } from 'drizzle-orm';

import { addDays, DAYS_PER_WEEK, type CalendarDate } from '@/domain/dates';
import { sumHours } from '@/domain/hours';
import type { Timesheet } from '@/domain/records';
import { isTimesheetOverdue } from '@/domain/timesheet-status';
import { getPeriod, isTimesheetEditable } from '@/domain/timesheets';
import { timeEntries, timesheets } from '@/store/database/schema/records';
import { pendingChanges, type PendingChange } from '@/store/database/schema/sync';
import type { StoreContext } from '@/store/store-context';
import { groupBy } from '@/domain/collections';

import { createOpenTimesheet, getPeriodSettings, hasHours } from './timesheet-records';

export interface DayHours {
  day: CalendarDate;
  hours: number;
}

/** A change to a timesheet or its entries that waits for the user on the Sync tab. */
export interface TimesheetProblem {
  kind: 'conflict' | 'hoursRefused' | 'submitRefused' | 'reviewRefused';
  /** The server's reason for a refusal. */
  message: string | null;
}

export interface TimesheetSummary extends Timesheet {
  totalHours: number;
  isOverdue: boolean;
  /** True until the server has answered the submit. */
  isSubmitPending: boolean;
  problem: TimesheetProblem | null;
}

export interface OwnTimesheets {
  current: TimesheetSummary;
  currentDayHours: DayHours[];
  /** Earlier weeks that are rejected, have a problem, or are overdue with hours; oldest first. */
  needingAttention: TimesheetSummary[];
  /** The other earlier weeks, newest first. */
  earlier: TimesheetSummary[];
}

type TimesheetChange = Pick<PendingChange, 'entity' | 'state' | 'patch' | 'errorMessage'>;

function describeProblem(change: TimesheetChange): TimesheetProblem {
  const message = change.errorMessage;
  if (change.state === 'conflict') {
    return { kind: 'conflict', message };
  }
  if (change.entity === 'timeEntry') {
    return { kind: 'hoursRefused', message };
  }
  return { kind: change.patch.state === 'submitted' ? 'submitRefused' : 'reviewRefused', message };
}

/** Loads what the summaries of one person's timesheets share, and returns their builder. */
export async function createSummarizer(
  { database, today }: StoreContext,
  resourceId: string,
): Promise<(timesheet: Timesheet, entries: readonly DayHours[]) => TimesheetSummary> {
  const [firstEntry] = await database
    .select({ day: min(timeEntries.day) })
    .from(timeEntries)
    .where(and(eq(timeEntries.resourceId, resourceId), hasHours));
  const allChanges = await database
    .select()
    .from(pendingChanges)
    .where(inArray(pendingChanges.entity, ['timesheet', 'timeEntry']))
    .orderBy(pendingChanges.createdAt);
  const changesByTimesheetId = groupBy(allChanges, (change) => change.timesheetId);

  return (timesheet, entries) => {
    const changes = changesByTimesheetId.get(timesheet.id) ?? [];
    const problemChange = changes
      .filter((change) => change.state === 'conflict' || change.state === 'rejected')
      .pop();
    return {
      ...timesheet,
      totalHours: sumHours(entries),
      isOverdue: isTimesheetOverdue(timesheet, firstEntry?.day ?? null, today),
      isSubmitPending:
        timesheet.state === 'submitted' &&
        changes.some(
          (change) =>
            change.patch.state === 'submitted' && ['queued', 'sent'].includes(change.state),
        ),
      problem: problemChange ? describeProblem(problemChange) : null,
    };
  };
}

function needsAttention(summary: TimesheetSummary): boolean {
  const hasUnsubmittedHours = summary.isOverdue && summary.totalHours > 0;
  const hasOpenProblem = summary.problem !== null && isTimesheetEditable(summary.state);
  return summary.state === 'rejected' || hasUnsubmittedHours || hasOpenProblem;
}

/** `earlier` covers `earlierWeekCount` weeks; `needingAttention` has no limit. */
export async function listOwnTimesheets(
  context: StoreContext,
  earlierWeekCount: number,
): Promise<OwnTimesheets> {
  const { database, today } = context;
  const { resourceId } = context.user;
  const settings = await getPeriodSettings(context);
  const summarize = await createSummarizer(context, resourceId);
  const rows = await database
    .select()
    .from(timesheets)
    .where(and(eq(timesheets.resourceId, resourceId), eq(timesheets.isDeleted, false)));
  const dayHours = await database
    .select({ day: timeEntries.day, hours: sum(timeEntries.hours).mapWith(Number) })
    .from(timeEntries)
    .where(and(eq(timeEntries.resourceId, resourceId), hasHours))
    .groupBy(timeEntries.day);
  const rowsByStart = new Map(rows.map((row) => [row.periodStart, row]));
  const dayHoursByStart = groupBy(dayHours, ({ day }) => getPeriod(day, settings).periodStart);

  function summarizeWeek(periodStart: CalendarDate): TimesheetSummary {
    const timesheet =
      rowsByStart.get(periodStart) ??
      createOpenTimesheet(resourceId, getPeriod(periodStart, settings));
    return summarize(timesheet, dayHoursByStart.get(periodStart) ?? []);
  }

  const currentStart = getPeriod(today, settings).periodStart;
  const usedStarts = [...new Set([...rowsByStart.keys(), ...dayHoursByStart.keys()])];
  const recentStarts = Array.from({ length: earlierWeekCount }, (_, index) =>
    addDays(currentStart, -(index + 1) * DAYS_PER_WEEK),
  );
  return {
    current: summarizeWeek(currentStart),
    currentDayHours: dayHoursByStart.get(currentStart) ?? [],
    needingAttention: usedStarts
      .filter((periodStart) => periodStart < currentStart)
      .sort()
      .map(summarizeWeek)
      .filter(needsAttention),
    earlier: recentStarts.map(summarizeWeek).filter((summary) => !needsAttention(summary)),
  };
}
