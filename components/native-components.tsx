import { type ComponentType, createContext, useContext } from 'react';

import type { MediaComponents } from '@/components/media/media-components';
import type { CalendarDate } from '@/domain/dates';

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

/** Components with native code. An entry point passes an implementation of each to the app. */
export interface NativeComponents extends MediaComponents {
  DatePicker: ComponentType<DatePickerProps>;
}

export const NativeComponentsContext = createContext<NativeComponents | null>(null);

export function useNativeComponents(): NativeComponents {
  const components = useContext(NativeComponentsContext);
  if (!components) {
    throw new Error('useNativeComponents requires a NativeComponentsContext ancestor.');
  }
  return components;
}
