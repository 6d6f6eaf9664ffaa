import { createContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services';
import {
  createSessionManager,
  type SessionManager,
  type SessionState,
} from '@/store/auth/session-manager';

import { useRequiredContext } from './use-required-context';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().state);
}

/** Creates the value for SessionManagerContext, which runs while the caller is mounted. */
export function useStartedSessionManager(services: Services): SessionManager {
  const [manager] = useState(() => createSessionManager(services));
  useEffect(() => {
    void manager.start();
    return () => void manager.stop();
  }, [manager]);
  return manager;
}
