import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button, Sheet, Stepper, Text } from '@/components/ui';
import { parseHours } from '@/domain/hours';
import { text } from '@/locales';
import { formatWorkingDays } from '@/utils/format-duration';
import { formatNumberForInput } from '@/utils/format-number';
import { validateHoursText } from '@/utils/number-rules';

const PRESET_DAY_COUNTS = [1, 2, 3, 5];
const statusText = text.activityDetail.status;

interface RemainingDurationSheetProps {
  initialHours: number;
  hoursPerDay: number;
  isLinkedToPercent: boolean;
  onConfirm: (hours: number) => void;
  onClose: () => void;
}

export function RemainingDurationSheet({
  initialHours,
  hoursPerDay,
  isLinkedToPercent,
  onConfirm,
  onClose,
}: RemainingDurationSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: { hoursText: formatNumberForInput(initialHours) },
  });
  const { field, fieldState } = useController({
    control,
    name: 'hoursText',
    rules: { validate: validateHoursText },
  });
  const hours = parseHours(field.value) || 0;

  const confirmHours = handleSubmit(() => {
    if (fieldState.isDirty) {
      onConfirm(hours);
    }
    onClose();
  });

  function setHours(nextHours: number): void {
    field.onChange(formatNumberForInput(Math.max(0, nextHours)));
  }

  return (
    <Sheet
      isVisible
      title={statusText.remainingDuration}
      isDirty={fieldState.isDirty}
      onClose={onClose}
      footer={<Button label={text.common.done} onPress={confirmHours} />}
    >
      <Stepper
        label={statusText.remainingDuration}
        unit={text.common.hourUnit}
        valueText={field.value}
        error={fieldState.error?.message}
        canDecrease={hours > 0}
        presets={PRESET_DAY_COUNTS.map((dayCount) => ({
          value: dayCount * hoursPerDay,
          label: formatWorkingDays(dayCount * hoursPerDay, hoursPerDay),
        }))}
        onChangeText={field.onChange}
        onStep={(direction) => setHours(hours + direction)}
        onSelectPreset={setHours}
      >
        <Text variant="caption" align="center">
          {statusText.workingDays(formatWorkingDays(hours, hoursPerDay), hoursPerDay)}
        </Text>
      </Stepper>
      {isLinkedToPercent && <Text variant="caption">{statusText.durationHint}</Text>}
    </Sheet>
  );
}
