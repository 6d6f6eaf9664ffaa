import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useMediaCleanup } from './use-media-cleanup';
import { useSessionManager } from './use-session-manager';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const manager = useSessionManager();
  const cleanup = useMediaCleanup();
  return useMutation({
    async mutationFn() {
      await cleanup.prepareSignOut();
      await manager.signOut();
    },
  });
}

export function useExitDemo(): UseMutationResult<void, Error, 'keep' | 'wipe'> {
  const manager = useSessionManager();
  const cleanup = useMediaCleanup();
  return useMutation({
    async mutationFn(choice: 'keep' | 'wipe') {
      if (choice === 'wipe') {
        await cleanup.wipeDemo();
        await manager.wipeDemo();
      } else {
        await cleanup.prepareSignOut();
        await manager.signOut();
      }
    },
  });
}
