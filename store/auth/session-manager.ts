import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreServices } from '@/services/core-services';
import { NewerDatabaseError } from '@/store/database/local-database';
import { getDatabaseFileName, openSession, type Session } from '@/store/session';
import { startSyncTriggers } from '@/store/sync/sync-triggers';

import { clearAccount, DEMO_ACCOUNT, loadAccount, saveAccount } from './account';
import { revokeToken, signIn } from './sign-in';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signed_out' }
  | { status: 'open'; session: Session; sessionKey: string }
  | { status: 'app_outdated' }
  | { status: 'failed'; error: Error };

/** Keeps at most one session open, and its sync running. */
export interface SessionManager {
  state: StoreApi<SessionState>;
  /** Opens the saved account, if there is one. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Throws SignInError; the open session, if any, then stays open. */
  signIn(addressInput: string): Promise<void>;
  signOut(): Promise<void>;
  startDemo(): Promise<void>;
  wipeDemo(): Promise<void>;
}

export function createSessionManager(services: CoreServices): SessionManager {
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  const mutex = new Mutex();
  let current: { session: Session; stopSyncTriggers(): void } | null = null;

  async function closeSession(): Promise<void> {
    const closing = current;
    current = null;
    state.setState({ status: 'loading' }, true);
    closing?.stopSyncTriggers();
    await closing?.session.close();
  }

  async function openSavedAccount(): Promise<SessionState> {
    const account = await loadAccount(services);
    if (!account) {
      return { status: 'signed_out' };
    }
    const session = await openSession(services, account);
    current = { session, stopSyncTriggers: startSyncTriggers(session, services) };
    return { status: 'open', session, sessionKey: services.crypto.createUuid() };
  }

  /** Closes the session, runs `changeAccount`, and opens whichever account is then saved. */
  function reopenSession(changeAccount?: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        await closeSession();
        await changeAccount?.();
        state.setState(await openSavedAccount(), true);
      } catch (error) {
        state.setState(createFailureState(error), true);
      }
    });
  }

  return {
    state,
    start: () => reopenSession(),
    stop: () => mutex.runExclusive(closeSession),
    async signIn(addressInput) {
      const account = await signIn(services, addressInput);
      if (account) {
        await reopenSession(() => saveAccount(services, account));
      }
    },
    async signOut() {
      const api = current?.session.server?.api;
      await reopenSession(() => clearAccount(services));
      if (api) {
        void revokeToken(api);
      }
    },
    startDemo: () => reopenSession(() => saveAccount(services, DEMO_ACCOUNT)),
    wipeDemo: () =>
      reopenSession(async () => {
        await services.sqlite.deleteDatabase(getDatabaseFileName(DEMO_ACCOUNT));
        await clearAccount(services);
      }),
  };
}

function createFailureState(error: unknown): SessionState {
  if (error instanceof NewerDatabaseError) {
    return { status: 'app_outdated' };
  }
  return { status: 'failed', error: error instanceof Error ? error : new Error(String(error)) };
}
