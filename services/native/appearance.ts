import { Appearance } from 'react-native';

import type { AppearanceService } from '@/services/core-services';

export const nativeAppearance: AppearanceService = {
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
};
