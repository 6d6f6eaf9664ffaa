import { useState } from 'react';

import type { CalendarDate } from '@/domain/dates';
import {
  changeActualFinish,
  changeActualStart,
  changeRemainingHours,
  isSameProgress,
} from '@/domain/progress';
import type { Activity, ActivityStatus, Progress } from '@/domain/records';
import { saveProgress } from '@/store/mutations/progress';
import {
  changeDraftPercent,
  changeDraftPercentText,
  changeDraftStatus,
  createProgressDraft,
  getDraftErrors,
  isDraftDirty,
  type ProgressDraft,
  type ProgressErrors,
} from '@/utils/progress-draft';

import { useFormSave } from './use-form-save';
import { useProfile } from './use-profile';

export interface ProgressForm {
  progress: Progress;
  percentText: string;
  errors: ProgressErrors;
  isEditable: boolean;
  isDirty: boolean;
  /** True when a sync changed the saved progress after the user began to edit. */
  isChangedElsewhere: boolean;
  canSave: boolean;
  isSaving: boolean;
  saveError: string | null;
  setStatus(status: ActivityStatus): void;
  setPercent(percent: number): void;
  setPercentText(percentText: string): void;
  setActualStart(date: CalendarDate): void;
  setActualFinish(date: CalendarDate): void;
  setRemainingHours(hours: number): void;
  discardDraft(): void;
  save(): void;
}

/** Shows `activity` until the user edits it; the edit then keeps the base that it began with. */
export function useProgressForm(activity: Activity, canUpdate: boolean): ProgressForm {
  const { today } = useProfile();
  const { save, isSaving, saveError } = useFormSave(saveProgress);
  const [storedDraft, setDraft] = useState<ProgressDraft | null>(null);

  const isEditable = canUpdate && activity.type !== 'summary';
  const isDraftInUse =
    isEditable && storedDraft && (isDraftDirty(storedDraft) || storedDraft.base === activity);
  const draft = isDraftInUse ? storedDraft : createProgressDraft(activity);
  const { base, progress, percentText } = draft;
  const isDirty = isDraftDirty(draft);
  const errors = getDraftErrors(draft, today);

  function setProgress(nextProgress: Progress): void {
    setDraft(createProgressDraft(base, nextProgress));
  }

  return {
    progress,
    percentText,
    errors,
    isEditable,
    isDirty,
    isChangedElsewhere: !isSaving && !isSameProgress(base, activity),
    canSave: isDirty && !Object.values(errors).some(Boolean),
    isSaving,
    saveError: isDirty ? saveError : null,
    setStatus: (status) => setDraft(changeDraftStatus(draft, status, today)),
    setPercent: (percent) => setDraft(changeDraftPercent(draft, percent, today)),
    setPercentText: (nextText) => setDraft(changeDraftPercentText(draft, nextText, today)),
    setActualStart: (date) => setProgress(changeActualStart(progress, base, date)),
    setActualFinish: (date) => setProgress(changeActualFinish(progress, base, date)),
    setRemainingHours: (hours) => setProgress(changeRemainingHours(progress, base, hours, today)),
    discardDraft: () => setDraft(null),
    save: () => save({ activityId: activity.id, progress, base }, () => setDraft(null)),
  };
}
