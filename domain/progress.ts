import type { CalendarDate, Timestamp } from './dates';
import type { Activity, ActivityStatus, Progress } from './records';
import type { RuleViolation } from './rule-violation';

/** The activity fields that decide how its progress fields depend on each other. */
export type ProgressSettings = Pick<
  Activity,
  'type' | 'percentCompleteType' | 'originalDurationHours'
>;

type ActualDates = Pick<Progress, 'actualStart' | 'actualFinish'>;

/** A progress patch carries all of these, so that resolving a conflict cannot mix two states. */
export const PROGRESS_FIELDS = [
  'status',
  'actualStart',
  'actualFinish',
  'percentComplete',
  'remainingHours',
  'completedAt',
] as const satisfies readonly (keyof Progress)[];

export function getProgress(source: Progress): Progress {
  const { status, actualStart, actualFinish, percentComplete, remainingHours, completedAt } =
    source;
  return { status, actualStart, actualFinish, percentComplete, remainingHours, completedAt };
}

export function isSameProgress(first: Progress, second: Progress): boolean {
  return PROGRESS_FIELDS.every((field) => first[field] === second[field]);
}

export function createInitialProgress(originalDurationHours: number): Progress {
  return {
    status: 'not_started',
    actualStart: null,
    actualFinish: null,
    percentComplete: 0,
    remainingHours: originalDurationHours,
    completedAt: null,
  };
}

export function calculateDurationPercent(originalHours: number, remainingHours: number): number {
  if (originalHours <= 0) {
    return 0;
  }
  return Math.max(0, Math.round((100 * (originalHours - remainingHours)) / originalHours));
}

export function calculateRemainingHours(originalHours: number, percent: number): number {
  return Math.round(originalHours * (100 - percent)) / 100;
}

/** Reopening a completed activity keeps its percent and remaining duration for the user to edit. */
export function changeStatus(
  progress: Progress,
  settings: ProgressSettings,
  status: ActivityStatus,
  today: CalendarDate,
): Progress {
  switch (status) {
    case 'not_started':
      return createInitialProgress(settings.originalDurationHours);
    case 'in_progress':
      return {
        ...progress,
        status,
        actualStart: progress.actualStart ?? today,
        actualFinish: null,
        completedAt: null,
      };
    case 'completed':
      return {
        ...progress,
        status,
        actualStart: progress.actualStart ?? today,
        actualFinish: progress.actualFinish ?? today,
        percentComplete: 100,
        remainingHours: 0,
      };
  }
}

/** A percent above 0 starts the activity, and a percent below 100 reopens it. */
export function changePercent(
  progress: Progress,
  settings: ProgressSettings,
  percentComplete: number,
  today: CalendarDate,
): Progress {
  const isStarting = progress.status === 'not_started' && percentComplete > 0;
  const isReopening = progress.status === 'completed' && percentComplete < 100;
  const baseProgress =
    isStarting || isReopening ? changeStatus(progress, settings, 'in_progress', today) : progress;
  const remainingHours =
    settings.percentCompleteType === 'duration'
      ? calculateRemainingHours(settings.originalDurationHours, percentComplete)
      : progress.remainingHours;
  return { ...baseProgress, percentComplete, remainingHours };
}

export function changeRemainingHours(
  progress: Progress,
  settings: ProgressSettings,
  remainingHours: number,
  today: CalendarDate,
): Progress {
  if (settings.percentCompleteType !== 'duration') {
    return { ...progress, remainingHours };
  }
  const percent = calculateDurationPercent(settings.originalDurationHours, remainingHours);
  return { ...changePercent(progress, settings, percent, today), remainingHours };
}

export function changeActualStart(
  progress: Progress,
  settings: ProgressSettings,
  actualStart: CalendarDate,
): Progress {
  if (settings.type === 'milestone') {
    return changeActualFinish(progress, settings, actualStart);
  }
  const status = progress.status === 'not_started' ? 'in_progress' : progress.status;
  return { ...progress, status, actualStart };
}

/** A milestone has one date, which is stored as both its actual start and its actual finish. */
export function changeActualFinish(
  progress: Progress,
  settings: ProgressSettings,
  actualFinish: CalendarDate,
): Progress {
  const actualStart = settings.type === 'milestone' ? actualFinish : progress.actualStart;
  const datedProgress = { ...progress, actualStart, actualFinish, completedAt: null };
  return changeStatus(datedProgress, settings, 'completed', actualFinish);
}

/**
 * Sets a missing `completedAt` before a save: `now` for work finished today, and otherwise the end
 * of the actual finish day in the device's time zone.
 */
export function resolveCompletedAt(
  progress: Progress,
  today: CalendarDate,
  now: Timestamp,
): Progress {
  if (progress.actualFinish === null || progress.completedAt !== null) {
    return progress;
  }
  const endOfFinishDay = new Date(`${progress.actualFinish}T23:59:59.999`).toISOString();
  return { ...progress, completedAt: progress.actualFinish === today ? now : endOfFinishDay };
}

export function validateActualDates(dates: ActualDates): RuleViolation | null {
  if (dates.actualFinish === null) {
    return null;
  }
  if (dates.actualStart === null) {
    return { code: 'actual_start_required', message: 'Enter the actual start first' };
  }
  if (dates.actualFinish < dates.actualStart) {
    return { code: 'finish_before_start', message: 'Actual finish is before the actual start' };
  }
  return null;
}

/** Only the app calls this: the server has no "today". */
export function validateActualsNotInFuture(
  dates: ActualDates,
  today: CalendarDate,
): RuleViolation | null {
  if (dates.actualStart !== null && dates.actualStart > today) {
    return { code: 'future_actual_start', message: 'Actual start cannot be in the future' };
  }
  if (dates.actualFinish !== null && dates.actualFinish > today) {
    return { code: 'future_actual_finish', message: 'Actual finish cannot be in the future' };
  }
  return null;
}

function matchesStatus(progress: Progress): boolean {
  const isUnfinished = progress.actualFinish === null && progress.completedAt === null;
  switch (progress.status) {
    case 'not_started':
      return isUnfinished && progress.actualStart === null && progress.percentComplete === 0;
    case 'in_progress':
      return isUnfinished && progress.actualStart !== null;
    case 'completed':
      return (
        progress.actualFinish !== null &&
        progress.completedAt !== null &&
        progress.percentComplete === 100 &&
        progress.remainingHours === 0
      );
  }
}

export function validatePercent(percent: number): RuleViolation | null {
  return Number.isInteger(percent) && percent >= 0 && percent <= 100
    ? null
    : { code: 'invalid_percent', message: 'Enter a whole percent from 0 to 100' };
}

export function validateProgress(progress: Progress): RuleViolation | null {
  if (!Number.isFinite(progress.remainingHours) || progress.remainingHours < 0) {
    return { code: 'invalid_remaining_hours', message: 'Remaining duration must be 0 h or more' };
  }
  if (!matchesStatus(progress)) {
    return {
      code: 'inconsistent_progress',
      message: 'The dates and percent do not fit the status',
    };
  }
  return validatePercent(progress.percentComplete) ?? validateActualDates(progress);
}

/** Validates a user's change to the progress of an existing activity. */
export function validateProgressEdit(
  progress: Progress,
  settings: ProgressSettings,
): RuleViolation | null {
  if (settings.type === 'summary') {
    return {
      code: 'summary_read_only',
      message: 'A summary activity takes its status from the schedule',
    };
  }
  const hasPartialPercent = progress.status !== 'completed' && progress.percentComplete > 0;
  if (settings.type === 'milestone' && hasPartialPercent) {
    return { code: 'milestone_has_no_percent', message: 'A milestone has no percent' };
  }
  return validateProgress(progress);
}
