import type { UseQueryResult } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';

import {
  parseOffsetMinutes,
  validateOffset,
  type OffsetUnit,
  type ReminderTargetType,
} from '@/domain/reminders';
import { text } from '@/locales';
import type { ReminderItem } from '@/store/queries/reminders';
import type { ReminderTarget, TargetKey } from '@/store/reminders/targets';
import { formatErrorCause } from '@/utils/format-text';

import { useAddReminder, useReminderTargets } from './use-reminders';

interface ReminderFormValues {
  targetType: ReminderTargetType;
  targetId: string | null;
  amountText: string;
  unit: OffsetUnit;
}

export interface ReminderForm {
  values: ReminderFormValues;
  targetsQuery: UseQueryResult<ReminderTarget[]>;
  target: ReminderTarget | undefined;
  /** Null while the amount is not valid. */
  offsetMinutes: number | null;
  offsetError: string | null;
  targetError: string | null;
  saveError: string | null;
  isSaving: boolean;
  changeValues(changes: Partial<ReminderFormValues>): void;
  submitForm(): void;
}

/** With `fixedKey`, the activity or timesheet is given; without it, the user chooses one. */
export function useReminderForm(
  fixedKey: TargetKey | null,
  onAdded: (item: ReminderItem | null) => void,
): ReminderForm {
  const defaultValues: ReminderFormValues = {
    targetType: fixedKey?.targetType ?? 'activity_start',
    targetId: fixedKey?.targetId ?? null,
    amountText: '1',
    unit: 'days',
  };
  const { control, formState, reset, setError } = useForm({ defaultValues });
  const values = { ...defaultValues, ...useWatch({ control }) };
  const addition = useAddReminder();
  const targetsQuery = useReminderTargets(values.targetType, fixedKey);

  const target = targetsQuery.data?.find(({ targetId }) => targetId === values.targetId);
  const offsetMinutes = parseOffsetMinutes(values.amountText, values.unit);
  const offsetViolation = validateOffset(offsetMinutes);

  return {
    values,
    targetsQuery,
    target,
    offsetMinutes: offsetViolation ? null : offsetMinutes,
    offsetError: offsetViolation?.message ?? null,
    targetError: formState.errors.targetId?.message ?? null,
    saveError: addition.error && formatErrorCause(addition.error),
    isSaving: addition.isPending,
    changeValues(changes) {
      addition.reset();
      reset({ ...values, ...changes });
    },
    submitForm() {
      const { chooseTimesheet, chooseActivity } = text.reminders;
      if (!target) {
        const message = values.targetType === 'timesheet_due' ? chooseTimesheet : chooseActivity;
        setError('targetId', { message });
      } else if (!offsetViolation) {
        const { targetId, periodStart } = target;
        const { targetType } = values;
        addition.mutate(
          { targetType, targetId, periodStart, offsetMinutes },
          { onSuccess: onAdded },
        );
      }
    },
  };
}
