import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { assignments } from '@/store/database/schema/records';
import { pendingChanges } from '@/store/database/schema/sync';
import type { StoreContext } from '@/store/store-context';

/** Matches the changes that the server has neither accepted nor rejected. */
export const isChangePending = inArray(pendingChanges.state, ['queued', 'sent', 'conflict']);

/** True while the activity or one of its child records has a pending change: the unsynced dot. */
export function hasPendingChanges(activityId: SQLWrapper | string): SQL<boolean> {
  const condition = and(eq(pendingChanges.activityId, activityId), isChangePending);
  return sql`exists (select 1 from ${pendingChanges} where ${condition})`.mapWith(Boolean);
}

export function isAssignedTo(activityId: SQLWrapper | string, resourceId: string): SQL<boolean> {
  const condition = and(
    eq(assignments.activityId, activityId),
    eq(assignments.resourceId, resourceId),
    eq(assignments.isDeleted, false),
  );
  return sql`exists (select 1 from ${assignments} where ${condition})`.mapWith(Boolean);
}

export async function isUserAssigned(context: StoreContext, activityId: string): Promise<boolean> {
  const [row] = await context.database.values(
    sql`select ${isAssignedTo(activityId, context.user.resourceId)}`,
  );
  return row?.[0] === 1;
}
