import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button, DateField, FieldError, FormTextField, Sheet } from '@/components/ui';
import { parseHours } from '@/domain/hours';
import { validateActualDates } from '@/domain/progress';
import type { Assignment } from '@/domain/records';
import { useSaveAssignmentProgress } from '@/hooks/use-assignment-progress';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { AssignedResource } from '@/store/queries/activity-children';
import { formatNumberForInput } from '@/utils/format-number';
import { validateHoursText, validateQuantityText } from '@/utils/number-rules';
import { parseDecimal } from '@/utils/parse-number';

import { formatUnits } from './format-assignment';

const { resources: resourcesText, status: statusText } = text.activityDetail;

interface AssignmentValues extends Pick<Assignment, 'actualStart' | 'actualFinish'> {
  unitsText: string;
}

const DATE_FIELDS = [
  {
    name: 'actualStart',
    label: statusText.actualStart,
    placeholder: statusText.notStarted,
    rules: { deps: 'actualFinish' },
  },
  {
    name: 'actualFinish',
    label: statusText.actualFinish,
    placeholder: statusText.notFinished,
    rules: {
      validate: (_: unknown, values: AssignmentValues) => validateActualDates(values)?.message,
    },
  },
] as const;

interface AssignmentSheetProps extends AssignedResource {
  onClose: () => void;
}

export function AssignmentSheet({
  assignment,
  resource,
  displayName,
  onClose,
}: AssignmentSheetProps): ReactElement {
  const { today } = useProfile();
  const { save, isSaving, saveError } = useSaveAssignmentProgress();
  const { control, formState, handleSubmit } = useForm<AssignmentValues>({
    defaultValues: {
      unitsText: formatNumberForInput(assignment.remainingUnits),
      actualStart: assignment.actualStart,
      actualFinish: assignment.actualFinish,
    },
  });
  const { isDirty, dirtyFields } = formState;
  const isMaterial = resource.type === 'material';

  const saveValues = handleSubmit(({ unitsText, ...dates }) => {
    const typedUnits = isMaterial ? parseDecimal(unitsText) : parseHours(unitsText);
    // The input rounds to two decimals, which must not change a value that the user left alone.
    const remainingUnits = dirtyFields.unitsText ? typedUnits : assignment.remainingUnits;
    save({ assignment, progress: { ...dates, remainingUnits } }, onClose);
  });

  return (
    <Sheet
      isVisible
      title={displayName}
      subtitle={resourcesText.actualUnits(formatUnits(assignment.actualUnits, resource.type))}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={text.common.save}
          isDisabled={!isDirty}
          isLoading={isSaving}
          onPress={saveValues}
        />
      }
    >
      <FormTextField
        control={control}
        name="unitsText"
        rules={{ validate: isMaterial ? validateQuantityText : validateHoursText }}
        label={resourcesText.remainingUnits}
        unit={isMaterial ? undefined : text.common.hourUnit}
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      {DATE_FIELDS.map(({ name, rules, ...fieldProps }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          rules={rules}
          render={({ field, fieldState }) => (
            <DateField
              {...fieldProps}
              value={field.value}
              maximumDate={today}
              error={fieldState.error?.message}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
      ))}
      <FieldError message={saveError} />
    </Sheet>
  );
}
