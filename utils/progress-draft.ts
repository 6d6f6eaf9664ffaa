import { validateChangedActuals } from '@/domain/actual-dates';
import type { CalendarDate } from '@/domain/dates';
import {
  changePercent,
  changeStatus,
  getProgress,
  isSameProgress,
  validateActualDates,
  validatePercent,
} from '@/domain/progress';
import type { Activity, ActivityStatus, Progress } from '@/domain/records';

import { parsePercent } from './parse-number';

/** The unsaved state of the Status form. */
export interface ProgressDraft {
  /** The activity as it was before the first change. */
  base: Activity;
  progress: Progress;
  percentText: string;
  /**
   * The progress before the current run of keystrokes. Each keystroke applies to it, so that typing
   * `100` does not reopen a completed activity at `1` and `10`.
   */
  progressBeforeTyping: Progress;
}

export interface ProgressErrors {
  percent?: string;
  actualStart?: string;
  actualFinish?: string;
}

export function createProgressDraft(base: Activity, progress = getProgress(base)): ProgressDraft {
  const percentText = String(progress.percentComplete);
  return { base, progress, percentText, progressBeforeTyping: progress };
}

export function isDraftDirty(draft: ProgressDraft): boolean {
  return (
    !isSameProgress(draft.progress, draft.base) ||
    parsePercent(draft.percentText) !== draft.base.percentComplete
  );
}

/** A draft that was reset to not started takes the saved actual start back when it starts again. */
function restoreActualStart(progress: Progress, base: Activity): Progress {
  return { ...progress, actualStart: progress.actualStart ?? base.actualStart };
}

export function changeDraftPercent(
  draft: ProgressDraft,
  percent: number,
  today: CalendarDate,
): ProgressDraft {
  const { progress } = changeDraftPercentText(draft, String(percent), today);
  return createProgressDraft(draft.base, progress);
}

export function changeDraftPercentText(
  draft: ProgressDraft,
  percentText: string,
  today: CalendarDate,
): ProgressDraft {
  const { base, progressBeforeTyping } = draft;
  const percent = parsePercent(percentText);
  const isNewPercent =
    !validatePercent(percent) && percent !== progressBeforeTyping.percentComplete;
  const progress = isNewPercent
    ? changePercent(restoreActualStart(progressBeforeTyping, base), base, percent, today)
    : progressBeforeTyping;
  return { ...draft, progress, percentText };
}

/** A status chosen by mistake overwrites the other fields, so choosing again restores them. */
export function changeDraftStatus(
  draft: ProgressDraft,
  status: ActivityStatus,
  today: CalendarDate,
): ProgressDraft {
  const { base } = draft;
  if (status === draft.progress.status) {
    return draft;
  }
  if (status === base.status) {
    return createProgressDraft(base);
  }
  const sourceProgress =
    status === 'completed' ? restoreActualStart(draft.progress, base) : getProgress(base);
  return createProgressDraft(base, changeStatus(sourceProgress, base, status, today));
}

export function getDraftErrors(draft: ProgressDraft, today: CalendarDate): ProgressErrors {
  const violation =
    validateChangedActuals(draft.progress, draft.base, today) ??
    validateActualDates(draft.progress);
  const dateField = violation?.code === 'future_actual_start' ? 'actualStart' : 'actualFinish';
  return {
    percent: validatePercent(parsePercent(draft.percentText))?.message,
    [dateField]: violation?.message,
  };
}
