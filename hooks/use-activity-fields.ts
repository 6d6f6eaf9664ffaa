import type { UseQueryResult } from '@tanstack/react-query';

import type { CodeType, SyncedRecord, UdfDef } from '@/domain/records';
import { saveCode, saveUdfValue, type FieldValueInput } from '@/store/mutations/field-values';
import {
  getActivityFields,
  type ActivityField,
  type ActivityFields,
} from '@/store/queries/activity-fields';

import { useFormSave, type FormSave } from './use-form-save';
import { useInstantSave, type InstantSave } from './use-instant-save';
import { useLocalQuery } from './use-local-query';

type SetValue = (value: string | null) => void;

export function useActivityFields(activityId: string): UseQueryResult<ActivityFields> {
  return useLocalQuery(['activityFields', activityId], (context) =>
    getActivityFields(context, activityId),
  );
}

function createValueSetter(
  save: InstantSave<FieldValueInput>,
  activityId: string,
  field: ActivityField<SyncedRecord>,
): SetValue {
  const ids = { activityId, definitionId: field.definition.id };
  return (value) => {
    if (value !== field.value) {
      save({ ...ids, value, base: field.base }, { ...ids, value: field.value });
    }
  };
}

export function useSetCode(activityId: string, field: ActivityField<CodeType>): SetValue {
  return createValueSetter(useInstantSave(saveCode), activityId, field);
}

/** For a date or a yes/no field, which saves on each change. */
export function useSetUdfValue(activityId: string, field: ActivityField<UdfDef>): SetValue {
  return createValueSetter(useInstantSave(saveUdfValue), activityId, field);
}

/** For a text or number field, which has a form. */
export function useSaveUdfForm(): FormSave<FieldValueInput> {
  return useFormSave(saveUdfValue);
}
