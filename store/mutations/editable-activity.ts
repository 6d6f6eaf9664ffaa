import { and, eq } from 'drizzle-orm';

import { canUpdateActivity, NOT_ASSIGNED } from '@/domain/permissions';
import type { Activity } from '@/domain/records';
import { assertValid, RuleViolationError } from '@/domain/rule-violation';
import { text } from '@/locales';
import { activities } from '@/store/database/schema/records';
import { isUserAssigned } from '@/store/queries/conditions';
import type { StoreContext } from '@/store/store-context';

/** Returns `row`, or throws if a sync removed it while its screen was open. */
export function requireRow<Row>(row: Row | undefined): Row {
  if (row === undefined) {
    throw new RuleViolationError({ code: 'record_missing', message: text.sync.recordMissing });
  }
  return row;
}

/** Throws unless the activity exists and the user may update it and its child records. */
export async function requireEditableActivity(
  context: StoreContext,
  activityId: string,
): Promise<Activity> {
  const [row] = await context.database
    .select()
    .from(activities)
    .where(and(eq(activities.id, activityId), eq(activities.isDeleted, false)));
  const activity = requireRow(row);
  const isAssigned = await isUserAssigned(context, activityId);
  assertValid(canUpdateActivity(context.user, isAssigned) ? null : NOT_ASSIGNED);
  return activity;
}
