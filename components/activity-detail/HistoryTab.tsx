import type { ReactElement } from 'react';

import { NetworkError } from '@/api/client';
import { Banner, Button, EmptyState, ListCard, QueryBoundary } from '@/components/ui';
import { useActivityHistory } from '@/hooks/use-activity-history';
import { text } from '@/locales';
import type { ActivityDetail } from '@/store/queries/activity-detail';

import { HistoryRow } from './HistoryRow';

const historyText = text.activityDetail.history;

export function HistoryTab({ detail }: { detail: ActivityDetail }): ReactElement {
  const query = useActivityHistory(detail.activity.id);
  const isOffline = query.error instanceof NetworkError;

  if (!query.data && isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={historyText.offlineTitle}
        message={historyText.offlineMessage}
        action={{ label: text.common.tryAgain, icon: 'refresh', onPress: query.refetch }}
      />
    );
  }
  if (!query.data && query.error && detail.hasPendingChanges) {
    return (
      <EmptyState
        icon="time-outline"
        title={historyText.emptyTitle}
        message={historyText.pending}
      />
    );
  }
  return (
    <QueryBoundary query={query}>
      {(items) => (
        <>
          {detail.hasPendingChanges && (
            <Banner tone="warning" icon="sync" message={historyText.pending} />
          )}
          <ListCard>
            {items.map((item) => (
              <HistoryRow key={item.id} item={item} />
            ))}
          </ListCard>
          {query.error && (
            <Banner
              tone="error"
              message={isOffline ? historyText.offlineTitle : query.error.message}
            />
          )}
          {query.hasNextPage && (
            <Button
              variant="secondary"
              label={historyText.showOlder}
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
