import { useState } from 'react';

import { validatePercent } from '@/domain/progress';
import type { Step } from '@/domain/records';
import { saveStepPercent } from '@/store/mutations/steps';
import { parsePercent } from '@/utils/parse-number';

import { useFormSave } from './use-form-save';
import { useInstantSave } from './use-instant-save';

export function useToggleStep(): (step: Step) => void {
  const savePercent = useInstantSave(saveStepPercent);
  return (step) =>
    savePercent({ step, percent: step.completed ? 0 : 100 }, { step, percent: step.percent });
}

export interface StepForm {
  /** The typed percent, or the saved one while the text is invalid. */
  percent: number;
  percentText: string;
  percentError: string | undefined;
  isDirty: boolean;
  isSaving: boolean;
  saveError: string | null;
  setPercentText(percentText: string): void;
  save(onSaved: () => void): void;
}

/** Shows `step` until the user edits it; the edit then keeps the base that it began with. */
export function useStepForm(step: Step, isEditable: boolean): StepForm {
  const { save, isSaving, saveError } = useFormSave(saveStepPercent);
  const [draft, setDraft] = useState<{ base: Step; percentText: string } | null>(null);

  const isDirty =
    isEditable && draft !== null && parsePercent(draft.percentText) !== draft.base.percent;
  const { base, percentText } =
    isDirty || draft?.base === step ? draft : { base: step, percentText: String(step.percent) };
  const percentError = validatePercent(parsePercent(percentText))?.message;
  const percent = percentError ? base.percent : parsePercent(percentText);

  return {
    percent,
    percentText,
    percentError,
    isDirty,
    isSaving,
    saveError,
    setPercentText: (nextText) => setDraft({ base, percentText: nextText }),
    save: (onSaved) => save({ step: base, percent }, onSaved),
  };
}
