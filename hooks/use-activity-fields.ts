import type { UseQueryResult } from '@tanstack/react-query';

import { saveCode, saveUdfValue, type FieldValueInput } from '@/store/mutations/field-values';
import { getActivityFields, type ActivityFields } from '@/store/queries/activity-fields';

import { useFormSave, type FormSave } from './use-form-save';
import { useInstantSave } from './use-instant-save';
import { useLocalQuery } from './use-local-query';

export function useActivityFields(activityId: string): UseQueryResult<ActivityFields> {
  return useLocalQuery(['activityFields', activityId], (context) =>
    getActivityFields(context, activityId),
  );
}

export function useSaveCode(): (input: FieldValueInput) => void {
  return useInstantSave(saveCode);
}

/** For a date or a yes/no field, which saves on each change. */
export function useSaveUdfValue(): (input: FieldValueInput) => void {
  return useInstantSave(saveUdfValue);
}

/** For a text or number field, which has a form. */
export function useSaveUdfForm(): FormSave<FieldValueInput> {
  return useFormSave(saveUdfValue);
}
