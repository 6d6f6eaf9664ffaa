import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import type { SyncStatus } from '@/store/sync/sync-engine';

import { useSession } from './use-session';

const demoStatus = createStore<SyncStatus>(() => ({
  isSyncing: false,
  failure: null,
  pulledRecordCount: 0,
  lastSyncAt: null,
}));

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useSession().server?.engine.status ?? demoStatus, selectValue);
}

export function useIsOffline(): boolean {
  return useSyncStatus((status) => status.failure === 'offline');
}

export interface RefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

/** Props for a RefreshControl or a list: pulling down runs a sync. */
export function usePullToRefresh(): RefreshProps {
  const { server } = useSession();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      await server?.engine.runSync();
      setRefreshing(false);
    },
  };
}
