import type { CalendarDate, TimeOfDay } from '../../../../domain/dates';
import type { Activity, Project } from '../../../../domain/records';
import { getDatePart, getTimePart } from '../../import/local-date-time';
import type { StoredRecord } from '../../import/merge/stored-records';
import type { LocalDateTime } from '../../import/schedule';

export interface ExportedProgress {
  /** The ID that the scheduling system knows, even if it has since been edited in the app. */
  code: string;
  actualStart: LocalDateTime | null;
  actualFinish: LocalDateTime | null;
  percentComplete: number;
  remainingHours: number;
}

/** A date keeps the time that it was imported with. A new date takes the workday's. */
function addTimeOfDay(
  date: CalendarDate | null,
  importedDateTime: LocalDateTime | null,
  workdayTime: TimeOfDay,
): LocalDateTime | null {
  const importedTime =
    getDatePart(importedDateTime) === date ? getTimePart(importedDateTime) : null;
  return date && `${date}T${importedTime ?? workdayTime}`;
}

/** For a duration percent, the remaining duration decides: the original can change in an import. */
function getConsistentPercent(activity: Activity): number {
  const { originalDurationHours, remainingHours } = activity;
  const isDerived =
    activity.percentCompleteType === 'duration' &&
    activity.status === 'in_progress' &&
    originalDurationHours > 0;
  if (!isDerived) {
    return activity.percentComplete;
  }
  const percent = (100 * (originalDurationHours - remainingHours)) / originalDurationHours;
  return Math.max(0, Number(percent.toFixed(2)));
}

export function getExportedProgress(
  { record, baseline }: StoredRecord<'activity'>,
  project: Project,
): ExportedProgress {
  const imported = baseline?.details;
  let actualStart = addTimeOfDay(
    record.actualStart,
    imported?.actualStart ?? null,
    project.workdayStartTime,
  );
  let actualFinish = addTimeOfDay(
    record.actualFinish,
    imported?.actualFinish ?? null,
    project.workdayEndTime,
  );
  if (actualStart !== null && actualFinish !== null && actualFinish < actualStart) {
    // Work that started after the end of the workday finished no earlier than it started.
    actualFinish = actualStart;
  }
  if (record.type === 'milestone' && actualFinish !== null) {
    // A milestone is one instant, and P6 has only a start or only a finish for it.
    const milestoneDate = imported?.milestoneDate;
    [actualStart, actualFinish] =
      milestoneDate === 'start'
        ? [actualStart, null]
        : [milestoneDate ? null : actualFinish, actualFinish];
  }
  return {
    code: imported?.code ?? record.code,
    actualStart,
    actualFinish,
    percentComplete: getConsistentPercent(record),
    remainingHours: record.remainingHours,
  };
}
