import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { SessionNotice } from '@/components/shell/SessionNotice';
import { NoticeContext, QueryBoundary, Screen, ToastProvider } from '@/components/ui';
import { ProfileContext, useProfileQuery } from '@/hooks/use-profile';
import { useQueryRefresh } from '@/hooks/use-query-refresh';
import { SessionContext } from '@/hooks/use-session';
import { useSessionQueryClient } from '@/hooks/use-session-query-client';
import { useSyncStatus } from '@/hooks/use-sync-status';
import type { Session } from '@/store/session';

import { FirstSyncScreen } from './auth/FirstSyncScreen';
import { RootNavigator } from './navigation/RootNavigator';

const SESSION_NOTICE = <SessionNotice />;

function SessionContent(): ReactElement {
  const profileQuery = useProfileQuery();
  useQueryRefresh();
  if (!profileQuery.data) {
    return (
      <Screen>
        <QueryBoundary query={profileQuery}>{() => null}</QueryBoundary>
      </Screen>
    );
  }
  return (
    <ProfileContext value={profileQuery.data}>
      <NoticeContext value={SESSION_NOTICE}>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </NoticeContext>
    </ProfileContext>
  );
}

function FirstSyncGate({ isDemo }: { isDemo: boolean }): ReactElement {
  const hasSynced = useSyncStatus((status) => status.lastSyncAt !== null);
  return isDemo || hasSynced ? <SessionContent /> : <FirstSyncScreen />;
}

export function SessionRoot({ session }: { session: Session }): ReactElement {
  const queryClient = useSessionQueryClient();
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <FirstSyncGate isDemo={session.server === null} />
      </QueryClientProvider>
    </SessionContext>
  );
}
