import type { NativeComponents } from '@/components/native-components';

import { FakeDatePicker } from './FakeDatePicker';
import { fakeMediaComponents } from './media-components';

export const fakeNativeComponents: NativeComponents = {
  ...fakeMediaComponents,
  DatePicker: FakeDatePicker,
};
