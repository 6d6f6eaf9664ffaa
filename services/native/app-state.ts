import { AppState } from 'react-native';

import type { AppStateService } from '@/services/core-services';

export const nativeAppState: AppStateService = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
