import { type ComponentType, createContext } from 'react';

import type { MapSurfaceProps } from '@/components/map/map-surface';
import type { MediaComponents } from '@/components/media/media-components';
import type { CalendarDate } from '@/domain/dates';
import { useRequiredContext } from '@/hooks/use-required-context';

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
  /** A map with tiles; null on Android without a Google Maps key. */
  Map: ComponentType<MapSurfaceProps> | null;
}

export const NativeComponentsContext = createContext<NativeComponents | null>(null);

export function useNativeComponents(): NativeComponents {
  return useRequiredContext(NativeComponentsContext, 'NativeComponentsContext');
}
