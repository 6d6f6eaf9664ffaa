import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useNativeComponents } from '@/components/native-components';
import type { CalendarDate } from '@/domain/dates';
import { text } from '@/locales';
import { formatDateWithWeekday, toCalendarDate } from '@/utils/format-date';

import { type FieldProps, PickerTrigger } from './Field';

interface DateFieldProps extends FieldProps {
  variant?: 'field' | 'row';
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  onClear?: () => void;
  placeholder?: string;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({
  variant = 'field',
  value,
  onChange,
  placeholder = text.common.notSet,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useNativeComponents();
  const [initialDate, setInitialDate] = useState<CalendarDate | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    const date = value ?? toCalendarDate(new Date());
    const boundedDate = maximumDate && date > maximumDate ? maximumDate : date;
    setInitialDate(minimumDate && boundedDate < minimumDate ? minimumDate : boundedDate);
  }

  return (
    <>
      <PickerTrigger
        {...fieldProps}
        variant={variant}
        icon="calendar-outline"
        valueText={value === null ? undefined : formatDateWithWeekday(value)}
        placeholder={placeholder}
        onPress={openPicker}
      />
      {initialDate !== null && (
        <DatePicker
          title={fieldProps.label}
          initialDate={initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={(date) => {
            setInitialDate(null);
            onChange(date);
          }}
          onDismiss={() => setInitialDate(null)}
        />
      )}
    </>
  );
}
