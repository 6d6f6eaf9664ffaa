import type { ReactElement } from 'react';

import { Card, SegmentedControl, Stepper } from '@/components/ui';
import type { OffsetUnit } from '@/domain/reminders';
import { text } from '@/locales';

const UNIT_OPTIONS = [
  { value: 'hours', label: text.reminders.units.hours },
  { value: 'days', label: text.reminders.units.days },
] as const;

interface OffsetCardProps {
  amountText: string;
  unit: OffsetUnit;
  error: string | null;
  onChangeAmount: (amountText: string) => void;
  onChangeUnit: (unit: OffsetUnit) => void;
}

export function OffsetCard(props: OffsetCardProps): ReactElement {
  const { amountText, unit, error, onChangeAmount, onChangeUnit } = props;
  const amount = Math.max(0, Number.parseInt(amountText, 10) || 0);
  return (
    <Card>
      <SegmentedControl
        label={text.reminders.offsetUnit}
        options={UNIT_OPTIONS}
        value={unit}
        onChange={onChangeUnit}
      />
      <Stepper
        label={text.reminders.offset}
        valueText={amountText}
        unit={text.reminders[amount === 1 ? 'singularUnitName' : 'unitName'][unit]}
        keyboardType="number-pad"
        canDecrease={amount > 0}
        error={error}
        onChangeText={onChangeAmount}
        onStep={(direction) => onChangeAmount(String(amount + direction))}
      />
    </Card>
  );
}
