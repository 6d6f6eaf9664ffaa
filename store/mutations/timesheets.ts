import { and, eq } from 'drizzle-orm';

import type { CalendarDate } from '@/domain/dates';
import type { RecordFields } from '@/domain/entities';
import { isPlanner, PLANNER_ONLY } from '@/domain/permissions';
import { assertValid } from '@/domain/rule-violation';
import {
  validateConfirmedEntries,
  validateTimesheetTransition,
  type ConfirmedEntry,
} from '@/domain/timesheets';
import { isInList } from '@/store/database/bulk-statements';
import { timeEntries, timesheets } from '@/store/database/schema/records';
import { pendingChanges } from '@/store/database/schema/sync';
import { getTimesheet, listTimeEntries } from '@/store/queries/timesheet-records';
import type { StoreContext } from '@/store/store-context';

import { recalculateDemoActualUnits } from './demo-actual-units';
import { createUpdateEdit, saveEdits, type EditBase } from './record-edits';

export interface SubmitInput {
  periodStart: CalendarDate;
  /** The entries that the confirmation showed. */
  confirmedEntries: readonly ConfirmedEntry[];
}

/** A timesheet at the version that the planner saw. Any timesheet row can be passed as one. */
export type ReviewedTimesheet = EditBase & { id: string };

export interface RejectInput {
  timesheet: ReviewedTimesheet;
  comment: string;
}

type Review = { state: 'approved' } | { state: 'rejected'; reviewerComment: string };

export async function submitTimesheet(context: StoreContext, input: SubmitInput): Promise<void> {
  const timesheet = await getTimesheet(context, input.periodStart);
  const storedEntries = await listTimeEntries(context, timesheet.id);
  assertValid(validateTimesheetTransition(timesheet.state, 'submitted', null));
  assertValid(validateConfirmedEntries(input.confirmedEntries, storedEntries));

  const { id, resourceId, periodStart, periodEnd, dueDate } = timesheet;
  const patch = {
    state: 'submitted',
    periodStart,
    confirmedEntries: storedEntries.map((entry) => ({ id: entry.id, hours: entry.hours })),
    resourceId,
    periodEnd,
    dueDate,
    submittedAt: context.now,
  };
  // Submitting again is the retry of a refused submit. A refused review is not a whole record.
  await context.database
    .delete(pendingChanges)
    .where(
      and(
        eq(pendingChanges.entityId, id),
        eq(pendingChanges.state, 'rejected'),
        eq(pendingChanges.isWholeRecord, true),
      ),
    );
  await saveEdits(context, [{ entity: 'timesheet', id, patch, isWholeRecord: true }]);
}

async function reviewTimesheets(
  context: StoreContext,
  reviewedTimesheets: readonly ReviewedTimesheet[],
  review: Review,
): Promise<void> {
  const { database, user } = context;
  assertValid(isPlanner(user) ? null : PLANNER_ONLY);
  const ids = reviewedTimesheets.map((timesheet) => timesheet.id);
  const comment = review.state === 'rejected' ? review.reviewerComment : null;
  for (const row of await database.select().from(timesheets).where(isInList(timesheets.id, ids))) {
    assertValid(validateTimesheetTransition(row.state, review.state, comment));
  }

  const fields: Partial<RecordFields<'timesheet'>> = {
    ...review,
    reviewedBy: user.id,
    reviewedByName: user.name,
    reviewedAt: context.now,
  };
  await saveEdits(
    context,
    reviewedTimesheets.map((base) => createUpdateEdit('timesheet', base.id, fields, base)),
  );

  const entries = await database
    .selectDistinct({ activityId: timeEntries.activityId })
    .from(timeEntries)
    .where(isInList(timeEntries.timesheetId, ids));
  await recalculateDemoActualUnits(
    context,
    entries.map((entry) => entry.activityId),
  );
}

export function approveTimesheets(
  context: StoreContext,
  reviewedTimesheets: readonly ReviewedTimesheet[],
): Promise<void> {
  return reviewTimesheets(context, reviewedTimesheets, { state: 'approved' });
}

/** Returns a submitted or approved timesheet to its owner for correction. */
export function rejectTimesheet(context: StoreContext, input: RejectInput): Promise<void> {
  return reviewTimesheets(context, [input.timesheet], {
    state: 'rejected',
    reviewerComment: input.comment.trim(),
  });
}
