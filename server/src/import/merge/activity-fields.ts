import type { RecordFields } from '../../../../domain/entities';
import type { Progress } from '../../../../domain/records';
import { getDatePart, getTimePart } from '../local-date-time';
import type { ScheduleActivity } from '../schedule';

type ReferenceField =
  'projectId' | 'wbsId' | 'primaryResourceId' | 'locationText' | 'lat' | 'lon' | 'updatedAt';

/**
 * Keeps the status and percent as the file has them. Actual dates that the status requires and the
 * file lacks, such as the start of a finish milestone, come from the activity's other dates.
 */
function createProgress(activity: ScheduleActivity): Progress {
  const { status, start, finish } = activity;
  const dates = [activity.actualStart ?? start, activity.actualFinish ?? finish].sort();
  const [earlierDate = start, laterDate = finish] = dates;
  const actualStart = activity.actualStart ?? (status === 'not_started' ? null : earlierDate);
  const actualFinish = getDatePart(
    activity.actualFinish ?? (status === 'completed' ? laterDate : null),
  );
  return {
    status,
    actualStart: getDatePart(actualStart),
    actualFinish,
    percentComplete: Math.round(activity.percentComplete),
    remainingHours: activity.remainingHours,
    completedAt: status === 'completed' ? `${actualFinish}T23:59:59.999Z` : null,
  };
}

export function createActivityFields(
  activity: ScheduleActivity,
  references: Pick<RecordFields<'activity'>, ReferenceField>,
): RecordFields<'activity'> {
  return {
    code: activity.code,
    name: activity.name.trim() || 'Unnamed activity',
    type: activity.type,
    percentCompleteType: activity.percentCompleteType,
    plannedStart: getDatePart(activity.start),
    plannedFinish: getDatePart(activity.finish),
    plannedStartTime: getTimePart(activity.start),
    plannedFinishTime: getTimePart(activity.finish),
    originalDurationHours: activity.originalDurationHours,
    totalFloatHours: activity.totalFloatHours,
    ...createProgress(activity),
    ...references,
  };
}
