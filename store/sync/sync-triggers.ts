import { createChangeSocket } from '@/api/socket';
import type { CoreServices, Unsubscribe } from '@/services/core-services';
import type { Session } from '@/store/session';

/** Lets a burst of taps travel in one request. */
const EDIT_DELAY_MILLISECONDS = 150;
const FIRST_RETRY_MILLISECONDS = 2_000;
const MAX_RETRY_MILLISECONDS = 60_000;

/** Syncs now, and then after an edit, a reconnect, foregrounding, a socket hint or a failure. */
export function startSyncTriggers(
  session: Session,
  services: Pick<CoreServices, 'network' | 'appState'>,
): Unsubscribe {
  if (!session.server) {
    return () => undefined;
  }
  const { api, engine, deviceId } = session.server;
  const socket = createChangeSocket(api, deviceId, requestSync);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMilliseconds = FIRST_RETRY_MILLISECONDS;

  function requestSync(): void {
    clearTimeout(timer);
    // Only signing in again, which opens a new session, replaces a refused token.
    if (engine.status.getState().failure !== 'unauthorized') {
      void engine.runSync();
    }
  }

  function scheduleSync(delayMilliseconds: number): void {
    clearTimeout(timer);
    timer = setTimeout(requestSync, delayMilliseconds);
  }

  const subscriptions = [
    engine.status.subscribe((status, previousStatus) => {
      const hasSyncEnded = previousStatus.isSyncing && !status.isSyncing;
      if (hasSyncEnded && status.failure === null) {
        retryMilliseconds = FIRST_RETRY_MILLISECONDS;
        socket.connect();
      } else if (hasSyncEnded) {
        scheduleSync(retryMilliseconds);
        retryMilliseconds = Math.min(retryMilliseconds * 2, MAX_RETRY_MILLISECONDS);
      }
    }),
    session.subscribeToChanges((source) => {
      if (source === 'edit') {
        scheduleSync(EDIT_DELAY_MILLISECONDS);
      }
    }),
    services.appState.subscribeToForeground(requestSync),
    services.network.subscribe(({ isConnected }) => {
      if (!isConnected) {
        socket.disconnect();
      }
      // Without a connection the request fails at once, which sets the status to offline.
      retryMilliseconds = FIRST_RETRY_MILLISECONDS;
      requestSync();
    }),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
    socket.disconnect();
  };
}
