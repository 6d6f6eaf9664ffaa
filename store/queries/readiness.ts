import { and, eq } from 'drizzle-orm';

import { getAwaitedEvent, type AwaitedEvent } from '@/domain/readiness';
import { isInList } from '@/store/database/bulk-statements';
import { activities, relationships, wbsNodes } from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';
import { groupBy } from '@/domain/collections';

export interface AwaitedPredecessor {
  id: string;
  code: string;
  name: string;
  wbsName: string | null;
  awaitedEvent: AwaitedEvent;
}

/** Maps each of `activityIds` that waits to its predecessors; a ready activity has no entry. */
export async function getAwaitedPredecessors(
  { database }: StoreContext,
  activityIds: readonly string[],
): Promise<Map<string, AwaitedPredecessor[]>> {
  const rows = await database
    .select({
      successorId: relationships.successorId,
      type: relationships.type,
      status: activities.status,
      id: activities.id,
      code: activities.code,
      name: activities.name,
      wbsName: wbsNodes.name,
    })
    .from(relationships)
    .innerJoin(activities, eq(activities.id, relationships.predecessorId))
    .leftJoin(wbsNodes, eq(wbsNodes.id, activities.wbsId))
    .where(
      and(
        isInList(relationships.successorId, activityIds),
        eq(relationships.isDeleted, false),
        eq(activities.isDeleted, false),
      ),
    )
    .orderBy(activities.plannedFinish, activities.code, relationships.type);

  // Two activities can have both an FS and an SS relationship; FS sorts first and waits longer.
  const awaitedByPair = new Map<string, AwaitedPredecessor & { successorId: string }>();
  for (const { type, status, ...predecessor } of rows) {
    const awaitedEvent = getAwaitedEvent(type, status);
    const pairKey = `${predecessor.id}/${predecessor.successorId}`;
    if (awaitedEvent && !awaitedByPair.has(pairKey)) {
      awaitedByPair.set(pairKey, { ...predecessor, awaitedEvent });
    }
  }
  return groupBy([...awaitedByPair.values()], (predecessor) => predecessor.successorId);
}
