import { getStarKey } from '@/domain/natural-keys';
import { getNaturalId } from '@/store/natural-ids';
import type { StoreContext } from '@/store/store-context';

import { createPutEdit, createDeleteEdit, saveEdits } from './record-edits';

export async function saveStar(
  context: StoreContext,
  { activityId, isStarred }: { activityId: string; isStarred: boolean },
): Promise<void> {
  const userId = context.user.id;
  const starId = getNaturalId(getStarKey(userId, activityId));
  await saveEdits(context, [
    isStarred
      ? createPutEdit('star', starId, { userId, activityId })
      : createDeleteEdit('star', starId),
  ]);
}
