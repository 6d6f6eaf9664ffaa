import { type ReactElement, useState } from 'react';

import type { DatePickerProps } from '@/components/native-components';
import { Button, Sheet, TextField } from '@/components/ui';
import { isCalendarDate } from '@/domain/dates';
import { text } from '@/locales';

/** Takes a typed date. Like the native pickers, it does not accept a date out of bounds. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(props.initialDate);
  const { minimumDate = date, maximumDate = date } = props;
  const isValid = isCalendarDate(date) && date >= minimumDate && date <= maximumDate;
  return (
    <Sheet
      isVisible
      title={props.title}
      onClose={props.onDismiss}
      footer={
        <Button
          label={text.common.done}
          isDisabled={!isValid}
          onPress={() => props.onSelect(date)}
        />
      }
    >
      <TextField
        label="Date"
        hint="YYYY-MM-DD. A phone shows its own calendar here."
        value={date}
        onChangeText={setDate}
      />
    </Sheet>
  );
}
