import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticsService } from '@/services/core-services';

export const nativeHaptics: HapticsService = {
  playConfirmation() {
    // A device without a vibration motor can reject; the action that it confirms has succeeded.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
