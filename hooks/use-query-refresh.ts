import { useQueryClient } from '@tanstack/react-query';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect } from 'react';

import { LOCAL_QUERY_KEY } from './use-local-query';
import { SERVER_QUERY_KEY } from './use-server-query';
import { useServices } from './use-services';
import { useSession } from './use-session';

/** Runs the mounted queries again whenever their data, or the date that they use, can differ. */
export function useQueryRefresh(): void {
  const queryClient = useQueryClient();
  const session = useSession();
  const { appState } = useServices();

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout>;

    function refreshLocalQueries(): Promise<void> {
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshLocalQueries, startOfTomorrow().getTime() - Date.now());
      return queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
    }

    void refreshLocalQueries();
    const subscriptions = [
      session.subscribeToChanges(refreshLocalQueries),
      appState.subscribeToForeground(refreshLocalQueries),
      session.server?.engine.status.subscribe((status, previousStatus) => {
        if (status.lastSyncAt !== previousStatus.lastSyncAt) {
          void queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY] });
        }
      }),
    ];
    return () => {
      clearTimeout(midnightTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe?.());
    };
  }, [appState, queryClient, session]);
}
