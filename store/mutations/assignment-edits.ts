import { getAssignmentKey } from '@/domain/natural-keys';
import type { Activity } from '@/domain/records';
import { getNaturalId } from '@/store/natural-ids';

import { createPutEdit, type RecordEdit } from './record-edits';

/** Creates or revives an assignment, with the activity's remaining duration as its units. */
export function createAssignmentEdit(
  activity: Pick<Activity, 'id' | 'remainingHours'>,
  resourceId: string,
): RecordEdit {
  return createPutEdit('assignment', getNaturalId(getAssignmentKey(activity.id, resourceId)), {
    activityId: activity.id,
    resourceId,
    remainingUnits: activity.remainingHours,
    actualUnits: 0,
    actualStart: null,
    actualFinish: null,
  });
}
