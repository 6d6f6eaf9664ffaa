import type { ComponentProps, ReactElement } from 'react';

import { Banner, Figure, FigureRow, QueryBoundary } from '@/components/ui';
import type { Timestamp } from '@/domain/dates';
import { useProfile } from '@/hooks/use-profile';
import { useQueueCounts } from '@/hooks/use-sync-problems';
import { usePullToRefresh, useSyncStatus } from '@/hooks/use-sync-status';
import { useWaitingUploadCount } from '@/hooks/use-uploads';
import { text } from '@/locales';
import type { QueueCounts } from '@/store/queries/sync-problems';
import type { SyncFailure } from '@/store/sync/sync-engine';
import { formatDate, formatTime, toCalendarDate } from '@/utils/format-date';

type BannerContent = Omit<ComponentProps<typeof Banner>, 'action'>;

function describeSync(failure: SyncFailure | null, counts: QueueCounts): BannerContent | null {
  if (failure === 'offline') {
    return { ...text.sync.failures.offline, tone: 'warning', icon: 'cloud-offline-outline' };
  }
  if (failure) {
    return { ...text.sync.failures[failure], tone: 'error' };
  }
  if (counts.conflictCount + counts.rejectionCount > 0) {
    return null;
  }
  return counts.pendingCount > 0
    ? { message: text.sync.changesWaiting(counts.pendingCount), tone: 'neutral', icon: 'sync' }
    : { message: text.sync.upToDate, tone: 'success', icon: 'checkmark-circle' };
}

function LastSyncFigure({ lastSyncAt }: { lastSyncAt: Timestamp }): ReactElement {
  const { today } = useProfile();
  const day = toCalendarDate(new Date(lastSyncAt));
  // A 12-hour clock's "AM" or "PM" follows a space, and is set as the figure's small unit.
  const [, clockTime, dayPeriod] = /^([\d:.]+)\s(\D+)$/.exec(formatTime(lastSyncAt)) ?? [];
  return day === today ? (
    <Figure
      value={clockTime ?? formatTime(lastSyncAt)}
      unit={dayPeriod}
      label={text.sync.lastSync}
    />
  ) : (
    <Figure value={formatDate(day)} label={text.sync.lastSync} />
  );
}

export function SyncSummary(): ReactElement {
  const failure = useSyncStatus((status) => status.failure);
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  const uploadCount = useWaitingUploadCount();
  const { refreshing, onRefresh } = usePullToRefresh();
  const action = { label: refreshing ? text.sync.syncing : text.sync.syncNow, onPress: onRefresh };
  return (
    <QueryBoundary query={useQueueCounts()}>
      {(queueCounts) => {
        const counts = { ...queueCounts, pendingCount: queueCounts.pendingCount + uploadCount };
        const bannerContent = describeSync(failure, counts);
        return (
          <>
            <FigureRow>
              <Figure value={counts.pendingCount} label={text.sync.pending} />
              <Figure
                value={counts.conflictCount}
                label={text.sync.conflicts(counts.conflictCount)}
                color={counts.conflictCount > 0 ? 'error' : undefined}
              />
              {lastSyncAt && <LastSyncFigure lastSyncAt={lastSyncAt} />}
            </FigureRow>
            {bannerContent && <Banner {...bannerContent} action={action} />}
          </>
        );
      }}
    </QueryBoundary>
  );
}
