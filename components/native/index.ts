import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { NativeComponents } from '@/components/native-components';

import { nativeMediaComponents } from './media-components';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMap } from './NativeMap';

// On Android, mounting the map without a Google Maps key crashes the app.
const canMountMap =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const nativeComponents: NativeComponents = {
  ...nativeMediaComponents,
  DatePicker: NativeDatePicker,
  Map: canMountMap ? NativeMap : null,
};
