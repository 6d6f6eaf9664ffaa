import { useCallback } from 'react';

import { text } from '@/locales';

import { useServices } from './use-services';
import { useSession } from './use-session';
import { useToast, type Toast } from './use-toast';

/** Returns a function that confirms a save with a haptic and a toast that says if sync must wait. */
export function useSavedFeedback(): (toast?: Partial<Toast>) => void {
  const { haptics } = useServices();
  const { server } = useSession();
  const showToast = useToast();
  return useCallback(
    ({ message = text.shell.saved, ...toast } = {}) => {
      const isOffline = server?.engine.status.getState().failure === 'offline';
      haptics.playConfirmation();
      showToast({
        message: isOffline ? text.shell.willSyncWhenOnline(message) : message,
        icon: isOffline ? 'cloud-offline-outline' : 'checkmark-circle-outline',
        ...toast,
      });
    },
    [haptics, server, showToast],
  );
}
