import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/components/native-components';
import { Button, Sheet } from '@/components/ui';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';
import { toCalendarDate, toLocalDate } from '@/utils/format-date';

function getDateBounds({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate === undefined ? undefined : toLocalDate(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : toLocalDate(maximumDate, '23:59'),
  };
}

/** Uses the imperative API, because the component reopens its dialog when a prop changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(props.initialDate),
      ...getDateBounds(props),
      onValueChange: (_event, date) => props.onSelect(toCalendarDate(date)),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(props.initialDate);
  return (
    <Sheet
      isVisible
      title={props.title}
      onClose={props.onDismiss}
      footer={<Button label={text.common.done} onPress={() => props.onSelect(date)} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={toLocalDate(date)}
        {...getDateBounds(props)}
        themeVariant={scheme}
        accentColor={colors.accent}
        onValueChange={(_event, selectedDate) => setDate(toCalendarDate(selectedDate))}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
