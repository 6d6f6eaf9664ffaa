import type { ReactElement } from 'react';

import { ProgressBar, Stepper } from '@/components/ui';
import { formatPercent } from '@/utils/format-number';

const PERCENT_INCREMENT = 5;

interface PercentStepperProps {
  label: string;
  percent: number;
  percentText: string;
  presets: readonly number[];
  error: string | undefined;
  isDisabled: boolean;
  onChangePercent: (percent: number) => void;
  onChangeText: (percentText: string) => void;
}

/** Returns the next multiple of the increment: from 42, that is 45 or 40. */
function getAdjacentPercent(percent: number, direction: -1 | 1): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  return (round(percent / PERCENT_INCREMENT) + direction) * PERCENT_INCREMENT;
}

export function PercentStepper({
  percent,
  percentText,
  presets,
  onChangePercent,
  ...stepperProps
}: PercentStepperProps): ReactElement {
  return (
    <Stepper
      {...stepperProps}
      unit="%"
      keyboardType="number-pad"
      valueText={percentText}
      canDecrease={percent > 0}
      canIncrease={percent < 100}
      onStep={(direction) => onChangePercent(getAdjacentPercent(percent, direction))}
      presets={presets.map((value) => ({ value, label: formatPercent(value) }))}
      onSelectPreset={onChangePercent}
    >
      <ProgressBar percent={percent} color={percent === 100 ? 'success' : 'accent'} />
    </Stepper>
  );
}
