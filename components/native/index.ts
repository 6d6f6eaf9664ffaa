import type { NativeComponents } from '@/components/native-components';

import { nativeMediaComponents } from './media-components';
import { NativeDatePicker } from './NativeDatePicker';

export const nativeComponents: NativeComponents = {
  ...nativeMediaComponents,
  DatePicker: NativeDatePicker,
};
