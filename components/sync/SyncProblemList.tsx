import { useState, type ReactElement } from 'react';

import { Button, ConfirmSheet, QueryBoundary, Row, SectionHeader } from '@/components/ui';
import { useQueueCounts, useResolveRejections, useSyncProblems } from '@/hooks/use-sync-problems';
import { text } from '@/locales';
import { formatErrorCause } from '@/utils/format-text';

import { ConflictCard } from './ConflictCard';
import { RejectionCard } from './RejectionCard';

function AllRejectionsActions({ rejectionCount }: { rejectionCount: number }): ReactElement {
  const { mutate: resolveRejections, isPending, error } = useResolveRejections('all');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row justify="center" isWrapping>
      <Button
        variant="text"
        icon="refresh"
        label={text.sync.retryAll}
        onPress={() => resolveRejections('retry')}
      />
      <Button
        variant="text"
        icon="trash-outline"
        label={text.sync.dismissAll}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={text.sync.dismissAllTitle(rejectionCount)}
        message={text.sync.dismissAllMessage}
        confirmLabel={text.sync.dismissAll}
        isLoading={isPending}
        error={error && formatErrorCause(error)}
        onConfirm={() => resolveRejections('dismiss')}
        onCancel={() => setIsConfirming(false)}
      />
    </Row>
  );
}

export function SyncProblemList(): ReactElement {
  const rejectionCount = useQueueCounts().data?.rejectionCount ?? 0;
  return (
    <QueryBoundary query={useSyncProblems()} skeleton={null}>
      {({ conflicts, rejections, namesById }) => (
        <>
          {conflicts.map((conflict) => (
            <ConflictCard key={conflict.entityId} conflict={conflict} namesById={namesById} />
          ))}
          {rejections.length > 0 && (
            <SectionHeader title={text.sync.rejections} count={rejectionCount} tone="error" />
          )}
          {rejections.map((change) => (
            <RejectionCard key={change.id} change={change} namesById={namesById} />
          ))}
          {rejections.length > 1 && <AllRejectionsActions rejectionCount={rejectionCount} />}
        </>
      )}
    </QueryBoundary>
  );
}
