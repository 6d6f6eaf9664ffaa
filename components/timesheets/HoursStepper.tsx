import type { ReactElement } from 'react';

import { Stepper } from '@/components/ui';
import { HOURS_INCREMENT, MAX_DAILY_HOURS, parseHours } from '@/domain/hours';
import { text } from '@/locales';
import { formatHours, formatNumberForInput } from '@/utils/format-number';

const PRESETS = [0, 4, 8, 10, 12].map((value) => ({ value, label: formatHours(value) }));

interface HoursStepperProps {
  valueText: string;
  error?: string | null;
  onType: (valueText: string) => void;
  /** A step or a preset, which is a finished value. */
  onPick: (valueText: string) => void;
  onBlur?: () => void;
  onSubmitEditing: () => void;
}

/** Moves to the next quarter hour in `direction`, also from a value between two quarters. */
function stepHours(hours: number, direction: -1 | 1): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  const nextHours = (round(hours / HOURS_INCREMENT) + direction) * HOURS_INCREMENT;
  return Math.min(Math.max(nextHours, 0), MAX_DAILY_HOURS);
}

export function HoursStepper({
  valueText,
  onType,
  onPick,
  ...props
}: HoursStepperProps): ReactElement {
  const hours = parseHours(valueText) || 0;
  return (
    <Stepper
      {...props}
      label={text.timesheets.grid.hours}
      unit={text.common.hourUnit}
      valueText={valueText}
      canDecrease={hours > 0}
      canIncrease={hours < MAX_DAILY_HOURS}
      presets={PRESETS}
      onChangeText={onType}
      onStep={(direction) => onPick(formatNumberForInput(stepHours(hours, direction)))}
      onSelectPreset={(value) => onPick(formatNumberForInput(value))}
    />
  );
}
