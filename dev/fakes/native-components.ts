import type { NativeComponents } from '@/components/native-components';

import { FakeDatePicker } from './FakeDatePicker';
import { FakeMap } from './FakeMap';
import { fakeMediaComponents } from './media-components';

export const fakeNativeComponents: NativeComponents = {
  ...fakeMediaComponents,
  DatePicker: FakeDatePicker,
  Map: FakeMap,
};
