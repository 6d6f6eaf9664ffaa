import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSessionManager } from './use-session-manager';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const manager = useSessionManager();
  return useMutation({
    async mutationFn() {
      await manager.signOut();
    },
  });
}

export function useExitDemo(): UseMutationResult<void, Error, 'keep' | 'wipe'> {
  const manager = useSessionManager();
  return useMutation({
    async mutationFn(choice: 'keep' | 'wipe') {
      await (choice === 'wipe' ? manager.wipeDemo() : manager.signOut());
    },
  });
}
